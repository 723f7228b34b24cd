import type { MarkRow, SheetContent } from '../api/sheets';
import type { ScoringTest } from '../scoring/score';
import { isEmptyRow, rowOf, withRow } from './edits';

export interface Shift {
  /** The first and last movement whose marks are one row out. */
  from: number;
  to: number;
  /** 1 moves them down the sheet. */
  by: 1 | -1;
  withComments: boolean;
}

export interface Shifted {
  content: SheetContent;
  /** What would fall off the end of the sheet or be written over. Ask before losing it. */
  lost: MarkRow | null;
}

export function shiftMarks(test: ScoringTest, content: SheetContent, { from, to, by, withComments }: Shift): Shifted {
  const numbers = test.movements.map(({ no }) => no);
  const ends = [numbers.indexOf(from), numbers.indexOf(to)];
  const moving = numbers.slice(Math.min(...ends), Math.max(...ends) + 1);
  const landing = (no: number): number | undefined => numbers[numbers.indexOf(no) + by];
  const carried = ({ mark, comment }: MarkRow): Partial<MarkRow> => (withComments ? { mark, comment } : { mark });

  let shifted = content;
  for (const no of moving) shifted = withRow(shifted, no, carried({ no, mark: null, comment: '' }));
  for (const no of moving) {
    const destination = landing(no);
    if (destination !== undefined) shifted = withRow(shifted, destination, carried(rowOf(content, no)));
  }
  const incidents = content.incidents.map((incident) =>
    moving.includes(incident.no) ? { ...incident, no: landing(incident.no) ?? incident.no } : incident,
  );

  const leading = (by === 1 ? moving.at(-1) : moving[0]) ?? from;
  const no = landing(leading) ?? leading;
  const lost = { no, mark: null, comment: '', ...carried(rowOf(content, no)) };
  return { content: { ...shifted, incidents }, lost: isEmptyRow(lost) ? null : lost };
}
