import { calendarDay, clockTime, formatDay, instantAt, zoneLabel, type Zone } from '@equestrian/core/time/zones';
import { format, isValid, parse } from 'date-fns';
import { quoted } from '../table/rows';

export interface EventDays {
  timezone: Zone;
  startDate: string;
  endDate: string;
}

export type TimeReading = { instant: string } | { fault: string };

const HOUR = 60;
const CLOCK =
  /(?:^|[\sT,])(\d{1,2})(?:[:.h](\d{1,2})(?:[:.]\d\d(?:\.\d+)?)?|(\d\d))?\s*(?:([ap])\.?\s?m?\.?|h|hrs?)?$/i;
const ZONE_LABEL = /\s*\(?\b(A[ECW]{1,2}[SD]T|LH[SD]T)\)?$/i;
const WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;
// Day before month comes first. The American order is taken only when that reading is no day of the event.
const DATE_FORMATS = [
  'd M yy',
  'd M yyyy',
  'yyyy M d',
  'd MMMM yy',
  'd MMMM yyyy',
  'MMMM d yyyy',
  'd MMMM',
  'MMMM d',
  'd M',
  'M d yy',
  'M d yyyy',
];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/i;

const twoDigits = (number: number): string => String(number).padStart(2, '0');
const clockOf = (minutes: number): string => `${twoDigits(Math.floor(minutes / HOUR))}:${twoDigits(minutes % HOUR)}`;

/** The day of the event that a date means, if any. */
function eventDay(text: string, { startDate, endDate }: EventDays): string | undefined {
  const words = text
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  return DATE_FORMATS.map((pattern) => parse(words, pattern, new Date(`${startDate}T12:00`)))
    .filter((date) => isValid(date))
    .map((date) => format(date, 'yyyy-MM-dd'))
    .find((day) => day >= startDate && day <= endDate);
}

/** Nobody rides at 1:30 in the morning, and "6:07" in a class that starts at 18:00 is in the evening. */
function meansAfternoon(minutes: number, classStart: number): boolean {
  const later = minutes + 12 * HOUR;
  return (
    minutes < 5 * HOUR || (classStart >= 12 * HOUR && later >= classStart - 2 * HOUR && later <= classStart + 5 * HOUR)
  );
}

/** Minutes after midnight, and whatever was written before the time. */
function splitClock(text: string, classStart: number): { minutes: number; before: string } | null {
  if (/^(12 ?)?(noon|midday)$/i.test(text)) return { minutes: 12 * HOUR, before: '' };
  // A time cell that lost its format is a fraction of a day, after the day's serial number if it had a date.
  const [, serial, fraction] = /^(0|\d{5})[.,](\d+)$/.exec(text) ?? [];
  if (fraction) {
    const day = new Date(Date.UTC(1899, 11, 30 + Number(serial))).toISOString().slice(0, 10);
    return { minutes: Math.round(Number(`0.${fraction}`) * 24 * HOUR), before: serial === '0' ? '' : day };
  }
  const match = CLOCK.exec(text.replace(/^(\d\d?),(\d\d?)$/, '$1.$2'));
  if (!match) return null;
  const [written, hourText = '', separated, joined, half] = match;
  if (separated?.length === 1 && !written.includes(`.${separated}`)) return null;
  // A spreadsheet shows 9.30 as 9.3.
  const [hour, minute] = [Number(hourText), Number((separated ?? joined ?? '').padEnd(2, '0'))];
  const isPm = half?.toLowerCase() === 'p';
  if (hour > 23 || minute >= HOUR || (half && !isPm && hour > 12)) return null;

  const minutes = hour * HOUR + minute;
  const before = text.slice(0, match.index).trim();
  if (half) return { minutes: (minutes % (12 * HOUR)) + (isPm ? 12 * HOUR : 0), before };
  const isOpen = hour < 12 && !hourText.startsWith('0');
  return { minutes: isOpen && meansAfternoon(minutes, classStart) ? minutes + 12 * HOUR : minutes, before };
}

/** A ride's time at the venue: on its class's day, unless the row gives a later day of the event. */
export function readTime(cell: string, dateCell: string, classStartTime: string, event: EventDays): TimeReading {
  const { timezone } = event;
  const classDay = calendarDay(classStartTime, timezone);
  const [startHour = 0, startMinute = 0] = clockTime(classStartTime, timezone).split(':').map(Number);
  const exact = WITH_OFFSET.test(cell) ? new Date(cell) : null;
  const local = exact && isValid(exact) ? `${calendarDay(exact, timezone)} ${clockTime(exact, timezone)}` : cell;

  if (/^[1-9]\d?\.5$/.test(local))
    return { fault: `${quoted(cell)} could be half past or ten to. Write it with a colon, such as 9:30.` };
  const clock = local.length <= 60 && splitClock(local.replace(ZONE_LABEL, ''), startHour * HOUR + startMinute);
  if (!clock) return { fault: `${quoted(cell)} isn't a time. Write it like 9:07 or 1:30 pm.` };

  const { minutes, before } = clock;
  const isDated = before.replace(WEEKDAY, '') !== '';
  const day = isDated ? eventDay(before, event) : (dateCell && eventDay(dateCell, event)) || classDay;
  const weekday = WEEKDAY.exec(before || dateCell)?.[1]?.toLowerCase();
  if (!day || day < classDay || (weekday && !formatDay(day).toLowerCase().startsWith(weekday))) {
    return {
      fault: `${quoted(before || dateCell)} isn't this class's day, ${formatDay(classDay)}. Correct the row or the class.`,
    };
  }
  const instant = instantAt(day, clockOf(minutes), timezone);
  if (!instant) return { fault: `There is no ${clockOf(minutes)} on ${formatDay(day)}, when the clocks change.` };
  const label = ZONE_LABEL.exec(local)?.[1]?.toUpperCase();
  const venueLabel = zoneLabel(instant, timezone);
  if (label && label !== venueLabel) return { fault: `${quoted(cell)} isn't in the venue's time, ${venueLabel}.` };
  return { instant: instant.toISOString() };
}
