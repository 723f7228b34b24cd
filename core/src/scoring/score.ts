import type { SheetContent } from '../api/sheets';
import type { Movement, PenaltyRules } from '../api/tests';
import { fraction, fromThousandths, roundHalfUp, toThousandths, type Fraction } from './fraction';
import { TOP_MARK, type Outcome, type PenaltyUnit } from './vocabulary';

export interface ScoringTest extends PenaltyRules {
  movements: readonly Pick<Movement, 'no' | 'coefficient' | 'collective'>[];
}

export type ScoringSheet = Pick<SheetContent, 'marks' | 'errors' | 'technicalPenalty' | 'outcome'>;

export interface Score {
  outcome: Outcome;
  /** Σ mark × coefficient. */
  raw: number;
  collectives: number;
  /** In the test's error unit. */
  errorPenalty: number;
  pointPenalties: number;
  percentPenalties: number;
  total: number;
  maxPoints: number;
  /** Movement numbers that still need a mark. */
  unmarked: number[];
  /** Null unless the ride is completed and fully marked. */
  percent: number | null;
  /** `percent` before rounding, in thousandths, for a panel's mean. */
  exactPercent: Fraction | null;
  /** The percentage of the movements marked so far; null before the first mark. */
  percentSoFar: number | null;
}

export function maxPointsOf(movements: readonly Pick<Movement, 'coefficient'>[]): number {
  return movements.reduce((sum, { coefficient }) => sum + coefficient * TOP_MARK, 0);
}

/** The error after the last listed step eliminates, whatever else the sheet says. */
export function outcomeOf(rules: PenaltyRules, sheet: Pick<ScoringSheet, 'errors' | 'outcome'>): Outcome {
  return sheet.errors > rules.errorPenalties.length ? 'eliminated' : sheet.outcome;
}

/** The one scoring rule, run on the tablet and again on the server. Sums are whole thousandths. */
export function scoreSheet(test: ScoringTest, sheet: ScoringSheet): Score {
  const unmarked: number[] = [];
  let raw = 0;
  let collectives = 0;
  let markedMax = 0;
  let index = 0;
  for (const { no, coefficient, collective } of test.movements) {
    // A finished sheet's rows are in the test's order, so a search is rarely needed.
    const inLine = sheet.marks[index++];
    const mark = (inLine?.no === no ? inLine : sheet.marks.find((row) => row.no === no))?.mark ?? null;
    if (mark === null) {
      unmarked.push(no);
      continue;
    }
    const points = toThousandths(mark) * coefficient;
    raw += points;
    if (collective) collectives += points;
    markedMax += coefficient * TOP_MARK;
  }

  const errorPenalty = test.errorPenalties.slice(0, sheet.errors).reduce((sum, step) => sum + toThousandths(step), 0);
  const penaltiesIn = (unit: PenaltyUnit): number =>
    (test.errorUnit === unit ? errorPenalty : 0) +
    (test.technicalUnit === unit ? toThousandths(sheet.technicalPenalty) : 0);
  const total = raw - penaltiesIn('points');
  const exact = markedMax ? fraction(Math.max(0, total * 100 - penaltiesIn('percent') * markedMax), markedMax) : null;
  const rounded = exact && fromThousandths(roundHalfUp(exact));
  const outcome = outcomeOf(test, sheet);
  const isFinal = outcome === 'completed' && unmarked.length === 0;

  return {
    outcome,
    raw: fromThousandths(raw),
    collectives: fromThousandths(collectives),
    errorPenalty: fromThousandths(errorPenalty),
    pointPenalties: fromThousandths(penaltiesIn('points')),
    percentPenalties: fromThousandths(penaltiesIn('percent')),
    total: fromThousandths(total),
    maxPoints: maxPointsOf(test.movements),
    unmarked,
    percent: isFinal ? rounded : null,
    exactPercent: isFinal ? exact : null,
    percentSoFar: rounded,
  };
}
