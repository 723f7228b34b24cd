import type { Me, SignedIn, User } from '@equestrian/core/api/accounts';
import { eq } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { users } from '../../database/schema/accounts';
import { riders } from '../../database/schema/entries';
import { memberships, organisations } from '../../database/schema/organisations';
import type { Account } from '../../policies/actor';
import type { Context, Work } from '../context';
import { startSession } from './sessions';

export type UserRow = typeof users.$inferSelect;

export function toUser({ id, name, email, emailProvedAt, passwordHash }: UserRow): User {
  return { id, name, email, emailProved: emailProvedAt !== null, hasPassword: passwordHash !== null };
}

export async function userOf({ db }: Context, account: Account): Promise<UserRow> {
  return theRow(await db.select().from(users).where(eq(users.id, account.userId)));
}

export async function userWithEmail({ db }: Context, email: string): Promise<UserRow | undefined> {
  return (await db.select().from(users).where(eq(users.email, email)))[0];
}

/** Null when the address is taken. Each account has its own rider, with the same id. */
export async function createUser({ db }: Work, details: typeof users.$inferInsert): Promise<UserRow | null> {
  const [user] = await db.insert(users).values(details).onConflictDoNothing().returning();
  if (!user) return null;
  await db.insert(riders).values({ id: user.id, name: user.name, accountId: user.id });
  return user;
}

export async function signInAs(context: Context, user: UserRow): Promise<SignedIn> {
  return { token: await startSession(context, { userId: user.id }), user: toUser(user) };
}

export async function describeAccount(context: Context, account: Account): Promise<Me> {
  const held = await context.db
    .select({ orgId: memberships.orgId, role: memberships.role, organisation: organisations })
    .from(memberships)
    .innerJoin(organisations, eq(organisations.id, memberships.orgId))
    .where(eq(memberships.userId, account.userId))
    .orderBy(organisations.name, memberships.role);
  return { user: toUser(await userOf(context, account)), memberships: held };
}
