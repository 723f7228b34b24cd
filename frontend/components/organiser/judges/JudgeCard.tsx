import type { EventWithClasses } from '@equestrian/core/api/events';
import type { ListedJudge, TabletCode } from '@equestrian/core/api/judges';
import { plural } from '@equestrian/core/text/plural';
import { useState, type ReactNode } from 'react';
import { useTabletCode } from '../../../hooks/organiser/useJudges';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Fact } from '../../primitives/Fact';
import { IconButton } from '../../primitives/IconButton';
import { IconTile } from '../../primitives/IconTile';
import { Pill } from '../../primitives/Pill';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { TabletCodeDialog } from './TabletCodeDialog';

interface JudgeCardProps {
  event: EventWithClasses;
  judge: ListedJudge;
  onEdit: () => void;
  onReplace: () => void;
}

export function JudgeCard({ event, judge, onEdit, onReplace }: JudgeCardProps): ReactNode {
  const issue = useTabletCode(event.id);
  const [code, setCode] = useState<TabletCode | null>(null);
  const { id, name, email, tablets, assignments } = judge;
  const seats = event.classes.flatMap((theClass) =>
    assignments
      .filter(({ classId }) => classId === theClass.id)
      .map(({ position }) => `${theClass.name} at ${position}`),
  );
  return (
    <Card style={{ flexGrow: 1 }}>
      <Row>
        <IconTile icon="rate-review" />
        <Column gap="none" grow>
          <Text variant="strong">{name}</Text>
          {email && (
            <Text variant="small" colour="muted">
              {email}
            </Text>
          )}
        </Column>
        <IconButton icon="edit" label={`Edit ${name}`} onPress={onEdit} />
      </Row>
      <Card variant="inset" style={{ flexGrow: 1 }}>
        {seats.map((seat) => (
          <Fact key={seat} icon="event-seat">
            {seat}
          </Fact>
        ))}
        {seats.length === 0 && <Fact icon="info-outline">No classes yet</Fact>}
      </Card>
      <Row wrap gap="sm" justify="space-between">
        {tablets > 0 ? (
          <Pill label={`${plural(tablets, 'tablet')} signed in`} icon="tablet-mac" tone="success" />
        ) : (
          <Pill label="No tablet code used" icon="tablet-mac" />
        )}
        <Row gap="xs">
          <Button label="Replace" aria-label={`Replace ${name}`} variant="plain" size="small" onPress={onReplace} />
          <Button
            label="Tablet code"
            aria-label={`Tablet code for ${name}`}
            icon="pin"
            variant="tinted"
            size="small"
            busy={issue.busy}
            disabled={issue.disabled}
            onPress={() => issue.send(id, setCode)}
          />
        </Row>
      </Row>
      {code && <TabletCodeDialog {...code} judgeName={name} zone={event.timezone} onClose={() => setCode(null)} />}
    </Card>
  );
}
