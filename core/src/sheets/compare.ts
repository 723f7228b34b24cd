import type { SheetVersion } from '../api/flags';
import { scoreSheet } from '../scoring/score';
import { OUTCOME_LABELS } from '../scoring/vocabulary';
import { formatPenalty, formatPercent } from '../scoring/wording';

type Version = Pick<SheetVersion, 'content' | 'test'>;

export interface Reading {
  value: string;
  comment: string;
}

export interface ComparedLine {
  label: string;
  /** One for each version, in the order given. */
  readings: Reading[];
  differs: boolean;
}

const NONE = '–';
const reading = (value: string | number | null | undefined, comment = ''): Reading => ({
  value: String(value ?? NONE),
  comment: comment.trim(),
});

export function resultOf({ test, content }: Version): Reading {
  const { outcome, percent } = test ? scoreSheet(test, content) : { outcome: content.outcome, percent: null };
  const figure = outcome === 'completed' ? (content.typedPercent ?? percent) : null;
  return reading(figure === null ? OUTCOME_LABELS[outcome] : formatPercent(figure), content.outcomeReason);
}

/** Versions of one sheet, line by line. Each is scored on the test that it was marked on. */
export function compareVersions(versions: Version[]): ComparedLine[] {
  function line(label: string, read: (version: Version) => Reading): ComparedLine {
    const readings = versions.map(read);
    return { label, readings, differs: new Set(readings.map((each) => JSON.stringify(each))).size > 1 };
  }
  const numbers = [...new Set(versions.flatMap(({ content }) => content.marks.map(({ no }) => no)))];
  const movements = numbers
    .sort((a, b) => a - b)
    .map((number) =>
      line(`Movement ${number}`, ({ content }) => {
        const row = content.marks.find(({ no }) => no === number);
        return reading(row?.mark, row?.comment);
      }),
    );
  return [
    line('Result', resultOf),
    line('Test', ({ test }) => reading(test && `${test.name}, edition ${test.edition}`)),
    ...movements,
    line('Errors of course', ({ content }) => reading(content.errors)),
    line('Technical penalty', ({ content, test }) =>
      reading(formatPenalty(content.technicalPenalty, test?.technicalUnit ?? 'points')),
    ),
    line('Remarks', ({ content }) => reading(content.remarks.trim() ? '' : NONE, content.remarks)),
  ];
}
