import { expect, it } from 'vitest';
import { calendarDay, instantAt, labelledTime, ZONES } from '../src/time/zones';

const SUMMER_AND_WINTER = {
  'Australia/Sydney': ['11:00 AEDT', '10:00 AEST'],
  'Australia/Melbourne': ['11:00 AEDT', '10:00 AEST'],
  'Australia/Hobart': ['11:00 AEDT', '10:00 AEST'],
  'Australia/Brisbane': ['10:00 AEST', '10:00 AEST'],
  'Australia/Adelaide': ['10:30 ACDT', '09:30 ACST'],
  'Australia/Broken_Hill': ['10:30 ACDT', '09:30 ACST'],
  'Australia/Darwin': ['09:30 ACST', '09:30 ACST'],
  'Australia/Perth': ['08:00 AWST', '08:00 AWST'],
  'Australia/Eucla': ['08:45 ACWST', '08:45 ACWST'],
  'Australia/Lord_Howe': ['11:00 LHDT', '10:30 LHST'],
};

it.each(Object.keys(ZONES))('labels times in %s on both 2027 changeover days', (zone) => {
  const shown = ['2027-10-03T00:00:00Z', '2027-04-04T00:00:00Z'].map((instant) => labelledTime(instant, zone));
  expect(shown).toEqual(SUMMER_AND_WINTER[zone]);
});

it('refuses a time that daylight saving skips', () => {
  expect(instantAt('2027-10-03', '02:30', 'Australia/Sydney')).toBeNull();
  expect(instantAt('2027-10-03', '02:30', 'Australia/Brisbane').toISOString()).toBe('2027-10-02T16:30:00.000Z');
});

it("takes the day from the venue's clock", () => {
  expect(calendarDay('2027-06-11T22:00:00Z', 'Australia/Sydney')).toBe('2027-06-12');
});
