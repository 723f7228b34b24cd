import type { LiveArena } from '@equestrian/core/api/desk';
import type { RescueReport } from '@equestrian/core/api/rescue';
import type { ClassEditions, RescoreReport, SheetChange, SheetHistory } from '@equestrian/core/api/sheetHistory';
import { MINUTE } from '@equestrian/core/time/durations';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { pickFile } from '../../platform/filePicker';
import { importRescueFile } from '../../services/imports';
import { changeSheet, fetchArena, fetchEditions, fetchSheetHistory, rescoreClass } from '../../services/liveDesk';
import { useRead, type Read } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export const arenaKey = (eventId: string, arena: string): QueryKey => ['arena', eventId, arena.toLowerCase()];

/** Also read each minute, because a tablet that has gone quiet is news that no message brings. */
export const useArena = (eventId: string, arena: string): Read<LiveArena> =>
  useQuery({ queryKey: arenaKey(eventId, arena), queryFn: () => fetchArena(eventId, arena), refetchInterval: MINUTE });

export const useSheetHistory = (sheetId: string | null): Read<SheetHistory> =>
  useRead(['sheet-history', sheetId], () => fetchSheetHistory(sheetId ?? ''), { enabled: !!sheetId });

export function useChangeSheet<Input>(
  sheetId: string,
  success: string,
  changeFor: (input: Input) => SheetChange,
): Write<Input> {
  return useWrite((input: Input) => changeSheet(sheetId, changeFor(input)), { success });
}

export const useEditions = (classId: string): Read<ClassEditions> =>
  useRead(['editions', classId], () => fetchEditions(classId));

export const useRescore = (classId: string): Write<string, RescoreReport> =>
  useWrite((testId: string) => rescoreClass(classId, testId));

/** Gives null when no file is chosen. Any type is offered, as mail and chat apps rename what they carry. */
export const useRescueImport = (eventId: string): Write<void, RescueReport | null> =>
  useWrite(async () => {
    const file = await pickFile(['*/*']);
    return file && importRescueFile(eventId, file);
  });
