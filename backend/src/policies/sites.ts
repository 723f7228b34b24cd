import type { Role } from '@equestrian/core/api/organisations';
import type { Club } from '@equestrian/core/api/sites';
import { and, eq, inArray, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../database/engine';
import { memberships } from '../database/schema/organisations';
import { joinRequests } from '../database/schema/sites';
import { forbidden } from '../refusal';
import type { Account } from './actor';
import { hasRole } from './organisers';

/** Who sees members' pages and files. Not judges: most are a club's guests. */
const INSIDERS: Role[] = ['member', 'admin', 'editor', 'instructor'];

export async function requireEditor(db: Db, account: Account, orgId: string): Promise<void> {
  if (!(await hasRole(db, account.userId, orgId, ['admin', 'editor'])))
    throw forbidden("Only this club's admins and site editors can do that.");
}

export const isInsider = (db: Db, account: Account, orgId: string): Promise<boolean> =>
  hasRole(db, account.userId, orgId, INSIDERS);

export function standingOf(userId: Column | string, orgId: Column | string): SQL<Club['standing']> {
  const belongs = and(
    eq(memberships.userId, userId),
    eq(memberships.orgId, orgId),
    inArray(memberships.role, INSIDERS),
  );
  const asked = and(eq(joinRequests.userId, userId), eq(joinRequests.orgId, orgId));
  return sql`case
    when exists (select from ${memberships} where ${belongs}) then 'member'
    when exists (select from ${joinRequests} where ${asked}) then 'asked'
    else 'visitor' end`;
}

/** Whoever is reading a club's site. */
export interface Audience {
  orgId: string;
  isMember: boolean;
}

/** For a query on posts or files. */
export function openTo({ orgId, isMember }: Audience, table: { orgId: Column; membersOnly: Column }): SQL | undefined {
  return and(eq(table.orgId, orgId), isMember ? undefined : eq(table.membersOnly, false));
}
