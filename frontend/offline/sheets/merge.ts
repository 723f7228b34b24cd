import { contentKey } from '@equestrian/core/sheets/content';
import { withSetAside, type SheetRecord } from './record';

/** Everything in either list, once. `choose` picks between two items with the same id. */
function union<Item extends { id: string }>(
  theirs: Item[],
  mine: Item[],
  choose: (their: Item, my: Item) => Item,
): Item[] {
  const items = new Map(theirs.map((item) => [item.id, item]));
  for (const item of mine) {
    const their = items.get(item.id);
    items.set(item.id, their ? choose(their, item) : item);
  }
  return [...items.values()];
}

/**
 * Joins two tabs' versions of a sheet. Every submission is kept. When both changed the draft, one stays and the
 * other is set aside whole: a blend of the two would be a sheet that nobody gave.
 */
export function mergeRecords(base: SheetRecord | null, mine: SheetRecord, theirs: SheetRecord): SheetRecord {
  const changed = (side: SheetRecord): boolean => side.revision !== base?.revision;
  const submitted = (side: SheetRecord): boolean => side.submissions.length > (base?.submissions.length ?? 0);
  const theirsStays = !changed(mine) || (submitted(theirs) && !submitted(mine));
  const [stays, givesWay] = theirsStays ? [theirs, mine] : [mine, theirs];
  const clash = changed(mine) && changed(theirs);

  const keysOf = (side: SheetRecord | null): Set<string> => new Set(side?.setAside.map(contentKey));
  const [inBase, inMine, inTheirs] = [keysOf(base), keysOf(mine), keysOf(theirs)];
  const merged: SheetRecord = {
    ...stays,
    revision: clash ? Math.max(mine.revision, theirs.revision) + 1 : stays.revision,
    submissions: union(theirs.submissions, mine.submissions, (their, my) => (my.receipt ? my : their)),
    moves: union(theirs.moves, mine.moves, (their, my) => (my.unfinished ? their : my)),
    setAside: [
      ...theirs.setAside.filter((each) => inMine.has(contentKey(each)) || !inBase.has(contentKey(each))),
      ...mine.setAside.filter((each) => !inTheirs.has(contentKey(each)) && !inBase.has(contentKey(each))),
    ],
  };
  return clash ? withSetAside(merged, givesWay.draft) : merged;
}
