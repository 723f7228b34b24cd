import { expect } from '@playwright/test';
import { readyToJudge } from '../../backend/test/support/show';
import { button, field } from './app';
import { openRide, setUpTablet } from './tablet';

/** The judge's sheet that is open on `page`, driven as a penciller would. */
export function sheetOn(page) {
  const sheet = {
    page,
    horse: page.getByRole('banner').getByRole('heading', { level: 1 }),
    total: page.getByTestId('total'),
    percent: page.getByTestId('percent'),
    outcome: page.getByTestId('outcome'),
    saveState: page.getByTestId('save-state'),
    /** The line above the keys, which says what the next tap will do. */
    target: page.getByTestId('mark-target'),
    dialog: page.getByRole('dialog').last(),
    rides: page.getByRole('navigation', { name: 'Running order' }),
    row: (no) => page.getByTestId(`movement-${no}`),
    key: (label) => button(page.getByRole('group', { name: 'Marks', exact: true }), `${label}`),
    phrase: (text) => button(page.getByRole('group', { name: 'Phrases' }), text),
    commentField: (no) => field(page, new RegExp(`^Comment on \\w+ ${no}$`)),

    async mark(...marks) {
      for (const mark of marks) await sheet.key(mark).click();
    },
    choose: (no) => sheet.row(no).getByRole('button').first().click(),
    error: () => button(page, 'Error of course').click(),
    fault: () => button(page, 'Technical fault').click(),
    review: () => button(page, 'Review and submit').click(),
    async option(name) {
      await button(page, 'Sheet options').click();
      await button(page, new RegExp(`^${name}`)).click();
    },

    /** Every movement's mark in order, with null for none. */
    expectMarks: (marks) => expect(page.getByTestId(/^mark-\d+$/)).toHaveText(marks.map((mark) => `${mark ?? ''}`)),
    expectSaved: () => expect(sheet.saveState).toHaveText('Saved'),

    async drawSignature() {
      const pad = page.getByRole('img', { name: 'Signature pad' });
      await pad.hover({ position: { x: 60, y: 90 } });
      const { x, y } = await pad.boundingBox();
      await page.mouse.down();
      for (let step = 1; step <= 12; step += 1) await page.mouse.move(x + 60 + step * 18, y + 60 + 30 * Math.sin(step));
      await page.mouse.up();
    },

    /** Reviews, signs if this judge has not yet, and submits. The next rider's sheet then opens, if there is one. */
    async submit() {
      await sheet.review();
      const signature = page.getByRole('img', { name: /^Signature/ });
      if ((await signature.getAttribute('aria-label')) === 'Signature pad') await sheet.drawSignature();
      await button(page, 'Sign and submit').click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
  };
  return sheet;
}

/** Makes a class of its own, downloads it, cuts the network and opens the first ride. Its test has five rows. */
export async function openFirstSheet(page, origin, details = {}) {
  const made = await readyToJudge(origin, { rides: 3, ...details });
  await setUpTablet(page, made.judge);
  await page.context().setOffline(true);
  await openRide(page, 1);
  const sheet = sheetOn(page);
  await expect(sheet.horse).toHaveText('Horse 1');

  /** Restores the network, and waits until the server has counted a sheet for the ride. */
  async function received(bridleNo) {
    await page.context().setOffline(false);
    const find = async () =>
      (await made.show.organiser.get(`${made.show.path}/sheets`)).sheets.find((each) => each.bridleNo === bridleNo);
    await expect.poll(async () => (await find()).status, { timeout: 45_000 }).toBe('submitted');
    return (await find()).content;
  }
  return { ...made, sheet, received };
}
