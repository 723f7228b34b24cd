import type { ClassResults } from '@equestrian/core/api/results';
import { fetchPublishedResults } from '../services/riding';
import { useRead, type Read } from './useRead';

export const usePublishedResults = (classId: string): Read<ClassResults> =>
  useRead(['published-results', classId], () => fetchPublishedResults(classId));
