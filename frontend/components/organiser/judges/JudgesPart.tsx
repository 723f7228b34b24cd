import type { EventWithClasses } from '@equestrian/core/api/events';
import type { ListedJudge } from '@equestrian/core/api/judges';
import { classesWithoutJudge, countClasses } from '@equestrian/core/events/setUp';
import { plural } from '@equestrian/core/text/plural';
import { useState, type ReactNode } from 'react';
import { useJudges } from '../../../hooks/organiser/useJudges';
import { Banner } from '../../feedback/Banner';
import { EmptyState } from '../../feedback/EmptyState';
import { Loaded } from '../../feedback/Loaded';
import { LendTabletCard } from '../../judge/LendTabletCard';
import type { ButtonProps } from '../../primitives/Button';
import { Grid } from '../../primitives/Grid';
import { Section } from '../../primitives/Section';
import { JudgeCard } from './JudgeCard';
import { JudgeDialog } from './JudgeDialog';
import { ReplaceJudgeDialog } from './ReplaceJudgeDialog';
import { Tablets } from './Tablets';

export function JudgesPart({ event }: { event: EventWithClasses }): ReactNode {
  const read = useJudges(event.id);
  const [editing, setEditing] = useState<{ judge?: ListedJudge } | null>(null);
  const [outgoing, setOutgoing] = useState<ListedJudge | null>(null);
  const add: ButtonProps = { label: 'Add judge', icon: 'add', variant: 'filled', onPress: () => setEditing({}) };

  function listed(judges: ListedJudge[]): ReactNode {
    if (judges.length === 0) {
      const message =
        'Add each judge with their arena or classes. They need no account: a short code sets up their tablet.';
      return <EmptyState icon="rate-review" title="No judges yet" message={message} action={add} />;
    }
    const unjudged = classesWithoutJudge(event.classes, judges).map(({ name }) => name);
    return (
      <Section title={plural(judges.length, 'judge')} action={add}>
        {unjudged.length > 0 && (
          <Banner
            tone="warning"
            title={`${countClasses(unjudged.length)} with no judge`}
            message={unjudged.join(', ')}
          />
        )}
        <Grid>
          {judges.map((judge) => (
            <JudgeCard
              key={judge.id}
              event={event}
              judge={judge}
              onEdit={() => setEditing({ judge })}
              onReplace={() => setOutgoing(judge)}
            />
          ))}
        </Grid>
      </Section>
    );
  }

  return (
    <>
      <Loaded read={read}>{listed}</Loaded>
      <Tablets event={event} />
      {!!read.data?.length && <LendTabletCard eventId={event.id} />}
      {outgoing && <ReplaceJudgeDialog eventId={event.id} judge={outgoing} onClose={() => setOutgoing(null)} />}
      {editing && (
        <JudgeDialog event={event} judges={read.data ?? []} judge={editing.judge} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
