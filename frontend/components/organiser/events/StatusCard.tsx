import type { ShowEvent } from '@equestrian/core/api/events';
import { EVENT_MOVES, type EventStatus } from '@equestrian/core/events/status';
import type { ReactNode } from 'react';
import { useChangeEvent } from '../../../hooks/organiser/useEventBuilder';
import { confirm } from '../../../store/confirm';
import { EventStatusPill } from '../../events/EventStatusPill';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';

const STATUSES: Record<EventStatus, { move: string; meaning: string }> = {
  draft: { move: 'Back to draft', meaning: 'Not listed for riders. You can still import, judge and publish.' },
  open: { move: 'Open entries', meaning: 'Listed for riders as open for entries.' },
  closed: { move: 'Close entries', meaning: 'No longer listed as open. You can still change the start list.' },
  running: { move: 'Start the event', meaning: 'Shown to riders as under way.' },
  completed: {
    move: 'Mark completed',
    meaning: 'Classes and the start list are locked. A sheet that arrives late is flagged for you.',
  },
};

export function StatusCard({ event: { id, status } }: { event: ShowEvent }): ReactNode {
  const change = useChangeEvent(id);
  const labelOf = (next: EventStatus): string => (status === 'completed' ? 'Set back to running' : STATUSES[next].move);

  async function move(next: EventStatus): Promise<void> {
    const oneWay = status === 'draft' ? ' It cannot go back to being a draft.' : '';
    const question = { title: `${labelOf(next)}?`, message: STATUSES[next].meaning + oneWay };
    if (await confirm({ ...question, confirmLabel: labelOf(next) })) change.send({ status: next });
  }

  return (
    <Card>
      <Row wrap gap="sm">
        <EventStatusPill status={status} />
        <Text variant="small" colour="muted" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
          {STATUSES[status].meaning}
        </Text>
        {EVENT_MOVES[status].map((next) => (
          <Button
            key={next}
            label={labelOf(next)}
            variant="outlined"
            size="small"
            disabled={change.disabled || change.busy}
            onPress={() => move(next)}
          />
        ))}
      </Row>
    </Card>
  );
}
