import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { apiClient } from './support/client';
import { startServer } from './support/server';
import { openTablet, readyToJudge } from './support/show';

const { origin } = await startServer();

test('a sheet from a judge whom a restored server has forgotten is kept under their name', async () => {
  const { show, entries, judge } = await readyToJudge(origin, { rides: 3 });
  const { token } = await show.organiser.post(`${show.path}/tablet`);
  const tablet = await openTablet(apiClient(origin, token), show.event.id);

  const results = await tablet.sync(
    tablet.upload(entries[0], 7, { judgeId: randomUUID(), substituteName: 'Jo Penrose' }),
    tablet.upload(entries[1], 7, { judgeId: judge.id, substituteName: 'An earlier spelling' }),
    tablet.upload(entries[2], 7, { judgeId: randomUUID() }),
  );
  expect(results).toEqual(['flagged', 'saved', 'refused']);
  expect(await show.flags()).toMatchObject([{ reason: 'judge-replaced', flagged: { judgeName: 'Jo Penrose' } }]);
});
