import type { EventWithClasses, ShowClass } from '@equestrian/core/api/events';
import { isDuringEvent } from '@equestrian/core/events/classForm';
import { countClasses } from '@equestrian/core/events/setUp';
import { formatDollars } from '@equestrian/core/money/dollars';
import { calendarDay, labelledDateTime } from '@equestrian/core/time/zones';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../feedback/EmptyState';
import type { ButtonProps } from '../../primitives/Button';
import { IconButton } from '../../primitives/IconButton';
import { List, ListRow } from '../../primitives/ListRow';
import { Pill } from '../../primitives/Pill';
import { Section } from '../../primitives/Section';
import { Row } from '../../primitives/Stack';
import { ClassDialog } from './ClassDialog';

export function ClassesPart({ event }: { event: EventWithClasses }): ReactNode {
  const [editing, setEditing] = useState<{ theClass?: ShowClass } | null>(null);
  const { classes, timezone } = event;
  const disabled = event.status === 'completed';
  const add: ButtonProps = {
    label: 'Add class',
    icon: 'add',
    variant: 'filled',
    disabled,
    onPress: () => setEditing({}),
  };

  function row(theClass: ShowClass): ReactNode {
    const { id, name, arena, startTime, testName, rides, capacity, feeCents } = theClass;
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={`${arena} · ${labelledDateTime(startTime, timezone)}`}
        trailing={
          <IconButton icon="edit" label={`Edit ${name}`} disabled={disabled} onPress={() => setEditing({ theClass })} />
        }
      >
        <Row wrap gap="xs">
          <Pill label={testName ?? 'No test'} icon="description" tone={testName ? 'success' : 'warning'} />
          <Pill label={`${rides} of ${capacity} entries`} />
          <Pill label={feeCents === 0 ? 'Free' : formatDollars(feeCents)} />
          {!isDuringEvent(calendarDay(startTime, timezone), event) && (
            <Pill label="Outside the event's dates" icon="warning-amber" tone="warning" />
          )}
        </Row>
      </ListRow>
    );
  }

  return (
    <>
      {classes.length === 0 ? (
        <EmptyState
          icon="format-list-bulleted"
          title="No classes yet"
          message="Add the first class. Each one after it starts as a copy, so you only choose its test and time."
          action={add}
        />
      ) : (
        <Section title={countClasses(classes.length)} action={add}>
          <List>{classes.map(row)}</List>
        </Section>
      )}
      {editing && <ClassDialog event={event} theClass={editing.theClass} onClose={() => setEditing(null)} />}
    </>
  );
}
