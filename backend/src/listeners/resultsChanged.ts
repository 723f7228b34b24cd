import { eq } from 'drizzle-orm';
import { isAnyOf } from '../database/queries';
import { users } from '../database/schema/accounts';
import { entries, riders } from '../database/schema/entries';
import type { ClassInEvent } from '../policies/organisers';
import type { Work } from '../services/context';
import { queueEmails } from '../services/notifications/deliveries';
import { addNotices } from '../services/notifications/notices';

const NEWS = {
  final: { headline: 'Results', sentence: 'The results are out' },
  provisional: { headline: 'Provisional results', sentence: 'Provisional results, which may still change, are out' },
  updated: { headline: 'Updated results', sentence: 'The results have been updated' },
  withdrawn: { headline: 'Results withdrawn', sentence: 'The organiser has withdrawn the results' },
};
export type ResultsNews = keyof typeof NEWS;

/** Tells each rider once, however many horses they rode: by email, by a stored notice and, if the app is open, at once. */
export async function tellRiders(
  work: Work,
  { theClass, event }: ClassInEvent,
  news: ResultsNews,
  entryIds: string[],
): Promise<void> {
  const audience = await work.db
    .select({ entryId: entries.id, accountId: riders.accountId, listedEmail: riders.email, accountEmail: users.email })
    .from(entries)
    .innerJoin(riders, eq(riders.id, entries.riderId))
    .leftJoin(users, eq(users.id, riders.accountId))
    .where(isAnyOf(entries.id, entryIds));
  const title = `${NEWS[news].headline}: ${theClass.name}`;
  const body = `${NEWS[news].sentence} for ${theClass.name} at ${event.name}.`;
  const path = news === 'withdrawn' ? '/entries' : `/results/${theClass.id}`;

  const userIds = [...new Set(audience.flatMap(({ accountId }) => accountId ?? []))];
  await addNotices(
    work,
    userIds.map((userId) => ({ userId, title, body, path })),
  );

  const entryByEmail = new Map(audience.map((each) => [each.accountEmail ?? each.listedEmail, each.entryId]));
  const linkTo = (entryId: string): { linkLabel: string; path: string } =>
    news === 'withdrawn'
      ? { linkLabel: 'See your entries', path }
      : { linkLabel: 'See your result', path: `/entry/${entryId}` };
  await queueEmails(
    work,
    [...entryByEmail].flatMap(([to, entryId]) => (to ? [{ to, subject: title, body, ...linkTo(entryId) }] : [])),
  );

  const name = news === 'withdrawn' ? 'results:withdrawn' : 'results:published';
  work.afterCommit(() => work.push.send(userIds, name, { eventId: event.id, classId: theClass.id, title, path }));
}
