import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { judgedPanel, pagesOf } from '../backend/test/support/papers';
import { button, expectAccessible, PHONE, signIn, words } from './support/app';
import { provedAccount } from './support/mailbox';

async function save(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('a rider reads their published sheet and saves its PDF, and another rider cannot', async ({
  page,
  browser,
  baseURL,
}) => {
  const rider = await provedAccount(baseURL);
  const { show, theClass, entries, publish } = await judgedPanel(baseURL, rider.email);
  await publish();
  await page.setViewportSize(PHONE);
  await signIn(page, rider, `/entry/${entries[0].id}`);
  await button(page, 'See your score sheet').click();

  const working = page.getByRole('group', { name: 'Working' });
  await expect(page.getByTestId('marked-1')).toHaveText(/figure 1.*Straight entry.*8/);
  await expect(page.getByTestId('marked-2')).toContainText('Error of course');
  await expect(working).toHaveText(/188 of 290.*64\.328%/);
  await expect(page.getByRole('img', { name: 'Signature' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Judge at E' }).click();
  await expect(working).toHaveText(/201 of 290.*68\.810%/);
  await expect(words(page, /given at C apply/)).toBeVisible();

  await button(page, 'Open PDF').click();
  await expect(words(page, /Page 1 of \d/).first()).toBeVisible();
  const { name, bytes } = await save(page, 'Save to device');
  expect(name).toBe('Score sheet, Tāwhiri Moonrise, Novice 2A.pdf');
  expect((await pagesOf(bytes))[0]).toMatch(/Thảo Nguyễn.*Straight entry/);

  const other = await (await browser.newContext()).newPage();
  await signIn(other, await provedAccount(baseURL), `/entry/${entries[0].id}/sheet`);
  await expect(words(other, 'No score sheet to show')).toBeVisible();

  await page.goBack();
  await expect(working).toBeVisible();
  await show.publish(theClass, { published: false });
  await expect(words(page, 'No score sheet to show')).toBeVisible();
  await expect(button(page, 'Open PDF')).toBeHidden();
});

test('the organiser saves results and sheets for the event and for a class', async ({ page, baseURL }) => {
  const { show, theClass, publish } = await judgedPanel(baseURL);
  await signIn(page, show.organiser, `/organise/${show.event.id}/results`);
  const csv = await save(page, 'Save results as CSV');
  expect(csv.name).toBe('Bellbird Winter Dressage results.csv');
  expect(csv.bytes.toString()).toContain('Thảo Nguyễn,Tāwhiri Moonrise,66.569');
  expect((await save(page, 'Save results as Excel')).name).toBe('Bellbird Winter Dressage results.xlsx');
  expect((await pagesOf((await save(page, 'Save blank sheets as PDF')).bytes))[0]).toContain('Judging sheet');
  await expectAccessible(page);

  await page.goto(`/organise/${show.event.id}/results/${theClass.id}`);
  await button(page, 'Save score sheets as PDF').click();
  await expect(words(page, 'Score sheets are ready once results are published.')).toBeVisible();
  await publish();
  expect((await save(page, 'Save score sheets as PDF')).name).toBe('Novice 2A score sheets.pdf');
  expect((await pagesOf((await save(page, 'Save results as PDF')).bytes))[0]).toContain('PROVISIONAL');
});
