import type { EntryChange, ListedEntry } from '@equestrian/core/api/entries';
import type { EventChange, ListedEvent, NewClass, NewEvent, ShowClass, ShowEvent } from '@equestrian/core/api/events';
import type { Flag, FlagDecision } from '@equestrian/core/api/flags';
import type { JudgeDetails, ListedJudge, TabletCode } from '@equestrian/core/api/judges';
import type { ClassProgress, ClassResults, PublishRequest } from '@equestrian/core/api/results';
import { api } from './client';

export const fetchOrganisationEvents = (orgId: string): Promise<ListedEvent[]> =>
  api.list(`/organisations/${orgId}/events`);
export const createEvent = (event: NewEvent): Promise<ShowEvent> => api.post('/events', event);
export const changeEvent = (id: string, change: EventChange): Promise<ShowEvent> => api.patch(`/events/${id}`, change);

export const createClass = (eventId: string, details: NewClass): Promise<ShowClass> =>
  api.post(`/events/${eventId}/classes`, details);
export const changeClass = (id: string, details: NewClass): Promise<ShowClass> => api.patch(`/classes/${id}`, details);
export const deleteClass = (id: string): Promise<void> => api.delete(`/classes/${id}`);

export const fetchStartList = (eventId: string): Promise<ListedEntry[]> => api.list(`/events/${eventId}/entries`);
export const changeEntry = (id: string, change: EntryChange): Promise<ListedEntry> =>
  api.patch(`/entries/${id}`, change);

const judgesOf = (eventId: string): string => `/events/${eventId}/judges`;

export const fetchJudges = (eventId: string): Promise<ListedJudge[]> => api.list(judgesOf(eventId));
export const addJudge = (eventId: string, details: JudgeDetails): Promise<ListedJudge> =>
  api.post(judgesOf(eventId), details);
export const changeJudge = (eventId: string, id: string, details: JudgeDetails): Promise<ListedJudge> =>
  api.put(`${judgesOf(eventId)}/${id}`, details);
export const removeJudge = (eventId: string, id: string): Promise<void> => api.delete(`${judgesOf(eventId)}/${id}`);
export const issueTabletCode = (eventId: string, id: string): Promise<TabletCode> =>
  api.post(`${judgesOf(eventId)}/${id}/code`);

export const fetchProgress = (eventId: string): Promise<ClassProgress[]> => api.list(`/events/${eventId}/progress`);
export const fetchLiveResults = (classId: string): Promise<ClassResults> => api.get(`/classes/${classId}/results`);
export const publishResults = (request: PublishRequest): Promise<ClassResults> => api.post('/results/publish', request);
export const fetchFlags = (eventId: string): Promise<Flag[]> => api.list(`/events/${eventId}/flags`);
export const settleFlag = (id: string, decision: FlagDecision): Promise<void> =>
  api.post(`/flags/${id}/settle`, decision);
