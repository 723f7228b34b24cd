import type { MarkRow, SheetContent } from '../api/sheets';
import type { PenaltyRules } from '../api/tests';
import { fromThousandths, toThousandths } from '../scoring/fraction';
import { scoreSheet, type ScoringTest } from '../scoring/score';
import { formatPenalty, formatPercent } from '../scoring/wording';
import { plural } from '../text/plural';
import { COMMENT_LIMIT, REMARKS_LIMIT } from './content';
import { textOf, type Note } from './edits';

const HIGHEST_LOW_MARK = 5;

/** A rider is owed a reason for a low mark. It is a prompt, and never stops a submission. */
export const wantsComment = ({ mark, comment }: MarkRow): boolean =>
  mark !== null && mark <= HIGHEST_LOW_MARK && !comment.trim();

export const limitOf = (note: Note): number => (note === 'remarks' ? REMARKS_LIMIT : COMMENT_LIMIT);

/** Text past its limit is kept whole, for the judge to shorten. */
export function overLongNotes(content: SheetContent): Note[] {
  const notes: Note[] = [...content.marks.map(({ no }) => no), 'remarks'];
  return notes.filter((note) => textOf(content, note).length > limitOf(note));
}

export interface WorkingLine {
  label: string;
  figure: string;
}

/** The sum as a scorer would write it under a paper sheet: points first, then the percentage. */
export function workingOf(
  test: ScoringTest & PenaltyRules,
  content: SheetContent,
): Record<'points' | 'percent', WorkingLine[]> {
  const score = scoreSheet(test, content);
  const penalties = [
    {
      label: plural(content.errors, 'error of course', 'errors of course'),
      amount: score.errorPenalty,
      unit: test.errorUnit,
    },
    { label: 'Technical faults', amount: content.technicalPenalty, unit: test.technicalUnit },
  ];
  const deductions = (wanted: PenaltyRules['errorUnit']): WorkingLine[] =>
    penalties
      .filter(({ amount, unit }) => amount > 0 && unit === wanted)
      .map(({ label, amount, unit }) => ({ label, figure: `−${formatPenalty(amount, unit)}` }));
  const points = [
    { label: 'Marks × coefficients', figure: `${score.raw}` },
    ...deductions('points'),
    { label: 'Total', figure: `${score.total} of ${score.maxPoints}` },
  ];
  if (score.outcome !== 'completed' || score.percentSoFar === null) return { points, percent: [] };

  const result = {
    label: score.percent === null ? 'Percentage so far' : 'Percentage',
    figure: formatPercent(score.percentSoFar),
  };
  if (score.percentPenalties === 0 || score.percentSoFar === 0) return { points, percent: [result] };
  const before = fromThousandths(toThousandths(score.percentSoFar) + toThousandths(score.percentPenalties));
  return {
    points,
    percent: [{ label: 'As a percentage', figure: formatPercent(before) }, ...deductions('percent'), result],
  };
}
