import { test as base } from '@playwright/test';

/**
 * `device` is a browser with a profile on disk. `restart` closes it and opens it again, keeping only what was stored,
 * and returns the new page. It stays offline across a restart if it was offline before.
 */
export const test = base.extend<{ device }>({
  async device({ playwright, launchOptions, baseURL, viewport, locale, timezoneId }, use, testInfo) {
    const options = { ...launchOptions, baseURL, viewport, locale, timezoneId };
    let offline = false;
    const launch = () =>
      playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), { ...options, offline });
    let context = await launch();
    const device = {
      page: context.pages()[0],
      setOffline: (isOffline) => context.setOffline((offline = isOffline)),
      async restart(path = '/') {
        await context.close();
        context = await launch();
        device.page = context.pages()[0];
        await device.page.goto(path);
        return device.page;
      },
    };
    await use(device);
    await context.close();
  },
});
