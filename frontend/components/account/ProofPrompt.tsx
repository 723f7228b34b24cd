import type { ReactNode } from 'react';
import { useSendsMail } from '../../hooks/useConnection';
import { useAccount } from '../../hooks/useSession';
import { useGo } from '../../navigation/useGo';
import { Banner } from '../feedback/Banner';
import { Button } from '../primitives/Button';

/** Entries and invitations attach only to an address that its owner has proved. */
export function ProofPrompt(): ReactNode {
  const go = useGo();
  const user = useAccount()?.user;
  if (!useSendsMail() || !user || user.emailProved) return null;
  return (
    <Banner
      icon="mark-email-unread"
      title="Confirm your email address"
      message={`Entries and invitations for ${user.email} appear once you do.`}
    >
      <Button label="Confirm email" size="small" variant="outlined" onPress={() => go.to('ProveEmail')} />
    </Banner>
  );
}
