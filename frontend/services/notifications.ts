import type { Notices } from '@equestrian/core/api/notifications';
import { api } from './client';

export const fetchNotices = (): Promise<Notices> => api.get('/notifications');
export const markNoticesRead = (ids: string[]): Promise<void> => api.post('/notifications/read', { ids });
