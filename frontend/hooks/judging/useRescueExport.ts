import { plural } from '@equestrian/core/text/plural';
import { saveFile } from '../../platform/saveFile';
import { showToast } from '../../store/toast';
import { useDeviceWrite } from '../useDeviceWrite';
import type { Write } from '../useWrite';
import { judging } from './engine';

async function exportSheets(): Promise<void> {
  const file = await judging.rescueFile();
  const count = file.events.flatMap(({ sheets }) => sheets).length + file.unreadable.length;
  if (count === 0) return showToast('No sheet has been marked on this device, so there is nothing to export.', 'info');
  const name = `judging-sheets-${file.createdAt.slice(0, 10)}-${file.deviceId.slice(0, 4)}.json`;
  const outcome = await saveFile({ name, type: 'application/json', content: JSON.stringify(file) });
  if (outcome === 'saved') showToast(`Exported ${plural(count, 'sheet')}. Give ${name} to the organiser.`);
}

/** Puts every sheet on the device in a file, and leaves them all in place. It needs no session and no network. */
export const useRescueExport = (): Write<void> => useDeviceWrite(exportSheets);
