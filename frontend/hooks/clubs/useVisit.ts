import { nextVisit, startVisit, type Visit, type VisitEvent } from '@equestrian/core/sites/visit';
import { SECOND } from '@equestrian/core/time/durations';
import { useEffect, useReducer } from 'react';
import { endSiteSession, startSiteSession } from '../../services/clubs';
import { onReconnect } from '../../services/connection';
import { Unreachable } from '../../services/errors';
import { currentSession } from '../../services/session';
import { useSession } from '../useSession';
import { messageOf } from '../useWrite';
import { landingPath } from './useClubs';

const LONGEST_LOAD = 15 * SECOND;

/** Signing out ends every visit on the server, so only a visit by the present session needs ending. */
function endVisit(id: string, token: string): void {
  if (currentSession()?.token === token) endSiteSession(id).catch(() => undefined);
}

/** Does what the visit's rules ask for: gets tokens, gives up on a stalled page, and ends each session it began. */
export function useVisit(orgId: string, startPath: string | undefined): [Visit, (event: VisitEvent) => void] {
  const { token } = useSession();
  const [visit, tell] = useReducer(nextVisit, landingPath(startPath), startVisit);
  const { phase, path, pass } = visit;

  useEffect(() => {
    if (phase !== 'asking') return;
    let isWanted = true;
    startSiteSession({ orgId, path: landingPath(path) }).then(
      (granted) => (isWanted ? tell({ type: 'granted', pass: granted }) : endVisit(granted.id, token)),
      (error: unknown) =>
        isWanted &&
        tell(error instanceof Unreachable ? { type: 'unreachable' } : { type: 'denied', message: messageOf(error) }),
    );
    return () => void (isWanted = false);
  }, [phase, path, orgId, token]);

  useEffect(() => {
    if (phase !== 'loading') return;
    const timer = setTimeout(() => tell({ type: 'trouble' }), LONGEST_LOAD);
    return () => clearTimeout(timer);
  }, [phase]);

  useEffect(() => (pass ? () => endVisit(pass.id, token) : undefined), [pass, token]);
  useEffect(() => onReconnect(() => tell({ type: 'reconnected' })), []);

  return [visit, tell];
}
