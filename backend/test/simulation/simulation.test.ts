// SEEDS=1-10000 runs a range, and SEEDS=37 replays one seed and prints what happened.
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support/server';
import { showServer } from './server';
import { simulate } from './showDay';

const SEEDS = process.env.SEEDS ?? '1-200';
if (!/^\d+(-\d+)?$/.test(SEEDS)) throw new Error('SEEDS is one seed, such as 37, or a range, such as 1-10000.');
const [first = 1, last = first] = SEEDS.split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

const server = await showServer(await startServer());
const totals: Record<string, number> = {};

test.each(seeds)(
  'seed %i: every saved mark survives, and every saved submission is counted or flagged once',
  async (seed) => {
    const { tally, log, failure } = await simulate(seed, server);
    for (const [what, count] of Object.entries(tally)) totals[what] = (totals[what] ?? 0) + count;
    if (seeds.length === 1) console.log(log.join('\n'));
    if (failure) throw failure;
  },
);

test.runIf(seeds.length >= 50)('the seeds meet every kind of trouble', () => {
  const trouble = ['kill', 'lost reply', 'duplicate', 'late request', '401', 'captive portal', 'too large'];
  for (const what of [
    ...trouble,
    'failed write',
    'failed read',
    'wrong clock',
    'restore',
    'second tab',
    'move',
    'amend',
    'relay by code',
    'relay by file',
    'words joined to a relay',
  ]) {
    expect(totals[what], what).toBeGreaterThan(seeds.length / 10);
  }
  expect(totals['saved submission']).toBeGreaterThan(seeds.length * 3);
});

test('a seed replays exactly', async () => {
  const [once, again] = [await simulate(first, server), await simulate(first, server)];
  expect(again.log).toEqual(once.log);
});

afterAll(() => {
  if (process.env.SEEDS) console.log(totals);
});
