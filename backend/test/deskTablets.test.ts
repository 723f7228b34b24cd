import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { currentOf, paceOf } from '../src/services/desk/progress';
import { apiClient } from './support/client';
import { deskAndTablet } from './support/desk';
import { asForm, rescueFile } from './support/rescue';
import { startServer } from './support/server';
import { atVenue, createClub, createShow, openTablet } from './support/show';

const { origin } = await startServer();

const arenaOf = (show) => show.organiser.get(`${show.path}/desk?arena=arena%201`);
const tabletsOf = async (show) => (await show.organiser.get(`${show.path}/tablets`)).items;

describe('the live desk', () => {
  it('follows each judge, and counts sheets as the results do', async () => {
    const { show, theClass, entries, tablet, worded, submit } = await deskAndTablet(origin, { rides: 5 });
    await show.addJudge([theClass], { position: 'E' });
    await show.addRides(await show.addClass({ arena: 'Arena 2' }), 1);
    await submit(worded(entries[0], [7], { errors: 3 }), worded(entries[2], 7), worded(entries[2], 8));
    await tablet.sync(tablet.upload(entries[3], [7, 6], { status: 'draft' }));

    const { classes, judges, passedOver } = await arenaOf(show);
    expect(classes).toMatchObject([{ sheetsIn: 2, missingSheets: 7, openFlags: 1 }]);
    expect((await show.results(theClass)).review.missingSheets).toBe(7);
    expect(judges).toMatchObject([
      {
        name: 'Judge C',
        current: { bridleNo: 4, marked: 2, movements: 5 },
        tablets: [{ lastContact: expect.any(String) }],
      },
      { name: 'Judge E', current: { bridleNo: 2, marked: 0 }, tablets: [] },
    ]);
    expect(passedOver).toMatchObject([{ bridleNo: 2, position: 'C' }]);
  });

  it('hears of a draft for its arena alone, and of a submission for everything', async () => {
    const { show, entry, tablet } = await deskAndTablet(origin);
    const socket = io(origin, { path: '/api/socket', auth: { token: show.organiser.token } });
    onTestFinished(() => void socket.disconnect());
    const heard = [];
    socket.onAny((name, { arenas }) => heard.push([name, arenas]));
    await new Promise((resolve) => socket.on('connect', resolve));
    await tablet.sync(tablet.upload(entry, [7], { status: 'draft' }));
    await tablet.sync(tablet.upload(entry, 7));
    const nudge = ['desk:changed', ['Arena 1']];
    await vi.waitFor(() => expect(heard).toEqual([nudge, nudge, ['sheets:changed', undefined]]));
  });

  const slot = (start, state = 'awaited', heard = undefined, marked = 0) => ({
    startTime: atVenue(start),
    intervalMin: 8,
    state,
    marked,
    movements: 10,
    heardAt: heard ? atVenue(heard) : null,
  });

  it.each([
    ['a sheet in on time', [slot('09:00', 'in', '09:08'), slot('09:08')], 0],
    ['half a test marked late', [slot('09:00', 'in', '09:08'), slot('09:08', 'awaited', '09:27', 5)], 15],
    ['a sheet in early', [slot('09:00', 'in', '08:58'), slot('09:08')], -10],
    ['a burst after no signal', [slot('09:00', 'in', '09:17'), slot('09:08', 'in', '09:17'), slot('09:16')], 1],
    ['typed sheets only', [slot('09:00', 'in'), slot('09:08')], undefined],
    ['the last ride', [slot('09:00'), slot('09:08', 'in', '09:40')], undefined],
    [
      'a rehearsal on another day',
      [{ ...slot('09:00', 'in'), heardAt: '2020-01-01T00:00:00Z' }, slot('09:08')],
      undefined,
    ],
  ])('works out the pace from %s', (_, slots, minutesLate) => {
    expect(paceOf(slots)?.minutesLate).toBe(minutesLate);
  });

  it('follows a judge who goes back to an earlier ride', () => {
    const slots = [slot('09:00', 'awaited', '09:20', 1), slot('09:08', 'in', '09:16'), slot('09:16')];
    expect(currentOf(slots)).toBe(slots[0]);
  });
});

describe('a replacement judge', () => {
  it.each([false, true])('takes the seats and drafts, with revokeTablets %s', async (revokeTablets) => {
    const { show, judge, entries, tablet } = await deskAndTablet(origin);
    await tablet.sync(tablet.upload(entries[0], [7, 6], { status: 'draft' }));
    const newcomer = await show.organiser.post(`${show.path}/judges/${judge.id}/replace`, {
      name: 'Nell',
      revokeTablets,
    });
    expect([newcomer.assignments, (await arenaOf(show)).judges.map(({ name }) => name)]).toEqual([
      judge.assignments,
      ['Nell'],
    ]);

    const { code } = await show.organiser.post(`${show.path}/judges/${newcomer.id}/code`);
    const next = await openTablet(
      apiClient(origin, (await apiClient(origin).post('/auth/tablet', { code })).token),
      show.event.id,
    );
    expect(next.download.sheets[0]).toMatchObject({ status: 'draft', content: { marks: [{ mark: 7 }, { mark: 6 }] } });
    expect(await next.sync(next.upload(entries[0], 7))).toEqual(['saved']);
    const late = await tablet.sync(tablet.upload(entries[1], 7)).then(String, String);
    expect(late).toMatch(revokeTablets ? '401' : 'flagged');
  });
});

