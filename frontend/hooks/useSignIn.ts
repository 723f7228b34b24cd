import type {
  EmailedSecret,
  EmailRequest,
  PasswordReset,
  PasswordSignIn,
  Registration,
  TabletSignIn,
} from '@equestrian/core/api/accounts';
import { loadDeferred } from '../loadDeferred';
import { pendingLink } from '../services/pendingLink';
import {
  emailResetLink,
  emailSignInLink,
  register,
  resetPassword,
  signInByEmail,
  signInTablet,
  signInWithPassword,
} from '../services/signIn';
import { useWrite, type Write } from './useWrite';

/** The email may be opened on another device, so it carries the link that is waiting here. */
async function withPendingLink({ email }: EmailRequest): Promise<EmailRequest> {
  const { AppPath } = await loadDeferred();
  return { email, next: AppPath.safeParse(await pendingLink()).data };
}

export const usePasswordSignIn = (): Write<PasswordSignIn> => useWrite(signInWithPassword);
export const useRegister = (): Write<Registration> => useWrite(register);
export const useEmailSignIn = (): Write<EmailedSecret> => useWrite(signInByEmail);
export const useResetPassword = (): Write<PasswordReset> => useWrite(resetPassword);
export const useTabletSignIn = (): Write<TabletSignIn> => useWrite(signInTablet);

export const useSignInEmail = (): Write<EmailRequest> =>
  useWrite((to: EmailRequest) => withPendingLink(to).then(emailSignInLink));
export const useResetEmail = (): Write<EmailRequest> =>
  useWrite((to: EmailRequest) => withPendingLink(to).then(emailResetLink));
