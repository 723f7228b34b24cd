import { plural } from '@equestrian/core/text/plural';
import { useState, type ReactNode } from 'react';
import { EventCard } from '../../components/events/EventCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Grid } from '../../components/primitives/Grid';
import { Text } from '../../components/primitives/Text';
import { TextField } from '../../components/primitives/TextField';
import { useOpenEvents } from '../../hooks/useEvents';
import { useSettled } from '../../hooks/useSettled';
import { useGo } from '../../navigation/useGo';

export function EventsScreen(): ReactNode {
  const go = useGo();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const nothing = search ? (
    <EmptyState
      icon="search-off"
      title="No events match"
      message="Try another name or venue."
      action={{ label: 'Clear search', variant: 'tinted', onPress: () => setTyped('') }}
    />
  ) : (
    <EmptyState icon="event" title="No open events" message="Events appear here when clubs open them." />
  );
  return (
    <Page title="Events">
      <TextField
        hideLabel
        label="Search events"
        placeholder="Search by name or venue"
        icon="search"
        inputMode="search"
        maxLength={120}
        value={typed}
        onChangeText={setTyped}
      />
      <Loaded read={useOpenEvents(search)}>
        {(events) =>
          events.length === 0 ? (
            nothing
          ) : (
            <>
              <Text variant="label" colour="muted" aria-live="polite">
                {plural(events.length, 'event')}
              </Text>
              <Grid>
                {events.map((event) => (
                  <EventCard key={event.id} event={event} onPress={() => go.to('Event', { id: event.id })} />
                ))}
              </Grid>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
