/** What an editor has typed, and the saved fields that it began from. Fields are compared after `tidy`. */
export interface Edits<Fields> {
  base: Fields;
  mine: Fields;
  /** A save whose answer never came, and which may yet turn up as the server's copy. */
  sent: Fields | null;
}

export type Tidy<Fields> = (fields: Fields) => Fields;

export const isSame = (one: unknown, other: unknown): boolean => JSON.stringify(one) === JSON.stringify(other);

/**
 * Folds in the server's newer copy, field by field. A field that only they changed becomes theirs. One that both
 * changed stays mine, and is listed in `clashes` for the editor to choose.
 */
export function merge<Fields extends object>(
  { base, mine, sent }: Edits<Fields>,
  theirs: Fields,
  tidy: Tidy<Fields>,
): { merged: Fields; clashes: (keyof Fields)[] } {
  const tidied = tidy(mine);
  const merged = { ...mine };
  const clashes: (keyof Fields)[] = [];
  for (const name of Object.keys(theirs) as (keyof Fields)[]) {
    const isNoNews = [base, tidied, sent].some((known) => known && isSame(known[name], theirs[name]));
    if (isNoNews) continue;
    if (isSame(tidied[name], base[name])) merged[name] = theirs[name];
    else clashes.push(name);
  }
  return { merged, clashes };
}
