import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { AssignedEvent } from '@equestrian/core/api/judges';
import { and, eq, inArray } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { classes, events } from '../../database/schema/events';
import { assignments, judges } from '../../database/schema/judges';
import type { Actor } from '../../policies/actor';
import type { Context } from '../context';
import { eventsWhere } from '../events/readEvents';
import { page } from '../paging';

/** A removed judge still sees the event, with no classes, so that their tablet can deliver what it holds. */
export async function listAssignedEvents(
  context: Context,
  actor: Actor,
  query: PageQuery,
): Promise<Page<AssignedEvent>> {
  const { db } = context;
  const holdsWholeEvent = actor.kind === 'tablet' && !actor.judgeId;
  const mine =
    actor.kind === 'account'
      ? eq(judges.accountId, actor.userId)
      : and(eq(judges.eventId, actor.eventId), actor.judgeId ? eq(judges.id, actor.judgeId) : undefined);
  const theirEvents =
    actor.kind === 'account'
      ? inArray(events.id, db.select({ id: judges.eventId }).from(judges).where(mine))
      : eq(events.id, actor.eventId);
  const { items, next } = await page(eventsWhere(context, theirEvents), query);

  const seats = await db
    .select({ judge: judges, theClass: classes, position: assignments.position })
    .from(judges)
    .leftJoin(assignments, and(eq(assignments.judgeId, judges.id), eq(assignments.active, true)))
    .leftJoin(classes, eq(classes.id, assignments.classId))
    .where(
      and(
        mine,
        isAnyOf(
          judges.eventId,
          items.map(({ id }) => id),
        ),
      ),
    )
    .orderBy(judges.removed, classes.startTime, classes.name, assignments.position);

  const assigned = items.map((event) => {
    const here = seats.filter(({ judge }) => judge.eventId === event.id);
    return {
      ...event,
      judge: holdsWholeEvent ? null : (here[0]?.judge ?? null),
      classes: here.flatMap(({ theClass, position }) => (theClass && position ? [{ ...theClass, position }] : [])),
    };
  });
  return { items: assigned, next };
}
