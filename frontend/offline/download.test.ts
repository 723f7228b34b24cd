import { describe, expect, it } from 'vitest';
import { PART_PREFIX } from './storage/keys';
import { settle } from './test/manualClock';
import { downloaded, FOLDER, refusal, ride, Rig, submit, TABLET } from './test/rig';
import { at, EVENT, marked, sheetId, SHOW_DAY, showOf, TEST, uuid } from './test/show';

const partsOn = (rig: Rig) =>
  [...rig.disk.texts].filter(([key]) => key.startsWith(PART_PREFIX)).map(([, text]) => text);

describe('downloading', () => {
  it.each(['🐎', 'x🐎'])('keeps a large event in values that Android can read back (%s)', async (start) => {
    const show = showOf(3);
    at(show.sheets, 0).horseName = start + '🐎'.repeat(600_000);
    const { rig } = await downloaded(show);
    for (const part of partsOn(rig)) {
      expect(Buffer.byteLength(part)).toBeLessThan(2_000_000);
      expect(part.isWellFormed()).toBe(true);
    }
    expect((await rig.launch()).store.sheet(ride(0))?.ride.horseName).toBe(at(show.sheets, 0).horseName);
  });

  it('reports progress up to the end, and leaves no earlier copy behind', async () => {
    const { rig, download } = await downloaded();
    const shares: number[] = [];
    await download(TABLET, { eventId: EVENT, onProgress: (share) => shares.push(share) });
    expect(shares.at(-1)).toBe(1);
    expect(partsOn(rig)).toHaveLength(1);
  });

  it.each([1, 2, 3])('keeps the earlier download when write %i of a new one fails', async (failing) => {
    const app = await downloaded();
    let writes = 0;
    app.rig.fails = (operation) => operation === 'replace' && ++writes >= failing;
    await expect(app.rig.download(app, showOf(1500))).rejects.toThrow(/could not store/);
    expect(app.store.folder(FOLDER)?.sheets).toHaveLength(3);
    expect((await app.rig.launch()).store.folder(FOLDER)?.sheets).toHaveLength(3);
  });

  it.each([
    [{ status: 200, body: '<html>Free showground wifi</html>' }, /could not be reached/],
    [refusal(403, 'You are not judging at this event.'), /not judging/],
  ])('stores nothing from %j', async (answer, message) => {
    const rig = new Rig();
    rig.transport.download = async () => answer;
    const app = await rig.launch();
    await expect(app.download(TABLET, { eventId: EVENT })).rejects.toThrow(message);
    expect(app.store.folders()).toEqual([]);
  });

  it('still sends sheets whose download is damaged, and mends it by downloading again', async () => {
    const app = await downloaded();
    const { rig } = app;
    rig.online = false;
    await submit(app, ride(0));
    for (const key of rig.disk.texts.keys()) if (key.startsWith(PART_PREFIX)) rig.disk.texts.delete(key);
    rig.online = true;
    const next = await rig.launch();
    expect(next.store.state().unreadable).toBe(1);
    await next.sender.send();
    await rig.download(next, showOf(3));
    expect(next.store.sheet(ride(0))?.status).toBe('sent');
    expect(next.store.state().unreadable).toBe(0);
  });
});

describe('downloading again', () => {
  it("brings scratchings and times, and not the server's older draft", async () => {
    const app = await downloaded();
    app.actions.edit(ride(0), marked(7, 8));
    const show = showOf(3);
    Object.assign(at(show.sheets, 0), { startTime: SHOW_DAY, scratched: true, status: 'draft', content: marked(7) });
    await app.rig.download(app, show);
    expect(app.store.sheet(ride(0))).toMatchObject({
      content: marked(7, 8),
      ride: { startTime: SHOW_DAY, scratched: true },
      sinceMarked: null,
    });
  });

  it('keeps the ride and test that marks were given on', async () => {
    const app = await downloaded();
    app.actions.edit(ride(0), marked(7));
    app.actions.edit(ride(2), marked(5));
    const show = showOf(2);
    at(show.classes, 0).testId = at(show.tests, 0).id = uuid(99);
    Object.assign(at(show.sheets, 0), { horseId: uuid(98), horseName: 'Another' });
    await app.rig.download(app, show);

    const { store } = await app.rig.launch();
    expect(store.sheet(ride(0))).toMatchObject({
      ride: { horseName: 'Horse 0' },
      test: { id: TEST },
      sinceMarked: 'changed',
    });
    expect(store.sheet(ride(1))).toMatchObject({ test: { id: uuid(99) }, sinceMarked: null });
    expect(store.sheet(ride(2))).toMatchObject({ content: marked(5), test: { id: TEST }, sinceMarked: 'gone' });
    expect(store.folder(FOLDER)?.sheets.map((sheet) => sheet.sheetId)).toEqual([0, 1, 2].map(sheetId));
    await submit(app, ride(0));
    expect(app.rig.sent()[0]?.ride).toMatchObject({ testId: TEST, horseId: uuid(30_000) });
  });

  it('leaves a draft open, and says so, when the sheet was submitted elsewhere', async () => {
    const app = await downloaded();
    app.actions.edit(ride(0), marked(5));
    const show = showOf(3);
    Object.assign(at(show.sheets, 0), { status: 'submitted', content: marked(8, 8, 8) });
    await app.rig.download(app, show);
    expect(app.store.sheet(ride(0))).toMatchObject({ content: marked(5), locked: false, message: /another device/ });
  });
});

describe('a replacement tablet', () => {
  it('picks up drafts, locks what was submitted, and sends neither back', async () => {
    const show = showOf(3);
    Object.assign(at(show.sheets, 0), { status: 'submitted', content: marked(8, 8, 8) });
    Object.assign(at(show.sheets, 1), { status: 'draft', content: marked(6) });
    const { rig, store, actions, sender } = await downloaded(show);
    expect(store.sheet(ride(0))).toMatchObject({ status: 'sent', locked: true, content: marked(8, 8, 8) });
    expect(store.sheet(ride(1))).toMatchObject({ status: 'draft', locked: false, content: marked(6) });
    expect(store.folder(FOLDER)?.counts).toMatchObject({ sent: 1, draft: 1, 'not-started': 1 });
    expect(actions.edit(ride(0), marked(1))).toMatch(/submitted/);
    await sender.send();
    expect(rig.sent()).toEqual([]);

    actions.beginAmendment(ride(0));
    actions.edit(ride(0), marked(8, 8, 9));
    actions.submit(ride(0), 'Misheard');
    await settle();
    expect(rig.sent()).toMatchObject([{ ...marked(8, 8, 9), amendmentReason: 'Misheard' }]);
  });
});
