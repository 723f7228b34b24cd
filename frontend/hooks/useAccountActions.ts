import type { EmailedSecret, PasswordChange } from '@equestrian/core/api/accounts';
import { changePassword, emailProofLink, proveEmail, refreshMe } from '../services/account';
import { signOut } from '../services/signOut';
import { showToast } from '../store/toast';
import { useRead } from './useRead';
import { useSession } from './useSession';
import { useWrite, type Write } from './useWrite';

/** Keeps the session's copy of the account and its memberships as fresh as any other read. */
export function useMeRefresh(): void {
  const { kind, token } = useSession();
  useRead(['me'], () => refreshMe(token), { enabled: kind === 'account' });
}

export const useProofEmail = (): Write<void> =>
  useWrite(emailProofLink, { success: 'We have emailed you a new link and code.' });
export const useProveEmail = (): Write<EmailedSecret> => useWrite(proveEmail);
export const useChangePassword = (): Write<PasswordChange> => useWrite(changePassword, { success: 'Password saved.' });

export function leave(): void {
  signOut().catch(() => showToast('This device could not sign you out. Try again.', 'error'));
}
