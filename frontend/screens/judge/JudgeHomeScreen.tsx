import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Skeleton } from '../../components/feedback/Skeleton';
import { EventCard } from '../../components/judge/EventCard';
import { ExportRow } from '../../components/judge/ExportRow';
import { LockButton } from '../../components/judge/LockButton';
import { Outbox } from '../../components/judge/Outbox';
import { DeviceTrouble, ReadyCheck } from '../../components/judge/ReadyCheck';
import { Page } from '../../components/layout/Page';
import { RoleSwitcher } from '../../components/layout/RoleSwitcher';
import { List, ListRow } from '../../components/primitives/ListRow';
import { Section } from '../../components/primitives/Section';
import { Column, Row } from '../../components/primitives/Stack';
import { useIsWide } from '../../components/theme/useTheme';
import { startPractice } from '../../hooks/judging/practice';
import { useHoldsEvents, useStorageState } from '../../hooks/judging/useFolders';
import { isOver, useJudgeEvents } from '../../hooks/judging/useJudgeEvents';
import { holderOf, useSession } from '../../hooks/useSession';
import { useGo } from '../../navigation/useGo';

const NO_EVENTS = (
  <EmptyState
    icon="rate-review"
    title="No events to judge yet"
    message="An event appears here when its organiser adds you as a judge with your confirmed email address. If you were given a tablet code, sign out and enter it."
  />
);

export function JudgeHomeScreen(): ReactNode {
  const go = useGo();
  const session = useSession();
  const isWide = useIsWide();
  const { phase } = useStorageState();
  const holdsEvents = useHoldsEvents();
  const { events, read } = useJudgeEvents();
  const own = events.flatMap(({ folder }) => folder ?? []);
  const coming = events.filter(({ event }) => !isOver(event));
  // An event months away need not be downloaded for today's to be ready.
  const dueNext = coming.filter(({ event, folder }) => folder || event.startDate === coming[0]?.event.startDate);
  const past = events.filter(({ event, folder }) => isOver(event) && (folder || event.status !== 'completed'));
  const cards = (list: typeof events): ReactNode => list.map((each) => <EventCard key={each.event.id} {...each} />);
  const name = holderOf(session);

  const tools = phase === 'ready' && (
    <List>
      <ListRow
        icon="school"
        title="Practice sheet"
        subtitle="Try marking a test. It counts for nothing."
        onPress={() => go.to('Sheet', startPractice())}
      />
      {own.length > 0 && <LockButton shape="row" />}
      {holdsEvents && <ExportRow />}
    </List>
  );

  if (phase === 'opening')
    return (
      <Page title="Judging" subtitle={name}>
        <Skeleton />
      </Page>
    );
  return (
    <Page title="Judging" subtitle={name}>
      {!isWide && <RoleSwitcher />}
      {coming.length === 0 && <DeviceTrouble />}
      <Outbox own={own} />
      <Row wrap gap="lg" align="flex-start">
        <Column gap="lg" style={{ flexGrow: 3, flexShrink: 1, flexBasis: 440 }}>
          {cards(coming)}
          {past.length > 0 && <Section title="Earlier events">{cards([...past].reverse())}</Section>}
          {coming.length + past.length === 0 && <Loaded read={read}>{() => NO_EVENTS}</Loaded>}
          {isWide && tools}
        </Column>
        {coming.length > 0 && (
          <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 320 }}>
            <ReadyCheck events={dueNext} />
          </Column>
        )}
      </Row>
      {!isWide && tools}
    </Page>
  );
}
