import { groupBy } from '@equestrian/core/lists/groupBy';
import type { Combination, NearMatch, NearMatchAnswers } from '@equestrian/core/api/imports';
import { createHash } from 'node:crypto';
import type { ListedRide } from '../../documents/startList/readStartList';
import type { Ride } from '../entries/rides';
import { combinationKey, couldBeSameName, nameKey, wordsOf } from './spelling';

export interface Match {
  listed: ListedRide;
  /** The entry that this row is. While its question is open, the one that it may be. */
  held: Ride | undefined;
  question?: NearMatch;
}

/** Keeps the search for near matches short when a huge class is replaced by another. */
const COMPARISONS = 500_000;

export const holdsPlace = ({ status }: Ride): boolean => status !== 'withdrawn' && status !== 'released';

interface Spelled<Item> {
  item: Item;
  rider: string[];
  horse: string[];
}

const spelled = <Item>(item: Item, { riderName, horseName }: Combination): Spelled<Item> => ({
  item,
  rider: wordsOf(riderName),
  horse: wordsOf(horseName),
});

/** Both names must be close, so sisters, or one rider's two horses, are never mistaken for each other. */
function isNear(row: Spelled<Match>, entry: Spelled<Ride>): boolean {
  const { bridleNo } = row.item.listed;
  const keepsNumber = bridleNo !== null && bridleNo === entry.item.bridleNo;
  return (keepsNumber || couldBeSameName(row.horse, entry.horse)) && couldBeSameName(row.rider, entry.rider);
}

/** Pairs each unmatched row with the first entry of its class that is close and that the file leaves out. */
function nearPairs(unmatched: Match[], leftOut: Ride[]): [Match, Ride][] {
  const entries = leftOut.map((ride) => spelled(ride, ride));
  const reach = Math.ceil(COMPARISONS / Math.max(1, unmatched.length));
  const byRider = groupBy(entries, ({ item }) => item.classId + nameKey(item.riderName));
  const byHorse = groupBy(entries, ({ item }) => item.classId + nameKey(item.horseName));
  const byClass = groupBy(entries, ({ item }) => item.classId);
  const searches = [
    ({ theClass, horseName }: ListedRide) => byHorse.get(theClass.id + nameKey(horseName)),
    ({ theClass, riderName }: ListedRide) => byRider.get(theClass.id + nameKey(riderName)),
    ({ theClass }: ListedRide) => byClass.get(theClass.id),
  ];
  const rows = unmatched.map((match) => spelled(match, match.listed));
  const pairs = new Map<Match, Ride>();
  const taken = new Set<Ride>();
  for (const search of searches) {
    for (const row of rows.filter(({ item }) => !pairs.has(item))) {
      const near = search(row.item.listed)
        ?.slice(0, reach)
        .find((entry) => !taken.has(entry.item) && isNear(row, entry));
      if (!near) continue;
      pairs.set(row.item, near.item);
      taken.add(near.item);
    }
  }
  return [...pairs];
}

/** Matches rows to entries on class, rider and horse. A near match counts only once it is answered "same". */
export function matchRides(
  listedRides: ListedRide[],
  heldRides: Ride[],
  answers: NearMatchAnswers,
): { matches: Match[]; questions: NearMatch[] } {
  const byKey = groupBy(heldRides, (ride) => ride.classId + combinationKey(ride));
  const matches = listedRides.map((listed): Match => {
    const same = byKey.get(listed.theClass.id + combinationKey(listed));
    return { listed, held: same?.find(holdsPlace) ?? same?.[0] };
  });

  const matched = new Set(matches.map(({ held }) => held));
  const leftOut = heldRides.filter((ride) => !matched.has(ride) && ride.imported && holdsPlace(ride));
  const questions = new Map<string, NearMatch>();
  for (const [match, ride] of nearPairs(
    matches.filter(({ held }) => !held),
    leftOut,
  )) {
    // One question covers every class in which the same correction is made.
    const id = createHash('sha256')
      .update(`${combinationKey(match.listed)}\n${combinationKey(ride)}`)
      .digest('hex')
      .slice(0, 16);
    const question = questions.get(id) ?? {
      id,
      inFile: { riderName: match.listed.riderName, horseName: match.listed.horseName },
      inEvent: { riderName: ride.riderName, horseName: ride.horseName },
      classNames: [],
      answer: answers[id] ?? null,
    };
    question.classNames.push(match.listed.theClass.name);
    questions.set(id, question);
    if (question.answer !== 'different') match.held = ride;
    match.question = question;
  }
  return { matches, questions: [...questions.values()] };
}
