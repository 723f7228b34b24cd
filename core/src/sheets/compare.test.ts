import { expect, it } from 'vitest';
import { POINTS_ONLY } from '../scoring/presets';
import { compareVersions } from './compare';
import { blankSheet } from './content';

const movements = [1, 2].map((no) => ({ no, text: '', coefficient: 1, collective: false }));
const test = { ...POINTS_ONLY, id: 'test', name: 'Novice', edition: 1, movements, maxPoints: 20 };
const mark = (no, value, comment = '') => ({ no, mark: value, comment });
const version = (content = {}) => ({ test, content: { ...blankSheet(), marks: [mark(1, 7), mark(2, 0)], ...content } });

const differences = (content) =>
  compareVersions([version(), version(content)])
    .filter(({ differs }) => differs)
    .map(({ label, readings }) => [label, ...readings.map(({ value, comment }) => `${value} ${comment}`.trim())]);

it('ignores the order of marks and stray spaces', () => {
  expect(differences({ marks: [mark(2, 0, ' '), mark(1, 7)] })).toEqual([]);
});

it('marks a comment or remark that differs, though the score is the same', () => {
  expect(differences({ marks: [mark(1, 7, 'Late'), mark(2, 0)], remarks: 'Calm' })).toEqual([
    ['Movement 1', '7', '7 Late'],
    ['Remarks', '–', 'Calm'],
  ]);
});

it('tells a zero from no mark, and shows elimination by errors', () => {
  expect(differences({ marks: [mark(1, 7)], errors: 3 })).toEqual([
    ['Result', '35.000%', 'Eliminated'],
    ['Movement 2', '0', '–'],
    ['Errors of course', '0', '3'],
  ]);
});
