import { expect, test } from '@playwright/test';
import { plainMovements } from '../backend/test/support/show';
import { PENALTY_PRESETS } from '../core/src/scoring/presets';
import { button, field, words } from './support/app';
import { openFirstSheet } from './support/sheet';

const commentsOf = (content) => Object.fromEntries(content.marks.map(({ no, comment }) => [no, comment]));

test('acceptance check 6: offline scoring', async ({ page, baseURL }) => {
  const movements = plainMovements(5).map((movement) => ({ ...movement, coefficient: movement.no === 2 ? 2 : 1 }));
  const { sheet, received, show, theClass } = await openFirstSheet(page, baseURL, { test: { movements } });
  await sheet.mark(7, 6.5);
  await expect(sheet.percent).toHaveText('66.667% so far');
  await sheet.error();
  await sheet.mark(8, 6);
  await sheet.review();
  await expect(sheet.dialog).toContainText('Give a mark for movement 5.');
  await expect(button(page, 'Sign and submit')).toBeDisabled();
  await button(page, 'Go to 5').click();

  await sheet.expectSaved();
  await page.reload();
  await sheet.expectMarks([7, 6.5, 8, 6, null]);
  await sheet.mark(7);
  await expect(sheet.total).toHaveText('39 of 60');
  await expect(sheet.percent).toHaveText('65.000%');
  await sheet.submit();

  await expect(sheet.horse).toHaveText('Horse 2');
  await button(sheet.rides, /Horse 1/).click();
  await expect(words(page, 'Submitted and locked')).toBeVisible();
  await expect(sheet.key(7)).toHaveCount(0);
  await expect(sheet.rides).toContainText('Waiting to send');

  await received(1);
  await expect(sheet.rides).toContainText('Sent');
  expect((await show.results(theClass)).rows[0]).toMatchObject({ bridleNo: 1, percent: 65, judges: [{ total: 39 }] });
});

test('acceptance check 7: elimination', async ({ page, baseURL }) => {
  const { sheet, received, show, theClass } = await openFirstSheet(page, baseURL, { test: { errorPenalties: [2, 4] } });
  await sheet.mark(7);
  await sheet.error();
  await sheet.mark(7);
  await sheet.error();
  await expect(sheet.total).toHaveText('8 of 50');
  await expect(sheet.outcome).toHaveCount(0);
  await sheet.error();
  await expect(sheet.outcome).toHaveText('Eliminated');

  await button(sheet.row(2), 'Error of course: take back').click();
  await expect(sheet.percent).toHaveText('40.000% so far');
  await sheet.key('Undo').click();
  await expect(sheet.outcome).toHaveText('Eliminated');
  await sheet.submit();
  expect(await received(1)).toMatchObject({ errors: 3, incidents: [{ no: 2 }, { no: 3 }, { no: 3 }] });
  const { rows } = await show.results(theClass);
  expect(rows.find(({ bridleNo }) => bridleNo === 1)).toMatchObject({ outcome: 'eliminated', place: null });
});

test('one tap a mark: skip and come back, undo and redo, and no tap writes over a mark', async ({ page, baseURL }) => {
  await page.addInitScript(() => (navigator.vibrate = () => !!(window.ticks = (window.ticks ?? 0) + 1)));
  const { sheet } = await openFirstSheet(page, baseURL);
  await sheet.mark(7, 'Skip', 0, 9.5, 10);
  expect(await page.evaluate('ticks')).toBe(4);
  await expect(sheet.target).toHaveText('Mark for movement 2');
  await sheet.mark(6, 3);
  await expect(sheet.target).toContainText('3 was not entered');
  await sheet.expectMarks([7, 6, 0, 9.5, 10]);

  await sheet.choose(3);
  await expect(sheet.target).toHaveText('Change movement 3, now 0');
  await sheet.mark(8);
  await expect(sheet.target).toHaveText('Changed movement 3 from 0 to 8.');
  await sheet.mark('Undo', 'Undo');
  await sheet.expectMarks([7, null, 0, 9.5, 10]);
  await expect(sheet.target).toHaveText('Mark for movement 2');
  await sheet.mark('Redo', 'Redo');
  await sheet.expectMarks([7, 6, 8, 9.5, 10]);
});

test('comments land right whether they come before or after the mark', async ({ page, baseURL }) => {
  const { sheet, received } = await openFirstSheet(page, baseURL);
  await sheet.mark(7);
  await sheet.phrase('Active').click();
  await sheet.phrase('Fluent').click();
  await sheet.mark(5);
  await expect(sheet.row(2)).toContainText('A low mark: add a comment?');
  await sheet.commentField(2).fill('Wide behind');
  await sheet.mark(6);
  await sheet.phrase('Tense').click();
  await button(page, 'Move these words to movement 4').click();
  await sheet.mark(6, 7);
  await field(page, 'Closing remarks').fill('A promising pair.');
  await sheet.submit();

  // The judge's own phrase is now one tap away, and comments are expected first.
  await sheet.phrase('Wide behind').click();
  await sheet.mark(6, 6);
  await sheet.phrase('Hurried').click();
  await expect(sheet.row(1)).toContainText('Wide behind');
  await expect(sheet.row(3)).toContainText('Hurried');

  const content = await received(1);
  expect(commentsOf(content)).toEqual({ 1: 'Active, fluent', 2: 'Wide behind', 3: '', 4: 'Tense', 5: '' });
  expect(content.remarks).toBe('A promising pair.');
});

