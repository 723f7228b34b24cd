import type { Page } from '@equestrian/core/api/common';
import type { Club, SiteSession, SiteSessionRequest } from '@equestrian/core/api/sites';
import { onOrigin } from '@equestrian/core/sites/links';
import { SERVER_URL } from '../platform/serverAddress';
import { api } from './client';

export const searchClubs = (q: string): Promise<Page<Club>> => api.get('/clubs', { q: q || undefined, limit: 60 });
export const fetchClub = (slug: string): Promise<Club> => api.get(`/clubs/${encodeURIComponent(slug)}`);
export const askToJoin = (orgId: string): Promise<Club> => api.post(`/sites/${orgId}/join`);

export async function startSiteSession(wanted: SiteSessionRequest): Promise<SiteSession> {
  const { id, url } = await api.post<SiteSession>('/sites/session', wanted);
  return { id, url: onOrigin(url, SERVER_URL) };
}

export const endSiteSession = (id: string): Promise<void> => api.delete(`/sites/session/${id}`);
