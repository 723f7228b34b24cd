import { ChangeReason, type SheetHistory } from '@equestrian/core/api/sheetHistory';
import { JudgePosition } from '@equestrian/core/api/judges';
import { sheetIdOf } from '@equestrian/core/sheets/identity';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useChangeSheet, useSheetHistory } from '../../../hooks/organiser/useDesk';
import { useStartList } from '../../../hooks/organiser/useStartList';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { Banner } from '../../feedback/Banner';
import { FormChoice, FormText } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { rideLabel } from '../desk/wording';

const Move = z.object({
  to: z.string().min(1, 'Choose a ride.'),
  position: JudgePosition,
  seenThere: z.string().nullable(),
  reason: ChangeReason,
});

export function MoveSheetDialog({ sheet, onClose }: { sheet: SheetHistory; onClose: () => void }): ReactNode {
  const [seen] = useState(sheet.countedId);
  const isPanel = sheet.positions.length > 1;
  const rides = (useStartList(sheet.eventId).data ?? []).filter(
    ({ id, classId, status }) =>
      classId === sheet.classId && status === 'confirmed' && (isPanel || id !== sheet.entryId),
  );
  const write = useChangeSheet(
    sheet.sheetId,
    'Sheet moved.',
    ({ to, position, seenThere, reason }: z.infer<typeof Move>) => ({
      kind: 'move',
      seen,
      to: sheetIdOf(to, position),
      seenThere,
      reason,
    }),
  );
  const form = useWriteForm({
    schema: Move,
    defaultValues: { to: '', position: sheet.position, seenThere: null, reason: '' },
    write,
    onDone: onClose,
  });
  const [to, position] = useWatch({ control: form.control, name: ['to', 'position'] });
  const thereId = to ? sheetIdOf(to, position) : null;
  const there = useSheetHistory(thereId === sheet.sheetId ? null : thereId).data;
  const seenThere = there?.countedId ?? null;
  const { setValue } = form;
  useEffect(() => setValue('seenThere', seenThere), [setValue, seenThere]);
  return (
    <FormDialog
      form={form}
      title="Move this sheet"
      submitLabel={seenThere ? 'Swap sheets' : 'Move sheet'}
      onClose={onClose}
    >
      <FormChoice
        form={form}
        name="to"
        layout="select"
        label="Whose ride was this?"
        options={rides.map((ride) => ({ value: ride.id, label: rideLabel(ride) }))}
      />
      {isPanel && (
        <FormChoice
          form={form}
          name="position"
          label="Judged from"
          options={sheet.positions.map((value) => ({ value, label: value }))}
        />
      )}
      {there && (
        <Banner
          tone={seenThere ? 'warning' : 'info'}
          message={
            seenThere
              ? `${there.riderName} already has a sheet from ${position}. The two will be swapped.`
              : `${sheet.riderName} will be missing a sheet from ${sheet.position}.`
          }
        />
      )}
      <FormText form={form} name="reason" label="Reason" />
    </FormDialog>
  );
}
