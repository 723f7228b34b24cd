import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { RescueFile } from '../core/src/api/rescue';
import { apiClient } from '../backend/test/support/client';
import { createShow, readyToJudge } from '../backend/test/support/show';
import { button, expectAccessible, field, heading, signIn, signInTablet, submitSignIn, words } from './support/app';
import { test } from './support/device';
import { provedAccount } from './support/mailbox';
import {
  downloadEvent,
  expectScores,
  judgeRide,
  lockTablet,
  openJudgeHome,
  openRide,
  openRunningOrder,
  rideRow,
  setUpTablet,
  tryPin,
  unlockTablet,
} from './support/tablet';

/** Marion has rides 1 and 2, and Tom has 3 and 4. */
async function twoJudges(origin) {
  const show = await createShow(origin);
  const classes = [await show.addClass(), await show.addClass()];
  for (const theClass of classes) await show.addRides(theClass, 2);
  const marion = await show.addJudge([classes[0]], { name: 'Marion Vale' });
  return { show, classes, marion, tom: await show.addJudge([classes[1]], { name: 'Tom Ashby' }) };
}

const storedToken = (page) => page.evaluate(() => localStorage.getItem('session.token'));

test('two judges share a tablet by PIN with no network, and it sends while locked', async ({ device, baseURL }) => {
  const { show, classes, marion, tom } = await twoJudges(baseURL);
  let { page } = device;
  await setUpTablet(page, marion);
  await lockTablet(page, '482913');
  await setUpTablet(page, tom);
  await device.setOffline(true);
  await judgeRide(page, 3, 6);
  await openRide(page, 4);
  const tomsSheet = page.url();
  await button(page, 'Back').click();
  await lockTablet(page, '7705');

  page = await device.restart(tomsSheet);
  await expect(heading(page, 'This tablet is locked')).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('482913');
  await button(page, /^Marion Vale/).click();
  await tryPin(page, '7705');
  await expect(words(page, 'That is not the PIN. 9 tries left.')).toBeVisible();
  await expectAccessible(page);
  await tryPin(page, '482913');
  await expect(words(page, 'This sheet cannot be opened')).toBeVisible();
  await button(page, 'Judge home').click();
  await openRunningOrder(page);
  await expect(page.getByTestId('bridle-number')).toHaveText(['1', '2']);
  await judgeRide(page, 1, 7);
  await lockTablet(page);

  await expect(words(page, '2 sheets waiting to send')).toBeVisible();
  await device.setOffline(false);
  await expectScores(show, classes[0], [70]);
  await expectScores(show, classes[1], [60]);
  await expect(heading(page, 'This tablet is locked')).toBeVisible();
});

test('tries run out across a restart, and a new code brings the sheets back', async ({ device, baseURL }) => {
  const { marion } = await twoJudges(baseURL);
  let { page } = device;
  await setUpTablet(page, marion);
  await device.setOffline(true);
  await judgeRide(page, 1, 7);
  await lockTablet(page, '4829');

  await button(page, /^Marion Vale/).click();
  for (let left = 9; left > 0; left -= 1) {
    await tryPin(page, '0000');
    await expect(words(page, new RegExp(`${left} tr(y|ies) left`))).toBeVisible();
  }
  page = await device.restart();
  await button(page, /^Marion Vale/).click();
  await tryPin(page, '0000');
  await expect(words(page, /This PIN has stopped working/)).toBeVisible();
  page = await device.restart();
  await button(page, /^Marion Vale/).click();
  await expect(words(page, /This PIN has stopped working/)).toBeVisible();
  await expect(field(page, 'PIN')).toHaveCount(0);

  await device.setOffline(false);
  await signInTablet(page, await marion.newCode());
  await openRunningOrder(page);
  await expect(rideRow(page, 1)).toContainText(/70\.000%.*Sent/);
  await lockTablet(page, '1357');
  await unlockTablet(page, 'Marion Vale', '1357');
});

