import { test as base, expect } from '@playwright/test';

import type { LevelRef } from '../src/rules/categories';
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
      if (!isPageLoad && !OWN_FILE_PATTERN.test(requestLine))
        errors.push(`Unexpected request: ${requestLine}`);
    });

    const driver = new StoppedClockDriver(page);
    await driver.install('2026-06-10T10:00:00+02:00');
    await provide(driver);
    expect(errors).toEqual([]);
  },
});

/** Runs `checkLevel` as a step for each of `levels`. They share one page load, which costs more than a session. */
export async function forEachLevel(
  driver: StoppedClockDriver,
  levels: LevelRef[],
  checkLevel: (level: LevelRef) => Promise<void>,
) {
  await driver.loadUrl('/privacy?sample=80&seed=1');
  for (const { categoryId, level } of levels) {
    await test.step(`${categoryId} level ${level}`, async () => {
      await driver.run('openRoute', `/play/${categoryId}/${level}`);
      await driver.run('startRun');
      await checkLevel({ categoryId, level });
    });
  }
}
