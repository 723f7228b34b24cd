import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { deskAndTablet } from '../backend/test/support/desk';
import { button, expectAccessible, field, signIn, words } from './support/app';
import { chooseFile } from './support/files';
import { organiserOn, placings } from './support/organiser';
import { sheetOn } from './support/sheet';
import { expectScores, judgeRide, openRide, setUpTablet } from './support/tablet';

const RIDES = [
  { rider: 'Mia Tran', horse: 'Biscuit' },
  { rider: 'Noah Webb', horse: 'Glenhaven Park Fernando' },
  { rider: 'Zoë van der Meer', horse: 'Pip' },
  { rider: 'Angus Tregear', horse: 'Lark' },
];

async function openShow(page, baseURL, options = {}) {
  const ready = await deskAndTablet(baseURL, { name: 'Novice', rides: RIDES, ...options });
  const { show, theClass } = ready;
  const open = (path) => signIn(page, show.organiser, `/organise/${show.event.id}/${path}`);
  return { ...ready, organiser: organiserOn(page), open, openClass: () => open(`results/${theClass.id}`) };
}

const history = (page) => page.getByRole('group', { name: 'History' }).getByRole('button');

async function typeLines(page, ...lines) {
  for (const line of lines) await page.keyboard.type(`${line}\n`);
}

test('the live desk follows a tablet, and a draft fetches only its own arena', async ({ page, baseURL }) => {
  const { show, theClass, entries, tablet, open } = await openShow(page, baseURL);
  await show.addJudge([theClass], { position: 'E', name: 'Harriet Birrell' });
  await show.addRides(await show.addClass({ name: 'Freestyle', arena: 'Arena 2' }), 2);
  const arena = page.getByRole('group', { name: 'Arena 1' });
  await open('desk');
  await expect(arena).toContainText(/Judge C at C.*Next: Mia Tran on Biscuit.*Last contact just now.*No tablet/);

  await tablet.sync(tablet.upload(entries[1], 7), tablet.upload(entries[1], 8));
  await expect(arena).toContainText('1 sheet in, 7 missing');
  await expect(arena).toContainText('1 flag');
  // A submission refreshes every read after a short timer in the page, so let that one fire first.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  const fetched = [];
  page.on('request', (request) => fetched.push(decodeURIComponent(request.url())));
  await tablet.sync(tablet.upload(entries[2], [7, 6], { status: 'draft' }));
  await expect(arena).toContainText(/Now: Zoë van der Meer on Pip.*2 of 5 marked/);
  await expectAccessible(page);
  expect(fetched.filter((url) => /Arena 2|notifications/.test(url))).toEqual([]);

  await button(arena, /^No sheet from C for Mia Tran/).click();
  await expect(words(page, 'No sheet from C counts yet')).toBeVisible();
  await expectAccessible(page);
});

test('an arena says how late it is running', async ({ page, baseURL }) => {
  const startTime = new Date(Date.now() - 28 * 60_000).toISOString();
  const { entries, tablet, open } = await openShow(page, baseURL, { startTime, intervalMin: 8 });
  await tablet.sync(tablet.upload(entries[0], 7));
  await open('desk');
  await expect(words(page, /^About 2[01] min late$/)).toBeVisible();
  await expectAccessible(page);
  await tablet.sync(
    tablet.upload(entries[1], 7),
    tablet.upload(entries[2], 7),
    tablet.upload(entries[3], [7, 7], { status: 'draft' }),
  );
  await expect(words(page, 'On time')).toBeVisible();
});

