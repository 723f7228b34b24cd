const LITTLE_WORDS = /^(the|and|of|inc)$/i;

/** Up to four letters, for a club that has no logo. */
export function initialsOf(name: string): string {
  const words = name.match(/\p{L}[\p{L}'’]*/gu)?.filter((word) => !LITTLE_WORDS.test(word)) ?? [];
  return words
    .slice(0, 4)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}
