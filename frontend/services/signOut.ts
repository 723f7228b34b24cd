import { secrets } from '../platform/secrets';
import { api } from './client';
import { Refusal } from './errors';
import { lockedJudges, lockIdOf } from './lockedJudges';
import { currentSession, endSession } from './session';

const UNREVOKED = 'session.unrevoked';

const unrevokedTokens = async (): Promise<string[]> => JSON.parse((await secrets.getItem(UNREVOKED)) ?? '[]');
const keepUnrevoked = (tokens: string[]): Promise<void> =>
  tokens.length > 0 ? secrets.setItem(UNREVOKED, JSON.stringify(tokens)) : secrets.removeItem(UNREVOKED);

/** Tells the server about sign-outs that it has not heard of. Those it cannot hear now wait for the next call. */
export async function revokeOldTokens(): Promise<void> {
  for (const token of await unrevokedTokens()) {
    const isRevoked = await api.post('/auth/logout', {}, { token }).then(
      () => true,
      (error: unknown) => error instanceof Refusal && error.status === 401,
    );
    if (!isRevoked) return;
    await keepUnrevoked((await unrevokedTokens()).filter((other) => other !== token));
  }
}

/** Ends a session that this device no longer needs, now or when the server is next reached. */
export async function revokeToken(token: string): Promise<void> {
  await keepUnrevoked([...(await unrevokedTokens()), token]);
  void revokeOldTokens();
}

/** Works with no network. It takes away the judge's PIN, and leaves judging sheets where they are. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  const locked = await lockedJudges.get(lockIdOf(session));
  await keepUnrevoked([...new Set([...(await unrevokedTokens()), session.token, (locked?.session ?? session).token])]);
  if (locked) await lockedJudges.remove(locked.id);
  await endSession({ expired: false });
  void revokeOldTokens();
}
