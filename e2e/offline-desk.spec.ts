import { expect } from '@playwright/test';
import { createShow, readyToJudge } from '../backend/test/support/show';
import { button, expectAccessible, field, heading, PHONE, words } from './support/app';
import { test } from './support/device';
import { chooseFile, fitCamera, photographCodes, placings, scanPicture, setUpDesk } from './support/offlineDesk';
import { sheetOn } from './support/sheet';
import { judgeRide, openJudgeHome, openRide, setUpTablet } from './support/tablet';

const ORDERS = ['desk C E', 'desk E C', 'C desk E', 'C E desk', 'E desk C', 'E C desk'].map((each) => each.split(' '));

async function judgeWithComment(page, bridleNo, marks) {
  await openRide(page, bridleNo);
  const sheet = sheetOn(page);
  await sheet.mark(...marks);
  await sheet.choose(1);
  await sheet.commentField(1).fill('Straight and active');
  await sheet.submit();
  await sheet.expectSaved();
  await button(page, 'Back').click();
}

// Each class is judged, scanned and collated with all three devices offline, and then they reconnect in its order.
test('two judges and the desk reach placings with no signal, and the server agrees in every order', async ({
  browser,
  baseURL,
  page: desk,
}) => {
  test.slow();
  const show = await createShow(baseURL);
  const classes = [];
  for (const order of ORDERS) {
    const theClass = await show.addClass({ name: `Novice ${order.join(' then ')}` });
    classes.push({ ...theClass, order, rides: await show.addRides(theClass, 2) });
  }
  const devices = { desk, C: await browser.newPage(), E: await browser.newPage() };
  for (const position of ['C', 'E']) await setUpTablet(devices[position], await show.addJudge(classes, { position }));
  await setUpDesk(desk, show);
  const holdUp = await fitCamera(desk);

  for (const { order, rides, ...theClass } of classes) {
    await Promise.all(Object.values(devices).map((page) => page.context().setOffline(true)));
    const [first, second] = rides.map(({ bridleNo }) => bridleNo);
    const [[fromC], [fromE]] = await Promise.all(
      Object.entries({ C: [7, 6.5], E: [6, 7.5] }).map(async ([position, [one, other]]) => {
        await judgeWithComment(devices[position], first, [one, 7, 7, 7, 7]);
        await judgeRide(devices[position], second, other);
        return photographCodes(devices[position]);
      }),
    );

    await button(desk, new RegExp(`^${theClass.name}`)).click();
    await button(desk, 'Scan marks').click();
    await holdUp(fromC);
    const dialog = desk.getByRole('dialog');
    await expect(dialog).toContainText(`${theClass.name}: 2 of 4 sheets in. Missing from E: No. ${first}, ${second}.`);
    await scanPicture(desk, fromE);
    await expect(dialog).toContainText('4 of 4 sheets in. None missing.');
    await button(desk, 'Done').click();
    await expect(placings(desk)).toHaveText([
      new RegExp(`1st.*Rider ${second}.*65.000%.*75.000%.*70.000%`),
      new RegExp(`2nd.*Rider ${first}.*70.000%.*68.000%.*69.000%`),
    ]);
    await button(desk, 'Back').click();
    expect((await show.results(theClass)).review.missingSheets).toBe(4);

    for (const name of order) {
      const synced = devices[name].waitForResponse(/\/sheets\/sync$/, { timeout: 45_000 });
      await devices[name].context().setOffline(false);
      await synced;
    }
    const received = async () => {
      const { sheets } = await show.organiser.get(`${show.path}/sheets`);
      const places = (await show.results(theClass)).rows.map(({ place, bridleNo, percent }) => [
        place,
        bridleNo,
        percent,
      ]);
      const comments = sheets
        .filter(({ bridleNo }) => bridleNo === first)
        .map((each) => each.content?.marks[0].comment);
      return { places, comments, flags: await show.flags() };
    };
    await expect.poll(received).toEqual({
      places: [
        [1, second, 70],
        [2, first, 69],
      ],
      comments: ['Straight and active', 'Straight and active'],
      flags: [],
    });
  }
  expect(await desk.evaluate(() => window.cameraStream.active)).toBe(false);
});

test('after a restart the desk takes a rescue file, paper and percentages, keeps both of two versions and prints', async ({
  device,
  baseURL,
  page: tablet,
}) => {
  const rides = [{ rider: 'Zoë <b>Tan</b>' }, {}];
  const { show, theClass, judge } = await readyToJudge(baseURL, { rides, name: 'Novice' });
  const freestyle = await show.addClass({ name: 'Freestyle' });
  await show.organiser.patch(`/classes/${freestyle.id}`, { testId: null });
  await show.addRides(freestyle, 1);
  await setUpTablet(tablet, judge);
  await tablet.context().setOffline(true);
  await judgeRide(tablet, 1, 7);
  await judgeRide(tablet, 2, 6);
  await openJudgeHome(tablet);
  const saved = tablet.waitForEvent('download');
  await button(tablet, /^Export sheets/).click();
  const rescueFile = await (await saved).path();

  await setUpDesk(device.page, show);
  await device.setOffline(true);
  let desk = await device.restart('/');
  await desk.setViewportSize(PHONE);
  await button(desk, /^Offline desk: Bellbird/).click();
  await button(desk, /^Freestyle/).click();
  await button(desk, /^No. 3 Horse 3, at C/).click();
  await field(desk, 'Percentage').fill('86.125');
  await button(desk, 'Save sheet').click();
  await placings(desk).first().click();
  await button(desk, 'Correct').click();
  await field(desk, 'Percentage').fill('68.125');
  await field(desk, 'Reason').fill('Swapped two figures');
  await button(desk, 'Save sheet').click();
  await expect(placings(desk)).toHaveText([/1st.*68.125%/]);

  await button(desk, 'Back').click();
  await button(desk, /^Novice/).click();
  await button(desk, /^No. 2 Horse 2, at C/).click();
  for (let no = 1; no <= 5; no += 1) await field(desk, new RegExp(`\\b${no}\\b`)).fill('8');
  await button(desk, 'Save sheet').click();
  await button(desk, 'Scan marks').click();
  await scanPicture(desk, await tablet.screenshot());
  await expect(words(desk, /^No QR code could be read/)).toBeVisible();
  await chooseFile(desk, 'From a rescue file', rescueFile);
  await expect(words(desk, '2 sheets taken')).toBeVisible();
  await expectAccessible(desk);

  desk = await device.restart(`/organise/${show.event.id}/offline-desk/${theClass.id}`);
  await expect(placings(desk)).toHaveText([/1st.*Rider 2.*80.000%/, /2nd.*70.000%/]);
  await expectAccessible(desk);
  await button(desk, /2 versions differ/).click();
  await desk.getByRole('radio', { name: 'From the tablet: 60.000%' }).click();
  await button(desk, 'Done').click();
  await expect(words(desk, 'Complete: 2 of 2 sheets in')).toBeVisible();
  await button(desk, 'Print').click();
  await expect(desk.frameLocator('iframe').locator('tbody tr')).toHaveText([
    /1st\s*1Zoë <b>Tan<\/b>\s*Horse 1\s*70.000%/,
    /2nd\s*2Rider 2\s*Horse 2\s*60.000%/,
  ]);
  await expect(heading(desk, 'Novice')).toBeVisible();

  await device.setOffline(false);
  await expect.poll(async () => (await show.results(freestyle)).rows[0].percent, { timeout: 45_000 }).toBe(68.125);
  expect((await show.flags()).map(({ reason }) => reason)).toEqual(['differs']);
});
