import type { OwnEntry } from '@equestrian/core/api/entries';
import { fetchEntry, fetchOwnEntries } from '../services/riding';
import { useRead, type Read } from './useRead';

export const useOwnEntries = (): Read<OwnEntry[]> => useRead(['own-entries'], fetchOwnEntries);

/** Uses the list's copy when that is newer, so that a rider with no signal still has their latest time and number. */
export function useEntry(id: string): Read<OwnEntry> {
  const list = useOwnEntries();
  const own = useRead(['entry', id], () => fetchEntry(id));
  const listed = list.data?.find((entry) => entry.id === id);
  return listed && list.dataUpdatedAt > own.dataUpdatedAt
    ? ({ ...own, data: listed, error: null } as Read<OwnEntry>)
    : own;
}
