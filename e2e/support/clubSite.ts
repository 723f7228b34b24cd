import { expect } from '@playwright/test';
import PDFDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';
import { button, words } from './app';

/** The club's pages inside the app. */
export const siteIn = (page) => page.frameLocator('iframe[title$="website"]:visible');
export const previewIn = (page) => page.frameLocator('iframe[title="Preview"]:visible');
export const link = (scope, name) => scope.getByRole('link', { name, exact: true }).first();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function publish(page, label = 'Publish') {
  await button(page, label).click();
  await expect(words(page, /^Published\. /)).toBeVisible();
  await expect(button(page, label)).toBeDisabled();
  await expect(button(page, label)).toHaveAttribute('aria-busy', 'false');
}

/** A PDF with one line of text on each page. */
export function pdfOf(lines) {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (const line of lines) pdf.addPage({ size: 'A4' }).fontSize(28).text(line);
  pdf.end();
  return buffer(pdf);
}

export const addPage = (site, title, draft = {}) =>
  site.publish('page', { title, body: `All about ${title}.`, ...draft });
