import type {
  EmailedSecret,
  EmailRequest,
  Me,
  PasswordReset,
  PasswordSignIn,
  Registration,
  SignedIn,
  TabletSession,
  TabletSignIn,
} from '@equestrian/core/api/accounts';
import type { ServerIdentity } from '@equestrian/core/api/common';
import { api, request } from './client';
import { Unreachable } from './errors';
import { checkHealth } from './health';
import { rememberLink } from './pendingLink';
import { beginSession } from './session';

/** Asked first, so that a single-use code is not spent on a sign-in that cannot be finished. */
async function serverIdentity(): Promise<ServerIdentity> {
  const health = await checkHealth();
  if (!health) throw new Unreachable();
  return { serverId: health.serverId, epoch: health.epoch };
}

async function signInAt(url: string, body: object): Promise<void> {
  const server = await serverIdentity();
  const { token, user, next } = await api.post<SignedIn>(url, body);
  // The signed-in app asks again, so losing this reply must not lose the sign-in.
  const me = await request<Me>({ url: '/me', token }).catch(() => ({ user, memberships: [] }));
  if (next) await rememberLink(next);
  await beginSession({ kind: 'account', token, server, ...me });
}

export const signInWithPassword = (details: PasswordSignIn): Promise<void> => signInAt('/auth/login', details);
export const register = (details: Registration): Promise<void> => signInAt('/auth/register', details);
export const signInByEmail = (secret: EmailedSecret): Promise<void> => signInAt('/auth/magic/confirm', secret);
export const resetPassword = (reset: PasswordReset): Promise<void> => signInAt('/auth/reset/confirm', reset);

export const emailSignInLink = (to: EmailRequest): Promise<void> => api.post('/auth/magic', to);
export const emailResetLink = (to: EmailRequest): Promise<void> => api.post('/auth/reset', to);

export async function signInTablet(code: TabletSignIn): Promise<void> {
  const server = await serverIdentity();
  const tablet = await api.post<TabletSession>('/auth/tablet', code);
  await beginSession({ kind: 'tablet', server, ...tablet });
}
