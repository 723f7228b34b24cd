import type { ClassChange, NewClass, ShowClass } from '@equestrian/core/api/events';
import { daysBetween } from '@equestrian/core/events/moving';
import { calendarDay } from '@equestrian/core/time/zones';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { isUniqueViolation, theRow } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { classes } from '../../database/schema/events';
import { publications } from '../../database/schema/results';
import { sheetVersions } from '../../database/schema/sheets';
import { tests } from '../../database/schema/tests';
import type { Account } from '../../policies/actor';
import { managedClass, managedEvent } from '../../policies/organisers';
import { classIsPublished } from '../../policies/visibility';
import { conflict, invalid } from '../../refusal';
import { transact, type Context } from '../context';
import { freezeTest } from '../tests/tests';
import { refuseIfCompleted } from './saveEvent';
import { moveRides } from './timetable';

export async function classesWhere({ db }: Context, where: SQL): Promise<ShowClass[]> {
  return db
    .select({
      ...getTableColumns(classes),
      testName: tests.name,
      rides: db.$count(entries, and(eq(entries.classId, classes.id), eq(entries.status, 'confirmed'))),
      resultsPublished: classIsPublished,
    })
    .from(classes)
    .leftJoin(tests, eq(tests.id, classes.testId))
    .where(where)
    .orderBy(classes.startTime, classes.arena, classes.name);
}

function explainNameClash(error: unknown): never {
  throw isUniqueViolation(error) ? invalid('name', 'This event already has a class with that name.') : error;
}

export function createClass(
  context: Context,
  account: Account,
  eventId: string,
  details: NewClass,
): Promise<ShowClass> {
  return transact(context, async (work) => {
    const event = await managedEvent(work.db, account, eventId);
    refuseIfCompleted(event);
    if (details.testId) await freezeTest(work, event.orgId, details.testId);
    const { id } = theRow(
      await work.db
        .insert(classes)
        .values({ ...details, eventId })
        .returning()
        .catch(explainNameClash),
    );
    return theRow(await classesWhere(work, eq(classes.id, id)));
  });
}

export function changeClass(
  context: Context,
  account: Account,
  classId: string,
  change: ClassChange,
): Promise<ShowClass> {
  return transact(context, async (work) => {
    const { theClass, event } = await managedClass(work.db, account, classId, { lock: true });
    refuseIfCompleted(event);
    const changed = { ...theClass, ...change };
    if (changed.testId !== theClass.testId) {
      if ((await work.db.$count(sheetVersions, eq(sheetVersions.classId, classId))) > 0) {
        throw conflict('already-judged', "Sheets are already in for this class, so its test can't be swapped here.");
      }
      changed.rescoredFrom = [];
      if (changed.testId) await freezeTest(work, event.orgId, changed.testId);
    }
    await work.db.update(classes).set(changed).where(eq(classes.id, classId)).catch(explainNameClash);
    const zone = event.timezone;
    const days = daysBetween(calendarDay(theClass.startTime, zone), calendarDay(changed.startTime, zone));
    if (days !== 0) await moveRides(work, eq(entries.classId, classId), { days, from: zone, to: zone });
    return theRow(await classesWhere(work, eq(classes.id, classId)));
  });
}

export function deleteClass(context: Context, account: Account, classId: string): Promise<void> {
  return transact(context, async ({ db }) => {
    await managedClass(db, account, classId, { lock: true });
    for (const table of [entries, sheetVersions, publications]) {
      if ((await db.$count(table, eq(table.classId, classId))) > 0) {
        throw conflict('class-in-use', "This class has entries or sheets, so it can't be deleted.");
      }
    }
    await db.delete(classes).where(eq(classes.id, classId));
  });
}
