import {
  RESCUE_KIND,
  RESCUE_VERSION,
  type RescuedEvent,
  type RescuedSheet,
  type RescueFile,
} from '@equestrian/core/api/rescue';
import { hasMarks, isBlank, type SheetRecord } from './sheets/record';
import { readDeviceId } from './storage/deviceId';
import { scopeOf } from './storage/keys';
import type { SheetStore } from './sheetStore';
import { draftUpload, signaturesFor, submissionUpload } from './sync/uploads';

function rescuedSheet(store: SheetStore, record: SheetRecord): RescuedSheet {
  const { className, bridleNo, riderName, horseName } = record.ride;
  const drafts = record.draft && hasMarks(record) ? [record.draft] : [];
  const givenAway = record.moves.flatMap(({ unfinished }) =>
    unfinished && !isBlank(unfinished.gave) ? [unfinished.gave] : [],
  );
  const others = [...(record.amending ? drafts : []), ...record.setAside, ...givenAway];
  return {
    ride: { className, bridleNo, riderName, horseName },
    uploads: [
      ...record.submissions.map((submission) => submissionUpload(store, record.sheetId, submission)),
      ...(record.amending ? [] : drafts).map((draft) => draftUpload(record, draft)),
    ],
    otherVersions: others.map((content) => draftUpload(record, content)),
  };
}

function rescuedEvent(store: SheetStore, folderId: string): RescuedEvent | [] {
  const scope = scopeOf(folderId);
  const sheets = store.records
    .values()
    .filter((record) => record.folderId === folderId)
    .map((record) => rescuedSheet(store, record))
    .filter(({ uploads, otherVersions }) => uploads.length + otherVersions.length > 0);
  if (!scope || sheets.length === 0) return [];
  const eventName = store.downloads.get(folderId)?.download.event.name ?? null;
  return {
    ...scope,
    eventName,
    sheets,
    signatures: signaturesFor(
      store,
      sheets.flatMap(({ uploads }) => uploads),
    ),
  };
}

/** Every sheet on the device, with any marks that storage would not take. It needs no session. */
export async function rescueFileOf(store: SheetStore): Promise<RescueFile> {
  await store.reread();
  if (store.state().phase !== 'ready')
    throw new Error("This device's storage cannot be read. Restart it and try again.");
  const folderIds = new Set(store.records.values().map(({ folderId }) => folderId));
  return {
    kind: RESCUE_KIND,
    version: RESCUE_VERSION,
    deviceId: await readDeviceId(store.device),
    createdAt: store.device.clock.now().toISOString(),
    events: [...folderIds].flatMap((folderId) => rescuedEvent(store, folderId)),
    unreadable: [...store.records.unreadable].map(([key, text]) => ({ key, text })),
  };
}
