import type { SheetContent } from '../api/sheets';
import { toThousandths } from '../scoring/fraction';
import { scoreSheet, type ScoringTest } from '../scoring/score';
import { isEmptyRow, rowOf } from './edits';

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

/** What a relay carries: all that scores, and none of the judge's words. */
export function withoutWords(content: SheetContent): SheetContent {
  const marks = content.marks.flatMap(({ no, mark }) => (mark === null ? [] : [{ no, mark, comment: '' }]));
  return { ...content, marks, outcomeReason: '', remarks: '' };
}

/** The marks of `content` under the words of `worded`. */
export function withWordsOf(content: SheetContent, worded: SheetContent): SheetContent {
  const numbers = new Set([...content.marks, ...worded.marks].map(({ no }) => no));
  const marks = [...numbers].map((no) => ({ no, mark: rowOf(content, no).mark, comment: rowOf(worded, no).comment }));
  const samePenalties = content.errors === worded.errors && content.technicalPenalty === worded.technicalPenalty;
  return {
    ...content,
    marks: inOrder(marks.filter((row) => !isEmptyRow(row))),
    incidents: samePenalties ? worded.incidents : [],
    outcomeReason: content.outcomeReason || (content.outcome === worded.outcome ? worded.outcomeReason : ''),
    remarks: worded.remarks,
  };
}

const movementList = (numbers: number[]): string => `movement${numbers.length > 1 ? 's' : ''} ${numbers.join(', ')}`;

/** Why this sheet cannot be submitted on this test, or null when it can. A class may have no test. */
export function whyNotSubmittable(test: ScoringTest | null, content: SheetContent): string | null {
  const hasFigures = content.marks.some(({ mark }) => mark !== null) || content.errors + content.technicalPenalty > 0;
  if (content.typedPercent !== undefined)
    return hasFigures ? 'Give either a percentage or marks and penalties, not both.' : null;
  if (!test)
    return hasFigures || content.outcome === 'completed' ? 'This class has no test, so give a percentage.' : null;
  const known = new Set(test.movements.map(({ no }) => no));
  const strays = content.marks.map(({ no }) => no).filter((no) => !known.has(no));
  if (strays.length > 0) return `This test has no ${movementList(strays)}.`;
  const { outcome, unmarked } = scoreSheet(test, content);
  if (outcome === 'completed' && unmarked.length > 0) return `Give a mark for ${movementList(unmarked)}.`;
  return null;
}
