import { useState, type ReactNode } from 'react';
import { PasswordDialog } from '../../components/account/PasswordDialog';
import { ProofPrompt } from '../../components/account/ProofPrompt';
import { useSignOut } from '../../components/account/useSignOut';
import { Page } from '../../components/layout/Page';
import { RoleSwitcher } from '../../components/layout/RoleSwitcher';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { Choices, type Option } from '../../components/primitives/Choices';
import { List, ListRow } from '../../components/primitives/ListRow';
import { Pill } from '../../components/primitives/Pill';
import { useIsWide } from '../../components/theme/useTheme';
import { holderOf, useSession } from '../../hooks/useSession';
import { chooseTheme, usePreferences, type ThemeChoice } from '../../store/preferences';

const THEMES: Option<ThemeChoice>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AccountScreen(): ReactNode {
  const session = useSession();
  const theme = usePreferences((preferences) => preferences.theme);
  const signOut = useSignOut();
  const isWide = useIsWide();
  const [isChangingPassword, setChangingPassword] = useState(false);
  return (
    <Page title="Account" narrow>
      {session.kind !== 'account' ? (
        <List>
          <ListRow
            icon="tablet-mac"
            title={holderOf(session)}
            subtitle={
              session.kind === 'tablet'
                ? `Signed in by tablet code for ${session.event.name}`
                : 'Opened with a PIN, for judging only. For the rest of your account, lock the tablet and sign in.'
            }
          />
        </List>
      ) : (
        <>
          <List>
            <ListRow icon="person" title={session.user.name} subtitle={session.user.email}>
              {session.user.emailProved && <Pill label="Email confirmed" icon="verified" tone="success" />}
            </ListRow>
            <ListRow
              icon="lock-outline"
              tone="neutral"
              title={session.user.hasPassword ? 'Change password' : 'Set a password'}
              onPress={() => setChangingPassword(true)}
            />
          </List>
          <ProofPrompt />
          {isChangingPassword && (
            <PasswordDialog hasPassword={session.user.hasPassword} onClose={() => setChangingPassword(false)} />
          )}
        </>
      )}
      {!isWide && <RoleSwitcher />}
      <Card>
        <Choices label="Theme" options={THEMES} value={theme} onChange={chooseTheme} />
      </Card>
      <Button label="Sign out" icon="logout" variant="danger" onPress={() => void signOut()} />
    </Page>
  );
}
