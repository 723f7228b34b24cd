import type { Health } from '@equestrian/core/api/common';
import { DAY } from '@equestrian/core/time/durations';
import { hasMarks, isDelivered, type SheetRecord } from '../sheets/record';
import { signerKey } from '../sheets/signers';
import { sheetKey } from '../storage/keys';
import type { SheetStore } from '../sheetStore';
import { recordsFor } from './outbox';

const KEEP_FOR = 30 * DAY;

/**
 * Clears out sheets that this server, in this epoch, has held for 30 days by its own clock, once their event is
 * as long past. Drafts and anything else unsent stay for good, with their event's name.
 */
export async function pruneSent(store: SheetStore, server: Health): Promise<void> {
  const isOld = (time: string): boolean => Date.parse(server.now) - Date.parse(time) > KEEP_FOR;
  const isSpent = (record: SheetRecord): boolean =>
    record.setAside.length === 0 &&
    (record.draft === null || !hasMarks(record)) &&
    record.submissions.every(
      (each) => isDelivered(each) && each.receipt?.epoch === server.epoch && isOld(each.receipt.at),
    );

  for (const { folderId, download, downloadedAt } of store.downloads.values()) {
    if (download.serverId !== server.serverId || !isOld(download.event.endDate)) continue;
    // A download that was emptied here has been waiting since before it was last stored.
    if (download.sheets.length > 0 && !isOld(downloadedAt)) continue;
    const inFolder = (): SheetRecord[] =>
      recordsFor(store, server.serverId).filter((each) => each.folderId === folderId);
    const isInDoubt = [...store.records.unreadable.keys()].some((key) => key.includes(folderId));
    if (isInDoubt || inFolder().some(({ moves }) => moves.some((move) => move.unfinished))) continue;
    if (inFolder().length > 0 && !inFolder().some(isSpent)) continue;

    // The running order goes first, or a cleared sheet would look as if it were still to be judged.
    if (download.sheets.length > 0) await store.downloads.save({ ...download, sheets: [] }, null);
    for (const record of inFolder().filter(isSpent)) await store.records.remove(sheetKey(record), record);
    await store.reread();
    if (inFolder().length > 0) continue;
    for (const signer of store.signers.values().filter((each) => each.folderId === folderId)) {
      await store.signers.remove(signerKey(signer.id), signer);
    }
    await store.downloads.remove(folderId);
  }
}
