import { expect, it } from 'vitest';
import type { OwnEntry } from '../api/entries';
import { agendaOf } from './agenda';

const event = { timezone: 'Australia/Perth', endDate: '2027-07-11' };
const entry = (id: string, startTime: string | null, outcome?: string) =>
  ({ id, startTime, event, result: outcome ? { outcome } : null }) as OwnEntry;

const ENTRIES = [
  entry('undrawn', null),
  entry('afternoon', '2027-07-10T14:00:00+08:00'),
  entry('morning', '2027-07-10T07:00:00+08:00'),
  entry('judged', '2027-07-10T09:00:00+08:00', 'completed'),
];

function idsAt(now: string) {
  const { upcoming, past } = agendaOf(ENTRIES, new Date(now));
  return [upcoming, past].map((list) => list.map(({ id }) => id));
}

it('keeps a ride upcoming until it has a result or its day ends at the venue', () => {
  expect(idsAt('2027-07-10T23:59:00+08:00')).toEqual([['morning', 'afternoon', 'undrawn'], ['judged']]);
  expect(idsAt('2027-07-11T00:00:00+08:00')).toEqual([['undrawn'], ['afternoon', 'judged', 'morning']]);
});
