import { blankSheet } from '@equestrian/core/sheets/content';
import { expect, test } from 'vitest';
import { settle } from '../test/manualClock';
import { downloaded, ride, Rig } from '../test/rig';
import { CLASS, EVENT, JUDGE, marked, showOf, uuid } from '../test/show';
import { codesFor } from './codes';

const ORGANISER = { token: 'organiser', userId: uuid(9) };

async function judged(show = showOf(3)) {
  const { store, actions, folderId, rig, rescueFile } = await downloaded(show);
  rig.online = false;
  const submit = (ref, mark, reason?) => {
    if (reason) actions.beginAmendment(ref);
    expect(actions.edit(ref, { ...marked(mark, mark, mark), remarks: 'Well ridden' })).toBeNull();
    expect(actions.submit(ref, reason)).toBeNull();
  };
  const spare = (bridleNo) => actions.openSpare(folderId, { classId: CLASS, position: 'C', bridleNo });
  return { actions, submit, spare, rescueFile, code: () => codesFor(store, store.folder(folderId))[0].text };
}

async function atDesk(show = showOf(3, null)) {
  const rig = Object.assign(new Rig(), { sessions: [ORGANISER] });
  let engine = await rig.launch();
  async function download(next) {
    rig.online = true;
    rig.transport.download = async () => ({ status: 200, body: next });
    const id = await engine.download(ORGANISER, { eventId: EVENT, desk: true });
    rig.online = false;
    return id;
  }
  const folderId = await download(show);
  const theClass = () => engine.desk.classes(folderId)[0];
  return {
    ...{ rig, download, theClass, engine: () => engine },
    scan: (text) => engine.desk.takeCode(folderId, text),
    takeFile: (text) => engine.desk.takeRescueFile(folderId, text),
    type: (sheet, content, reason = '') => engine.desk.type(folderId, sheet, content, reason),
    choose: (sheet, index) => engine.desk.choose(folderId, sheet, sheet.versions[index].content),
    sheet: (index) => theClass().sheetsByRow.get(uuid(1000 + index))[0],
    scores: () =>
      theClass().results.rows.flatMap(({ bridleNo, percent }) => (percent ? `${bridleNo}: ${percent}` : [])),
    async restart() {
      await settle();
      engine = await rig.launch();
    },
    async send() {
      await settle();
      rig.online = true;
      await engine.sender.send();
    },
  };
}

test('scanned marks are placed, survive a restart and are sent once, under the judge and without words', async () => {
  const [tablet, desk] = [await judged(), await atDesk()];
  tablet.submit(ride(0), 6);
  tablet.submit(ride(2), 7);
  expect(desk.scan(tablet.code())).toMatchObject({ taken: 2, known: 0, notes: [] });
  await desk.restart();
  expect(desk.scan(tablet.code())).toMatchObject({ taken: 0, known: 2 });
  expect(desk.scores()).toEqual(['3: 70', '1: 60']);
  expect(desk.theClass().missing.map((each) => each.ride.bridleNo)).toEqual([2]);
  expect(desk.engine().store.folders()).toEqual([]);
  await desk.send();
  const relayed = { source: 'relayed', judgeId: JUDGE, remarks: '' };
  expect(desk.rig.sent()).toMatchObject([relayed, relayed]);
});

test.each([
  ['horse', (show) => (show.sheets[0].horseId = uuid(99))],
  ['rider', (show) => (show.sheets[0].riderId = uuid(99))],
  ['test', (show) => (show.classes[0].testId = show.tests[0].id = uuid(99))],
])('marks given on another %s never count, whichever download came first', async (_what, change) => {
  const changed = showOf(3, null);
  change(changed);
  const [tablet, fresh, stale] = [await judged(), await atDesk(changed), await atDesk()];
  tablet.submit(ride(0), 6);
  expect(fresh.scan(tablet.code())).toMatchObject({ taken: 0, notes: [expect.stringContaining('No. 1 at C')] });
  stale.scan(tablet.code());
  await stale.download(changed);
  expect([fresh.scores(), stale.scores()]).toEqual([[], []]);
  expect(stale.theClass().leftOut).toMatchObject([{ bridleNo: 1 }]);
});

