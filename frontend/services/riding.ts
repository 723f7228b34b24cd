import type { OwnEntry } from '@equestrian/core/api/entries';
import type { EventWithClasses, ListedEvent } from '@equestrian/core/api/events';
import type { ClassResults } from '@equestrian/core/api/results';
import type { ScoreSheet } from '@equestrian/core/api/scoreSheets';
import { api } from './client';

// These ids come from links, which anyone can write.
const segment = encodeURIComponent;

export const fetchOpenEvents = (q: string): Promise<ListedEvent[]> => api.list('/events', { q: q || undefined });
export const fetchEvent = (id: string): Promise<EventWithClasses> => api.get(`/events/${segment(id)}`);
export const fetchOwnEntries = (): Promise<OwnEntry[]> => api.list('/me/entries');
export const fetchEntry = (id: string): Promise<OwnEntry> => api.get(`/entries/${segment(id)}`);
export const fetchScoreSheet = (id: string): Promise<ScoreSheet> => api.get(`/entries/${segment(id)}/score-sheet`);

export const fetchPublishedResults = (classId: string): Promise<ClassResults> =>
  api.get(`/classes/${segment(classId)}/results`, { published: true });
