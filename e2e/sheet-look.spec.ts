import { expect, test } from '@playwright/test';
import { plainMovements } from '../backend/test/support/show';
import { button, expectAccessible, PHONE } from './support/app';
import { openFirstSheet } from './support/sheet';

const SCREENS = [
  { name: 'a tablet on its side', width: 1180, height: 820, keyboard: 400 },
  { name: 'an upright tablet', width: 820, height: 1180, keyboard: 340 },
  { name: 'a phone', ...PHONE, keyboard: 340 },
];

const expectInView = (...locators) =>
  Promise.all(locators.map((locator) => expect(locator).toBeInViewport({ ratio: 0.99 })));

for (const { name, width, height, keyboard } of SCREENS) {
  test(`on ${name} the keys, the ride and the current movement stay in view`, async ({ page, baseURL }) => {
    await page.setViewportSize({ width, height });
    const { sheet } = await openFirstSheet(page, baseURL, { test: { movements: plainMovements(30) } });
    const header = page.getByRole('banner');
    const always = [
      header.getByLabel('Bridle number 1'),
      sheet.horse,
      header.getByText('Rider 1'),
      sheet.total,
      sheet.saveState,
    ];
    for (let halves = 0; halves <= 20; halves += 1) {
      const key = sheet.key(halves / 2);
      await expectInView(key, sheet.row(halves + 1));
      const box = await key.boundingBox();
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(56);
      await key.click();
    }
    await expectInView(...always, sheet.row(21));
    await expect(sheet.rides).toBeVisible({ visible: width > 1000 });
    await expectAccessible(page);

    await sheet.commentField(21).click();
    await page.setViewportSize({ width, height: height - keyboard });
    await expectInView(...always, sheet.commentField(21));
    await expect(sheet.commentField(21)).toBeFocused();
  });
}

test('the hidden percentage and high contrast are remembered', async ({ page, baseURL }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const { sheet } = await openFirstSheet(page, baseURL);
  await sheet.mark(7, 4);
  await sheet.error();
  await expectAccessible(page);
  await button(page, 'Sheet options').click();
  await page.getByRole('switch', { name: 'Hide the running percentage' }).click();
  await page.getByRole('switch', { name: 'High contrast for sunlight' }).click();
  await page.reload();

  await expect(sheet.total).toHaveText('9 of 50');
  await expect(page.getByText('%').filter({ visible: true })).toHaveCount(0);
  await expect(sheet.row(1)).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(page.getByTestId('mark-1')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await expectAccessible(page);
});

test('every dialog and the locked sheet pass the accessibility checks', async ({ page, baseURL }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { sheet } = await openFirstSheet(page, baseURL);
  await sheet.mark(7, 4, 7, 7, 7);
  const openers = ['Did not finish', 'Wrong horse', 'Marks one row out', 'Using a keyboard'].map(
    (name) => () => sheet.option(name),
  );
  for (const open of [...openers, sheet.review]) {
    await open();
    await expectAccessible(page);
    await button(page, 'Close').click();
  }
  await sheet.submit();
  await button(sheet.rides, /Horse 1/).click();
  await expectAccessible(page);
});

test('the screen stays awake for as long as a sheet is open', async ({ page, baseURL }) => {
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => {
      window.locks += 1;
      return { release: async () => void (window.locks -= 1) };
    };
  });
  await openFirstSheet(page, baseURL);
  await expect.poll(() => page.evaluate('locks')).toBe(1);
  await button(page, 'Back').click();
  await expect.poll(() => page.evaluate('locks')).toBe(0);
});
