import { DAY } from '@equestrian/core/time/durations';
import { afterEach, expect, it } from 'vitest';
import { apiClient, newEmail, register } from './support/client';
import { startServer } from './support/server';
import { createShow, openTablet, readyToJudge, SHOW_DAY } from './support/show';

const { origin, stranger, clock, emailTo } = await startServer();
afterEach(() => (clock.offset = 0));

const useCode = async (code) => (await stranger.send('POST', '/auth/tablet', { code })).status;

it('lets one tablet in on a code, however it is typed', async () => {
  const { judge } = await readyToJudge(origin);
  const typed = ` ${(await judge.newCode()).toLowerCase().replace('-', '')} `;
  expect((await Promise.all([typed, typed, typed].map(useCode))).sort()).toEqual([200, 422, 422]);
});

it('expires a code after 7 days, and keeps a tablet signed in well past the event', async () => {
  const { show, judge, tablet } = await readyToJudge(origin);
  const code = await judge.newCode();
  clock.offset = 7 * DAY + 1000;
  expect(await useCode(code)).toBe(422);
  clock.offset = Date.parse(SHOW_DAY) - Date.now() + 60 * DAY;
  expect((await tablet.api.send('GET', `${show.path}/sheets`)).status).toBe(200);
});

it("downloads only the judge's own arena, in running order, with each test once", async () => {
  const show = await createShow(origin);
  const first = await show.addClass();
  const [second, other] = [await show.addClass({ testId: first.testId }), await show.addClass({ arena: 'Arena 2' })];
  const rides = await show.addRides(first, 3);
  await show.addRides(other, 1);
  const { download, api } = await (
    await show.addJudge([], { assignments: [{ arena: 'arena 1', position: 'C' }] })
  ).newTablet();
  expect(download.classes.map(({ id }) => id).sort()).toEqual([first.id, second.id].sort());
  expect([download.tests.length, download.sheets.map(({ entryId }) => entryId)]).toEqual([
    1,
    rides.map(({ id }) => id),
  ]);
  expect((await api.send('GET', `${show.path}/sheets?whole=true`)).status).toBe(403);
});

it('seats one judge at a position', async () => {
  const { show, theClass } = await readyToJudge(origin);
  await expect(show.addJudge([theClass])).rejects.toThrow('Judge C already judges Class 1 at C.');
  expect((await show.organiser.get(`${show.path}/judges`)).items).toHaveLength(1);
});

it('lets an invited judge with no account just sign in and judge', async () => {
  const { show, theClass, entries } = await readyToJudge(origin);
  const email = newEmail();
  await show.addJudge([theClass], { position: 'E', name: 'Ines Invited', email });
  expect((await emailTo(email, /Judging at/)).link.pathname).toBe('/judge');
  await stranger.post('/auth/magic', { email });
  const judge = apiClient(
    origin,
    (await stranger.post('/auth/magic/confirm', { token: (await emailTo(email, /Sign in/)).token })).token,
  );
  expect(await judge.get('/me')).toMatchObject({ user: { name: 'Ines Invited' }, memberships: [{ role: 'judge' }] });
  expect((await judge.get('/judging/events')).items).toMatchObject([
    { id: show.event.id, classes: [{ position: 'E' }] },
  ]);
  const tablet = await openTablet(judge, show.event.id);
  expect(await tablet.sync(tablet.upload(entries[0], 7))).toEqual(['saved']);
});

it('keeps an invitation from an account that has not proved the address', async () => {
  const { show, theClass } = await readyToJudge(origin);
  const impostor = await register(origin);
  await show.addJudge([theClass], { position: 'E', email: impostor.email });
  expect([
    (await impostor.get('/judging/events')).items,
    (await impostor.send('GET', `${show.path}/sheets`)).status,
  ]).toEqual([[], 403]);
});
