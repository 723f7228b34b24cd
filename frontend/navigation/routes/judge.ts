import type { Routes } from './types';

export type JudgeParams = Record<never, never>;

export const judgeRoutes: Routes<JudgeParams> = {};
