import { describe, expect, it } from 'vitest';
import { rowOf } from './edits';
import { joinPhrase, learnPhrases, phrasesFor } from './phrases';
import { overLongNotes, wantsComment } from './review';
import { fresh, type } from './test/desks';

describe('comments', () => {
  it('join phrases into a sentence', () => {
    expect(['Tense', 'More bend', 'X missed'].reduce(joinPhrase, '')).toBe('Tense, more bend, X missed');
    expect(joinPhrase('Good. ', 'Late')).toBe('Good. Late');
  });

  it("offer phrases that fit the movement, then the judge's own, the most used first", () => {
    const own = learnPhrases([], type(fresh(), '7 wide behind, tense\n6 Wide behind. 1.5 m off\n').content);
    expect(own).toEqual([
      { text: 'Wide behind', uses: 2 },
      { text: '1.5 m off', uses: 1 },
    ]);
    expect(phrasesFor({ text: 'C Halt', collective: false }, own).slice(4, 7)).toEqual([
      'Off the line',
      'Wide behind',
      '1.5 m off',
    ]);
  });

  it('are asked for at 5 or less', () => {
    const rows = [
      [5, ''],
      [5.5, ''],
      [0, ' '],
      [4, 'Late'],
      [null, ''],
    ];
    expect(rows.map(([mark, comment]) => wantsComment({ no: 1, mark, comment }))).toEqual([
      true,
      false,
      true,
      false,
      false,
    ]);
  });

  it('are kept whole past their limit, and reported', () => {
    const { content } = type(fresh(), `7${'a'.repeat(500)}\n7${'a'.repeat(501)}`);
    expect([overLongNotes(content), rowOf(content, 2).comment.length]).toEqual([[2], 501]);
  });
});
