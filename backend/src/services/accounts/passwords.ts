import type { PasswordChange, PasswordSignIn, Registration, SignedIn } from '@equestrian/core/api/accounts';
import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { users } from '../../database/schema/accounts';
import { siteVisits } from '../../database/schema/sites';
import type { Account } from '../../policies/actor';
import { invalid, Refusal } from '../../refusal';
import { enqueue, transact, type Context } from '../context';
import { countAttempt, forgetAttempts } from './attempts';
import { endUserSessions } from './sessions';
import { createUser, signInAs, userOf, userWithEmail, type UserRow } from './users';

// Keyboards compose accented letters differently.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

async function isPasswordOf(
  context: Context,
  email: string,
  user: UserRow | undefined,
  password: string,
): Promise<boolean> {
  await countAttempt(context, `password ${email}`);
  const isRight = !!user?.passwordHash && (await verify(user.passwordHash, password.normalize('NFKC')));
  if (isRight) await forgetAttempts(context, `password ${email}`);
  return isRight;
}

export async function register(context: Context, { name, email, password }: Registration): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return transact(context, async (work) => {
    const user = await createUser(work, { name, email, passwordHash });
    if (!user) {
      const message = 'That email already has an account. Sign in, or ask for a sign-in link.';
      throw new Refusal(409, 'email-taken', message, { email: message });
    }
    if (work.mailer) await enqueue(work, 'account-email', [{ email, purpose: 'proof' }]);
    return signInAs(work, user);
  });
}

export async function signInWithPassword(context: Context, { email, password }: PasswordSignIn): Promise<SignedIn> {
  const wrong = invalid('password', "That email and password don't match.");
  const user = await userWithEmail(context, email);
  if (!(await isPasswordOf(context, email, user, password)) || !user?.passwordHash) throw wrong;
  const unchanged = and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
  return transact(context, async (work) => {
    // A reset during the slow hash must not be outlived by a session made with the old password.
    const [current] = await work.db.select().from(users).where(unchanged).for('share');
    if (!current) throw wrong;
    return signInAs(work, current);
  });
}

export async function changePassword(
  context: Context,
  account: Account,
  { current, password }: PasswordChange,
): Promise<void> {
  const user = await userOf(context, account);
  if (user.passwordHash && !(await isPasswordOf(context, user.email, user, current ?? ''))) {
    throw invalid('current', 'That is not your current password.');
  }
  const passwordHash = await hashPassword(password);
  await transact(context, async (work) => {
    await work.db.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await endUserSessions(work, user.id, account.sessionId);
    // This session lives on, but a browser that it signed in to a club's site must not.
    await work.db.delete(siteVisits).where(eq(siteVisits.sessionId, account.sessionId));
  });
}
