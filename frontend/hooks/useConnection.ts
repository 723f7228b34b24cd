import { useStore } from 'zustand';
import { connection } from '../services/connection';
import { checkHealth } from '../services/health';

export const useIsOffline = (): boolean => useStore(connection, ({ status }) => status === 'offline');
export const useIsDemo = (): boolean => useStore(connection, ({ health }) => health?.demo === true);

/** False only when the server has said that it has no mail server. */
export const useSendsMail = (): boolean => useStore(connection, ({ health }) => health?.sendsMail !== false);

export const checkConnection = (): void => void checkHealth();
