import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PALETTES } from '@/theme/tokens';

import { chromiumPath } from './chromium';

const ASSETS = join(__dirname, '../assets');

const SQUARE = `div { background: ${PALETTES.light.brand} }`;
const TILE = `${SQUARE} div { border-radius: 22.5% }`;
// Android shows only the middle 72 of an adaptive layer's 108 dp.
const ADAPTIVE = `svg { scale: ${72 / 108} }`;

const IMAGES: Record<string, { pixels: number; css: string }> = {
  icon: { pixels: 1024, css: SQUARE },
  'adaptive-foreground': { pixels: 1024, css: ADAPTIVE },
  'adaptive-monochrome': { pixels: 1024, css: `${ADAPTIVE} use { stroke: white }` },
  'splash-light': { pixels: 512, css: TILE },
  'splash-dark': { pixels: 512, css: '' },
  about: { pixels: 168, css: TILE },
  favicon: { pixels: 48, css: `${TILE} svg { scale: 1.18 }` },
};

async function drawImages(): Promise<void> {
  const mark = readFileSync(join(ASSETS, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  for (const [name, { pixels, css }] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`<style>div { position: fixed; inset: 0 } ${css}</style><div>${mark}</div>`);
    await page.screenshot({
      path: join(ASSETS, 'images', `${name}.png`),
      // The App Store refuses an icon with an alpha channel.
      omitBackground: name !== 'icon',
    });
  }
  await browser.close();
}

void drawImages();
