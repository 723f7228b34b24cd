import type { Flag, FlagDecision } from '@equestrian/core/api/flags';
import type { ClassProgress, ClassResults, PublishRequest } from '@equestrian/core/api/results';
import { fetchFlags, fetchLiveResults, fetchProgress, publishResults, settleFlag } from '../../services/organising';
import { useRead, type Read } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export const useProgress = (eventId: string): Read<ClassProgress[]> =>
  useRead(['progress', eventId], () => fetchProgress(eventId));

export const useLiveResults = (classId: string): Read<ClassResults> =>
  useRead(['live-results', classId], () => fetchLiveResults(classId));

export const useFlags = (eventId: string): Read<Flag[]> => useRead(['flags', eventId], () => fetchFlags(eventId));

export const useSettleFlag = (id: string): Write<FlagDecision> =>
  useWrite((decision: FlagDecision) => settleFlag(id, decision));

export const usePublish = (): Write<PublishRequest> => useWrite(publishResults);
