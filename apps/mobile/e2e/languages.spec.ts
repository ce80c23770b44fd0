import { expect, forEachLevel, test } from './fixtures';

/** Returns the non-space characters of `locator` in screen order: top to bottom, then left to right. */
function getVisualText(locator) {
  return locator.evaluate((element) => {
    const SAME_ROW_TOLERANCE_PX = 20;
    const glyphs = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const match of walker.currentNode.textContent.matchAll(/\S/g)) {
        const range = new Range();
        range.setStart(walker.currentNode, match.index);
        range.setEnd(walker.currentNode, match.index + 1);
        const { x, y } = range.getBoundingClientRect();
        glyphs.push({ character: match[0], x, y });
      }
    }
    glyphs.sort((a, b) => (Math.abs(a.y - b.y) > SAME_ROW_TOLERANCE_PX ? a.y - b.y : a.x - b.x));
    return glyphs.map(({ character }) => character).join('');
  });
}

async function getLayoutDirection(siblings) {
  const first = await siblings.nth(0).boundingBox();
  const second = await siblings.nth(1).boundingBox();
  return first.x < second.x ? 'ltr' : 'rtl';
}

async function selectLanguage(driver, name: string) {
  await driver.loadUrl('/settings');
  await driver.pressControl('language');
  await driver.page.getByRole('radio', { name }).click();
}

test('selecting Arabic switches to right-to-left without a restart', async ({ driver, page }) => {
  await selectLanguage(driver, 'العربية');
  await expect.poll(() => getLayoutDirection(page.getByRole('tab'))).toBe('rtl');
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('equations and series keep their order', async ({ driver }) => {
    const levels = [
      { categoryId: 'numeric', level: 2 },
      { categoryId: 'numeric', level: 8 },
      { categoryId: 'patterns', level: 6 },
    ];
    await forEachLevel(driver, levels, async () => {
      const logicalText = await driver.getByTestId('prompt').textContent();
      expect(await getVisualText(driver.getByTestId('prompt'))).toBe(logicalText.replace(/\s/g, ''));
    });
  });

  test('boards are not mirrored', async ({ driver }) => {
    const levels = ['memory', 'attention', 'flexibility'].map((categoryId) => ({ categoryId, level: 1 }));
    await forEachLevel(driver, levels, async () => {
      expect(await getLayoutDirection(driver.getByTestId(/^(cell|option)-/))).toBe('ltr');
    });
  });
});

test('Japanese on an English device renders in a Japanese font', async ({ driver, page, context }) => {
  await selectLanguage(driver, '日本語');
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();

  const devtools = await context.newCDPSession(page);
  const { root } = await devtools.send('DOM.getDocument');
  await devtools.send('CSS.enable');
  const heading = await devtools.send('DOM.querySelector', { nodeId: root.nodeId, selector: 'h1' });
  await expect
    .poll(() => devtools.send('CSS.getPlatformFontsForNode', heading))
    .toMatchObject({
      fonts: [{ familyName: expect.stringMatching(/M ?PLUS/i), isCustomFont: true, glyphCount: 2 }],
    });
});
