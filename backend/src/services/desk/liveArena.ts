import type { JudgeAtWork, LiveArena } from '@equestrian/core/api/desk';
import { groupBy } from '@equestrian/core/lists/groupBy';
import { POSITIONS } from '@equestrian/core/scoring/vocabulary';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { isAnyOf, theRow } from '../../database/queries';
import { classes } from '../../database/schema/events';
import { assignments } from '../../database/schema/judges';
import { flags, sheetVersions } from '../../database/schema/sheets';
import type { Account } from '../../policies/actor';
import { managedEvent } from '../../policies/organisers';
import { timestamp, type Context } from '../context';
import { activeAssignments } from '../judges/assignments';
import { tabletsAt } from '../judges/contacts';
import { currentOf, paceOf, passedOverIn, type Slot } from './progress';
import { slotsIn } from './slots';

export async function readArena(
  context: Context,
  account: Account,
  eventId: string,
  arena: string,
): Promise<LiveArena> {
  const { db } = context;
  await managedEvent(db, account, eventId);
  const held = await db
    .select()
    .from(classes)
    .where(and(eq(classes.eventId, eventId), sql`lower(${classes.arena}) = lower(${arena})`))
    .orderBy(classes.startTime, classes.id);
  const flagged = await db
    .select({ sheetId: sheetVersions.sheetId, classId: sheetVersions.classId })
    .from(flags)
    .innerJoin(sheetVersions, eq(sheetVersions.id, flags.versionId))
    .where(and(eq(flags.eventId, eventId), isNull(flags.decision)));
  const seats = await activeAssignments(
    context,
    isAnyOf(
      assignments.classId,
      held.map(({ id }) => id),
    ),
  );
  const slots = await slotsIn(context, held, seats, new Set(flagged.map(({ sheetId }) => sheetId)));
  const tablets = await tabletsAt(context, eventId);

  const byJudge = groupBy(slots, ({ judgeId }) => judgeId ?? '');
  const judges = [...groupBy(seats, ({ judgeId }) => judgeId)].map(([id, own]): JudgeAtWork => ({
    id,
    name: theRow(own).judgeName,
    positions: POSITIONS.filter((position) => own.some((seat) => seat.position === position)),
    tablets: tablets.filter(({ judgeId }) => judgeId === id),
    current: currentOf(byJudge.get(id) ?? []),
  }));
  const seatOf = ({ positions: [first = 'C'] }: JudgeAtWork): number => POSITIONS.indexOf(first);
  const count = (id: string, ...states: Slot['state'][]): number =>
    slots.filter(({ classId, state }) => classId === id && states.includes(state)).length;

  return {
    now: timestamp(context),
    classes: held.map(({ id, name }) => ({
      id,
      name,
      sheetsIn: count(id, 'in'),
      missingSheets: count(id, 'awaited', 'flagged'),
      openFlags: flagged.filter(({ classId }) => classId === id).length,
    })),
    judges: judges.sort((a, b) => seatOf(a) - seatOf(b) || a.name.localeCompare(b.name)),
    passedOver: judges.flatMap(({ id }) => passedOverIn(byJudge.get(id) ?? [])),
    pace: paceOf(slots),
  };
}
