import { groupBy } from '../lists/groupBy';
import { compare } from './fraction';
import type { PanelScore } from './panel';
import type { TieBreak } from './vocabulary';

export interface Placing {
  place: number | null;
  /** The rule that separated this ride from another on the same percentage. */
  tieBrokenBy: Exclude<TieBreak, 'none'> | null;
}

type Contender = Pick<PanelScore, 'percent' | 'tieKey'> & Placing & { nonCompetitive: boolean };

function placeLevelRides(level: readonly Contender[], firstPlace: number, tieBreak: TieBreak): Placing[] {
  const keys = tieBreak === 'none' || level.length === 1 ? [] : level.flatMap((ride) => ride.tieKey(tieBreak) ?? []);
  // A rule that cannot be applied to every level ride splits none of them.
  if (tieBreak === 'none' || keys.length < level.length)
    return level.map(() => ({ place: firstPlace, tieBrokenBy: null }));
  return keys.map((key) => ({
    place: firstPlace + keys.filter((other) => compare(other, key) > 0).length,
    tieBrokenBy: keys.some((other) => compare(other, key) !== 0) ? tieBreak : null,
  }));
}

/** Fills in each ride's place, by percentage. What stays level shares the place and the next is skipped (2, 2, 4). */
export function placeRides(rides: readonly Contender[], tieBreak: TieBreak): void {
  const contenders = rides.filter(({ percent, nonCompetitive }) => percent !== null && !nonCompetitive);
  const bestFirst = contenders.sort((a, b) => (b.percent ?? 0) - (a.percent ?? 0));
  let nextPlace = 1;
  for (const level of groupBy(bestFirst, ({ percent }) => percent).values()) {
    const placings = placeLevelRides(level, nextPlace, tieBreak);
    level.forEach((ride, index) => Object.assign(ride, placings[index]));
    nextPlace += level.length;
  }
}
