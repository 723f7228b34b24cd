import { button } from './app';

/** Presses the button that opens the file picker, and picks a file holding `content`. */
export async function chooseFile(page, buttonName, content, name = 'list.csv', mimeType = 'application/octet-stream') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}
