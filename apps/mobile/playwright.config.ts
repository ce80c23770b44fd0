import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { chromiumPath } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: availableParallelism(),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Test pages are short-lived, so V8's top-tier compiler costs more CPU time than it saves.
    // A large young generation saves garbage collections.
    launchOptions: {
      executablePath: chromiumPath(),
      args: ['--disable-gpu', '--disable-audio-output', '--js-flags=--no-turbofan --min-semi-space-size=128'],
    },
  },
});
