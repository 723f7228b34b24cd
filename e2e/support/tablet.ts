import { expect } from '@playwright/test';
import { button, field, heading, readyToStartOffline, signInTablet, words } from './app';

/** From Judge home. Afterwards the network can be cut and the browser restarted. */
export async function downloadEvent(page) {
  await button(page, 'Download event').click();
  await expect(words(page, 'Ready offline')).toBeVisible({ timeout: 45_000 });
  await readyToStartOffline(page);
}

export async function openRunningOrder(page) {
  await button(page, 'Open running order').click();
  await expect(heading(page, 'Running order')).toBeVisible();
}

/** Signs in with a new code, downloads, and ends on the running order. */
export async function setUpTablet(page, judge) {
  await signInTablet(page, await judge.newCode());
  await downloadEvent(page);
  await openRunningOrder(page);
}

export const rideSearch = (page) => field(page, 'Search by bridle number or name');

/** A ride's row in the running order, with its status and score. */
export const rideRow = (page, bridleNo) =>
  page.getByRole('button').filter({ has: page.getByTestId('bridle-number').getByText(`${bridleNo}`, { exact: true }) });

/** From the running order. */
export async function openRide(page, bridleNo) {
  await rideSearch(page).fill(`${bridleNo}`);
  await rideRow(page, bridleNo).first().click();
  await expect(page).toHaveURL(/\/sheet\//);
}
