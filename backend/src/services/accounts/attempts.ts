import { MINUTE } from '@equestrian/core/time/durations';
import { eq, sql } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { attempts } from '../../database/schema/accounts';
import { Refusal } from '../../refusal';
import { timestamp, type Context } from '../context';
import { sha256 } from './secrets';

const WINDOW_MINUTES = 15;
const TRIES = 10;

/** Call outside a transaction, or the refusal that follows a wrong guess would roll the count back. */
export async function countAttempt(context: Context, subject: string): Promise<void> {
  const hasLapsed = sql`${attempts.expiresAt} <= ${timestamp(context)}`;
  const { count } = theRow(
    await context.db
      .insert(attempts)
      .values({ key: sha256(subject), count: 1, expiresAt: timestamp(context, WINDOW_MINUTES * MINUTE) })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${hasLapsed} then 1 else ${attempts.count} + 1 end`,
          expiresAt: sql`case when ${hasLapsed} then excluded.expires_at else ${attempts.expiresAt} end`,
        },
      })
      .returning(),
  );
  if (count > TRIES)
    throw new Refusal(429, 'too-many-tries', `Too many tries. Wait ${WINDOW_MINUTES} minutes, then try again.`);
}

export async function forgetAttempts({ db }: Context, subject: string): Promise<void> {
  await db.delete(attempts).where(eq(attempts.key, sha256(subject)));
}
