import { and, eq, or, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { isAnyOf } from '../../database/queries';
import { bridleNumbers, entries, horses, riders } from '../../database/schema/entries';
import { attachByEmail } from '../accounts/attachByEmail';
import type { Work } from '../context';
import { insertRides } from '../entries/insertRides';
import type { Ride } from '../entries/rides';
import { startWithFirstRides } from '../events/timetable';
import type { Plan, PlannedRide } from './planImport';

type Columns = Pick<Ride, 'riderId' | 'horseId' | 'drawOrder' | 'startTime' | 'extras'>;

const columnsOf = ({ rider, horse, drawOrder, startTime, extras }: PlannedRide): Columns => ({
  riderId: rider.id,
  horseId: horse.id,
  drawOrder,
  startTime,
  extras,
});

/** An entry is changed in place and keeps its id, which is what its sheets hang on. */
async function updateEntries({ db }: Work, { rides, leftOut }: Plan): Promise<void> {
  const changed = [
    ...rides.flatMap((ride) => (ride.held ? { held: ride.held, next: { ...ride.held, ...columnsOf(ride) } } : [])),
    ...leftOut.map(({ held, drawOrder }) => ({ held, next: { ...held, drawOrder } })),
  ].flatMap(({ held, next }) => (isDeepStrictEqual(held, next) ? [] : next));
  await db.execute(sql`
    update ${entries}
    set rider_id = next."riderId", horse_id = next."horseId", draw_order = next."drawOrder",
      start_time = next."startTime", extras = next.extras
    from json_to_recordset(${JSON.stringify(changed)}::text::json)
      as next(id uuid, "riderId" uuid, "horseId" uuid, "drawOrder" integer, "startTime" timestamptz, extras jsonb)
    where ${entries.id} = next.id`);
}

export async function writePlan(work: Work, eventId: string, plan: Plan): Promise<void> {
  const { db } = work;
  const listedRiders = [...new Set(plan.rides.map(({ rider }) => rider))];
  const listedHorses = [...new Set(plan.rides.map(({ horse }) => horse))];

  // A rider whose address changes no longer belongs to the account that proved the old one.
  const changedRiders = listedRiders.filter(
    ({ name, tag, before }) => before && (name !== before.name || tag !== before.tag),
  );
  await db.execute(sql`
    update ${riders}
    set name = next.name, email = next.tag,
      account_id = case when ${riders.email} is not distinct from next.tag then ${riders.accountId} end
    from json_to_recordset(${JSON.stringify(changedRiders)}::text::json) as next(id uuid, name text, tag text)
    where ${riders.id} = next.id`);
  await attachByEmail(
    work,
    changedRiders.flatMap(({ tag }) => tag ?? []),
  );

  const renamedHorses = listedHorses.filter(({ name, before }) => before && name !== before.name);
  await db.execute(sql`
    update ${horses} set name = next.name
    from json_to_recordset(${JSON.stringify(renamedHorses)}::text::json) as next(id uuid, name text)
    where ${horses.id} = next.id`);

  // Numbers are all given up before any is taken, so that horses can swap.
  const numbers = listedHorses.flatMap(({ id, tag, before }) =>
    tag !== null && tag !== before?.tag ? { horseId: id, number: tag } : [],
  );
  const isMoving = or(
    isAnyOf(
      bridleNumbers.horseId,
      numbers.map(({ horseId }) => horseId),
    ),
    isAnyOf(
      bridleNumbers.number,
      numbers.map(({ number }) => String(number)),
    ),
  );
  await db.delete(bridleNumbers).where(and(eq(bridleNumbers.eventId, eventId), isMoving));

  await insertRides(work, eventId, {
    riders: listedRiders.flatMap(({ id, name, tag, before }) => (before ? [] : { id, name, email: tag })),
    horses: listedHorses.flatMap(({ id, name, before }) => (before ? [] : { id, name })),
    bridleNumbers: numbers,
    entries: plan.rides.flatMap((ride) => (ride.held ? [] : { classId: ride.listed.theClass.id, ...columnsOf(ride) })),
  });
  await updateEntries(work, plan);
  await startWithFirstRides(work, eventId);
}
