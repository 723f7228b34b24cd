import type { TabletSession } from '@equestrian/core/api/accounts';
import type { Page } from '@equestrian/core/api/common';
import type { EventTablet } from '@equestrian/core/api/desk';
import type { TabletCode } from '@equestrian/core/api/judges';
import { DAY, later } from '@equestrian/core/time/durations';
import { and, eq, gt } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { events } from '../../database/schema/events';
import { judges } from '../../database/schema/judges';
import { sessions, tabletCodes } from '../../database/schema/sessions';
import { tellOrganisers } from '../../listeners/sheetsChanged';
import type { Account } from '../../policies/actor';
import { managedEvent, type EventRow } from '../../policies/organisers';
import { found, invalid } from '../../refusal';
import { hashCode, newCode } from '../accounts/secrets';
import { endSessions, SESSION_LIFE, startSession } from '../accounts/sessions';
import { timestamp, transact, type Context } from '../context';
import { tabletsAt } from './contacts';
import { managedJudge, type JudgeRef } from './judges';

export function issueTabletCode(context: Context, account: Account, ref: JudgeRef): Promise<TabletCode> {
  return transact(context, async (work) => {
    const [, judge] = await managedJudge(work, account, ref);
    const [code, expiresAt] = [newCode(), timestamp(work, 7 * DAY)];
    await work.db.insert(tabletCodes).values({ codeHash: hashCode(code), judgeId: judge.id, expiresAt });
    return { code, expiresAt };
  });
}

async function startTabletSession(
  context: Context,
  event: EventRow,
  judge: TabletSession['judge'],
): Promise<TabletSession> {
  const lastNeeded = new Date(Math.max(context.now().getTime(), Date.parse(event.endDate)));
  const scope = { eventId: event.id, judgeId: judge?.id };
  return { token: await startSession(context, scope, later(lastNeeded, SESSION_LIFE).toISOString()), event, judge };
}

export function signInTablet(context: Context, code: string): Promise<TabletSession> {
  return transact(context, async (work) => {
    const [spent] = await work.db
      .delete(tabletCodes)
      .where(and(eq(tabletCodes.codeHash, hashCode(code)), gt(tabletCodes.expiresAt, timestamp(work))))
      .returning();
    if (!spent)
      throw invalid('code', 'That code is wrong, has expired or was already used. Ask the organiser for a new one.');
    const { judge, event } = theRow(
      await work.db
        .select({ judge: judges, event: events })
        .from(judges)
        .innerJoin(events, eq(events.id, judges.eventId))
        .where(eq(judges.id, spent.judgeId)),
    );
    await tellOrganisers(work, event);
    return startTabletSession(work, event, judge);
  });
}

/** A judging-only session for the whole event, so that the organiser's own does not stay on the tablet. */
export async function lendTablet(context: Context, account: Account, eventId: string): Promise<TabletSession> {
  return startTabletSession(context, await managedEvent(context.db, account, eventId), null);
}

export async function listTablets(context: Context, account: Account, eventId: string): Promise<Page<EventTablet>> {
  await managedEvent(context.db, account, eventId);
  return { items: await tabletsAt(context, eventId), next: null };
}

/** The tablet keeps its sheets, which can still come by rescue file or under a new code. */
export function revokeTablet(context: Context, account: Account, eventId: string, tabletId: string): Promise<void> {
  return transact(context, async (work) => {
    const event = await managedEvent(work.db, account, eventId);
    const isThisTablet = and(eq(sessions.id, tabletId), eq(sessions.eventId, eventId));
    found(await work.db.select().from(sessions).where(isThisTablet), 'tablet');
    await endSessions(work, isThisTablet);
    await tellOrganisers(work, event);
  });
}
