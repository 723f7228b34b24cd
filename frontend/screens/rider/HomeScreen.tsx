import type { ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { RoleSwitcher } from '../../components/layout/RoleSwitcher';

export function HomeScreen(): ReactNode {
  return (
    <Page title="Home">
      <RoleSwitcher />
    </Page>
  );
}
