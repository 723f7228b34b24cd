import type { EmailedSecret, Me, PasswordChange, User } from '@equestrian/core/api/accounts';
import { api, request } from './client';
import { reviseSession } from './session';

/** Fetches the account and its memberships into the cached session. */
export async function refreshMe(token: string): Promise<Me> {
  const me = await request<Me>({ url: '/me', token });
  await reviseSession(token, (session) => ({ ...session, ...me }));
  return me;
}

export const emailProofLink = (): Promise<void> => api.post('/auth/proof');
export const proveEmail = (secret: EmailedSecret): Promise<User> => api.post('/auth/proof/confirm', secret);
export const changePassword = (change: PasswordChange): Promise<void> => api.post('/auth/password', change);
