import { describe, expect, it } from 'vitest';
import type { ShowClass } from '../api/events';
import { ZONES, type Zone } from '../time/zones';
import { asTyped, classFormSchema, nextClass } from './classForm';

const on = (day, timezone: Zone = 'Australia/Sydney') => ({ timezone, startDate: day, endDate: day });
const WINTER = on('2027-07-10');

function parse(typed, event = WINTER) {
  return classFormSchema(event).safeParse({
    ...nextClass(event, undefined),
    name: 'Novice',
    testId: null,
    fee: '45',
    ...typed,
  });
}
const faults = (typed, event?) => parse(typed, event).error?.issues.map(({ path, message }) => `${path}: ${message}`);

describe('a typed class', () => {
  it.each([
    ['9', '23:00'],
    ['930', '23:30'],
    ['9.30am', '23:30'],
    ['12 pm', '02:00'],
    ['12:15 AM', '14:15'],
    ['2:15 p.m.', '04:15'],
    ['1415', '04:15'],
  ])('reads "%s" at the venue', (startClock, utc) =>
    expect(parse({ startClock }).data?.startTime).toContain(`T${utc}`),
  );

  it.each(['', '24:00', '9:60', '9.5', '13am', 'soon'])('refuses the time "%s"', (startClock) =>
    expect(faults({ startClock })).toEqual(['startClock: Enter a time, such as 9:30 am or 14:00.']),
  );

  it('asks which half of the day "1:30" is in', () => {
    expect(faults({ startClock: '1:30' })).toEqual(['startClock: Add am or pm.']);
  });

  it('refuses a time that daylight saving skips, only where it does', () => {
    expect(faults({ startClock: '02:30' }, on('2027-10-03'))).toEqual([
      'startClock: Daylight saving skips 02:30 on Sun 3 Oct 2027. Choose another time.',
    ]);
    expect(parse({ startClock: '02:30' }, on('2027-10-03', 'Australia/Brisbane')).data?.startTime).toBe(
      '2027-10-02T16:30:00.000Z',
    );
  });

  it('refuses a day outside the event', () => {
    expect(faults({ startDay: '2027-07-11' })).toEqual(['startDay: The event is on Sat 10 Jul 2027.']);
  });

  it.each(Object.keys(ZONES) as Zone[])('is unchanged by editing on both changeover days in %s', (zone) => {
    for (const event of [on('2027-04-04', zone), on('2027-10-03', zone)]) {
      const saved = parse({ startClock: '9:07' }, event).data as ShowClass;
      const typed = asTyped(saved, event);
      expect(typed).toMatchObject({ startDay: event.startDate, startClock: '09:07' });
      expect(parse(typed, event).data).toEqual(saved);
    }
  });
});

it("starts the next class after the last one's rides, and leaves its test to be chosen", () => {
  const previous = { ...parse({ arena: 'Indoor' }).data, rides: 10 } as ShowClass;
  expect(nextClass(WINTER, previous)).toMatchObject({
    name: '',
    testId: undefined,
    arena: 'Indoor',
    fee: '$45.00',
    startClock: '09:20',
  });
});
