import type { Problems } from '../../documents/table/problems';
import type { Ride } from '../entries/rides';
import { drawOrders } from './drawOrders';
import { HORSES, identify, RIDERS, type Identity } from './identities';
import { holdsPlace, type Match } from './matchRides';

/** A row, and what its entry will be after the import. */
export interface PlannedRide extends Match {
  rider: Identity<string>;
  horse: Identity<number>;
  drawOrder: number | null;
  startTime: string | null;
  extras: Record<string, string>;
}

export interface Plan {
  rides: PlannedRide[];
  /** Entries that the file leaves out, with their new place in the running order. */
  leftOut: { held: Ride; drawOrder: number | null }[];
}

/** A start list may not take a number from a horse that is still entered. */
function findNumberClashes({ rides, leftOut }: Plan, problems: Problems): void {
  const listedHorses = new Set(rides.map(({ horse }) => horse.id));
  const keeping = leftOut.filter(({ held }) => holdsPlace(held) && !listedHorses.has(held.horseId));
  const holders = new Map(keeping.map(({ held }) => [held.bridleNo, { id: held.horseId, name: held.horseName }]));
  for (const { horse } of rides) if (horse.tag === horse.before?.tag) holders.set(horse.tag, horse);

  for (const { listed, horse } of rides) {
    const holder = listed.bridleNo === null ? undefined : holders.get(listed.bridleNo);
    if (holder && holder.id !== horse.id) {
      problems.add(
        listed,
        `Bridle number ${listed.bridleNo} belongs to ${holder.name} in this event. Use another, give that horse a new one in this file, or withdraw its entries.`,
      );
    }
  }
}

/** A rider or horse that was entered online belongs to its account, and a start list cannot rename or readdress it. */
function keepOnlineDetails({ rides }: Plan, heldRides: Ride[]): void {
  const enteredOnline = new Set(
    heldRides.filter(({ imported }) => !imported).flatMap(({ riderId, horseId }) => [riderId, horseId]),
  );
  for (const { rider, horse } of rides) {
    if (rider.before && enteredOnline.has(rider.id)) Object.assign(rider, rider.before);
    if (horse.before && enteredOnline.has(horse.id)) horse.name = horse.before.name;
  }
}

/** A blank cell or a missing column leaves what the event has: an import adds and corrects, and never erases. */
export function planImport(matches: Match[], heldRides: Ride[], problems: Problems): Plan {
  const riderOf = identify(RIDERS, matches, heldRides);
  const horseOf = identify(HORSES, matches, heldRides);
  const orders = drawOrders(matches, heldRides);
  const matched = new Set(matches.map(({ held }) => held));
  const plan = {
    rides: matches.map((match) => ({
      ...match,
      rider: riderOf(match),
      horse: horseOf(match),
      drawOrder: orders.get(match) ?? null,
      startTime: match.listed.startTime ?? match.held?.startTime ?? null,
      extras: { ...match.held?.extras, ...match.listed.extras },
    })),
    leftOut: heldRides
      .filter((held) => !matched.has(held))
      .map((held) => ({ held, drawOrder: orders.get(held) ?? held.drawOrder })),
  };
  keepOnlineDetails(plan, heldRides);
  findNumberClashes(plan, problems);
  return plan;
}
