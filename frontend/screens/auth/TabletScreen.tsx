import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AuthPage } from '../../components/auth/AuthPage';
import { CODE } from '../../components/auth/fieldKinds';
import { FormText } from '../../components/forms/fields';
import { FormError, SubmitButton } from '../../components/forms/submit';
import { HomeScreenNotice } from '../../components/judge/HomeScreenNotice';
import { signInSchema } from '../../hooks/signInSchemas';
import { useTabletSignIn } from '../../hooks/useSignIn';
import { useWriteForm } from '../../hooks/useWriteForm';
import type { AuthParams } from '../../navigation/authLinks';

export function TabletScreen({ route }: NativeStackScreenProps<AuthParams, 'Tablet'>): ReactNode {
  const form = useWriteForm({
    schema: signInSchema('TabletSignIn'),
    defaultValues: { code: route.params?.code ?? '' },
    write: useTabletSignIn(),
  });
  return (
    <AuthPage
      title="Set up this tablet"
      intro="Type the code from the event office. You need no account, but do this while you have signal."
    >
      <HomeScreenNotice />
      <FormText
        form={form}
        name="code"
        {...CODE}
        label="Tablet code"
        hint="Each code works once, on one device."
        returnKeyType="go"
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Start judging" size="large" />
    </AuthPage>
  );
}
