import { pageOf } from '@equestrian/core/api/common';
import { AssignedEvent } from '@equestrian/core/api/judges';
import type { JudgingSession, Transport } from '../ports';
import { belongsTo } from '../sheets/folder';
import { scopeOf } from '../storage/keys';
import type { SheetStore } from '../sheetStore';
import { hear } from './answers';

const Assignments = pageOf(AssignedEvent.pick({ id: true, judge: true }));

/**
 * The tokens that may send a folder's sheets, best first. The server is asked only when none of the folder's own
 * will do, which finds a judge who marked under a tablet code and has come back by their account.
 */
export async function* tokensFor(
  folderId: string,
  sessions: JudgingSession[],
  { store, transport }: { store: SheetStore; transport: Transport },
): AsyncGenerator<string> {
  const scope = scopeOf(folderId);
  if (!scope) return;
  const folder = { ...scope, userIds: store.downloads.get(folderId)?.userIds ?? [] };
  const own = sessions.filter((session) => belongsTo(session, folder));
  yield* own.map(({ token }) => token);

  for (const session of sessions.filter((each) => !own.includes(each))) {
    if (!('userId' in session)) {
      // The organiser's whole-event session may carry any judge's sheets, as each names who judged.
      if (session.eventId === scope.eventId && session.judgeId === null) yield session.token;
      continue;
    }
    const heard = await hear(Assignments, transport.assignedEvents(session.token));
    const events = heard.kind === 'reply' ? heard.body.items : [];
    if (events.some(({ id, judge }) => id === scope.eventId && (judge?.id ?? null) === scope.judgeId))
      yield session.token;
  }
}
