import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OUTCOMES, POSITIONS } from '../scoring/vocabulary';
import { blankSheet, marksKey } from '../sheets/content';
import { DAMAGED_CODE, readCode, writeCodes } from './codes';
import { eventTag, relayedFrom, rideTag } from './relayedSheet';

const SEEDED = { seed: 5, numRuns: 60 };
const id = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const event = eventTag(id(1), id(2));
const ride = { classId: id(3), testId: id(4), riderId: id(5), horseId: id(6) };
const upload = (marks, rest = {}) => ({
  ...{ ...blankSheet(), id: `${id(7)}-C`, status: 'submitted', ride, judgeId: id(8), substituteName: 'Marion Vale' },
  marks: marks.map((mark, index) => ({ no: index + 1, mark, comment: 'Active' })),
  ...rest,
});

const anyVersion = fc.record({
  marks: fc.uniqueArray(
    fc.record({
      no: fc.integer({ min: 1, max: 999 }),
      mark: fc.option(fc.nat(20).map((halves) => halves / 2)),
      comment: fc.string(),
    }),
    { selector: ({ no }) => no, maxLength: 100, size: 'max' },
  ),
  errors: fc.nat(10),
  technicalPenalty: fc.nat(1_000_000).map((thousandths) => thousandths / 1000),
  outcome: fc.constantFrom(...OUTCOMES),
  judgeId: fc.option(fc.uuid(), { nil: undefined }),
  substituteName: fc.string({ unit: 'grapheme', maxLength: 20 }),
});
const anySheet = fc
  .tuple(fc.uuid(), fc.constantFrom(...POSITIONS), fc.boolean(), fc.integer({ min: 1, max: 99_999 }))
  .chain(([uuid, position, isSpare, bridleNo]) => {
    const head = isSpare
      ? { id: `spare-${uuid}`, spare: { ...ride, position, bridleNo } }
      : { id: `${uuid}-${position}` };
    return fc.array(anyVersion, { minLength: 1, maxLength: 6 }).map((versions) => ({
      bridleNo,
      uploads: versions.map((each, n) => upload([], { ...head, ...each, amendmentReason: n ? 'Misheard' : undefined })),
    }));
  });

const flat = (sheets) => sheets.flatMap(({ versions, ...head }) => versions.map((version) => ({ ...head, version })));

test('all that scores survives the trip, and each code is read alone', () => {
  fc.assert(
    fc.property(fc.array(anySheet, { maxLength: 6 }), (given) => {
      const sheets = given.flatMap(({ uploads, bridleNo }) => relayedFrom(uploads, bridleNo));
      const codes = writeCodes({ event, sheets });
      const read = flat(codes.flatMap(({ text }) => readCode(text).sheets));
      expect(read).toEqual(flat(sheets));
      expect(read.map(({ version }) => marksKey(version.content))).toEqual(
        given.flatMap(({ uploads }) => uploads.map(marksKey)),
      );
      // The alphanumeric mode's characters, and its capacity at medium correction.
      for (const { text } of codes) expect(text).toMatch(/^[A-Z\d:]{1,3391}$/);
    }),
    SEEDED,
  );
});

test('a changed or shortened code is refused', () => {
  const [{ text }] = writeCodes({ event, sheets: relayedFrom([upload([7, 6.5, 8])], 12) });
  for (let at = 'EQM1:'.length; at < text.length; at += 1) {
    expect(readCode(text.slice(0, at))).toBe(DAMAGED_CODE);
    expect(readCode(text.slice(0, at) + (text[at] === 'A' ? 'B' : 'A') + text.slice(at + 1))).toBe(DAMAGED_CODE);
  }
  expect(readCode(text.replace('EQM1', 'EQM2'))).toMatch(/another version/);
  expect(readCode('https://example.org')).toMatch(/does not hold marks/);
});

test.each([
  [20, 3],
  [37, 5],
])('a class of 30 on a test of %i movements takes %i codes', (movements, count) => {
  const sheets = Array.from({ length: 30 }, (_, n) =>
    relayedFrom([upload(Array(movements).fill(7), { id: `${id(100 + n)}-C` })], n + 1),
  );
  expect(writeCodes({ event, sheets: sheets.flat() })).toHaveLength(count);
});

test('a tag changes with the ride, position, class, test, rider or horse', () => {
  const others = Object.keys(ride).map((key) => rideTag(`${id(7)}-C`, { ...ride, [key]: id(99) }));
  const tags = [...[`${id(7)}-C`, `${id(7)}-E`, `${id(9)}-C`].map((each) => rideTag(each, ride)), ...others];
  expect(new Set(tags).size).toBe(7);
});

test('drafts, and amendments that change only words, are not relayed', () => {
  expect(relayedFrom([upload([7], { status: 'draft' })], 1)).toEqual([]);
  const amended = (marks) => upload(marks, { amendmentReason: 'Misheard', remarks: 'Well ridden' });
  const [{ versions }] = relayedFrom([upload([7]), amended([7]), amended([8])], 1);
  expect(versions.map(({ amendment }) => amendment)).toEqual([0, 2]);
});
