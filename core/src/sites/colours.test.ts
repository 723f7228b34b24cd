import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contrast, headerColours, sitePalette } from './colours';

const channel = fc.oneof(fc.integer({ min: 0, max: 255 }), fc.constantFrom(0, 117, 118, 119, 255));
const colour = fc
  .tuple(channel, channel, channel)
  .map((rgb) => `#${rgb.map((each) => each.toString(16).padStart(2, '0')).join('')}`);

const TEXT_ON_GROUND = [
  ['onBrand', 'brand'],
  ['onAccent', 'accent'],
  ['onDeep', 'deep'],
  ['accentOnDeep', 'deep'],
  ...['ink', 'muted', 'link', 'deep'].flatMap((text) => ['card', 'page', 'tint'].map((ground) => [text, ground])),
] as [keyof ReturnType<typeof sitePalette>, keyof ReturnType<typeof sitePalette>][];

test("contrast gives WCAG's well-known ratios", () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54);
  expect(contrast('#ff0000', '#ffffff')).toBeCloseTo(4.0);
});

test('any two colours are kept as chosen, with text that reaches AA', () => {
  fc.assert(
    fc.property(colour, colour, (brand, accent) => {
      const palette = sitePalette({ brand, accent });
      expect([palette.brand, palette.accent]).toEqual([brand, accent]);
      expect(TEXT_ON_GROUND.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual([]);
      expect(contrast(headerColours(brand).text, brand)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 4, numRuns: 500 },
  );
});
