import { expect } from '@playwright/test';
import { newEmail } from '../backend/test/support/client';
import { SHOW_DAY } from '../backend/test/support/show';
import { button, expectSignedIn, field, heading, signIn, signInTablet, words } from './support/app';
import { test } from './support/device';
import { chooseFile } from './support/files';
import { emailTo, provedAccount } from './support/mailbox';
import { organiserOn, placings } from './support/organiser';
import { sheetOn } from './support/sheet';
import { downloadEvent, openRide, openRunningOrder } from './support/tablet';

const PASTED_TEST = `Club Novice
1. A Enter, X halt
2. B Circle right 20 m
3. HXF Free walk x2
4. A Centre line, G halt
Collectives
Harmony x2
Total 70`;

test('a show is judged offline, from start list to published results', async ({ page, device, browser, baseURL }) => {
  test.slow();
  const organiser = organiserOn(page);
  const rider = await provedAccount(baseURL, { name: 'Zoë Hart' });
  const importedEmail = newEmail();
  const newPage = async () => (await browser.newContext()).newPage();

  await test.step('the organiser registers, and makes a club, a test, an event and a class', async () => {
    await page.goto('/organise');
    await button(page, 'Create an account').click();
    await field(page, 'Name').fill('Olive Marsh');
    await field(page, 'Email').fill(newEmail());
    await field(page, 'Password').fill('saddle soap 42');
    await button(page, 'Create account').click();
    await organiser.createClub({ name: 'Storyvale Dressage Club' });

    await page.getByRole('navigation').getByText('Tests', { exact: true }).click();
    await button(page, 'New test').click();
    await button(page, 'Paste').click();
    await field(page, "The test's text").fill(PASTED_TEST);
    await button(page, 'Read the test').click();
    await expect(words(page, 'Matches the print')).toBeVisible();
    await page.getByRole('radio', { name: /Equestrian Australia national/ }).click();
    await button(page, 'Save test').click();
    await expect(heading(page, '1 test')).toBeVisible();

    await page.getByRole('navigation').getByText('Events', { exact: true }).click();
    await organiser.createEvent({ name: 'Storyvale Winter Day', day: SHOW_DAY });
    await organiser.addClass({ test: 'Club Novice', name: 'Novice', time: '9:00' });
  });

  await test.step('they import the start list that they already have', async () => {
    await organiser.open('Start list');
    await button(page, /^Import/).click();
    const startList = [
      'Winter Day draw;;;;;',
      'TIME;No.;Rider;Horse;Class;Email',
      `9.00am;11;Zoë Hart;Rosé;novice;${rider.email}`,
      `9:08;12;Tom Ash;Gumnut;Novice;${importedEmail}`,
    ];
    await chooseFile(page, 'Choose a file', startList.join('\r\n'));
    await button(page, 'Import 2 rides').click();
    await expect(words(page, 'Start list imported: 2 new')).toBeVisible();
  });

  await test.step('two tablets take a code each and download the event', async () => {
    await organiser.addJudge({ name: 'Joan Pike', judges: ['Novice'] });
    await signInTablet(device.page, await organiser.tabletCode('Joan Pike'));
    await downloadEvent(device.page);
  });
  const secondTablet = await newPage();
  await signInTablet(secondTablet, await organiser.tabletCode('Joan Pike'));
  await downloadEvent(secondTablet);
  await secondTablet.context().setOffline(true);

  await test.step('the judge scores with no network, through a restart in the middle of a sheet', async () => {
    await device.setOffline(true);
    await openRunningOrder(await device.restart());
    await openRide(device.page, 11);
    let sheet = sheetOn(device.page);
    await sheet.mark(7, 6.5);
    await sheet.error();
    await sheet.commentField(2).fill('Falling in');
    await sheet.expectSaved();

    await openRunningOrder(await device.restart());
    await openRide(device.page, 11);
    sheet = sheetOn(device.page);
    await sheet.expectMarks([7, 6.5, null, null, null]);
    await expect(sheet.row(2)).toContainText('Falling in');
    await sheet.mark(8, 7, 7.5);
    await sheet.fault();
    // 51.5 less 2 points is 70.714% of 70, less 0.5% for the fault.
    await expect(sheet.total).toContainText('49.5');
    await expect(sheet.percent).toContainText('70.214%');
    await sheet.submit();

    await expect(sheet.horse).toHaveText(/Gumnut/);
    await sheet.mark(6, 6, 6, 6, 6);
    await sheet.submit();
    await sheet.expectSaved();
  });

  await test.step('the sheets send themselves once there is signal', async () => {
    await organiser.openResults('Novice');
    await expect(words(page, '70.214%')).toHaveCount(0);
    await device.setOffline(false);
    await expect(placings(page)).toHaveText([/1st.*Zoë Hart.*70\.214%/, /2nd.*Tom Ash.*60\.000%/], { timeout: 70_000 });
  });

  await test.step("the second tablet's different sheet is flagged, and overwrites nothing", async () => {
    await openRunningOrder(secondTablet);
    await openRide(secondTablet, 12);
    await sheetOn(secondTablet).mark(9, 9, 9, 9, 9);
    await sheetOn(secondTablet).submit();
    await secondTablet.context().setOffline(false);
    const flag = button(page, /^Tom Ash on Gumnut, from C/);
    await expect(flag).toBeVisible({ timeout: 70_000 });
    await expect(placings(page).last()).toHaveText(/2nd.*Tom Ash.*60\.000%/);
    await expect(button(page, 'Publish as final')).toBeHidden();
    await flag.click();
    await button(page, 'Decline').click();
    await organiser.agree('Decline sheet');
  });

  await test.step('publishing reaches one rider by push and another by email', async () => {
    const inApp = await newPage();
    await signIn(inApp, rider);
    await expect(words(inApp, 'No entries yet')).toBeVisible();
    await organiser.publish();
    await button(inApp, 'See results').click();
    await expect(placings(inApp).first()).toHaveText(/1st.*Zoë Hart.*70\.214%/);

    const byEmail = await newPage();
    await byEmail.goto((await emailTo(baseURL, importedEmail, /^Results: Novice/)).link);
    await button(byEmail, 'Email me a link').click();
    await field(byEmail, 'Email').fill(importedEmail);
    await button(byEmail, 'Send the email').click();
    await field(byEmail, 'Code').fill((await emailTo(baseURL, importedEmail, /^Sign in/)).code);
    await button(byEmail, 'Continue').click();
    await expectSignedIn(byEmail);
    await expect(words(byEmail, '2nd')).toBeVisible();
    await Promise.all([inApp, byEmail, secondTablet].map((each) => each.context().close()));
  });
});
