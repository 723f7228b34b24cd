import { expect, it } from 'vitest';
import { setUpSteps } from './setUp';

const classes = [
  { id: 'ridden', rides: 3, testId: 'test' },
  { id: 'empty', rides: 0, testId: 'test' },
];
const judges = [{ assignments: [{ classId: 'ridden', position: 'C' as const }] }];
const final = {
  classId: 'ridden',
  sheetsIn: 3,
  missingSheets: 0,
  openFlags: 0,
  changedSincePublished: false,
  publication: { publishedAt: '2027-07-10T01:00:00Z', provisional: false },
};
const left = (facts) =>
  setUpSteps({ tests: 1, classes, judges, progress: [final], ...facts }).flatMap(({ name, done }) =>
    done ? [] : name,
  );

it('leaves every step to do for a newcomer', () => {
  expect(left({ tests: 0, classes: [], judges: [], progress: [] })).toHaveLength(5);
});

it('is not held back by a class with no rides', () => expect(left({})).toEqual([]));

it('needs a judge for each class with rides', () =>
  expect(left({ judges: [{ assignments: [] }] })).toEqual(['judges']));

it.each([
  { openFlags: 1 },
  { changedSincePublished: true },
  { publication: { provisional: true } },
  { publication: null },
])('does not call results done with %o', (change) =>
  expect(left({ progress: [{ ...final, ...change }] })).toEqual(['results']),
);
