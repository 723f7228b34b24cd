import { useEffect, useState } from 'react';
import { onOtherTabChange } from '../../platform/otherTabs';
import { lockedJudges, type LockedJudge } from '../../services/lockedJudges';
import { followOtherTabs, lockWithKnownPin, lockWithNewPin, unlock } from '../../services/tabletLock';
import { useDeviceWrite } from '../useDeviceWrite';
import { useSession } from '../useSession';
import type { Write } from '../useWrite';

export { PIN_SPENT, PIN_TRIES } from '../../services/tabletLock';
export type { LockedJudge };

/** Resolves to false when a PIN must be chosen first. */
export function useLock(): Write<void, boolean> {
  const session = useSession();
  return useDeviceWrite(() => lockWithKnownPin(session));
}

export function useLockWithNewPin(): Write<{ pin: string }> {
  const session = useSession();
  return useDeviceWrite(({ pin }: { pin: string }) => lockWithNewPin(session, pin));
}

export const useUnlock = (id: string, onTried: () => void): Write<{ pin: string }> =>
  useDeviceWrite(({ pin }: { pin: string }) => unlock(id, pin).finally(onTried));

export function useLockedJudges(): { judges: LockedJudge[]; unreadable: boolean; reread: () => void } {
  const [state, setState] = useState({ judges: [] as LockedJudge[], unreadable: false });
  const [reread] = useState(() => (): void => {
    lockedJudges.all().then(
      (judges) => setState({ judges, unreadable: false }),
      () => setState({ judges: [], unreadable: true }),
    );
  });
  useEffect(() => {
    reread();
    return onOtherTabChange(reread);
  }, [reread]);
  return { ...state, reread };
}

export function useLockAcrossTabs(): void {
  useEffect(() => onOtherTabChange(() => void followOtherTabs()), []);
}
