/** Where judges sit around the arena. C comes first because C's word is final. */
export const POSITIONS = ['C', 'E', 'B', 'H', 'M'] as const;
export type Position = (typeof POSITIONS)[number];

export const OUTCOMES = ['completed', 'eliminated', 'retired', 'excused', 'no-show'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const OUTCOME_LABELS: Record<Outcome, string> = {
  completed: 'Completed',
  eliminated: 'Eliminated',
  retired: 'Retired',
  excused: 'Excused',
  'no-show': 'No-show',
};

export const PENALTY_UNITS = ['points', 'percent'] as const;
export type PenaltyUnit = (typeof PENALTY_UNITS)[number];

export const TIE_BREAKS = ['collectives', 'median', 'none'] as const;
export type TieBreak = (typeof TIE_BREAKS)[number];

export const PANEL_ROUNDINGS = ['once', 'each-judge'] as const;
export type PanelRounding = (typeof PANEL_ROUNDINGS)[number];

export const TOP_MARK = 10;
