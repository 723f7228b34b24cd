import fc from 'fast-check';
import { expect, it } from 'vitest';
import { collateClass } from '../src/scoring/collate';
import { scoreSheet } from '../src/scoring/score';
import { OUTCOMES, PANEL_ROUNDINGS, PENALTY_UNITS, POSITIONS, TIE_BREAKS } from '../src/scoring/vocabulary';
import { referencePlacings, referenceScore } from './reference';

const SEED = 20270106;
const amount = fc.oneof(
  fc.constantFrom(0.5, 1, 2, 4),
  fc.integer({ min: 1, max: 9999 }).map((n) => n / 1000),
);

const anyTest = (maxLength) =>
  fc.record({
    movements: fc
      .array(fc.record({ coefficient: fc.integer({ min: 1, max: 4 }), collective: fc.boolean() }), {
        minLength: 1,
        maxLength,
        size: 'max',
      })
      .map((rows) => rows.map((row, i) => ({ ...row, no: i + 1 }))),
    errorPenalties: fc.array(amount, { maxLength: 3 }),
    errorUnit: fc.constantFrom(...PENALTY_UNITS),
    technicalUnit: fc.constantFrom(...PENALTY_UNITS),
  });

const mostly = (usual, rare) => fc.oneof({ weight: 5, arbitrary: fc.constant(usual) }, rare);

const anySheet = (test, halves) =>
  fc.record({
    marks: fc.tuple(...test.movements.map(({ no }) => fc.integer(halves).map((half) => ({ no, mark: half / 2 })))),
    errors: mostly(0, fc.integer({ min: 1, max: 4 })),
    technicalPenalty: mostly(0, amount),
    outcome: mostly('completed', fc.constantFrom(...OUTCOMES)),
  });

it('scores any sheet as exact arithmetic does', () => {
  const cases = anyTest(45).chain((test) => fc.tuple(fc.constant(test), anySheet(test, { min: 0, max: 20 })));
  fc.assert(
    fc.property(
      cases,
      ([test, sheet]) => void expect(scoreSheet(test, sheet)).toMatchObject(referenceScore(test, sheet)),
    ),
    { seed: SEED, numRuns: 2000 },
  );
});

it('rounds every total on every usual maximum as exact arithmetic does', () => {
  for (const count of [16, 22, 29, 32, 34, 40, 46, 47]) {
    const movements = Array.from({ length: count }, (_, i) => ({ no: i + 1, coefficient: 1, collective: false }));
    const test = { movements, errorPenalties: [], errorUnit: 'points', technicalUnit: 'points' };
    for (let halves = 0; halves <= count * 20; halves++) {
      const marks = movements.map(({ no }) => ({ no, mark: Math.min(20, Math.max(0, halves - (no - 1) * 20)) / 2 }));
      const sheet = { marks, errors: 0, technicalPenalty: 0, outcome: 'completed' };
      expect(scoreSheet(test, sheet).percent).toBe(referenceScore(test, sheet).percent);
    }
  }
});

it('places any class as exact arithmetic does, in whatever order its sheets arrive', () => {
  // Short tests and a narrow range of marks, so that ties are common.
  const cases = fc.tuple(anyTest(4), fc.integer({ min: 1, max: 5 })).chain(([test, judges]) => {
    const contents = fc.array(anySheet(test, { min: 12, max: 14 }), { minLength: judges, maxLength: judges });
    return fc.record({
      test: fc.constant(test),
      rules: fc.record({
        positions: fc.constant(POSITIONS.slice(0, judges)),
        tieBreak: fc.constantFrom(...TIE_BREAKS),
        panelRounding: fc.constantFrom(...PANEL_ROUNDINGS),
      }),
      rides: fc.array(fc.record({ contents, nonCompetitive: mostly(false, fc.boolean()) }), {
        maxLength: 12,
        size: 'max',
      }),
    });
  });
  const seen = { split: 0, shared: 0 };
  fc.assert(
    fc.property(cases, ({ test, rules, rides }) => {
      const withSheets = rides.map((ride, index) => ({
        ...ride,
        index,
        sheets: ride.contents.map((content, i) => ({ position: POSITIONS[i], test, content })).reverse(),
      }));
      const collated = collateClass(rules, withSheets).rides;
      const places = collated.flatMap(({ place }) => place ?? []);
      expect(places).toEqual(places.toSorted((a, b) => a - b));
      expect(collated.toSorted((a, b) => a.index - b.index).map(({ place, percent }) => [place, percent])).toEqual(
        referencePlacings(test, rules, rides),
      );
      if (collated.some(({ tieBrokenBy }) => tieBrokenBy)) seen.split += 1;
      if (new Set(places).size < places.length) seen.shared += 1;
    }),
    { seed: SEED, numRuns: 600 },
  );
  expect(Math.min(seen.split, seen.shared)).toBeGreaterThan(30);
});
