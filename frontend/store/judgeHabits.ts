import type { OwnPhrases } from '@equestrian/core/sheets/phrases';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface JudgeHabits {
  hidesPercent: boolean;
  sunlight: boolean;
  /** Above 0, the comment has lately come before the mark. */
  order: number;
  phrases: OwnPhrases;
}

const AT_FIRST: JudgeHabits = { hidesPercent: false, sunlight: false, order: 0, phrases: [] };

type ByJudge = Record<string, JudgeHabits>;

/** By the judge's name, which unlike their id is the same at the next event. */
const useStore = create<ByJudge>()(
  persist((): ByJudge => ({}), { name: 'judge-habits', storage: createJSONStorage(() => AsyncStorage) }),
);

const keyOf = (judgeName: string): string => `judge ${judgeName}`;

export const habitsOf = (judgeName: string): JudgeHabits => useStore.getState()[keyOf(judgeName)] ?? AT_FIRST;

export function useHabit<Name extends keyof JudgeHabits>(judgeName: string, name: Name): JudgeHabits[Name] {
  return useStore((byJudge) => (byJudge[keyOf(judgeName)] ?? AT_FIRST)[name]);
}

export function rememberHabits(judgeName: string, change: Partial<JudgeHabits>): void {
  // These are conveniences: a device that cannot store them still has them until it is closed.
  const stored: unknown = useStore.setState({ [keyOf(judgeName)]: { ...habitsOf(judgeName), ...change } });
  Promise.resolve(stored).catch(() => undefined);
}
