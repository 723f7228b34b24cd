import { expect, test } from '@playwright/test';
import { createClub } from '../backend/test/support/show';
import { showToImportInto, workbook } from '../backend/test/support/startLists';
import { button, expectAccessible, field, heading, PHONE, signIn, words } from './support/app';
import { chooseFile } from './support/files';

const HEADER = 'Class,Rider,Horse,Bridle,Time';

test('a start list is refused by row, then previewed, asked about and imported', async ({ page, baseURL }) => {
  const show = await showToImportInto(baseURL);
  await show.import([
    HEADER,
    'Novice 2C,Zoe Smiht,Pip,1,14:00',
    'Novice 2C,Di Ng,Tex,2,14:08',
    'Novice 2C,Ed Oh,Ace,3,14:16',
  ]);
  await signIn(page, show.organiser, `/organise/${show.event.id}/import`);
  await expect(words(page, 'Preliminary 1B')).toBeVisible();
  await expectAccessible(page);

  await chooseFile(page, 'Choose a file', [HEADER, 'Novice 2C,Al Fry,Moss,7,soon'].join('\n'));
  await expect(words(page, "“soon” isn't a time")).toBeVisible();

  const rows = [
    HEADER,
    'Novice 2C,Zoë Smith,Pip,1,2pm',
    'Novice 2C,Di Ng,Tex,12,2.08pm',
    'Lunch',
    'Preliminary 1B,Al Fry,Moss,7,9:07',
  ];
  await chooseFile(
    page,
    'Choose the file again',
    await workbook({ List: rows.map((row) => row.split(',')) }),
    'draw.xlsx',
  );
  await expect(button(page, '1 question to answer')).toBeDisabled();
  await page.getByRole('radio', { name: /The same ride/ }).click();
  await expectAccessible(page);
  await page.getByRole('tab', { name: /All rides/ }).click();
  await expect(words(page, 'Bridle number: 12 (was 2)')).toBeVisible();
  await expect(words(page, 'Preliminary 1B · 09:07 AEST · Row 5')).toBeVisible();
  await page.getByRole('tab', { name: /Not in the file/ }).click();
  await expect(words(page, 'Ed Oh on Ace')).toBeVisible();
  expect(await show.entries()).toHaveLength(3);

  await button(page, 'Import 3 rides').click();
  await expect(words(page, 'Start list imported: 1 new, 2 changed.')).toBeVisible();
  await expect(page).toHaveURL(/start-list$/);
  expect((await show.entries()).map(({ riderName }) => riderName)).toEqual(['Al Fry', 'Zoë Smith', 'Di Ng', 'Ed Oh']);
});

test('a preview of thousands of rows draws only those in view', async ({ page, baseURL }) => {
  const show = await showToImportInto(baseURL);
  await page.setViewportSize(PHONE);
  await signIn(page, show.organiser, `/organise/${show.event.id}/import`);
  const rows = Array.from({ length: 5000 }, (_, i) => `Novice 2C,Rider ${i},Horse ${i}`);
  await chooseFile(page, 'Choose a file', [HEADER, ...rows].join('\n'));
  await expect(button(page, 'Import 5000 rides')).toBeEnabled();
  await expect(words(page, 'Rider 0 on Horse 0')).toBeVisible();
  expect(await words(page, /^Rider \d+ on/).count()).toBeLessThan(50);
});

async function openNewTest(page, baseURL) {
  const { organiser, club } = await createClub(baseURL);
  await signIn(page, organiser, '/tests');
  await button(page, 'New test').click();
  return async () => (await organiser.get(`/organisations/${club.id}/tests`)).items;
}

test('a pasted test is saved only once it matches its printed maximum and has penalties', async ({ page, baseURL }) => {
  const saved = await openNewTest(page, baseURL);
  await button(page, 'Paste').click();
  await field(page, "The test's text").fill(
    'Club Test 1\n1. A Enter\n2. B Circle 20 m\nCollectives\nPaces x2\nTotal 50',
  );
  await button(page, 'Read the test').click();
  await expect(words(page, 'Maximum 40')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);

  await button(page, 'Save test').click();
  await expect(words(page, 'These movements add up to 40, not 50').last()).toBeInViewport();
  await field(page, 'Coefficient of movement 2').fill('2');
  await expect(words(page, 'Matches the print')).toBeVisible();
  await expect(words(page, 'add up to 40')).toHaveCount(0);
  await expect(words(page, 'Choose the penalties').last()).toBeInViewport();
  await page.getByRole('radio', { name: /Points only/ }).click();
  await field(page, 'Errors of course, in points').fill('2, 4, 8');
  await expectAccessible(page);
  await button(page, 'Save test').click();

  await expect(heading(page, '1 test')).toBeVisible();
  expect(await saved()).toMatchObject([
    {
      name: 'Club Test 1',
      maxPoints: 50,
      errorPenalties: [2, 4, 8],
      movements: [{ text: 'A Enter' }, { coefficient: 2 }, { no: 3, collective: true }],
    },
  ]);
});

test('typed work is neither replaced nor left without a question', async ({ page, baseURL }) => {
  const saved = await openNewTest(page, baseURL);
  const wording = field(page, 'Wording of movement 1');
  await button(page, 'Add movement').click();
  await wording.fill('A Enter');

  await chooseFile(page, 'Import a spreadsheet', 'No,Movement,Coefficient\n1,Halt,2');
  await button(page, 'Cancel').click();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(wording).toHaveValue('A Enter');

  await button(page, 'FEI outline').click();
  await button(page, /^Prix St Georges/).click();
  await button(page, 'Replace').click();
  await expect(words(page, 'Maximum 340')).toBeVisible();
  await page.getByRole('radio', { name: /FEI senior/ }).click();
  await button(page, 'Save test').click();
  await expect(heading(page, '1 test')).toBeVisible();
  expect(await saved()).toMatchObject([{ name: 'Prix St Georges', errorPenalties: [2], errorUnit: 'percent' }]);
});

test('editing a test that a class uses makes a new edition', async ({ page, baseURL }) => {
  const show = await showToImportInto(baseURL);
  await signIn(page, show.organiser, `/tests/edit?id=${show.morning.testId}`);
  await button(page, 'Remove movement 2').click();
  await button(page, 'Remove').click();
  await button(page, 'Add movement').click();
  await field(page, 'Wording of movement 4').fill('G Halt');
  await button(page, 'Save new edition').click();
  await expect(words(page, 'Edition 2').last()).toBeVisible();
  const { items } = await show.organiser.get(`/organisations/${show.club.id}/tests`);
  const { movements } = items.find(({ edition }) => edition === 2);
  expect(movements.map(({ text }) => text)).toEqual(['Movement 1', 'Movement 3', 'Movement 4', 'G Halt', 'Movement 5']);
});
