import type { OwnEntry } from '@equestrian/core/api/entries';
import { formatDays, labelledDateTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { EmptyState } from '../feedback/EmptyState';
import { Card } from '../primitives/Card';
import { Fact } from '../primitives/Fact';
import { Grid } from '../primitives/Grid';
import { Icon } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Pill } from '../primitives/Pill';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { PlaceBadge } from '../results/PlaceBadge';
import { ProvisionalPill, Score } from '../results/scoreParts';
import { EntryStatusPill } from './EntryStatusPill';

function EntryCard({ entry }: { entry: OwnEntry }): ReactNode {
  const go = useGo();
  const { event, result, startTime, bridleNo } = entry;
  return (
    <Card onPress={() => go.to('Entry', { id: entry.id })} style={{ flexGrow: 1 }}>
      <Row>
        {result?.place ? <PlaceBadge place={result.place} /> : <IconTile icon="assignment" />}
        <Column gap="none" grow>
          <Text variant="strong">{entry.className}</Text>
          <Text variant="small" colour="muted">
            {entry.horseName}
          </Text>
        </Column>
        <Icon name="chevron-right" size={22} />
      </Row>
      <Column gap="xs">
        <Fact icon="schedule">
          {startTime ? labelledDateTime(startTime, event.timezone) : formatDays(event.startDate, event.endDate)}
        </Fact>
        <Fact icon="place">{`${event.name} · ${entry.arena}`}</Fact>
      </Column>
      <Row wrap gap="sm">
        {result?.outcome ? <Score row={result} variant="heading" /> : <EntryStatusPill status={entry.status} />}
        {!!result?.outcome && result.provisional && <ProvisionalPill />}
        {bridleNo !== null && <Pill label={`Bridle no. ${bridleNo}`} icon="sell" />}
      </Row>
    </Card>
  );
}

export function EntryCards({ entries }: { entries: OwnEntry[] }): ReactNode {
  return (
    <Grid>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </Grid>
  );
}

export function NoEntries({ title = 'No entries yet' }: { title?: string }): ReactNode {
  const go = useGo();
  return (
    <EmptyState
      icon="assignment"
      title={title}
      message="When a club puts you on a start list under your email address, your times and results appear here."
      action={{ label: 'Browse events', icon: 'search', onPress: () => go.to('Events') }}
    />
  );
}