test('a comment past its limit is kept whole, and must be shortened', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL);
  await sheet.commentField(1).fill('x'.repeat(512));
  await expect(words(page, '12 characters too long')).toBeVisible();
  await sheet.mark(7, 7, 4, 7, 7);
  await sheet.review();
  await expect(button(page, 'Sign and submit')).toBeDisabled();
  await button(page, 'Go to 1').click();
  await expect(sheet.commentField(1)).toHaveValue('x'.repeat(512));
  await sheet.commentField(1).fill('Short');
  await sheet.review();
  await expect(sheet.dialog).toContainText('Low marks with no comment: no. 3.');
  await expect(button(page, 'Sign and submit')).toBeEnabled();
});

test('whole tests from a keyboard, typed straight through on a slow tablet', async ({ page, baseURL }) => {
  const { sheet, received } = await openFirstSheet(page, baseURL, { test: { movements: plainMovements(7) } });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  const typed = '7\n65 circle not 20 m!\nlate, 2 strides\n6.5\n!*10\t1\n3<9\t\t70\nWell ridden\n\n==8\n55\n';
  const keys = [...typed].map((key) => ({ '\n': 'Enter', '\t': 'Tab' })[key] ?? key);
  // Sent without waiting for the page to take each one.
  await Promise.all(keys.map((key) => devtools.send('Input.dispatchKeyEvent', { type: 'keyDown', key })));
  await expect(sheet.horse).toHaveText('Horse 2');
  await sheet.expectMarks([8, 5.5, null, null, null, null, null]);

  const content = await received(1);
  expect(content.marks.map(({ mark }) => mark)).toEqual([7, 6.5, 6.5, 10, 1, 9, 7]);
  expect(commentsOf(content)).toMatchObject({ 1: '', 2: 'circle not 20 m!', 3: 'late, 2 strides', 4: '' });
  expect(content).toMatchObject({ errors: 1, technicalPenalty: 2, remarks: 'Well ridden' });
});

test('the keyboard carries on from the comment field and the pad, and Escape frees Tab', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL);
  await sheet.commentField(1).click();
  await page.keyboard.type('3 steps\n65\n');
  await sheet.mark(4);
  await page.keyboard.type('\n8\n9');
  await page.keyboard.press('Control+z');
  await sheet.expectMarks([6.5, 4, 8, null, null]);
  await expect(sheet.row(1)).toContainText('3 steps');

  await page.keyboard.press('Escape');
  await page.keyboard.press('Tab');
  await expect(sheet.key(4.5)).toBeFocused();
  await page.keyboard.press('Enter');
  await sheet.expectMarks([6.5, 4, 8, 4.5, null]);
});

test('the working shows penalties in points and in percent', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL, { test: PENALTY_PRESETS.national.rules });
  await sheet.fault();
  await sheet.fault();
  await sheet.error();
  await button(sheet.row(1), 'Technical fault: take back').first().click();
  await sheet.mark(7, 7, 7, 7, 7);
  await expect(page.getByRole('group', { name: 'Working' })).toHaveText(
    /35.*1 error of course−2 points.*33 of 50.*66\.000%.*Technical faults−0\.5%.*65\.500%/,
  );
});

test('a ride can be retired, eliminated with a reason, excused or a no-show', async ({ page, baseURL }) => {
  const { sheet, received } = await openFirstSheet(page, baseURL, { rides: 4 });
  for (const outcome of ['Retired', 'Eliminated', 'Excused', 'No-show']) {
    if (outcome !== 'No-show') await sheet.mark(6);
    await sheet.option('Did not finish');
    await page.getByRole('radio', { name: outcome }).click();
    await button(page, 'Save outcome').click();
    if (outcome === 'Eliminated') {
      await expect(sheet.dialog).toContainText('Say why the ride was eliminated.');
      await page.getByRole('radio', { name: 'Left the arena' }).click();
      await button(page, 'Save outcome').click();
    }
    await expect(sheet.outcome).toHaveText(outcome);
    await sheet.submit();
  }
  expect(await received(1)).toMatchObject({ outcome: 'retired', marks: [{ mark: 6 }] });
  expect(await received(2)).toMatchObject({ outcome: 'eliminated', outcomeReason: 'Left the arena' });
  expect(await received(3)).toMatchObject({ outcome: 'excused' });
  expect(await received(4)).toMatchObject({ outcome: 'no-show', marks: [] });
});

test('the signature is drawn once, then confirmed for each sheet', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL);
  await sheet.mark(7, 7, 7, 7, 7);
  await sheet.review();
  await button(page, 'Sign and submit').click();
  await expect(sheet.dialog).toContainText('Sign first');
  await sheet.drawSignature();
  const drawn = await sheet.dialog.locator('path').getAttribute('d');
  expect(drawn).toMatch(/^M\d+ \d+(L\d+ \d+){10,}$/);
  await button(page, 'Sign and submit').click();

  await sheet.mark(6, 6, 6, 6, 6);
  await sheet.review();
  await expect(sheet.dialog).toContainText('Judge C confirms these marks');
  await expect(sheet.dialog.locator('path')).toHaveAttribute('d', drawn);
});
