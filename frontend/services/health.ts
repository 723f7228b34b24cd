import type { Health } from '@equestrian/core/api/common';
import { SECOND } from '@equestrian/core/time/durations';
import { onNetworkHint } from '../platform/networkHints';
import { request } from './client';
import { connection } from './connection';
import { currentSession, reviseSession } from './session';

const CHECK_EVERY = { checking: 5 * SECOND, offline: 5 * SECOND, online: 60 * SECOND };

/** Online means that our own server gave our own JSON. Resolves with null when it did not. */
export async function checkHealth(): Promise<Health | null> {
  const health = await request<Health | null>({ url: '/health', token: null }).catch(() => null);
  if (health?.status !== 'ok' || typeof health.serverId !== 'string') {
    connection.setState({ status: 'offline' });
    return null;
  }
  const { serverId, epoch } = health;
  const session = currentSession();
  if (session?.server.serverId === serverId) {
    await reviseSession(session.token, (present) => ({ ...present, server: { serverId, epoch } }));
  }
  connection.setState({ status: 'online', health });
  return health;
}

/** Keeps `connection` up to date until the returned function is called. */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setInterval>;
  const check = (): void => void checkHealth();
  const pace = (): void => {
    clearInterval(timer);
    timer = setInterval(check, CHECK_EVERY[connection.getState().status]);
  };
  const stopPacing = connection.subscribe((now, before) => now.status !== before.status && pace());
  const stopListening = onNetworkHint(check);
  pace();
  check();
  return () => {
    clearInterval(timer);
    stopPacing();
    stopListening();
  };
}
