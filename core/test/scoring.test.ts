import { describe, expect, it } from 'vitest';
import { collateClass } from '../src/scoring/collate';
import { scorePanel } from '../src/scoring/panel';
import { OFFICIAL_OUTLINES, PENALTY_PRESETS } from '../src/scoring/presets';
import { maxPointsOf, scoreSheet } from '../src/scoring/score';
import { formatPlace } from '../src/scoring/wording';
import { blankSheet, contentKey, whyNotSubmittable } from '../src/sheets/content';

const testOutOf = (maxPoints, preset = 'pointsOnly') => ({
  ...PENALTY_PRESETS[preset].rules,
  movements: Array.from({ length: maxPoints / 10 }, (_, i) => ({ no: i + 1, coefficient: 1, collective: i === 0 })),
});

/** Tens, then the remainder, then zeros. */
const sheetOf = (test, points, rest = {}) => ({
  ...blankSheet(),
  marks: test.movements.map(({ no }) => ({ no, mark: Math.max(0, Math.min(10, points - (no - 1) * 10)), comment: '' })),
  ...rest,
});
const score = (test, points, rest = {}) => scoreSheet(test, sheetOf(test, points, rest));

describe('a sheet', () => {
  it('rounds half up where floating point would not', () => {
    expect(score(testOutOf(160), 94.5).percent).toBe(59.063);
  });

  it('adds errors up, and eliminates on the one after the last step', () => {
    const [one, two, three] = [1, 2, 3].map((errors) => score(testOutOf(100), 70, { errors }));
    expect([one.total, two.total, two.outcome, three.outcome, three.percent]).toEqual([
      68,
      64,
      'completed',
      'eliminated',
      null,
    ]);
  });

  it('takes points off the total and percentages off the percentage', () => {
    expect(score(testOutOf(290, 'national'), 190, { errors: 1, technicalPenalty: 0.5 })).toMatchObject({
      total: 188,
      percent: 64.328,
    });
    expect(score(testOutOf(340, 'feiSenior'), 238, { errors: 1 })).toMatchObject({ total: 238, percent: 68 });
  });

  it('never goes below 0%', () => {
    expect(score(testOutOf(100, 'national'), 1, { errors: 2, technicalPenalty: 0.5 }).percent).toBe(0);
  });

  it('has only a percentage "so far" while incomplete, and counts a zero as a mark', () => {
    const marks = [
      { no: 1, mark: 7 },
      { no: 2, mark: 0 },
      { no: 3, mark: null },
    ];
    expect(score(testOutOf(40), 0, { marks })).toMatchObject({ percent: null, percentSoFar: 35, unmarked: [3, 4] });
  });

  it('needs every mark to be submitted, unless the ride ended early', () => {
    const why = (rest) =>
      whyNotSubmittable(testOutOf(30), { ...blankSheet(), marks: [{ no: 1, mark: 6, comment: '' }], ...rest });
    expect([why({}), why({ outcome: 'retired' }), why({ errors: 3 })]).toEqual([
      'Give a mark for movements 2, 3.',
      null,
      null,
    ]);
  });

  it('is the same submission in any row order, but not with another comment', () => {
    const sheet = sheetOf(testOutOf(30), 21);
    expect(contentKey({ ...sheet, marks: sheet.marks.toReversed() })).toBe(contentKey(sheet));
    expect(contentKey({ ...sheet, marks: sheet.marks.map((row) => ({ ...row, comment: 'Tense' })) })).not.toBe(
      contentKey(sheet),
    );
  });
});

describe('a panel', () => {
  const test = testOutOf(290, 'national');
  const at = (position, points, rest = {}) => ({ position, test, content: sheetOf(test, points, rest) });
  const panel = (sheets, rounding = 'once') => scorePanel(['C', 'E'], sheets, rounding);

  it('rounds once, unless the class rounds each judge', () => {
    const sheets = [at('C', 192), at('E', 200)];
    expect([panel(sheets).percent, panel(sheets, 'each-judge').percent]).toEqual([67.586, 67.587]);
  });

  it("applies C's errors to every judge, and shows who disagreed", () => {
    const { judges, disagreeing } = panel([at('C', 200, { errors: 1 }), at('E', 200, { errors: 3 })]);
    expect([judges.map(({ total }) => total), disagreeing]).toEqual([[198, 198], ['E']]);
  });

  it('waits for every position, unless C ended the ride', () => {
    expect(panel([at('C', 200)])).toMatchObject({ percent: null, missing: ['E'] });
    expect(panel([at('E', 200)])).toMatchObject({ percent: null, outcome: null, missing: ['C'] });
    expect(panel([at('C', 200, { outcome: 'retired' })])).toMatchObject({ outcome: 'retired', missing: [] });
  });

  it('does not place a ride that C completed and E stopped marking', () => {
    expect(panel([at('C', 200), at('E', 0, { marks: [], outcome: 'retired' })])).toMatchObject({
      percent: null,
      missing: ['E'],
    });
  });

  it('points out a spread of over 5 percent', () => {
    expect([214.5, 215].map((points) => panel([at('C', 200), at('E', points)]).wideSpread)).toEqual([false, true]);
  });

  it('keeps a position whose judge was unassigned after marking', () => {
    const rules = { positions: ['C'], tieBreak: 'none', panelRounding: 'once' };
    expect(
      collateClass(rules, [{ nonCompetitive: false, sheets: [at('C', 200), at('E', 190)] }]).rides[0].percent,
    ).toBe(67.241);
  });
});

it('gives the FEI tests their printed maximums', () => {
  expect(OFFICIAL_OUTLINES.map(({ movements }) => maxPointsOf(movements))).toEqual([340, 340, 340, 460, 470]);
});

it('words places', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(formatPlace).join(' ')).toBe('1st 2nd 3rd 4th 11th 12th 21st 113th');
});
