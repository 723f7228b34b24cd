import { expect, it } from 'vitest';
import { POINTS_ONLY } from '../scoring/presets';
import { blankSheet, whyNotSubmittable } from './content';
import { fieldsOf, typedSheetSchema } from './typedSheet';

const movements = [1, 2, 5].map((no) => ({ no, text: '', coefficient: 1, collective: false }));
const test = { ...POINTS_ONLY, id: 'test', name: 'Novice', edition: 1, movements, maxPoints: 30 };

function typed(fields, initial = undefined) {
  const { data, error } = typedSheetSchema(test, initial, false).safeParse({ ...fieldsOf(test, initial), ...fields });
  if (data) expect(whyNotSubmittable(test, data.content)).toBeNull();
  return data?.content ?? error.issues.map(({ path }) => path.join('.'));
}

it('reads marks as people type them', () => {
  for (const spelling of ['6.5', '65', '6,5', ' 6.5 ', '6½'])
    expect(typed({ marks: [spelling, '0', '10'] }).marks.map(({ mark }) => mark)).toEqual([6.5, 0, 10]);
});

it('names each field that is wrong or missing', () => {
  expect(typed({ marks: ['6.7', '', '11'], errors: '1.5' })).toEqual(['marks.0', 'marks.1', 'marks.2', 'errors']);
});

it('lets a ride that ended early stop part-way', () => {
  expect(typed({ marks: ['6', '', ''], outcome: 'retired' }).outcome).toBe('retired');
  expect(typed({ marks: ['6', '', ''], errors: '3' }).errors).toBe(3);
});

it('takes a percentage in place of the marks, and none for a ride that did not finish', () => {
  for (const percent of ['68.125', '68,125', '68.125 %'])
    expect(typed({ as: 'percent', percent, marks: ['7', '7', '7'] })).toMatchObject({
      typedPercent: 68.125,
      marks: [],
    });
  for (const percent of ['', '100.5', '68.1255', '-1', '1e1'])
    expect(typed({ as: 'percent', percent })).toEqual(['percent']);
  expect(typed({ as: 'percent', percent: '60', outcome: 'retired' }).typedPercent).toBeUndefined();
});

it("keeps the judge's words and an odd penalty through a correction", () => {
  const marks = movements.map(({ no }) => ({ no, mark: 7, comment: `On ${no}` }));
  const initial = { ...blankSheet(), marks, technicalPenalty: 3, remarks: 'Calm' };
  expect(typed({ marks: ['7', '7', '8'] }, initial)).toEqual({
    ...initial,
    marks: marks.with(2, { ...marks[2], mark: 8 }),
  });
  expect(typed({ faults: '1' }, initial).technicalPenalty).toBe(2);
});
