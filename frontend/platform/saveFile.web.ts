import { MINUTE } from '@equestrian/core/time/durations';
import { safeFileName, type FileToSave, type SaveOutcome } from './fileToSave';

/** The browser's own download. */
export async function saveFile({ name, type, content }: FileToSave): Promise<SaveOutcome> {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  // Safari reads the address only after the person has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return 'offered';
}
