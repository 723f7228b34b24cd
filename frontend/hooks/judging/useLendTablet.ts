import { useState } from 'react';
import { startWholeEventSession } from '../../services/assignments';
import { beginSession } from '../../services/session';
import type { Session } from '../../services/sessionStorage';
import { revokeToken, signOut } from '../../services/signOut';
import { useSession } from '../useSession';
import { useWrite, type Write } from '../useWrite';
import { judging } from './engine';
import { judgingSessionOf } from './sessions';

/** Downloads the whole event, and only then swaps the organiser's session for one that can do nothing but judge. */
export function useLendTablet(eventId: string): Write<void> & { progress: number } {
  const { server } = useSession();
  const [progress, setProgress] = useState(0);

  async function lend(): Promise<void> {
    setProgress(0);
    const tablet: Session = { kind: 'tablet', server, ...(await startWholeEventSession(eventId)) };
    await judging
      .download(judgingSessionOf(tablet), { eventId, whole: true, onProgress: setProgress })
      .catch(async (failure: unknown) => {
        await revokeToken(tablet.token);
        throw failure;
      });
    await signOut();
    await beginSession(tablet);
  }

  return { ...useWrite(lend, { refresh: false }), progress };
}
