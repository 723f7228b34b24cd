import { plural } from '@equestrian/core/text/plural';
import { useSyncState } from '../../hooks/judging/useSender';
import { leave } from '../../hooks/useAccountActions';
import { useIsOffline } from '../../hooks/useConnection';
import { useSession } from '../../hooks/useSession';
import { confirm } from '../../store/confirm';

/** Signs out, asking first when getting back in, or getting sheets sent, would be hard. */
export function useSignOut(): (beforeLeaving?: () => void) => Promise<void> {
  const { kind } = useSession();
  const { waiting } = useSyncState();
  const isOffline = useIsOffline();
  const message = [
    waiting > 0 && `${plural(waiting, 'sheet')} will stay on this device, unsent, until the judge signs in again.`,
    kind === 'tablet' && 'You will need a new tablet code from the event office.',
    isOffline && 'You cannot sign in again until you are back online.',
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
