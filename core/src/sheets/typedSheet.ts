import * as z from 'zod';
import { line, optionalLine } from '../api/common';
import type { SheetContent } from '../api/sheets';
import type { DressageTest } from '../api/tests';
import { fromThousandths, toThousandths } from '../scoring/fraction';
import { scoreSheet } from '../scoring/score';
import { OUTCOMES } from '../scoring/vocabulary';
import { blankSheet, COMMENT_LIMIT, withWordsOf } from './content';
import { rowOf } from './edits';
import { markTyped } from './keyboard';

const Fields = z.object({
  as: z.enum(['marks', 'percent']),
  /** One for each movement of the test, in its order. */
  marks: z.array(z.string()),
  errors: z.string(),
  faults: z.string(),
  percent: z.string(),
  outcome: z.enum(OUTCOMES),
  reason: z.string(),
});
export type SheetFields = z.infer<typeof Fields>;

export interface TypedSheet {
  content: SheetContent;
  /** Empty unless one was asked for. */
  reason: string;
}

const tidy = (typed: string): string => typed.trim().replace(',', '.');

/** Null when empty, and NaN when it is no mark. */
export const markIn = (typed: string): number | null =>
  typed.trim() ? (markTyped(tidy(typed).replace(/\s*½$/, '.5')) ?? NaN) : null;

const countIn = (typed: string): number => (/^(\d|10)?$/.test(typed.trim()) ? Number(typed) : NaN);

function percentIn(typed: string): number {
  const figure = tidy(typed).replace(/\s*%$/, '');
  return /^\d{1,3}(\.\d{0,3})?$/.test(figure) && Number(figure) <= 100 ? Number(figure) : NaN;
}

const faultsOn = (test: DressageTest, { technicalPenalty }: SheetContent): string =>
  String(Math.ceil(toThousandths(technicalPenalty) / toThousandths(test.technicalStep)) || '');

export function fieldsOf(test: DressageTest | null, content = blankSheet()): SheetFields {
  return {
    as: test && content.typedPercent === undefined ? 'marks' : 'percent',
    marks: (test?.movements ?? []).map(({ no }) => String(rowOf(content, no).mark ?? '')),
    errors: String(content.errors || ''),
    faults: test ? faultsOn(test, content) : '',
    percent: String(content.typedPercent ?? ''),
    outcome: content.outcome,
    reason: '',
  };
}

/** The sheet as typed so far, leaving out whatever cannot be read. The words of `initial` are kept. */
export function contentIn(test: DressageTest | null, fields: SheetFields, initial = blankSheet()): SheetContent {
  const sheet = { ...blankSheet(), outcome: fields.outcome };
  if (!test || fields.as === 'percent') {
    const typedPercent = percentIn(fields.percent);
    const isScored = fields.outcome === 'completed' && !Number.isNaN(typedPercent);
    return withWordsOf(isScored ? { ...sheet, typedPercent } : sheet, initial);
  }
  const marks = test.movements.flatMap(({ no }, index) => {
    const mark = markIn(fields.marks[index] ?? '');
    return mark === null || Number.isNaN(mark) ? [] : [{ no, mark, comment: '' }];
  });
  // A penalty from elsewhere need not be a whole number of faults, and must survive a change to something else.
  const technicalPenalty =
    fields.faults === faultsOn(test, initial)
      ? initial.technicalPenalty
      : fromThousandths((countIn(fields.faults) || 0) * toThousandths(test.technicalStep));
  return withWordsOf({ ...sheet, marks, errors: countIn(fields.errors) || 0, technicalPenalty }, initial);
}

function problemsIn(test: DressageTest | null, fields: SheetFields): [path: PropertyKey[], message: string][] {
  if (!test || fields.as === 'percent') {
    const isWrong = fields.outcome === 'completed' && Number.isNaN(percentIn(fields.percent));
    return isWrong ? [[['percent'], 'Enter a percentage up to 100, with at most 3 decimals, such as 68.125.']] : [];
  }
  const needsAll = scoreSheet(test, contentIn(test, fields)).outcome === 'completed';
  const marks = fields.marks.map(markIn).flatMap((mark, index): [PropertyKey[], string][] => {
    if (Number.isNaN(mark)) return [[['marks', index], '0 to 10, in halves']];
    return mark === null && needsAll ? [[['marks', index], 'Needs a mark']] : [];
  });
  const counts = (['errors', 'faults'] as const).filter((name) => Number.isNaN(countIn(fields[name])));
  return [...marks, ...counts.map((name): [PropertyKey[], string] => [[name], 'Enter a count from 0 to 10.'])];
}

export function typedSheetSchema(
  test: DressageTest | null,
  initial: SheetContent | undefined,
  asksReason: boolean,
): z.ZodType<TypedSheet, SheetFields> {
  return Fields.extend({ reason: asksReason ? line('the reason', COMMENT_LIMIT) : optionalLine(COMMENT_LIMIT) })
    .superRefine((fields, context) => {
      for (const [path, message] of problemsIn(test, fields)) context.addIssue({ code: 'custom', path, message });
    })
    .transform((fields) => ({ content: contentIn(test, fields, initial), reason: fields.reason }));
}
