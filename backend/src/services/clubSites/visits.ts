import type { Club, SiteSession, SiteSessionRequest } from '@equestrian/core/api/sites';
import { clubPath } from '@equestrian/core/sites/addresses';
import { HOUR, MINUTE } from '@equestrian/core/time/durations';
import { and, eq, gt } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { users } from '../../database/schema/accounts';
import { sessions } from '../../database/schema/sessions';
import { siteVisits } from '../../database/schema/sites';
import type { Account } from '../../policies/actor';
import { standingOf } from '../../policies/sites';
import { newToken, sha256 } from '../accounts/secrets';
import { timestamp, type Context } from '../context';
import { findOwner } from './clubs';

const TOKEN_LIFE = MINUTE;
const COOKIE_LIFE = 12 * HOUR;

export interface Visitor extends Account {
  visitId: string;
  name: string;
  standing: Club['standing'];
}

export async function startVisit(
  context: Context,
  account: Account,
  request: SiteSessionRequest,
): Promise<SiteSession> {
  const { id: orgId, slug } = await findOwner(context, { id: request.orgId });
  const token = newToken();
  const visit = {
    orgId,
    sessionId: account.sessionId,
    path: request.path ?? '/',
    tokenHash: sha256(token),
    expiresAt: timestamp(context, TOKEN_LIFE),
  };
  const { id } = theRow(await context.db.insert(siteVisits).values(visit).returning());
  return { id, url: context.config.publicUrl + clubPath(slug, `/session?token=${token}`) };
}

/** One statement, so that of any number of tries exactly one gets the cookie. */
export async function redeemToken(
  context: Context,
  orgId: string,
  token: string,
): Promise<{ cookie: string; path: string } | null> {
  const cookie = newToken();
  const [visit] = await context.db
    .update(siteVisits)
    .set({ tokenHash: null, cookieHash: sha256(cookie), expiresAt: timestamp(context, COOKIE_LIFE) })
    .where(
      and(
        eq(siteVisits.tokenHash, sha256(token)),
        eq(siteVisits.orgId, orgId),
        gt(siteVisits.expiresAt, timestamp(context)),
      ),
    )
    .returning();
  return visit ? { cookie, path: visit.path } : null;
}

/** Read afresh for every request, so that a sign-out or a lost membership counts at once. */
export async function visitorWithCookie(context: Context, orgId: string, cookie: string): Promise<Visitor | null> {
  const now = timestamp(context);
  const [visitor] = await context.db
    .select({
      visitId: siteVisits.id,
      sessionId: sessions.id,
      userId: users.id,
      name: users.name,
      standing: standingOf(users.id, orgId),
    })
    .from(siteVisits)
    .innerJoin(sessions, and(eq(sessions.id, siteVisits.sessionId), gt(sessions.expiresAt, now)))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(siteVisits.cookieHash, sha256(cookie)), eq(siteVisits.orgId, orgId), gt(siteVisits.expiresAt, now)));
  return visitor ? { ...visitor, kind: 'account' } : null;
}

export async function endVisit({ db }: Context, account: Account, visitId: string): Promise<void> {
  await db.delete(siteVisits).where(and(eq(siteVisits.id, visitId), eq(siteVisits.sessionId, account.sessionId)));
}
