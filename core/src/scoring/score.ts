import type { MarkRow, SheetContent } from '../api/sheets';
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

const rowNumbered = (marks: ScoringSheet['marks'], no: number): MarkRow | undefined =>
  marks.find((row) => row.no === no);

type Sums = Pick<Score, 'raw' | 'collectives' | 'maxPoints' | 'unmarked'> & { markedMax: number };

/** Half marks and their whole multiples are exact in floating point. */
function addMarks(movements: ScoringTest['movements'], marks: ScoringSheet['marks']): Sums {
  const sums: Sums = { raw: 0, collectives: 0, markedMax: 0, maxPoints: 0, unmarked: [] };
  movements.forEach(({ no, coefficient, collective }, index) => {
    // A finished sheet's rows are in the test's order, so a search is rarely needed.
    const inLine = marks[index];
    const mark = (inLine?.no === no ? inLine : rowNumbered(marks, no))?.mark ?? null;
    sums.maxPoints += coefficient * TOP_MARK;
    if (mark === null) return void sums.unmarked.push(no);
    sums.raw += mark * coefficient;
    if (collective) sums.collectives += mark * coefficient;
    sums.markedMax += coefficient * TOP_MARK;
  });
  return sums;
}

/** The one scoring rule, run on the tablet and again on the server. Penalties are taken in whole thousandths. */
export function scoreSheet(test: ScoringTest, sheet: ScoringSheet): Score {
  const { raw, collectives, markedMax, maxPoints, unmarked } = addMarks(test.movements, sheet.marks);
  const errorPenalty =
    sheet.errors && test.errorPenalties.slice(0, sheet.errors).reduce((sum, step) => sum + toThousandths(step), 0);
  const penaltiesIn = (unit: PenaltyUnit): number =>
    (test.errorUnit === unit ? errorPenalty : 0) +
    (test.technicalUnit === unit ? toThousandths(sheet.technicalPenalty) : 0);
  const pointPenalties = penaltiesIn('points');
  const percentPenalties = penaltiesIn('percent');
  const total = toThousandths(raw) - pointPenalties;
  const exact = markedMax ? fraction(Math.max(0, total * 100 - percentPenalties * markedMax), markedMax) : null;
  const rounded = exact && fromThousandths(roundHalfUp(exact));
  const outcome = outcomeOf(test, sheet);
  const isFinal = outcome === 'completed' && unmarked.length === 0;

  return {
    outcome,
    raw,
    collectives,
    errorPenalty: fromThousandths(errorPenalty),
    pointPenalties: fromThousandths(pointPenalties),
    percentPenalties: fromThousandths(percentPenalties),
    total: fromThousandths(total),
    maxPoints,
    unmarked,
    percent: isFinal ? rounded : null,
    exactPercent: isFinal ? exact : null,
    percentSoFar: rounded,
  };
}
