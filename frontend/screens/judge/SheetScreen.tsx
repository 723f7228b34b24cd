import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Page } from '../../components/layout/Page';
import { Sheet } from '../../components/sheet/Sheet';
import { judging } from '../../hooks/judging/engine';
import { useStorageState } from '../../hooks/judging/useFolders';
import { useOwnFolder } from '../../hooks/judging/useOwnFolders';
import { useHoldSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';
import { PRACTICE } from '../../offline/storage/keys';

const NOT_HERE = 'This sheet is not on this device. Download the event, or open a spare sheet.';
const NO_STORAGE =
  'This device’s storage cannot be read just now. Nothing has been erased, and it is being tried again.';

export function SheetScreen({ params: { folderId, sheetId } }: ScreenProps<'Sheet'>): ReactNode {
  useHoldSession();
  const go = useGo();
  const { phase } = useStorageState();
  const folder = useOwnFolder(folderId);
  const watch = useCallback(
    (listener: () => void) => judging.store.watchSheet({ folderId, sheetId }, listener),
    [folderId, sheetId],
  );
  // Only the reason is selected, so that a mark does not draw the whole screen again.
  const whyNot = useSyncExternalStore(watch, () => {
    const sheet = judging.store.sheet({ folderId, sheetId });
    return sheet?.test && sheet.status !== 'unreadable' ? null : (sheet?.message ?? NOT_HERE);
  });

  if (phase === 'opening') return null;
  const problem = phase === 'failed' ? NO_STORAGE : folder || folderId === PRACTICE.folderId ? whyNot : NOT_HERE;
  if (!problem) return <Sheet folder={folder} folderId={folderId} sheetId={sheetId} />;
  return (
    <Page title="Judge sheet" narrow>
      <EmptyState
        icon="assignment-late"
        tone="warning"
        title="This sheet cannot be opened"
        message={problem}
        action={{ label: 'Judge home', onPress: () => go.home('judge') }}
      />
    </Page>
  );
}
