import { test } from '@playwright/test';
import { readyToJudge } from '../backend/test/support/show';
import { button } from './support/app';
import { sheetOn } from './support/sheet';
import { openRide, setUpTablet } from './support/tablet';

async function twoTabsOnOneSheet(page, baseURL, beforeSecondOpens = async (_tab) => {}) {
  const { judge } = await readyToJudge(baseURL);
  await setUpTablet(page, judge);
  await openRide(page, 1);
  await page.context().setOffline(true);
  const second = await page.context().newPage();
  await beforeSecondOpens(second);
  await second.goto(page.url());
  await sheetOn(second).expectMarks([null, null, null, null, null]);
  return [sheetOn(page), sheetOn(second)];
}

test("two tabs on one sheet show each other's marks", async ({ page, baseURL }) => {
  const [first, second] = await twoTabsOnOneSheet(page, baseURL);
  await first.mark(7, 6.5);
  await second.expectMarks([7, 6.5, null, null, null]);
  await second.choose(3);
  await second.mark(8);
  await first.expectMarks([7, 6.5, 8, null, null]);

  await page.reload();
  await first.expectMarks([7, 6.5, 8, null, null]);
});

test("a tab that missed the other's marks sets them aside, and they can be taken back", async ({ page, baseURL }) => {
  // As if the browser had put the tab to sleep.
  const deafen = (tab) =>
    tab.addInitScript(() => {
      BroadcastChannel.prototype.addEventListener = () => {};
      window.addEventListener('focus', (event) => event.stopImmediatePropagation(), true);
    });
  const [first, second] = await twoTabsOnOneSheet(page, baseURL, deafen);
  await first.mark(7, 6.5);
  await first.expectSaved();
  await second.mark(4);
  await second.expectSaved();

  await page.reload();
  await first.expectMarks([4, null, null, null, null]);
  await button(page, 'Compare').click();
  await button(page, 'Use the other').click();
  await first.expectMarks([7, 6.5, null, null, null]);
});
