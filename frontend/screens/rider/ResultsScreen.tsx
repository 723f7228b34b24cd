import type { ClassResults } from '@equestrian/core/api/results';
import { labelledDateTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Fact } from '../../components/primitives/Fact';
import { Pill } from '../../components/primitives/Pill';
import { Column } from '../../components/primitives/Stack';
import { ResultsTable } from '../../components/results/ResultsTable';
import { useOwnEntries } from '../../hooks/useEntries';
import { usePublishedResults } from '../../hooks/useResults';
import type { ScreenProps } from '../../navigation/routes/types';

const UNPUBLISHED = (
  <EmptyState
    icon="hourglass-empty"
    title="Results are not published"
    message="They appear here when the organiser publishes this class."
  />
);

export function ResultsScreen({ params }: ScreenProps<'Results'>): ReactNode {
  const results = usePublishedResults(params.classId);
  return (
    <Page
      title={results.data?.className ?? 'Results'}
      subtitle={results.data?.event.name}
      narrow={(results.data?.positions.length ?? 0) <= 2}
    >
      <Loaded read={results} missing={UNPUBLISHED}>
        {(loaded) => <Placings results={loaded} />}
      </Loaded>
    </Page>
  );
}

function Placings({ results }: { results: ClassResults }): ReactNode {
  const ownIds = useOwnEntries().data?.map(({ id }) => id);
  const { publication, event, rows } = results;
  const judges = new Set(
    rows
      .flatMap((row) => row.judges)
      .flatMap(({ judgeName, position }) => (judgeName ? `${judgeName} at ${position}` : [])),
  );
  return (
    <>
      {publication?.provisional && (
        <Banner tone="warning" icon="pending" title="Provisional" message="Scores and placings may still change." />
      )}
      <ResultsTable
        results={results}
        note={({ entryId }) => ownIds?.includes(entryId) && <Pill label="Your ride" icon="person" tone="success" />}
      />
      <Column gap="xs">
        {judges.size > 0 && <Fact icon="rate-review">Judged by {[...judges].join(', ')}</Fact>}
        {publication && (
          <Fact icon="campaign">Published {labelledDateTime(publication.publishedAt, event.timezone)}</Fact>
        )}
      </Column>
    </>
  );
}
