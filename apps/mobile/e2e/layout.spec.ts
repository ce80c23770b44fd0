import { LANGUAGE_CODES } from '../src/i18n/languages';
import { expect, test } from './fixtures';
import { findLayoutFaults } from './layout-faults';
import { SCREEN_GROUPS, ScreenWalker, visitStages } from './screen-groups';

const LARGE_FONT_SIZE = 32;
const VARIANTS = [
  { title: 'in all 15 languages', languageCodes: LANGUAGE_CODES, fontSize: 16 },
  {
    title: 'with 200% text in German and Russian',
    languageCodes: ['de', 'ru'],
    fontSize: LARGE_FONT_SIZE,
  },
];

async function setDefaultFontSize(page, fontSize: number) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
}

function createLayoutWalker(driver, languageCodes: string[]) {
  return new ScreenWalker(driver, async (screenName) => {
    for (const languageCode of languageCodes) {
      await driver.setDeviceLanguage(languageCode);
      const faults = await driver.page.evaluate(findLayoutFaults);
      // Logic's verdict covers the slots, so that the judged order cannot change.
      const isExpected = (fault: string) =>
        screenName === 'logic verdict' && fault.startsWith('out of reach');
      const unexpectedFaults = faults.filter((fault) => !isExpected(fault));
      expect.soft(unexpectedFaults, `${screenName} in ${languageCode}`).toEqual([]);
    }
  });
}

test.use({ viewport: { width: 320, height: 568 } });

for (const { title, languageCodes, fontSize } of VARIANTS) {
  test.describe(`${title}, nothing is clipped, overlapping or unreachable`, () => {
    test.slow();
    test.beforeEach(({ page }) => setDefaultFontSize(page, fontSize));

    for (const [groupName, visitScreens] of Object.entries(SCREEN_GROUPS)) {
      test(`on ${groupName}`, ({ driver }) => visitScreens(createLayoutWalker(driver, languageCodes)));
    }

    // A run keeps the word set that it started with, so each language needs its own run.
    test("with each language's word set", async ({ driver }) => {
      await driver.loadUrl('/category/language?sample=200&seed=1');
      for (const languageCode of languageCodes) {
        await driver.setDeviceLanguage(languageCode);
        await visitStages(createLayoutWalker(driver, [languageCode]), 'language');
      }
    });
  });
}

test("text follows the device's font size", async ({ driver, page }) => {
  await setDefaultFontSize(page, LARGE_FONT_SIZE);
  await driver.loadUrl('/');
  await expect(page.getByText('Novice')).toHaveCSS('font-size', '32px');
});

test('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <div style="width: 30px; overflow: hidden">Clipped</div>
    <div style="width: 30px; overflow-wrap: anywhere">Snapped</div>
    <div>Under</div><div style="margin-top: -1em">Over</div>
    <button role="button" style="position: fixed; top: 200vh" aria-label="Lost"></button>`);
  expect(await page.evaluate(findLayoutFaults)).toEqual([
    'cut off: Clipped',
    'broken: Snapped',
    'overlap: Over and Under',
    'small: Lost',
    'out of reach: Lost',
  ]);
});
