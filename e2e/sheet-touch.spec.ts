import { expect, test } from '@playwright/test';
import { openFirstSheet } from './support/sheet';

// Short enough that the pad scrolls.
test.use({ hasTouch: true, viewport: { width: 1180, height: 560 } });

async function fingerOn(page, key) {
  // A sheet takes no taps for a moment after it opens.
  await key.tap({ trial: true });
  const devtools = await page.context().newCDPSession(page);
  const { x, y } = await key.boundingBox();
  const touch = (type, touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: x + 28, y: y + 28 }]);
  return {
    slide: (down) => touch('touchMove', [{ x: x + 28, y: y + 28 + down }]),
    lift: () => touch('touchEnd', []),
    cancel: () => touch('touchCancel', []),
  };
}

test('each touch gives one mark, in order with clicks and keys', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL);
  await sheet.key(7).tap();
  await sheet.key(7).tap();
  await sheet.key(6.5).click();
  await sheet.commentField(3).fill('Late');
  await sheet.key(8).tap();
  // The touch took the caret out of the comment, so this is a mark.
  await page.keyboard.type('9 ');
  await sheet.expectMarks([7, 7, 6.5, 8, 9]);
  await sheet.expectSaved();
  await page.reload();
  await sheet.expectMarks([7, 7, 6.5, 8, 9]);
});

test('a key shows the press, and a finger that wobbles still gives one mark', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL);
  const resting = await sheet.key(2).evaluate((key) => getComputedStyle(key).backgroundColor);
  for (const wobble of [3, 11]) {
    const finger = await fingerOn(page, sheet.key(2));
    await expect(sheet.key(2)).not.toHaveCSS('background-color', resting);
    await finger.slide(wobble);
    await finger.lift();
    await expect(sheet.key(2)).toHaveCSS('background-color', resting);
  }
  await sheet.expectMarks([2, 2, null, null, null]);
});

test('scrolling from a key, or a touch that is called off, gives no mark', async ({ page, baseURL }) => {
  const { sheet } = await openFirstSheet(page, baseURL);
  await (await fingerOn(page, sheet.key(1))).cancel();
  for (const path of [
    [-20, -60, -20, 0],
    [-20, -40, -80],
  ]) {
    const finger = await fingerOn(page, sheet.key(2));
    for (const down of path) await finger.slide(down);
    await finger.lift();
  }
  await page.keyboard.type('9 ');
  await sheet.expectMarks([9, null, null, null, null]);
});
