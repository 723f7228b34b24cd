import type { EventWithClasses, ListedEvent } from '@equestrian/core/api/events';
import { fetchEvent, fetchOpenEvents } from '../services/riding';
import { useRead, type Read } from './useRead';

export const useOpenEvents = (search: string): Read<ListedEvent[]> =>
  useRead(['open-events', search], () => fetchOpenEvents(search), { keepPrevious: true });

export const useEvent = (id: string): Read<EventWithClasses> => useRead(['event', id], () => fetchEvent(id));
