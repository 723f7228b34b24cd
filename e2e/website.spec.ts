import { expect, test } from '@playwright/test';
import { register } from '../backend/test/support/client';
import { createClub } from '../backend/test/support/show';
import { createSite, picture } from '../backend/test/support/site';
import { button, expectAccessible, field, heading, PHONE, signIn, words } from './support/app';
import { addPage, link, openTab, pdfOf, previewIn, publish, siteIn } from './support/clubSite';
import { chooseFile } from './support/files';
import { provedAccount } from './support/mailbox';

async function choosePhoto(page, buttonName) {
  await chooseFile(page, buttonName, await picture(1600, 900).jpeg().toBuffer(), 'arena.jpg', 'image/jpeg');
}

async function signedInPage(browser, account, path, options = {}) {
  const page = await (await browser.newContext(options)).newPage();
  await signIn(page, account, path);
  return page;
}

test('an admin builds a site, and a member, a non-member and a stranger each see their share', async ({
  page,
  browser,
  baseURL,
}) => {
  test.slow();
  const { organiser, club } = await createClub(baseURL, { name: 'Kurrajong Pony Club' });
  await signIn(page, organiser, '/site');

  await test.step('design', async () => {
    await field(page, 'Tagline').fill('Muddy boots since 1962');
    await expect(previewIn(page).getByText('Muddy boots since 1962').first()).toBeVisible();
    await page.getByRole('radio', { name: 'Burgundy' }).click();
    await page.getByRole('radio', { name: /^Bold/ }).click();
    await field(page, 'Main colour').fill('1B2F5B');
    await expect.poll(() => previewIn(page).locator('style').textContent()).toContain('#1b2f5b');
    await choosePhoto(page, 'Choose banner');
    await expect(button(page, 'Change banner')).toBeVisible();
    await expectAccessible(page);

    await openTab(page, 'Contacts');
    await button(page, 'Add a contact').click();
    await field(page, 'Name').fill('Ida Thorne');
    await button(page, 'Done').click();
    await button(page, 'Add a sponsor').click();
    await field(page, 'Name').fill('Bellbird Stockfeed');
    await button(page, 'Done').click();
    await publish(page, 'Publish changes');
  });

  await test.step('pages and news', async () => {
    await openTab(page, 'Pages');
    await button(page, 'New page').click();
    await field(page, 'Title').fill('Rally days');
    await field(page, 'Text').pressSequentially('Bring a helmet');
    await button(page, 'Bold').click();
    await page.keyboard.press('End');
    await page.keyboard.type('\nHay');
    await button(page, 'Bulleted list').click();
    await page.keyboard.type('\nWater', { delay: 30 });
    await expect(field(page, 'Text')).toHaveValue('Bring a **helmet**\n\n- Hay\n- Water');
    await expect(previewIn(page).locator('.prose strong')).toHaveText('helmet');
    await expectAccessible(page);
    await publish(page);
    await button(page, 'Back').click();

    await button(page, 'New page').click();
    await field(page, 'Title').fill('Gate code');
    await field(page, 'Text').fill('The code is 4417.');
    await page.getByRole('switch', { name: 'Members only' }).click();
    await publish(page);
    await button(page, 'Back').click();
    await button(page, 'Move Gate code up').click();
    await expect(button(page, 'Move Gate code down')).toBeEnabled();

    await openTab(page, 'News');
    await button(page, 'New post').click();
    await field(page, 'Title').fill('New arena');
    await choosePhoto(page, 'Insert a picture');
    await field(page, 'What does it show?').fill('Fresh sand');
    await button(page, 'Insert').click();
    await expect(previewIn(page).getByAltText('Fresh sand')).not.toHaveJSProperty('naturalWidth', 0);
    await publish(page);
    await button(page, 'Back').click();

    await openTab(page, 'Documents');
    await chooseFile(page, 'Add a PDF', await pdfOf(['Minutes']), 'Minutes.pdf');
    await page.getByRole('switch', { name: 'Members only' }).click();
    await button(page, 'Add to the site').click();
    await expect(button(page, 'Edit Minutes')).toBeVisible();
  });

  const rider = await register(baseURL, { name: 'Marlowe Quennell' });
  const phone = await signedInPage(browser, rider, '/clubs');
  const site = siteIn(phone);

  await test.step('a non-member', async () => {
    await phone.getByLabel('Search clubs').fill('Kurrajong');
    await button(phone, /Kurrajong Pony Club/)
      .last()
      .click();
    await expect(words(site, /Marlowe/).first()).toBeVisible();
    await expect(phone.getByTestId('site-header')).toHaveCSS('background-color', 'rgb(27, 47, 91)');
    await expect(words(site, 'New arena')).toBeVisible();
    await expect(words(site, 'Gate code')).toBeHidden();
    await expectAccessible(phone);
    await button(phone, 'Join this club').click();
    await button(phone, 'Ask to join').click();
    await expect(words(phone, /has your request/)).toBeVisible();
  });

  await test.step('a member', async () => {
    await page.goto(`/site/${club.id}/members`);
    await expect(button(page, 'Approve Marlowe Quennell')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Approve Marlowe Quennell').click();
    await expect(heading(page, 'Members (1)')).toBeVisible();

    await phone.goto('/');
    await button(phone, /Kurrajong Pony Club/).click();
    await expect(site.getByRole('navigation').first()).toContainText(/Gate code.*Rally days/);
    await link(site, 'Gate code').click();
    await expect(words(site, 'The code is 4417.')).toBeVisible();
    await link(site, 'Documents').click();
    await expect(link(site, 'Minutes')).toBeVisible();
  });

  await test.step('a stranger', async () => {
    const stranger = await (await browser.newContext({ viewport: PHONE })).newPage();
    await stranger.goto(`/club/${club.slug}`);
    await expect(words(stranger, 'Muddy boots since 1962').first()).toBeVisible();
    await expect(words(stranger, 'Bellbird Stockfeed')).toBeVisible();
    await stranger.goto(`/club/${club.slug}/contact`);
    await expect(words(stranger, 'Ida Thorne').first()).toBeVisible();
    await stranger.goto(`/club/${club.slug}/documents`);
    expect(await stranger.content()).not.toMatch(/Gate code|Minutes/);
  });
});

test('two editors keep both texts until one is chosen, and an editor sees no members', async ({
  page,
  browser,
  baseURL,
}) => {
  const site = await createSite(baseURL);
  const post = await addPage(site, 'Fees');
  const editor = await provedAccount(baseURL, { name: 'Edie Editor' });
  await signIn(page, site.admin, `/site/${site.club.id}/members`);
  await button(page, 'Invite an editor').click();
  await field(page, 'Email').fill(editor.email);
  await button(page, 'Invite').click();
  await expect(words(page, 'Can edit the site')).toBeVisible();

  const other = await signedInPage(browser, editor, `/site/${site.club.id}/pages`, { viewport: PHONE });
  await button(other, /^Fees/).waitFor();
  await expect(other.getByRole('tab', { name: 'Members' })).toBeHidden();
  await button(other, /^Fees/).click();
  await field(other, 'Text').waitFor();
  await other.context().setOffline(true);
  await field(other, 'Text').fill('Juniors ride free.');

  await page.goto(`/site-post/${post.id}`);
  await field(page, 'Text').fill('Adults pay $90.');
  await expect(words(page, 'All changes saved')).toBeVisible();

  await other.context().setOffline(false);
  await button(other, 'Compare').click();
  await expect(other.getByRole('dialog')).toContainText(/Juniors ride free\..*Adults pay \$90\./);
  await expectAccessible(other);
  const savedBody = async () => (await editor.get(`/site-posts/${post.id}`)).draft.body;
  expect(await savedBody()).toBe('Adults pay $90.');

  await other.getByRole('radio', { name: 'Your version' }).click();
  await button(other, 'Keep what I chose').click();
  await expect.poll(savedBody).toBe('Juniors ride free.');
});

test('typed text outlasts a failed save, leaving and a reload, and an earlier version comes back', async ({
  page,
  baseURL,
}) => {
  const site = await createSite(baseURL);
  const post = await addPage(site, 'Fees');
  const saved = () => site.admin.get(`/site-posts/${post.id}`);
  await signIn(page, site.admin, `/site/${site.club.id}/design`);
  await field(page, 'Welcome').fill('Not published yet');
  await openTab(page, 'Pages');
  await button(page, /^Fees/).click();

  await page.route('**/api/site-posts/*', (route) =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 500, json: { code: 'fault', message: 'A fault.' } })
      : route.continue(),
  );
  await field(page, 'Text').fill('Typed in the paddock.');
  await expect(words(page, 'Your changes are here, but not saved to the site')).toBeVisible();
  await button(page, 'Back').click();
  await expect(words(page, 'Unsent changes')).toBeVisible();

  await page.unrouteAll();
  await page.goto('/site');
  await expect(field(page, 'Welcome')).toHaveValue('Not published yet');
  await expect.poll(async () => (await saved()).draft.body).toBe('Typed in the paddock.');

  await page.goto(`/site-post/${post.id}`);
  await publish(page);
  await button(page, 'Earlier versions').click();
  await expect(button(page, 'Restore')).toHaveCount(2);
  await button(page, 'Restore').last().click();
  await expect(field(page, 'Text')).toHaveValue('All about Fees.');
  await button(page, 'Unpublish').click();
  await expect.poll(async () => (await saved()).status).toBe('draft');
});

test('a wrong file or colour is refused in words, and changes nothing', async ({ page, baseURL }) => {
  await signIn(page, (await createSite(baseURL)).admin, '/site');
  await chooseFile(page, 'Choose logo', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'logo.svg', 'image/svg+xml');
  await expect(page.getByRole('alert')).toContainText('PNG');
  await chooseFile(page, 'Choose banner', Buffer.alloc(16 * 1024 * 1024), 'huge.jpg', 'image/jpeg');
  await expect(page.getByRole('alert')).toContainText('up to 15 MB');
  await field(page, 'Main colour').fill('red; background: url(x)');
  await field(page, 'Main colour').blur();
  await expect(words(page, /Enter a colour such as/)).toBeVisible();
  await expect(button(page, 'Publish changes')).toBeDisabled();
});
