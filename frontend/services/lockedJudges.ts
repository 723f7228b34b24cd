import AsyncStorage from '@react-native-async-storage/async-storage';
import { secrets } from '../platform/secrets';
import type { Session } from './sessionStorage';

/** A judge who can return to this device with a PIN. */
export interface LockedJudge {
  id: string;
  /** What the PIN opens. The sender uses its token meanwhile. */
  session: Exclude<Session, { kind: 'account' }>;
  salt: string;
  pinHash: string;
  triesLeft: number;
}

const IDS = 'lock.ids';
// One each, because a keychain entry holds only about 2 kB.
const keyOf = (id: string): string => `lock.judge.${id}`;

const readIds = async (): Promise<string[]> => JSON.parse((await AsyncStorage.getItem(IDS)) ?? '[]');
const writeIds = (ids: string[]): Promise<void> => AsyncStorage.setItem(IDS, JSON.stringify(ids));

/** The same for every session of one judge, so that signing in again replaces their PIN. */
export const lockIdOf = (session: Session): string =>
  session.kind === 'tablet' ? `${session.event.id}.${session.judge?.id ?? 'whole'}` : session.user.id;

export const lockedJudges = {
  get: async (id: string): Promise<LockedJudge | null> => JSON.parse((await secrets.getItem(keyOf(id))) ?? 'null'),

  async all(): Promise<LockedJudge[]> {
    return (await Promise.all((await readIds()).map(lockedJudges.get))).filter((judge) => judge !== null);
  },

  async put(judge: LockedJudge): Promise<void> {
    const ids = await readIds();
    if (!ids.includes(judge.id)) await writeIds([...ids, judge.id]);
    await secrets.setItem(keyOf(judge.id), JSON.stringify(judge));
  },

  async remove(id: string): Promise<void> {
    await secrets.removeItem(keyOf(id));
    await writeIds((await readIds()).filter((other) => other !== id));
  },
};

/** The PIN chosen for this very session, and not for an earlier one of the same judge. */
export async function lockOf(session: Session): Promise<LockedJudge | null> {
  const judge = await lockedJudges.get(lockIdOf(session));
  return judge?.session.token === session.token ? judge : null;
}
