import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { Phone } from '../e2e/phone';
import { memory } from '../e2e/players/memory';
import { begin, playSession } from '../e2e/players/player';
import { chromiumPath } from './chromium';
import { WORKSPACE_ROOT } from './production-bundles';
import { exportWebBuild, serveWebBuild } from './web-export';

const OUTPUT_DIRECTORY = join(WORKSPACE_ROOT, 'docs/screenshots');
const ANIMATION_MS = 1500;

async function saveScreenshot(phone: Phone, name: string): Promise<void> {
  await phone.page.mouse.move(0, 0);
  await phone.wait(ANIMATION_MS);
  await phone.page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
}

async function captureScreens(phone: Phone): Promise<void> {
  await phone.stopClockAt('2026-06-10T18:00:00');
  await phone.open('/?sample=34&seed=1');
  await saveScreenshot(phone, 'home');

  await phone.open('/play/memory/5?seed=2');
  await playSession(phone, memory, 1);
  await saveScreenshot(phone, 'result');
  await phone.id('review').click();
  await saveScreenshot(phone, 'review');

  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.open('/play/logic/4?seed=1');
  await begin(phone);
  await saveScreenshot(phone, 'logic');
  await phone.open('/progress');
  await saveScreenshot(phone, 'progress');
}

async function writeScreenshots(): Promise<void> {
  exportWebBuild('dev');
  const baseURL = await serveWebBuild('dev');
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage({ baseURL, locale: 'en-US', viewport: { width: 390, height: 844 } });
    await captureScreens(new Phone(page));
  } finally {
    await browser.close();
  }
}

void writeScreenshots();
