import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { readyToJudge } from '../backend/test/support/show';
import { button, expectAccessible, signIn, submitSignIn, words } from './support/app';
import { emailTo, provedAccount } from './support/mailbox';
import { organiserOn, placings } from './support/organiser';

async function review(page, { show, theClass }) {
  await signIn(page, show.organiser, `/organise/${show.event.id}/results/${theClass.id}`);
  return organiserOn(page);
}

test('acceptance check 8: result publishing', async ({ page, browser, baseURL }) => {
  const account = await provedAccount(baseURL, { name: 'Mia Tran' });
  const rides = [{ rider: 'Mia Tran', horse: 'Biscuit', email: account.email }, { rider: 'Noah Webb' }];
  const ready = await readyToJudge(baseURL, { name: 'Novice', rides });
  const { theClass, tablet, entries } = ready;
  await tablet.sync(tablet.upload(entries[0], 6.5), tablet.upload(entries[1], 7));
  const expected = [/1st.*Noah Webb.*70\.000%/, /2nd.*Mia Tran.*65\.000%/];

  const rider = await (await browser.newContext()).newPage();
  await signIn(rider, account, `/results/${theClass.id}`);
  await expect(words(rider, 'Results are not published')).toBeVisible();
  await rider.goto('/');

  const organiser = await review(page, ready);
  await expect(placings(page)).toHaveText(expected);
  await button(page, 'Publish as final').click();
  await expect(words(page, 'Riders will be told by email and in the app.')).toBeVisible();
  await expectAccessible(page);
  await organiser.agree('Publish and tell riders');

  // Only a message over the socket raises this toast.
  await button(rider, 'See results').click();
  await expect(placings(rider)).toHaveText(expected);

  const fromEmail = await (await browser.newContext()).newPage();
  await fromEmail.goto((await emailTo(baseURL, account.email, /^Results: Novice/)).link);
  await submitSignIn(fromEmail, account);
  await expect(fromEmail).toHaveURL(`/entry/${entries[0].id}`);
  await expect(words(fromEmail, '2nd')).toBeVisible();

  await organiser.withdraw();
  await expect(words(rider, 'Results are not published')).toBeVisible();
  await emailTo(baseURL, account.email, /^Results withdrawn: Novice/);
  await organiser.publish();
  await expect(button(rider, 'See results')).toBeVisible();
  await expect(placings(rider)).toHaveText(expected);
  await Promise.all([rider, fromEmail].map((each) => each.context().close()));
});

test("a panel's sheets arrive live, with disagreements pointed out, and go out provisionally", async ({
  page,
  baseURL,
}) => {
  const { show, theClass, tablet, entries } = await readyToJudge(baseURL, { name: 'Medium' });
  const atE = await (await show.addJudge([theClass], { position: 'E' })).newTablet();
  await signIn(page, show.organiser, `/organise/${show.event.id}/results`);
  const organiser = organiserOn(page);
  await expect(words(page, '0 sheets in, 4 missing')).toBeVisible();
  await tablet.sync(tablet.upload(entries[0], 7, { errors: 1 }), tablet.upload(entries[1], 6));
  await atE.sync(atE.upload(entries[0], 6));
  await expect(words(page, '3 sheets in, 1 missing')).toBeVisible();
  await expectAccessible(page);

  await organiser.openResults('Medium');
  await expect(placings(page).first()).toHaveText(/66\.000%.*56\.000%.*61\.000%.*E disagrees with C.*over 5% apart/);
  await expect(button(page, 'Publish as final')).toBeHidden();
  await organiser.publish('Publish as provisional');
  expect((await show.results(theClass)).publication.provisional).toBe(true);

  await atE.sync(atE.upload(entries[1], 6.5));
  await expect(words(page, 'Changed since published')).toBeVisible();
  await expectAccessible(page);
  await organiser.publish();
  await button(page, 'Back').click();
  await expect(button(page, /^Medium.*4 sheets in, none missing.*Published/)).toBeVisible();
});

test('a sheet that arrives during the question is not published unseen', async ({ page, baseURL }) => {
  const ready = await readyToJudge(baseURL);
  const { show, theClass, tablet, entries } = ready;
  await tablet.sync(tablet.upload(entries[0], 6));
  const organiser = await review(page, ready);
  await button(page, 'Publish as provisional').click();
  await tablet.sync(tablet.upload(entries[1], 8));
  await expect(words(page, '80.000%')).toBeVisible();
  await organiser.agree('Publish and tell riders');
  await expect(words(page, 'The results changed while you were looking at them.')).toBeVisible();
  expect((await show.results(theClass)).publication).toBeNull();
});

test('flagged versions are compared, then declined or accepted and published again', async ({ page, baseURL }) => {
  const ready = await readyToJudge(baseURL);
  const { show, theClass, judge, tablet, entries } = ready;
  await tablet.sync(tablet.upload(entries[0], 7), tablet.upload(entries[1], 6));
  await show.publish(theClass);
  const spare = await judge.newTablet();
  await spare.sync(spare.upload(entries[0], [7, 7, 4.5, 7, 7]), spare.upload(entries[1], 9));
  const organiser = await review(page, ready);

  await button(page, /^Rider 2 on Horse 2, from C/).click();
  await button(page, 'Decline').click();
  await organiser.agree('Decline sheet');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, /^Rider 1 on Horse 1, from C/).click();
  const rows = page.getByRole('table').getByRole('row');
  await expect(rows).toHaveText([/1 difference.*Counts now.*Flagged/, /70\.000%.*65\.000%/, /Movement 3Differs74\.5/]);
  await page.getByRole('checkbox', { name: 'Show the whole sheet' }).click();
  await expect(rows.filter({ hasText: 'Movement' })).toHaveCount(5);
  await expectAccessible(page);
  await button(page, 'Accept flagged sheet').click();
  await organiser.agree('Accept sheet');

  await expect(placings(page)).toHaveText([/Rider 1.*65\.000%/, /Rider 2.*60\.000%/]);
  await expect(words(page, 'Changed since published')).toBeVisible();
  await organiser.publish('Publish again');
  const { rows: published } = await show.organiser.get(`/classes/${theClass.id}/results?published=true`);
  expect(published.map(({ percent }) => percent)).toEqual([65, 60]);
});

test('a spare sheet counts for the ride that the organiser chooses', async ({ page, baseURL }) => {
  const ready = await readyToJudge(baseURL);
  const { theClass, tablet, entries } = ready;
  const spare = { classId: theClass.id, testId: theClass.testId, position: 'C', bridleNo: 77 };
  await tablet.sync(tablet.upload(entries[0], 7.5, { id: `spare-${randomUUID()}`, spare, ride: undefined }));
  const organiser = await review(page, ready);

  await button(page, /^Spare sheet for No. 77/).click();
  await expect(button(page, 'Accept flagged sheet')).toBeDisabled();
  await organiser.select('Whose ride was this?', 'Rider 2');
  await button(page, 'Accept flagged sheet').click();
  await expect(words(page, 'It counts for Rider 2 on Horse 2.')).toBeVisible();
  await organiser.agree('Accept sheet');
  await expect(placings(page).first()).toHaveText(/1st.*Rider 2.*75\.000%/);
});
