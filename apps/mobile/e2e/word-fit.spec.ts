import { LANGUAGE_CODES } from '../src/i18n/languages';
import '../test/all-language-packs';
import { getVocabulary } from '../test/vocabulary';
import { expect, test } from './fixtures';

/** Runs in the page. Returns the words that are wider than `label`, in its font. */
async function listOverflowingWords(label: HTMLElement, words: string[]) {
  const { fontWeight, fontSize, fontFamily } = getComputedStyle(label);
  const context = document.createElement('canvas').getContext('2d');
  context.font = `${fontWeight} ${fontSize} ${fontFamily}`;
  await document.fonts.load(context.font, words.join(''));
  return words.filter((word) => context.measureText(word).width > label.clientWidth);
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 412, height: 430 },
]) {
  test(`every word fits its button at ${viewport.width}×${viewport.height} with 200% text`, async ({
    driver,
    page,
  }) => {
    await driver.setFontScale(2);
    await page.setViewportSize(viewport);
    await driver.loadUrl('/play/language/10?sample=80&seed=1');
    await driver.waitForElements('option-0');
    // Shows that the measurement can fail.
    const controlWord = 'W'.repeat(16);
    for (const languageCode of LANGUAGE_CODES) {
      await driver.run('setDeviceLanguage', languageCode);
      const words = [...getVocabulary(languageCode).sensesByText.keys(), controlWord];
      const label = driver.getByTestId('option-0').getByText(/./);
      expect.soft(await label.evaluate(listOverflowingWords, words), languageCode).toEqual([controlWord]);
    }
  });
}
