import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SheetContent } from '../api/sheets';
import { PENALTY_PRESETS } from '../scoring/presets';
import { scoreSheet } from '../scoring/score';
import { blankSheet } from './content';
import { openDesk, redo, undo } from './desk';
import { penaltiesOn } from './edits';
import { pressKey } from './keyboard';
import * as pen from './pencilling';
import { workingOf } from './review';
import { anyMark, at, commentsOf, error, fault, fresh, marksOf, SEEDED, tap, testOf } from './test/desks';

describe('tapping', () => {
  it('follows a judge who gives the mark first, with or without a comment', () => {
    expect(commentsOf(tap(fresh(), 7, 'A', 6, 5, 'C', 8, 'D'))).toEqual(['A', '', 'C', 'D', '']);
  });

  it('follows a judge who gives the comment first, with or without a comment', () => {
    expect(commentsOf(tap(fresh(), 'A', 7, 6, 'C', 5, 'D', 8))).toEqual(['A', '', 'C', 'D', '']);
  });

  it('is not thrown by one movement out of character', () => {
    const desk = tap(fresh(6), 7, 'A', 7, 'B', 7, (now) => pen.noteOn(now, 4), 'D', 7, 7, 'E');
    expect(commentsOf(desk)).toEqual(['A', 'B', '', 'D', 'E', '']);
  });

  it('moves words that landed on the wrong movement, and learns from it', () => {
    const desk = tap(fresh(), 7, 'Tense', (now) => pen.moveFreshText(now, 2), 6, 6, 'Late', 5);
    expect(commentsOf(desk)).toEqual(['', 'Tense', '', 'Late', '']);
  });

  it('comes back to a skipped movement at the end, and to the ride after a correction', () => {
    expect(tap(fresh(), 7, pen.skip, 6, 6, 6).pen.marking).toBe(2);
    const corrected = tap(fresh(), 7, pen.skip, 6, at(1), 8);
    expect(corrected.pen.marking).toBe(4);
    expect(corrected.notice).toBe('Changed movement 1 from 7 to 8.');
  });

  it('never writes over a mark unless its movement was chosen', () => {
    const step = fc.oneof(anyMark, fc.constantFrom('Tense', pen.skip, error));
    fc.assert(
      fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
        steps.reduce((before, next) => {
          const after = tap(before, next);
          marksOf(before).forEach((mark, row) => mark === null || expect(marksOf(after)[row]).toBe(mark));
          return after;
        }, fresh());
      }),
      SEEDED,
    );
    expect(tap(fresh(1), 7, 3).notice).toMatch(/3 was not entered/);
  });
});

describe('errors and faults', () => {
  it('belong to the movement being ridden, which is never a collective', () => {
    expect(tap(fresh(3), 7, error, 7, fault).content.incidents).toEqual([
      { kind: 'error', no: 2 },
      { kind: 'fault', no: 2 },
    ]);
  });

  it('eliminate at the error after the last step, until one is taken back', () => {
    const desk = tap(fresh(), error, error, error, error);
    expect([desk.content.errors, scoreSheet(desk.test, desk.content).outcome]).toEqual([3, 'eliminated']);
    expect(scoreSheet(desk.test, pen.takeBack(desk, { kind: 'error', no: 1 }).content).outcome).toBe('completed');
  });

  it('can be taken back from a sheet that names no movement for them', () => {
    const desk = openDesk(testOf(3), { ...blankSheet(), errors: 1, technicalPenalty: 1 });
    expect(penaltiesOn(desk.test, desk.content).reduce(pen.takeBack, desk).content).toEqual(blankSheet());
  });

  it('are shown in the working, points before the percentage', () => {
    const { test, content } = tap(fresh(29), ...Array(16).fill(7), ...Array(13).fill(6), error, fault);
    expect(
      Object.values(workingOf(test, content))
        .flat()
        .map(({ figure }) => figure),
    ).toEqual(['190', '−2 points', '188 of 290', '64.828%', '−0.5%', '64.328%']);
  });
});

describe('any run of taps and keys', () => {
  const rules = { ...PENALTY_PRESETS.youngHorse.rules, technicalStep: 0.1 };
  const keys = [...'01567.,ab !*<>', 'Enter', 'Tab', 'Backspace', 'Delete', 'ArrowUp', 'ArrowDown'];
  const steps = fc.array(
    fc.oneof(
      anyMark,
      fc.constantFrom('Tense', pen.skip, error, fault, undo, redo, at(2)),
      fc.constantFrom(...keys).map((key) => (desk) => pressKey(desk, key)),
      fc.constant((desk) => desk.content.incidents.slice(0, 1).reduce(pen.takeBack, desk)),
    ),
    { maxLength: 60, size: 'max' },
  );

  it('leaves a sheet that the server accepts, with its totals in step with its incidents', () => {
    fc.assert(
      fc.property(steps, (run) => {
        const { content } = tap(fresh(8, rules), ...run);
        const count = (kind) => content.incidents.filter((incident) => incident.kind === kind).length;
        expect(SheetContent.parse(content)).toEqual(content);
        expect([content.errors, content.technicalPenalty]).toEqual([count('error'), count('fault') / 10]);
      }),
      SEEDED,
    );
  });

  it('can be undone to a blank sheet, and redone', () => {
    fc.assert(
      fc.property(steps, (run) => {
        const desk = tap(fresh(8, rules), ...run);
        const undone = desk.past.reduce(undo, desk);
        expect(undone.content).toEqual(blankSheet());
        expect(desk.past.reduce(redo, undone).content).toEqual(desk.content);
      }),
      SEEDED,
    );
  });
});
