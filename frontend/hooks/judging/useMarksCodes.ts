import { codesFor } from '../../offline/desk/codes';
import type { Folder } from '../../offline/sheets/folder';
import { sheetKey } from '../../offline/storage/keys';
import { judging } from './engine';

interface MarksCodes {
  /** The name of each class with a sheet that was submitted on this device, by its id. */
  classes: Map<string, string>;
  /** The class that is wanted, or else the one judged last. */
  classId: string | undefined;
  codes: ReturnType<typeof codesFor>;
}

/** A class's QR codes. Every submission or amendment gives a new `folder`, so they are never behind. */
export function useMarksCodes(folder: Folder, wantedClassId: string | undefined): MarksCodes {
  const submitted = folder.sheets.flatMap((sheet) => judging.store.records.get(sheetKey(sheet))?.submissions ?? []);
  const classes = new Map(submitted.map(({ ride }) => [ride.classId, ride.className]));
  const latest = [...submitted].sort((a, b) => a.updatedAt.localeCompare(b.updatedAt)).at(-1);
  const classId = wantedClassId && classes.has(wantedClassId) ? wantedClassId : latest?.ride.classId;
  const sheets = folder.sheets.filter(({ ride }) => ride.classId === classId);
  return { classes, classId, codes: codesFor(judging.store, { ...folder, sheets }) };
}
