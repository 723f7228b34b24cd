import { groupBy } from '@equestrian/core/lists/groupBy';
import { plural } from '@equestrian/core/text/plural';
import type { DeskClass } from '../../../offline/desk/collation';
import type { Ride } from '../../../offline/sheets/record';
import { rideName } from '../../judge/rideWording';

export const sheetName = (ride: Ride): string => `${rideName(ride)}, at ${ride.position}`;

export const progressOf = ({ sheetsIn, missing }: DeskClass): string =>
  sheetsIn + missing.length > 0 ? `${sheetsIn} of ${plural(sheetsIn + missing.length, 'sheet')} in` : 'No rides';

/** "Missing from C: No. 3, 4. From E: No. 4." */
export function missingIn({ missing }: DeskClass): string {
  const byPosition = [...groupBy(missing, ({ ride }) => ride.position)];
  const lists = byPosition.map(
    ([position, sheets]) => `${position}: No. ${sheets.map(({ ride }) => ride.bridleNo ?? ride.horseName).join(', ')}.`,
  );
  return lists.length > 0 ? `Missing from ${lists.join(' From ')}` : 'None missing.';
}
