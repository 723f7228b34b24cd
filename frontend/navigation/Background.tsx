import { useEffect, type ReactNode } from 'react';
import { useStorageState } from '../hooks/judging/useFolders';
import { useFreshDownloads } from '../hooks/judging/useFreshDownloads';
import { useDeviceWatch } from '../hooks/judging/useReadiness';
import { useSender } from '../hooks/judging/useSender';
import { useLockAcrossTabs } from '../hooks/judging/useTabletLock';
import { useMeRefresh } from '../hooks/useAccountActions';
import { useAfterPaint } from '../hooks/useAfterPaint';
import { usePush } from '../hooks/usePush';
import { useUnsentPosts } from '../hooks/website/useDraft';
import { prepareOfflineStart } from '../platform/shell';
import { useGo } from './useGo';

/** Work that goes on for as long as someone is signed in, whatever the screen. It lets the first screen go first. */
export function Background(): ReactNode {
  return useAfterPaint(useStorageState().phase !== 'opening') && <Duties />;
}

function Duties(): null {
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
