import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { DressageTest, ListedTest, NewTest } from '@equestrian/core/api/tests';
import { maxPointsOf } from '@equestrian/core/scoring/score';
import { and, eq, isNull } from 'drizzle-orm';
import { isAnyOf, theRow } from '../../database/queries';
import { tests } from '../../database/schema/tests';
import type { Account } from '../../policies/actor';
import { requireAdmin } from '../../policies/organisers';
import { conflict, found, invalid } from '../../refusal';
import { transact, type Context, type Work } from '../context';
import { page } from '../paging';

export type TestRow = typeof tests.$inferSelect;

function columnsOf({ printedMax, ...test }: NewTest): Omit<DressageTest, 'id' | 'edition'> {
  return { ...test, maxPoints: maxPointsOf(test.movements) };
}

export async function createTest({ db }: Context, account: Account, orgId: string, test: NewTest): Promise<ListedTest> {
  await requireAdmin(db, account, orgId);
  return theRow(
    await db
      .insert(tests)
      .values({ ...columnsOf(test), orgId })
      .returning(),
  );
}

/** A test that a class has used is frozen: the edit becomes its next edition, and those classes keep the old one. */
export function reviseTest(context: Context, account: Account, testId: string, revised: NewTest): Promise<ListedTest> {
  return transact(context, async ({ db }) => {
    const isThisTest = eq(tests.id, testId);
    const test = found(await db.select().from(tests).where(isThisTest).for('no key update'), 'test');
    await requireAdmin(db, account, test.orgId);
    if (test.successorId) throw conflict('superseded', 'This test already has a newer edition. Edit that one.');
    if (!test.inUse) return theRow(await db.update(tests).set(columnsOf(revised)).where(isThisTest).returning());

    const next = { ...columnsOf(revised), orgId: test.orgId, edition: test.edition + 1 };
    const successor = theRow(await db.insert(tests).values(next).returning());
    await db.update(tests).set({ successorId: successor.id }).where(isThisTest);
    return successor;
  });
}

/** The latest edition of each test. */
export async function listTests(
  { db }: Context,
  account: Account,
  orgId: string,
  query: PageQuery,
): Promise<Page<ListedTest>> {
  await requireAdmin(db, account, orgId);
  const latest = and(eq(tests.orgId, orgId), isNull(tests.successorId));
  return page(db.select().from(tests).where(latest).orderBy(tests.name, tests.id), query);
}

export async function freezeTest({ db }: Work, orgId: string, testId: string): Promise<void> {
  const ours = and(eq(tests.id, testId), eq(tests.orgId, orgId));
  const frozen = await db.update(tests).set({ inUse: true }).where(ours).returning({ id: tests.id });
  if (frozen.length === 0) throw invalid('testId', "Choose one of this organisation's tests.");
}

export async function testsById(
  { db }: Context,
  ids: readonly (string | null | undefined)[],
): Promise<Map<string, TestRow>> {
  const rows = await db
    .select()
    .from(tests)
    .where(
      isAnyOf(
        tests.id,
        ids.flatMap((id) => id ?? []),
      ),
    );
  return new Map(rows.map((test) => [test.id, test]));
}
