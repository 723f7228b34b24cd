import { codesFor } from '../../offline/desk/codes';
import type { Folder } from '../../offline/sheets/folder';
import { judging } from './engine';

/** A class's QR codes. Every submission or amendment gives a new `folder`, so they are never behind. */
export function useMarksCodes(folder: Folder, classId: string | undefined): ReturnType<typeof codesFor> {
  return codesFor(judging.store, { ...folder, sheets: folder.sheets.filter(({ ride }) => ride.classId === classId) });
}
