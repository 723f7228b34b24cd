import { isDuringEvent } from '@equestrian/core/events/classForm';
import { daysMoved } from '@equestrian/core/events/moving';
import { calendarDay, formatDay, type Zone } from '@equestrian/core/time/zones';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { entries } from '../../database/schema/entries';
import { classes } from '../../database/schema/events';
import type { EventRow } from '../../policies/organisers';
import { invalid } from '../../refusal';
import type { Work } from '../context';

interface Move {
  days: number;
  from: Zone;
  to: Zone;
}

/** The same time on the venue's clock, which is not a whole number of days away across daylight saving. */
const moved = (time: Column, { days, from, to }: Move): SQL =>
  sql`((${time} at time zone ${from}::text) + make_interval(days => ${days}::integer)) at time zone ${to}::text`;

export async function moveRides({ db }: Work, where: SQL, move: Move): Promise<void> {
  await db
    .update(entries)
    .set({ startTime: moved(entries.startTime, move) })
    .where(where);
}

/** Classes, closing times and rides follow the event to its new days and zone. None may be left outside it. */
export async function moveTimetable(work: Work, before: EventRow, after: EventRow): Promise<void> {
  if ((['startDate', 'endDate', 'timezone'] as const).every((field) => before[field] === after[field])) return;
  const move = { days: daysMoved(before, after), from: before.timezone, to: after.timezone };
  const movedClasses = await work.db
    .update(classes)
    .set({ startTime: moved(classes.startTime, move), closesAt: moved(classes.closesAt, move) })
    .where(eq(classes.eventId, after.id))
    .returning();
  for (const { name, startTime } of movedClasses) {
    const day = calendarDay(startTime, after.timezone);
    if (isDuringEvent(day, after)) continue;
    throw invalid(
      day < after.startDate ? 'startDate' : 'endDate',
      `${name} would be on ${formatDay(day)}, outside these days. Change that class's day first.`,
    );
  }
  await moveRides(work, eq(entries.eventId, after.id), move);
}

/** Running orders list classes by their start, so a class whose rides all have times starts with the first. */
export async function startWithFirstRides({ db }: Work, eventId: string): Promise<void> {
  const timed = db
    .select({ classId: entries.classId, firstRide: sql`min(${entries.startTime})`.as('first_ride') })
    .from(entries)
    .where(and(eq(entries.eventId, eventId), eq(entries.status, 'confirmed')))
    .groupBy(entries.classId)
    .having(sql`count(${entries.startTime}) = count(*)`)
    .as('timed');
  await db
    .update(classes)
    .set({ startTime: sql`${timed.firstRide}` })
    .from(timed)
    .where(eq(classes.id, timed.classId));
}
