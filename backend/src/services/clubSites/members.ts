import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { ClubMember } from '@equestrian/core/api/siteMembers';
import type { Club } from '@equestrian/core/api/sites';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../../database/schema/accounts';
import { memberships } from '../../database/schema/organisations';
import { joinRequests } from '../../database/schema/sites';
import { tellAdminsOfRequest, welcomeMember } from '../../listeners/clubMembers';
import type { Account } from '../../policies/actor';
import { hasRole, requireAdmin } from '../../policies/organisers';
import { isInsider } from '../../policies/sites';
import { notFound } from '../../refusal';
import { userOf } from '../accounts/users';
import { transact, type Context } from '../context';
import { page } from '../paging';
import { findOwner, readClub } from './clubs';

const requestBy = (userId: string, orgId: string): SQL | undefined =>
  and(eq(joinRequests.orgId, orgId), eq(joinRequests.userId, userId));

const membersOf = (orgId: string): SQL | undefined => and(eq(memberships.orgId, orgId), eq(memberships.role, 'member'));

export function askToJoin(context: Context, account: Account, orgId: string): Promise<Club> {
  return transact(context, async (work) => {
    const { db } = work;
    const club = await findOwner(work, { id: orgId });
    if (!(await isInsider(db, account, orgId))) {
      const [isNew] = await db
        .insert(joinRequests)
        .values({ orgId, userId: account.userId })
        .onConflictDoNothing()
        .returning();
      if (isNew) await tellAdminsOfRequest(work, club, await userOf(work, account));
    }
    return readClub(work, account, club.slug);
  });
}

/** Those who are waiting come first. */
export async function listMembers(
  { db }: Context,
  account: Account,
  orgId: string,
  query: PageQuery,
): Promise<Page<ClubMember>> {
  await requireAdmin(db, account, orgId);
  const asking = db.select({ id: joinRequests.userId }).from(joinRequests).where(eq(joinRequests.orgId, orgId));
  const approved = db.select({ id: memberships.userId }).from(memberships).where(membersOf(orgId));
  const standing = sql<ClubMember['standing']>`case when ${inArray(users.id, approved)} then 'member' else 'asked' end`;
  const emailProved = sql<boolean>`${isNotNull(users.emailProvedAt)}`;
  const people = db
    .select({ id: users.id, name: users.name, email: users.email, emailProved, standing })
    .from(users)
    .where(sql`${users.id} in (${asking} union ${approved})`)
    .orderBy(standing, sql`lower(${users.name})`, users.id);
  return page(people, query);
}

export function approveMember(context: Context, account: Account, orgId: string, userId: string): Promise<void> {
  return transact(context, async (work) => {
    const { db } = work;
    await requireAdmin(db, account, orgId);
    const [request] = await db.delete(joinRequests).where(requestBy(userId, orgId)).returning();
    if (!request) {
      if (await hasRole(db, userId, orgId, ['member'])) return;
      throw notFound('request to join');
    }
    await db.insert(memberships).values({ userId, orgId, role: 'member' }).onConflictDoNothing();
    await welcomeMember(work, await findOwner(work, { id: orgId }), userId);
  });
}

/** Declines a request or ends a membership. Any other role that the person has is left alone. */
export function removeMember(context: Context, account: Account, orgId: string, userId: string): Promise<void> {
  return transact(context, async ({ db }) => {
    await requireAdmin(db, account, orgId);
    await db.delete(joinRequests).where(requestBy(userId, orgId));
    await db.delete(memberships).where(and(membersOf(orgId), eq(memberships.userId, userId)));
  });
}
