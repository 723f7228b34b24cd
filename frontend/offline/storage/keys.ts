/** A folder holds one judge's sheets for one event on one server, whichever session fetched them. */
export interface FolderScope {
  serverId: string;
  eventId: string;
  /** Null when the folder holds the whole event. */
  judgeId: string | null;
}

export interface SheetRef {
  folderId: string;
  sheetId: string;
}

const WHOLE_EVENT = 'whole';
const DESK = 'desk';

export const PRACTICE: SheetRef = { folderId: 'practice', sheetId: 'practice' };

export const DEVICE_KEY = 'judging/device';
export const SHEET_PREFIX = 'judging/sheet/';
export const SIGNER_PREFIX = 'judging/signer/';
export const FOLDER_PREFIX = 'judging/folder/';
export const PART_PREFIX = 'judging/part/';

export function folderIdOf({ serverId, eventId, judgeId }: FolderScope): string {
  return [serverId, eventId, judgeId ?? WHOLE_EVENT].join('_');
}

/** The desk holds the whole event too, but apart from any judging done on the same device. */
export const deskFolderId = (serverId: string, eventId: string): string =>
  folderIdOf({ serverId, eventId, judgeId: DESK });

/** Null for the practice folder, which belongs to no server and so is never sent. */
export function scopeOf(folderId: string): FolderScope | null {
  const [serverId, eventId, judgeId] = folderId.split('_');
  if (!serverId || !eventId || !judgeId) return null;
  return { serverId, eventId, judgeId: judgeId === WHOLE_EVENT || judgeId === DESK ? null : judgeId };
}

export const sheetKey = ({ folderId, sheetId }: SheetRef): string => `${SHEET_PREFIX}${folderId}/${sheetId}`;
