import { MINUTE } from '@equestrian/core/time/durations';
import { useEffect } from 'react';
import { onNetworkHint } from '../../platform/networkHints';
import { useDeviceChecks } from '../../store/deviceChecks';
import { checkDevice } from './checkDevice';
import { deviceFindings, storageFindings, type Finding } from './findings';
import { useStorageState } from './useFolders';
import { useOwnDesks } from './useOfflineDesk';
import { useOwnFolders } from './useOwnFolders';

const CHECK_EVERY = 5 * MINUTE;

const CHECKING: Finding = { id: 'checking', level: 'pending', title: 'Checking this device' };

/** How fit the device is for judging. */
export function useDeviceFindings(): Finding[] {
  const checks = useDeviceChecks((state) => state.checks);
  const met = storageFindings(useStorageState());
  const tried = checks ? deviceFindings(checks) : [CHECKING];
  return [...met, ...tried.filter(({ id }) => !met.some((each) => each.id === id))];
}

export const useStartsOffline = (): boolean => useDeviceChecks(({ checks }) => checks?.offlineStart === 'ready');

/** Keeps checking for as long as a judge or a desk has an event on the device. */
export function useDeviceWatch(): void {
  const isJudging = useOwnFolders().length + useOwnDesks().length > 0;
  useEffect(() => {
    if (!isJudging) return;
    const check = (): void => void checkDevice();
    const timer = setInterval(check, CHECK_EVERY);
    const stopListening = onNetworkHint(check);
    check();
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [isJudging]);
}