test('paper sheets are typed one after another from the keyboard alone', async ({ page, baseURL }) => {
  const { organiser, openClass } = await openShow(page, baseURL);
  await openClass();
  await button(page, 'Type in sheets').click();
  await button(page.getByRole('dialog'), /^Mia Tran/).click();
  await expect(field(page, 'Movement 1')).toBeFocused();
  await typeLines(page, '7', '65', '6.7', '8', '10', '1');
  await expect(page.getByTestId('typed-total')).toHaveText('1 to go29.5 of 50');
  await typeLines(page, '');
  await expect(words(page, '0 to 10, in halves')).toBeVisible();
  await expectAccessible(page);
  await expect(field(page, 'Movement 3')).toBeFocused();
  await field(page, 'Movement 3').fill('6');
  await expect(page.getByTestId('typed-total')).toHaveText('71.000%35.5 of 50');
  await button(page, 'Save sheet').click();

  await expect(field(organiser.dialog(/^Noah Webb/), 'Movement 1')).toBeFocused();
  await typeLines(page, '6', '6', '6', '6', '6', '', '');
  await organiser.dialog(/^Zoë/).getByRole('radio', { name: 'Percentage only' }).click();
  await expect(field(page, 'Percentage')).toBeFocused();
  await typeLines(page, '72.5');
  await organiser
    .dialog(/^Angus/)
    .getByRole('radio', { name: 'No-show' })
    .click();
  await organiser.save('Save sheet');
  await expect(placings(page)).toHaveText([
    /1st.*Zoë.*72\.500%/,
    /2nd.*Mia.*71\.000%/,
    /3rd.*Noah.*60\.000%/,
    /Angus.*No-show/,
  ]);
  await expectAccessible(page);
});

test('a class with no test takes a percentage from each judge', async ({ page, baseURL }) => {
  const { show, theClass, organiser, openClass } = await openShow(page, baseURL, { rides: RIDES.slice(0, 1) });
  await show.addJudge([theClass], { position: 'E' });
  await show.organiser.patch(`/classes/${theClass.id}`, { testId: null });
  await openClass();
  await placings(page).getByRole('button').click();
  for (const [position, percent] of [
    ['C', '68.25'],
    ['E', '70,5 %'],
  ]) {
    await page.getByRole('tab', { name: `From ${position}` }).click();
    await expect(words(page, `No sheet from ${position} counts yet`)).toBeVisible();
    await button(page, 'Type in').click();
    await field(page, 'Percentage').fill(percent);
    await organiser.save('Save sheet');
  }
  await expectAccessible(page);
  await expectScores(show, theClass, [69.375]);
});

test('a sheet is corrected, swapped and voided, and its history shows each step', async ({ page, baseURL }) => {
  const { entries, entry, worded, submit, percents, organiser, open } = await openShow(page, baseURL);
  await submit(worded(entry, 7), worded(entries[1], 6));
  await open(`sheets/${entry.id}-C`);

  await button(page, 'Correct').click();
  await field(page, 'Movement 2').fill('8');
  await button(page, 'Save sheet').click();
  await expect(words(page, 'Enter the reason.')).toBeVisible();
  await field(page, 'Reason').fill('The judge said 8');
  await expectAccessible(page);
  await organiser.save('Save sheet');
  await history(page).last().click();
  await expect(page.getByRole('dialog').getByRole('row')).toHaveText([
    /^1 difference/,
    /70\.000%72\.000%/,
    /Movement 2Differs78/,
  ]);
  await button(page, 'Close').click();
  await expectAccessible(page);

  await button(page, 'Move').click();
  await organiser.select('Whose ride was this?', 'Noah Webb');
  await field(page, 'Reason').fill('They changed places');
  await expect(words(page, /The two will be swapped/)).toBeVisible();
  await expectAccessible(page);
  await organiser.save('Swap sheets');
  expect(await percents()).toEqual([60, 72, null, null]);

  await button(page, 'Void').click();
  await field(page, 'Reason').fill('Rode the wrong test');
  await organiser.save('Void sheet');
  expect(await percents()).toEqual([null, 72, null, null]);
  await expect(history(page)).toHaveText([
    /^VoidedOlive Organiser.*Rode the wrong test/,
    /^Moved here: 60\.000%.*From No\. 2 at C: They changed places/,
    /^Corrected: 72\.000%.*The judge said 8/,
    /^Submitted by the judge: 70\.000%Judge C/,
  ]);
  await expectAccessible(page);
});

test('a correction typed while the sheet changed is refused, and the typing stays', async ({ page, baseURL }) => {
  const { entry, worded, submit, settle, percents, open } = await openShow(page, baseURL);
  await submit(worded(entry, 7), worded(entry, 5));
  await open(`sheets/${entry.id}-C`);
  await button(page, 'Correct').click();
  await field(page, 'Movement 2').fill('8');
  await field(page, 'Reason').fill('Misheard');
  await settle({ accept: true });
  await expect(page.getByText(/Accepted by Olive/)).toBeAttached();
  await button(page, 'Save sheet').click();
  await expect(words(page, /This sheet changed while you were looking at it/)).toBeVisible();
  await expect(field(page, 'Movement 2')).toHaveValue('8');
  expect((await percents())[0]).toBe(50);
});

