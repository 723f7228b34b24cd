import type { ShowEvent } from '@equestrian/core/api/events';
import type { ImportedRow } from '@equestrian/core/api/imports';
import { labelledDateTime, labelledTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { EntryStatusPill } from '../../entries/EntryStatusPill';
import { BridleTile } from '../../judge/BridleTile';
import { ListRow } from '../../primitives/ListRow';
import { Pill, type PillProps } from '../../primitives/Pill';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { useIsWide } from '../../theme/useTheme';

const ACTIONS: Record<ImportedRow['action'], PillProps> = {
  new: { label: 'New', icon: 'add-circle-outline', tone: 'success' },
  changed: { label: 'Changed', icon: 'edit', tone: 'info' },
  unchanged: { label: 'Unchanged', icon: 'check', tone: 'neutral' },
  question: { label: 'Needs an answer', icon: 'help-outline', tone: 'warning' },
};

export function PreviewRow({ row, event }: { row: ImportedRow; event: ShowEvent }): ReactNode {
  const isWide = useIsWide();
  const when = event.startDate === event.endDate ? labelledTime : labelledDateTime;
  const pills = (
    <Row wrap gap="xs">
      {row.status !== 'confirmed' && <EntryStatusPill status={row.status} />}
      <Pill {...ACTIONS[row.action]} />
    </Row>
  );
  return (
    <ListRow
      leading={<BridleTile bridleNo={row.bridleNo} />}
      title={`${row.riderName} on ${row.horseName}`}
      subtitle={[row.className, row.startTime && when(row.startTime, event.timezone), row.place]
        .filter(Boolean)
        .join(' · ')}
      trailing={isWide && pills}
    >
      {row.changes.map(({ what, from, to }, index) => (
        <Text key={index} variant="small" colour="info">
          {from === null ? `${what}: ${to} (added)` : `${what}: ${to} (was ${from})`}
        </Text>
      ))}
      {!isWide && pills}
    </ListRow>
  );
}
