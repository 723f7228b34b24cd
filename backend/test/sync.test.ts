import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { apiClient } from './support/client';
import { startServer } from './support/server';
import { atVenue, openTablet, readyToJudge } from './support/show';

const { origin, engine } = await startServer();

async function arena(options = {}) {
  const ready = await readyToJudge(origin, options);
  const { show, theClass, entries, tablet } = ready;
  return {
    ...ready,
    entry: entries[0],
    percents: async () => {
      const { rows } = await show.results(theClass);
      return entries.map(({ id }) => rows.find(({ entryId }) => entryId === id)?.percent);
    },
    reasons: async () => (await show.flags()).map(({ reason }) => reason),
    settle: async (decision) => show.organiser.post(`/flags/${(await show.flags())[0].id}/settle`, decision),
    spare: (mark) => ({
      ...tablet.upload(entries[0], mark),
      id: `spare-${randomUUID()}`,
      ride: undefined,
      spare: { classId: theClass.id, testId: theClass.testId, position: 'C', bridleNo: 77 },
    }),
  };
}

describe('a submission', () => {
  it('counts, scored by the server and not by what the tablet says', async () => {
    const { tablet, entry, percents } = await arena();
    expect(
      await tablet.sync(tablet.upload(entry, 7, { errors: 1, total: 50, percent: 100, typedPercent: 100 })),
    ).toEqual(['saved']);
    expect(await percents()).toEqual([66, null]);
  });

  it('is harmless to repeat, from any device', async () => {
    const { tablet, judge, entry, reasons } = await arena();
    const sheet = tablet.upload(entry, 7);
    expect([...(await tablet.sync(sheet, sheet)), ...(await (await judge.newTablet()).sync(sheet))]).toEqual([
      'saved',
      'saved',
      'saved',
    ]);
    expect(await reasons()).toEqual([]);
  });

  it('is flagged beside a different one, until the organiser chooses', async () => {
    const { show, tablet, entry, percents, reasons, settle } = await arena();
    const [first, second] = [
      tablet.upload(entry, 7),
      tablet.upload(entry, 8, { localUpdatedAt: '2099-01-01T00:00:00Z' }),
    ];
    expect(await tablet.sync(first, second, second)).toEqual(['saved', 'flagged', 'flagged']);
    expect([await percents(), await reasons()]).toEqual([[70, null], ['differs']]);
    const [{ flagged, counted }] = await show.flags();
    expect([flagged.content.marks[0].mark, counted.content.marks[0].mark, counted.judgeName]).toEqual([
      8,
      7,
      'Judge C',
    ]);

    await settle({ accept: true });
    expect(await tablet.sync(first, second)).toEqual(['saved', 'flagged']);
    expect([await percents(), await reasons()]).toEqual([[80, null], []]);
  });

  it('stays as it was when the other version is declined', async () => {
    const { show, tablet, entry, percents, settle } = await arena();
    await tablet.sync(tablet.upload(entry, 7), tablet.upload(entry, 8));
    const [flag] = await show.flags();
    await settle({ accept: false });
    expect((await show.organiser.send('POST', `/flags/${flag.id}/settle`, { accept: true })).status).toBe(409);
    expect(await percents()).toEqual([70, null]);
  });

  it('counts even when its amendment arrives first', async () => {
    const { tablet, entry, percents, reasons } = await arena();
    const amendment = tablet.upload(entry, 8, { amendmentReason: 'Misheard', revision: 2 });
    expect(await tablet.sync(amendment, tablet.upload(entry, 7))).toEqual(['flagged', 'saved']);
    expect([await percents(), await reasons()]).toEqual([[70, null], ['amendment']]);
  });

  it('counts from exactly one of several tablets that race', async () => {
    const { judge, entries, reasons } = await arena({ rides: 10 });
    const tablets = await Promise.all([1, 2, 3, 4].map(() => judge.newTablet()));
    const answers = await Promise.all(
      tablets.map((tablet, i) => tablet.sync(...entries.map((entry) => tablet.upload(entry, 5 + i)))),
    );
    expect([answers.flat().filter((answer) => answer === 'saved').length, (await reasons()).length]).toEqual([10, 30]);
  });

  it('is not flagged for a new time', async () => {
    const { show, theClass, tablet, entry } = await arena();
    await show.organiser.patch(`/classes/${theClass.id}`, { startTime: atVenue('14:00') });
    expect(await tablet.sync(tablet.upload(entry, 7))).toEqual(['saved']);
  });

  it.each(
    Object.entries({
      withdrawn: ({ show, entry }) => show.organiser.patch(`/entries/${entry.id}`, { status: 'scratched' }),
      'test-changed': async ({ show, theClass }) =>
        show.organiser.patch(`/classes/${theClass.id}`, { testId: (await show.addTest()).id }),
      'ride-changed': ({ tablet }) => (tablet.download.sheets[0].horseId = randomUUID()),
      'judge-replaced': async ({ show, judge, theClass }) => {
        await show.organiser.delete(`${show.path}/judges/${judge.id}`);
        await show.addJudge([theClass]);
      },
      'event-completed': async ({ show }) => [await show.setStatus('running'), await show.setStatus('completed')],
    }),
  )('is kept and flagged as %s, and counts once accepted', async (reason, change) => {
    const day = await arena();
    await change(day);
    expect(await day.tablet.sync(day.tablet.upload(day.entry, 7))).toEqual(['flagged']);
    expect([await day.reasons(), (await day.percents())[0] ?? null]).toEqual([[reason], null]);
    await day.settle({ accept: true });
    expect(await day.percents()).toEqual([70, null]);
  });

  it('keeps its signature, and text that the database cannot hold does not cost the marks', async () => {
    const { tablet, entry, judge, percents } = await arena();
    const signature = { id: randomUUID(), path: 'M1 2L30 40' };
    await tablet.send([tablet.upload(entry, 7, { signatureId: signature.id, remarks: 'Nice\u0000 pair \ud83d' })], {
      signatures: [signature],
    });
    const { rows } = await engine.executeSql('select path from signatures where judge_id = $1', [judge.id]);
    expect([rows, await percents()]).toEqual([[{ path: signature.path }], [70, null]]);
  });
});

