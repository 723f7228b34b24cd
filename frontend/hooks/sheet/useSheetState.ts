import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useHabit, type JudgeHabits } from '../../store/judgeHabits';
import type { OpenSheet, SheetState } from './openSheet';

export const OpenSheetContext = createContext<OpenSheet | null>(null);

export function useThisSheet(): OpenSheet {
  const open = use(OpenSheetContext);
  if (!open) throw new Error('useThisSheet is only for parts of the judge’s sheet.');
  return open;
}

/** The caller is drawn again only when what it selects changes, one level deep. That is what keeps a tap quick. */
export function useSheetState<Selected>(select: (state: SheetState) => Selected): Selected {
  return useStore(useThisSheet().state, useShallow(select));
}

/** The same, a moment later: for what follows from a mark and need not be painted with it. */
export function useSettledState<Selected>(select: (state: SheetState) => Selected): Selected {
  return useStore(useThisSheet().settled, useShallow(select));
}

export function useJudgeHabit<Name extends keyof JudgeHabits>(name: Name): JudgeHabits[Name] {
  return useHabit(useThisSheet().judgeName, name);
}
