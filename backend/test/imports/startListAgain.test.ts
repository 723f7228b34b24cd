import { expect, test } from 'vitest';
import { newEmail, register } from '../support/client';
import { startServer } from '../support/server';
import { atVenue } from '../support/show';
import { fileForm, showToImportInto } from '../support/startLists';

const { origin, provedAccount } = await startServer();

const novice = (...rows) => ['Class,Rider,Horse,Bridle,Time,Email', ...rows.map((row) => `Novice 2C,${row}`)];
const summary = async (show) =>
  (await show.entries()).map((entry) =>
    [entry.drawOrder, entry.riderName, entry.horseName, entry.bridleNo].join(' ').trim(),
  );

async function showWith(lines) {
  const show = await showToImportInto(origin);
  expect((await show.import(lines)).status).toBe(200);
  return show;
}

test('a preview writes nothing; an import confirms the rides and keeps other columns', async () => {
  const show = await showToImportInto(origin);
  const lines = ['Class,Rider,Horse,Member no,,Member no', 'Novice 2C,Al Fry,Pip,00123,=1+1,77'];
  expect((await show.preview(lines)).body.rows).toMatchObject([{ place: 'Row 2', action: 'new' }]);
  expect(await show.entries()).toEqual([]);
  await show.import(lines);
  expect(await show.entries()).toMatchObject([
    { status: 'confirmed', extras: { 'Member no': '00123', 'Column 5': '=1+1', 'Member no (column 6)': '77' } },
  ]);
});

test('the preview says what changes, and what the file leaves out is kept', async () => {
  const show = await showWith(novice('Al Fry,Pip,1,14:00', 'Di Ng,Tex,2,14:08', 'Ed Oh,Ace,3,14:16'));
  const { body } = await show.import(novice('AL FRY,pip,,', 'Di Ng,Tex,12,14:10', 'Flo Li,Bea,4,14:24'));
  expect(body.rows.map(({ action }) => action)).toEqual(['unchanged', 'changed', 'new']);
  expect(body.rows[1].changes).toEqual([
    { what: 'Bridle number', from: '2', to: '12' },
    { what: 'Time', from: expect.stringContaining('14:08 AEST'), to: expect.stringContaining('14:10 AEST') },
  ]);
  expect(body.notInFile).toEqual([{ className: 'Novice 2C', riderName: 'Ed Oh', horseName: 'Ace', bridleNo: 3 }]);
  expect(await summary(show)).toEqual(['1 Al Fry Pip 1', '2 Di Ng Tex 12', '3 Ed Oh Ace 3', '4 Flo Li Bea 4']);
  expect((await show.entries())[0].startTime).toBe(atVenue('14:00'));
});

test('the draw follows times, else the file, and a late entry goes last', async () => {
  expect(await summary(await showWith(novice('Al Fry,Pip,,15:00', 'Di Ng,Tex,,14:00')))).toEqual([
    '1 Di Ng Tex',
    '2 Al Fry Pip',
  ]);
  const show = await showWith(novice('Al Fry,Pip', 'Di Ng,Tex'));
  await show.import(novice('Di Ng,Tex', 'Al Fry,Pip'));
  await show.import(novice('Ed Oh,Ace'));
  expect(await summary(show)).toEqual(['1 Di Ng Tex', '2 Al Fry Pip', '3 Ed Oh Ace']);
});

test('horses can swap numbers, but not take one from a horse that is still entered', async () => {
  const show = await showWith(novice('Al Fry,Pip,1', 'Di Ng,Tex,2'));
  await show.import(novice('Al Fry,Pip,2', 'Di Ng,Tex,1'));
  expect(await summary(show)).toEqual(['1 Al Fry Pip 2', '2 Di Ng Tex 1']);
  expect((await show.import(novice('Ed Oh,Ace,1'))).body.message).toMatch(/^Row 2: Bridle number 1 belongs to Tex/);
  await show.organiser.patch(`/entries/${(await show.entries())[1].id}`, { status: 'withdrawn' });
  expect((await show.import(novice('Ed Oh,Ace,1'))).body.rows).toMatchObject([{ action: 'new', bridleNo: 1 }]);
});

test('a shared pony has one number, and two horses of one name keep theirs', async () => {
  const lines = novice('Al Fry,Pip,1', 'Bo Fry,Pip,', 'Di Ng,Tex,2', 'Ed Oh,Tex,3');
  const show = await showWith(lines);
  await show.import(lines.map((line) => line.replace(/,[23]$/, ',')));
  expect(await summary(show)).toEqual(['1 Al Fry Pip 1', '2 Bo Fry Pip 1', '3 Di Ng Tex 2', '4 Ed Oh Tex 3']);
});

