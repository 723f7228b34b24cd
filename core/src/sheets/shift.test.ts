import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { blankSheet } from './content';
import { openDesk } from './desk';
import { shiftMarks } from './shift';
import { anyMark, commentsOf, error, fresh, marksOf, SEEDED, tap, testOf } from './test/desks';

describe('shifting marks', () => {
  const shifted = (desk, shift) => {
    const { content, lost } = shiftMarks(desk.test, desk.content, { withComments: true, ...shift });
    return { ...desk, content, lost };
  };

  it('opens a gap for a missed movement, taking comments and incidents along', () => {
    const desk = shifted(tap(fresh(), 7, error, 6, 'B', 5), { from: 2, to: 3, by: 1 });
    expect([marksOf(desk), commentsOf(desk)[2], desk.lost]).toEqual([[7, null, 6, 5, null], 'B', null]);
    expect(desk.content.incidents).toEqual([{ kind: 'error', no: 3 }]);
  });

  it('can leave the comments where they are', () => {
    const desk = shifted(tap(fresh(3), 7, 'A', 6), { from: 1, to: 2, by: 1, withComments: false });
    expect([marksOf(desk), commentsOf(desk)]).toEqual([
      [null, 7, 6],
      ['A', '', ''],
    ]);
  });

  it('reports every mark that it would drop', () => {
    const row = fc.integer({ min: 1, max: 6 });
    const marks = fc.array(fc.option(anyMark), { minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(marks, row, row, fc.constantFrom(1, -1), (given, from, to, by) => {
        const content = { ...blankSheet(), marks: given.map((mark, i) => ({ no: i + 1, mark, comment: '' })) };
        const desk = shifted(openDesk(testOf(6), content), { from, to, by });
        const sorted = (list) => list.filter((mark) => mark !== null).sort();
        expect(sorted([...marksOf(desk), desk.lost?.mark ?? null])).toEqual(sorted(given));
      }),
      SEEDED,
    );
  });
});
