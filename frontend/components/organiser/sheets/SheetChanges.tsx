import type { SheetHistory } from '@equestrian/core/api/sheetHistory';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../../hooks/useConnection';
import { Button } from '../../primitives/Button';
import { MoveSheetDialog } from './MoveSheetDialog';
import { TypeSheet } from './TypeSheet';
import { VoidDialog } from './VoidDialog';

type Change = 'type' | 'finish' | 'void' | 'move';

export function SheetChanges({ sheet }: { sheet: SheetHistory }): ReactNode {
  const disabled = useIsOffline();
  const [open, setOpen] = useState<Change | null>(null);
  const counted = sheet.versions.find(({ id }) => id === sheet.countedId);
  const opens = (change: Change): { disabled: boolean; onPress: () => void } => ({
    disabled,
    onPress: () => setOpen(change),
  });
  const dialog = { sheet, onClose: () => setOpen(null) };
  return (
    <>
      {counted && <Button label="Void" variant="danger" {...opens('void')} />}
      {counted && <Button label="Move" variant="tinted" {...opens('move')} />}
      {sheet.draft && <Button label="Finish the draft" variant="tinted" {...opens('finish')} />}
      <Button label={counted ? 'Correct' : 'Type in'} icon="edit" {...opens('type')} />
      {open === 'type' && <TypeSheet {...dialog} initial={counted?.content} />}
      {open === 'finish' && <TypeSheet {...dialog} initial={sheet.draft ?? undefined} />}
      {open === 'void' && <VoidDialog {...dialog} />}
      {open === 'move' && <MoveSheetDialog {...dialog} />}
    </>
  );
}
