import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { entries as entryTable } from '../../src/database/schema/entries';
import { deskAndTablet } from '../support/desk';
import { judgedPanel, LONG_COMMENT, printed, SIGNATURE } from '../support/papers';
import { startServer } from '../support/server';
import { createClub, readyToJudge } from '../support/show';

const { origin, context, stranger, provedAccount } = await startServer();

const pathOf = (entry) => `/entries/${entry.id}/score-sheet`;
const statuses = (account, entry) =>
  Promise.all(['', '.pdf'].map(async (ending) => (await account.send('GET', pathOf(entry) + ending)).status));
const lines = ({ working }) => working.map(({ label, figure }) => `${label} ${figure}`.trim());

it('gives a sheet only to its rider and the organiser, and only while it is published', async () => {
  const [rider, rival, judge] = [await provedAccount(), await provedAccount(), await provedAccount()];
  const { show, theClass, entries, tablet } = await readyToJudge(origin, {
    rides: [{ email: rider.email }, { email: rival.email }],
  });
  await show.addJudge([await show.addClass()], { email: judge.email });
  await tablet.sync(tablet.upload(entries[0], 6), tablet.upload(entries[1], 7));
  const [entry] = entries;
  expect(await statuses(rider, entry)).toEqual([404, 404]);

  await show.publish(theClass);
  for (const allowed of [rider, show.organiser]) expect(await statuses(allowed, entry)).toEqual([200, 200]);
  for (const other of [rival, judge, (await createClub(origin)).organiser])
    expect(await statuses(other, entry)).toEqual([404, 404]);
  expect(await statuses(tablet.api, entry)).toEqual([403, 403]);
  expect(await statuses(stranger, entry)).toEqual([401, 401]);
  expect(await statuses(rider, { id: randomUUID() })).toEqual([404, 404]);

  // The entry passes to another rider, who did not ride this test.
  const [{ riderId }] = await context.db.select().from(entryTable).where(eq(entryTable.id, entries[1].id));
  await context.db.update(entryTable).set({ riderId }).where(eq(entryTable.id, entry.id));
  expect(await statuses(rival, entry)).toEqual([404, 404]);

  await show.publish(theClass, { published: false });
  expect(await statuses(rider, entry)).toEqual([404, 404]);
});

it("works each judge's percentage with C's penalties, to the published figures", async () => {
  const { show, entries, publish } = await judgedPanel(origin);
  await publish();
  const { result, sheets } = await show.organiser.get(pathOf(entries[0]));
  expect(result.percent).toBe(66.569);
  expect(sheets.map(lines)).toEqual([
    [
      'Marks × coefficients 190',
      '1 error of course −2 points',
      'Total 188 of 290',
      'As a percentage 64.828%',
      'Technical faults −0.5%',
      'Percentage 64.328%',
    ],
    [
      'Marks × coefficients 203',
      '1 error of course −2 points',
      'Total 201 of 290',
      'As a percentage 69.310%',
      'Technical faults −0.5%',
      'Percentage 68.810%',
    ],
  ]);
  expect(sheets.map(({ signature }) => signature)).toEqual([SIGNATURE, null]);
  expect(sheets.map(({ notes }) => notes)).toEqual([[], [expect.stringContaining('given at C apply')]]);
});

it('prints every word, with accents, over as many pages as it takes', async () => {
  const { show, entries, publish } = await judgedPanel(origin);
  await publish();
  const pages = await printed(show.organiser, `${pathOf(entries[0])}.pdf`);
  expect(pages.length).toBeGreaterThan(2);
  for (const page of pages) expect(page).toMatch(/Thảo Nguyễn.*Tāwhiri Moonrise/);
  for (const words of [
    'PROVISIONAL',
    '66.569% · 1st',
    'Māia Parata',
    'Renée Dubois',
    'figure 1 8 8 Straight entry',
    'figure 2 6.5 6.5 Error of course',
    'figure 4 6.5 6.5 Technical fault',
    'regularity 6.5 ×2 13',
    LONG_COMMENT,
    'Keep the hind legs active.',
    'Percentage 64.328%',
    'Percentage 68.810%',
  ])
    expect(pages.join(' ')).toContain(words);
});

it('prints a retired ride with its marks and reason, and no percentage', async () => {
  const { show, entries, publish } = await judgedPanel(origin);
  await publish();
  const text = (await printed(show.organiser, `${pathOf(entries[1])}.pdf`)).join(' ');
  expect(text).toMatch(/figure 2 4 4.*Retired: Lost a shoe/);
  expect(text).not.toContain('%');
  expect(await statuses(show.organiser, entries[2])).toEqual([404, 404]);
});

it('shows a typed percentage as just that', async () => {
  const { show, entries, type, publish } = await judgedPanel(origin);
  await type(entries[2], 'C', { typedPercent: 71.25 });
  await publish();
  const [page, ...more] = await printed(show.organiser, `${pathOf(entries[2])}.pdf`);
  expect(page).toMatch(/typed in at the desk.*Waiting for E.*Percentage 71.250%/);
  expect(page).not.toContain('Total');
  expect(more).toEqual([]);
});

it('keeps a correction back until it is published, then says so and drops the signature', async () => {
  const { show, entries, c, type, publish } = await judgedPanel(origin);
  await publish();
  const read = () => show.organiser.get(pathOf(entries[0]));
  const before = await read();
  await type(entries[0], 'C', { marks: c.upload(entries[0], 6).marks }, 'Mixed up with Zoë');
  expect(await read()).toEqual(before);

  await publish();
  const after = await read();
  expect(after.sheets[0]).toMatchObject({ signature: null, notes: [expect.stringContaining('Corrected')] });
  expect(after.sheets[0].movements[0]).toMatchObject({ mark: 6, comment: 'Straight entry' });
  expect(after.sheets.map((sheet) => lines(sheet).at(-1))).toEqual(['Percentage 60.000%', 'Percentage 70.000%']);
  expect(JSON.stringify(after)).not.toContain('Zoë');
});

it("adds the judge's words to published relayed marks when they arrive", async () => {
  const { show, theClass, entry, tablet, relay, submit, worded, signature } = await deskAndTablet(origin, { rides: 1 });
  await relay(tablet.upload(entry, 7));
  await show.publish(theClass);
  const read = async () => (await show.organiser.get(pathOf(entry))).sheets[0];
  expect(await read()).toMatchObject({ signature: null, notes: [expect.stringContaining('follow')] });
  await submit(worded(entry, 7));
  expect(await read()).toMatchObject({ signature: signature.path, notes: [] });
  expect((await read()).movements[0].comment).toBe('Straight');
});

it('prints a sheet with a broken signature and words on hundreds of lines', async () => {
  const { show, theClass, entries, tablet } = await readyToJudge(origin, { rides: 1 });
  const signature = { id: randomUUID(), path: `L.,-M-L5 5 ${'9'.repeat(400)} 2M` };
  const sheet = tablet.upload(entries[0], 6, { signatureId: signature.id, remarks: `${'y\n'.repeat(200)}The end` });
  sheet.marks[0].comment = 'z\n'.repeat(250);
  await tablet.send([sheet], { signatures: [signature] });
  await show.publish(theClass);
  const pages = await printed(show.organiser, `${pathOf(entries[0])}.pdf`);
  expect(pages[0].match(/\bz\b/g)).toHaveLength(250);
  expect(pages.join(' ')).toMatch(/The end.*Percentage 60.000%/);
});
