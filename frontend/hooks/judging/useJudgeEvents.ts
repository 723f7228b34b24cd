import type { ShowEvent } from '@equestrian/core/api/events';
import type { AssignedEvent } from '@equestrian/core/api/judges';
import { calendarDay } from '@equestrian/core/time/zones';
import type { OwnFolder } from '../../offline/sheets/runningOrder';
import { fetchAssignedEvents } from '../../services/assignments';
import { useRead, type Read } from '../useRead';
import { useOwnFolders } from './useOwnFolders';

export interface JudgeEvent {
  event: ShowEvent;
  /** What the server last said; missing when only the download is known. */
  assigned?: AssignedEvent;
  folder?: OwnFolder;
}

export const isOver = ({ endDate, timezone }: ShowEvent): boolean => endDate < calendarDay(new Date(), timezone);

/** Assigned and downloaded events together, so that a download is listed with no network and no cached list. */
export function useJudgeEvents(): { events: JudgeEvent[]; read: Read<AssignedEvent[]> } {
  const read = useRead(['judging', 'events'], fetchAssignedEvents);
  const folders = useOwnFolders();
  const known: ShowEvent[] = [...folders.map(({ event }) => event), ...(read.data ?? [])];
  const events = [...new Map(known.map((event) => [event.id, event])).values()]
    .sort((a, b) => a.startDate.localeCompare(b.startDate))
    .map((event) => ({
      event,
      assigned: read.data?.find(({ id }) => id === event.id),
      folder: folders.find(({ eventId }) => eventId === event.id),
    }));
  return { events, read };
}
