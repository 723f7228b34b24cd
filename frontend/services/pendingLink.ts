import { HOUR } from '@equestrian/core/time/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'link.pending';
const LIFETIME = HOUR;

/** Stored, because signing in can mean leaving for the mail app and coming back to a fresh start. */
export const rememberLink = (path: string): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify({ path, until: Date.now() + LIFETIME }));

export async function pendingLink(): Promise<string | null> {
  const link: { path: string; until: number } | null = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
  return link && link.until > Date.now() ? link.path : null;
}

export const forgetLink = (): Promise<void> => AsyncStorage.removeItem(KEY);
