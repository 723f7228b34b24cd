import { labelledTime, type Zone } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import type { SheetSummary } from '../../offline/sheets/view';
import { Button } from '../primitives/Button';
import { Column } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { rideName } from './rideWording';

/** The running order's one main action, for its sticky bar. */
export function NextRider({ sheet, zone }: { sheet: SheetSummary; zone: Zone }): ReactNode {
  const go = useGo();
  const { folderId, sheetId, ride, status } = sheet;
  const details = [ride.startTime && labelledTime(ride.startTime, zone), ride.className];
  return (
    <>
      <Column gap="none" grow>
        <Text variant="heading" numberOfLines={2}>
          {rideName(ride)}
        </Text>
        <Text variant="small" colour="muted" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Button
        label={status === 'not-started' ? 'Next rider' : 'Carry on'}
        icon="play-arrow"
        size="large"
        onPress={() => go.to('Sheet', { folderId, sheetId })}
      />
    </>
  );
}
