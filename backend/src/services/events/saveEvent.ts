import type { EventChange, NewEvent, ShowEvent } from '@equestrian/core/api/events';
import { EVENT_MOVES } from '@equestrian/core/events/status';
import { eq } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { events } from '../../database/schema/events';
import type { Account } from '../../policies/actor';
import { managedEvent, requireAdmin, type EventRow } from '../../policies/organisers';
import { conflict, invalid } from '../../refusal';
import { transact, type Context } from '../context';
import { moveTimetable } from './timetable';

function checkDates({ startDate, endDate }: Pick<NewEvent, 'startDate' | 'endDate'>): void {
  if (endDate < startDate) throw invalid('endDate', "The last day can't be before the first.");
}

export function refuseIfCompleted(event: EventRow): void {
  if (event.status === 'completed')
    throw conflict('event-completed', 'This event is completed. Set it back to running to change it.');
}

export async function createEvent({ db }: Context, account: Account, details: NewEvent): Promise<ShowEvent> {
  await requireAdmin(db, account, details.orgId);
  checkDates(details);
  return theRow(await db.insert(events).values(details).returning());
}

export function changeEvent(
  context: Context,
  account: Account,
  eventId: string,
  change: EventChange,
): Promise<ShowEvent> {
  return transact(context, async (work) => {
    const { db } = work;
    const event = await managedEvent(db, account, eventId, { lock: true });
    const changed = { ...event, ...change };
    checkDates(changed);
    if (changed.status !== event.status && !EVENT_MOVES[event.status].includes(changed.status)) {
      throw conflict('illegal-move', `An event can't go from ${event.status} to ${changed.status}.`);
    }
    await moveTimetable(work, event, changed);
    return theRow(await db.update(events).set(changed).where(eq(events.id, eventId)).returning());
  });
}
