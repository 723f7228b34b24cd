import { DAY, SECOND } from '@equestrian/core/time/durations';
import {
  dehydrate,
  hydrate,
  onlineManager,
  QueryCache,
  QueryClient,
  type DehydratedState,
} from '@tanstack/react-query';
import { onNetworkHint } from '../platform/networkHints';
import { connection } from '../services/connection';
import { readCache } from '../services/readCache';
import { currentSession } from '../services/session';
import type { Session } from '../services/sessionStorage';
import { isGone } from './useRead';

const KEEP_FOR = 14 * DAY;
/** In characters. Small enough for one Android row, and to leave the device's storage to judging sheets. */
export const CACHE_LIMIT = 600_000;
const SAVE_DELAY = SECOND / 2;

type SavedRead = DehydratedState['queries'][number];

export const createReads = (): QueryClient =>
  new QueryClient({
    // Withdrawn results must not come back from memory when the signal drops.
    queryCache: new QueryCache({
      onError: (error, read) => isGone(error) && read.setState({ data: undefined, dataUpdatedAt: 0 }),
    }),
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity, staleTime: 2 * SECOND, refetchOnReconnect: 'always' },
    },
  });

function ownerOf(session: Session): string {
  const who = session.kind === 'tablet' ? `${session.event.id}/${session.judge?.id}` : session.user.id;
  return `${session.server.serverId}/${who}`;
}

/** The newest answers that fit. One that failed to refresh is kept. */
function worthKeeping(client: QueryClient): SavedRead[] {
  const { queries } = dehydrate(client, {
    shouldDehydrateQuery: ({ state }) => state.data !== undefined && state.dataUpdatedAt > Date.now() - KEEP_FOR,
  });
  let room = CACHE_LIMIT;
  return queries
    .map((read): SavedRead => ({
      ...read,
      // However recent, it is asked for again when the app next opens.
      state: { ...read.state, isInvalidated: true, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((read) => {
      const { length } = JSON.stringify(read);
      if (length > room) return false;
      room -= length;
      return true;
    });
}

export async function saveReads(client: QueryClient, session: Session): Promise<void> {
  if (currentSession()?.token !== session.token) return;
  await readCache.write(JSON.stringify({ owner: ownerOf(session), queries: worthKeeping(client) }));
}

export async function restoreReads(client: QueryClient, session: Session): Promise<void> {
  const saved: { owner: string; queries: SavedRead[] } | null = JSON.parse((await readCache.read()) ?? 'null');
  if (saved?.owner === ownerOf(session)) hydrate(client, { mutations: [], queries: saved.queries });
}

/** Pauses reads while offline, refreshes them on returning to the app, and saves them as they change. */
export function runReads(client: QueryClient, session: Session): () => void {
  onlineManager.setEventListener((setOnline) => {
    setOnline(connection.getState().status !== 'offline');
    return connection.subscribe(({ status }) => setOnline(status !== 'offline'));
  });
  const stopRefreshing = onNetworkHint(
    () => void client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
  );

  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopSaving = client.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated') return;
    clearTimeout(timer);
    // The copy is a convenience: a full disk must not disturb the screen.
    timer = setTimeout(() => saveReads(client, session).catch(() => undefined), SAVE_DELAY);
  });
  return () => {
    clearTimeout(timer);
    stopRefreshing();
    stopSaving();
  };
}
