import { plural } from '@equestrian/core/text/plural';
import { useOwnFolders } from '../../hooks/judging/useOwnFolders';
import { useSyncState } from '../../hooks/judging/useSender';
import { leave } from '../../hooks/useAccountActions';
import { useIsOffline } from '../../hooks/useConnection';
import { useSession } from '../../hooks/useSession';
import { confirm } from '../../store/confirm';

/** Signs out, asking first when getting back in, or getting sheets sent, would be hard. */
export function useSignOut(): (beforeLeaving?: () => void) => Promise<void> {
  const { kind } = useSession();
  const { waiting, refused } = useSyncState();
  const sheets = useOwnFolders().flatMap((folder) => folder.sheets);
  const unsent = waiting + refused;
  const drafts = sheets.filter(({ status, amending }) => status === 'draft' || amending).length;
  const isOffline = useIsOffline();
  const message = [
    unsent > 0 && `${plural(unsent, 'sheet')} will stay on this device, unsent, until the judge signs in again.`,
    drafts > 0 && `${plural(drafts, 'unfinished sheet')} will be kept here.`,
    kind === 'tablet' && 'You will need a new tablet code from the event office.',
    isOffline && 'You cannot sign in again until you are back online.',
    sheets.length > 0 && kind !== 'account' && 'To share the tablet and come back with a PIN, lock it instead.',
  ]
    .filter(Boolean)
    .join(' ');
  const question = {
    title: 'Sign out?',
    message,
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
    danger: true,
  };
  return async (beforeLeaving) => {
    if (message && !(await confirm(question))) return;
    beforeLeaving?.();
    leave();
  };
}
