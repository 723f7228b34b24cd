import fc from 'fast-check';
import { PENALTY_PRESETS } from '../../scoring/presets';
import { blankSheet } from '../content';
import { openDesk } from '../desk';
import { rowOf } from '../edits';
import { keysBetween, pressKey } from '../keyboard';
import * as pen from '../pencilling';

export const SEEDED = { seed: 20270306, numRuns: 300 };

export const testOf = (count, rules = PENALTY_PRESETS.national.rules) => ({
  ...rules,
  movements: Array.from({ length: count }, (_, i) => ({ no: i + 1, coefficient: 1, collective: i === count - 1 })),
});
export const fresh = (count = 5, rules?) => openDesk(testOf(count, rules), blankSheet());

/** A number is a tap on a mark, a string a tap on a phrase, and a function any other step. */
export const tap = (desk, ...steps) =>
  steps.reduce((now, step) => {
    if (typeof step === 'function') return step(now);
    return typeof step === 'number' ? pen.giveMark(now, step) : pen.addPhrase(now, step);
  }, desk);
export const type = (desk, text, ...named) => [...keysBetween('', text), ...named].reduce(pressKey, desk);
export const at = (no) => (desk) => pen.goTo(desk, no);
export const error = (desk) => pen.noteIncident(desk, 'error');
export const fault = (desk) => pen.noteIncident(desk, 'fault');
export const marksOf = ({ test, content }) => test.movements.map(({ no }) => rowOf(content, no).mark);
export const commentsOf = ({ test, content }) => test.movements.map(({ no }) => rowOf(content, no).comment);

export const anyMark = fc.integer({ min: 0, max: 20 }).map((halves) => halves / 2);
