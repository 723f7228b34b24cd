import type { TabletSession } from '@equestrian/core/api/accounts';
import type { AssignedEvent } from '@equestrian/core/api/judges';
import { api } from './client';

export const fetchAssignedEvents = (): Promise<AssignedEvent[]> => api.list('/judging/events');

export const startWholeEventSession = (eventId: string): Promise<TabletSession> =>
  api.post(`/events/${eventId}/tablet`);
