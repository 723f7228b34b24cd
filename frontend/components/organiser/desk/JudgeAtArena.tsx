import type { EventTablet, JudgeAtWork } from '@equestrian/core/api/desk';
import type { Zone } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { BridleTile } from '../../judge/BridleTile';
import { IconTile } from '../../primitives/IconTile';
import { ListRow } from '../../primitives/ListRow';
import { Pill, type PillProps } from '../../primitives/Pill';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { howLongAgo, minutesBetween } from './wording';

/** In minutes: about two rides. */
const QUIET_AFTER = 15;

export function JudgeAtArena({ judge, now, zone }: { judge: JudgeAtWork; now: string; zone: Zone }): ReactNode {
  const { name, positions, tablets, current } = judge;

  function contactWith({ lastContact }: EventTablet): PillProps {
    if (!lastContact) return { label: 'Signed in, not downloaded', icon: 'cloud-download', tone: 'warning' };
    const label = `Last contact ${howLongAgo(lastContact, now, zone)}`;
    if (minutesBetween(lastContact, now) < QUIET_AFTER) return { label, icon: 'wifi', tone: 'success' };
    return { label, icon: 'history', tone: current ? 'warning' : 'neutral' };
  }

  const isMarking = !!current?.marked;
  const ride = current && `${isMarking ? 'Now' : 'Next'}: ${current.riderName} on ${current.horseName}`;
  return (
    <ListRow
      leading={
        current ? <BridleTile bridleNo={current.bridleNo} isNext={isMarking} /> : <IconTile icon="check" size={60} />
      }
      title={`${name} at ${positions.join(' and ')}`}
    >
      <Text variant="small">{ride ?? 'No rides to come'}</Text>
      {current && (
        <Text variant="caption" colour="muted" tabular>
          {current.className + (isMarking ? ` · ${current.marked} of ${current.movements} marked` : '')}
        </Text>
      )}
      <Row wrap gap="xs">
        {tablets.map((tablet) => (
          <Pill key={tablet.id} {...contactWith(tablet)} />
        ))}
        {tablets.length === 0 && <Pill label="No tablet" icon="tablet-mac" />}
      </Row>
    </ListRow>
  );
}
