import { groupBy } from '@equestrian/core/lists/groupBy';
import type { ListedRide } from '../../documents/startList/readStartList';
import type { Problems } from '../../documents/table/problems';
import { combinationKey, nameKey } from './spelling';

const mention = ({ place }: ListedRide): string => place.replace(/^Row/, 'row');

/** Reports rows of one file that cannot both be right. */
export function findContradictions(rides: ListedRide[], problems: Problems): void {
  function compare(
    among: ListedRide[],
    keyOf: (ride: ListedRide) => unknown,
    objection: (ride: ListedRide, first: ListedRide) => string | false,
  ): void {
    for (const [first, ...others] of groupBy(among, keyOf).values()) {
      for (const ride of others) {
        const cause = objection(ride, first);
        if (cause) problems.add(ride, cause);
      }
    }
  }
  const numbered = rides.filter(({ bridleNo }) => bridleNo !== null);

  compare(
    rides,
    (ride) => ride.theClass.id + combinationKey(ride),
    (ride, first) =>
      `${ride.riderName} on ${ride.horseName} is already in ${ride.theClass.name}, on ${mention(first)}.`,
  );
  compare(
    numbered,
    ({ bridleNo }) => bridleNo,
    (ride, first) =>
      nameKey(ride.horseName) !== nameKey(first.horseName) &&
      `Bridle number ${ride.bridleNo} is given to ${ride.horseName} here and to ${first.horseName} on ${mention(first)}.`,
  );
  compare(
    numbered,
    combinationKey,
    (ride, first) =>
      ride.bridleNo !== first.bridleNo &&
      `${ride.horseName} has bridle number ${ride.bridleNo} here and ${first.bridleNo} on ${mention(first)}. A horse keeps one number.`,
  );
  compare(
    rides.filter(({ email }) => email !== null),
    combinationKey,
    (ride, first) =>
      ride.email !== first.email && `${ride.riderName} has ${ride.email} here and ${first.email} on ${mention(first)}.`,
  );
}
