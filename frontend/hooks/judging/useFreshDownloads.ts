import { MINUTE } from '@equestrian/core/time/durations';
import { useEffect } from 'react';
import { belongsTo } from '../../offline/sheets/folder';
import { connection, onReconnect } from '../../services/connection';
import { currentSession } from '../../services/session';
import { judging } from './engine';
import { judgingSessionOf } from './sessions';
import { isOver } from './useJudgeEvents';

const REFRESH_EVERY = 3 * MINUTE;

async function refreshDownloads(): Promise<void> {
  const signedIn = currentSession();
  if (!signedIn || connection.getState().status !== 'online' || !(await judging.store.open())) return;
  const session = judgingSessionOf(signedIn);
  for (const { download, userIds } of judging.store.downloads.values()) {
    const { serverId, event, judgeId } = download;
    if (!belongsTo(session, { serverId, eventId: event.id, judgeId, userIds }) || isOver(event)) continue;
    const desk = !!download.desk;
    if (desk && signedIn.kind !== 'account') continue;
    // A failure leaves the last download in place, and Judge home shows how old that is.
    await judging.download(session, { eventId: event.id, whole: judgeId === null, desk }).catch(() => undefined);
  }
}

/** Brings in scratchings and new times whenever there is signal, until the event is over. */
export function useFreshDownloads(): void {
  useEffect(() => {
    const refresh = (): void => void refreshDownloads();
    const timer = setInterval(refresh, REFRESH_EVERY);
    const stopListening = onReconnect(refresh);
    refresh();
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);
}
