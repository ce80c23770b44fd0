import { expect, test } from './fixtures';
import { begin } from './players/player';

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

async function selectLanguage(phone, name: string) {
  await phone.open('/settings');
  await phone.id('language').click();
  await phone.page.getByRole('radio', { name }).click();
}

const SYSTEM_LANGUAGE_CASES = [
  { deviceLocale: 'de-AT', expectedTitle: 'Einstellungen' },
  { deviceLocale: 'pt-PT', expectedTitle: 'Ajustes' },
  { deviceLocale: 'zh-TW', expectedTitle: '设置' },
  { deviceLocale: 'sv-SE', expectedTitle: 'Settings' },
];

for (const { deviceLocale, expectedTitle } of SYSTEM_LANGUAGE_CASES) {
  test.describe(`on a device in ${deviceLocale}`, () => {
    test.use({ locale: deviceLocale });

    test(`"System" shows the title ${expectedTitle}`, async ({ phone, page }) => {
      await phone.open('/settings');
      await expect(page.getByRole('heading').first()).toHaveText(expectedTitle);
    });
  });
}

test('selecting Arabic switches to right-to-left without a restart', async ({ phone, page }) => {
  await selectLanguage(phone, 'العربية');
  await expect.poll(() => getLayoutDirection(page.getByRole('tab'))).toBe('rtl');
});

test.describe('case 14: in Arabic', () => {
  test.use({ locale: 'ar' });

  for (const levelPath of ['numeric/2', 'numeric/8', 'patterns/6']) {
    test(`the prompt of ${levelPath} keeps its order`, async ({ phone }) => {
      await phone.open(`/play/${levelPath}?sample=80`);
      await begin(phone);
      const logicalText = await phone.id('prompt').textContent();
      expect(await getVisualText(phone.id('prompt'))).toBe(logicalText.replace(/\s/g, ''));
    });
  }

  for (const categoryId of ['memory', 'attention', 'flexibility']) {
    test(`the ${categoryId} board is not mirrored`, async ({ phone }) => {
      await phone.open(`/play/${categoryId}/1?sample=80`);
      await begin(phone);
      expect(await getLayoutDirection(phone.id(/^(cell|option)-/))).toBe('ltr');
    });
  }
});

test('case 15: Japanese on an English device renders in a Japanese font', async ({
  phone,
  page,
  context,
}) => {
  await selectLanguage(phone, '日本語');
  await phone.sees(page.getByRole('heading', { name: '設定' }));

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
