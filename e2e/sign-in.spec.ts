import { expect, test } from '@playwright/test';
import { gzipSync } from 'node:zlib';
import { newEmail, register } from '../backend/test/support/client';
import { button, expectAccessible, field, heading, signIn, submitSignIn, words } from './support/app';
import { emailTo, provedAccount } from './support/mailbox';

const expectHome = (page, name) => expect(words(page, `Hello, ${name}`)).toBeVisible();

async function askForEmail(page, opener, email) {
  await page.goto('/');
  await button(page, opener).click();
  await field(page, 'Email').fill(email);
  await button(page, 'Send the email').click();
  await expect(field(page, 'Code')).toBeVisible();
}

test('Sign in is usable after at most 390 kB of gzipped JavaScript', async ({ page }) => {
  const sizes = [];
  page.on('response', (response) => {
    if (/\.m?js$/.test(new URL(response.url()).pathname))
      sizes.push(response.body().then((body) => gzipSync(body).length));
  });
  await page.goto('/', { waitUntil: 'networkidle' });
  await field(page, 'Email').fill('tess@example.org');
  await expect(button(page, 'Sign in')).toBeEnabled();

  const total = (await Promise.all(sizes)).reduce((sum, size) => sum + size, 0);
  console.log(`JavaScript before Sign in: ${(total / 1000).toFixed(1)} kB gzipped`);
  expect(total).toBeGreaterThan(0);
  expect(total).toBeLessThanOrEqual(390_000);
});

test('a newcomer registers, is told of each fault beside its field, and confirms their email by code', async ({
  page,
  baseURL,
}) => {
  const email = newEmail();
  await page.goto('/');
  await button(page, 'Create an account').click();
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter your name/, /Enter an email address/, /at least 8/]);
  await expectAccessible(page);

  await field(page, 'Name').fill('Tess Marlow');
  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await field(page, 'Password').fill('saddle soap 42');
  await button(page, 'Create account').click();
  await expect(words(page, 'No entries yet')).toBeVisible();

  await button(page, 'Confirm email').click();
  await field(page, 'Code').fill((await emailTo(baseURL, email, /Confirm your email/)).code.toLowerCase());
  await button(page, 'Confirm email').click();
  await button(page, 'Continue').click();
  await expectHome(page, 'Tess Marlow');
  await expect(button(page, 'Confirm email')).toBeHidden();
});

test('a proof link opens after sign-in', async ({ page, baseURL }) => {
  const account = await register(baseURL);
  await signIn(page, account, (await emailTo(baseURL, account.email, /Confirm your email/)).link);
  await button(page, 'Confirm email').click();
  await expect(words(page, 'Email confirmed')).toBeVisible();
});

test("a wrong password shows the server's message and keeps what was typed", async ({ page, baseURL }) => {
  const account = await register(baseURL);
  await page.goto('/');
  await submitSignIn(page, { ...account, password: 'not my password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(field(page, 'Email')).toHaveValue(account.email);
});

test('a magic link survives a mail scanner, carries the waiting link to another device, and works once', async ({
  page,
  browser,
  baseURL,
}) => {
  const account = await provedAccount(baseURL);
  await page.goto('/entries');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await askForEmail(page, 'Email me a link', account.email);
  const { link } = await emailTo(baseURL, account.email, /Sign in/);
  await page.goto(link);
  await expect(heading(page, 'Finish signing in')).toBeVisible();

  const otherDevice = await browser.newPage();
  await otherDevice.goto(link);
  await button(otherDevice, 'Continue').click();
  await expect(heading(otherDevice, 'My entries')).toBeVisible();
  await otherDevice.close();

  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('already used');
});

test('the emailed code signs in when typed', async ({ page, baseURL }) => {
  const account = await provedAccount(baseURL);
  await askForEmail(page, 'Email me a link', account.email);
  await field(page, 'Code').fill((await emailTo(baseURL, account.email, /Sign in/)).code);
  await page.keyboard.press('Enter');
  await expectHome(page, account.name);
});

test('a password is reset by code', async ({ page, baseURL }) => {
  const account = await provedAccount(baseURL);
  await askForEmail(page, 'Forgot password?', account.email);
  await field(page, 'Code').fill('0000-0000');
  await field(page, 'New password').fill('hoof oil 77');
  await button(page, 'Save password').click();
  await expect(field(page, 'Code')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'Code').fill((await emailTo(baseURL, account.email, /Reset/)).code);
  await button(page, 'Save password').click();
  await expectHome(page, account.name);
  expect((await account.send('POST', '/auth/login', { email: account.email, password: 'hoof oil 77' })).status).toBe(
    200,
  );
});

test("someone else's reset link asks whoever is signed in to sign out first", async ({ page, baseURL }) => {
  const [present, next] = [await register(baseURL), await register(baseURL, { name: 'Noor Haddad' })];
  await next.post('/auth/reset', { email: next.email });
  await signIn(page, present);
  await page.goto((await emailTo(baseURL, next.email, /Reset/)).link);
  await button(page, 'Sign out and continue').click();
  await field(page, 'New password').fill('hoof oil 77');
  await button(page, 'Save password').click();
  await expectHome(page, 'Noor Haddad');
});

test('changing the password on one device returns another to Sign in, and then to its screen', async ({
  page,
  baseURL,
}) => {
  const account = await register(baseURL);
  await signIn(page, account, '/events');
  await account.post('/auth/password', { current: account.password, password: 'hoof oil 77' });
  await page.reload();
  await expect(words(page, 'Your session has ended')).toBeVisible();
  await submitSignIn(page, { ...account, password: 'hoof oil 77' });
  await expect(heading(page, 'Events')).toBeVisible();
});

test('the account screen changes the password, remembers the theme and signs out', async ({ page, baseURL }) => {
  const account = await register(baseURL);
  await signIn(page, account, '/account');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(11, 17, 24)');

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(account.password);
  await field(page, 'New password').fill('hoof oil 77');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expectAccessible(page);
  await button(page, 'Save password').click();
  await expect(words(page, 'Password saved.')).toBeVisible();

  await button(page, 'Sign out').click();
  await submitSignIn(page, { ...account, password: 'hoof oil 77' });
  await expectHome(page, account.name);
});
