import type { JudgingSession } from '../../offline/ports';
import { lockedJudges } from '../../services/lockedJudges';
import { loadSession } from '../../services/session';
import type { Session } from '../../services/sessionStorage';

export function judgingSessionOf(session: Session): JudgingSession {
  const { token } = session;
  if (session.kind !== 'tablet') return { token, userId: session.user.id };
  return { token, eventId: session.event.id, judgeId: session.judge?.id ?? null };
}

/** Every session that the sender may use. It also runs in the background task, with no screen. */
export async function sendingSessions(): Promise<JudgingSession[]> {
  const session = await loadSession();
  // Unreadable PINs must not hold up the judge who is signed in.
  const locked = (await lockedJudges.all().catch(() => [])).map((judge) => judge.session);
  return [...(session ? [session] : []), ...locked.filter(({ token }) => token !== session?.token)].map(
    judgingSessionOf,
  );
}
