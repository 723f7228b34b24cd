import { expect, test } from '@playwright/test';
import { newEmail, register } from '../backend/test/support/client';
import { createClub, createShow, SHOW_DAY } from '../backend/test/support/show';
import { button, expectAccessible, field, heading, PHONE, signIn, words } from './support/app';
import { emailTo } from './support/mailbox';
import { organiserOn } from './support/organiser';

async function manage(page, show, part = '') {
  await signIn(page, show.organiser, `/organise/${show.event.id}${part}`);
  return organiserOn(page);
}

test('a newcomer creates a club and an event, and moves it through its statuses', async ({ page, baseURL }) => {
  const account = await register(baseURL);
  const organiser = organiserOn(page);
  await signIn(page, account, '/organise');
  await button(page, 'Create your club').click();
  await expect(button(page, 'Time zone: Perth')).toBeVisible();
  await button(page, 'Close').click();
  await organiser.createClub({ name: 'Silver City Dressage' });
  await expect(words(page, 'No events yet')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'New event').click();
  await page.getByRole('radio', { name: 'QLD' }).click();
  await expect(button(page, 'Time zone: Brisbane')).toBeVisible();
  await organiser.select('Time zone', 'Broken Hill');
  await page.getByRole('radio', { name: 'NSW' }).click();
  await expect(button(page, 'Time zone: Broken Hill')).toBeVisible();
  await button(page, 'Create event').click();
  await expect(words(page, 'Enter a venue.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await organiser.agree('Discard');

  const id = await organiser.createEvent({ name: 'Outback Classic', day: SHOW_DAY, zone: 'Broken Hill' });
  await expect(button(page, /^Add a dressage test.*Next/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit event').click();
  await field(page, 'Venue').fill('Memorial Oval');
  await organiser.save('Save event');

  for (const move of ['Open entries', 'Close entries', 'Start the event', 'Mark completed']) {
    await button(page, move).click();
    await organiser.agree(move);
  }
  await expect(button(page, 'Set back to running')).toBeVisible();
  expect(await account.get(`/events/${id}`)).toMatchObject({
    venue: 'Memorial Oval',
    state: 'NSW',
    timezone: 'Australia/Broken_Hill',
    startDate: SHOW_DAY,
    endDate: SHOW_DAY,
    status: 'completed',
  });
});

test('the chosen club is remembered, and the event of another club is refused', async ({ page, baseURL }) => {
  const show = await createShow(baseURL);
  await createClub(baseURL, { name: 'Wattle Pony Club', organiser: show.organiser });
  await signIn(page, show.organiser, '/organise');
  await organiserOn(page).select('Club', 'Wattle');
  await page.reload();
  await expect(button(page, 'Club: Wattle Pony Club')).toBeVisible();
  await expect(words(page, 'No events yet')).toBeVisible();
  await organiserOn(page).select('Club', 'Bellbird');
  await expect(button(page, /^Bellbird Winter Dressage/)).toBeVisible();

  const other = await createShow(baseURL);
  await other.setStatus('open');
  await page.goto(`/organise/${other.event.id}/judges`);
  await expect(words(page, 'This is not one of your events')).toBeVisible();
});

test("classes are typed in dollars and the venue's time, each starting from the last", async ({ page, baseURL }) => {
  const show = await createShow(baseURL);
  await show.organiser.patch(show.path, { startDate: '2027-10-03', endDate: '2027-10-03' });
  await show.addTest({ name: 'Preliminary 1A' });
  await show.addTest({ name: 'Novice 2A' });
  const organiser = await manage(page, show, '/classes');

  await button(page, 'Add class').click();
  await organiser.fillClass({ test: 'Preliminary 1A', time: '2:30 am', fee: '$47.5' });
  await button(page, 'Save class').click();
  await expect(words(page, 'Daylight saving skips 02:30 on Sun 3 Oct 2027')).toBeVisible();
  await expectAccessible(page);
  await organiser.fillClass({ time: '9.30am' });
  await button(page, 'Save, add another').click();
  await expect(field(page, 'First ride')).toHaveValue('10:30');
  await expect(field(page, 'Class name')).toHaveValue('');
  await button(page, 'Save class').click();
  await expect(words(page, 'Choose a test.')).toBeVisible();
  await organiser.fillClass({ test: 'Novice 2A' });
  await organiser.select('When rides tie', 'Share the place');
  await organiser.save('Save class');

  await expect(words(page, 'Arena 1 · Sun 3 Oct, 09:30 AEDT')).toBeVisible();
  await expect(button(page, 'Continue: Import the start list')).toBeVisible();
  await expectAccessible(page);
  const closesAt = '2027-10-02T07:00:00.000Z';
  expect((await show.organiser.get(show.path)).classes).toMatchObject([
    { name: 'Preliminary 1A', feeCents: 4750, startTime: '2027-10-02T22:30:00.000Z', closesAt },
    {
      name: 'Novice 2A',
      testName: 'Novice 2A',
      feeCents: 4750,
      startTime: '2027-10-02T23:30:00.000Z',
      tieBreak: 'none',
    },
  ]);

  await button(page, 'Edit Novice 2A').click();
  await organiser.fillClass({ name: 'Preliminary 1A' });
  await button(page, 'Save class').click();
  await expect(words(page, 'This event already has a class with that name.')).toBeVisible();
  await organiser.fillClass({ name: 'Open Novice', fee: '0' });
  await organiser.save('Save class');
  await expect(words(page, /^Free$/)).toBeVisible();
  await button(page, 'Edit Open Novice').click();
  await button(page, 'Delete').click();
  await organiser.agree('Delete class');
  await expect(heading(page, '1 class')).toBeVisible();
});

for (const [size, viewport] of Object.entries({ tablet: { width: 1180, height: 820 }, phone: PHONE })) {
  test(`the start list is searched, filtered and scratched on a ${size}`, async ({ page, baseURL }) => {
    const show = await createShow(baseURL);
    await show.addRides(await show.addClass({ name: 'Preliminary' }), 300);
    const [zoe] = await show.addRides(await show.addClass({ name: 'Novice' }), [
      { rider: 'Zoë O’Hara', horse: 'Biscuit' },
      {},
    ]);
    const saved = async () => (await show.entries()).find(({ id }) => id === zoe.id);
    await page.setViewportSize(viewport);
    const organiser = await manage(page, show, '/start-list');
    await expect(heading(page, 'All rides')).toBeVisible();
    await expectAccessible(page);
    expect(await button(page, /Horse \d/).count()).toBeLessThan(100);

    await organiser.select('Class', 'Novice');
    await expect(heading(page, '2 of 302 shown')).toBeVisible();
    await field(page, 'Search rides').pressSequentially("zoe o'h");
    await expect(heading(page, '1 of 302 shown')).toBeVisible();

    await button(page, /Biscuit/).click();
    await page.getByRole('switch', { name: 'Non-competitive' }).click();
    await expect(page.getByRole('switch', { name: 'Non-competitive' })).toBeChecked();
    await expectAccessible(page);
    await organiser.save('Scratch');
    expect(await saved()).toMatchObject({ status: 'scratched', nonCompetitive: true });
    await button(page, /Biscuit.*Scratched/).click();
    await organiser.save('Reinstate');
    expect((await saved()).status).toBe('confirmed');
  });
}

test('judges are assigned by arena or class, invited, and given a code that works', async ({ page, baseURL }) => {
  const show = await createShow(baseURL);
  const first = await show.addClass({ name: 'Preliminary' });
  const second = await show.addClass({ name: 'Novice' });
  const third = await show.addClass({ name: 'Medium', arena: 'Arena 2' });
  const email = newEmail();
  const organiser = await manage(page, show);

  await organiser.addJudge({ name: 'Ada Marsh', email, judges: ['All of Arena 1'] });
  await expect(page).toHaveURL(/\/judges$/);
  await expect(page.getByRole('status').filter({ hasText: '1 class with no judge' })).toContainText('Medium');
  await organiser.addJudge({ name: 'Ben Ito', judges: ['Novice', 'Medium'] });
  await expect(words(page, 'with no judge')).toBeHidden();
  await expectAccessible(page);
  const [ada, ben] = (await show.organiser.get(`${show.path}/judges`)).items;
  const seats = ({ assignments }) =>
    Object.fromEntries(assignments.map(({ classId, position }) => [classId, position]));
  expect(seats(ada)).toEqual({ [first.id]: 'C', [second.id]: 'C' });
  expect(seats(ben)).toEqual({ [second.id]: 'E', [third.id]: 'C' });
  expect((await emailTo(baseURL, email, /Judging at/)).link).toContain('/judge');

  await button(page, 'Edit Ben Ito').click();
  await organiser.select('Position in Novice', 'At C');
  await button(page, 'Save judge').click();
  await expect(words(page, 'Ada Marsh already judges Novice at C.')).toBeVisible();
  await expectAccessible(page);
  await organiser.select('Position in Novice', 'At B');
  await organiser.save('Save judge');
  await expect(words(page, 'Novice at B')).toBeVisible();

  const code = await organiser.tabletCode('Ada Marsh');
  expect((await show.organiser.post('/auth/tablet', { code })).judge.name).toBe('Ada Marsh');
  await expect(words(page, '1 tablet signed in')).toBeVisible();
  await button(page, 'Tablet code for Ben Ito').click();
  await expect(words(page, /Enter a tablet code/)).toBeVisible();
  await expectAccessible(page);
  await organiser.save('Done');

  await button(page, 'Edit Ben Ito').click();
  await button(page, 'Remove').click();
  await organiser.agree('Remove judge');
  await expect(words(page, '1 class with no judge')).toBeVisible();
});

test('a class typed while the signal drops is kept, and saved once it returns', async ({ page, context, baseURL }) => {
  const show = await createShow(baseURL);
  await show.addClass({ name: 'Novice' });
  await manage(page, show, '/classes');
  await button(page, 'Edit Novice').click();
  await field(page, 'Arena').fill('Indoor');
  await context.setOffline(true);
  await expect(button(page, 'Save class')).toBeDisabled();
  await expect(words(page, 'You can save this when you are back online.')).toBeVisible();

  await context.setOffline(false);
  await organiserOn(page).save('Save class');
  await expect(words(page, /^Indoor · /)).toBeVisible();
});
