import { useEffect } from 'react';
import { onReconnect } from '../services/connection';
import { watchConnection } from '../services/health';
import { revokeOldTokens } from '../services/signOut';

/** Runs for the life of the app, signed in or not. */
export function useUpkeep(): void {
  useEffect(() => onReconnect(() => void revokeOldTokens()), []);
  useEffect(() => watchConnection(), []);
}
