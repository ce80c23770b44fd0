import { test as base, expect } from '@playwright/test';

import { StoppedClockDriver } from './stopped-clock-driver';

export { expect };

const OWN_FILE_PATTERN = /^GET \/(_expo\/static\/|assets\/|favicon)[^?]*$/;

/** Every test starts on 10 June 2026. It fails on a console error, or a request for anything but the app's files. */
export const test = base.extend<{ driver: StoppedClockDriver }>({
  driver: async ({ page, baseURL }, provide) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on('request', (request) => {
      const requestLine = `${request.method()} ${request.url().replace(baseURL, '')}`;
      const isPageLoad = request.isNavigationRequest() && requestLine.startsWith('GET /');
      if (!isPageLoad && !OWN_FILE_PATTERN.test(requestLine)) errors.push(`Unexpected request: ${requestLine}`);
    });

    const driver = new StoppedClockDriver(page);
    await driver.install('2026-06-10T10:00:00+02:00');
    await provide(driver);
    expect(errors).toEqual([]);
  },
});
