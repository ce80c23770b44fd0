import axe from 'axe-core';

import { LANGUAGE_CODES } from '../src/i18n/languages';
import { expect, test } from './fixtures';

/** Loads `html` in place of the app. */
async function loadHtml(page, html: string) {
  await page.route('/', (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.goto('/');
}

for (const [playerName, url] of [
  ['new', '/'],
  ['returning', '/?sample=200'],
]) {
  test(`a ${playerName} player's game tiles begin on Home's first screen at 360×640`, async ({
    driver,
    page,
  }) => {
    const MIN_VISIBLE_HEIGHT = 24;
    await page.setViewportSize({ width: 360, height: 640 });
    await driver.loadUrl(url);
    for (const languageCode of LANGUAGE_CODES) {
      await driver.run('setDeviceLanguage', languageCode);
      const visibleHeight = await page.evaluate(() => {
        const getTop = (selector: string) => document.querySelector(selector).getBoundingClientRect().top;
        return getTop('[role="tablist"]') - getTop('[data-testid^="tile-"]');
      });
      expect.soft(visibleHeight, languageCode).toBeGreaterThanOrEqual(MIN_VISIBLE_HEIGHT);
    }
  });
}

test("all of Logic 10's clues show at 390×844 in every language", async ({ driver }) => {
  await driver.loadUrl('/play/logic/10?sample=80&seed=1');
  await driver.run('startRun');
  const clueIds = (await driver.waitForElements(/^clue-/)).map(({ testId }) => testId);
  expect(await driver.run('findFaultsByLanguage', LANGUAGE_CODES, clueIds)).toEqual([]);
});

test("text follows the device's font size", async ({ driver, page }) => {
  await driver.setFontScale(2);
  await driver.loadUrl('/');
  await expect(page.getByText('Novice')).toHaveCSS('font-size', '32px');
});

test('text follows a change of the font size', async ({ driver, page }) => {
  await driver.loadUrl('/');
  await driver.setFontScale(2);
  await expect(page.getByText('Novice')).toHaveCSS('font-size', '32px');
});

test('the layout check finds each kind of fault', async ({ driver, page }) => {
  await loadHtml(
    page,
    `
    <div style="width: 30px; overflow: hidden">Clipped</div>
    <div style="width: 30px; overflow-wrap: anywhere">Snapped</div>
    <div>Under</div><div style="margin-top: -1em">Over</div>
    <button role="button" style="position: fixed; top: 200vh" aria-label="Lost"></button>`,
  );
  expect(await driver.run('findLayoutFaults')).toEqual([
    'cut off: Clipped',
    'broken: Snapped',
    'overlap: Over and Under',
    'small: Lost',
    'out of reach: Lost',
  ]);
});

test('the layout check accepts a covered control only if it is listed', async ({ driver, page }) => {
  await loadHtml(
    page,
    `
    <style>button { width: 50px; height: 50px }</style>
    <button role="button" data-testid="listed" aria-label="Listed"></button>
    <button role="button" aria-label="Other"></button>
    <div style="position: fixed; inset: 0"></div>`,
  );
  expect(await driver.run('findLayoutFaults', ['listed'])).toEqual(['out of reach: Other']);
});

test('the fold check finds each kind of fault', async ({ driver, page }) => {
  await loadHtml(
    page,
    `
    <div data-testid="list" style="height: 50px; overflow: auto">
      <div data-testid="first" style="height: 40px"></div>
      <div data-testid="second" style="height: 40px"></div>
    </div>`,
  );
  expect(await driver.run('findFoldFaults', ['list', 'first', 'second', 'third'])).toEqual([
    'needs scrolling: list',
    'needs scrolling: second',
    'missing: third',
  ]);
});

test('the accessibility check finds low contrast', async ({ driver, page }) => {
  await page.addInitScript(axe.source);
  await loadHtml(
    page,
    '<html lang="en" style="color-scheme: light"><title>Page</title><p style="color: #999">Faint</p>',
  );
  expect(await driver.run('findAccessibilityFaults', 'light', {})).toEqual([
    expect.stringMatching(/^color-contrast/),
  ]);
});
