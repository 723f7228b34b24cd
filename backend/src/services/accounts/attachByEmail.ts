import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { inBatches, isAnyOf } from '../../database/queries';
import { users } from '../../database/schema/accounts';
import { riders } from '../../database/schema/entries';
import { events } from '../../database/schema/events';
import { judges } from '../../database/schema/judges';
import { memberships } from '../../database/schema/organisations';
import { siteEditors } from '../../database/schema/sites';
import type { Work } from '../context';

/** Gives the riders, judges and site editors with these addresses to the accounts that have proved them, and to no others. */
export async function attachByEmail({ db }: Work, emails: readonly string[]): Promise<void> {
  if (emails.length === 0) return;
  const awaitingOwner = (table: typeof riders | typeof judges): SQL | undefined =>
    and(
      isAnyOf(users.email, emails),
      isNotNull(users.emailProvedAt),
      eq(table.email, users.email),
      isNull(table.accountId),
    );

  await db.update(riders).set({ accountId: users.id }).from(users).where(awaitingOwner(riders));
  await db.update(judges).set({ accountId: users.id }).from(users).where(awaitingOwner(judges));

  const judging = await db
    .selectDistinct({ userId: users.id, orgId: events.orgId })
    .from(judges)
    .innerJoin(users, eq(users.id, judges.accountId))
    .innerJoin(events, eq(events.id, judges.eventId))
    .where(isAnyOf(judges.email, emails));
  const editing = await db
    .select({ userId: users.id, orgId: siteEditors.orgId })
    .from(siteEditors)
    .innerJoin(users, and(eq(users.email, siteEditors.email), isNotNull(users.emailProvedAt)))
    .where(isAnyOf(siteEditors.email, emails))
    .for('share', { of: siteEditors });
  const roles = [
    ...judging.map((each) => ({ ...each, role: 'judge' as const })),
    ...editing.map((each) => ({ ...each, role: 'editor' as const })),
  ];
  await inBatches(roles, (batch) => db.insert(memberships).values(batch).onConflictDoNothing());
}

/** The name that an organiser gave with this address, if any has. A site editor is invited without one. */
export async function nameKnownFor({ db }: Pick<Work, 'db'>, email: string): Promise<string | undefined> {
  const beforeTheAt = sql<string>`split_part(${siteEditors.email}, '@', 1)`;
  const [known] = await db
    .select({ name: judges.name })
    .from(judges)
    .where(eq(judges.email, email))
    .unionAll(db.select({ name: riders.name }).from(riders).where(eq(riders.email, email)))
    .unionAll(db.select({ name: beforeTheAt }).from(siteEditors).where(eq(siteEditors.email, email)))
    .limit(1);
  return known?.name;
}
