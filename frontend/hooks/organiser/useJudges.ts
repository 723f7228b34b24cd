import type { EventTablet } from '@equestrian/core/api/desk';
import type { JudgeDetails, ListedJudge, Replacement, TabletCode } from '@equestrian/core/api/judges';
import { fetchTablets, replaceJudge, revokeTablet } from '../../services/liveDesk';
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

export const useReplaceJudge = (eventId: string, id: string): Write<Replacement> =>
  useWrite((replacement: Replacement) => replaceJudge(eventId, id, replacement), {
    success: 'Judge replaced. Give the new judge a tablet code.',
  });

export const useTablets = (eventId: string): Read<EventTablet[]> =>
  useRead(['tablets', eventId], () => fetchTablets(eventId));

export const useRevokeTablet = (eventId: string): Write<string> =>
  useWrite((id: string) => revokeTablet(eventId, id), { success: 'Tablet revoked.' });
