import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSignOut } from '../../components/account/useSignOut';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LockButton } from '../../components/judge/LockButton';
import { Page } from '../../components/layout/Page';
import { List } from '../../components/primitives/ListRow';
import { useOwnFolders } from '../../hooks/judging/useOwnFolders';
import { useSession } from '../../hooks/useSession';
import { authPathOf } from '../../navigation/authLinks';
import { openAfterSignOut } from '../../store/arrival';

/** A link that signs someone in, opened while someone already is. */
export function SwitchAccountScreen(): ReactNode {
  const route = useRoute();
  const session = useSession();
  const signOut = useSignOut();
  const holdsOwnEvent = useOwnFolders().length > 0;
  const who =
    session.kind === 'tablet'
      ? `to judge ${session.event.name}`
      : `as ${session.kind === 'account' ? session.user.email : session.user.name}`;
  return (
    <Page title="Already signed in" narrow>
      <EmptyState
        icon="switch-account"
        title={`You are signed in ${who}`}
        message="To use this link, sign out first."
        action={{
          label: 'Sign out and continue',
          onPress: () => void signOut(() => openAfterSignOut(authPathOf(route))),
        }}
      />
      {holdsOwnEvent && (
        <List>
          <LockButton shape="row" beforeLocking={() => openAfterSignOut(authPathOf(route))} />
        </List>
      )}
    </Page>
  );
}
