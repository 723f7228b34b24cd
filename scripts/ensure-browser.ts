// Gets a browser for the tests: Debian's Chromium where that needs no password, otherwise Playwright's.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { installedChromium } from './browser';

const hasBrowser = (): boolean => installedChromium() !== undefined || existsSync(chromium.executablePath());
const run = (command: string): unknown => spawnSync(command, { shell: true, stdio: 'inherit' });

if (!hasBrowser() && existsSync('/etc/debian_version')) {
  const asRoot = process.getuid?.() === 0 ? '' : 'sudo -n ';
  run(`${asRoot}apt-get update -qq && ${asRoot}env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium`);
}
if (!hasBrowser()) run('npx playwright install chromium');
if (!hasBrowser()) {
  console.error('No browser could be installed. Install Chromium, or set CHROMIUM_PATH.');
  process.exit(1);
}
