import { useEffect, useState } from 'react';
import { loadDeferred, type Deferred } from '../loadDeferred';
import { sheetStorage } from '../platform/sheetStorage';
import { lockedJudges } from '../services/lockedJudges';

async function hasBeenJudgedOn(): Promise<boolean> {
  const held = await Promise.allSettled([lockedJudges.all(), sheetStorage.keys()]);
  // Storage that cannot be read may hold sheets, and the judging code knows how to say so.
  return held.some((each) => each.status === 'rejected' || each.value.some(isOfJudging));
}

const isOfJudging = (item: unknown): boolean => typeof item !== 'string' || item.startsWith('judging/');

/** The judging code, for Sign in. It is fetched only on a device that has been used for judging. */
export function useJudgingOnDevice(): Deferred | null {
  const [code, setCode] = useState<Deferred | null>(null);
  useEffect(() => {
    // With no network and no stored copy of the app, Sign in already says that it is offline.
    hasBeenJudgedOn()
      .then((isNeeded) => (isNeeded ? loadDeferred() : null))
      .then(setCode, () => undefined);
  }, []);
  return code;
}
