import { expect, test } from '@playwright/test';
import { button } from './support/app';
import { openFirstSheet } from './support/sheet';

/** The sheet's 400 ms timer is held between the taps, so the second is a quick one however slow the machine is. */
async function tapTwice(page, target, arrived) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.mouse.click(x + width - 16, y + height - 10);
  await page.evaluate(() => {
    const { setTimeout } = window;
    const held = [];
    Object.assign(window, {
      setTimeout: (run, wait, ...rest) => (wait === 400 ? held.push(run) && 0 : setTimeout(run, wait, ...rest)),
      resume: () => Object.assign(window, { setTimeout }) && held.forEach((run) => run()),
    });
  });
  await tap();
  await arrived();
  await tap();
  await page.evaluate('resume()');
}

test('a double tap on Submit or Next rider gives the next horse no penalty', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL);
  const onHorse2 = () => expect(sheet.horse).toHaveText('Horse 2');
  await sheet.mark(7, 7, 7, 7, 7);
  await sheet.review();
  await sheet.drawSignature();
  await tapTwice(page, button(page, 'Sign and submit'), onHorse2);
  await page.goBack();
  await page.getByRole('textbox', { name: /^Search/ }).fill('');
  await tapTwice(page, button(page, 'Next rider'), onHorse2);
  await sheet.mark(6);
  await sheet.expectMarks([6, null, null, null, null]);
  await expect(sheet.percent).toContainText('60.000%');
});
