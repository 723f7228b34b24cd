import { groupBy } from '@equestrian/core/lists/groupBy';
import { calendarDay, formatDay, zoneLabel, type Zone } from '@equestrian/core/time/zones';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { progressOf } from '../../offline/sheets/runningOrder';
import type { SheetSummary } from '../../offline/sheets/view';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { space } from '../theme/scales';
import { RideRow } from './RideRow';

/** Enough of what went before to check the last score. */
const ROWS_ABOVE_NEXT = 2;

type Line = { key: string; sheet: SheetSummary } | { key: string; heading: string; detail: string };

const seatOf = ({ ride }: SheetSummary): string => `${ride.classId}/${ride.position}`;

function linesOf(shown: SheetSummary[], all: SheetSummary[], zone: Zone): Line[] {
  const wholeClasses = groupBy(all, seatOf);
  return [...groupBy(shown, seatOf)].flatMap(([seat, sheets]) => {
    const { className, arena, position } = sheets[0].ride;
    const startTime = sheets.find(({ ride }) => ride.startTime)?.ride.startTime;
    const { submitted, rides } = progressOf(wholeClasses.get(seat) ?? []);
    const when = startTime && `${formatDay(calendarDay(startTime, zone))}, times in ${zoneLabel(startTime, zone)}`;
    const detail = [`${arena} at ${position}`, when, `${submitted} of ${rides} submitted`].filter(Boolean).join(' · ');
    return [{ key: seat, heading: className, detail }, ...sheets.map((sheet) => ({ key: sheet.sheetId, sheet }))];
  });
}

interface RideListProps {
  shown: SheetSummary[];
  /** Before any search, for each class's count. */
  all: SheetSummary[];
  zone: Zone;
  next: SheetSummary | undefined;
}

/** Rides under their classes, opened at the next rider. Only those in view are drawn. */
export function RideList({ shown, all, zone, next }: RideListProps): ReactNode {
  const lines = linesOf(shown, all, zone);
  const [start] = useState(() => lines.findIndex(({ key }) => key === next?.sheetId) - ROWS_ABOVE_NEXT);
  return (
    <FlashList
      data={lines}
      extraData={next?.sheetId}
      initialScrollIndex={start > ROWS_ABOVE_NEXT ? start : undefined}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={({ key }) => key}
      getItemType={(line) => ('sheet' in line ? 'ride' : 'class')}
      renderItem={({ item }) =>
        'sheet' in item ? (
          <RideRow sheet={item.sheet} zone={zone} isNext={item.key === next?.sheetId} />
        ) : (
          <Row wrap gap="xs" justify="space-between" align="baseline" style={{ paddingVertical: space.sm }}>
            <Text variant="heading" level={2}>
              {item.heading}
            </Text>
            <Text variant="small" colour="muted" tabular>
              {item.detail}
            </Text>
          </Row>
        )
      }
    />
  );
}
