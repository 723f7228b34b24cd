import * as z from 'zod';
import { Day } from '../api/common';
import { NewClass, type ShowClass, type ShowEvent } from '../api/events';
import { centsIn, formatDollars } from '../money/dollars';
import { DAY, HOUR, later, MINUTE } from '../time/durations';
import { typedTime } from '../time/typedTime';
import { calendarDay, clockTime, formatDay, formatDays, instantAt } from '../time/zones';

type Venue = Pick<ShowEvent, 'timezone' | 'startDate' | 'endDate'>;

const Fee = z.string().transform((typed, context) => {
  const cents = centsIn(typed);
  if (cents === null) context.addIssue('Enter dollars, such as 45 or 47.50, or 0 if it is free.');
  else if (!NewClass.shape.feeCents.safeParse(cents).success) context.addIssue('That fee is too large. Check it.');
  return cents ?? z.NEVER;
});

const Time = z.string().transform((typed, context) => {
  const time = typedTime(typed);
  if (time === null) context.addIssue('Enter a time, such as 9:30 am or 14:00.');
  // Few mean the small hours by "1:30", but a timetable is no place for a guess.
  else if (/^[1-5]([:.]?\d\d)?$/.test(typed.trim())) context.addIssue('Add am or pm.');
  return time ?? z.NEVER;
});

const Fields = NewClass.omit({ feeCents: true, startTime: true, closesAt: true }).extend({
  testId: z.string('Choose a test.').nullable(),
  fee: Fee,
  startDay: Day,
  startClock: Time,
  closesDay: Day,
  closesClock: Time,
});

/** A class as it is typed: dollars, and the days and times on the venue's own clock. */
export type TypedClass = z.input<typeof Fields>;

export function isDuringEvent(day: string, { startDate, endDate }: Venue): boolean {
  return day >= startDate && day <= endDate;
}

export function classFormSchema(event: Venue): z.ZodType<NewClass, TypedClass> {
  return Fields.transform(({ fee, startDay, startClock, closesDay, closesClock, ...rest }, context) => {
    const refuse = (field: keyof TypedClass, message: string): never => {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    const instant = (field: keyof TypedClass, day: string, time: string): string =>
      instantAt(day, time, event.timezone)?.toISOString() ??
      refuse(field, `Daylight saving skips ${time} on ${formatDay(day)}. Choose another time.`);

    if (!isDuringEvent(startDay, event))
      refuse('startDay', `The event is on ${formatDays(event.startDate, event.endDate)}.`);
    return {
      ...rest,
      feeCents: fee,
      startTime: instant('startClock', startDay, startClock),
      closesAt: instant('closesClock', closesDay, closesClock),
    };
  });
}

export function asTyped(theClass: ShowClass, { timezone }: Venue): TypedClass {
  const { name, testId, arena, capacity, intervalMin, tieBreak, panelRounding, startTime, closesAt } = theClass;
  return {
    ...{ name, testId, arena, capacity, intervalMin, tieBreak, panelRounding },
    fee: formatDollars(theClass.feeCents),
    startDay: calendarDay(startTime, timezone),
    startClock: clockTime(startTime, timezone),
    closesDay: calendarDay(closesAt, timezone),
    closesClock: clockTime(closesAt, timezone),
  };
}

/** A new class is like the one before, and starts after its rides, or an hour later while it has none. */
export function nextClass(event: Venue, previous: ShowClass | undefined): Partial<TypedClass> {
  if (previous) {
    const length = previous.rides * previous.intervalMin * MINUTE || HOUR;
    const startTime = later(new Date(previous.startTime), length).toISOString();
    return { ...asTyped({ ...previous, startTime }, event), name: '', testId: undefined };
  }
  return {
    name: '',
    arena: 'Arena 1',
    fee: '',
    capacity: 30,
    intervalMin: 8,
    tieBreak: 'collectives',
    panelRounding: 'once',
    startDay: event.startDate,
    startClock: '08:00',
    closesDay: later(new Date(event.startDate), -DAY).toISOString().slice(0, 10),
    closesClock: '17:00',
  };
}
