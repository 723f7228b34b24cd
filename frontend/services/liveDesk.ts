import type { EventTablet, LiveArena } from '@equestrian/core/api/desk';
import type { ListedJudge, Replacement } from '@equestrian/core/api/judges';
import type { ClassEditions, RescoreReport, SheetChange, SheetHistory } from '@equestrian/core/api/sheetHistory';
import { api } from './client';

export const fetchArena = (eventId: string, arena: string): Promise<LiveArena> =>
  api.get(`/events/${eventId}/desk?arena=${encodeURIComponent(arena)}`);

export const fetchTablets = (eventId: string): Promise<EventTablet[]> => api.list(`/events/${eventId}/tablets`);
export const revokeTablet = (eventId: string, id: string): Promise<void> =>
  api.delete(`/events/${eventId}/tablets/${id}`);
export const replaceJudge = (eventId: string, id: string, replacement: Replacement): Promise<ListedJudge> =>
  api.post(`/events/${eventId}/judges/${id}/replace`, replacement);

export const fetchSheetHistory = (sheetId: string): Promise<SheetHistory> => api.get(`/sheets/${sheetId}`);
export const changeSheet = (sheetId: string, change: SheetChange): Promise<void> =>
  api.post(`/sheets/${sheetId}/changes`, change);

export const fetchEditions = (classId: string): Promise<ClassEditions> => api.get(`/classes/${classId}/editions`);
export const rescoreClass = (classId: string, testId: string): Promise<RescoreReport> =>
  api.post(`/classes/${classId}/rescore`, { testId });
