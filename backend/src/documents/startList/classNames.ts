import { oneLine, plainWords } from '../table/rows';

/** "1.1" and "11" stay different classes, and "1 A" is "1A". */
function looseKey(name: string): string {
  return plainWords(name)
    .replace(/\bprelim\b/, 'preliminary')
    .replace(/\bprep\b/, 'preparatory')
    .replace(/\belem\b/, 'elementary')
    .replace(/(?<!\d) | (?!\d)/g, '');
}

export interface ClassFinder<Class> {
  named(text: string): Class | undefined;
  /** Also finds the name within a heading, such as "Class 3: Novice 2A (Arena 1)". */
  inHeading(text: string): Class | undefined;
}

export function classFinder<Class extends { name: string }>(classes: readonly Class[]): ClassFinder<Class> {
  const exact = new Map(classes.map((each) => [each.name.toLowerCase(), each]));
  const loose = new Map<string, Class | undefined>();
  for (const each of classes) {
    const key = looseKey(each.name);
    loose.set(key, loose.has(key) ? undefined : each);
  }
  const named = (text: string): Class | undefined =>
    exact.get(oneLine(text).toLowerCase()) ?? loose.get(looseKey(text));

  function inHeading(text: string): Class | undefined {
    const parts = text.slice(0, 300).split(/ [-–—] |[:,()|\n]|^class \d+\w? /i);
    const found = new Set(parts.flatMap((part) => named(part.trim()) ?? []));
    return named(text) ?? (found.size === 1 ? [...found][0] : undefined);
  }
  return { named, inHeading };
}
