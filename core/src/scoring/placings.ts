import { compare } from './fraction';
import type { PanelScore } from './panel';
import type { TieBreak } from './vocabulary';

export interface Placing {
  place: number | null;
  /** The rule that separated this ride from another on the same percentage. */
  tieBrokenBy: Exclude<TieBreak, 'none'> | null;
}

type Contender = Pick<PanelScore, 'percent' | 'tieKeys'> & { nonCompetitive: boolean };

function placeLevelRides(level: readonly Contender[], firstPlace: number, tieBreak: TieBreak): Placing[] {
  const keys = tieBreak === 'none' ? [] : level.flatMap((ride) => ride.tieKeys[tieBreak] ?? []);
  // A rule that cannot be applied to every level ride splits none of them.
  if (tieBreak === 'none' || keys.length < level.length)
    return level.map(() => ({ place: firstPlace, tieBrokenBy: null }));
  return keys.map((key) => ({
    place: firstPlace + keys.filter((other) => compare(other, key) > 0).length,
    tieBrokenBy: keys.some((other) => compare(other, key) !== 0) ? tieBreak : null,
  }));
}

/** Places rides by percentage, in the order given. What stays level shares the place and the next is skipped (2, 2, 4). */
export function placeRides<Ride extends Contender>(rides: readonly Ride[], tieBreak: TieBreak): (Ride & Placing)[] {
  const placed = rides.map((ride): Ride & Placing => ({ ...ride, place: null, tieBrokenBy: null }));
  const byPercent = new Map<number, (Ride & Placing)[]>();
  for (const ride of placed) {
    if (ride.percent === null || ride.nonCompetitive) continue;
    byPercent.set(ride.percent, [...(byPercent.get(ride.percent) ?? []), ride]);
  }
  let nextPlace = 1;
  for (const [, level] of [...byPercent].sort(([a], [b]) => b - a)) {
    const placings = placeLevelRides(level, nextPlace, tieBreak);
    level.forEach((ride, index) => Object.assign(ride, placings[index]));
    nextPlace += level.length;
  }
  return placed;
}
