import type { SheetContent } from '../api/sheets';
import { toThousandths } from '../scoring/fraction';
import { scoreSheet, type ScoringTest } from '../scoring/score';

export const COMMENT_LIMIT = 500;
export const REMARKS_LIMIT = 2000;

export function blankSheet(): SheetContent {
  return {
    marks: [],
    errors: 0,
    technicalPenalty: 0,
    incidents: [],
    outcome: 'completed',
    outcomeReason: '',
    remarks: '',
  };
}

const inOrder = (marks: SheetContent['marks']): SheetContent['marks'] => [...marks].sort((a, b) => a.no - b.no);

/** Equal for two sheets that must score the same, whatever their words. */
export function marksKey(content: SheetContent): string {
  const marks = inOrder(content.marks).flatMap(({ no, mark }) => (mark === null ? [] : [[no, mark]]));
  // Errors can eliminate a ride whose stated outcome is still "completed", so both are compared.
  return JSON.stringify([
    marks,
    content.errors,
    toThousandths(content.technicalPenalty),
    content.outcome,
    content.typedPercent,
  ]);
}

/** Equal for two submissions that say the same thing, from any device and in any order. */
export function contentKey(content: SheetContent): string {
  const comments = inOrder(content.marks).flatMap(({ no, comment }) => (comment.trim() ? [[no, comment.trim()]] : []));
  return JSON.stringify([marksKey(content), comments, content.outcomeReason.trim(), content.remarks.trim()]);
}

const movementList = (numbers: number[]): string => `movement${numbers.length > 1 ? 's' : ''} ${numbers.join(', ')}`;

/** Why this sheet cannot be submitted on this test, or null when it can. */
export function whyNotSubmittable(test: ScoringTest, content: SheetContent): string | null {
  const known = new Set(test.movements.map(({ no }) => no));
  const strays = content.marks.map(({ no }) => no).filter((no) => !known.has(no));
  if (strays.length > 0) return `This test has no ${movementList(strays)}.`;
  const { outcome, unmarked } = scoreSheet(test, content);
  if (outcome === 'completed' && unmarked.length > 0) return `Give a mark for ${movementList(unmarked)}.`;
  return null;
}
