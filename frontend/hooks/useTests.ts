import type { ListedTest } from '@equestrian/core/api/tests';
import { fetchTests } from '../services/tests';
import { useRead, type Read } from './useRead';

export const useTests = (orgId: string): Read<ListedTest[]> => useRead(['tests', orgId], () => fetchTests(orgId));
