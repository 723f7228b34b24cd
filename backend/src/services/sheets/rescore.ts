import type { ClassEditions, RescoreReport } from '@equestrian/core/api/sheetHistory';
import { whyNotSubmittable } from '@equestrian/core/sheets/content';
import { carriedOver, whyNotRescorable } from '@equestrian/core/tests/editions';
import { and, eq, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { classes } from '../../database/schema/events';
import { drafts, sheetVersions } from '../../database/schema/sheets';
import { tellOrganisers } from '../../listeners/sheetsChanged';
import type { Account } from '../../policies/actor';
import { managedClass, type ClassRow } from '../../policies/organisers';
import { conflict, invalid } from '../../refusal';
import { transact, type Context, type Work } from '../context';
import { freezeTest, testsById, type TestRow } from '../tests/tests';
import { openDrafts } from './drafts';
import { addVersions, countedVersions, descendant, type NewVersion } from './versions';

/** The class's test, then each edition that has followed it. */
async function editionsOf(context: Context, { testId }: ClassRow): Promise<TestRow[]> {
  const editions: TestRow[] = [];
  for (let id = testId; id; id = editions.at(-1)?.successorId ?? null)
    editions.push(...(await testsById(context, [id])).values());
  return editions;
}

export async function readEditions(context: Context, account: Account, classId: string): Promise<ClassEditions> {
  const [test = null, ...later] = await editionsOf(
    context,
    (await managedClass(context.db, account, classId)).theClass,
  );
  return { test, latest: later.at(-1) ?? null };
}

/** Carries the counted sheets that `where` picks from the class's former editions over to its present one. */
export async function rescoreSheets(
  work: Work,
  account: Account,
  theClass: ClassRow,
  where?: SQL,
): Promise<RescoreReport> {
  const { id, eventId, testId, rescoredFrom } = theClass;
  const behind = await countedVersions(
    work,
    and(where, eq(sheetVersions.classId, id), isAnyOf(sheetVersions.testId, rescoredFrom)),
  );
  const tests = await testsById(work, [testId, ...rescoredFrom]);
  const rescored = behind.flatMap((version): NewVersion[] => {
    const [from, to] = [tests.get(version.testId ?? ''), tests.get(testId ?? '')];
    if (!from || !to || version.content.typedPercent !== undefined) return [];
    if (whyNotSubmittable(to, version.content)) {
      const cause = `A ride was eliminated part-way for errors that edition ${to.edition} allows, so its marks are incomplete.`;
      throw conflict('not-rescorable', `${cause} Set that sheet's outcome to Eliminated, or void it, first.`);
    }
    const reason = `From edition ${from.edition} to edition ${to.edition} of the test.`;
    const content = carriedOver(from, to, version.content);
    return [descendant(version, { source: 'rescored', testId, content, addedBy: account.userId, reason })];
  });
  await addVersions(work, eventId, rescored);
  return { rescored: rescored.length, typedPercents: behind.length - rescored.length };
}

async function carryDrafts(work: Work, classId: string, from: TestRow, to: TestRow): Promise<void> {
  for (const { sheetId, deviceId, content } of (await openDrafts(work, eq(drafts.classId, classId))).values()) {
    await work.db
      .update(drafts)
      .set({ testId: to.id, content: carriedOver(from, to, content) })
      .where(and(eq(drafts.sheetId, sheetId), eq(drafts.deviceId, deviceId)));
  }
}

/** Moves a class to a later edition of its test. Sheets still to come on the old one are carried over as they arrive. */
export function rescoreClass(
  context: Context,
  account: Account,
  classId: string,
  testId: string,
): Promise<RescoreReport> {
  return transact(context, async (work) => {
    const { theClass, event } = await managedClass(work.db, account, classId, { lock: true });
    // Frozen before it is read, so that it cannot be edited between the check and the scoring.
    await freezeTest(work, event.orgId, testId);
    const editions = await editionsOf(work, theClass);
    const [from, to] = [editions[0], editions.find(({ id }) => id === testId)];
    if (!from || !to) throw invalid('testId', "Choose a later edition of this class's test.");
    if (from === to) return { rescored: 0, typedPercents: 0 };
    const problem = whyNotRescorable(from, to);
    if (problem) throw conflict('not-rescorable', problem);

    await carryDrafts(work, classId, from, to);
    const moved = { testId, rescoredFrom: [...theClass.rescoredFrom, from.id] };
    await work.db.update(classes).set(moved).where(eq(classes.id, classId));
    await tellOrganisers(work, event);
    return rescoreSheets(work, account, { ...theClass, ...moved });
  });
}
