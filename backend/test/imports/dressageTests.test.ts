import { expect, test } from 'vitest';
import { register } from '../support/client';
import { startServer } from '../support/server';
import { createClub } from '../support/show';
import { fileForm, workbook } from '../support/startLists';

const { origin } = await startServer();
const { organiser, club } = await createClub(origin);
const path = `/organisations/${club.id}/tests`;
const paste = (...lines) => organiser.send('POST', `${path}/read-text`, { text: lines.join('\n') });
const upload = async (content) => organiser.send('POST', `${path}/read-file`, fileForm(await content));

const READING = {
  name: 'Club Test 1',
  printedMax: 70,
  movements: [
    { no: 1, text: 'A Enter in trot X Halt, salute', coefficient: 1, collective: false },
    { no: 2, text: 'B Circle right 20 m', coefficient: 2, collective: false },
    { no: 3, text: 'HXF Changes every 2', coefficient: 1, collective: false },
    { no: 4, text: 'Paces', coefficient: 1, collective: true },
    { no: 5, text: 'Rider', coefficient: 2, collective: true },
  ],
};

const SHEET = [
  ['Club Test 1'],
  [null, 'Markers', 'Test', 'Directives', 'Max. marks', 'Coeff.', 'Mark'],
  [1, 'A', 'Enter in trot', 'Straightness', 10],
  [null, 'X', 'Halt, salute'],
  [2, 'B', 'Circle right\n20 m', 'Bend', 10, 2],
  [3, 'HXF', 'Changes every 2', null, 10],
  ['Sub total', null, null, null, 40],
  ['Collective marks'],
  [1, null, 'Paces', null, 10],
  [2, null, 'Rider', null, 20, 'x2'],
  ['Total', null, null, null, 70],
  ['Errors of course: 2 points'],
];

test.each(
  Object.entries({
    'typed lines': () =>
      paste(
        'Club Test 1',
        'Maximum: 70',
        '1. A Enter in trot X Halt, salute',
        '2) B Circle right 20 m (x2)',
        '3. HXF Changes every 2',
        '',
        'COLLECTIVES:',
        'Paces',
        'Rider coefficient 2',
        '-----',
      ),
    'wrapped lines from a document': () =>
      paste(
        'Club Test 1',
        '1 A Enter in trot',
        'X Halt, salute 10',
        '2 B Circle right',
        '20 m 10 2',
        '3 HXF Changes every 2 10',
        'Collective Marks',
        '1 Paces 10',
        '2 Rider 10 × 2',
        'Total marks 70',
        'Thanks to our sponsors',
      ),
    'cells pasted without a header': () =>
      paste(
        'Club Test 1',
        '1\tA\tEnter in trot X Halt, salute\t',
        '2\tB\tCircle right 20 m\t2',
        '3\tHXF\tChanges every 2\t1',
        'Collectives',
        '4\t\tPaces\t10',
        '5\t\tRider\t20',
        'Total\t\t\t70',
      ),
    'pasted CSV with a maximum-mark column': () =>
      paste(
        'Club Test 1',
        'Movement,Description,Out of,Section',
        '1,"A Enter in trot X Halt, salute",10,',
        '2,B Circle right 20 m,20,',
        '3,HXF Changes every 2,10,',
        '4,Paces,10,Collective',
        '5,Rider,20,Collective',
        ',Total,70,',
      ),
    'a workbook laid out like the paper test': () => upload(workbook({ Test: SHEET })),
    'the same sheet as CSV': () => upload(SHEET.map((row) => row.map((cell) => `"${cell ?? ''}"`).join(';'))),
  }),
)('reads %s', async (_name, read) => expect((await read()).body).toEqual(READING));

test('a reading saves nothing, and can be saved as it is', async () => {
  const { body } = await upload(workbook({ Test: SHEET }));
  expect((await organiser.get(path)).items).toEqual([]);
  expect(await organiser.post(path, body)).toMatchObject({ name: 'Club Test 1', maxPoints: 70 });
});

test('wrong coefficients and numbering are named by row', async () => {
  const { status, body } = await upload([
    'No,Movement,Max,Coefficient',
    '1,Enter,10,1.5',
    '2,Circle,15,',
    '4,Walk,30,2',
    ',Halt,10,',
  ]);
  expect(status).toBe(422);
  expect(body.fields).toEqual({
    'Row 2': expect.stringContaining("“1.5” isn't a coefficient"),
    'Row 3': expect.stringContaining("“15” isn't a maximum mark"),
    'Row 4': expect.stringMatching(/doesn't go with.*Number 4 comes where 3 should/),
    'Row 5': expect.stringContaining('a mark but no number'),
  });
});

test.each([
  ['nothing', () => paste(' '), /No movements/],
  ['101 movements', () => paste(...Array.from({ length: 101 }, (_, i) => `${i + 1}. Trot`)), /at most 100/],
  ['two tests in a workbook', () => upload(workbook({ One: SHEET, Two: SHEET })), /more than one test/],
])('refuses %s', async (_name, read, message) => {
  expect(await read()).toMatchObject({ status: 422, body: { message: expect.stringMatching(message) } });
});

test("only the club's admins may use it", async () => {
  expect((await (await register(origin)).send('POST', `${path}/read-text`, { text: '1. Trot' })).status).toBe(403);
});
