import { DAY } from '@equestrian/core/time/durations';
import { and, eq, gt, ne, type SQL } from 'drizzle-orm';
import { sessions } from '../../database/schema/sessions';
import type { Actor } from '../../policies/actor';
import { timestamp, transact, type Context, type Work } from '../context';
import { newToken, sha256 } from './secrets';

/** Counted from last use, or for a tablet from the end of its event if that is later. */
export const SESSION_LIFE = 90 * DAY;

type Scope = Pick<typeof sessions.$inferInsert, 'userId' | 'eventId' | 'judgeId'>;

export async function startSession(
  context: Context,
  scope: Scope,
  expiresAt = timestamp(context, SESSION_LIFE),
): Promise<string> {
  const token = newToken();
  await context.db.insert(sessions).values({ ...scope, tokenHash: sha256(token), expiresAt });
  return token;
}

export async function actorWithToken(context: Context, token: string): Promise<Actor | null> {
  const [session] = await context.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, sha256(token)), gt(sessions.expiresAt, timestamp(context))));
  if (!session) return null;
  const { id: sessionId, userId, eventId, judgeId, expiresAt } = session;
  if (expiresAt < timestamp(context, SESSION_LIFE - DAY)) {
    await context.db
      .update(sessions)
      .set({ expiresAt: timestamp(context, SESSION_LIFE) })
      .where(eq(sessions.id, sessionId));
  }
  if (userId) return { kind: 'account', sessionId, userId };
  return eventId ? { kind: 'tablet', sessionId, eventId, judgeId } : null;
}

export async function endSessions(work: Work, which: SQL | undefined): Promise<void> {
  const ended = await work.db.delete(sessions).where(which).returning({ id: sessions.id });
  work.afterCommit(() => work.push.disconnect(ended.map(({ id }) => id)));
}

export function endUserSessions(work: Work, userId: string, exceptSessionId?: string): Promise<void> {
  return endSessions(
    work,
    and(eq(sessions.userId, userId), exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined),
  );
}

export function signOut(context: Context, actor: Actor): Promise<void> {
  return transact(context, (work) => endSessions(work, eq(sessions.id, actor.sessionId)));
}