test("another event's code or file, and a file of another kind, are refused", async () => {
  const other = showOf(3);
  other.event.id = uuid(99);
  const [tablet, desk] = [await judged(other), await atDesk()];
  tablet.submit(tablet.spare(1), 6);
  expect(desk.scan(tablet.code())).toMatch(/another event/);
  expect(desk.takeFile(JSON.stringify(await tablet.rescueFile()))).toMatch(/no sheets for Autumn Dressage/);
  for (const text of ['Class,Rider', '{}']) expect(desk.takeFile(text)).toMatch(/not a rescue file/);
});

test('a rescue file gives the same sheets as the codes, and names drafts', async () => {
  const [tablet, desk] = [await judged(), await atDesk()];
  tablet.submit(ride(0), 6);
  tablet.actions.edit(ride(1), marked(7));
  const notes = ['Never submitted, so not taken: No. 2.'];
  expect(desk.takeFile(JSON.stringify(await tablet.rescueFile()))).toMatchObject({ taken: 1, notes });
  expect(desk.scan(tablet.code())).toMatchObject({ taken: 0, known: 1 });
});

test('an amendment waits to be chosen, a further one asks again, and all are sent', async () => {
  const [tablet, desk] = [await judged(showOf(1)), await atDesk(showOf(1, null))];
  tablet.submit(ride(0), 6);
  tablet.submit(ride(0), 7, 'Misheard');
  desk.scan(tablet.code());
  expect([desk.scores(), desk.theClass().provisional]).toEqual([['1: 60'], true]);
  desk.choose(desk.sheet(0), 1);
  await desk.restart();
  expect([desk.scores(), desk.theClass().provisional]).toEqual([['1: 70'], false]);
  tablet.submit(ride(0), 8, 'Misheard again');
  desk.scan(tablet.code());
  expect([desk.scores(), desk.theClass().provisional]).toEqual([['1: 70'], true]);
  await desk.send();
  expect(desk.rig.sent().map(({ amendmentReason }) => !!amendmentReason)).toEqual([false, true, true]);
});

test('an amendment back to the first marks reopens a choice that was made against them', async () => {
  const [tablet, desk] = [await judged(), await atDesk()];
  tablet.submit(ride(0), 6);
  tablet.submit(ride(0), 7, 'Misheard');
  desk.scan(tablet.code());
  desk.choose(desk.sheet(0), 1);
  tablet.submit(ride(0), 6, 'Right the first time');
  desk.scan(tablet.code());
  expect(desk.sheet(0).undecided).toBe(true);
});

test('a spare sheet is placed under its own number, but counts for a listed horse only once chosen', async () => {
  const [tablet, desk] = [await judged(), await atDesk()];
  tablet.submit(tablet.spare(2), 6);
  tablet.submit(tablet.spare(91), 7);
  desk.scan(tablet.code());
  expect(desk.scores()).toEqual(['91: 70']);
  desk.choose(desk.sheet(1), 0);
  expect(desk.scores()).toEqual(['91: 70', '2: 60']);
});

test('typing is put right with a reason, and gives way to the server once the server has counted it', async () => {
  const desk = await atDesk();
  const percent = (typedPercent) => ({ ...blankSheet(), typedPercent });
  expect(desk.type(desk.sheet(0), marked(7))).toMatch(/Give a mark/);
  desk.type(desk.sheet(0), percent(86));
  expect(desk.type(desk.sheet(0), percent(68))).toMatch(/reason/);
  desk.type(desk.sheet(0), percent(68), 'Swapped');
  expect([desk.scores(), desk.sheet(0).versions.length]).toEqual([['1: 68'], 1]);
  await desk.download(showOf(3, null));
  expect(desk.scores()).toEqual(['1: 68']);

  await desk.send();
  expect(desk.rig.sent().map(({ typedPercent }) => typedPercent)).toEqual([86, 68]);
  const corrected = showOf(3, null);
  Object.assign(corrected.sheets[0], { status: 'submitted', content: percent(69) });
  await desk.download(corrected);
  expect([desk.scores(), desk.sheet(0).undecided]).toEqual([['1: 69'], false]);
});
