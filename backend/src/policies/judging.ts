import { and, eq } from 'drizzle-orm';
import type { Db } from '../database/engine';
import { judges } from '../database/schema/judges';
import type { Actor } from './actor';
import { isAdmin, type EventRow } from './organisers';

export interface JudgingRights {
  /** The event's judges that the actor is. The first is the one to download for. */
  judgeIds: string[];
  /** An organiser, or a tablet that one loaded, may hold any judge's sheets. */
  wholeEvent: boolean;
}

export async function judgingRights(
  db: Db,
  actor: Actor,
  event: Pick<EventRow, 'id' | 'orgId'>,
): Promise<JudgingRights> {
  if (actor.kind === 'tablet') {
    const isHere = actor.eventId === event.id;
    return { judgeIds: isHere && actor.judgeId ? [actor.judgeId] : [], wholeEvent: isHere && !actor.judgeId };
  }
  const own = await db
    .select({ id: judges.id })
    .from(judges)
    .where(and(eq(judges.eventId, event.id), eq(judges.accountId, actor.userId)))
    .orderBy(judges.removed);
  return { judgeIds: own.map(({ id }) => id), wholeEvent: await isAdmin(db, actor, event.orgId) };
}
