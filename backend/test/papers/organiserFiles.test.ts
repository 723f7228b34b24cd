import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { PAPERS } from '../../../core/src/api/papers';
import { fetchFile, judgedPanel, printed } from '../support/papers';
import { startServer } from '../support/server';
import { createClub, createShow, readyToJudge } from '../support/show';

const { origin, stranger, provedAccount } = await startServer();

it("keeps every file to the event's own organisers", async () => {
  const rider = await provedAccount();
  const { show, theClass, c, publish } = await judgedPanel(origin, rider.email);
  await publish();
  const callers = [show.organiser, rider, (await createClub(origin)).organiser, c.api, stranger];
  for (const owner of [show.path, `/classes/${theClass.id}`]) {
    for (const file of Object.keys(PAPERS)) {
      const replies = await Promise.all(callers.map((caller) => caller.send('GET', `${owner}/${file}`)));
      expect(
        replies.map(({ status }) => status),
        file,
      ).toEqual([200, 403, 403, 403, 401]);
    }
  }
});

it('prints placings, and says when they are not the final published ones', async () => {
  const { show, theClass, entries, type, publish } = await judgedPanel(origin);
  const page = async () => (await printed(show.organiser, `/classes/${theClass.id}/results.pdf`))[0];
  expect(await page()).toMatch(
    /NOT PUBLISHED.*1st 1 Thảo Nguyễn Tāwhiri Moonrise 64.328% 68.810% 66.569% 2 Zoë O’Rourke Ironbark Jack – – Retired 3 Łucja Wiśniewska Waratah Lark – – To come/,
  );
  await publish();
  expect(await page()).toContain('PROVISIONAL');
  await type(entries[2], 'C', { outcome: 'no-show' });
  expect(await page()).toContain('NOT PUBLISHED');
  await show.publish(theClass);
  expect(await page()).toContain('Final, published');
  expect(await page()).not.toMatch(/provisional|not published/i);
});

it('makes a named blank sheet for each ride and judge, with no marks and no scratched ride', async () => {
  const { show, theClass, entries } = await judgedPanel(origin);
  await show.organiser.patch(`/entries/${entries[2].id}`, { status: 'scratched' });
  await show.addRides(await show.addClass({ name: 'Prelim', startTime: `${show.event.startDate}T03:00:00Z` }), [
    { rider: 'Jo Late' },
  ]);
  const firstPages = async (owner) =>
    (await printed(show.organiser, `${owner}/blank-sheets.pdf`)).filter((page) => page.includes('Page 1 of'));
  const pages = await firstPages(`/classes/${theClass.id}`);
  expect(pages.map((page) => /Rider (\S+).*Judge at (. \S+)/.exec(page).slice(1).join(' '))).toEqual([
    'Thảo C Māia',
    'Zoë C Māia',
    'Thảo E Renée',
    'Zoë E Renée',
  ]);
  const [, working] = await printed(show.organiser, `/classes/${theClass.id}/blank-sheets.pdf`);
  expect(working).toMatch(
    /errors of course, in points Total, of 290 As a percentage Less technical faults, in percent/,
  );
  expect(pages[0]).not.toMatch(/6\.5|Straight entry/);
  expect((await firstPages(show.path)).slice(4)).toEqual([expect.stringContaining('Jo Late')]);
});

it('gives a class with no test a blank sheet for remarks and a percentage', async () => {
  const show = await createShow(origin);
  await show.addRides(await show.addClass({ testId: null }), [{ rider: 'Jo Free' }]);
  const pages = await printed(show.organiser, `${show.path}/blank-sheets.pdf`);
  expect(pages).toEqual([expect.stringMatching(/Jo Free.*Judge's remarks.*Percentage/)]);
  expect(pages[0]).not.toContain('Total');
});

it('says why there is nothing to print', async () => {
  const { show } = await readyToJudge(origin);
  expect((await show.organiser.send('GET', `${show.path}/score-sheets.pdf`)).body.message).toMatch(
    /once results are published/,
  );
  const empty = await createShow(origin);
  expect((await empty.organiser.send('GET', `${empty.path}/blank-sheets.pdf`)).body.message).toMatch(
    /Import the start list/,
  );
});

async function showToExport() {
  const { show, theClass, publish } = await judgedPanel(origin);
  await publish();
  const other = await show.addClass({ name: 'Prelim', startTime: `${show.event.startDate}T03:00:00Z` });
  const form = new FormData();
  const list = [
    'Class,Rider,Horse,Bridle,Member,=Age,Chip',
    'Prelim,=SUM(A1),+Plus,10,00123,14,985141000123456',
    'Prelim,@Home,"-Dash, ""Jr""",11,,,',
  ];
  form.set('file', new Blob([list.join('\n')]), 'list.csv');
  await show.organiser.post(`${show.path}/entries/import`, form);
  const last = (await show.entries()).find(({ bridleNo }) => bridleNo === 11);
  await show.organiser.patch(`/entries/${last.id}`, { status: 'scratched' });
  return { show, theClass, other };
}

it('exports a workbook with numbers as numbers and names as text', async () => {
  const { show } = await showToExport();
  const bytes = await fetchFile(show.organiser, `${show.path}/results.xlsx`);
  const [{ data }] = await readWorkbook(bytes);
  const _ = null;
  expect(data).toEqual([
    'Class,Place,Bridle,Rider,Horse,Percentage,Outcome,C %,C judge,E %,E judge,Notes,Results,=Age,Chip,Member'.split(
      ',',
    ),
    [
      'Novice 2A',
      1,
      1,
      'Thảo Nguyễn',
      'Tāwhiri Moonrise',
      66.569,
      'Completed',
      64.328,
      'Māia Parata',
      68.81,
      'Renée Dubois',
      _,
      'Provisional',
      _,
      _,
      _,
    ],
    [
      'Novice 2A',
      _,
      2,
      'Zoë O’Rourke',
      'Ironbark Jack',
      _,
      'Retired',
      _,
      'Māia Parata',
      _,
      _,
      _,
      'Provisional',
      _,
      _,
      _,
    ],
    ['Novice 2A', _, 3, 'Łucja Wiśniewska', 'Waratah Lark', _, 'To come', _, _, _, _, _, 'Provisional', _, _, _],
    [
      'Prelim',
      _,
      10,
      '=SUM(A1)',
      '+Plus',
      _,
      'To come',
      _,
      _,
      _,
      _,
      _,
      'Not published',
      14,
      '985141000123456',
      '00123',
    ],
    ['Prelim', _, 11, '@Home', '-Dash, "Jr"', _, 'Scratched', _, _, _, _, _, 'Not published', _, _, _],
  ]);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
});

it('exports CSV that Excel reads with its accents and without running a name', async () => {
  const { show, theClass, other } = await showToExport();
  const csv = (id) => fetchFile(show.organiser, `/classes/${id}/results.csv`);
  const judged = await csv(theClass.id);
  expect([...judged.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(judged.toString()).toContain(
    '\r\nNovice 2A,1,1,Thảo Nguyễn,Tāwhiri Moonrise,66.569,Completed,64.328,Māia Parata,68.81,',
  );
  expect(parse(await csv(other.id), { bom: true, columns: true })).toMatchObject([
    { Rider: "'=SUM(A1)", Horse: "'+Plus", "'=Age": '14', Member: '00123' },
    { Rider: "'@Home", Horse: `'-Dash, "Jr"`, Outcome: 'Scratched' },
  ]);
});
