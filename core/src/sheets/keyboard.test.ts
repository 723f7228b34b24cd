import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { asksToSubmit, keysBetween, markTyped, pressKey } from './keyboard';
import { anyMark, commentsOf, fresh, marksOf, SEEDED, tap, type } from './test/desks';

describe('the keyboard', () => {
  it.each([
    ['7', 7],
    ['65', 6.5],
    ['6.5', 6.5],
    ['70', 7],
    ['1', 1],
    ['10', 10],
    ['15', 1.5],
    ['1.0', 1],
    ['05', 0.5],
    ['67', null],
    ['10.5', null],
  ])('reads %s as %s', (digits, mark) => expect(markTyped(digits)).toBe(mark));

  it('takes a whole test however each mark is spelt and ended, and wherever its comment comes', () => {
    const row = fc.record({
      mark: anyMark,
      spell: fc.constantFrom(
        (mark) => `${mark}`,
        (mark) => `${mark}`.replace('.', ''),
        (mark) => mark.toFixed(1),
      ),
      comment: fc.constantFrom('tense', 'Circle 20 m, not 15!', 'très bien = 10*'),
      order: fc.constantFrom('M\n', 'M\t\n', 'MC\n', 'M C\t', 'M\tC\n', 'C\nM\n', 'C\tM\t'),
    });
    fc.assert(
      fc.property(fc.array(row, { minLength: 1, maxLength: 12 }), (rows) => {
        const text = rows.map(({ mark, spell, comment, order }) =>
          order.replace(/[MC]/g, (part) => (part === 'M' ? spell(mark) : comment)),
        );
        const desk = type(fresh(rows.length), text.join(''));
        expect(marksOf(desk)).toEqual(rows.map(({ mark }) => mark));
        expect(commentsOf(desk)).toEqual(rows.map(({ comment, order }) => (order.includes('C') ? comment : '')));
      }),
      SEEDED,
    );
  });

  it('needs nothing between marks that cannot run together', () => {
    expect(marksOf(type(fresh(), '7\t6,5 8710'))).toEqual([7, 6.5, 8, 7, 10]);
  });

  it('says so when digits are no mark', () => {
    expect(type(fresh(), '6.7').notice).toBe('6.7 is not a mark. Marks go in halves.');
    expect(type(fresh(), '10.5').notice).toBe('10.5 is not a mark. Marks go in halves.');
  });

  it('skips on a bare Enter, rubs out on Backspace, and undoes a typed mark in one step', () => {
    expect(marksOf(type(fresh(3), '7\n\n6'))).toEqual([7, null, 6]);
    expect(marksOf(type(fresh(3), '7\n65', 'Backspace', 'Backspace', '8'))).toEqual([7, 8, null]);
    expect(marksOf(type(fresh(3), 'u', 'Backspace', '7'))).toEqual([7, null, null]);
    expect(marksOf(type(fresh(3), '7\n6.5<'))).toEqual([7, null, null]);
  });

  it('does not take the Enter that ends a mark or a phrase for a skip', () => {
    expect(marksOf(type(fresh(3), 'tense\n7 \n6'))).toEqual([7, 6, null]);
    expect(marksOf(type(tap(fresh(3), 'Tense', 7), '\n6'))).toEqual([7, 6, null]);
    expect(marksOf(type(tap(fresh(3), 'Tense'), '\n6'))).toEqual([6, null, null]);
  });

  it('goes from the last mark to the closing remarks, then to the review', () => {
    const desk = type(fresh(1), '7\nWell done');
    expect([desk.content.remarks, asksToSubmit(desk, 'Enter')]).toEqual(['Well done', false]);
    expect(asksToSubmit(pressKey(desk, 'Enter'), 'Enter')).toBe(true);
  });

  it('finds the keys in a field that reports late', () => {
    expect(keysBetween('__7', '__7\n65')).toEqual(['Enter', '6', '5']);
    expect(keysBetween('__77', '__7')).toEqual(['Backspace']);
    expect(keysBetween('ab', 'a\nb')).toEqual(['Enter']);
  });
});
