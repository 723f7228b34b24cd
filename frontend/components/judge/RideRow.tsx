import { scoreSheet } from '@equestrian/core/scoring/score';
import { OUTCOME_LABELS } from '@equestrian/core/scoring/vocabulary';
import { formatPercent } from '@equestrian/core/scoring/wording';
import { clockTime, type Zone } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useSheet } from '../../hooks/judging/useSheet';
import { useGo } from '../../navigation/useGo';
import { isSubmitted } from '../../offline/sheets/runningOrder';
import type { SheetSummary } from '../../offline/sheets/view';
import { Card } from '../primitives/Card';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { space } from '../theme/scales';
import { useIsWide } from '../theme/useTheme';
import { BridleTile } from './BridleTile';
import { horseOf } from './rideWording';
import { SheetStatusPill } from './SheetStatusPill';

interface RideRowProps {
  sheet: SheetSummary;
  zone: Zone;
  isNext: boolean;
}

export function RideRow({ sheet, zone, isNext }: RideRowProps): ReactNode {
  const go = useGo();
  const isWide = useIsWide();
  const { folderId, sheetId, ride, message, status } = sheet;
  const time = ride.startTime && clockTime(ride.startTime, zone);
  const details = [
    !isWide && time,
    ride.riderName,
    ride.nonCompetitive && 'Non-competitive',
    ride.scratched && status !== 'not-started' && 'Scratched',
  ];
  const Standing = isWide ? Row : Column;
  return (
    <Card onPress={() => go.to('Sheet', { folderId, sheetId })} style={{ padding: space.md, marginBottom: space.sm }}>
      <Row>
        {isWide && (
          <Text variant="strong" colour="muted" tabular style={{ minWidth: 52 }}>
            {time}
          </Text>
        )}
        <BridleTile bridleNo={ride.bridleNo} isNext={isNext} />
        <Column gap="none" grow>
          <Text variant="strong" style={ride.scratched && { textDecorationLine: 'line-through' }}>
            {horseOf(ride)}
          </Text>
          <Text variant="small" colour="muted" tabular>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Standing gap={isWide ? 'lg' : 'xs'} align={isWide ? 'center' : 'flex-end'} style={{ maxWidth: '45%' }}>
          {isSubmitted(sheet) && <RideScore sheet={sheet} />}
          <SheetStatusPill sheet={sheet} />
        </Standing>
      </Row>
      {!!message && (
        <Text variant="small" colour={status === 'refused' || status === 'unreadable' ? 'error' : 'muted'}>
          {message}
        </Text>
      )}
    </Card>
  );
}

/** The score as submitted. A draft's is left out, as a judge may have chosen not to see it. */
function RideScore({ sheet }: { sheet: SheetSummary }): ReactNode {
  const view = useSheet(sheet);
  const content = view?.submissions.at(-1)?.content ?? view?.submittedElsewhere;
  if (!view?.test || !content) return null;
  const score = scoreSheet(view.test, content);
  const percent = score.outcome === 'completed' ? (content.typedPercent ?? score.percent) : null;
  return (
    <Text variant="strong" tabular>
      {percent === null ? OUTCOME_LABELS[score.outcome] : formatPercent(percent)}
    </Text>
  );
}
