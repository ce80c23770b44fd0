import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { StoppedClockDriver } from '../e2e/stopped-clock-driver';
import { memoryPlayer } from '../test/players/memory';
import { playSession, startRun } from '../test/players/session';
import { chromiumPath } from './chromium';
import { servePreview } from './preview-server';
import { WORKSPACE_ROOT } from './production-bundles';

const OUTPUT_DIRECTORY = join(WORKSPACE_ROOT, 'docs/screenshots');
const ANIMATION_MS = 1500;

async function saveScreenshot(driver: StoppedClockDriver, name: string): Promise<void> {
  await driver.page.mouse.move(0, 0);
  await driver.advanceTime(ANIMATION_MS);
  await driver.page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
}

async function captureScreens(driver: StoppedClockDriver): Promise<void> {
  await driver.install('2026-06-10T18:00:00');
  await driver.loadUrl('/?sample=34&seed=1');
  await saveScreenshot(driver, 'home');

  await driver.loadUrl('/play/memory/5?seed=2');
  await playSession(driver, memoryPlayer, 1);
  await saveScreenshot(driver, 'result');
  await driver.pressControl('review');
  await saveScreenshot(driver, 'review');

  await driver.page.emulateMedia({ colorScheme: 'dark' });
  await driver.loadUrl('/play/logic/4?seed=1');
  await startRun(driver);
  await saveScreenshot(driver, 'logic');
  await driver.loadUrl('/progress');
  await saveScreenshot(driver, 'progress');
}

async function writeScreenshots(): Promise<void> {
  const baseURL = await servePreview();
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage({ baseURL, locale: 'en-US', viewport: { width: 390, height: 844 } });
    await captureScreens(new StoppedClockDriver(page));
  } finally {
    await browser.close();
  }
}

void writeScreenshots();
