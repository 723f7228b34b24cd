import type { ReactNode } from 'react';
import type { SheetDialog } from '../../../hooks/sheet/openSheet';
import { useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { Dialog } from '../../feedback/Dialog';
import { RideList } from '../RideList';
import { KeysDialog } from './KeysDialog';
import { MoveDialog } from './MoveDialog';
import { OptionsDialog } from './OptionsDialog';
import { OutcomeDialog } from './OutcomeDialog';
import { ReviewDialog } from './ReviewDialog';
import { ShiftDialog } from './ShiftDialog';
import { VersionsDialog } from './VersionsDialog';

export interface SheetDialogProps {
  onClose: () => void;
}

function RidesDialog({ onClose }: SheetDialogProps): ReactNode {
  return (
    <Dialog title="Running order" onClose={onClose}>
      <RideList />
    </Dialog>
  );
}

const DIALOGS: Record<SheetDialog, (props: SheetDialogProps) => ReactNode> = {
  review: ReviewDialog,
  options: OptionsDialog,
  outcome: OutcomeDialog,
  move: MoveDialog,
  shift: ShiftDialog,
  versions: VersionsDialog,
  rides: RidesDialog,
  keys: KeysDialog,
};

export function SheetDialogs(): ReactNode {
  const open = useThisSheet();
  const name = useSheetState(({ dialog }) => dialog);
  if (!name) return null;
  const Shown = DIALOGS[name];
  return <Shown onClose={() => open.show(null)} />;
}
