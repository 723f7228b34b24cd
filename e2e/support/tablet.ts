import { expect } from '@playwright/test';
import { button, expectSignedIn, field, heading, readyToStartOffline, signInTablet, words } from './app';
import { sheetOn } from './sheet';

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

/** Gives every movement of a five-movement test the same mark, submits, and returns to the running order. */
export async function submitOpenSheet(page, mark) {
  const sheet = sheetOn(page);
  await sheet.mark(...Array(5).fill(mark));
  await sheet.submit();
  await sheet.expectSaved();
  await button(page, 'Back').click();
  await expect(heading(page, 'Running order')).toBeVisible();
}

export async function judgeRide(page, bridleNo, mark) {
  await openRide(page, bridleNo);
  await submitOpenSheet(page, mark);
}

export async function openJudgeHome(page) {
  await page.getByRole('navigation').getByText('Judging', { exact: true }).click();
  await expect(heading(page, 'Judging')).toBeVisible();
}

/** Pass `pin` when this session has not chosen one yet. */
export async function lockTablet(page, pin?) {
  await button(page, /^Lock tablet/).click();
  if (pin) {
    await field(page, 'PIN').fill(pin);
    await field(page, 'PIN again').fill(pin);
    await button(page, 'Lock').click();
  }
  await expect(heading(page, 'This tablet is locked')).toBeVisible();
}

export async function tryPin(page, pin) {
  await field(page, 'PIN').fill(pin);
  await button(page, 'Unlock').click();
}

export async function unlockTablet(page, name, pin) {
  await button(page, new RegExp(`^${name}`)).click();
  await tryPin(page, pin);
  await expectSignedIn(page);
}

/** The percentages that the server holds for a class, lowest first. */
export async function expectScores(show, theClass, percents) {
  const scores = async () => (await show.results(theClass)).rows.flatMap(({ percent }) => percent ?? []).sort();
  await expect.poll(scores, { timeout: 45_000 }).toEqual(percents);
}
