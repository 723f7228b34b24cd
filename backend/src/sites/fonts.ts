import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { notFound } from '../refusal';

const require = createRequire(import.meta.url);

const FAMILIES = [
  { family: 'Plus Jakarta Sans', from: '@fontsource-variable', cut: 'wght', weight: '200 800' },
  { family: 'Fraunces', from: '@fontsource-variable', cut: 'wght', weight: '100 900' },
  { family: 'Barlow Condensed', from: '@fontsource', cut: '700', weight: '700' },
];

/** A browser fetches a face only if the page uses it, and the second subset only for a letter such as ū. */
const SUBSETS = {
  latin: 'U+0-FF,U+131,U+152-153,U+2000-206F,U+20AC,U+2122',
  'latin-ext': 'U+100-130,U+132-151,U+154-2BA,U+1E00-1E9F',
};

const FACES = FAMILIES.flatMap(({ family, from, cut, weight }) =>
  Object.entries(SUBSETS).map(([subset, range]) => {
    const name = family.toLowerCase().replaceAll(' ', '-');
    const file = `${name}-${subset}-${cut}-normal.woff2`;
    return { family, weight, range, file, source: `${from}/${name}/files/${file}` };
  }),
);

export function fontFaces(base: string): string {
  return FACES.map(
    ({ family, weight, range, file }) =>
      `@font-face{font-family:'${family}';font-weight:${weight};font-display:swap;src:url(${base}/fonts/${file});unicode-range:${range}}`,
  ).join('');
}

export async function readFont(name: string): Promise<Buffer> {
  const face = FACES.find(({ file }) => file === name);
  if (!face) throw notFound('font');
  return readFile(require.resolve(face.source));
}
