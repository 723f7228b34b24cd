import type { ShowClass } from '@equestrian/core/api/events';
import type { Assignment, Judge } from '@equestrian/core/api/judges';
import { POSITIONS, type Position } from '@equestrian/core/scoring/vocabulary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../../primitives/Card';
import { Field } from '../../primitives/Field';
import { Select } from '../../primitives/Select';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { Toggle } from '../../primitives/Toggle';
import { size, space } from '../../theme/scales';

const UNDER_LABEL = { marginLeft: 26 + space.md, marginTop: -space.xs };

interface AssignmentPickerProps {
  classes: ShowClass[];
  /** The event's other judges, whose positions are taken. */
  others: Judge[];
  value: Assignment[];
  onChange: (assignments: Assignment[]) => void;
  error?: string;
}

/** Tick a whole arena or single classes. Each takes the first free position, which can then be changed. */
export function AssignmentPicker({ classes, others, value, onChange, error }: AssignmentPickerProps): ReactNode {
  const arenaOf = ({ arena }: ShowClass): string => arena.toLowerCase();
  const arenas = [...new Set(classes.map(arenaOf))]
    .sort()
    .map((key) => classes.filter((each) => arenaOf(each) === key));

  function row(label: string, group: ShowClass[], showsHolders: boolean): ReactNode {
    const inGroup = ({ classId }: Assignment): boolean => group.some(({ id }) => id === classId);
    const holderOf = (seat: Position): string | undefined =>
      others.find(({ assignments }) => assignments.some((each) => inGroup(each) && each.position === seat))?.name;
    const held = value.filter(inGroup);
    const isTicked = held.length === group.length;
    const shared = POSITIONS.find((seat) => held.every(({ position }) => position === seat));
    const sit = (position: Position | null): void =>
      onChange([
        ...value.filter((each) => !inGroup(each)),
        ...(position ? group.map(({ id }) => ({ classId: id, position })) : []),
      ]);
    const firstFree = POSITIONS.find((seat) => !holderOf(seat)) ?? 'C';
    const holders = POSITIONS.filter(holderOf).map((seat) => `${holderOf(seat)} at ${seat}`);
    return (
      <Row key={label} style={{ minHeight: size.input }}>
        <Column gap="none" grow>
          <Toggle
            kind="checkbox"
            label={label}
            value={isTicked}
            onChange={(ticked) => sit(ticked ? firstFree : null)}
          />
          {showsHolders && holders.length > 0 && (
            <Text variant="caption" colour="muted" style={UNDER_LABEL}>
              {holders.join(', ')}
            </Text>
          )}
        </Column>
        {isTicked && (
          <View style={{ width: 104 }}>
            <Select
              hideLabel
              label={`Position in ${label}`}
              placeholder="Varies"
              options={POSITIONS.map((seat) => ({
                value: seat,
                label: `At ${seat}`,
                description: holderOf(seat) && `Taken by ${holderOf(seat)}`,
              }))}
              value={shared}
              onChange={sit}
            />
          </View>
        )}
      </Row>
    );
  }

  return (
    <Field
      label="Classes to judge"
      hint="A lone judge sits at C. On a panel, C's errors and outcome count for all."
      error={error}
    >
      {arenas.map((group) => (
        <Card key={group[0]?.id} variant="inset">
          {row(`All of ${group[0]?.arena}`, group, false)}
          <Divider />
          {group.map((theClass) => row(theClass.name, [theClass], true))}
        </Card>
      ))}
    </Field>
  );
}
