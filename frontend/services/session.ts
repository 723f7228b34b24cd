import { createStore } from 'zustand/vanilla';
import { lockedJudges, lockIdOf, lockOf } from './lockedJudges';
import { eraseSession, readStoredSession, storeIdentity, storeSession, type Session } from './sessionStorage';

export interface SessionState {
  session: Session | null;
  /** The server has refused the token. With a session still here, a screen is holding it. */
  expired: boolean;
}

export const sessionState = createStore<SessionState>(() => ({ session: null, expired: false }));

export const currentSession = (): Session | null => sessionState.getState().session;

/** Brings the stored session into memory, for the app or for the background task. Needs no network. */
export async function loadSession(): Promise<Session | null> {
  const session = currentSession() ?? (await readStoredSession());
  // Someone may have signed in during the read.
  if (!currentSession()) sessionState.setState({ session });
  return currentSession();
}

export async function beginSession(session: Session): Promise<void> {
  await storeSession(session);
  sessionState.setState({ session, expired: false });
}

/** Keeps news about the present session, such as a new membership. News about an earlier one is dropped. */
export async function reviseSession(token: string, change: (session: Session) => Session): Promise<void> {
  const before = currentSession();
  if (before?.token !== token) return;
  const session = change(before);
  if (JSON.stringify(session) === JSON.stringify(before)) return;
  sessionState.setState({ session });
  await storeIdentity(session);
}

export async function endSession({ expired }: { expired: boolean }): Promise<void> {
  const session = currentSession();
  if (!session) return;
  // A PIN must not reopen a session that the server has ended.
  if (expired && (await lockOf(session))) await lockedJudges.remove(lockIdOf(session));
  await eraseSession(session.token);
  if (currentSession()?.token === session.token) sessionState.setState({ session: null, expired });
}

let holds = 0;

async function endIfExpired(): Promise<void> {
  if (holds === 0 && sessionState.getState().expired) await endSession({ expired: true });
}

/** A late 401 for an earlier token must not end the session that replaced it. */
export async function expireSession(token: string): Promise<void> {
  if (currentSession()?.token !== token) return;
  sessionState.setState({ expired: true });
  await endIfExpired();
}

/** Puts off a 401's return to Sign in until the returned function is called. */
export function holdSession(): () => void {
  holds += 1;
  return () => {
    holds -= 1;
    // One sheet can give way to the next within a single render.
    setTimeout(() => void endIfExpired());
  };
}
