import { isEmptyRow, rowOf } from '@equestrian/core/sheets/edits';
import { nameOf } from '@equestrian/core/sheets/pen';
import { rewrite } from '@equestrian/core/sheets/pencilling';
import { shiftMarks, type Shift } from '@equestrian/core/sheets/shift';
import { useState, type ReactNode } from 'react';
import { useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { confirm } from '../../../store/confirm';
import { Banner } from '../../feedback/Banner';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { Choices } from '../../primitives/Choices';
import { Select } from '../../primitives/Select';
import { Column, Row } from '../../primitives/Stack';
import { Toggle } from '../../primitives/Toggle';
import { describeRow, Differences } from './Differences';
import type { SheetDialogProps } from './SheetDialogs';

const DIRECTIONS = [
  { value: 1, label: 'Down: one was missed', icon: 'arrow-downward' },
  { value: -1, label: 'Up: one too many', icon: 'arrow-upward' },
] as const;

export function ShiftDialog({ onClose }: SheetDialogProps): ReactNode {
  const open = useThisSheet();
  const { test, content, pen } = useSheetState(({ desk }) => desk);
  const used = test.movements.map(({ no }) => rowOf(content, no)).filter((row) => !isEmptyRow(row));
  const last = used.at(-1)?.no ?? test.movements[0]?.no ?? 1;
  const [shift, setShift] = useState<Shift>({
    from: used.find(({ no }) => no === pen.marking)?.no ?? last,
    to: last,
    by: 1,
    withComments: true,
  });
  const change = (part: Partial<Shift>): void => setShift({ ...shift, ...part });
  const options = test.movements.map(({ no }) => ({ value: no, label: `${no}: ${describeRow(rowOf(content, no))}` }));
  const { content: shifted, lost } = shiftMarks(test, content, shift);
  const loss =
    lost && `What is now on ${nameOf(test, lost.no)} (${describeRow(lost)}) has nowhere to go, and will be dropped.`;

  async function apply(): Promise<void> {
    if (
      loss &&
      !(await confirm({ title: 'Drop a mark?', message: loss, confirmLabel: 'Drop it and shift', danger: true }))
    )
      return;
    // Another tab may have changed the sheet while the question was open.
    open.act((desk) => (desk.content === content ? rewrite(desk, shifted) : desk));
    onClose();
  }

  return (
    <Dialog
      title="Shift marks by one row"
      onClose={onClose}
      footer={<Button label="Shift marks" disabled={used.length === 0} onPress={() => void apply()} />}
    >
      <Choices label="Direction" hideLabel options={DIRECTIONS} value={shift.by} onChange={(by) => change({ by })} />
      <Row align="flex-start">
        <Column grow>
          <Select label="First wrong row" options={options} value={shift.from} onChange={(from) => change({ from })} />
        </Column>
        <Column grow>
          <Select label="Last wrong row" options={options} value={shift.to} onChange={(to) => change({ to })} />
        </Column>
      </Row>
      <Toggle
        label="Comments move too"
        value={shift.withComments}
        onChange={(withComments) => change({ withComments })}
      />
      {loss && <Banner tone="warning" message={loss} />}
      <Differences headings={['Now', 'After the shift']} versions={[content, shifted]} />
    </Dialog>
  );
}
