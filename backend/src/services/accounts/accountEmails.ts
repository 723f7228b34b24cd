import { DAY, MINUTE } from '@equestrian/core/time/durations';
import { emailSecrets, type EmailPurpose } from '../../database/schema/accounts';
import { composeEmail } from '../../documents/email';
import type { Jobs } from '../../gateways/queue';
import type { Account } from '../../policies/actor';
import { conflict } from '../../refusal';
import { enqueue, timestamp, transact, type Context } from '../context';
import { nameKnownFor } from './attachByEmail';
import { countAttempt } from './attempts';
import { hashCode, newCode, newToken, sha256 } from './secrets';
import { userOf, userWithEmail } from './users';

interface Wording {
  subject: string;
  body: string;
  linkLabel: string;
  screen: string;
  life: number;
}

const EMAILS: Record<EmailPurpose, Wording> = {
  'sign-in': {
    subject: 'Sign in to Equestrian',
    body: 'Use this link or code to sign in. It works once, for 30 minutes.',
    linkLabel: 'Sign in',
    screen: '/sign-in/link',
    life: 30 * MINUTE,
  },
  reset: {
    subject: 'Reset your Equestrian password',
    body: 'Use this link or code to choose a new password. It works once, for 30 minutes.',
    linkLabel: 'Choose a new password',
    screen: '/reset-password',
    life: 30 * MINUTE,
  },
  proof: {
    subject: 'Confirm your email for Equestrian',
    body: 'Confirm that this address is yours, so that your entries and judging invitations reach your account. The link and code work for 7 days.',
    linkLabel: 'Confirm my email',
    screen: '/prove-email',
    life: 7 * DAY,
  },
};

/** Does the same work for known and unknown addresses, so that the reply gives nothing away. */
export async function requestAccountEmail(context: Context, job: Jobs['account-email']): Promise<void> {
  if (!context.mailer) throw conflict('no-mail', "This server isn't set up to send email. Ask whoever runs it.");
  await countAttempt(context, `email ${job.email}`);
  await transact(context, (work) => enqueue(work, 'account-email', [job]));
}

export async function requestProof(context: Context, account: Account): Promise<void> {
  const { email, emailProvedAt } = await userOf(context, account);
  if (!emailProvedAt) await requestAccountEmail(context, { email, purpose: 'proof' });
}

export async function sendAccountEmail(
  context: Context,
  { email, purpose, next }: Jobs['account-email'],
): Promise<void> {
  if (!(await userWithEmail(context, email)) && !(await nameKnownFor(context, email))) return;
  const { subject, body, linkLabel, screen, life } = EMAILS[purpose];
  const [token, code] = [newToken(), newCode()];
  await context.db.insert(emailSecrets).values({
    email,
    purpose,
    next,
    tokenHash: sha256(token),
    codeHash: hashCode(code),
    expiresAt: timestamp(context, life),
  });
  await context.mailer?.send(
    composeEmail(context.config.publicUrl, {
      to: email,
      subject,
      body: `${body} If you didn't ask for it, ignore this email.`,
      linkLabel,
      path: `${screen}?token=${token}`,
      code,
    }),
  );
}