describe('a rescue file', () => {
  const importInto = (show, file) => show.organiser.send('POST', `${show.path}/rescue`, asForm(file));

  it('from a revoked tablet goes by the rules of sync, and says what happened to each sheet', async () => {
    const { show, judge, entries, tablet, signature, worded, submit, relay, percents, history } = await deskAndTablet(
      origin,
      { rides: 6 },
    );
    const other = await judge.newTablet();
    await submit(worded(entries[1], 7), worded(entries[2], 6));
    await relay(worded(entries[3], 7));
    await show.organiser.delete(`${show.path}/tablets/${(await tabletsOf(show))[0].id}`);
    await expect(submit(worded(entries[0], 7))).rejects.toThrow('401');
    expect(await other.sync()).toEqual([]);

    const uploads = [
      ...entries.slice(0, 4).map((entry) => worded(entry, 7)),
      worded(entries[4], [7], { status: 'draft' }),
      worded(entries[5], 11),
    ];
    const file = rescueFile(tablet, uploads, [signature, { id: 'damaged' }]);
    const results = async () => (await importInto(show, file)).body.sheets.map(({ result }) => result);
    expect(await results()).toEqual(['counted', 'known', 'flagged', 'words', 'draft', 'refused']);
    expect(await results()).toEqual(['known', 'known', 'known', 'known', 'draft', 'refused']);
    expect([await percents(), (await show.flags()).length]).toEqual([[70, 70, 60, 70, null, null], 1]);
    expect((await history(entries[0])).versions).toMatchObject([
      { judgeName: 'Judge C', addedByName: 'Olive Organiser' },
    ]);
  });

  it('that is wrong, damaged or for another event says which, and changes nothing', async () => {
    const { show, entry, tablet, worded, percents } = await deskAndTablet(origin);
    const file = rescueFile(tablet, [worded(entry, 7)]);
    const elsewhere = { ...file.events[0], eventId: entry.id, eventName: 'Autumn Show' };
    for (const [wrong, cause] of [
      ['', 'not a rescue file'],
      ['Class,Rider,Horse', 'not a rescue file'],
      [JSON.stringify(file).slice(0, -40), 'cut short'],
      [{ ...file, version: 2 }, 'newer version'],
      [{ ...file, deviceId: 7 }, 'damaged at deviceId'],
      [{ ...file, events: [] }, 'held no marks'],
      [{ ...file, events: [elsewhere] }, 'It is for Autumn Show'],
    ]) {
      expect(await importInto(show, wrong)).toMatchObject({
        status: 422,
        body: { message: expect.stringContaining(cause) },
      });
    }
    expect(await percents()).toEqual([null, null]);

    const resaved = `\uFEFF${JSON.stringify({ ...file, events: [elsewhere, ...file.events] }, null, 2).replaceAll('\n', '\r\n')}`;
    expect((await importInto(show, resaved)).body).toMatchObject({
      sheets: [{ result: 'counted' }],
      otherEvents: ['Autumn Show'],
    });
  });
});

it("keeps other clubs and the event's own tablets away from the desk", async () => {
  const { show, theClass, judge, entry, tablet, worded, submit, history, percents } = await deskAndTablet(origin);
  await submit(worded(entry, 7));
  const [{ id: tabletId }] = await tabletsOf(show);
  const { sheetId, countedId } = await history(entry);
  const lent = apiClient(origin, (await show.organiser.post(`${show.path}/tablet`)).token);
  const otherClub = await createClub(origin);
  for (const caller of [otherClub.organiser, tablet.api, lent]) {
    for (const [method, path, body] of [
      ['GET', `${show.path}/desk?arena=Arena%201`],
      ['GET', `${show.path}/tablets`],
      ['DELETE', `${show.path}/tablets/${tabletId}`],
      ['POST', `${show.path}/judges/${judge.id}/replace`, { name: 'Nell' }],
      ['POST', `${show.path}/rescue`, asForm(rescueFile(tablet, [worded(entry, 8)]))],
      ['GET', `/sheets/${sheetId}`],
      ['POST', `/sheets/${sheetId}/changes`, { kind: 'void', seen: countedId, reason: 'None' }],
      ['GET', `/classes/${theClass.id}/editions`],
      ['POST', `/classes/${theClass.id}/rescore`, { testId: theClass.testId }],
    ]) {
      expect([path, (await caller.send(method, path, body)).status]).toEqual([path, 403]);
    }
  }

  const theirs = await createShow(origin, { host: otherClub });
  expect((await theirs.organiser.send('DELETE', `${theirs.path}/tablets/${tabletId}`)).status).toBe(404);
  const relabelled = rescueFile(tablet, [worded(entry, 8)]);
  relabelled.events[0].eventId = theirs.event.id;
  expect((await theirs.organiser.post(`${theirs.path}/rescue`, asForm(relabelled))).sheets[0].result).toBe('refused');
  expect([await percents(), await show.flags()]).toEqual([[70, null], []]);
});
