import { groupBy } from '@equestrian/core/lists/groupBy';
import type { Ride } from '../entries/rides';
import { holdsPlace, type Match } from './matchRides';

function timeOf(ride: Match | Ride): number {
  const time = 'listed' in ride ? (ride.listed.startTime ?? ride.held?.startTime) : ride.startTime;
  return time ? Date.parse(time) : Number.MAX_SAFE_INTEGER;
}

/**
 * The running order of each class in the file: by time, else as the file lists them.
 * An entry that the file leaves out stays behind the ride that it followed. `heldRides` is in running order.
 */
export function drawOrders(matches: Match[], heldRides: Ride[]): Map<Match | Ride, number> {
  const heldByClass = groupBy(heldRides, ({ classId }) => classId);
  const orders = new Map<Match | Ride, number>();
  for (const [classId, rows] of groupBy(matches, ({ listed }) => listed.theClass.id)) {
    const rowOf = new Map(rows.map((row) => [row.held, row]));
    let ahead: Match | undefined;
    const leftOut = (heldByClass.get(classId) ?? []).flatMap((ride) => {
      ahead = rowOf.get(ride) ?? ahead;
      return !rowOf.has(ride) && ride.drawOrder !== null && holdsPlace(ride) ? { ride, ahead } : [];
    });
    const followers = groupBy(leftOut, (each) => each.ahead);
    const behind = (row?: Match): Ride[] => followers.get(row)?.map(({ ride }) => ride) ?? [];
    [...behind(), ...rows.flatMap((row) => [row, ...behind(row)])]
      .sort((a, b) => timeOf(a) - timeOf(b))
      .forEach((ride, index) => orders.set(ride, index + 1));
  }
  return orders;
}
