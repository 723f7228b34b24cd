import { RescueFile } from '@equestrian/core/api/rescue';
import { SyncRequest } from '@equestrian/core/api/sheets';
import { describe, expect, it } from 'vitest';
import { sheetKey, type SheetRef } from './storage/keys';
import { settle } from './test/manualClock';
import { downloaded, FOLDER, ride, submit } from './test/rig';
import { at, CLASS, EVENT, JUDGE, marked, OTHER_JUDGE, sheetId, showOf, TEST } from './test/show';

describe('submitting', () => {
  it('needs every mark, and then locks the sheet', async () => {
    const app = await downloaded();
    app.rig.online = false;
    app.actions.edit(ride(0), marked(7, 7));
    expect(app.actions.submit(ride(0))).toBe('Give a mark for movement 3.');
    await submit(app, ride(0));
    expect(app.actions.edit(ride(0), marked(1))).toMatch(/submitted/);
    expect(app.actions.submit(ride(0))).toMatch(/submitted/);
    const { store } = await app.rig.launch();
    expect(store.sheet(ride(0))).toMatchObject({ status: 'waiting', locked: true, content: marked(7, 7, 7) });
  });

  it('refuses what the server would, while the sheet can still be put right', async () => {
    const { actions } = await downloaded();
    actions.edit(ride(0), marked(7, 7, 7.2));
    expect(actions.submit(ride(0))).toMatch(/half steps/);
  });

  it('signs each sheet with the signature of the time, and sends it once', async () => {
    const app = await downloaded();
    const { rig } = app;
    rig.online = false;
    expect(app.actions.sign(FOLDER, '<script>')).toMatch(/Draw it again/);
    app.actions.sign(FOLDER, 'M1 1L2 2');
    await submit(app, ride(0), ride(1));
    app.actions.sign(FOLDER, 'M3 3L4 4');
    await submit(app, ride(2));
    rig.online = true;
    await (await rig.launch()).sender.send();
    const { sheets, signatures = [] } = SyncRequest.parse(rig.requests[0]);
    expect(signatures.map(({ path }) => path)).toEqual(['M1 1L2 2', 'M3 3L4 4']);
    expect(sheets.map(({ signatureId }) => signatureId)).toEqual([0, 0, 1].map((index) => signatures[index]?.id));
  });

  it('delivers the original and then its amendment, but not an amendment in the making', async () => {
    const app = await downloaded();
    const { rig, actions } = app;
    rig.online = false;
    await submit(app, ride(0), ride(1));
    for (const ref of [ride(0), ride(1)]) actions.beginAmendment(ref);
    expect(actions.submit(ride(0), 'Misheard')).toMatch(/Nothing has changed/);
    for (const ref of [ride(0), ride(1)]) actions.edit(ref, marked(7, 7, 8));
    expect(actions.submit(ride(0), ' ')).toBe('Enter what was wrong.');
    actions.submit(ride(0), 'Misheard');
    await settle();
    rig.online = true;
    await app.sender.send();
    expect(rig.sent().map(({ id, marks, amendmentReason }) => [id, marks[2]?.mark, amendmentReason])).toEqual([
      [sheetId(0), 7, undefined],
      [sheetId(0), 8, 'Misheard'],
      [sheetId(1), 7, undefined],
    ]);
    actions.cancelAmendment(ride(1));
    expect(app.store.sheet(ride(1))).toMatchObject({ locked: true, content: marked(7, 7, 7), status: 'sent' });
  });
});

describe('moving marks', () => {
  it('gives a draft to the right horse', async () => {
    const { store, actions } = await downloaded();
    actions.edit(ride(0), marked(7, 8));
    expect(actions.move(ride(0), sheetId(1))).toBeNull();
    expect(store.sheet(ride(0))?.status).toBe('not-started');
    expect(store.sheet(ride(1))).toMatchObject({ content: marked(7, 8), ride: { horseName: 'Horse 1' } });
  });

  it('leaves a submitted sheet alone', async () => {
    const app = await downloaded();
    await submit(app, ride(1));
    app.actions.edit(ride(0), marked(5));
    expect(app.actions.move(ride(0), sheetId(1))).toMatch(/submitted/);
    expect(app.actions.move(ride(1), sheetId(0))).toMatch(/submitted/);
  });

  it('finishes a move, with no signal, once the other sheet can be read', async () => {
    const { rig, actions } = await downloaded();
    actions.edit(ride(0), marked(7));
    actions.edit(ride(1), marked(5, 5));
    await settle();
    rig.disk.announces = false;
    rig.fails = (_operation, key) => key === sheetKey(ride(1));
    actions.move(ride(0), sheetId(1));
    await settle();
    const { store } = await rig.launch();
    rig.fails = (operation) => operation === 'replace';
    await rig.clock.advance(3000);
    expect(store.sheet(ride(1))?.content).toEqual(marked(7));
  });

  it.each([0, 1])('finishes a swap after a kill that stored only side %i', async (storedSide) => {
    const { rig, actions } = await downloaded();
    actions.edit(ride(0), marked(7));
    actions.edit(ride(1), marked(5, 5));
    await settle();
    rig.disk.announces = false;
    rig.fails = (_operation, key) => key !== sheetKey(ride(storedSide));
    actions.move(ride(0), sheetId(1));
    await settle();
    rig.fails = () => false;

    const next = await rig.launch();
    expect(next.store.sheet(ride(0))).toMatchObject({ content: marked(5, 5), setAside: [] });
    expect(next.store.sheet(ride(1))).toMatchObject({ content: marked(7), setAside: [] });
    for (const ref of [ride(0), ride(1)]) next.actions.edit(ref, marked(9));
    await settle();
    const { store } = await rig.launch();
    expect([0, 1].map((index) => store.sheet(ride(index))?.content)).toEqual([marked(9), marked(9)]);
  });
});

