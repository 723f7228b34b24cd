import type { EventTablet } from '@equestrian/core/api/desk';
import { and, eq, gt, inArray, or, sql } from 'drizzle-orm';
import { judges } from '../../database/schema/judges';
import { sessions, tabletContacts } from '../../database/schema/sessions';
import type { Actor } from '../../policies/actor';
import { timestamp, type Context } from '../context';

/** With no `judgeId`, the device stays with the judge that it was last known by. */
export async function noteContact(
  context: Context,
  { sessionId }: Actor,
  eventId: string,
  judgeId: string | null,
): Promise<void> {
  const heard = { at: timestamp(context), ...(judgeId && { judgeId }) };
  await context.db
    .insert(tabletContacts)
    .values({ eventId, sessionId, ...heard })
    .onConflictDoUpdate({ target: [tabletContacts.eventId, tabletContacts.sessionId], set: heard });
}

/** Every device that is signed in to judge at an event, oldest first. */
export async function tabletsAt(context: Context, eventId: string): Promise<EventTablet[]> {
  const { db } = context;
  const isHere = eq(tabletContacts.eventId, eventId);
  const heardFrom = db.select({ id: tabletContacts.sessionId }).from(tabletContacts).where(isHere);
  const rows = await db
    .select({ session: sessions, lastContact: tabletContacts.at, judgeId: judges.id, judgeName: judges.name })
    .from(sessions)
    .leftJoin(tabletContacts, and(isHere, eq(tabletContacts.sessionId, sessions.id)))
    .leftJoin(judges, eq(judges.id, sql`coalesce(${sessions.judgeId}, ${tabletContacts.judgeId})`))
    .where(
      and(
        or(eq(sessions.eventId, eventId), inArray(sessions.id, heardFrom)),
        gt(sessions.expiresAt, timestamp(context)),
      ),
    )
    .orderBy(sessions.createdAt);
  return rows.map(({ session: { id, userId, judgeId, createdAt }, ...contact }) => {
    const lent = judgeId ? 'code' : 'whole-event';
    return { ...contact, id, kind: userId ? 'account' : lent, signedInAt: createdAt };
  });
}
