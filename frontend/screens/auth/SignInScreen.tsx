import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AuthPage } from '../../components/auth/AuthPage';
import { EMAIL, PASSWORD } from '../../components/auth/fieldKinds';
import { Banner } from '../../components/feedback/Banner';
import { FormText } from '../../components/forms/fields';
import { FormError, SubmitButton } from '../../components/forms/submit';
import { Button } from '../../components/primitives/Button';
import { List, ListRow } from '../../components/primitives/ListRow';
import { Column, Row } from '../../components/primitives/Stack';
import { signInSchema } from '../../hooks/signInSchemas';
import { useJudgingOnDevice } from '../../hooks/useJudgingOnDevice';
import { useSessionExpired } from '../../hooks/useSession';
import { usePasswordSignIn } from '../../hooks/useSignIn';
import { useWriteForm } from '../../hooks/useWriteForm';
import type { AuthParams } from '../../navigation/authLinks';

export function SignInScreen({ navigation }: NativeStackScreenProps<AuthParams, 'SignIn'>): ReactNode {
  const form = useWriteForm({
    schema: signInSchema('PasswordSignIn'),
    defaultValues: { email: '', password: '' },
    write: usePasswordSignIn(),
  });
  const hasExpired = useSessionExpired();
  const TabletList = useJudgingOnDevice()?.SharedTablet ?? List;
  const tabletCode = (
    <TabletList>
      <ListRow
        icon="tablet-mac"
        title="Judging today?"
        subtitle="Enter a tablet code"
        onPress={() => navigation.navigate('Tablet')}
      />
    </TabletList>
  );
  return (
    <AuthPage isFirst title="Sign in" intro="Your entries, results and events, in one place." lead={tabletCode}>
      {hasExpired && (
        <Banner message="Your session has ended. Sign in again to carry on. Any judging sheets are still on this device." />
      )}
      <FormText
        form={form}
        name="email"
        {...EMAIL}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText form={form} name="password" {...PASSWORD} returnKeyType="go" />
      <FormError form={form} />
      <Column gap="sm">
        <SubmitButton form={form} label="Sign in" size="large" />
        <Button
          label="Email me a link"
          icon="mail-outline"
          variant="tinted"
          onPress={() => navigation.navigate('EmailSignIn')}
        />
        <Row wrap gap="none" justify="space-between" style={{ marginHorizontal: -12, marginBottom: -8 }}>
          <Button
            label="Forgot password?"
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('ResetPassword')}
          />
          <Button
            label="Create an account"
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('Register')}
          />
        </Row>
      </Column>
    </AuthPage>
  );
}
