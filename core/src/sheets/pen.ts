import type { SheetContent } from '../api/sheets';
import type { ScoringTest } from '../scoring/score';
import { rowOf, textOf, type Note } from './edits';

/** Where the next mark and the next words will land. They differ just after a mark that may yet get its comment. */
export interface Pen {
  /** Null when no movement is waiting, so that a stray tap changes nothing. */
  marking: number | null;
  noting: Note;
  /** How much of the text at `noting` was there when the pen arrived. */
  notedBefore: number;
  justMarked: number | null;
}

export function penAt(
  content: SheetContent,
  marking: number | null,
  noting: Note = marking ?? 'remarks',
  justMarked: number | null = null,
): Pen {
  return { marking, noting, notedBefore: textOf(content, noting).length, justMarked };
}

export const freshText = (content: SheetContent, pen: Pen): string =>
  textOf(content, pen.noting).slice(pen.notedBefore);

/** The two places that words could be meant for just after a mark: that movement, and the next. */
export function notesInDoubt({ justMarked, marking }: Pen): [Note, Note] | null {
  return justMarked === null ? null : [justMarked, marking ?? 'remarks'];
}

export function neighbour(test: ScoringTest, no: number | null, by: 1 | -1): number | null {
  const index = no === null ? test.movements.length : test.movements.findIndex((movement) => movement.no === no);
  return test.movements[Math.max(0, index + by)]?.no ?? null;
}

export function unmarkedAfter(test: ScoringTest, content: SheetContent, no: number | null): number | null {
  const start = test.movements.findIndex((movement) => movement.no === no) + 1;
  return test.movements.slice(start).find((movement) => rowOf(content, movement.no).mark === null)?.no ?? null;
}

/** Where the ride has got to: past the furthest mark or, once the end is reached, at the first that was skipped. */
export function resumeAt(test: ScoringTest, content: SheetContent): number | null {
  const furthest = test.movements.filter(({ no }) => rowOf(content, no).mark !== null).at(-1)?.no ?? null;
  return unmarkedAfter(test, content, furthest) ?? unmarkedAfter(test, content, null);
}

/** The movement being ridden. Nothing is ridden during the collectives, so then it is the last one. */
export function beingRidden(test: ScoringTest, { marking }: Pen): number {
  const ridden = test.movements.filter(({ collective }) => !collective);
  return (ridden.find(({ no }) => no === marking) ?? ridden.at(-1) ?? test.movements[0])?.no ?? 1;
}

export function nameOf(test: ScoringTest, note: Note): string {
  if (note === 'remarks') return 'closing remarks';
  return `${test.movements.find(({ no }) => no === note)?.collective ? 'collective' : 'movement'} ${note}`;
}
