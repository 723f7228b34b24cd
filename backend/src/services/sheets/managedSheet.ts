import { Id } from '@equestrian/core/api/common';
import { panelOf } from '@equestrian/core/scoring/collate';
import type { Position } from '@equestrian/core/scoring/vocabulary';
import { rideOfSheet } from '@equestrian/core/sheets/identity';
import { and, eq } from 'drizzle-orm';
import { entries } from '../../database/schema/entries';
import { assignments } from '../../database/schema/judges';
import type { Account } from '../../policies/actor';
import { managedClass, type ClassInEvent } from '../../policies/organisers';
import { found, notFound } from '../../refusal';
import type { Context } from '../context';
import { ridesWhere, type Ride } from '../entries/rides';
import { activeAssignments } from '../judges/assignments';
import { testsById, type TestRow } from '../tests/tests';
import { countedVersions } from './versions';

export interface ManagedSheet extends ClassInEvent {
  sheetId: string;
  ride: Ride;
  position: Position;
  positions: Position[];
  /** Whoever sits at that position now. */
  judgeId: string | null;
  /** The test that its counted version was marked on, or else its class's. */
  test: TestRow | null;
}

/** One ride from one position, for its organiser. It need not have been marked yet. */
export async function managedSheet(
  context: Context,
  account: Account,
  sheetId: string,
  { lock = false } = {},
): Promise<ManagedSheet> {
  const named = rideOfSheet(sheetId);
  if (!named || !Id.safeParse(named.entryId).success) throw notFound('sheet');
  const { entryId, position } = named;
  const { classId } = found(await context.db.select().from(entries).where(eq(entries.id, entryId)), 'sheet');
  const inEvent = await managedClass(context.db, account, classId, { lock });

  const inClass = eq(entries.classId, classId);
  const ride = found(await ridesWhere(context, and(inClass, eq(entries.id, entryId))), 'sheet');
  const seats = await activeAssignments(context, eq(assignments.classId, classId));
  const counted = await countedVersions(context, and(inClass, eq(entries.status, 'confirmed')));
  const marked = counted.find((each) => each.sheetId === sheetId && each.content.typedPercent === undefined);
  const [test = null] = (await testsById(context, [marked?.testId ?? inEvent.theClass.testId])).values();
  const judgeId = seats.find((seat) => seat.position === position)?.judgeId ?? null;
  const positions = panelOf(
    seats.map((seat) => seat.position),
    counted,
  );
  return { ...inEvent, sheetId, ride, position, positions, judgeId, test };
}
