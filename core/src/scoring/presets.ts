import type { Movement, PenaltyRules } from '../api/tests';

export interface PenaltyPreset {
  name: string;
  rules: PenaltyRules;
}

/** What a test uses when it names no rules of its own. */
export const POINTS_ONLY = {
  errorPenalties: [2, 4] as number[],
  errorUnit: 'points',
  technicalStep: 2,
  technicalUnit: 'points',
} as const;

const HALF_PERCENT_FAULTS = { technicalStep: 0.5, technicalUnit: 'percent' } as const;

export const PENALTY_PRESETS: Record<'national' | 'youngHorse' | 'feiSenior' | 'pointsOnly', PenaltyPreset> = {
  // EA National Dressage Rules 2026, Annexes E and G 8.2
  national: {
    name: 'Equestrian Australia national',
    rules: { errorPenalties: [2, 4], errorUnit: 'points', ...HALF_PERCENT_FAULTS },
  },
  // EA 2026 rule 9.1; the FEI junior steps are from secondary sources
  youngHorse: {
    name: 'Young Horse, FEI junior and pony',
    rules: { errorPenalties: [0.5, 1], errorUnit: 'percent', ...HALF_PERCENT_FAULTS },
  },
  // FEI 2026 test sheets
  feiSenior: {
    name: 'FEI senior',
    rules: { errorPenalties: [2], errorUnit: 'percent', ...HALF_PERCENT_FAULTS },
  },
  pointsOnly: {
    name: 'Points only',
    rules: POINTS_ONLY,
  },
};

export interface TestOutline {
  name: string;
  movements: Movement[];
}

function feiOutline(name: string, count: number, doubled: number[]): TestOutline {
  const movements = Array.from({ length: count + 1 }, (_, index): Movement => {
    const no = index + 1;
    const collective = no > count;
    return { no, text: '', coefficient: collective || doubled.includes(no) ? 2 : 1, collective };
  });
  return { name, movements };
}

/** FEI 2026 tests as numbers only, because their wording is copyright. */
export const OFFICIAL_OUTLINES: readonly TestOutline[] = [
  feiOutline('Prix St Georges', 26, [5, 10, 13, 14, 18, 20]),
  feiOutline('Intermediate I', 25, [5, 7, 11, 12, 14, 18, 20]),
  feiOutline('Intermediate II', 27, [3, 12, 13, 17, 21]),
  feiOutline('Grand Prix', 33, [3, 4, 8, 11, 12, 15, 22, 23, 24, 26, 30]),
  feiOutline('Grand Prix Special', 36, [3, 8, 13, 14, 15, 18, 27, 29, 33]),
];
