import type { Me, TabletSession } from '@equestrian/core/api/accounts';
import type { ServerIdentity } from '@equestrian/core/api/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { secrets } from '../platform/secrets';

export type Session = { token: string; server: ServerIdentity } & (
  | ({ kind: 'account' } & Me)
  | ({ kind: 'tablet' } & TabletSession)
  /** An account reopened by a PIN on a shared tablet, for judging only. */
  | { kind: 'pin'; user: Pick<Me['user'], 'id' | 'name'> }
);

const TOKEN = 'session.token';
// Kept apart from the token, because a keychain entry holds only about 2 kB.
const IDENTITY = 'session.identity';

/** Throws when storage cannot be read, which is not the same as being signed out. */
export async function readStoredSession(): Promise<Session | null> {
  const [token, identity] = await Promise.all([secrets.getItem(TOKEN), AsyncStorage.getItem(IDENTITY)]);
  return token && identity ? { ...JSON.parse(identity), token } : null;
}

/** The token goes last, so that an interrupted write never pairs one person's token with another's name. */
export async function storeSession({ token, ...identity }: Session): Promise<void> {
  await secrets.removeItem(TOKEN);
  await AsyncStorage.setItem(IDENTITY, JSON.stringify(identity));
  await secrets.setItem(TOKEN, token);
}

// Another browser tab may have signed in since, and its session is not ours to change.
const isStored = async (token: string): Promise<boolean> => (await secrets.getItem(TOKEN)) === token;

export async function storeIdentity({ token, ...identity }: Session): Promise<void> {
  if (await isStored(token)) await AsyncStorage.setItem(IDENTITY, JSON.stringify(identity));
}

export async function eraseSession(token: string): Promise<void> {
  if (!(await isStored(token))) return;
  await secrets.removeItem(TOKEN);
  await AsyncStorage.removeItem(IDENTITY);
}
