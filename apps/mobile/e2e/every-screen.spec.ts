import AxeBuilder from '@axe-core/playwright';

import { LANGUAGE_CODES } from '../src/i18n/languages';
import { expect, test } from './fixtures';
import { layoutFaults } from './layout-faults';
import { tour } from './tour';

async function faultsOnTour(phone, find) {
  const faults: string[] = [];
  await tour(
    phone,
    async (screen) => void faults.push(...(await find()).map((fault) => `${screen}: ${fault}`)),
  );
  return faults;
}

test.describe('at 320×568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const locale of LANGUAGE_CODES) {
    test.describe(locale, () => {
      test.use({ locale });

      test('nothing is clipped, overlapping or out of reach', async ({ phone, page }) => {
        expect(await faultsOnTour(phone, () => page.evaluate(layoutFaults))).toEqual([]);
      });

      if (locale !== 'de' && locale !== 'ru') return;
      test('case 13: nor with 200% text', async ({ phone, page, context }) => {
        const devtools = await context.newCDPSession(page);
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
        expect(await faultsOnTour(phone, () => page.evaluate(layoutFaults))).toEqual([]);
        await expect(phone.id('circuit-step').locator('[dir="auto"]').first()).toHaveCSS('font-size', '32px');
      });
    });
  }
});

test('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <div style="width: 30px; overflow: hidden">Clipped</div>
    <div style="width: 30px; overflow-wrap: anywhere">Snapped</div>
    <div>Under</div><div style="margin-top: -1em">Over</div>
    <button role="button" style="position: fixed; top: 200vh" aria-label="Lost"></button>`);
  expect(await page.evaluate(layoutFaults)).toEqual([
    'cut off: Clipped',
    'broken: Snapped',
    'overlap: Over and Under',
    'small: Lost',
    'out of reach: Lost',
  ]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on any ${colorScheme} screen`, async ({ phone, page }) => {
    await page.emulateMedia({ colorScheme });
    const faults = await faultsOnTour(phone, async () => {
      let report;
      const scan = new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze()
        .then((found) => (report = found));
      // axe yields through timers, which need the stopped clock nudged.
      while (!report) await Promise.race([scan, phone.wait(1)]);
      return report.violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
    });
    expect(faults).toEqual([]);
  });
}
