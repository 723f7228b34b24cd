import type { ListedEntry } from '@equestrian/core/api/entries';
import type { ShowEvent } from '@equestrian/core/api/events';
import { labelledDateTime, labelledTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { EntryStatusPill } from '../../entries/EntryStatusPill';
import { Icon } from '../../primitives/Icon';
import { Pill } from '../../primitives/Pill';
import { Column, Row } from '../../primitives/Stack';
import { Tap } from '../../primitives/Tap';
import { Text } from '../../primitives/Text';
import { radius, size, space } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

/** The window width from which every column fits beside the sidebar. */
export const TABLE_FROM = 1080;

const COLUMNS = {
  'No.': 'number',
  Rider: 'name',
  Horse: 'name',
  Class: 'name',
  Time: 'time',
  Status: 'status',
} as const;
const STACKED = { 'No.': 'number', Ride: 'name' } as const;

export function RidesHeading({ isTable }: { isTable: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden style={[styles.row, styles.heading]}>
      {Object.entries(isTable ? COLUMNS : STACKED).map(([words, column]) => (
        <Text key={words} variant="tag" colour="muted" style={styles[column]}>
          {words}
        </Text>
      ))}
    </Row>
  );
}

interface RideRowProps {
  ride: ListedEntry;
  event: ShowEvent;
  classTitle: string;
  isTable: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function RideRow({ ride, event, classTitle, isTable, isLast, onPress }: RideRowProps): ReactNode {
  const styles = useStyles();
  const { bridleNo, riderName, horseName, startTime, status, nonCompetitive } = ride;
  const when = event.startDate === event.endDate ? labelledTime : labelledDateTime;
  const time = startTime ? when(startTime, event.timezone) : 'No time';
  const pills = (
    <>
      {(isTable || status !== 'confirmed') && <EntryStatusPill status={status} />}
      {nonCompetitive && <Pill label="Non-competitive" />}
    </>
  );
  return (
    <Tap onPress={onPress} style={[styles.row, isLast && styles.last]}>
      <Text variant="strong" colour="green" tabular style={styles.number}>
        {bridleNo ?? '–'}
      </Text>
      {isTable ? (
        <>
          <Text variant="label" style={styles.name}>
            {riderName}
          </Text>
          <Text variant="small" style={styles.name}>
            {horseName}
          </Text>
          <Text variant="small" colour="muted" style={styles.name}>
            {classTitle}
          </Text>
          <Text variant="small" colour="muted" tabular style={styles.time}>
            {time}
          </Text>
          <Column gap="xs" style={styles.status}>
            {pills}
          </Column>
        </>
      ) : (
        <Column gap="none" grow>
          <Text variant="label">{riderName}</Text>
          <Text variant="small">{horseName}</Text>
          <Text variant="small" colour="muted">{`${classTitle} · ${time}`}</Text>
          <Row wrap gap="xs">
            {pills}
          </Row>
        </Column>
      )}
      <Icon name="chevron-right" />
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  heading: {
    paddingRight: space.lg + space.md + 20,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colours.inset,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  number: { minWidth: 48 },
  name: { flex: 1 },
  time: { width: 96 },
  status: { width: 128 },
}));
