import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { AuthPage } from '../../components/auth/AuthPage';
import { EmailStep, sentTo } from '../../components/auth/EmailStep';
import { CODE } from '../../components/auth/fieldKinds';
import { FormText } from '../../components/forms/fields';
import { FormError, SubmitButton } from '../../components/forms/submit';
import { Button } from '../../components/primitives/Button';
import { signInSchema } from '../../hooks/signInSchemas';
import { useEmailSignIn, useSignInEmail } from '../../hooks/useSignIn';
import { useWriteForm } from '../../hooks/useWriteForm';
import type { AuthParams } from '../../navigation/authLinks';

export function EmailSignInScreen({ route, navigation }: NativeStackScreenProps<AuthParams, 'EmailSignIn'>): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  const sendEmail = useSignInEmail();
  const token = route.params?.token;
  if (token) return <ByLink token={token} onRestart={() => navigation.setParams({ token: undefined })} />;
  if (email) return <ByCode email={email} onRestart={() => setEmail(null)} />;
  return (
    <AuthPage title="Sign in by email" intro="No password needed. We will email you a link and a code.">
      <EmailStep write={sendEmail} onSent={setEmail} />
    </AuthPage>
  );
}

/** Mail scanners open links, so the token is spent only when the button is pressed. */
function ByLink({ token, onRestart }: { token: string; onRestart: () => void }): ReactNode {
  const form = useWriteForm({ schema: signInSchema('EmailedLink'), defaultValues: { token }, write: useEmailSignIn() });
  return (
    <AuthPage title="Finish signing in" intro="This link signs you in on this device. It works once.">
      <FormError form={form} />
      <SubmitButton form={form} label="Continue" size="large" />
      {!!form.error && <Button label="Send a new email" variant="tinted" onPress={onRestart} />}
    </AuthPage>
  );
}

function ByCode({ email, onRestart }: { email: string; onRestart: () => void }): ReactNode {
  const form = useWriteForm({
    schema: signInSchema('EmailedCode'),
    defaultValues: { email, code: '' },
    write: useEmailSignIn(),
  });
  return (
    <AuthPage title="Check your email" intro={sentTo(email)}>
      <FormText form={form} name="code" {...CODE} />
      <FormError form={form} />
      <SubmitButton form={form} label="Continue" size="large" />
      <Button label="Send a new email" variant="plain" onPress={onRestart} />
    </AuthPage>
  );
}
