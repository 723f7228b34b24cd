import type { SheetContent } from '../api/sheets';
import { fraction, fromThousandths, mean, median, roundHalfUp, toThousandths, type Fraction } from './fraction';
import { outcomeOf, scoreSheet, type ScoringSheet, type ScoringTest } from './score';
import type { Outcome, PanelRounding, Position } from './vocabulary';

/** Judges further apart than this, in percent, are shown to the organiser. */
export const WIDE_SPREAD = 5;

export interface PanelSheet {
  position: Position;
  /** The test that the sheet was marked on; null in a class with no test. */
  test: ScoringTest | null;
  content: ScoringSheet & Pick<SheetContent, 'typedPercent'>;
}

export interface JudgeScore {
  position: Position;
  total: number | null;
  percent: number | null;
}

export interface PanelScore {
  /** Null until the lead judge's sheet is in. */
  outcome: Outcome | null;
  percent: number | null;
  judges: JudgeScore[];
  /** Positions that the ride's result still waits for. */
  missing: Position[];
  /** Positions whose errors, faults or outcome differ from the lead judge's. */
  disagreeing: Position[];
  wideSpread: boolean;
  /** What a tie-break compares, or null where the sheets cannot say. Few rides tie, so it is worked out on request. */
  tieKey(rule: 'collectives' | 'median'): Fraction | null;
}

interface ExactJudgeScore extends JudgeScore {
  exact: Fraction | null;
  collectives: number | null;
}

export const ownOutcome = ({ test, content }: PanelSheet): Outcome =>
  test ? outcomeOf(test, content) : content.outcome;
const isTyped = ({ content }: PanelSheet): boolean => content.typedPercent !== undefined;

/** The sheet whose errors and faults count. A typed percentage has its own taken off and does not say what they were. */
export const penalisingSheet = <Sheet extends PanelSheet>(sheet: Sheet, lead: Sheet): Sheet =>
  isTyped(lead) ? sheet : lead;

function scorePosition(sheet: PanelSheet, lead: PanelSheet): ExactJudgeScore {
  const { position, test, content } = sheet;
  const outcome = ownOutcome(lead);
  if (!test || isTyped(sheet)) {
    const percent = outcome === 'completed' ? (content.typedPercent ?? null) : null;
    const exact = percent === null ? null : fraction(toThousandths(percent));
    return { position, total: null, percent, exact, collectives: null };
  }
  const { errors, technicalPenalty } = penalisingSheet(sheet, lead).content;
  const score = scoreSheet(test, { marks: content.marks, errors, technicalPenalty, outcome });
  const total = score.percent === null ? null : score.total;
  return { position, total, percent: score.percent, exact: score.exactPercent, collectives: score.collectives };
}

function disagrees(sheet: PanelSheet, lead: PanelSheet): boolean {
  if (ownOutcome(sheet) !== ownOutcome(lead)) return true;
  if (isTyped(sheet) || isTyped(lead)) return false;
  return (
    sheet.content.errors !== lead.content.errors || sheet.content.technicalPenalty !== lead.content.technicalPenalty
  );
}

const isPresent = <T>(value: T | null): value is T => value !== null;

function meanCollectives(scores: ExactJudgeScore[]): Fraction | null {
  const points = scores.map((score) => score.collectives).filter(isPresent);
  return points.length === scores.length ? mean(points.map((each) => fraction(toThousandths(each)))) : null;
}

/** Scores one ride. The first of `positions` leads: its errors, faults and outcome apply to every position. */
export function scorePanel(
  positions: readonly Position[],
  sheets: readonly PanelSheet[],
  rounding: PanelRounding,
): PanelScore {
  const panel = positions
    .map((position) => sheets.find((sheet) => sheet.position === position) ?? null)
    .filter(isPresent);
  const lead = panel.find((sheet) => sheet.position === positions[0]);
  const outcome = lead ? ownOutcome(lead) : null;
  const scores = panel.map((sheet) => scorePosition(sheet, lead ?? sheet));
  const hasEndedEarly = outcome !== null && outcome !== 'completed';
  const missing = hasEndedEarly
    ? []
    : positions.filter((position) => !scores.some((score) => score.position === position && score.exact));

  const exacts = scores.map((score) => score.exact).filter(isPresent);
  const rounded = scores
    .map((score) => score.percent)
    .filter(isPresent)
    .map(toThousandths);
  const counted = rounding === 'each-judge' ? rounded.map((each) => fraction(each)) : exacts;
  const isScored = outcome === 'completed' && missing.length === 0;

  return {
    outcome,
    percent: isScored ? fromThousandths(roundHalfUp(mean(counted))) : null,
    judges: scores.map(({ position, total, percent }) => ({ position, total, percent })),
    missing,
    disagreeing: lead ? panel.filter((sheet) => disagrees(sheet, lead)).map((sheet) => sheet.position) : [],
    wideSpread: Math.max(...rounded) - Math.min(...rounded) > toThousandths(WIDE_SPREAD),
    tieKey: (rule) => (!isScored ? null : rule === 'median' ? median(counted) : meanCollectives(scores)),
  };
}
