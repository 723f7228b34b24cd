import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { startServer } from '../support/server';
import { atVenue, SHOW_DAY } from '../support/show';
import { showToImportInto, workbook } from '../support/startLists';

const { origin } = await startServer();
const show = await showToImportInto(origin);

const HEADER = 'Class,Rider,Horse,Bridle number,Time';
const LINES = [
  'Preliminary 1B,Renée D’Arcy,Café Noir,21,09:00',
  'Preliminary 1B,Bo Lindqvist,"Hello, Sailor",22,09:10',
  'Novice 2C,Renée D’Arcy,Café Noir,21,14:07',
];
const CLEAN = [HEADER, ...LINES].join('\r\n');
const RIDES = [
  ['Preliminary 1B', 'Renée D’Arcy', 'Café Noir', 21, atVenue('09:00')],
  ['Preliminary 1B', 'Bo Lindqvist', 'Hello, Sailor', 22, atVenue('09:10')],
  ['Novice 2C', 'Renée D’Arcy', 'Café Noir', 21, atVenue('14:07')],
];
const separatedBy = (separator) => CLEAN.replace(/,(?! )/g, separator).replaceAll('"', '');
const timeCell = (time, day = '1899-12-30') => ({ value: new Date(`${day}T${time}Z`), type: Date, format: 'h:mm' });
const withTimes = (times) => [HEADER.split(','), ...RIDES.map((ride, i) => [...ride.slice(0, 4), times[i]])];

async function read(content) {
  const { status, body } = await show.preview(await content);
  expect(status, JSON.stringify(body)).toBe(200);
  return body.rows.map((row) => [row.className, row.riderName, row.horseName, row.bridleNo, row.startTime]);
}

describe('the same rides come from', () => {
  test.each(
    Object.entries({
      'a clean file': CLEAN,
      "Excel's CSV": iconv.encode(CLEAN, 'windows-1252'),
      "Excel's Unicode text": iconv.encode(separatedBy('\t'), 'utf16le', { addBOM: true }),
      'semicolons, under a title with commas': `\uFEFFWinter, wet, windy\n${separatedBy(';')}`,
      'decomposed accents and stray spaces': CLEAN.normalize('NFD').replace(/,(?! )/g, ', '),
      'breaks, totals, notes and a repeated header': [
        ...['Winter Dressage,,,,', '', HEADER, LINES[0], 'Preliminary 1B,Arena drag (5 min),,,9:05', LINES[1]],
        ...['Total,2,2,,', ',LUNCH,LUNCH,,12:00', 'Judge: Pat Example', HEADER, LINES[2], 'Printed on Friday'],
      ],
      'class headings in place of a column': [
        ...['Class 1: Preliminary 1B (Arena 1)', 'Rider,Horse,No.,Time', 'Renée D’Arcy,Café Noir,21,9am'],
        ...['Bo Lindqvist,"Hello, Sailor",22,9.1', 'NOVICE 2C', 'Renée D’Arcy,Café Noir,21,2:07'],
      ],
      'a class named once for its rides': [HEADER, LINES[0], LINES[1].replace('Preliminary 1B', ''), LINES[2]],
      'other headers, and names in two columns': [
        '#,PONY,Surname,Given name,Bridle #,Ride time (AEST),Test',
        '1,Café Noir,D’Arcy,Renée,#21,0900,prelim 1b',
        '2,"Hello, Sailor",Lindqvist,Bo,22.0,9:10:00 AM,Preliminary 1 B',
        '3,Café Noir,D’Arcy,Renée,021,2.07 p.m.,novice 2c',
      ],
      'time cells': workbook({ List: withTimes(['09:00', '09:10', '14:07'].map((time) => timeCell(time))) }),
      'date-and-time cells': workbook({
        List: withTimes(['09:00', '09:10', '14:07'].map((time) => timeCell(time, SHOW_DAY))),
      }),
      'times that became numbers': workbook({ List: withTimes([0.375, 9.1, 1407]) }),
      'a sheet for each class, after a cover': workbook({
        Cover: [['Winter Dressage']],
        'Preliminary 1B': withTimes(['9:00', '9:10'])
          .slice(0, 3)
          .map((row) => row.slice(1)),
        'Novice 2C': [HEADER.split(',').slice(1), ['Renée D’Arcy', 'Café Noir', 21, '14:07']],
      }),
    }),
  )('%s', async (_name, content) => expect(await read(content)).toEqual(RIDES));
});

test.each([
  ['12:15 pm', '12:15'],
  ['noon', '12:00'],
  ['9h07', '09:07'],
  ['9:07 AEST', '09:07'],
  [`12/6/${SHOW_DAY.slice(0, 4)} 9:07`, '09:07'],
  [`${SHOW_DAY}T01:07:00Z`, '11:07'],
])('the time %s is %s at the venue', async (written, time) => {
  expect((await read([HEADER, `Preliminary 1B,Al Fry,Pip,1,${written}`]))[0][4]).toBe(atVenue(time));
});

test('a horse called Lunch Money is a ride, and rows passed over are listed', async () => {
  const { body } = await show.preview([
    `${HEADER},Status`,
    'Novice 2C,Al Fry,Lunch Money,1,,',
    'Lunch',
    'Novice 2C,Di Ng,Pip,2,,Scratched',
  ]);
  expect(body.rows.map(({ horseName }) => horseName)).toEqual(['Lunch Money']);
  expect(body.skipped.map(({ place }) => place)).toEqual(['Row 3', 'Row 4']);
});

