import type { TextFieldProps } from '../primitives/TextField';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;
const SECRET = { ...AS_TYPED, icon: 'lock-outline', secureTextEntry: true } as const;

export const EMAIL = {
  ...AS_TYPED,
  label: 'Email',
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
} satisfies TextFieldProps;
export const PASSWORD = { ...SECRET, label: 'Password', autoComplete: 'current-password' } satisfies TextFieldProps;
export const NEW_PASSWORD = {
  ...SECRET,
  label: 'New password',
  hint: 'At least 8 characters.',
  autoComplete: 'new-password',
} satisfies TextFieldProps;
export const CODE = {
  label: 'Code',
  icon: 'pin',
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'one-time-code',
} satisfies TextFieldProps;
