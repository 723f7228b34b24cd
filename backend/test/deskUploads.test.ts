import { describe, expect, it } from 'vitest';
import { deskAndTablet } from './support/desk';
import { startServer } from './support/server';
import { createClub, openTablet } from './support/show';

const { origin } = await startServer();

const orders = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((first, i) => orders(items.toSpliced(i, 1)).map((rest) => [first, ...rest]));

describe.each(['relayed', 'typed'])('%s marks', (source) => {
  it.each(orders(['desk', 'judge']))("take the judge's words and raise no flag: %s first", async (...order) => {
    const { desk, entry, worded, submit, percents, reasons, counted } = await deskAndTablet(origin);
    const send = { desk: () => desk.sync(desk.upload(entry, 7, { source })), judge: () => submit(worded(entry, 7)) };
    for (const who of [...order, ...order]) expect(await send[who]()).toEqual(['saved']);
    expect([await percents(), await reasons()]).toEqual([[70, null], []]);
    expect((await counted(entry)).content.marks[0]).toEqual({ no: 1, mark: 7, comment: 'Straight' });
  });

  it.each(orders(['desk', 'judge']))('raise one flag when they differ: %s first', async (...order) => {
    const { desk, entry, worded, submit, percents, reasons } = await deskAndTablet(origin);
    const send = { desk: () => desk.sync(desk.upload(entry, 6, { source })), judge: () => submit(worded(entry, 7)) };
    for (const who of [...order, ...order]) await send[who]();
    expect([await percents(), await reasons()]).toEqual([[order[0] === 'desk' ? 60 : 70, null], ['differs']]);
  });

  it('come from neither a judge nor another club, and never as a draft', async () => {
    const { desk, tablet, entry, percents } = await deskAndTablet(origin);
    const sheet = tablet.upload(entry, 7, { source });
    const { organiser: stranger } = await createClub(origin);
    const { results } = await stranger.post('/sheets/sync', { deviceId: desk.deviceId, sheets: [sheet] });
    const others = [...(await tablet.sync(sheet)), ...(await desk.sync({ ...sheet, status: 'draft' }))];
    expect([results[0].result, ...others]).toEqual(['refused', 'refused', 'refused']);
    expect(await percents()).toEqual([null, null]);
  });
});

describe('a relay', () => {
  it.each([8, 7])('of an amendment to %s is flagged once, in every order', async (mark) => {
    const { entries, worded, submit, relay, show, percents } = await deskAndTablet(origin, { rides: 12 });
    const possible = orders(['original', 'amended', 'relayed', 'relayed amendment']).filter(
      (order) => order.indexOf('original') < order.indexOf('amended'),
    );
    for (const [i, order] of possible.entries()) {
      const original = worded(entries[i], 7);
      const amended = worded(entries[i], mark, { amendmentReason: 'Misheard', remarks: 'Calm', revision: 2 });
      for (const step of order)
        await (step.startsWith('relayed') ? relay : submit)(step.includes('amend') ? amended : original);
    }
    expect(await percents()).toEqual(entries.map(() => 70));
    const flags = (await show.flags()).map(({ entryId, reason, flagged }) => [
      entryId,
      reason,
      flagged.content.remarks,
    ]);
    expect(flags).toEqual(entries.map(({ id }) => [id, 'amendment', 'Calm']));
  });

  it('of a spare sheet is matched once, and its words follow it to the ride', async () => {
    const { entry, worded, spare, submit, relay, reasons, settle, counted } = await deskAndTablet(origin);
    const sheet = spare(worded(entry, 7));
    await relay(sheet);
    await settle({ accept: true, entryId: entry.id });
    expect([await submit(sheet), await reasons()]).toEqual([['flagged'], []]);
    expect((await counted(entry)).content.marks[0].comment).toBe('Straight');
  });

  it('that was published needs no publishing again when the words arrive', async () => {
    const { show, theClass, entry, worded, submit, relay } = await deskAndTablet(origin, { rides: 1 });
    await relay(worded(entry, 7));
    await show.publish(theClass);
    await submit(worded(entry, 7));
    expect((await show.results(theClass)).review.changedSincePublished).toBe(false);
  });
});

describe('typing at the desk', () => {
  it('can be put right from the same device, even back again, whatever is repeated', async () => {
    const { desk, entry, percents, reasons } = await deskAndTablet(origin);
    const typed = (mark, revision) =>
      desk.upload(entry, mark, { source: 'typed', revision, amendmentReason: revision > 1 ? 'Typo' : undefined });
    await desk.sync(typed(7, 1), typed(8, 2));
    expect(await percents()).toEqual([80, null]);
    await desk.sync(typed(7, 3), typed(8, 2), typed(7, 1));
    expect([await percents(), await reasons()]).toEqual([[70, null], []]);
  });

  it.each([
    [7, ['differs']],
    [8, []],
  ])("put right from 7 to 8 meets the judge's %s alike in every order", async (mark, flagged) => {
    for (const order of orders(['typed', 'retyped', 'judge']).filter(
      (each) => each.indexOf('typed') < each.indexOf('retyped'),
    )) {
      const { desk, tablet, entry, show } = await deskAndTablet(origin);
      const send = {
        typed: () => desk.sync(desk.upload(entry, 7, { source: 'typed' })),
        retyped: () => desk.sync(desk.upload(entry, 8, { source: 'typed', revision: 2, amendmentReason: 'Typo' })),
        judge: () => tablet.sync(tablet.upload(entry, mark)),
      };
      for (const step of order) await send[step]();
      // A 7 that met the judge's 8 before it was put right has already been flagged.
      const metTooSoon = mark === 8 && order.at(-1) !== 'judge';
      expect([order, (await show.flags()).map(({ reason }) => reason)]).toEqual([
        order,
        metTooSoon ? ['differs'] : flagged,
      ]);
    }
  });

  it('takes a percentage in a class with no test or judge, which only the desk downloads', async () => {
    const { show, tablet } = await deskAndTablet(origin);
    const freestyle = await show.addClass();
    await show.organiser.patch(`/classes/${freestyle.id}`, { testId: null });
    await show.addRides(freestyle, 1);
    const desk = await openTablet(show.organiser, show.event.id, '?whole=true');
    const { sheets, deskOnly } = desk.download;
    expect([sheets.length, deskOnly.classes.length, deskOnly.sheets.length]).toEqual([2, 1, 1]);
    expect((await tablet.api.get(`${show.path}/sheets`)).deskOnly).toBeUndefined();

    const [{ id, ...ride }] = deskOnly.sheets;
    const blank = {
      id,
      source: 'typed',
      revision: 1,
      status: 'submitted',
      localUpdatedAt: '',
      marks: [],
      errors: 0,
      technicalPenalty: 0,
      ride: { ...ride, testId: null },
    };
    expect(await desk.sync(blank, { ...blank, typedPercent: 68.125 })).toEqual(['refused', 'saved']);
    expect((await show.results(freestyle)).rows[0]).toMatchObject({ place: 1, percent: 68.125 });
  });
});
