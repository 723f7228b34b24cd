import type { ClassResults, ResultRow, ResultsReview } from '@equestrian/core/api/results';
import { gapsIn, hasAnyResult } from '@equestrian/core/events/publishing';
import { sheetIdOf } from '@equestrian/core/sheets/identity';
import { plural } from '@equestrian/core/text/plural';
import { labelledDateTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useGo } from '../../../navigation/useGo';
import { Banner } from '../../feedback/Banner';
import { EmptyState } from '../../feedback/EmptyState';
import { Section } from '../../primitives/Section';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { ConcernPills } from '../../results/ConcernPills';
import { ResultsTable } from '../../results/ResultsTable';
import { ClassTools } from './ClassTools';
import { Downloads } from './Downloads';
import { Flags } from './Flags';
import { PublicationPill } from './PublicationPill';

/** A class as it stands now, with all that the organiser should see before publishing it. */
export function Review({ results, review }: { results: ClassResults; review: ResultsReview }): ReactNode {
  const { rows, positions, publication, event } = results;
  const { concerns, changedSincePublished, openFlags } = review;
  const go = useGo();
  const [lead = 'C'] = positions;
  const gaps = gapsIn(review);

  function concernsAbout({ entryId }: ResultRow): ReactNode {
    const concern = concerns.find((each) => each.entryId === entryId);
    return concern && <ConcernPills {...concern} lead={lead} />;
  }

  return (
    <>
      <Row wrap gap="sm">
        <PublicationPill publication={publication} />
        <Text variant="small" colour="muted" style={{ flexShrink: 1 }}>
          {publication
            ? `Riders were told ${labelledDateTime(publication.publishedAt, event.timezone)}.`
            : 'Riders cannot see these yet.'}
        </Text>
      </Row>
      {changedSincePublished && (
        <Banner
          tone="warning"
          icon="update"
          title="Changed since published"
          message="Riders still see the earlier results. Publish again to send them these."
        />
      )}
      {!!gaps && (
        <Banner
          icon="hourglass-empty"
          title={`This class has ${gaps}`}
          message={
            hasAnyResult(rows)
              ? 'Results can only be provisional until that is sorted out. Scratch a ride that will not start.'
              : "Sheets appear here by themselves when the judge's tablet has signal."
          }
        />
      )}
      {openFlags > 0 && <Flags results={results} />}
      {rows.length === 0 ? (
        <EmptyState icon="upload-file" title="No rides in this class" message="Add its rides to the start list." />
      ) : (
        <Section title="Scores and placings">
          <ClassTools results={results} />
          {concerns.length > 0 && (
            <Text variant="small" colour="muted">
              Check {plural(concerns.length, 'ride')} with the judges. Where they disagree on errors, faults or the
              outcome, the word of {lead} counts.
            </Text>
          )}
          <ResultsTable
            results={results}
            note={concernsAbout}
            onPressRow={({ entryId, missing }) =>
              go.to('SheetHistory', { eventId: event.id, sheetId: sheetIdOf(entryId, missing[0] ?? lead) })
            }
          />
        </Section>
      )}
      {rows.length > 0 && <Downloads owner="classes" id={results.classId} name={results.className} />}
    </>
  );
}
