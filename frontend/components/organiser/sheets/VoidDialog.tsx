import { ChangeReason, type SheetHistory } from '@equestrian/core/api/sheetHistory';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useChangeSheet } from '../../../hooks/organiser/useDesk';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { FormText } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { Text } from '../../primitives/Text';

const Voiding = z.object({ reason: ChangeReason });

export function VoidDialog({ sheet, onClose }: { sheet: SheetHistory; onClose: () => void }): ReactNode {
  const [seen] = useState(sheet.countedId);
  const write = useChangeSheet(sheet.sheetId, 'Sheet voided.', ({ reason }: z.infer<typeof Voiding>) => ({
    kind: 'void',
    seen,
    reason,
  }));
  const form = useWriteForm({ schema: Voiding, defaultValues: { reason: '' }, write, onDone: onClose });
  return (
    <FormDialog form={form} title="Void this sheet" submitLabel="Void sheet" onClose={onClose}>
      <Text>
        It stays in the history but no longer counts, so the ride is missing its sheet from {sheet.position}. If the
        judge sends another, it is flagged for you.
      </Text>
      <FormText form={form} name="reason" label="Reason" autoFocus />
    </FormDialog>
  );
}
