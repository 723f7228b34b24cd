import { use, useState, type ReactNode } from 'react';
import { judging } from '../../../hooks/judging/engine';
import { useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { searchSheets } from '../../../offline/sheets/runningOrder';
import type { SheetSummary } from '../../../offline/sheets/view';
import { confirm } from '../../../store/confirm';
import { showToast } from '../../../store/toast';
import { Dialog } from '../../feedback/Dialog';
import { List, ListRow } from '../../primitives/ListRow';
import { Pill } from '../../primitives/Pill';
import { Text } from '../../primitives/Text';
import { TextField } from '../../primitives/TextField';
import { FolderContext, rideName, useTurnTo } from '../folder';
import type { SheetDialogProps } from './SheetDialogs';

const SHOWN = 8;

export function MoveDialog({ onClose }: SheetDialogProps): ReactNode {
  const open = useThisSheet();
  const turnTo = useTurnTo();
  const sheets = use(FolderContext)?.sheets ?? [];
  const { ride, test } = useSheetState(({ sheet }) => sheet);
  const [search, setSearch] = useState('');

  const here = sheets.findIndex(({ sheetId }) => sheetId === open.ref.sheetId);
  // Marks and penalties mean the same only on the same test. The nearest in the draw is the likeliest.
  const candidates = sheets
    .map((sheet, index) => ({ sheet, distance: Math.abs(index - here) }))
    .filter(({ sheet, distance }) => distance > 0 && !sheet.locked && !sheet.amending)
    .filter(({ sheet }) => sheet.ride.position === ride.position && judging.store.sheet(sheet)?.test?.id === test.id)
    .sort((a, b) => a.distance - b.distance)
    .map(({ sheet }) => sheet);
  const matches = searchSheets(candidates, search).slice(0, SHOWN);

  async function moveTo(other: SheetSummary): Promise<void> {
    const [from, to] = [rideName(ride), rideName(other.ride)];
    const question =
      other.status === 'draft'
        ? {
            title: 'Swap the two sheets?',
            message: `These marks go to ${to}, and that sheet’s marks go to ${from}.`,
            confirmLabel: 'Swap',
          }
        : { title: 'Move these marks?', message: `They go to ${to}, and ${from} is left blank.`, confirmLabel: 'Move' };
    if (!(await confirm(question))) return;
    const problem = judging.actions.move(open.ref, other.sheetId);
    if (problem) return showToast(problem, 'error');
    turnTo(other.sheetId);
  }

  return (
    <Dialog title="Whose marks are these?" onClose={onClose}>
      <TextField label="Bridle number, horse or rider" icon="search" value={search} onChangeText={setSearch} />
      {matches.length === 0 ? (
        <Text colour="muted">
          No open sheet on this test matches. For a rider who is not on this device, open a spare sheet from the running
          order, then move these marks to it.
        </Text>
      ) : (
        <List>
          {matches.map((sheet) => (
            <ListRow
              key={sheet.sheetId}
              title={rideName(sheet.ride)}
              subtitle={[sheet.ride.riderName, sheet.ride.className].filter(Boolean).join(' · ')}
              trailing={sheet.status === 'draft' && <Pill tone="warning" icon="swap-horiz" label="Has marks" />}
              onPress={() => void moveTo(sheet)}
            />
          ))}
        </List>
      )}
    </Dialog>
  );
}
