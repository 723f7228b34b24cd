import type { EventWithClasses } from '@equestrian/core/api/events';
import { plural } from '@equestrian/core/text/plural';
import { labelledDateTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ClubLink } from '../../components/clubs/MyClubs';
import { EventCard } from '../../components/events/EventCard';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Button } from '../../components/primitives/Button';
import { List, ListRow } from '../../components/primitives/ListRow';
import { Pill } from '../../components/primitives/Pill';
import { Section } from '../../components/primitives/Section';
import { Column, Row } from '../../components/primitives/Stack';
import { Text } from '../../components/primitives/Text';
import { useEvent } from '../../hooks/useEvents';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';
import { openOutside } from '../../platform/outsideLinks';

const NOT_FOUND = (
  <EmptyState
    icon="event-busy"
    title="This event is not available"
    message="It may not be open yet, or the link may be out of date."
  />
);

export function EventScreen({ params }: ScreenProps<'Event'>): ReactNode {
  return (
    <Page title="Event">
      <Loaded read={useEvent(params.id)} missing={NOT_FOUND}>
        {(event) => (
          <Row wrap gap="xl" align="flex-start">
            <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 320 }}>
              <EventCard event={event} />
              {event.status === 'open' && <HowToEnter event={event} />}
              <View>
                <ClubLink {...event.organisation} />
              </View>
            </Column>
            <Column style={{ flexGrow: 3, flexShrink: 1, flexBasis: 420 }}>
              <Section title="Classes">
                <Classes event={event} />
              </Section>
            </Column>
          </Row>
        )}
      </Loaded>
    </Page>
  );
}

function HowToEnter({ event: { entryUrl, organisation } }: { event: EventWithClasses }): ReactNode {
  if (!entryUrl)
    return (
      <Banner
        title="How to enter"
        message={`Send your entry to ${organisation.name}. Its website says how to reach it.`}
      />
    );
  return <Button label="Enter on the organiser’s site" icon="open-in-new" onPress={() => openOutside(entryUrl)} />;
}

function Classes({ event: { classes, timezone } }: { event: EventWithClasses }): ReactNode {
  const go = useGo();
  if (classes.length === 0)
    return <EmptyState icon="list-alt" title="No classes yet" message="The organiser has not added any." />;
  return (
    <List>
      {classes.map(({ id, name, arena, startTime, testName, rides, resultsPublished }) => (
        <ListRow
          key={id}
          icon={resultsPublished ? 'emoji-events' : 'schedule'}
          tone={resultsPublished ? 'success' : 'neutral'}
          title={name}
          subtitle={`${labelledDateTime(startTime, timezone)} · ${arena}`}
          onPress={resultsPublished ? () => go.to('Results', { classId: id }) : undefined}
        >
          <Text variant="small" colour="muted">
            {[testName, plural(rides, 'ride')].filter(Boolean).join(' · ')}
          </Text>
          {resultsPublished && <Pill label="See results" icon="check-circle" tone="success" />}
        </ListRow>
      ))}
    </List>
  );
}
