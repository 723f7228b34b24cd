import type { SheetUpload } from '@equestrian/core/api/sheets';
import { Id } from '@equestrian/core/api/common';
import { groupBy } from '@equestrian/core/lists/groupBy';
import { rideOfSheet } from '@equestrian/core/sheets/identity';
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { classes, events } from '../../database/schema/events';
import { assignments, judges } from '../../database/schema/judges';
import { countedSheets, sheetVersions } from '../../database/schema/sheets';
import type { Actor } from '../../policies/actor';
import { judgingRights, type JudgingRights } from '../../policies/judging';
import type { ClassInEvent } from '../../policies/organisers';
import type { Work } from '../context';
import { testsById, type TestRow } from '../tests/tests';
import type { NewVersion } from './versions';

export type KnownVersion = Omit<NewVersion, 'content'>;

/** All that deciding a batch needs, read in a fixed number of queries however many sheets there are. */
export interface SyncFacts {
  classes: Map<string, ClassInEvent>;
  entries: Map<string, typeof entries.$inferSelect>;
  tests: Map<string, TestRow>;
  /** Ended ones too. */
  assignments: (typeof assignments.$inferSelect)[];
  /** The judges that the uploads name. */
  namedJudges: Map<string, typeof judges.$inferSelect>;
  rightsByEvent: Map<string, JudgingRights>;
  /** By sheet, oldest first. Deciding a batch adds to these two. */
  versions: Map<string, KnownVersion[]>;
  counted: Map<string, KnownVersion>;
}

const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> => new Map(rows.map((row) => [row.id, row]));

/** Locks each class concerned, so that two tablets cannot both be first and a publication sees a whole batch or none. */
export async function lockAndReadFacts(work: Work, actor: Actor, uploads: SheetUpload[]): Promise<SyncFacts> {
  const { db } = work;
  const entryIds = uploads.flatMap(({ id }) => Id.safeParse(rideOfSheet(id)?.entryId).data ?? []);
  const asDownloaded = uploads.flatMap(({ spare, ride }) => spare ?? ride ?? []);
  const isNamedEntry = isAnyOf(entries.id, entryIds);

  const locked = await db
    .select({ theClass: classes, event: events })
    .from(classes)
    .innerJoin(events, eq(events.id, classes.eventId))
    .where(
      inArray(
        classes.id,
        db
          .select({ id: entries.classId })
          .from(entries)
          .where(isNamedEntry)
          .union(
            db
              .select({ id: classes.id })
              .from(classes)
              .where(
                isAnyOf(
                  classes.id,
                  asDownloaded.map(({ classId }) => classId),
                ),
              ),
          ),
      ),
    )
    .orderBy(classes.id)
    .for('no key update', { of: classes });

  const rightsByEvent = new Map<string, JudgingRights>();
  for (const event of byId(locked.map((each) => each.event)).values())
    rightsByEvent.set(event.id, await judgingRights(db, actor, event));

  const judgeIds = uploads.flatMap(({ judgeId }) => judgeId ?? []);
  const submittedIds = uploads.filter(({ status }) => status === 'submitted').map(({ id }) => id);
  const { content, ...known } = getTableColumns(sheetVersions);
  const versions = await db
    .select({ ...known, countedId: countedSheets.versionId })
    .from(sheetVersions)
    .leftJoin(countedSheets, eq(countedSheets.sheetId, sheetVersions.sheetId))
    .where(isAnyOf(sheetVersions.sheetId, submittedIds))
    .orderBy(sheetVersions.receivedAt);

  return {
    classes: new Map(locked.map((each) => [each.theClass.id, each])),
    entries: byId(await db.select().from(entries).where(isNamedEntry)),
    tests: await testsById(
      work,
      [...asDownloaded, ...locked.map(({ theClass }) => theClass)].map(({ testId }) => testId),
    ),
    assignments: await db
      .select()
      .from(assignments)
      .where(
        isAnyOf(
          assignments.classId,
          locked.map(({ theClass }) => theClass.id),
        ),
      ),
    namedJudges: byId(judgeIds.length > 0 ? await db.select().from(judges).where(isAnyOf(judges.id, judgeIds)) : []),
    rightsByEvent,
    versions: groupBy(versions, ({ sheetId }) => sheetId),
    counted: new Map(versions.filter(({ id, countedId }) => id === countedId).map((each) => [each.sheetId, each])),
  };
}
