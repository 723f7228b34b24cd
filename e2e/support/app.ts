import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const heading = (scope, name) => scope.getByRole('heading', { name, exact: typeof name === 'string' });

/** Screens beneath the present one stay in the page, hidden. */
export const words = (scope, text) => scope.getByText(text).filter({ visible: true });

/** Fills in the Sign in screen that is showing. */
export async function submitSignIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function expectSignedIn(page) {
  await expect(page).not.toHaveURL(/\/(sign-in|register|tablet|reset-password)/);
}

/** Signs in through the screen, and lands on `path`. */
export async function signIn(page, account, path = '/') {
  await page.goto(path);
  await submitSignIn(page, account);
  await expectSignedIn(page);
}

export async function signInTablet(page, code) {
  await page.goto('/tablet');
  await field(page, 'Tablet code').fill(code);
  await button(page, 'Start judging').click();
  await expectSignedIn(page);
}

/** Resolves once the service worker holds the whole app, so that it can start with no network. */
export async function readyToStartOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    // axe cannot run in a frame that allows no script. The editor's preview is a club's page, checked as one.
    .exclude('iframe[sandbox]')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`))).toEqual([]);
}
