import { EmailedSecret, type User } from '@equestrian/core/api/accounts';
import type { ReactNode } from 'react';
import { CODE } from '../../components/auth/fieldKinds';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FormText } from '../../components/forms/fields';
import { FormError, SubmitButton } from '../../components/forms/submit';
import { Page } from '../../components/layout/Page';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { useProofEmail, useProveEmail } from '../../hooks/useAccountActions';
import { useRole } from '../../hooks/useRole';
import { useAccount } from '../../hooks/useSession';
import { useWriteForm } from '../../hooks/useWriteForm';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';

export function ProveEmailScreen({ params }: ScreenProps<'ProveEmail'>): ReactNode {
  const go = useGo();
  const role = useRole();
  const user = useAccount()?.user;
  const done = { label: 'Continue', onPress: () => go.home(role) };
  return (
    <Page title="Confirm your email" narrow>
      {!user && (
        <EmptyState
          icon="tablet-mac"
          title="This is a judging tablet"
          message="Open the link on your own device."
          action={done}
        />
      )}
      {user?.emailProved && (
        <EmptyState
          icon="verified"
          title="Email confirmed"
          message={`Entries and invitations for ${user.email} now appear in your account.`}
          action={done}
        />
      )}
      {user?.emailProved === false && <ProofForm key={params?.token} user={user} token={params?.token} />}
    </Page>
  );
}

function ProofForm({ user: { email }, token }: { user: User; token?: string }): ReactNode {
  const go = useGo();
  const resend = useProofEmail();
  const form = useWriteForm({
    schema: EmailedSecret,
    defaultValues: token ? { token } : { email, code: '' },
    write: useProveEmail(),
  });
  return (
    <Card variant="detail">
      <Text>
        {token
          ? `Confirm that ${email} is your address.`
          : `Open the link that we emailed to ${email}, or type the code from that email.`}
      </Text>
      {!token && <FormText form={form} name="code" {...CODE} />}
      <FormError form={form} />
      <SubmitButton form={form} label="Confirm email" />
      <Button
        label="Send a new email"
        variant="plain"
        busy={resend.busy}
        disabled={resend.disabled}
        onPress={() => resend.send(undefined, () => go.setParams({ token: undefined }))}
      />
    </Card>
  );
}
