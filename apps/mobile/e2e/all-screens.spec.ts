import axe from 'axe-core';

import { LANGUAGE_CODES } from '../src/i18n/languages';
import { expect, test } from './fixtures';
import { SCREEN_GROUPS, visitStages } from './screen-groups';
import { ScreenWalker } from './screen-walker';

const SMALL_WINDOW = { width: 320, height: 568 };
/** Not compact, so screens add illustrations and text that the small window omits. */
const TALL_WINDOW = { width: 390, height: 844 };
const LARGE_TEXT_LANGUAGES = ['de', 'ru'];
const OTHER_LANGUAGES = LANGUAGE_CODES.filter((code) => !['en', ...LARGE_TEXT_LANGUAGES].includes(code));
/** Both themes render the same elements, so the second needs only the rules that depend on colour. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

async function checkLayout(driver, screenName: string, languageCodes: string[], inView: string[] = []) {
  // Logic's verdict covers the slots, so that the judged order cannot change.
  const coveredControls = screenName === 'logic verdict' ? await driver.readElements(/^slot-/) : [];
  const coveredIds = coveredControls.map(({ testId }) => testId);
  const faults = await driver.run('findFaultsByLanguage', languageCodes, inView, coveredIds);
  expect.soft(faults, screenName).toEqual([]);
}

/** Checks the same screen again at 200%, where anything may need scrolling. */
async function checkLargeText(driver, screenName: string, languageCodes: string[]) {
  await driver.setFontScale(2);
  await test.step('200% text', () => checkLayout(driver, screenName, languageCodes));
  await driver.setFontScale(1);
}

/** Runs in the page. The result changes if an element is added, removed, reordered or set in another font size. */
function describeContent() {
  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility())
    .map((element) => [element.tagName, element.firstChild?.nodeValue, getComputedStyle(element).fontSize])
    .join();
}

/**
 * Scans the small window, and the tall one if its content differs.
 * Starts in the current theme and ends in the other, which saves a render.
 */
async function checkAccessibility(driver, screenName: string) {
  async function scanScreen(colorScheme: string, options) {
    const { width, height } = driver.page.viewportSize();
    const faults = await driver.run('findAccessibilityFaults', colorScheme, options);
    expect.soft(faults, `${screenName}, ${width}×${height}, ${colorScheme}`).toEqual([]);
  }

  const currentScheme = await driver.page.evaluate(() => document.documentElement.style.colorScheme);
  const otherScheme = currentScheme === 'light' ? 'dark' : 'light';
  await scanScreen(currentScheme, {});
  const smallContent = await driver.page.evaluate(describeContent);
  await driver.resize(TALL_WINDOW.width, TALL_WINDOW.height);
  const hasTallContent = (await driver.page.evaluate(describeContent)) !== smallContent;
  if (hasTallContent) await scanScreen(currentScheme, {});
  await driver.page.emulateMedia({ colorScheme: otherScheme });
  if (hasTallContent) await scanScreen(otherScheme, { runOnly: COLOR_RULES });
  await driver.resize(SMALL_WINDOW.width, SMALL_WINDOW.height);
  await scanScreen(otherScheme, { runOnly: COLOR_RULES });
}

test.use({ viewport: SMALL_WINDOW });
test.slow();

test.describe('in all 15 languages, and with 200% text in German and Russian,', () => {
  for (const [groupName, visitScreens] of Object.entries(SCREEN_GROUPS)) {
    test(`${groupName} fit the window, and pass axe in both sizes and themes`, async ({ driver, page }) => {
      await page.addInitScript(axe.source);
      const walker = new ScreenWalker(driver, async (screenName, inView) => {
        // Each check starts in the language that the last one ended in, which saves a render.
        await checkLayout(driver, screenName, [...OTHER_LANGUAGES, 'de'], inView);
        await checkLargeText(driver, screenName, ['de', 'ru']);
        await checkLayout(driver, screenName, ['ru', 'en'], inView);
        await checkAccessibility(driver, screenName);
      });
      await visitScreens(walker);
    });
  }

  test('the word sets fit the window', async ({ driver }) => {
    await driver.loadUrl('/?sample=200&seed=1');
    // A run keeps the word set that it started with, so each language needs its own run.
    for (const languageCode of LANGUAGE_CODES) {
      await driver.run('setDeviceLanguage', languageCode);
      const walker = new ScreenWalker(driver, async (screenName, inView) => {
        await checkLayout(driver, screenName, [languageCode], inView);
        if (LARGE_TEXT_LANGUAGES.includes(languageCode))
          await checkLargeText(driver, screenName, [languageCode]);
      });
      await visitStages(walker, 'language');
    }
  });
});
