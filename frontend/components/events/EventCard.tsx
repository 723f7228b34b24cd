import type { ListedEvent } from '@equestrian/core/api/events';
import { formatDay, formatDays } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../primitives/Card';
import { Fact } from '../primitives/Fact';
import { Pill } from '../primitives/Pill';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { radius, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { EventStatusPill } from './EventStatusPill';

export function EventCard({ event, onPress }: { event: ListedEvent; onPress?: () => void }): ReactNode {
  const styles = useStyles();
  const [, day, month] = formatDay(event.startDate).split(' ');
  return (
    <Card variant={onPress ? 'plain' : 'detail'} onPress={onPress} style={onPress && { flexGrow: 1 }}>
      <Row>
        <View aria-hidden style={styles.date}>
          <Text variant="title" colour="green" tabular>
            {day}
          </Text>
          <Text variant="tag" colour="green">
            {month}
          </Text>
        </View>
        <Column gap="none" grow>
          <Text variant="heading">{event.name}</Text>
          <Text variant="small" colour="muted">
            {event.organisation.name}
          </Text>
        </Column>
      </Row>
      <Column gap="xs">
        <Fact icon="event">{formatDays(event.startDate, event.endDate)}</Fact>
        <Fact icon="place">{`${event.venue}, ${event.state}`}</Fact>
      </Column>
      <Row wrap gap="sm">
        <EventStatusPill status={event.status} />
        <Pill label={event.discipline.replace(/^./, (first) => first.toUpperCase())} />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  date: {
    minWidth: 56,
    alignItems: 'center',
    padding: space.sm,
    paddingTop: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.greenTint,
  },
}));
