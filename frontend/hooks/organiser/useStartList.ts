import type { EntryChange, ListedEntry } from '@equestrian/core/api/entries';
import { changeEntry, fetchStartList } from '../../services/organising';
import { useRead, type Read } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export const useStartList = (eventId: string): Read<ListedEntry[]> =>
  useRead(['start-list', eventId], () => fetchStartList(eventId));

export const useChangeEntry = (id: string): Write<EntryChange> =>
  useWrite((change: EntryChange) => changeEntry(id, change));
