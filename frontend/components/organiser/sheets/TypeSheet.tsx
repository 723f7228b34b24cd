import type { SheetHistory } from '@equestrian/core/api/sheetHistory';
import type { SheetContent } from '@equestrian/core/api/sheets';
import type { TypedSheet } from '@equestrian/core/sheets/typedSheet';
import { useState, type ReactNode } from 'react';
import { useChangeSheet } from '../../../hooks/organiser/useDesk';
import { TypedSheetDialog } from '../../desk/TypedSheetDialog';
import { rideLabel } from '../desk/wording';

interface TypeSheetProps {
  sheet: SheetHistory;
  /** The counted version to correct, or a draft to finish. */
  initial?: SheetContent;
  onDone?: () => void;
  onClose: () => void;
}

export function TypeSheet({ sheet, ...dialog }: TypeSheetProps): ReactNode {
  const [seen] = useState(sheet.countedId);
  const write = useChangeSheet(sheet.sheetId, seen ? 'Sheet corrected.' : 'Sheet saved.', (typed: TypedSheet) => ({
    kind: 'type',
    seen,
    ...typed,
  }));
  return (
    <TypedSheetDialog
      {...dialog}
      title={`${rideLabel(sheet)}, from ${sheet.position}`}
      test={sheet.test}
      asksReason={!!seen}
      write={write}
    />
  );
}
