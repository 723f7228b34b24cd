import type { ListedTest } from '@equestrian/core/api/tests';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { TestEditor } from '../../components/organiser/tests/TestEditor';
import { WithOrganisation } from '../../components/organiser/WithOrganisation';
import { useOrganisation } from '../../hooks/useOrganisation';
import { useTests } from '../../hooks/useTests';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';

function SavedTest({ orgId, id }: { orgId: string; id: string }): ReactNode {
  const go = useGo();
  const read = useTests(orgId);
  // Held once found: a newer edition takes it off the list, and that must not close the editor on someone's typing.
  const [test, setTest] = useState<ListedTest>();
  const listed = read.data?.find((each) => each.id === id);
  if (listed && !test && !read.isFetching) setTest(listed);
  if (test) return <TestEditor orgId={orgId} test={listed ?? test} />;
  return (
    <Page title="Dressage test" narrow>
      <Loaded read={read}>
        {() =>
          !listed && (
            <EmptyState
              icon="search-off"
              tone="neutral"
              title="That test is not in this club's list"
              message="It may have a newer edition, or belong to another club."
              action={{ label: 'Go to Tests', onPress: () => go.to('Tests') }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

export function TestEditorScreen({ params }: ScreenProps<'TestEditor'>): ReactNode {
  const orgId = useOrganisation()?.id;
  if (orgId) return params?.id ? <SavedTest orgId={orgId} id={params.id} /> : <TestEditor orgId={orgId} />;
  return (
    <Page title="New test" narrow>
      <WithOrganisation>{() => null}</WithOrganisation>
    </Page>
  );
}