describe('other sheets', () => {
  it('sends a spare sheet with its class, position and bridle number', async () => {
    const app = await downloaded();
    expect(app.actions.openSpare(FOLDER, { classId: CLASS, position: 'C', bridleNo: 0 })).toMatch(/whole number/);
    const spare = app.actions.openSpare(FOLDER, { classId: CLASS, position: 'C', bridleNo: 88 }) as SheetRef;
    expect(app.store.folder(FOLDER)?.sheets.at(-1)).toMatchObject({ kind: 'spare', ride: { bridleNo: 88 } });
    await submit(app, spare);
    expect(SyncRequest.parse(app.rig.requests[0]).sheets[0]?.spare).toEqual({
      classId: CLASS,
      testId: TEST,
      position: 'C',
      bridleNo: 88,
    });
  });

  it('never sends, counts or rescues a practice sheet', async () => {
    const app = await downloaded();
    const practice = app.actions.startPractice(at(showOf(0).tests, 0));
    await submit(app, practice);
    expect(app.store.sheet(practice)).toMatchObject({ status: 'practised', locked: true });
    expect([app.rig.sent(), app.sender.state().waiting, (await app.rescueFile()).events]).toEqual([[], 0, []]);
    app.actions.startPractice(at(showOf(0).tests, 0));
    expect(app.store.sheet(practice)).toMatchObject({ status: 'not-started', locked: false });
  });
});

describe('a whole-event tablet', () => {
  it("records who judged each sheet, and never signs with another's hand", async () => {
    const app = await downloaded(showOf(3, null));
    const { rig, actions, folderId } = app;
    rig.sessions = [{ token: 'whole', eventId: EVENT, judgeId: null }];
    await expect(submit(app, ride(0, folderId))).rejects.toThrow(/who is judging/);
    actions.handTo(folderId, { id: OTHER_JUDGE, name: 'Tom Ashby' });
    actions.sign(folderId, 'M1 1L2 2');
    await submit(app, ride(0, folderId));
    expect(actions.handTo(folderId, { id: null, name: ' ' })).toMatch(/substitute's name/);
    actions.handTo(folderId, { id: null, name: 'Jo Penrose' });
    await settle();
    await submit(await rig.launch(), ride(1, folderId));
    expect(rig.sent().map((sheet) => [sheet.judgeId, sheet.substituteName, Boolean(sheet.signatureId)])).toEqual([
      [OTHER_JUDGE, 'Tom Ashby', true],
      [undefined, 'Jo Penrose', false],
    ]);
  });
});

describe('the rescue file', () => {
  it('holds every sheet with no session, even marks that storage would not take', async () => {
    const app = await downloaded();
    app.actions.sign(FOLDER, 'M1 1L2 2');
    await submit(app, ride(0));
    app.rig.sessions = [];
    app.rig.fails = (operation) => operation === 'replace';
    app.actions.beginAmendment(ride(0));
    app.actions.edit(ride(0), marked(7, 7, 9));
    app.actions.edit(ride(1), marked(4));

    const { events } = RescueFile.parse(JSON.parse(JSON.stringify(await app.rescueFile())));
    expect(events).toMatchObject([
      { eventId: EVENT, eventName: 'Autumn Dressage', signatures: [{ path: 'M1 1L2 2' }] },
    ]);
    expect(events[0]?.sheets).toMatchObject([
      { uploads: [{ ...marked(7, 7, 7), status: 'submitted', judgeId: JUDGE }], otherVersions: [marked(7, 7, 9)] },
      { uploads: [{ ...marked(4), status: 'draft' }], ride: { horseName: 'Horse 1' } },
    ]);
  });
});
