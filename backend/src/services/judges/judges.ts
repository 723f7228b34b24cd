import type { Page } from '@equestrian/core/api/common';
import type { JudgeDetails, ListedJudge, Replacement } from '@equestrian/core/api/judges';
import { and, eq, getTableColumns, ne, type SQL } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { judges } from '../../database/schema/judges';
import { sessions, tabletCodes } from '../../database/schema/sessions';
import { inviteJudge } from '../../listeners/judgeInvited';
import { tellOrganisers } from '../../listeners/sheetsChanged';
import type { Account } from '../../policies/actor';
import { managedEvent, type EventRow } from '../../policies/organisers';
import { found, invalid } from '../../refusal';
import { attachByEmail } from '../accounts/attachByEmail';
import { endSessions } from '../accounts/sessions';
import { transact, type Context, type Work } from '../context';
import { activeAssignments, assign } from './assignments';

type JudgeRow = typeof judges.$inferSelect;

export interface JudgeRef {
  id: string;
  judgeId: string;
}

export async function judgesWhere(context: Context, where: SQL | undefined): Promise<ListedJudge[]> {
  const { db } = context;
  const rows = await db
    .select({ ...getTableColumns(judges), tablets: db.$count(sessions, eq(sessions.judgeId, judges.id)) })
    .from(judges)
    .where(and(where, eq(judges.removed, false)))
    .orderBy(judges.name, judges.id);
  const seats = await activeAssignments(context, where);
  return rows.map((judge) => ({ ...judge, assignments: seats.filter(({ judgeId }) => judgeId === judge.id) }));
}

export async function listJudges(context: Context, account: Account, eventId: string): Promise<Page<ListedJudge>> {
  await managedEvent(context.db, account, eventId);
  return { items: await judgesWhere(context, eq(judges.eventId, eventId)), next: null };
}

/** Locks the event, as every change to its judges does. */
export async function managedJudge(
  { db }: Work,
  account: Account,
  { id, judgeId }: JudgeRef,
): Promise<[EventRow, JudgeRow]> {
  const event = await managedEvent(db, account, id, { lock: true });
  const inEvent = and(eq(judges.id, judgeId), eq(judges.eventId, id), eq(judges.removed, false));
  return [event, found(await db.select().from(judges).where(inEvent), 'judge')];
}

async function applyDetails(work: Work, event: EventRow, judge: JudgeRow, details: JudgeDetails): Promise<ListedJudge> {
  const { name, email = null } = details;
  const isThisJudge = eq(judges.id, judge.id);
  const isNewAddress = email !== judge.email;
  await work.db
    .update(judges)
    .set({ name, email, accountId: isNewAddress ? null : judge.accountId })
    .where(isThisJudge);
  await assign(work, judge, details.assignments);
  if (email && isNewAddress) {
    const sharers = and(
      eq(judges.eventId, event.id),
      eq(judges.email, email),
      eq(judges.removed, false),
      ne(judges.id, judge.id),
    );
    if ((await work.db.$count(judges, sharers)) > 0)
      throw invalid('email', 'Another judge at this event has that email.');
    await attachByEmail(work, [email]);
    await inviteJudge(work, event, { name, email });
  }
  return theRow(await judgesWhere(work, isThisJudge));
}

export function addJudge(
  context: Context,
  account: Account,
  eventId: string,
  details: JudgeDetails,
): Promise<ListedJudge> {
  return transact(context, async (work) => {
    const event = await managedEvent(work.db, account, eventId, { lock: true });
    const judge = theRow(await work.db.insert(judges).values({ eventId, name: details.name }).returning());
    return applyDetails(work, event, judge, details);
  });
}

export function changeJudge(
  context: Context,
  account: Account,
  ref: JudgeRef,
  details: JudgeDetails,
): Promise<ListedJudge> {
  return transact(context, async (work) => applyDetails(work, ...(await managedJudge(work, account, ref)), details));
}

/** Their tablets stay signed in, so that sheets still on them arrive, flagged. */
export function removeJudge(context: Context, account: Account, ref: JudgeRef): Promise<void> {
  return transact(context, async (work) => {
    const [, judge] = await managedJudge(work, account, ref);
    await assign(work, judge, []);
    await work.db.delete(tabletCodes).where(eq(tabletCodes.judgeId, judge.id));
    await work.db.update(judges).set({ removed: true }).where(eq(judges.id, judge.id));
  });
}

/** The newcomer takes over every seat, and their first download brings the drafts that have been synced. */
export function replaceJudge(
  context: Context,
  account: Account,
  ref: JudgeRef,
  { revokeTablets, ...newcomer }: Replacement,
): Promise<ListedJudge> {
  return transact(context, async (work) => {
    const [event, outgoing] = await managedJudge(work, account, ref);
    const assignments = await activeAssignments(work, eq(judges.id, outgoing.id));
    await removeJudge(work, account, ref);
    if (revokeTablets) await endSessions(work, eq(sessions.judgeId, outgoing.id));
    await tellOrganisers(work, event);
    return addJudge(work, account, event.id, { ...newcomer, assignments });
  });
}
