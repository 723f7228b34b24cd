import type { EmailedSecret, PasswordReset, SignedIn, User } from '@equestrian/core/api/accounts';
import { and, eq, gt } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { emailSecrets, users, type EmailPurpose } from '../../database/schema/accounts';
import type { Account } from '../../policies/actor';
import { invalid } from '../../refusal';
import { timestamp, transact, type Context, type Work } from '../context';
import { attachByEmail, nameKnownFor } from './attachByEmail';
import { countAttempt, forgetAttempts } from './attempts';
import { hashPassword } from './passwords';
import { hashCode, sha256 } from './secrets';
import { endUserSessions } from './sessions';
import { createUser, signInAs, toUser, userOf, type UserRow } from './users';

type SpentSecret = typeof emailSecrets.$inferSelect;

/** Runs `use` in the transaction that spends the secret, so that it works exactly once. */
async function spend<Result>(
  context: Context,
  purpose: EmailPurpose,
  secret: EmailedSecret,
  use: (work: Work, spent: SpentSecret) => Promise<Result>,
): Promise<Result> {
  const isLink = 'token' in secret;
  if (!isLink) await countAttempt(context, `code ${secret.email}`);
  const matches = isLink
    ? eq(emailSecrets.tokenHash, sha256(secret.token))
    : and(eq(emailSecrets.email, secret.email), eq(emailSecrets.codeHash, hashCode(secret.code)));
  return transact(context, async (work) => {
    const [spent] = await work.db
      .delete(emailSecrets)
      .where(and(matches, eq(emailSecrets.purpose, purpose), gt(emailSecrets.expiresAt, timestamp(work))))
      .returning();
    if (!spent) {
      throw isLink
        ? invalid('token', 'That link has expired or was already used. Ask for a new one.')
        : invalid('code', 'That code is wrong, has expired or was already used.');
    }
    return use(work, spent);
  });
}

async function markProved(work: Work, email: string, change: Partial<UserRow> = {}): Promise<UserRow> {
  const proved = { ...change, emailProvedAt: timestamp(work) };
  const user = theRow(await work.db.update(users).set(proved).where(eq(users.email, email)).returning());
  await attachByEmail(work, [email]);
  return user;
}

/** The account of whoever reads this address. Anyone who registered it without proving it loses their way in. */
async function claimAddress(work: Work, email: string, passwordHash: string | null): Promise<UserRow> {
  await createUser(work, { email, name: (await nameKnownFor(work, email)) ?? email });
  const user = theRow(await work.db.select().from(users).where(eq(users.email, email)).for('no key update'));
  if (user.emailProvedAt && !passwordHash) return user;
  await endUserSessions(work, user.id);
  await forgetAttempts(work, `password ${email}`);
  return markProved(work, email, { passwordHash });
}

export function signInByEmail(context: Context, secret: EmailedSecret): Promise<SignedIn> {
  return spend(context, 'sign-in', secret, async (work, { email, next }) => ({
    ...(await signInAs(work, await claimAddress(work, email, null))),
    next: next ?? undefined,
  }));
}

export async function resetPassword(context: Context, { secret, password }: PasswordReset): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return spend(context, 'reset', secret, async (work, { email, next }) => ({
    ...(await signInAs(work, await claimAddress(work, email, passwordHash))),
    next: next ?? undefined,
  }));
}

/** Needs the session as well as the email: otherwise the owner's click would prove an impostor's account. */
export function proveEmail(context: Context, account: Account, secret: EmailedSecret): Promise<User> {
  return spend(context, 'proof', secret, async (work, { email }) => {
    if ((await userOf(work, account)).email !== email)
      throw invalid('token', `Sign in as ${email} to confirm that address.`);
    return toUser(await markProved(work, email));
  });
}
