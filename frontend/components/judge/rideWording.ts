import type { Ride } from '../../offline/sheets/record';

export const horseOf = ({ horseName }: Ride): string => horseName || 'Spare sheet';

/** "No. 12 Copper Penny". */
export const rideName = (ride: Ride): string => (ride.bridleNo ? `No. ${ride.bridleNo} ` : '') + horseOf(ride);
