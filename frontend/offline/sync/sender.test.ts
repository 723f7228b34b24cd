import type { SyncRequest } from '@equestrian/core/api/sheets';
import { MINUTE, SECOND } from '@equestrian/core/time/durations';
import { describe, expect, it } from 'vitest';
import { settle } from '../test/manualClock';
import { downloaded, FOLDER, refusal, ride, Rig, submit, TABLET } from '../test/rig';
import { EVENT, JUDGE, marked, OTHER_JUDGE, sheetId, showOf, uuid } from '../test/show';

/** Sheets submitted with no signal, which has just come back. */
async function withWaiting(count: number) {
  const app = await downloaded(showOf(count));
  app.rig.online = false;
  await submit(app, ...Array.from({ length: count }, (_, index) => ride(index)));
  app.rig.online = true;
  return { ...app, statuses: () => app.store.folder(FOLDER)?.sheets.map(({ status }) => status) };
}

describe('receipts', () => {
  it("shows the server's word on each sheet, and retries a refusal when asked or later", async () => {
    const { rig, store, sender, statuses } = await withWaiting(3);
    const verdicts = {
      [sheetId(1)]: { result: 'flagged', message: 'Differs.' },
      [sheetId(2)]: { result: 'refused', message: 'Not yours.' },
    };
    rig.answer = (request) => rig.reply(request, ({ id }) => verdicts[id] ?? {});
    expect(sender.state().waiting).toBe(3);
    await sender.send();
    expect(statuses()).toEqual(['sent', 'flagged', 'refused']);
    expect(store.sheet(ride(2))?.message).toBe('Not yours.');
    expect(sender.state()).toMatchObject({ waiting: 0, refused: 1, online: true, sending: false });

    await sender.send();
    expect(rig.sent()).toHaveLength(3);
    await sender.send({ retryRefused: true });
    expect(rig.sent()).toHaveLength(4);
    rig.answer = (request) => rig.reply(request);
    rig.server.now = '2027-03-06T00:10:00.000Z';
    await sender.send();
    expect(statuses()).toEqual(['sent', 'flagged', 'sent']);
  });

  it.each<[string, (rig: Rig, request: SyncRequest) => unknown]>([
    ["a portal's page", () => ({ status: 200, body: '<html>Sign in to wifi</html>' })],
    ["a portal's JSON", () => ({ status: 200, body: { status: 'ok', results: [] } })],
    ["a portal's 403", () => ({ status: 403, body: 'Forbidden' })],
    ['another revision', (rig, request) => rig.reply(request, ({ revision }) => ({ revision: revision - 1 }))],
    ['another sheet', (rig, request) => rig.reply(request, () => ({ id: sheetId(9) }))],
    ['too few results', (rig, request) => rig.reply({ ...request, sheets: [] })],
    ['too many requests', () => refusal(429)],
    ['a server fault', () => refusal(500)],
  ])('takes %s for no receipt', async (_name, answer) => {
    const { rig, sender, statuses } = await withWaiting(1);
    rig.answer = (request) => answer(rig, request) as never;
    expect(await sender.send()).toBe(false);
    expect(statuses()).toEqual(['waiting']);
  });

  it("does not take a draft's receipt for the submission made while it was on its way", async () => {
    const app = await downloaded();
    app.actions.edit(ride(0), marked(7));
    await settle();
    app.rig.answer = async (request) => {
      await submit(app, ride(0));
      const reply = app.rig.reply(request);
      app.rig.online = false;
      return reply;
    };
    await app.sender.send();
    expect(app.store.sheet(ride(0))?.status).toBe('waiting');
  });

  it('sends everything again to a restored server, though nothing was waiting', async () => {
    const { rig, sender } = await withWaiting(2);
    sender.start();
    await rig.clock.advance(5 * MINUTE);
    expect(rig.sent()).toHaveLength(2);
    rig.server.epoch = uuid(77);
    await rig.clock.advance(5 * MINUTE);
    expect(rig.sent()).toHaveLength(4);
  });

  it('sends nothing to a different server', async () => {
    const { rig, sender } = await withWaiting(1);
    rig.server.serverId = uuid(78);
    await sender.send();
    expect([rig.sent(), sender.state().waiting]).toEqual([[], 1]);
  });
});

