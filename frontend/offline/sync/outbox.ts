import type { ServerIdentity } from '@equestrian/core/api/common';
import type { SheetUpload } from '@equestrian/core/api/sheets';
import type { Receipt, SheetRecord } from '../sheets/record';
import { scopeOf, sheetKey } from '../storage/keys';
import type { SheetStore } from '../sheetStore';
import { draftUpload, submissionUpload } from './uploads';

/** One upload, and where its receipt belongs. */
export interface Parcel {
  key: string;
  folderId: string;
  /** Null for a draft. */
  submissionId: string | null;
  upload: SheetUpload;
}

export function recordsFor(store: SheetStore, serverId: string): SheetRecord[] {
  return store.records.values().filter(({ folderId }) => scopeOf(folderId)?.serverId === serverId);
}

/** Submissions come first, each before its amendments. */
export function waitingParcels(store: SheetStore, serverId: string, retryRefused: boolean): Parcel[] {
  const isDue = (receipt: Receipt | null): boolean => !receipt || (retryRefused && receipt.result === 'refused');
  const submissions: Parcel[] = [];
  const drafts: Parcel[] = [];
  for (const record of recordsFor(store, serverId)) {
    const place = { key: sheetKey(record), folderId: record.folderId };
    for (const each of record.submissions.filter(({ receipt }) => isDue(receipt))) {
      submissions.push({ ...place, submissionId: each.id, upload: submissionUpload(store, record.sheetId, each) });
    }
    // Only a stored draft goes: after a kill, an unsaved one's revision would be used again for other marks.
    const stored = store.records.stored(place.key);
    if (!stored?.draft || stored.amending || record.submissions.length > 0) continue;
    if (record.draftReceipt?.revision === stored.revision && !isDue(record.draftReceipt)) continue;
    drafts.push({ ...place, submissionId: null, upload: draftUpload(stored, stored.draft) });
  }
  return [...submissions, ...drafts];
}

export function fileReceipt(store: SheetStore, { key, submissionId }: Parcel, receipt: Receipt): void {
  const record = store.records.get(key);
  if (!record) return;
  const submissions = record.submissions.map((each) => (each.id === submissionId ? { ...each, receipt } : each));
  store.records.set(key, submissionId ? { ...record, submissions } : { ...record, draftReceipt: receipt });
}

/** A restored server may have lost anything that it acknowledged, so those sheets are waiting again. */
export function voidOldReceipts(store: SheetStore, { serverId, epoch }: ServerIdentity): void {
  const isOld = (receipt: Receipt | null): boolean => receipt !== null && receipt.epoch !== epoch;
  for (const record of recordsFor(store, serverId)) {
    if (!isOld(record.draftReceipt) && !record.submissions.some(({ receipt }) => isOld(receipt))) continue;
    store.records.set(sheetKey(record), {
      ...record,
      draftReceipt: isOld(record.draftReceipt) ? null : record.draftReceipt,
      submissions: record.submissions.map((each) => (isOld(each.receipt) ? { ...each, receipt: null } : each)),
    });
  }
}
