import type { JudgeDetails, ListedJudge, TabletCode } from '@equestrian/core/api/judges';
import { addJudge, changeJudge, fetchJudges, issueTabletCode, removeJudge } from '../../services/organising';
import { useRead, type Read } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export const useJudges = (eventId: string): Read<ListedJudge[]> =>
  useRead(['judges', eventId], () => fetchJudges(eventId));

/** Adds the judge when there is no id. */
export const useSaveJudge = (eventId: string, id?: string): Write<JudgeDetails> =>
  useWrite((details: JudgeDetails) => (id ? changeJudge(eventId, id, details) : addJudge(eventId, details)));

export const useRemoveJudge = (eventId: string): Write<string> =>
  useWrite((id: string) => removeJudge(eventId, id), { success: 'Judge removed.' });

export const useTabletCode = (eventId: string): Write<string, TabletCode> =>
  useWrite((id: string) => issueTabletCode(eventId, id));
