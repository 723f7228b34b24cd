import { expect } from '@playwright/test';
import { button, heading, readyToStartOffline, signIn, words } from './app';

/** Signs the organiser in and downloads the show. Afterwards the network can be cut and the browser restarted. */
export async function setUpDesk(page, show) {
  await signIn(page, show.organiser, `/organise/${show.event.id}/desk`);
  await button(page, 'Download for the desk').click();
  await expect(heading(page, 'Offline desk')).toBeVisible();
  await expect(words(page, 'Ready offline')).toBeVisible({ timeout: 45_000 });
  await readyToStartOffline(page);
}

/** From a judge's running order and back to it. Returns a screenshot of the whole screen for each code. */
export async function photographCodes(page) {
  await button(page, 'Show marks to the desk').click();
  const count = Number((await heading(page, /^Code 1 of/).textContent()).split(' ').at(-1));
  const pictures = [];
  for (let number = 1; number <= count; number += 1) {
    await expect(page.getByRole('img', { name: `Code ${number} of ${count}` })).toBeInViewport({ ratio: 1 });
    pictures.push(await page.screenshot());
    await button(page, number < count ? 'Next code' : 'Done').click();
  }
  return pictures;
}

export async function chooseFile(page, label, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

export const scanPicture = (page, buffer) =>
  chooseFile(page, 'From a picture', { name: 'code.png', mimeType: 'image/png', buffer });

/** Replaces the camera with a canvas. The function that it returns holds a picture up to it, askew and blurred. */
export async function fitCamera(page) {
  await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
    const pen = canvas.getContext('2d');
    setInterval(() => {
      pen.reset();
      pen.fillRect(0, 0, 1280, 720);
      pen.filter = 'blur(0.6px) contrast(0.7)';
      pen.setTransform(0.8, 0.07, -0.06, 0.78, 180, 0);
      if (window.heldUp) pen.drawImage(window.heldUp, 0, 0);
    }, 200);
    navigator.mediaDevices.getUserMedia = async () => (window.cameraStream = canvas.captureStream());
  });
  return (picture) =>
    page.evaluate(async (base64) => {
      window.heldUp = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (each) => each.charCodeAt(0))]));
    }, picture.toString('base64'));
}

export const placings = (page) => page.getByRole('list', { name: 'Placings' }).getByRole('listitem');
