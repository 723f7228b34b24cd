import { expect, test } from '@playwright/test';
import { button, field, words } from './support/app';
import { openFirstSheet } from './support/sheet';
import { spoilSync } from './support/spoilSync';

test('the next rider starts while the last sheet awaits its collectives', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL, { rides: 6 });
  await sheet.mark(7, 7, 7, 7);
  await button(page, 'Next rider').click();
  await sheet.mark(6);
  await expect(button(sheet.rides, /Horse 1/)).toContainText('Unfinished');
  await button(sheet.rides, /Horse 6/).click();
  await expect(sheet.rides).toContainText(/^Still to finish.*Horse 1.*Horse 2/);

  await button(sheet.rides, /Horse 1/).click();
  await expect(sheet.target).toHaveText('Mark for collective 5');
  await sheet.mark(8);
  await sheet.submit();
  await expect(sheet.horse).toHaveText('Horse 2');
  await sheet.expectMarks([6, null, null, null, null]);
});

test('wrong horse: a draft moves to the right rider, and two can swap', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL);
  await sheet.mark(7, 8);
  await sheet.option('Wrong horse');
  await field(page, 'Bridle number, horse or rider').fill('3');
  await button(sheet.dialog, /3 Horse 3/).click();
  await button(page, 'Move').click();
  await expect(sheet.horse).toHaveText('Horse 3');
  await sheet.expectMarks([7, 8, null, null, null]);

  await button(sheet.rides, /Horse 1/).click();
  await sheet.expectMarks([null, null, null, null, null]);
  await sheet.mark(4);
  await sheet.option('Wrong horse');
  await button(sheet.dialog, /3 Horse 3/).click();
  await button(page, 'Swap').click();
  await sheet.expectMarks([4, null, null, null, null]);
  await expect(sheet.horse).toHaveText('Horse 3');
  await button(sheet.rides, /Horse 1/).click();
  await sheet.expectMarks([7, 8, null, null, null]);
});

test('marks one row out are shifted, and none is dropped unasked', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL);
  await sheet.mark(7, 6, 5, 4);
  await sheet.option('Marks one row out');
  await button(page, /^First wrong row/).click();
  await page.getByRole('radio', { name: '2: 6' }).click();
  await button(page, 'Shift marks').click();
  await sheet.expectMarks([7, null, 6, 5, 4]);
  await sheet.mark(9);

  await sheet.choose(3);
  await sheet.option('Marks one row out');
  await button(page, 'Shift marks').click();
  await expect(sheet.dialog).toContainText('collective 5 (4) has nowhere to go');
  await button(page, 'Cancel').click();
  await sheet.expectMarks([7, 9, 6, 5, 4]);
  await button(page, 'Shift marks').click();
  await button(page, 'Drop it and shift').click();
  await sheet.expectMarks([7, 9, null, 6, 5]);
  await sheet.key('Undo').click();
  await sheet.expectMarks([7, 9, 6, 5, 4]);
});

test('a slip after Submit becomes an amendment, and the original still counts', async ({ page, baseURL }) => {
  const { sheet, received, show } = await openFirstSheet(page, baseURL, { rides: 1 });
  await sheet.mark(7, 7, 7, 7, 7);
  await sheet.submit();
  await button(page, 'Amend this sheet').click();
  await sheet.choose(2);
  await sheet.mark(4);
  await button(page, 'Drop amendment').click();
  await button(sheet.dialog, 'Drop amendment').click();
  await sheet.expectMarks([7, 7, 7, 7, 7]);

  await button(page, 'Amend this sheet').click();
  await sheet.choose(2);
  await sheet.mark(8);
  await sheet.review();
  await expect(sheet.dialog.getByRole('cell')).toHaveText(['2', '7', '8']);
  await button(page, 'Submit amendment').click();
  await expect(sheet.dialog).toContainText('Enter what was wrong.');
  await field(page, 'What was wrong?').fill('Misheard the mark for 2');
  await button(page, 'Submit amendment').click();
  await expect(words(page, 'Submitted and locked')).toBeVisible();

  expect((await received(1)).marks[1].mark).toBe(7);
  await expect(words(page, 'Flagged for the organiser')).toBeVisible();
  expect(JSON.stringify(await show.flags())).toContain('Misheard the mark for 2');
});

test('a failed write is shown at once, and the marks are saved when storage returns', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL);
  await sheet.mark(7);
  await sheet.expectSaved();
  await page.evaluate(() => {
    window.workingPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function () {
      this.transaction.abort();
    };
  });
  await sheet.mark(6, 8);
  await expect(sheet.saveState).toHaveText('Not saved');
  await button(page, 'Next rider').click();
  await expect(sheet.horse).toHaveText('Horse 2');
  await expect(words(page, 'This device is not saving')).toBeVisible();

  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.workingPut));
  await expect(words(page, 'This device is not saving')).toBeHidden();
  await page.reload();
  await button(sheet.rides, /Horse 1/).click();
  await sheet.expectMarks([7, 6, 8, null, null]);
});

test('a refused sheet says why, and can be sent again', async ({ page, baseURL }) => {
  const { sheet, received } = await openFirstSheet(page, baseURL, { rides: 1 });
  await sheet.mark(7, 7, 7, 7, 7);
  await sheet.submit();
  await spoilSync(page);
  await page.context().setOffline(false);
  await expect(words(page, /Marks run from 0 to 10.*It is kept on this device/)).toBeVisible({ timeout: 45_000 });
  await page.unrouteAll();
  await button(page, 'Send again').click();
  expect((await received(1)).marks[0].mark).toBe(7);
});

test('a link to a sheet that is not on this device says so', async ({ page, baseURL }) => {
  await openFirstSheet(page, baseURL);
  await page.goto(page.url().replace(/-C$/, '-E'));
  await expect(words(page, 'This sheet is not on this device')).toBeVisible();
});
