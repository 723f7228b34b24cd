import type { Health } from '@equestrian/core/api/common';
import { createStore } from 'zustand/vanilla';

export interface Connection {
  status: 'checking' | 'online' | 'offline';
  /** The server's last answer since the app opened. */
  health: Health | null;
}

export const connection = createStore<Connection>(() => ({ status: 'checking', health: null }));

/** Calls back whenever the server is reached after not being, which includes the first time. */
export function onReconnect(listener: () => void): () => void {
  return connection.subscribe((now, before) => {
    if (now.status === 'online' && before.status !== 'online') listener();
  });
}
