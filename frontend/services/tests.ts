import type { ListedTest, NewTest } from '@equestrian/core/api/tests';
import { api } from './client';

export const fetchTests = (orgId: string): Promise<ListedTest[]> => api.list(`/organisations/${orgId}/tests`);

export const createTest = (orgId: string, test: NewTest): Promise<ListedTest> =>
  api.post(`/organisations/${orgId}/tests`, test);

export const reviseTest = (id: string, test: NewTest): Promise<ListedTest> => api.put(`/tests/${id}`, test);
