import type { ListedTest, NewTest } from '@equestrian/core/api/tests';
import { createTest, fetchTests, reviseTest } from '../services/tests';
import { useRead, type Read } from './useRead';
import { useWrite, type Write } from './useWrite';

export const useTests = (orgId: string): Read<ListedTest[]> => useRead(['tests', orgId], () => fetchTests(orgId));

/** Creates a test, or revises the one with `id`. */
export const useSaveTest = (orgId: string, id?: string): Write<NewTest, ListedTest> =>
  useWrite((test: NewTest) => (id ? reviseTest(id, test) : createTest(orgId, test)), { success: 'Test saved.' });
