import type { Entry } from '../api/entries';

type Ride = Pick<Entry, 'riderName' | 'horseName' | 'bridleNo'>;

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** Digits find bridle numbers that start with them, the exact one first. Anything else finds a horse or rider. */
export function searchRides<Item>(items: Item[], typed: string, rideOf: (item: Item) => Ride): Item[] {
  const wanted = folded(typed.trim());
  const number = /^#?0*(\d+)$/.exec(wanted)?.[1];
  if (!number) {
    const words = wanted.split(/\s+/);
    return items.filter((item) => {
      const names = folded(`${rideOf(item).horseName} ${rideOf(item).riderName}`);
      return words.every((word) => names.includes(word));
    });
  }
  const isExact = (item: Item): boolean => rideOf(item).bridleNo === Number(number);
  const longer = items.filter((item) => !isExact(item) && String(rideOf(item).bridleNo).startsWith(number));
  return [...items.filter(isExact), ...longer];
}
