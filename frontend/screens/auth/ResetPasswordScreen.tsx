import type { EmailedSecret } from '@equestrian/core/api/accounts';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { AuthPage } from '../../components/auth/AuthPage';
import { EmailStep, sentTo } from '../../components/auth/EmailStep';
import { CODE, NEW_PASSWORD } from '../../components/auth/fieldKinds';
import { FormText } from '../../components/forms/fields';
import { FormError, SubmitButton } from '../../components/forms/submit';
import { Button } from '../../components/primitives/Button';
import { signInSchema } from '../../hooks/signInSchemas';
import { useResetEmail, useResetPassword } from '../../hooks/useSignIn';
import { useWriteForm } from '../../hooks/useWriteForm';
import type { AuthParams } from '../../navigation/authLinks';

export function ResetPasswordScreen({
  route,
  navigation,
}: NativeStackScreenProps<AuthParams, 'ResetPassword'>): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  const sendEmail = useResetEmail();
  const token = route.params?.token;
  if (token) return <NewPassword secret={{ token }} onRestart={() => navigation.setParams({ token: undefined })} />;
  if (email) return <NewPassword secret={{ email, code: '' }} onRestart={() => setEmail(null)} />;
  return (
    <AuthPage title="Reset your password" intro="We will email you a link and a code.">
      <EmailStep write={sendEmail} onSent={setEmail} />
    </AuthPage>
  );
}

function NewPassword({ secret, onRestart }: { secret: EmailedSecret; onRestart: () => void }): ReactNode {
  const form = useWriteForm({
    schema: signInSchema('PasswordReset'),
    defaultValues: { secret, password: '' },
    write: useResetPassword(),
  });
  return (
    <AuthPage
      title="Choose a new password"
      intro={'email' in secret ? sentTo(secret.email) : 'Saving it signs you in.'}
    >
      {'email' in secret && (
        <FormText form={form} name="secret.code" {...CODE} onSubmitEditing={() => form.setFocus('password')} />
      )}
      <FormText form={form} name="password" {...NEW_PASSWORD} />
      <FormError form={form} />
      <SubmitButton form={form} label="Save password" size="large" />
      <Button label="Send a new email" variant="plain" onPress={onRestart} />
    </AuthPage>
  );
}
