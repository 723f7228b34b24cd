import type { Incident, SheetContent } from '../api/sheets';
import { record, withPen, type Desk } from './desk';
import { addIncident, removePenalty, rowOf, textOf, withRow, withText, type Note, type Penalty } from './edits';
import { beingRidden, freshText, nameOf, neighbour, penAt, resumeAt, unmarkedAfter } from './pen';
import { joinPhrase } from './phrases';

const STRONGEST_HABIT = 2;
const FAULT_LIMIT = 10;

/** One movement out of character does not outweigh a settled habit. */
function habitAfter({ content, pen, habit }: Desk, wasCommentedFirst: boolean): number {
  const wasCommentedAfter = pen.noting === pen.justMarked && freshText(content, pen) !== '';
  const vote = Number(wasCommentedFirst) - Number(wasCommentedAfter);
  return Math.max(-STRONGEST_HABIT, Math.min(STRONGEST_HABIT, habit + vote));
}

/**
 * Marks the current movement and moves on, always to one with no mark. Words that follow stay with this movement,
 * unless it has its comment already or `followsHabit` and this judge comments first.
 */
export function giveMark(desk: Desk, mark: number, followsHabit = true): Desk {
  const { test, pen } = desk;
  const no = pen.marking;
  if (no === null) return { ...desk, typing: null, notice: `${mark} was not entered. Choose a movement to change.` };
  const before = rowOf(desk.content, no);
  const isChange = before.mark !== null;
  const content = withRow(desk.content, no, { mark });
  const below = neighbour(test, no, 1);
  const isBelowWaiting = !isChange && below !== null && rowOf(content, below).mark === null;
  const next = isBelowWaiting ? below : resumeAt(test, content);
  const habit = isChange ? desk.habit : habitAfter(desk, before.comment !== '');
  const notesAhead = before.comment !== '' || (followsHabit && habit > 0);
  const marked = record(desk, content, penAt(content, next, notesAhead ? (next ?? 'remarks') : no, no));
  return { ...marked, run: 'mark', habit, notice: changeNotice(desk, no, before.mark, mark) };
}

export function changeNotice({ test }: Desk, no: number, before: number | null, mark: number): string | null {
  return before === null || before === mark ? null : `Changed ${nameOf(test, no)} from ${before} to ${mark}.`;
}

export function clearMark(desk: Desk): Desk {
  const no = desk.pen.marking;
  if (no === null || rowOf(desk.content, no).mark === null) return desk;
  return record(desk, withRow(desk.content, no, { mark: null }));
}

/** Null goes to the closing remarks. */
export const goTo = (desk: Desk, no: number | null): Desk => withPen(desk, penAt(desk.content, no));

export function skip(desk: Desk): Desk {
  const { test, content, pen } = desk;
  return goTo(desk, unmarkedAfter(test, content, pen.marking));
}

export function write(desk: Desk, text: string): Desk {
  const { content, pen } = desk;
  const notedBefore = Math.min(pen.notedBefore, text.length);
  return record(desk, withText(content, pen.noting, text), { ...pen, notedBefore }, `words ${pen.noting}`);
}

export function addPhrase(desk: Desk, phrase: string): Desk {
  const { content, pen } = desk;
  const text = joinPhrase(textOf(content, pen.noting), phrase);
  return { ...record(desk, withText(content, pen.noting, text)), run: 'phrase' };
}

export function noteOn(desk: Desk, note: Note): Desk {
  const { content, pen } = desk;
  return note === pen.noting ? desk : withPen(desk, penAt(content, pen.marking, note, pen.justMarked));
}

/** Takes the words just written to where they were meant to go, and learns from it. */
export function moveFreshText(desk: Desk, note: Note): Desk {
  const { content, pen } = desk;
  const words = freshText(content, pen).replace(/^[,\s]+/, '');
  if (!words || note === pen.noting) return desk;
  const without = withText(content, pen.noting, textOf(content, pen.noting).slice(0, pen.notedBefore));
  const moved = withText(without, note, joinPhrase(textOf(without, note), words));
  const habit = note === pen.justMarked ? -1 : 1;
  return { ...record(desk, moved, penAt(without, pen.marking, note, pen.justMarked)), habit };
}

export function noteIncident(desk: Desk, kind: Incident['kind']): Desk {
  const { test, content, pen } = desk;
  if (kind === 'error' && content.errors > test.errorPenalties.length)
    return { ...desk, notice: 'Errors of course have already eliminated this ride.' };
  if (kind === 'fault' && content.incidents.filter((each) => each.kind === kind).length >= FAULT_LIMIT)
    return { ...desk, notice: `A sheet holds at most ${FAULT_LIMIT} technical faults.` };
  return record(desk, addIncident(test, content, { kind, no: beingRidden(test, pen) }));
}

export const takeBack = (desk: Desk, penalty: Penalty): Desk =>
  record(desk, removePenalty(desk.test, desk.content, penalty));

export function setOutcome(desk: Desk, outcome: SheetContent['outcome'], reason: string): Desk {
  return record(desk, { ...desk.content, outcome, outcomeReason: outcome === 'completed' ? '' : reason });
}

/** For a change to many rows at once, after which the pen finds the ride again. */
export function rewrite(desk: Desk, content: SheetContent): Desk {
  return record(desk, content, penAt(content, resumeAt(desk.test, content)));
}
