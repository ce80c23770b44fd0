import { test as base, expect } from '@playwright/test';

import { Phone } from './phone';

export { expect };

/** Every test starts on 10 June 2026, and fails on any error in the console. */
export const test = base.extend<{ consoleErrors: string[]; phone: Phone }>({
  consoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(String(error)));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  phone: async ({ page }, provide) => {
    const phone = new Phone(page);
    await phone.stopClockAt('2026-06-10T10:00:00+02:00');
    await provide(phone);
  },
});
