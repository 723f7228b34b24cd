import { useEffect } from 'react';
import { useFreshDownloads } from '../hooks/judging/useFreshDownloads';
import { useDeviceWatch } from '../hooks/judging/useReadiness';
import { useSender } from '../hooks/judging/useSender';
import { useLockAcrossTabs } from '../hooks/judging/useTabletLock';
import { useMeRefresh } from '../hooks/useAccountActions';
import { usePush } from '../hooks/usePush';
import { useUnsentPosts } from '../hooks/website/useDraft';
import { prepareOfflineStart } from '../platform/shell';
import { useGo } from './useGo';

/** Work that goes on for as long as someone is signed in, whatever the screen. */
export function Background(): null {
  useMeRefresh();
  useSender();
  useFreshDownloads();
  useDeviceWatch();
  useLockAcrossTabs();
  useUnsentPosts();
  usePush(useGo().path);
  useEffect(() => prepareOfflineStart(), []);
  return null;
}
