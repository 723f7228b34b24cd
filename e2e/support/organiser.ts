import { expect } from '@playwright/test';
import { button, field, heading, words } from './app';

const radio = (scope, name) => scope.getByRole('radio', { name });
const startingWith = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** The organiser's screens, driven as a secretary would. Each step starts where the one before it ended. */
export function organiserOn(page) {
  const dialog = (name) => page.getByRole('dialog', { name, exact: typeof name === 'string' });

  async function select(label, option) {
    await button(page, startingWith(`${label}:`)).click();
    await radio(dialog(label), startingWith(option)).click();
    await expect(dialog(label)).toBeHidden();
  }

  async function save(label) {
    await button(page, label).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  /** Answers the question in front, whose title ends in a question mark. */
  async function agree(label) {
    await button(dialog(/\?$/), label).click();
    await expect(dialog(/\?$/)).toBeHidden();
  }

  /** Set-up, Classes, Start list, Judges or Results, from the event's page. */
  const open = (part) => page.getByRole('tablist', { name: 'Event' }).getByRole('tab', { name: part }).click();

  /** From Events, as a newcomer. */
  async function createClub({ name, zone = 'Sydney' }) {
    await button(page, /^(Create your club|Add another club)$/).click();
    await field(page, 'Club name').fill(name);
    await select('Time zone', zone);
    await save('Create club');
  }

  /** From Events. Ends on the event's page, and returns its id. */
  async function createEvent({ name, day, venue = 'Bellbird Showground', state = 'NSW', zone = undefined }) {
    await button(page, 'New event').click();
    await field(page, 'Event name').fill(name);
    await field(page, 'Venue').fill(venue);
    await page.getByLabel('First day').fill(day);
    await radio(page, state).click();
    if (zone) await select('Time zone', zone);
    await save('Create event');
    await expect(heading(page, name)).toBeVisible();
    return new URL(page.url()).pathname.split('/')[2];
  }

  /** Fills the open class form. What is left out keeps its default. */
  async function fillClass({
    test = undefined,
    name = undefined,
    arena = undefined,
    time = undefined,
    fee = undefined,
  }) {
    if (test) await select('Test', test);
    for (const [label, value] of Object.entries({
      'Class name': name,
      Arena: arena,
      'First ride': time,
      'Entry fee': fee,
    })) {
      if (value !== undefined) await field(page, label).fill(value);
    }
  }

  async function addClass(details) {
    await open('Classes');
    await button(page, 'Add class').click();
    await fillClass({ fee: '45', ...details });
    await save('Save class');
  }

  /** `judges` lists class names, or "All of Arena 1". */
  async function addJudge({ name, judges, email = '', position = undefined }) {
    await open('Judges');
    await button(page, 'Add judge').click();
    await field(page, "Judge's name").fill(name);
    await field(page, 'Email (optional)').fill(email);
    for (const label of judges) {
      await page.getByRole('checkbox', { name: label, exact: true }).click();
      if (position) await select(`Position in ${label}`, `At ${position}`);
    }
    await save('Save judge');
  }

  async function tabletCode(judgeName) {
    await open('Judges');
    await button(page, `Tablet code for ${judgeName}`).click();
    const code = await page.getByTestId('tablet-code').innerText();
    await save('Done');
    return code;
  }

  async function openResults(className) {
    await open('Results');
    await button(page, startingWith(className)).click();
    await expect(heading(page, className)).toBeVisible();
  }

  /** From a class's results. `how` is the button: "Publish as final", "Publish as provisional" or "Publish again". */
  async function publish(how = 'Publish as final') {
    await button(page, how).click();
    await agree('Publish and tell riders');
    await expect(button(page, how)).toBeHidden();
    await expect(words(page, /^Riders were told/)).toBeVisible();
  }

  async function withdraw() {
    await button(page, 'Withdraw').click();
    await agree('Withdraw and tell riders');
    await expect(words(page, 'Not published')).toBeVisible();
  }

  const steps = { createClub, createEvent, fillClass, addClass, addJudge, tabletCode, openResults, publish, withdraw };
  return { dialog, select, save, agree, open, ...steps };
}

/** The rows of the results on screen, the organiser's or a rider's. */
export const placings = (page) => page.getByRole('list', { name: 'Placings' }).getByRole('listitem');
