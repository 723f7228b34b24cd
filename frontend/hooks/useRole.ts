import { usePreferences, type AppRole } from '../store/preferences';
import { useSession, type Session } from './useSession';

function likelyRole(session: Session): AppRole {
  if (session.kind !== 'account') return 'judge';
  const held = session.memberships.map(({ role }) => role);
  if (held.includes('admin')) return 'organiser';
  return held.includes('judge') ? 'judge' : 'rider';
}

/** The role in use: the last one chosen or, at first, the one that the account's memberships suggest. */
export function useRole(): AppRole {
  const session = useSession();
  const chosen = usePreferences(({ role }) => role);
  return (session.kind === 'account' && chosen) || likelyRole(session);
}