describe('a refused sheet', () => {
  it('says why, and the rest of the batch goes through', async () => {
    const {
      tablet,
      entries: [a, b],
      percents,
    } = await arena();
    const batch = [
      tablet.upload(a, 7.3),
      tablet.upload(a, [7, 7]),
      tablet.upload(a, [7, 7, 7, 7, 7, 7]),
      null,
      tablet.upload(b, 6),
    ];
    const results = await tablet.send(batch);
    expect(results.map(({ result }) => result)).toEqual(['refused', 'refused', 'refused', 'refused', 'saved']);
    expect(
      results
        .slice(0, 3)
        .map(({ message }) => message)
        .join(' '),
    ).toMatch(/half steps.*movements 3, 4, 5.*no movement 6/);
    expect([results[0].id, await percents()]).toEqual([batch[0].id, [null, 60]]);
  });

  it("is one for a class, position or event that was never this judge's", async () => {
    const [{ show, theClass, tablet, entry, reasons }, elsewhere] = [await arena(), await arena()];
    const atE = await (await show.addJudge([theClass], { position: 'E' })).newTablet();
    const foreign = elsewhere.tablet.upload(elsewhere.entry, 7);
    const disguised = { ...foreign, ride: tablet.upload(entry, 7).ride };
    const unknown = { ...foreign, id: `${'-'.repeat(36)}-C` };
    expect(await tablet.sync(atE.upload(entry, 7), foreign, disguised, unknown)).toEqual(Array(4).fill('refused'));
    expect([await reasons(), await elsewhere.reasons()]).toEqual([[], []]);
  });
});

describe('a draft', () => {
  it('reaches a replacement tablet at its highest revision, and never counts', async () => {
    const { tablet, judge, entry, percents } = await arena();
    const draft = (mark, revision) => tablet.upload(entry, mark, { status: 'draft', revision });
    await tablet.sync(draft(6, 3), draft(5, 2));
    await tablet.sync(draft(4, 1));
    const [sheet, untouched] = (await judge.newTablet()).download.sheets;
    expect([sheet.status, sheet.content.marks[0].mark, untouched.status, await percents()]).toEqual([
      'draft',
      6,
      'blank',
      [null, null],
    ]);
  });

  it('does not reopen a submitted sheet', async () => {
    const { tablet, judge, entry } = await arena();
    await tablet.sync(tablet.upload(entry, 7), tablet.upload(entry, [1], { status: 'draft', revision: 9 }));
    const [sheet] = (await judge.newTablet()).download.sheets;
    expect([sheet.status, sheet.content.marks[0].mark]).toEqual(['submitted', 7]);
  });
});

describe('a spare sheet', () => {
  it('waits to be matched to a ride', async () => {
    const { show, tablet, entries, spare, percents, settle } = await arena();
    expect(await tablet.sync(spare(6.5))).toEqual(['flagged']);
    expect((await show.flags())[0]).toMatchObject({ reason: 'spare', bridleNo: 77, entryId: null });
    await expect(settle({ accept: true })).rejects.toThrow('422');
    await settle({ accept: true, entryId: entries[1].id });
    expect([await percents(), await show.flags()]).toEqual([[null, 65], []]);
  });

  it("does not replace a ride's own sheet unseen", async () => {
    const { tablet, entry, spare, percents, reasons, settle } = await arena();
    await tablet.sync(tablet.upload(entry, 7), spare(6.5));
    await settle({ accept: true, entryId: entry.id });
    expect([await percents(), await reasons()]).toEqual([[70, null], ['differs']]);
  });
});

it("a whole-event tablet counts the assigned judge's sheets and flags a substitute's", async () => {
  const { show, judge, entries } = await arena();
  const tablet = await openTablet(
    apiClient(origin, (await show.organiser.post(`${show.path}/tablet`)).token),
    show.event.id,
  );
  const sheets = [
    tablet.upload(entries[0], 7, { judgeId: judge.id }),
    tablet.upload(entries[1], 7, { substituteName: 'Stand In' }),
  ];
  expect([tablet.download.judgeId, await tablet.sync(...sheets)]).toEqual([null, ['saved', 'flagged']]);
  expect((await show.flags())[0].flagged.judgeName).toBe('Stand In');
  expect((await tablet.api.send('GET', `${show.path}/entries`)).status).toBe(403);
});

it('takes a gzipped batch, up to 5 MB once inflated', async () => {
  const { tablet, entry, percents } = await arena();
  const headers = {
    authorization: `Bearer ${tablet.api.token}`,
    'content-type': 'application/json',
    'content-encoding': 'gzip',
  };
  const send = async (body) => (await fetch(`${origin}/api/sheets/sync`, { method: 'POST', headers, body })).status;
  const batch = JSON.stringify({ deviceId: tablet.deviceId, sheets: [tablet.upload(entry, 7)] });
  const statuses = [
    await send(gzipSync(batch + ' '.repeat(6_000_000))),
    await send(gzipSync(batch).subarray(0, 60)),
    await send(gzipSync(batch)),
  ];
  expect([statuses, await percents()]).toEqual([
    [413, 422, 200],
    [70, null],
  ]);
});