describe('batches', () => {
  it.each([
    ['the server says', refusal(413)],
    ['a proxy says', { status: 413, body: '<html>nginx</html>' }],
  ])('halves a batch that %s is too large', async (_name, tooLarge) => {
    const { rig, sender, statuses } = await withWaiting(120);
    rig.answer = (request) => (request.sheets.length > 7 ? tooLarge : rig.reply(request));
    sender.start();
    await rig.clock.advance(MINUTE);
    expect(new Set(statuses())).toEqual(new Set(['sent']));
  });

  it.each([
    [500, 'waiting'],
    [413, 'refused'],
  ])('does not let one sheet that draws a %i hold up the rest', async (status, standing) => {
    const { rig, sender, statuses } = await withWaiting(4);
    rig.answer = (request) =>
      request.sheets.some(({ id }) => id === sheetId(0)) ? refusal(status) : rig.reply(request);
    await sender.send();
    expect(statuses()).toEqual([standing, 'sent', 'sent', 'sent']);
  });

  it('sends a submission that storage would not take', async () => {
    const app = await downloaded();
    app.rig.fails = () => true;
    await submit(app, ride(0));
    expect(app.store.sheet(ride(0))).toMatchObject({ status: 'sent', saveState: 'failed' });
  });
});

describe('timing', () => {
  it('sends a draft every few seconds, not with every mark', async () => {
    const { rig, sender, actions } = await downloaded();
    sender.start();
    for (let mark = 0; mark <= 10; mark += 0.5) {
      actions.edit(ride(0), marked(mark));
      await rig.clock.advance(SECOND);
    }
    await rig.clock.advance(5 * MINUTE);
    expect(rig.requests).toHaveLength(4); // At 0, 10, 20 and 30 seconds.
    expect(rig.sent().at(-1)).toMatchObject({ ...marked(10), status: 'draft' });
  });

  it('backs off to once a minute, and never gives up', async () => {
    const { rig, sender, statuses } = await withWaiting(1);
    Object.assign(rig, { online: false, healthChecks: 0 });
    sender.start();
    await rig.clock.advance(600 * MINUTE);
    expect(rig.healthChecks).toBeGreaterThan(600);
    expect(rig.healthChecks).toBeLessThan(610);
    rig.online = true;
    await rig.clock.advance(MINUTE);
    expect(statuses()).toEqual(['sent']);
  });

  it('makes no call from a device that holds no event', async () => {
    const rig = new Rig();
    (await rig.launch()).sender.start();
    await rig.clock.advance(5 * MINUTE);
    expect(rig.healthChecks).toBe(0);
  });
});

describe('sessions', () => {
  it("keeps sheets through a 401 and another judge's use, until their judge has a new code", async () => {
    const { rig, sender, statuses } = await withWaiting(1);
    rig.answer = (request, token) => (token === 'tablet' ? refusal(401) : rig.reply(request));
    const other = { token: 'other', eventId: EVENT, judgeId: OTHER_JUDGE };
    for (const sessions of [[TABLET], [], [other]]) {
      rig.sessions = sessions;
      await sender.send();
      expect([statuses(), sender.state().needSignIn]).toEqual([['waiting'], [FOLDER]]);
    }
    rig.sessions = [other, TABLET, { ...TABLET, token: 'new code' }];
    await sender.send();
    expect([statuses(), sender.state().needSignIn]).toEqual([['sent'], []]);
    expect(rig.requests.map(({ token }) => token)).toEqual(['tablet', 'tablet', 'new code']);
  });

  it.each([
    [JUDGE, 'sent'],
    [OTHER_JUDGE, 'waiting'],
  ])('sends under an account only if it is that judge (%s)', async (id, status) => {
    const { rig, sender, statuses } = await withWaiting(1);
    rig.sessions = [{ token: 'account', userId: uuid(50) }];
    rig.assigned = [{ id: EVENT, judge: { id, name: 'A judge' } }];
    await sender.send();
    expect(statuses()).toEqual([status]);
  });
});
