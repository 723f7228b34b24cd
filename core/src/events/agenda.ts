import type { OwnEntry } from '../api/entries';
import { calendarDay } from '../time/zones';

const when = ({ startTime, event }: OwnEntry): number => Date.parse(startTime ?? `${event.endDate}T23:59:59Z`);

/** A ride is upcoming until it has a result or its day has ended at the venue, since classes run late. */
function isUpcoming({ result, startTime, event }: OwnEntry, now: Date): boolean {
  const day = startTime ? calendarDay(startTime, event.timezone) : event.endDate;
  return !result?.outcome && day >= calendarDay(now, event.timezone);
}

/** A rider's entries: the upcoming ones soonest first, and the past ones latest first. */
export function agendaOf(entries: OwnEntry[], now: Date): { upcoming: OwnEntry[]; past: OwnEntry[] } {
  const inOrder = [...entries].sort((a, b) => when(a) - when(b));
  return {
    upcoming: inOrder.filter((entry) => isUpcoming(entry, now)),
    past: inOrder.filter((entry) => !isUpcoming(entry, now)).reverse(),
  };
}
