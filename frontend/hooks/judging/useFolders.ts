import { useSyncExternalStore } from 'react';
import type { Folder } from '../../offline/sheets/folder';
import type { StorageState } from '../../offline/sheetStore';
import { scopeOf } from '../../offline/storage/keys';
import { judging } from './engine';

export function watchOverview(listener: () => void): () => void {
  void judging.store.open();
  return judging.store.watchOverview(listener);
}

export const useStorageState = (): StorageState => useSyncExternalStore(watchOverview, () => judging.store.state());

/** Every downloaded event on the device, whoever it belongs to. */
export const useFolders = (): Folder[] => useSyncExternalStore(watchOverview, () => judging.store.folders());

export const useFolder = (folderId: string): Folder | null =>
  useSyncExternalStore(watchOverview, () => judging.store.folder(folderId));

/** Whether there may be sheets to export, which can outlive their event's download. */
export const useHoldsEvents = (): boolean =>
  useSyncExternalStore(watchOverview, () => {
    const { store } = judging;
    const isHeld = store.folders().length > 0 || store.state().unreadable > 0;
    return isHeld || store.records.values().some(({ folderId }) => scopeOf(folderId));
  });
