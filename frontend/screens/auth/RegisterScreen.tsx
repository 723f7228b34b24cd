import type { ReactNode } from 'react';
import { AuthPage } from '../../components/auth/AuthPage';
import { EMAIL, NEW_PASSWORD } from '../../components/auth/fieldKinds';
import { FormText } from '../../components/forms/fields';
import { FormError, SubmitButton } from '../../components/forms/submit';
import { signInSchema } from '../../hooks/signInSchemas';
import { useRegister } from '../../hooks/useSignIn';
import { useWriteForm } from '../../hooks/useWriteForm';

export function RegisterScreen(): ReactNode {
  const form = useWriteForm({
    schema: signInSchema('Registration'),
    defaultValues: { name: '', email: '', password: '' },
    write: useRegister(),
  });
  return (
    <AuthPage title="Create an account" intro="One account for riding, judging and running events.">
      <FormText
        form={form}
        name="name"
        label="Name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormText
        form={form}
        name="email"
        {...EMAIL}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText form={form} name="password" {...NEW_PASSWORD} label="Password" returnKeyType="go" />
      <FormError form={form} />
      <SubmitButton form={form} label="Create account" size="large" />
    </AuthPage>
  );
}
