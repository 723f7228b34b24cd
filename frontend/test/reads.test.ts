import { CACHE_LIMIT, createReads, restoreReads, saveReads } from '../hooks/reads';
import { Refusal, Unreachable } from '../services/errors';
import { readCache } from '../services/readCache';
import { beginSession, endSession } from '../services/session';
import { ACCOUNT, forgetMemory, USER } from './support/server';

let reads;
const failRefresh = (error) =>
  reads.fetchQuery({ queryKey: ['results'], queryFn: () => Promise.reject(error), staleTime: 0 }).catch(() => {});

async function reopenedAs(session) {
  await saveReads(reads, ACCOUNT);
  reads.clear();
  await restoreReads(reads, session);
  return reads;
}

beforeEach(async () => {
  forgetMemory();
  await beginSession(ACCOUNT);
  reads = createReads();
  reads.setQueryData(['results'], 'placings', { updatedAt: Date.now() - 1000 });
});
afterEach(() => reads.clear());

it('keeps an answer that could not be refreshed', async () => {
  await failRefresh(new Unreachable());
  expect((await reopenedAs(ACCOUNT)).getQueryData(['results'])).toBe('placings');
});

it('asks again on the next opening, however recent the answer', async () => {
  await reopenedAs(ACCOUNT);
  expect(await reads.fetchQuery({ queryKey: ['results'], queryFn: () => 'new placings', staleTime: Infinity })).toBe(
    'new placings',
  );
});

it('forgets results that were withdrawn, even if the signal then drops', async () => {
  await failRefresh(new Refusal(404, { code: 'not-found', message: 'Not published.' }));
  await failRefresh(new Unreachable());
  expect(reads.getQueryData(['results'])).toBeUndefined();
});

it("never shows one person's answers to another", async () => {
  const other = { ...ACCOUNT, user: { ...USER, id: 'user-2' } };
  expect((await reopenedAs(other)).getQueryData(['results'])).toBeUndefined();
});

it('saves nothing once signed out', async () => {
  await endSession({ expired: false });
  await saveReads(reads, ACCOUNT);
  expect(await readCache.read()).toBeNull();
});

it('keeps the newest answers that fit', async () => {
  const large = 'x'.repeat(CACHE_LIMIT * 0.6);
  reads.setQueryData(['older'], large, { updatedAt: Date.now() - 500 });
  reads.setQueryData(['newer'], large);
  const kept = (await reopenedAs(ACCOUNT)).getQueryCache().getAll();
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['newer', 'results']);
});
