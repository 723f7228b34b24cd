import type { OwnEntry } from '@equestrian/core/api/entries';
import type { ScoreSheet } from '@equestrian/core/api/scoreSheets';
import { fetchEntry, fetchOwnEntries, fetchScoreSheet } from '../services/riding';
import { useRead, type Read } from './useRead';

export const useOwnEntries = (): Read<OwnEntry[]> => useRead(['own-entries'], fetchOwnEntries);

export const useScoreSheet = (id: string): Read<ScoreSheet> => useRead(['score-sheet', id], () => fetchScoreSheet(id));

/** Uses the list's copy when that is newer, so that a rider with no signal still has their latest time and number. */
export function useEntry(id: string): Read<OwnEntry> {
  const list = useOwnEntries();
  const own = useRead(['entry', id], () => fetchEntry(id));
  const listed = list.data?.find((entry) => entry.id === id);
  return listed && list.dataUpdatedAt > own.dataUpdatedAt
    ? ({ ...own, data: listed, error: null } as Read<OwnEntry>)
    : own;
}
