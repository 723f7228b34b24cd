import type { ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { TestList } from '../../components/organiser/tests/TestList';
import { WithOrganisation } from '../../components/organiser/WithOrganisation';
import { useOrganisation } from '../../hooks/useOrganisation';

export function TestsScreen(): ReactNode {
  return (
    <Page title="Dressage tests" subtitle={useOrganisation()?.name}>
      <WithOrganisation>{({ id }) => <TestList orgId={id} />}</WithOrganisation>
    </Page>
  );
}
