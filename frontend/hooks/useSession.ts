import type { Me } from '@equestrian/core/api/accounts';
import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import { holdSession, sessionState } from '../services/session';
import type { Session } from '../services/sessionStorage';

export type { Session };

/** Provided around the signed-in screens, so that none of them ever renders without a session. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession is only for signed-in screens.');
  return session;
}

/** The account and its memberships; null on a judging tablet. */
export function useAccount(): Me | null {
  const session = useSession();
  return session.kind === 'account' ? session : null;
}

export const useSessionOrNull = (): Session | null => useStore(sessionState, ({ session }) => session);
export const useSessionExpired = (): boolean => useStore(sessionState, ({ expired }) => expired);

/** While the caller is mounted, a 401 does not return to Sign in. */
export function useHoldSession(): void {
  useEffect(() => holdSession(), []);
}

/** The name of whoever the session is for. */
export const holderOf = (session: Session): string =>
  session.kind === 'tablet' ? (session.judge?.name ?? 'Event tablet') : session.user.name;
