import { expect } from '@playwright/test';
import { register } from '../backend/test/support/client';
import { createShow, readyToJudge } from '../backend/test/support/show';
import { button, expectAccessible, field, heading, PHONE, signIn, signInTablet, words } from './support/app';
import { test } from './support/device';
import { sheetOn } from './support/sheet';
import { spoilSync } from './support/spoilSync';
import {
  downloadEvent,
  expectScores,
  judgeRide,
  openJudgeHome,
  openRide,
  openRunningOrder,
  rideRow,
  rideSearch,
  setUpTablet,
  submitOpenSheet,
} from './support/tablet';

test('a downloaded event is judged after a restart with no network, and sends itself', async ({ device, baseURL }) => {
  const { show, theClass, judge } = await readyToJudge(baseURL, { rides: 3 });
  let { page } = device;
  await signInTablet(page, await judge.newCode());
  await expect(heading(page, 'Not ready for the day')).toBeVisible();
  await expectAccessible(page);
  await downloadEvent(page);

  await device.setOffline(true);
  page = await device.restart();
  await expect(words(page, 'Ready offline')).toBeVisible();
  await openRunningOrder(page);
  await button(page, 'Next rider').click();
  await expect(sheetOn(page).horse).toHaveText(/Horse 1/);
  await submitOpenSheet(page, 7);
  await expect(rideRow(page, 1)).toContainText(/70\.000%.*Waiting to send/);
  await expect(words(page, 'No. 2 Horse 2')).toBeVisible();
  await expectAccessible(page);

  await openJudgeHome(page);
  await expect(words(page, '1 of 3 sheets submitted')).toBeVisible();
  await expect(words(page, '1 sheet waiting to send')).toBeVisible();
  await button(page, 'Send now').click();
  await expect(words(page, /could not be reached. The sheets are safe here/)).toBeVisible();
  await device.setOffline(false);
  await expect(words(page, 'Every submitted sheet has been sent')).toBeVisible();
  await expectScores(show, theClass, [70]);
});

test('scratchings and new times arrive when the signal returns, and marks stay', async ({ page, context, baseURL }) => {
  const { show, theClass, entries, judge } = await readyToJudge(baseURL, { rides: 3 });
  await setUpTablet(page, judge);
  await context.setOffline(true);
  await expect(words(page, /^Offline$/)).toBeVisible();
  await openRide(page, 3);
  await sheetOn(page).mark(8);
  await button(page, 'Back').click();

  await show.organiser.patch(`/entries/${entries[0].id}`, { status: 'scratched' });
  const startList = new FormData();
  startList.set('file', new Blob([`Class,Rider,Horse,Time\n${theClass.name},Rider 2,Horse 2,9:07`]), 'times.csv');
  await show.organiser.post(`${show.path}/entries/import`, startList);
  await context.setOffline(false);
  await expect(rideRow(page, 1)).toContainText('Scratched');
  await expect(rideRow(page, 2)).toContainText('09:07');
  await expect(words(page, /times in AEST/)).toBeVisible();
  await expect(words(page, 'No. 2 Horse 2')).toBeVisible();
  await expect(rideRow(page, 3)).toContainText('Draft');

  await show.addRides(theClass, 1);
  await openJudgeHome(page);
  await button(page, 'Download again').click();
  await expect(words(page, '0 of 3 sheets submitted')).toBeVisible();
});

test('a refused sheet is kept with its reason, and Send now tries it again', async ({ page, baseURL }) => {
  const { show, theClass, judge } = await readyToJudge(baseURL);
  await setUpTablet(page, judge);
  await spoilSync(page);
  await judgeRide(page, 1, 6);
  await openJudgeHome(page);
  await expect(words(page, 'Refused: No. 1 Horse 1, Class 1')).toBeVisible();
  await expect(words(page, /Marks run from 0 to 10/)).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Send now').click();
  await expectScores(show, theClass, [60]);
});

test('a rider who is not on the tablet gets a spare sheet with no network', async ({ device, baseURL }) => {
  const { show, judge } = await readyToJudge(baseURL);
  let { page } = device;
  await setUpTablet(page, judge);
  await device.setOffline(true);

  await button(page, 'Spare sheet').click();
  await button(page, 'Open spare sheet').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Bridle number').fill('2');
  await button(page, 'Open spare sheet').click();
  await expect(sheetOn(page).horse).toHaveText(/Horse 2/);
  await button(page, 'Back').click();

  await rideSearch(page).fill('88');
  await button(page, 'Use a spare sheet').click();
  await expect(field(page, 'Bridle number')).toHaveValue('88');
  await button(page, 'Open spare sheet').click();
  await submitOpenSheet(page, 6.5);

  page = await device.restart(`/judge/${show.event.id}`);
  await expect(rideRow(page, 88)).toContainText(/Spare sheet.*65\.000%.*Waiting to send/);
  await device.setOffline(false);
  await expect(rideRow(page, 88)).toContainText('Flagged');
  expect(await show.flags()).toHaveLength(1);
});

test('someone with no events is told how to get one, and can practise offline', async ({ page, context, baseURL }) => {
  await page.setViewportSize(PHONE);
  await signIn(page, await register(baseURL), '/judge');
  await expect(words(page, 'No events to judge yet')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);
  await button(page, /^Practice sheet/).click();
  await sheetOn(page).mark(7, 8);
  await expect(sheetOn(page).percent).toContainText('75.000');
});

test('600 sheets are searched by bridle number, with only those in view drawn', async ({ page, context, baseURL }) => {
  const show = await createShow(baseURL);
  const classes = [await show.addClass({ capacity: 300 }), await show.addClass({ capacity: 300 })];
  for (const theClass of classes) await show.addRides(theClass, 300);
  await setUpTablet(page, await show.addJudge(classes));
  await context.setOffline(true);
  const rowsDrawn = () => page.getByTestId('bridle-number').count();
  await expect(page.getByTestId('bridle-number').first()).toBeVisible();
  expect(await rowsDrawn()).toBeLessThan(40);

  await button(page, 'Class: All classes').click();
  await page.getByRole('radio', { name: 'Class 2' }).click();
  await expect(words(page, 'No. 301 Horse 301')).toBeVisible();
  await openRide(page, 59);
  await expect(sheetOn(page).horse).toHaveText(/Horse 59$/);
  await sheetOn(page).mark(7);
  expect(await rowsDrawn()).toBeLessThan(40);
});
