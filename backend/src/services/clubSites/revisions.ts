import { eq } from 'drizzle-orm';
import { users } from '../../database/schema/accounts';
import { sites } from '../../database/schema/sites';
import type { Account } from '../../policies/actor';
import { requireEditor } from '../../policies/sites';
import { conflict, found } from '../../refusal';
import { timestamp, transact, type Context, type Work } from '../context';

type SiteRow = typeof sites.$inferSelect;
type Revision = Pick<SiteRow, 'revision' | 'changedBy' | 'changedAt'>;

/** Changes to one site take turns, so that a revision, an address or a picture cannot change under one of them. */
export function editSite<Result>(
  context: Context,
  account: Account,
  orgId: string,
  edit: (work: Work, site: SiteRow) => Promise<Result>,
): Promise<Result> {
  return transact(context, async (work) => {
    await requireEditor(work.db, account, orgId);
    return edit(work, found(await work.db.select().from(sites).where(eq(sites.orgId, orgId)).for('update'), 'site'));
  });
}

/** The record's next revision, provided that the editor was looking at its present one. */
export async function revise(work: Work, account: Account, record: Revision, seen: number): Promise<Revision> {
  if (record.revision === seen) return { revision: seen + 1, changedBy: account.userId, changedAt: timestamp(work) };
  const [other] = record.changedBy ? await work.db.select().from(users).where(eq(users.id, record.changedBy)) : [];
  throw conflict(
    'edited-elsewhere',
    other?.id === account.userId
      ? 'You changed this in another window since opening it here.'
      : `${other?.name ?? 'Someone else'} changed this since you opened it.`,
  );
}