test('a lock hides an account from every tab, address and Back; its PIN opens only judging', async ({
  page,
  context,
  baseURL,
}) => {
  const { show, classes } = await twoJudges(baseURL);
  const account = await provedAccount(baseURL, { name: 'Ida Crane' });
  await show.addJudge(classes, { name: account.name, email: account.email, position: 'E' });
  await signIn(page, account, '/account');
  await expect(words(page, account.email)).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto('/account');
  await expect(words(otherTab, account.email)).toBeVisible();
  await page.goto('/judge');
  await downloadEvent(page);
  await context.setOffline(true);
  await lockTablet(page, '4829');

  await expect(heading(otherTab, 'This tablet is locked')).toBeVisible();
  await otherTab.close();
  await page.goBack();
  await expect(heading(page, 'This tablet is locked')).toBeVisible();
  await page.goto('/account');
  await unlockTablet(page, 'Ida Crane', '4829');
  await expect(words(page, /Opened with a PIN, for judging only/)).toBeVisible();
  await expect(page.getByText(account.email)).toHaveCount(0);
  await context.setOffline(false);
  for (const path of ['/organise', '/entries', '/document?path=/api/me']) {
    await page.goto(path);
    await expect(heading(page, 'Judging')).toBeVisible();
  }

  await lockTablet(page);
  await submitSignIn(page, account);
  await expect(page.getByRole('tab', { name: 'Organiser' })).toBeVisible();
});

test('an organiser lends a tablet, which goes to a judge and a substitute offline', async ({ device, baseURL }) => {
  const { show, classes } = await twoJudges(baseURL);
  let { page } = device;
  await signIn(page, show.organiser, `/organise/${show.event.id}/judges`);
  const organisers = apiClient(baseURL, await storedToken(page));
  await button(page, 'Load the whole event').click();
  await button(page, 'Load and sign out').click();
  await expect(words(page, 'Ready offline')).toBeVisible({ timeout: 45_000 });
  await expect.poll(async () => (await organisers.send('GET', '/me')).status).toBe(401);
  expect((await apiClient(baseURL, await storedToken(page)).send('GET', `${show.path}/entries`)).status).toBe(403);

  await device.setOffline(true);
  page = await device.restart();
  await openRunningOrder(page);
  await expect(heading(page, 'Who is judging?')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Marion Vale/).click();
  await expect(page.getByTestId('bridle-number')).toHaveText(['1', '2']);
  await judgeRide(page, 1, 7);

  await button(page, 'Hand over').click();
  await button(page, /^A substitute/).click();
  await field(page, 'Substitute’s name').fill('Noor Haddad');
  await page.getByRole('radio', { name: /^Tom Ashby/ }).click();
  await button(page.getByRole('dialog'), 'Hand over').click();
  await judgeRide(page, 3, 6);
  page = await device.restart(`/judge/${show.event.id}`);
  await expect(words(page, /^Noor Haddad · /)).toBeVisible();
  await expect(page.getByTestId('bridle-number')).toHaveText(['3', '4']);

  await device.setOffline(false);
  await expectScores(show, classes[0], [70]);
  await expect(rideRow(page, 3)).toContainText('Flagged');
  expect(JSON.stringify(await show.flags())).toContain('Noor Haddad');
});

test('signing out keeps unsent sheets, which export from Sign in and send after the next code', async ({
  device,
  baseURL,
}) => {
  const { show, theClass, judge } = await readyToJudge(baseURL);
  let { page } = device;
  await setUpTablet(page, judge);
  await device.setOffline(true);
  await judgeRide(page, 1, 7);
  await lockTablet(page, '4829');
  await unlockTablet(page, judge.name, '4829');
  await page.goto('/account');
  await button(page, 'Sign out').click();
  await expect(words(page, /1 sheet will stay on this device, unsent/)).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();

  page = await device.restart();
  await expect(words(page, '1 sheet waiting to send')).toBeVisible();
  await expect(heading(page, 'This tablet is locked')).toHaveCount(0);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Export sheets/).click()]);
  const [{ sheets }] = RescueFile.parse(JSON.parse(await readFile(await download.path(), 'utf8'))).events;
  expect(sheets.map(({ ride, uploads }) => [ride.horseName, uploads[0].marks.map(({ mark }) => mark)])).toEqual([
    ['Horse 1', [7, 7, 7, 7, 7]],
  ]);

  await device.setOffline(false);
  await expect(words(page, /Judge C must sign in on this device again/)).toBeVisible();
  await signInTablet(page, await judge.newCode());
  await expectScores(show, theClass, [70]);
});

test('a PIN does not reopen a session that the server has ended', async ({ page, baseURL }) => {
  const { judge } = await readyToJudge(baseURL);
  await setUpTablet(page, judge);
  await lockTablet(page, '4829');
  await unlockTablet(page, judge.name, '4829');
  await openJudgeHome(page);
  await apiClient(baseURL, await storedToken(page)).post('/auth/logout');
  await page.reload();
  await expect(words(page, /Your session has ended/)).toBeVisible();
  await expect(button(page, /^Export sheets/)).toBeVisible();
  await expect(heading(page, 'This tablet is locked')).toHaveCount(0);
});
