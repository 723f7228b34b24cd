import { BridleNo } from '@equestrian/core/api/events';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { judging } from '../../hooks/judging/engine';
import { useDeviceWrite } from '../../hooks/useDeviceWrite';
import { useWriteForm } from '../../hooks/useWriteForm';
import { useGo } from '../../navigation/useGo';
import type { OwnFolder } from '../../offline/sheets/runningOrder';
import type { SheetRef } from '../../offline/storage/keys';
import { showToast } from '../../store/toast';
import { FormChoice, FormNumber } from '../forms/fields';
import { FormDialog } from '../forms/FormDialog';
import { Text } from '../primitives/Text';

const SpareRequest = z.object({ seat: z.string('Choose a class.'), bridleNo: BridleNo });
type SpareRequest = z.infer<typeof SpareRequest>;

interface SpareSheetDialogProps {
  folder: OwnFolder;
  /** What the running order was showing or searching for. */
  classId: string | undefined;
  bridleNo: number | undefined;
  onClose: () => void;
}

export function SpareSheetDialog({ folder, classId, bridleNo, onClose }: SpareSheetDialogProps): ReactNode {
  const go = useGo();
  const seats = folder.classes.flatMap(({ id, name }) =>
    folder.seats
      .filter((seat) => seat.classId === id)
      .map((seat) => ({ ...seat, value: `${id}/${seat.position}`, label: `${name}, at ${seat.position}` })),
  );

  async function open({ seat, bridleNo }: SpareRequest): Promise<SheetRef> {
    const chosen = seats.find(({ value }) => value === seat);
    if (!chosen) throw new Error('That class is no longer on this device.');
    const { classId, position } = chosen;
    const held = folder.sheets.find(
      ({ ride, status }) =>
        ride.classId === classId && ride.position === position && ride.bridleNo === bridleNo && status !== 'unreadable',
    );
    // A second sheet for one ride would only give the organiser two to choose between.
    if (held) showToast(`No. ${bridleNo} already has a sheet in this class. Here it is.`, 'info');
    const sheet = held ?? judging.actions.openSpare(folder.id, { classId, position, bridleNo });
    if (typeof sheet === 'string') throw new Error(sheet);
    return sheet;
  }

  const form = useWriteForm({
    schema: SpareRequest,
    defaultValues: { seat: seats.find((seat) => seats.length === 1 || seat.classId === classId)?.value, bridleNo },
    write: useDeviceWrite(open),
    onDone: ({ folderId, sheetId }) => {
      onClose();
      go.to('Sheet', { folderId, sheetId });
    },
  });
  return (
    <FormDialog form={form} title="Spare sheet" submitLabel="Open spare sheet" onClose={onClose}>
      <Text colour="muted">For a rider who is not on this device. The organiser matches it to their entry later.</Text>
      <FormNumber form={form} name="bridleNo" label="Bridle number" autoFocus />
      <FormChoice form={form} name="seat" label="Class" layout="list" options={seats} />
    </FormDialog>
  );
}
