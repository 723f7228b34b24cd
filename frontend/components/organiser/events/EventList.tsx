import type { ListedEvent } from '@equestrian/core/api/events';
import { calendarDay, formatDays } from '@equestrian/core/time/zones';
import { useState, type ReactNode } from 'react';
import { useOrganisationEvents } from '../../../hooks/organiser/useEventBuilder';
import type { ManagedOrganisation } from '../../../hooks/useOrganisation';
import { useGo } from '../../../navigation/useGo';
import { EventStatusPill } from '../../events/EventStatusPill';
import { EmptyState } from '../../feedback/EmptyState';
import { Loaded } from '../../feedback/Loaded';
import type { ButtonProps } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Fact } from '../../primitives/Fact';
import { Grid } from '../../primitives/Grid';
import { IconTile } from '../../primitives/IconTile';
import { Section } from '../../primitives/Section';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { Tiles } from '../Tiles';
import { EventDialog } from './EventDialog';

const isOver = ({ status, endDate, timezone }: ListedEvent): boolean =>
  status === 'completed' || (status !== 'running' && endDate < calendarDay(new Date(), timezone));

export function EventList({ organisation }: { organisation: ManagedOrganisation }): ReactNode {
  const go = useGo();
  const read = useOrganisationEvents(organisation.id);
  const [isCreating, setCreating] = useState(false);
  const create: ButtonProps = { label: 'New event', icon: 'add', variant: 'filled', onPress: () => setCreating(true) };

  function listed(events: ListedEvent[]): ReactNode {
    if (events.length === 0) {
      const message = 'Create your first event. A checklist then takes you from its classes to published results.';
      return <EmptyState icon="event" title="No events yet" message={message} action={create} />;
    }
    const current = events.filter((event) => !isOver(event)).reverse();
    const past = events.filter(isOver);
    const running = current.filter(({ status }) => status === 'running').length;
    return (
      <>
        <Tiles
          tiles={[
            { label: 'Running', value: running, icon: 'play-circle-outline', tone: 'info' },
            { label: 'Coming up', value: current.length - running, icon: 'event' },
            { label: 'Past', value: past.length, icon: 'flag', tone: 'neutral' },
          ]}
        />
        <Section title="Current events" action={create}>
          {current.length > 0 ? <Cards events={current} /> : <Text colour="muted">Nothing is coming up.</Text>}
        </Section>
        {past.length > 0 && (
          <Section title="Past events">
            <Cards events={past} />
          </Section>
        )}
      </>
    );
  }

  return (
    <>
      <Loaded read={read}>{listed}</Loaded>
      {isCreating && (
        <EventDialog
          orgId={organisation.id}
          timezone={organisation.timezone}
          onClose={() => setCreating(false)}
          onSaved={({ id }) => {
            setCreating(false);
            go.to('ManageEvent', { eventId: id });
          }}
        />
      )}
    </>
  );
}

function Cards({ events }: { events: ListedEvent[] }): ReactNode {
  const go = useGo();
  return (
    <Grid>
      {events.map(({ id, name, venue, state, status, startDate, endDate }) => (
        <Card key={id} style={{ flexGrow: 1 }} onPress={() => go.to('ManageEvent', { eventId: id })}>
          <Row align="flex-start">
            <IconTile icon="emoji-events" />
            <Column gap="xs" grow>
              <Text variant="heading">{name}</Text>
              <EventStatusPill status={status} />
            </Column>
          </Row>
          <Card variant="inset">
            <Fact icon="event">{formatDays(startDate, endDate)}</Fact>
            <Fact icon="place">{`${venue}, ${state}`}</Fact>
          </Card>
        </Card>
      ))}
    </Grid>
  );
}
