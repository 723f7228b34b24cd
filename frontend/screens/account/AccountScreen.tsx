import type { ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { RoleSwitcher } from '../../components/layout/RoleSwitcher';
import { Button } from '../../components/primitives/Button';
import { leave } from '../../hooks/useAccountActions';

export function AccountScreen(): ReactNode {
  return (
    <Page title="Account" narrow>
      <RoleSwitcher />
      <Button label="Sign out" icon="logout" variant="danger" onPress={leave} />
    </Page>
  );
}
