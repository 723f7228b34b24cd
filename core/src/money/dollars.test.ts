import fc from 'fast-check';
import { expect, it } from 'vitest';
import { centsIn, formatDollars } from './dollars';

it.each([
  ['45', 4500],
  [' $47.5 ', 4750],
  ['$ 19.99', 1999],
  ['A$1,250.00', 125_000],
  ['45.', 4500],
  ['.50', 50],
  ['0', 0],
  ['Free', 0],
])('reads "%s" as %i cents', (typed, cents) => expect(centsIn(typed)).toBe(cents));

it.each(['', '$', '.', '45,50', '4.555', '-5', '1e3', '45 or 50'])('does not guess at "%s"', (typed) =>
  expect(centsIn(typed)).toBeNull(),
);

it('writes dollars so that they read back the same', () => {
  expect(formatDollars(123_456_705)).toBe('$1,234,567.05');
  fc.assert(
    fc.property(fc.nat(1e9), (cents) => centsIn(formatDollars(cents)) === cents),
    { seed: 1 },
  );
});
