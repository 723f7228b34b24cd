import type { ListedTest } from '@equestrian/core/api/tests';
import { api } from './client';

export const fetchTests = (orgId: string): Promise<ListedTest[]> => api.list(`/organisations/${orgId}/tests`);
