import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** CHROMIUM_PATH, or a Chromium on the PATH. Undefined leaves the choice to Playwright. */
export function installedChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ?? folders.map((folder) => join(folder, 'chromium')).find((path) => existsSync(path))
  );
}

export const launchOptions = {
  executablePath: installedChromium(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic', '--disable-sync'],
};
