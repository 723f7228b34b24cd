import type { JudgingSession } from '../../offline/ports';
import { loadSession } from '../../services/session';
import type { Session } from '../../services/sessionStorage';

export function judgingSessionOf(session: Session): JudgingSession {
  const { token } = session;
  if (session.kind === 'account') return { token, userId: session.user.id };
  return { token, eventId: session.event.id, judgeId: session.judge?.id ?? null };
}

/** Every session that the sender may use. It also runs in the background task, with no screen. */
export async function sendingSessions(): Promise<JudgingSession[]> {
  const session = await loadSession();
  return session ? [judgingSessionOf(session)] : [];
}
