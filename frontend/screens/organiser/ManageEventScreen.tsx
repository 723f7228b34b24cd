import type { EventWithClasses } from '@equestrian/core/api/events';
import { formatDays } from '@equestrian/core/time/zones';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { ClassesPart } from '../../components/organiser/classes/ClassesPart';
import { DeskPart } from '../../components/organiser/desk/DeskPart';
import { Checklist, NextStep } from '../../components/organiser/events/Checklist';
import { EventDialog } from '../../components/organiser/events/EventDialog';
import { StatusCard } from '../../components/organiser/events/StatusCard';
import { JudgesPart } from '../../components/organiser/judges/JudgesPart';
import { NeedsClasses } from '../../components/organiser/NeedsClasses';
import { NotYours } from '../../components/organiser/NotYours';
import { OfflineDeskCard } from '../../components/organiser/offlineDesk/OfflineDeskCard';
import { OfflineDesks } from '../../components/organiser/offlineDesk/OfflineDesks';
import { ResultsPart } from '../../components/organiser/results/ResultsPart';
import { StartListPart } from '../../components/organiser/startList/StartListPart';
import type { Option } from '../../components/primitives/Choices';
import { IconButton } from '../../components/primitives/IconButton';
import { Segments } from '../../components/primitives/Segments';
import { useIsWide } from '../../components/theme/useTheme';
import { useManagedEvent } from '../../hooks/organiser/useEventBuilder';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';

export type EventPart = 'classes' | 'start-list' | 'judges' | 'desk' | 'results';

const PARTS: Option<EventPart | undefined>[] = [
  { value: undefined, label: 'Set-up' },
  { value: 'classes', label: 'Classes' },
  { value: 'start-list', label: 'Start list' },
  { value: 'judges', label: 'Judges' },
  { value: 'desk', label: 'Desk' },
  { value: 'results', label: 'Results' },
];

function Part({ event, part }: { event: EventWithClasses; part?: EventPart }): ReactNode {
  if (!part) {
    return (
      <>
        <StatusCard event={event} />
        <Checklist event={event} />
        {event.classes.length > 0 && <OfflineDeskCard eventId={event.id} />}
      </>
    );
  }
  if (part !== 'classes' && event.classes.length === 0) return <NeedsClasses />;
  if (part === 'desk') return <DeskPart event={event} />;
  if (part === 'results') return <ResultsPart event={event} />;
  const notice =
    event.status === 'completed' ? (
      <Banner
        tone="neutral"
        icon="lock-outline"
        message="This event is completed. To change its classes or rides, set it back to running under Set-up."
      />
    ) : (
      <NextStep event={event} part={part} />
    );
  if (part === 'start-list') return <StartListPart event={event} notice={notice} />;
  return (
    <>
      {notice}
      {part === 'classes' ? <ClassesPart event={event} /> : <JudgesPart event={event} />}
    </>
  );
}

export function ManageEventScreen({ params: { eventId, part } }: ScreenProps<'ManageEvent'>): ReactNode {
  const go = useGo();
  const isWide = useIsWide();
  const { read, event } = useManagedEvent(eventId);
  const [isEditing, setEditing] = useState(false);
  if (!event) {
    return (
      <Page title="Event">
        <OfflineDesks eventId={eventId} />
        <Loaded read={read} missing={<NotYours />}>
          {() => <NotYours />}
        </Loaded>
      </Page>
    );
  }
  const stopEditing = (): void => setEditing(false);
  return (
    <Page
      title={event.name}
      subtitle={formatDays(event.startDate, event.endDate) + (isWide ? ` · ${event.venue}` : '')}
      actions={<IconButton icon="edit" label="Edit event" onPress={() => setEditing(true)} />}
      scroll={part !== 'start-list'}
    >
      <Segments label="Event" options={PARTS} value={part} onChange={(next) => go.setParams({ part: next })} />
      <Part event={event} part={part} />
      {isEditing && (
        <EventDialog
          orgId={event.orgId}
          timezone={event.timezone}
          event={event}
          onSaved={stopEditing}
          onClose={stopEditing}
        />
      )}
    </Page>
  );
}
