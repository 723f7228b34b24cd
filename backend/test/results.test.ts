import { once } from 'node:events';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';
import { apiClient, newEmail, register } from './support/client';
import { startServer } from './support/server';
import { readyToJudge } from './support/show';

const { origin, stranger, emailTo, provedAccount } = await startServer();

async function judgedClass(email = '') {
  const ready = await readyToJudge(origin, { rides: [{ rider: 'Ada Rider', email }, {}] });
  const { tablet, entries, theClass } = ready;
  await tablet.sync(tablet.upload(entries[0], 6), tablet.upload(entries[1], 7));
  return { ...ready, resultsPath: `/classes/${theClass.id}/results` };
}

async function listen(account) {
  const socket = io(origin, {
    path: '/api/socket',
    auth: { token: account.token },
    transports: ['websocket'],
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const heard = [];
  socket.onAny((name) => heard.push(name));
  await once(socket, 'connect');
  return { socket, heard };
}

const noticeTitles = async (account) => (await account.get('/notifications')).items.map(({ title }) => title);

it('hides results until they are published, and again once withdrawn', async () => {
  const rider = await provedAccount();
  const { show, theClass, entries, resultsPath } = await judgedClass(rider.email);
  await show.setStatus('running');
  const seen = async () => [
    (await rider.send('GET', resultsPath)).status,
    (await rider.get(`/entries/${entries[0].id}`)).result?.place,
  ];
  expect(await seen()).toEqual([404, undefined]);
  await show.publish(theClass);
  expect(await seen()).toEqual([200, 2]);
  await show.publish(theClass, { published: false });
  expect(await seen()).toEqual([404, undefined]);
});

it("gives others each judge's percentage but no marks and no review", async () => {
  const { show, theClass, resultsPath } = await judgedClass();
  await show.publish(theClass);
  const results = await (await register(origin)).get(resultsPath);
  expect(results.rows[0].judges).toEqual([{ position: 'C', judgeName: 'Judge C', total: 35, percent: 70 }]);
  expect(results.review).toBeUndefined();
});

it('tells the rider by socket, notice and email, and nobody else', async () => {
  const [rider, bystander] = [await provedAccount(), await provedAccount()];
  const { show, theClass, entries } = await judgedClass(rider.email);
  const [ours, theirs] = [await listen(rider), await listen(bystander)];
  const pushed = once(ours.socket, 'results:published');
  await show.publish(theClass);
  expect((await pushed)[0]).toMatchObject({ classId: theClass.id, path: `/results/${theClass.id}` });
  expect((await emailTo(rider.email, /^Results/)).link.pathname).toBe(`/entry/${entries[0].id}`);
  expect([await noticeTitles(rider), await noticeTitles(bystander), theirs.heard]).toEqual([
    ['Results: Class 1'],
    [],
    [],
  ]);
});

it('pushes to nobody when no rider has an account', async () => {
  const rider = await provedAccount();
  const { socket, heard } = await listen(rider);
  for (const email of ['', rider.email]) {
    const { show, theClass } = await judgedClass(email);
    await Promise.all([email && once(socket, 'results:published'), show.publish(theClass)]);
  }
  expect(heard).toEqual(['results:published']);
});

it('drops the socket at sign-out', async () => {
  const account = await register(origin);
  const { socket } = await listen(account);
  const [[reason]] = await Promise.all([once(socket, 'disconnect'), account.post('/auth/logout')]);
  expect(reason).toBe('io server disconnect');
});

it('notifies again on each real change, and not on a retry', async () => {
  const rider = await provedAccount();
  const { show, theClass } = await judgedClass(rider.email);
  for (const published of [true, true, false, false, true]) await show.publish(theClass, { published });
  expect(await noticeTitles(rider)).toEqual(['Results: Class 1', 'Results withdrawn: Class 1', 'Results: Class 1']);
});

it('shows riders a later change only when it is published', async () => {
  const rider = await provedAccount();
  const { show, theClass, entries, tablet, resultsPath } = await judgedClass(rider.email);
  await show.publish(theClass);
  await tablet.sync(tablet.upload(entries[0], 8, { amendmentReason: 'Wrong column' }));
  await show.organiser.post(`/flags/${(await show.flags())[0].id}/settle`, { accept: true });
  const winner = async () => (await rider.get(resultsPath)).rows[0].riderName;
  expect([await winner(), (await show.results(theClass)).review.changedSincePublished]).toEqual(['Rider 2', true]);
  await show.publish(theClass);
  expect([await winner(), (await noticeTitles(rider))[0]]).toEqual(['Ada Rider', 'Updated results: Class 1']);
});

it('publishes with a missing sheet or an open flag only as provisional', async () => {
  const { show, theClass, entries, tablet } = await readyToJudge(origin);
  await expect(show.publish(theClass, { provisional: true })).rejects.toThrow('no results');
  await tablet.sync(tablet.upload(entries[0], 6), tablet.upload(entries[0], 7));
  await expect(show.publish(theClass)).rejects.toThrow('1 missing sheet and 1 open flag');
  expect((await show.publish(theClass, { provisional: true })).publication.provisional).toBe(true);
});

it('refuses to publish results other than those on the screen', async () => {
  const { show, theClass, entries } = await judgedClass();
  const { fingerprint } = (await show.results(theClass)).review;
  await show.organiser.patch(`/entries/${entries[1].id}`, { nonCompetitive: true });
  await expect(show.publish(theClass, { fingerprint })).rejects.toThrow('results-changed');
  const { rows } = await show.publish(theClass, { fingerprint: (await show.results(theClass)).review.fingerprint });
  expect(rows.map(({ place, percent }) => [place, percent])).toEqual([
    [1, 60],
    [null, 70],
  ]);
});

it('gives an imported entry only to someone who proves its address', async () => {
  const email = newEmail();
  const impostor = await register(origin, { email });
  const { show, theClass, entries } = await judgedClass(email);
  await show.publish(theClass);
  expect([
    (await impostor.get('/me/entries')).items,
    (await impostor.send('GET', `/entries/${entries[0].id}`)).status,
  ]).toEqual([[], 404]);

  await stranger.post('/auth/magic', { email });
  const { token } = await stranger.post('/auth/magic/confirm', { token: (await emailTo(email, /Sign in/)).token });
  const [own] = (await apiClient(origin, token).get('/me/entries')).items;
  expect(own).toMatchObject({
    id: entries[0].id,
    className: 'Class 1',
    bridleNo: 1,
    result: { place: 2, percent: 60 },
  });
});