test('a corrected spelling is asked about once, and the ride keeps its sheet', async () => {
  const bothClasses = (names) => [...novice(`${names},1`), `Preliminary 1B,${names},1`];
  const show = await showWith(bothClasses('Zoe Smiht,Bluegun Star'));
  const before = await show.entries();
  const tablet = await (await show.addJudge([show.morning])).newTablet();
  const sheet = tablet.upload(before[0], 7);

  const corrected = bothClasses('Zoë Smith,Bluegum Star');
  const { rows, questions } = (await show.preview(corrected)).body;
  expect(rows.map(({ action }) => action)).toEqual(['question', 'question']);
  expect(questions).toMatchObject([
    { inEvent: { riderName: 'Zoe Smiht' }, classNames: ['Novice 2C', 'Preliminary 1B'] },
  ]);
  expect(await show.import(corrected)).toMatchObject({ status: 422, body: { code: 'near-match' } });

  await show.import(corrected, { [questions[0].id]: 'same' });
  expect(await show.entries()).toEqual(
    before.map((entry) => ({ ...entry, riderName: 'Zoë Smith', horseName: 'Bluegum Star' })),
  );
  await tablet.sync(sheet);
  expect((await show.results(show.morning)).rows).toMatchObject([{ entryId: before[0].id, percent: 70 }]);
});

test('a near match answered "different" is a new ride', async () => {
  const show = await showWith(novice('Mia Hart,Pip'));
  const [{ id }] = (await show.preview(novice('Tia Hart,Pip'))).body.questions;
  await show.import(novice('Tia Hart,Pip'), { [id]: 'different' });
  expect(await summary(show)).toEqual(['1 Mia Hart Pip', '2 Tia Hart Pip']);
});

test('correcting one class joins the ride to the horse that the other class has', async () => {
  const show = await showWith([...novice('Al Fry,Pippin,1'), 'Preliminary 1B,Al Fry,Pipin']);
  const corrected = [...novice('Al Fry,Pippin,1'), 'Preliminary 1B,Al Fry,Pippin'];
  const [{ id }] = (await show.preview(corrected)).body.questions;
  await show.import(corrected, { [id]: 'same' });
  expect(await summary(show)).toEqual(['1 Al Fry Pippin 1', '1 Al Fry Pippin 1']);
});

test.each([
  ['Rider 1,Horse 1', 'Rider 2,Horse 2'],
  ['Mia Hart,Pip', 'Tia Hart,Biscuit'],
  ['Emma Hart,Pip', 'Ella Hart,Pip'],
  ['Mia Hart,Bluegum Star', 'Mia Hart,Bluegum Echo'],
])('%s and %s are plainly different rides', async (first, second) => {
  const { body } = await (await showWith(novice(first))).import(novice(second));
  expect(body).toMatchObject({ rows: [{ action: 'new' }], questions: [] });
});

test('a scratched ride stays scratched', async () => {
  const show = await showWith(novice('Al Fry,Pip'));
  await show.organiser.patch(`/entries/${(await show.entries())[0].id}`, { status: 'scratched' });
  expect((await show.import(novice('Al Fry,Pip'))).body.rows).toMatchObject([
    { action: 'unchanged', status: 'scratched' },
  ]);
  expect(await show.entries()).toMatchObject([{ status: 'scratched' }]);
});

test('a ride belongs only to the account that proved its present address', async () => {
  const [proved, namesake, unproved] = [await provedAccount({}), await provedAccount({}), await register(origin)];
  const horsesOf = async (account) => (await account.get('/me/entries')).items.map(({ horseName }) => horseName);
  const show = await showWith(
    novice(
      `Al Fry,Pip,,,${proved.email.toUpperCase()}`,
      `Al Fry,Tex,,,${namesake.email}`,
      `Di Ng,Ace,,,${unproved.email}`,
    ),
  );
  await show.setStatus('running');
  expect(await Promise.all([proved, namesake, unproved].map(horsesOf))).toEqual([['Pip'], ['Tex'], []]);
  await show.import(novice(`Al Fry,Pip,,,${newEmail()}`, `Di Ng,Ace,,,${namesake.email}`));
  expect(await Promise.all([proved, namesake].map(horsesOf))).toEqual([[], ['Tex', 'Ace']]);
});

test('imports that race leave each ride once', async () => {
  const show = await showToImportInto(origin);
  const replies = await Promise.all([1, 2, 3].map(() => show.import(novice('Al Fry,Pip,1', 'Di Ng,Tex,2'))));
  expect(replies.map(({ body }) => body.rows[0].action).sort()).toEqual(['new', 'unchanged', 'unchanged']);
  expect(await show.entries()).toHaveLength(2);
});

test("only the club's admins import, and only before the event is completed", async () => {
  const show = await showToImportInto(origin);
  const path = `${show.path}/entries/import`;
  expect(
    (await (await register(origin)).send('POST', `${path}?preview=true`, fileForm(novice('Al Fry,Pip')))).status,
  ).toBe(403);
  expect((await show.organiser.send('POST', path, {})).body.fields).toHaveProperty('file');
  expect((await show.import(novice('Al Fry,Pip'), { id: 'perhaps' })).body.fields).toHaveProperty('answers');
  await show.setStatus('running');
  await show.setStatus('completed');
  expect((await show.import(novice('Al Fry,Pip'))).status).toBe(409);
});
