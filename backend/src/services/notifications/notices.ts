import type { PageQuery } from '@equestrian/core/api/common';
import type { Notices } from '@equestrian/core/api/notifications';
import { and, desc, eq } from 'drizzle-orm';
import { inBatches, isAnyOf } from '../../database/queries';
import { notices } from '../../database/schema/notifications';
import type { Account } from '../../policies/actor';
import type { Context, Work } from '../context';
import { page } from '../paging';

export function addNotices({ db }: Work, rows: (typeof notices.$inferInsert)[]): Promise<void> {
  return inBatches(rows, (batch) => db.insert(notices).values(batch));
}

export async function listNotices({ db }: Context, account: Account, query: PageQuery): Promise<Notices> {
  const mine = eq(notices.userId, account.userId);
  return {
    ...(await page(db.select().from(notices).where(mine).orderBy(desc(notices.createdAt), notices.id), query)),
    unread: await db.$count(notices, and(mine, eq(notices.read, false))),
  };
}

export async function markNoticesRead({ db }: Context, account: Account, ids: string[]): Promise<void> {
  await db
    .update(notices)
    .set({ read: true })
    .where(and(eq(notices.userId, account.userId), isAnyOf(notices.id, ids)));
}
