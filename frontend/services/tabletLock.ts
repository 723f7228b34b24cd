import { plural } from '@equestrian/core/text/plural';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { randomId } from '../platform/randomId';
import { lockedJudges, lockIdOf, lockOf, type LockedJudge } from './lockedJudges';
import { beginSession, currentSession, endSession, sessionState } from './session';
import { readStoredSession, type Session } from './sessionStorage';
import { revokeToken } from './signOut';

export const PIN_TRIES = 10;
// Few, for a phone's JavaScript engine. No count would protect four digits: the limit on tries does that.
const HASH_ROUNDS = 2000;

export const PIN_SPENT =
  'This PIN has stopped working after too many tries. Sign in again, or ask the event office for a new tablet code. Your sheets are safe on this device.';

const hashOf = async (pin: string, salt: string): Promise<string> =>
  bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: HASH_ROUNDS }));

/** A PIN is short and often shared with a penciller, so it opens judging and nothing else of an account. */
function openedByPin(session: Session): LockedJudge['session'] {
  if (session.kind !== 'account') return session;
  const { token, server, user } = session;
  return { kind: 'pin', token, server, user: { id: user.id, name: user.name } };
}

/** Locks if this session has a PIN, and says whether it did. */
export async function lockWithKnownPin(session: Session): Promise<boolean> {
  if (!(await lockOf(session))?.triesLeft) return false;
  await endSession({ expired: false });
  return true;
}

export async function lockWithNewPin(session: Session, pin: string): Promise<void> {
  const [id, salt] = [lockIdOf(session), randomId()];
  const replaced = (await lockedJudges.get(id))?.session.token;
  const pinHash = await hashOf(pin, salt);
  await lockedJudges.put({ id, session: openedByPin(session), salt, pinHash, triesLeft: PIN_TRIES });
  if (replaced && replaced !== session.token) await revokeToken(replaced);
  await endSession({ expired: false });
}

/** Needs no network. Rejects with a message for the judge. */
export async function unlock(id: string, pin: string): Promise<void> {
  const judge = await lockedJudges.get(id);
  if (!judge) throw new Error('That judge has signed out of this device.');
  if (judge.triesLeft === 0) throw new Error(PIN_SPENT);
  // Counted before it is checked, so that killing the app gives no try back.
  const triesLeft = judge.triesLeft - 1;
  await lockedJudges.put({ ...judge, triesLeft });
  if ((await hashOf(pin, judge.salt)) !== judge.pinHash)
    throw new Error(triesLeft ? `That is not the PIN. ${plural(triesLeft, 'try', 'tries')} left.` : PIN_SPENT);
  await lockedJudges.put({ ...judge, triesLeft: PIN_TRIES });
  await beginSession(judge.session);
}

/** Locks this browser tab too when another has locked the same session. */
export async function followOtherTabs(): Promise<void> {
  const session = currentSession();
  if (!session || !(await lockOf(session))) return;
  const stored = await readStoredSession();
  const isStillOpen = stored?.token === session.token && stored.kind === session.kind;
  if (!isStillOpen && currentSession()?.token === session.token) sessionState.setState({ session: null });
}
