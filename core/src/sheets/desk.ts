import type { SheetContent } from '../api/sheets';
import type { PenaltyRules } from '../api/tests';
import type { ScoringTest } from '../scoring/score';
import { penAt, resumeAt, type Pen } from './pen';

const UNDO_LIMIT = 200;

interface Moment {
  content: SheetContent;
  pen: Pen;
}

/** An open sheet as the penciller has it: the marks, the pen, and the way back. Only `content` is ever stored. */
export interface Desk extends Moment {
  test: ScoringTest & PenaltyRules;
  past: Moment[];
  future: Moment[];
  /** What was last entered, until the pen moves. The letters of a comment, or digits of a mark, are undone together. */
  run: string | null;
  /** Above 0, this judge has lately given the comment before the mark. */
  habit: number;
  /** What the keyboard is in the middle of. */
  typing: { kind: 'mark'; no: number; digits: string } | { kind: 'words' } | null;
  /** What the last step did that might surprise, or why it did nothing. */
  notice: string | null;
}

export function openDesk(test: Desk['test'], content: SheetContent, habit = 0): Desk {
  const pen = penAt(content, resumeAt(test, content));
  return { test, content, pen, past: [], future: [], run: null, habit, typing: null, notice: null };
}

export function withPen(desk: Desk, pen: Pen): Desk {
  return { ...desk, pen, run: null, typing: null, notice: null };
}

export function record(desk: Desk, content: SheetContent, pen = desk.pen, run: string | null = null): Desk {
  const continues = run !== null && run === desk.run;
  const past = continues ? desk.past : [...desk.past.slice(1 - UNDO_LIMIT), { content: desk.content, pen: desk.pen }];
  return { ...withPen(desk, pen), content, past, future: [], run };
}

export function undo(desk: Desk): Desk {
  const { content, pen, past, future } = desk;
  const last = past.at(-1);
  if (!last) return desk;
  return {
    ...withPen(desk, last.pen),
    content: last.content,
    past: past.slice(0, -1),
    future: [{ content, pen }, ...future],
  };
}

export function redo(desk: Desk): Desk {
  const { content, pen, past } = desk;
  const [next, ...future] = desk.future;
  if (!next) return desk;
  return { ...withPen(desk, next.pen), content: next.content, past: [...past, { content, pen }], future };
}
