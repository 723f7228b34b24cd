import { expect, test } from '@playwright/test';
import { readyToJudge } from '../backend/test/support/show';
import { button, expectAccessible, heading, signInTablet, words } from './support/app';
import { downloadEvent, openJudgeHome, openRunningOrder, setUpTablet } from './support/tablet';

const answerPersist = (page, isKept) =>
  page.addInitScript((answer) => (navigator.storage.persist = async () => answer), isKept);

const beAnIPad = (page, standalone) =>
  page.addInitScript(
    (value) => Object.defineProperties(navigator, { standalone: { value }, maxTouchPoints: { value: 5 } }),
    standalone,
  );

const returnToApp = (page) => page.evaluate(() => window.dispatchEvent(new Event('focus')));

test('a ready tablet says so, and says plainly when saving stops working later', async ({ page, context, baseURL }) => {
  const { judge } = await readyToJudge(baseURL);
  await answerPersist(page, true);
  await signInTablet(page, await judge.newCode());
  await downloadEvent(page);
  await expect(heading(page, 'Ready for the day')).toBeVisible();
  await context.setOffline(true);
  await openRunningOrder(page);

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await returnToApp(page);
  await expect(words(page, /^This device cannot save marks$/)).toBeVisible();
  await openJudgeHome(page);
  await expect(heading(page, 'Not ready for the day')).toBeVisible();
  await expectAccessible(page);
});

test('a cleared copy of the app is noticed, and restored by doing as advised', async ({ page, context, baseURL }) => {
  const { judge } = await readyToJudge(baseURL);
  await setUpTablet(page, judge);
  await context.setOffline(true);
  await page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));
  await returnToApp(page);
  await expect(words(page, /^The app will not reopen with no signal$/)).toBeVisible();

  await page.close();
  await context.setOffline(false);
  const reopened = await context.newPage();
  await reopened.goto('/judge');
  await expect(words(reopened, 'Ready offline')).toBeVisible({ timeout: 45_000 });
  await context.setOffline(true);
  await reopened.reload();
  await expect(button(reopened, 'Open running order')).toBeVisible();
});

test('a browser that cannot start offline is never called ready', async ({ page, baseURL }) => {
  const { judge } = await readyToJudge(baseURL);
  await answerPersist(page, false);
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'serviceWorker'));
  await signInTablet(page, await judge.newCode());
  await button(page, 'Download event').click();
  await expect(words(page, /^Downloaded$/)).toBeVisible();
  await expect(heading(page, 'Not ready for the day')).toBeVisible();
  await expect(words(page, /Use its https address/)).toBeVisible();
  await expect(words(page, /The browser may clear saved sheets/)).toBeVisible();
});

test('a class that is missing from the download is named', async ({ page, baseURL }) => {
  const { show, theClass, judge } = await readyToJudge(baseURL);
  await signInTablet(page, await judge.newCode());
  await downloadEvent(page);
  await page.route('**/api/events/*/sheets', (route) => route.abort());
  const assignments = [theClass, await show.addClass({ name: 'Novice' })].map(({ id }) => ({
    classId: id,
    position: 'C',
  }));
  await show.organiser.put(`${show.path}/judges/${judge.id}`, { name: judge.name, assignments });
  await page.reload();
  await expect(words(page, 'Not on this device: Novice')).toBeVisible();
  await page.unroute('**/api/events/*/sheets');
  await button(page, 'Download again').click();
  await expect(words(page, `${show.event.name} is downloaded`)).toBeVisible();
});

test('Safari on an iPad is told about the Home Screen before its code is spent', async ({ page, context }) => {
  const notice = 'Add this app to the Home Screen first';
  await beAnIPad(page, false);
  await page.goto('/tablet?code=ABCD-EFGH');
  await expect(words(page, notice)).toBeVisible();
  await expectAccessible(page);

  const fromHomeScreen = await context.newPage();
  await beAnIPad(fromHomeScreen, true);
  await fromHomeScreen.goto('/tablet');
  await expect(button(fromHomeScreen, 'Start judging')).toBeVisible();
  await expect(words(fromHomeScreen, notice)).toHaveCount(0);
});
