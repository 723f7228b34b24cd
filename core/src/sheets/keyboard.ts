import { TOP_MARK } from '../scoring/vocabulary';
import { record, redo, undo, withPen, type Desk } from './desk';
import { rowOf, textOf, withRow } from './edits';
import { freshText, neighbour, penAt } from './pen';
import { changeNotice, clearMark, giveMark, goTo, noteIncident, skip, write } from './pencilling';

/** One character, or a named key: Enter, Tab, Backspace, Delete, ArrowUp, ArrowDown, Undo, Redo or Submit. */
export type Key = string;

const isCharacter = (key: Key): boolean => [...key].length === 1;

const step = (by: 1 | -1) => (desk: Desk) => goTo(desk, neighbour(desk.test, desk.pen.marking, by));

const NAMED_KEYS: Record<Key, (desk: Desk) => Desk> = {
  Enter: (desk) => moveOn(desk, 'Enter'),
  Tab: (desk) => moveOn(desk, 'Tab'),
  Backspace: rubOut,
  Delete: clearMark,
  ArrowUp: step(-1),
  ArrowDown: step(1),
  Undo: undo,
  Redo: redo,
};

/** Signs that no comment starts with. Phones and tablets do not tell an app about Ctrl, so these stand in. */
const SIGNS: Record<Key, (desk: Desk) => Desk> = {
  '!': (desk) => noteIncident(desk, 'error'),
  '*': (desk) => noteIncident(desk, 'fault'),
  '<': undo,
  '>': redo,
  ' ': (desk) => ({ ...desk, typing: null }),
};

export const isSheetKey = (key: Key): boolean => isCharacter(key) || key === 'Submit' || key in NAMED_KEYS;

/** What some digits mean: "7", "65", "6.5", "6.", "70", "10". Null when they are no mark. */
export function markTyped(digits: string): number | null {
  if (/^10\.?0?$/.test(digits)) return TOP_MARK;
  const [, whole, half] = /^(\d)\.?([05])?$/.exec(digits) ?? [];
  return whole ? Number(whole) + (half === '5' ? 0.5 : 0) : null;
}

/** Whether the key asks for the review, and in the review for the submission. */
export function asksToSubmit(desk: Desk, key: Key): boolean {
  if (key === 'Submit' || (key === '=' && desk.typing?.kind !== 'words')) return true;
  return key === 'Enter' && !desk.typing && desk.pen.marking === null && desk.pen.noting === 'remarks';
}

/** Every key takes effect at once and none depends on timing, so the speed of typing cannot change the result. */
export function pressKey(desk: Desk, key: Key): Desk {
  if (!isCharacter(key)) return NAMED_KEYS[key]?.(desk) ?? desk;
  const { typing, content, pen } = desk;
  const written = textOf(content, pen.noting);
  if (typing?.kind === 'words') return typeWords(desk, written + key);
  if (typing && /[\d.,]/.test(key)) return extendMark(desk, typing, key === ',' ? '.' : key);
  if (/\d/.test(key)) return startMark(desk, key);
  return SIGNS[key]?.(desk) ?? typeWords(desk, /\S$/.test(written) ? `${written} ${key}` : written + key);
}

const typeWords = (desk: Desk, text: string): Desk => ({ ...write(desk, text), typing: { kind: 'words' } });

function startMark(desk: Desk, digits: string): Desk {
  const no = desk.pen.marking;
  const marked = giveMark(desk, Number(digits), false);
  return no === null ? marked : { ...marked, typing: { kind: 'mark', no, digits } };
}

function retypeMark(desk: Desk, no: number, digits: string, mark: number): Desk {
  const before = rowOf((desk.past.at(-1) ?? desk).content, no).mark;
  const retyped = record(desk, withRow(desk.content, no, { mark }), desk.pen, 'mark');
  return { ...retyped, typing: { kind: 'mark', no, digits }, notice: changeNotice(desk, no, before, mark) };
}

function extendMark(desk: Desk, { no, digits }: { no: number; digits: string }, key: string): Desk {
  const mark = markTyped(digits + key);
  if (mark !== null) return retypeMark(desk, no, digits + key, mark);
  if (key === '.') return { ...desk, typing: null };
  if (digits.endsWith('.')) return { ...desk, notice: `${digits}${key} is not a mark. Marks go in halves.` };
  return startMark(desk, key);
}

function rubOut(desk: Desk): Desk {
  const { typing, content, pen } = desk;
  if (typing?.kind === 'mark') {
    const digits = typing.digits.slice(0, -1);
    const mark = markTyped(digits);
    return mark === null ? undo(desk) : retypeMark(desk, typing.no, digits, mark);
  }
  if (!typing) return step(-1)(desk);
  const shorter = typeWords(desk, [...textOf(content, pen.noting)].slice(0, -1).join(''));
  // Once a stray letter is rubbed out, digits are marks again.
  return freshText(shorter.content, shorter.pen).trim() ? shorter : { ...shorter, typing: null };
}

/** Tab after a mark leaves its comment open, as on a form. With nothing just entered, either key skips the movement. */
function moveOn(desk: Desk, key: 'Enter' | 'Tab'): Desk {
  const { typing, content, pen } = desk;
  if (key === 'Tab' && typing?.kind === 'mark') return { ...desk, typing: null };
  const ahead = pen.marking ?? 'remarks';
  if (!typing && !desk.run && pen.noting === ahead) return skip(desk);
  if (pen.noting === ahead) return { ...withPen(desk, pen), notice: desk.notice };
  return { ...withPen(desk, penAt(content, pen.marking, ahead, pen.justMarked)), notice: desk.notice };
}

/** For a comment finished in its text field, which never skips a movement as a bare Enter would. */
export const finishWords = (desk: Desk): Desk => moveOn({ ...desk, typing: { kind: 'words' } }, 'Enter');

const CONTROL_KEYS: Record<string, Key> = { '\n': 'Enter', '\t': 'Tab' };

/** The keys that turned one text into another. A phone reports a field's whole text, sometimes several keys late. */
export function keysBetween(before: string, after: string): Key[] {
  const [was, now] = [[...before], [...after]];
  let start = 0;
  while (start < was.length && was[start] === now[start]) start += 1;
  while (was.length > start && now.length > start && was.at(-1) === now.at(-1)) {
    was.pop();
    now.pop();
  }
  return [...was.slice(start).map(() => 'Backspace'), ...now.slice(start).map((each) => CONTROL_KEYS[each] ?? each)];
}
