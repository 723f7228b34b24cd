import type { ShowEvent } from '../api/events';
import { DAY } from '../time/durations';

type Days = Pick<ShowEvent, 'startDate' | 'endDate'>;

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY;

/** How many days an event's timetable moves with its dates. An event that only gains or loses days has not moved. */
export function daysMoved(before: Days, after: Days): number {
  const first = daysBetween(before.startDate, after.startDate);
  return first * daysBetween(before.endDate, after.endDate) > 0 ? first : 0;
}