test('every problem is named by its row, and nothing is written', async () => {
  const { status, body } = await show.import([
    ...['Winter Dressage', '', `${HEADER},Email`, 'Novice 2C,Al Fry,Pip,1,14:00,'],
    'Novice 2C,,Moss,2,,',
    'Novice 2C,Di Ng,Tex,1,,',
    'Novice 2C,al fry,PIP,1,,',
    'Medium 4A,Ed Oh,Ace,3,,',
    'Novice 2C,Flo Li,Bea,3b,25:00,flo at home',
    'Preliminary 1B,Al Fry,Pip,9,,',
    'Novice 2C,Gus Po,Cob,4,2.5,',
    'Novice 2C,Hal Wu,Dot,5,1/1/2020 14:00,',
    'Novice 2C,Ivy Yu,Elf,6,14:00 AWST,',
    'Novice 2C,Jo Vo,Fig,7,,,spare',
    ',Kit Xi,Gem,8,,',
    'Novice 2C,T?ne Ra,Hub,10,,',
  ]);
  expect(status).toBe(422);
  expect(body.message).toBe("Row 5: The rider's name is missing. 11 more rows need fixing.");
  expect(body.fields).toEqual({
    'Row 5': expect.stringContaining('missing'),
    'Row 6': 'Bridle number 1 is given to Tex here and to Pip on row 4.',
    'Row 7': expect.stringContaining('already in Novice 2C, on row 4'),
    'Row 8': expect.stringContaining('no class called “Medium 4A”'),
    'Row 9': expect.stringMatching(/“3b” isn't a bridle number.*“25:00” isn't a time.*isn't one email/),
    'Row 10': expect.stringContaining('keeps one number'),
    'Row 11': expect.stringContaining('half past or ten to'),
    'Row 12': expect.stringContaining("isn't this class's day"),
    'Row 13': expect.stringContaining("venue's time, AEST"),
    'Row 14': expect.stringContaining('more cells than the header'),
    'Row 15': expect.stringContaining('class is missing'),
    'Row 16': expect.stringContaining('lost a letter'),
  });
  expect(await show.entries()).toEqual([]);
});

test.each(['Medium 4A', 'Class 9', 'Arena 2 - Medium 4A'])(
  'rides under the unknown heading %s do not fall into the class above',
  async (heading) => {
    const { body } = await show.preview(['Time,Rider,Horse', 'Novice 2C', '2pm,Al Fry,Pip', heading, '3pm,Di Ng,Tex']);
    expect(body.fields).toEqual({ 'Row 5': expect.stringContaining(`“${heading}”`) });
  },
);

test("a formula's error is reported, not read as an empty cell", async () => {
  const broken = withSheetXml((xml) => xml.replace(/<c r="D2".*?<\/c>/, '<c r="D2" t="e"><f>A0</f><v>#REF!</v></c>'));
  expect((await show.preview(await broken)).body.message).toMatch(/^Row 2: “#REF!” isn't a bridle number/);
});

const manyRows = (count) => [
  'Class,Rider,Horse,No',
  ...Array.from({ length: count }, (_, i) => `Novice 2C,Rider ${i},Horse ${i},${i + 1}`),
];

async function withSheetXml(change) {
  const parts = unzipSync(await workbook({ List: withTimes([]) }));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(change(Buffer.from(parts[path]).toString())) });
}

test.each([
  ['an empty file', '', 422, /empty/],
  ['no header', LINES, 422, /needs a header row/],
  ['only a header', HEADER, 422, /no rides/],
  ['two horse columns', ['Class,Rider,Horse,Horse', 'Novice 2C,Al Fry,Pip,Tex'], 422, /Row 1: .*mean the same/],
  [
    'an open quotation mark',
    [HEADER, '', 'Novice 2C,"Al Fry,Pip', 'Novice 2C,Di Ng,Tex'],
    422,
    /Row 3: .*never closed/,
  ],
  ['an .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, /\.xls\).*save it as \.xlsx or CSV/],
  ['a PDF', '%PDF-1.7', 422, /A PDF can't/],
  ['half a workbook', workbook({ List: withTimes([]) }).then((bytes) => bytes.subarray(0, 900)), 422, /damaged/],
  ['over 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 413, /over 5 MB/],
  ['10,001 rides', manyRows(10_001), 413, /over 10,000 rows/],
  ['a workbook that inflates', withSheetXml((xml) => xml + ' '.repeat(41 * 1024 * 1024)), 413, /far more than a list/],
  [
    'a value in a far corner',
    withSheetXml((xml) =>
      xml.replace('</sheetData>', '<row r="999999"><c r="GA999999"><v>1</v></c></row></sheetData>'),
    ),
    413,
    /rows/,
  ],
])('%s is refused with its cause', async (_name, content, status, message) => {
  expect(await show.import(await content)).toMatchObject({ status, body: { message: expect.stringMatching(message) } });
});

test('10,000 rides import, and import again unchanged', async () => {
  const large = await showToImportInto(origin);
  expect((await large.import(manyRows(10_000))).body.rows).toHaveLength(10_000);
  const { rows } = (await large.import(manyRows(10_000))).body;
  expect(rows.filter(({ action }) => action === 'unchanged')).toHaveLength(10_000);
});
