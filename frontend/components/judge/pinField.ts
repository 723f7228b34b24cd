import * as z from 'zod';
import type { TextFieldProps } from '../primitives/TextField';

export const Pin = z.string().regex(/^\d{4,8}$/, 'A PIN is 4 to 8 digits.');

/** A shared tablet must not offer one judge's PIN to the next. */
export const PIN = {
  label: 'PIN',
  icon: 'pin',
  inputMode: 'numeric',
  secureTextEntry: true,
  autoComplete: 'one-time-code',
  autoCorrect: false,
} satisfies TextFieldProps;
