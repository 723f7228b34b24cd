import type { EventDownload, Signature } from '@equestrian/core/api/sheets';
import type { JudgingSession } from '../ports';
import type { StoredDownload } from '../storage/downloads';
import type { FolderScope } from '../storage/keys';
import type { SheetJudge } from './record';
import { latestFirst, sameJudge, signatureOf, type Signer } from './signers';
import { STATUS_LABELS, type SheetStatus } from './status';
import type { SheetSummary } from './view';

export interface Signing {
  /** Who is judging. Null on a whole-event tablet that has not been handed to anyone. */
  judge: SheetJudge | null;
  /** That judge's latest signature. */
  signature: Signature | null;
}

/** A downloaded event, with how far its judging has come. */
export interface Folder extends FolderScope, Signing, Pick<EventDownload, 'event' | 'judges' | 'classes' | 'tests'> {
  id: string;
  downloadedAt: string;
  userIds: string[];
  /** The running order, then marked sheets whose ride has gone, and spares. */
  sheets: SheetSummary[];
  counts: Record<SheetStatus, number>;
}

export function signingOf({ folderId, download }: StoredDownload, signers: Signer[]): Signing {
  const latest = latestFirst(signers, folderId);
  const { judgeId, judges } = download;
  const name = judges.find(({ id }) => id === judgeId)?.name ?? 'Judge';
  const judge = judgeId ? { id: judgeId, name } : (latest[0]?.judge ?? null);
  return { judge, signature: signatureOf(latest.find((each) => each.path && judge && sameJudge(each.judge, judge))) };
}

export function folderOf(stored: StoredDownload, signers: Signer[], sheets: SheetSummary[]): Folder {
  const { serverId, judgeId, event, judges, classes, tests } = stored.download;
  const counts = Object.fromEntries(Object.keys(STATUS_LABELS).map((status) => [status, 0])) as Folder['counts'];
  for (const { status } of sheets) counts[status] += 1;
  const { folderId: id, downloadedAt, userIds } = stored;
  const scope = { serverId, eventId: event.id, judgeId };
  return {
    id,
    ...scope,
    event,
    judges,
    classes,
    tests,
    downloadedAt,
    userIds,
    sheets,
    counts,
    ...signingOf(stored, signers),
  };
}

/** Whether a folder is this session's own, as far as can be told with no signal. */
export function belongsTo(session: JudgingSession, folder: FolderScope & { userIds: string[] }): boolean {
  if ('userId' in session) return folder.userIds.includes(session.userId);
  return session.eventId === folder.eventId && session.judgeId === folder.judgeId;
}
