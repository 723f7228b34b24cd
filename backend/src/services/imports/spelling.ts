import type { Combination } from '@equestrian/core/api/imports';
import { distance } from 'fastest-levenshtein';
import { plainWords } from '../../documents/table/rows';

/** Letter case, spacing and the style of apostrophe or hyphen never make another name. An accent can. */
export function nameKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/[‘’`´ʼ]/g, "'")
    .replace(/[‐‑–—]/g, '-')
    .replace(/\s+/g, ' ');
}

export const combinationKey = ({ riderName, horseName }: Combination): string =>
  `${nameKey(riderName)}\t${nameKey(horseName)}`;

/** A list typed in capitals, or without any, does not undo "McDonald". */
export function betterSpelling(held: string, listed: string): string {
  const isOneCase = listed === listed.toUpperCase() || listed === listed.toLowerCase();
  return isOneCase && nameKey(held) === nameKey(listed) ? held : listed;
}

export const wordsOf = (name: string): string[] => plainWords(name).split(' ');

function areAlike(a: string, b: string): boolean {
  if (a === b) return true;
  // "Rider 1" is not a slip for "Rider 2".
  if (/\d/.test(a + b)) return false;
  if (a.startsWith(b) || b.startsWith(a)) return true;
  const slips = distance(a, b);
  const isTransposed = (): boolean => [...a].sort().join('') === [...b].sort().join('');
  return slips <= 1 || (slips === 2 && (Math.min(a.length, b.length) >= 6 || isTransposed()));
}

/** Whether one name could be a correction of the other: a slip, an accent, a short form, or words added or reordered. */
export function couldBeSameName(a: string[], b: string[]): boolean {
  if (a.join('') === b.join('')) return true;
  const [fewer, more] = a.length <= b.length ? [a, b] : [b, a];
  const unused = [...more];
  return fewer.every((word) => {
    const exact = unused.indexOf(word);
    const index = exact >= 0 ? exact : unused.findIndex((other) => areAlike(word, other));
    return index >= 0 && unused.splice(index, 1).length > 0;
  });
}
