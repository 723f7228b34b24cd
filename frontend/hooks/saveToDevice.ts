import type { FileToSave } from '../platform/fileToSave';
import { saveFile } from '../platform/saveFile';
import { showToast } from '../store/toast';

/** Saves a file and says how that went. */
export function saveToDevice(file: FileToSave): void {
  saveFile(file).then(
    (outcome) => outcome === 'saved' && showToast('Saved to your device.'),
    () => showToast('That could not be saved. Check that the device has room, or choose another folder.', 'error'),
  );
}
