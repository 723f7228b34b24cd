import { EventDownload } from '@equestrian/core/api/sheets';
import type { JudgingSession, Transport } from './ports';
import type { SheetStore } from './sheetStore';
import { scopeOf } from './storage/keys';
import { hear } from './sync/answers';

/** The share of the progress bar that the request takes; storing takes the rest. */
const FETCHING = 0.8;

export interface DownloadRequest {
  eventId: string;
  /** For an organiser: every judge's sheets. */
  whole?: boolean;
  /** For an organiser: the whole event, to collate with no network. */
  desk?: boolean;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

function countedAt(store: SheetStore, eventId: string): string[] {
  return store.records
    .values()
    .filter(({ folderId }) => scopeOf(folderId)?.eventId === eventId)
    .flatMap(({ submissions }) => submissions.filter(({ source, receipt }) => source && receipt?.result === 'saved'))
    .map(({ id }) => id);
}

/** Resolves to the folder's id once all of it is stored. Rejects with a message for the judge. */
export async function downloadEvent(
  { store, transport }: { store: SheetStore; transport: Transport },
  session: JudgingSession,
  { eventId, whole = false, desk = false, onProgress }: DownloadRequest,
): Promise<string> {
  // Read before asking, so that the reply is sure to know of each.
  const extra = desk ? { desk: { accountedFor: countedAt(store, eventId) } } : {};
  const call = transport.download(session.token, eventId, whole || desk, (share) => onProgress?.(share * FETCHING));
  const heard = await hear(EventDownload, call);
  if (heard.kind === 'refusal') throw new Error(heard.message);
  if (heard.kind === 'silence') throw new Error('The server could not be reached. Try again where there is signal.');
  try {
    if (!(await store.open())) throw new Error('Storage cannot be read.');
    const userId = 'userId' in session ? session.userId : null;
    return await store.downloads.save({ ...heard.body, ...extra }, userId, (share) =>
      onProgress?.(FETCHING + share * (1 - FETCHING)),
    );
  } catch (cause) {
    throw new Error('This device could not store the event. Free some space and try again.', { cause });
  }
}
