import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { SiteEditor } from '@equestrian/core/api/siteMembers';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { users } from '../../database/schema/accounts';
import { memberships } from '../../database/schema/organisations';
import { siteEditors } from '../../database/schema/sites';
import { inviteEditor } from '../../listeners/clubMembers';
import type { Account } from '../../policies/actor';
import { requireAdmin } from '../../policies/organisers';
import { conflict } from '../../refusal';
import { attachByEmail } from '../accounts/attachByEmail';
import { transact, type Context } from '../context';
import { page, type Pageable } from '../paging';
import { findOwner } from './clubs';

const MOST_EDITORS = 20;

function editorsWhere({ db }: Context, where: SQL | undefined): Pageable<SiteEditor> {
  return db
    .select({ id: siteEditors.id, email: siteEditors.email, active: sql<boolean>`${isNotNull(users.emailProvedAt)}` })
    .from(siteEditors)
    .leftJoin(users, eq(users.email, siteEditors.email))
    .where(where)
    .orderBy(siteEditors.email);
}

export async function listEditors(
  context: Context,
  account: Account,
  orgId: string,
  query: PageQuery,
): Promise<Page<SiteEditor>> {
  await requireAdmin(context.db, account, orgId);
  return page(editorsWhere(context, eq(siteEditors.orgId, orgId)), query);
}

export function addEditor(context: Context, account: Account, orgId: string, email: string): Promise<SiteEditor> {
  return transact(context, async (work) => {
    const { db } = work;
    await requireAdmin(db, account, orgId);
    const [isNew] = await db.insert(siteEditors).values({ orgId, email }).onConflictDoNothing().returning();
    if ((await db.$count(siteEditors, eq(siteEditors.orgId, orgId))) > MOST_EDITORS)
      throw conflict('too-many-editors', `A site can have ${MOST_EDITORS} editors. Remove one first.`);
    await attachByEmail(work, [email]);
    if (isNew) await inviteEditor(work, await findOwner(work, { id: orgId }), email);
    return theRow(await editorsWhere(work, and(eq(siteEditors.orgId, orgId), eq(siteEditors.email, email))));
  });
}

export function removeEditor(context: Context, account: Account, orgId: string, editorId: string): Promise<void> {
  return transact(context, async ({ db }) => {
    await requireAdmin(db, account, orgId);
    const [editor] = await db
      .delete(siteEditors)
      .where(and(eq(siteEditors.id, editorId), eq(siteEditors.orgId, orgId)))
      .returning();
    if (!editor) return;
    const theirAccount = db.select({ id: users.id }).from(users).where(eq(users.email, editor.email));
    await db
      .delete(memberships)
      .where(
        and(eq(memberships.orgId, orgId), eq(memberships.role, 'editor'), inArray(memberships.userId, theirAccount)),
      );
  });
}
