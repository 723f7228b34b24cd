import { useEffect } from 'react';
import { useSender } from '../hooks/judging/useSender';
import { useMeRefresh } from '../hooks/useAccountActions';
import { prepareOfflineStart } from '../platform/shell';

/** Work that goes on for as long as someone is signed in, whatever the screen. */
export function Background(): null {
  useMeRefresh();
  useSender();
  useEffect(() => prepareOfflineStart(), []);
  return null;
}