test("a dead tablet's draft is finished at the desk, with its comments", async ({ page, baseURL }) => {
  const { entry, worded, submit, organiser, open } = await openShow(page, baseURL);
  await submit(worded(entry, [7, 7, 7, 7], { status: 'draft' }));
  await open(`sheets/${entry.id}-C`);
  await button(page, 'Finish the draft').click();
  await field(page, 'Movement 5').fill('8');
  await organiser.save('Save sheet');
  await expect(page.getByRole('table')).toContainText(/72\.000%.*Straight/);
});

test("a replacement judge carries on from the old tablet's draft", async ({ page, browser, baseURL }) => {
  const { show, theClass, entry, tablet, organiser, open } = await openShow(page, baseURL);
  await tablet.sync(tablet.upload(entry, [7, 6], { status: 'draft' }));
  await open('judges');
  await button(page, 'Replace Judge C').click();
  await field(page, "Judge's name").fill('Nell Haddad');
  await expectAccessible(page);
  await organiser.save('Replace judge');
  const code = await organiser.tabletCode('Nell Haddad');

  const theirs = await (await browser.newContext()).newPage();
  await setUpTablet(theirs, { newCode: async () => code });
  await openRide(theirs, 1);
  await sheetOn(theirs).mark(8, 8, 8);
  await sheetOn(theirs).submit();
  await expectScores(show, theClass, [74]);
  await theirs.context().close();
});

test("a revoked tablet's sheets come by its rescue file", async ({ page, browser, baseURL }) => {
  const { show, theClass, judge, tablet, organiser, open } = await openShow(page, baseURL);
  await tablet.api.post('/auth/logout');
  const device = await browser.newContext();
  const theirs = await device.newPage();
  await setUpTablet(theirs, judge);
  await device.setOffline(true);
  await judgeRide(theirs, 1, 7);
  await judgeRide(theirs, 2, 6);

  await open('judges');
  await expect(words(page, /Last contact/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Revoke Judge C's tablet").click();
  await organiser.agree('Revoke tablet');
  await expect(words(page, 'No tablet code used')).toBeVisible();
  await device.setOffline(false);
  const [download] = await Promise.all([
    theirs.waitForEvent('download', { timeout: 90_000 }),
    button(theirs, /^Export sheets/).click(),
  ]);
  const file = await readFile(await download.path());
  await device.close();
  await expectScores(show, theClass, []);

  await organiser.open('Desk');
  await chooseFile(page, 'Import rescue file', file.subarray(0, 400), 'rescue.json');
  await expect(words(page, /damaged or cut short/)).toBeVisible();
  for (const outcome of ['Now counted (2)', 'Already here (2)']) {
    await chooseFile(page, 'Import rescue file', file, 'rescue.json');
    await expect(organiser.dialog('Rescue file imported')).toContainText(`${outcome}Mia Tran on Biscuit, No. 1`);
    await expectAccessible(page);
    await organiser.save('Done');
  }
  await expectScores(show, theClass, [60, 70]);
});

test('a wrong coefficient is corrected and the class rescored', async ({ page, baseURL }) => {
  const { entries, tablet, organiser, openClass } = await openShow(page, baseURL, { rides: RIDES.slice(0, 3) });
  await tablet.sync(tablet.upload(entries[0], [10, 6, 6, 6, 6]), tablet.upload(entries[1], 7));
  await openClass();
  await expect(placings(page).first()).toContainText('Noah Webb');
  await button(page, 'Rescore').click();
  await button(page, 'Correct the test').click();
  await field(page, 'Coefficient of movement 1').fill('3');
  await field(page, 'Printed maximum').fill('70');
  await button(page, 'Save new edition').click();

  await button(page, 'Rescore').click();
  await expect(words(page, 'Movement 1: coefficient 1 becomes 3')).toBeVisible();
  await expectAccessible(page);
  await organiser.save('Rescore on edition 2');
  await tablet.sync(tablet.upload(entries[2], [0, 7, 7, 7, 7]));
  await expect(placings(page)).toHaveText([/Mia.*77\.143%/, /Noah.*70\.000%/, /Zoë.*40\.000%/]);
});
