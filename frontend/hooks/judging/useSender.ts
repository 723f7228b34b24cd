import { useEffect, useSyncExternalStore } from 'react';
import type { SyncState } from '../../offline/sync/sender';
import { scheduleBackgroundTask } from '../../platform/backgroundTask';
import { onNetworkHint } from '../../platform/networkHints';
import { onReconnect } from '../../services/connection';
import { push } from '../../services/push';
import { sessionState } from '../../services/session';
import { judging } from './engine';

const watchSync = (listener: () => void): (() => void) => judging.sender.watch(listener);

export const useSyncState = (): SyncState => useSyncExternalStore(watchSync, () => judging.sender.state());

/** For a "Send now" button. It tries refused sheets again too. */
export const sendNow = (): Promise<boolean> => judging.sender.send({ retryRefused: true });

function keepSending(): () => void {
  const { store, sender } = judging;
  const send = (): void => void sender.send();
  const scheduleOnceJudging = (): void => {
    if (store.downloads.values().length === 0) return;
    stopWaiting();
    // The task is a spare, so a system that will not run it costs nothing but promptness.
    scheduleBackgroundTask().catch(() => undefined);
  };
  const stopWaiting = store.watchOverview(scheduleOnceJudging);
  scheduleOnceJudging();
  const stops = [
    stopWaiting,
    sender.start(),
    onReconnect(send),
    push.onConnect(send),
    onNetworkHint(() => void store.reread().then(send)),
    sessionState.subscribe((now, before) => now.session?.token !== before.session?.token && void sendNow()),
  ];
  return () => stops.forEach((stop) => stop());
}

let users = 0;
let stopSending: (() => void) | null = null;

/** Sends on launch, resume, reconnect, sign-in and a timer, for as long as anything that calls this is mounted. */
export function useSender(): void {
  useEffect(() => {
    users += 1;
    if (users === 1) stopSending = keepSending();
    return () => {
      users -= 1;
      if (users === 0) stopSending?.();
    };
  }, []);
}
