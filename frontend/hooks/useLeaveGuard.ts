import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { warnBeforeClosing } from '../platform/closeWarning';
import { confirm, DISCARD } from '../store/confirm';

/** Asks before a page with unsaved work is left or its tab is closed. After a save, leave through the function returned. */
export function useLeaveGuard(unsaved: boolean): (leave: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (isSaved.current || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });
  useEffect(() => warnBeforeClosing(() => unsaved), [unsaved]);
  return (leave) => {
    isSaved.current = true;
    leave();
  };
}
