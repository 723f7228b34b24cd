import { writeCodes } from '@equestrian/core/relay/codes';
import { eventTag, relayedFrom } from '@equestrian/core/relay/relayedSheet';
import type { SheetStore } from '../sheetStore';
import type { Folder } from '../sheets/folder';
import { sheetKey } from '../storage/keys';
import { submissionUpload } from '../sync/uploads';

/** The QR codes that carry whatever was submitted on this device for `sheets`, sent or not. */
export function codesFor(
  store: SheetStore,
  { serverId, eventId, sheets }: Pick<Folder, 'serverId' | 'eventId' | 'sheets'>,
): ReturnType<typeof writeCodes> {
  const relayed = sheets.flatMap((sheet) => {
    const submissions = store.records.get(sheetKey(sheet))?.submissions ?? [];
    const uploads = submissions.map((each) => submissionUpload(store, sheet.sheetId, each));
    return relayedFrom(uploads, sheet.ride.bridleNo);
  });
  return writeCodes({ event: eventTag(serverId, eventId), sheets: relayed });
}
