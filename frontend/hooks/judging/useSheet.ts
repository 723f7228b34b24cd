import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { SheetView } from '../../offline/sheets/view';
import type { SheetRef } from '../../offline/storage/keys';
import { holdSession } from '../../services/session';
import { judging } from './engine';

/** Null until storage has been read (see `useStorageState`), and when the sheet is not on this device. */
export function useSheet({ folderId, sheetId }: SheetRef): SheetView | null {
  const watch = useCallback(
    (listener: () => void) => {
      void judging.store.open();
      return judging.store.watchSheet({ folderId, sheetId }, listener);
    },
    [folderId, sheetId],
  );
  return useSyncExternalStore(watch, () => judging.store.sheet({ folderId, sheetId }));
}

/** For the screen that marks a sheet: a 401 waits until it is left. */
export function useOpenSheet(ref: SheetRef): SheetView | null {
  useEffect(() => holdSession(), []);
  return useSheet(ref);
}
