import { devices, expect, test } from '@playwright/test';
import { createShow } from '../backend/test/support/show';
import {
  button,
  expectAccessible,
  heading,
  PHONE,
  readyToStartOffline,
  signIn,
  submitSignIn,
  words,
} from './support/app';
import { emailTo, provedAccount } from './support/mailbox';

/** A class of two, judged from C and B and not yet published. Our rider is second. */
async function judgedRide(origin) {
  const rider = await provedAccount(origin, { name: 'Tess Marlow' });
  const show = await createShow(origin, { name: `Dressage for ${rider.email}` });
  const theClass = await show.addClass({ name: 'Novice 2A' });
  const [entry, rival] = await show.addRides(theClass, [
    { rider: rider.name, horse: 'Paper Moon', email: rider.email },
    { rider: 'Noor Haddad', horse: 'Tin Soldier' },
  ]);
  for (const [position, mark] of [
    ['C', 7],
    ['B', 6.5],
  ]) {
    const tablet = await (await show.addJudge([theClass], { position })).newTablet();
    await tablet.sync(tablet.upload(entry, mark), tablet.upload(rival, 8));
  }
  await show.setStatus('open');
  return { rider, show, theClass, entry };
}

const destination = (page, name) => page.getByRole('link', { name, exact: true });

test('acceptance check 9: an entry link in an email opens the entry after sign-in', async ({ page, baseURL }) => {
  const { rider, show, theClass, entry } = await judgedRide(baseURL);
  await show.publish(theClass);
  await page.goto((await emailTo(baseURL, rider.email, /Results/)).link);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.reload();
  await submitSignIn(page, rider);

  await expect(page).toHaveURL(`/entry/${entry.id}`);
  await expect(page).toHaveTitle('Novice 2A · Equestrian');
  await expect(words(page, 'Paper Moon')).toBeVisible();
  await expect(words(page, '67.500%')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'My entries')).toBeVisible();
});

test('results appear and disappear on an open screen as the organiser publishes and withdraws them', async ({
  page,
  baseURL,
}) => {
  const { rider, show, theClass } = await judgedRide(baseURL);
  const listening = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40')));
  await signIn(page, rider);
  await listening;
  await show.publish(theClass);
  await button(page, 'See results').click();
  await expect(page.getByRole('listitem')).toHaveText([
    /^1stNoor Haddad.*80\.000%/,
    /^2ndTess Marlow.*70\.000%65\.000%67\.500%.*Your ride/,
  ]);

  await show.publish(theClass, { published: false });
  await expect(words(page, 'Results are not published')).toBeVisible();
});

test('news that came while the app was closed waits under the bell', async ({ page, baseURL }) => {
  const { rider, show, theClass } = await judgedRide(baseURL);
  await show.publish(theClass);
  await signIn(page, rider);
  await button(page, 'Notifications, 1 unread').click();
  await button(page, /Results: Novice 2A/).click();
  await expect(page).toHaveURL(`/results/${theClass.id}`);
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('with no network the app starts, shows cached lists under the Offline banner, and recovers', async ({
  page,
  context,
  baseURL,
}) => {
  const { rider, show, theClass } = await judgedRide(baseURL);
  await signIn(page, rider);
  await readyToStartOffline(page);
  await expect.poll(() => page.evaluate(() => localStorage.reads)).toContain('Paper Moon');
  await page.close();

  await context.setOffline(true);
  await show.publish(theClass);
  const reopened = await context.newPage();
  await reopened.goto('/entries');
  await expect(words(reopened, /^Offline$/)).toBeVisible();
  await button(reopened, /Paper Moon/).click();
  await expect(words(reopened, 'Bridle number')).toBeVisible();
  expect(await reopened.evaluate(async () => (await document.fonts.load('16px material')).length)).toBe(1);

  await destination(reopened, 'Events').click();
  await expect(words(reopened, 'Not saved on this device')).toBeVisible();
  await destination(reopened, 'Account').click();
  await button(reopened, 'Change password').click();
  await expect(button(reopened, 'Save password')).toBeDisabled();
  await button(reopened, 'Close').click();
  await destination(reopened, 'Home').click();

  await context.setOffline(false);
  await expect(words(reopened, '67.500%')).toBeVisible();
  await expect(words(reopened, /^Offline$/)).toBeHidden();
});

test("signing out offline leaves nothing of the rider's, and ends the session on reconnecting", async ({
  page,
  context,
  baseURL,
}) => {
  const { rider } = await judgedRide(baseURL);
  await signIn(page, rider);
  await expect.poll(() => page.evaluate(() => localStorage.reads)).toContain('Paper Moon');
  const authorization = `Bearer ${await page.evaluate(() => localStorage['session.token'])}`;
  const statusOfToken = async () => (await fetch(`${baseURL}/api/me`, { headers: { authorization } })).status;
  await destination(page, 'Account').click();

  await context.setOffline(true);
  await expect(words(page, /^Offline$/)).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeDisabled();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Paper Moon|Tess Marlow/);
  expect(await statusOfToken()).toBe(200);

  await context.setOffline(false);
  await expect.poll(statusOfToken).toBe(401);
});

test("an event is found by search, shows the venue's time, and the browser's Back and Forward work", async ({
  page,
  baseURL,
}) => {
  const { rider, show } = await judgedRide(baseURL);
  await signIn(page, rider);
  await destination(page, 'Events').click();
  await page.getByLabel('Search events').fill(rider.email);
  await expect(words(page, /^1 event$/)).toBeVisible();
  await button(page, new RegExp(rider.email)).click();
  await expect(page).toHaveURL(`/event/${show.event.id}`);
  await expect(words(page, '09:00 AEST')).toBeVisible();

  await page.goBack();
  await expect(page.getByLabel('Search events')).toHaveValue(rider.email);
  await page.goBack();
  await expect(heading(page, 'Home')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Events')).toBeVisible();
});

test("a phone's browser offers the link's twin in the installed app", async ({ browser, baseURL }) => {
  const page = await browser.newPage({ ...devices['Pixel 7'] });
  await page.goto(`${baseURL}/entry/123`);
  await expect(button(page, 'Open in app')).toBeVisible();
  await button(page, 'Stay in the browser').click();
  await expect(button(page, 'Open in app')).toBeHidden();
  await page.close();
});

for (const [name, settings] of Object.entries({
  'a phone in the light': { viewport: PHONE },
  'a tablet in the dark': { colorScheme: 'dark' },
})) {
  test.describe(`on ${name}`, () => {
    test.use(settings);

    test("Sign in and the rider's screens pass axe", async ({ page, baseURL }) => {
      const { rider, show, theClass, entry } = await judgedRide(baseURL);
      await show.publish(theClass, { provisional: true });
      await page.goto('/');
      await expect(heading(page, 'Sign in')).toBeVisible();
      await expectAccessible(page);
      await signIn(page, rider);
      for (const [path, content] of [
        ['/', 'Latest results'],
        ['/entries', 'Paper Moon'],
        [`/entry/${entry.id}`, 'Judge at B'],
        [`/results/${theClass.id}`, 'Noor Haddad'],
        ['/events', show.event.name],
        [`/event/${show.event.id}`, 'See results'],
        ['/account', 'Theme'],
      ]) {
        await page.goto(path);
        await expect(words(page, content)).toBeVisible();
        await expectAccessible(page);
      }
    });
  });
}
