import axe from 'axe-core';

import { expect, test } from './fixtures';
import { SCREEN_GROUPS, ScreenWalker } from './screen-groups';

// Both themes render the same elements, so the second needs only the rules that depend on colour.
const AXE_OPTIONS = { light: {}, dark: { runOnly: ['color-contrast', 'link-in-text-block'] } };

async function setColorScheme(page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

async function findSeriousViolations(driver, axeOptions) {
  const scan = await driver.page.evaluateHandle((options) => {
    const state = { violations: null };
    window.axe
      .run({ ...options, preload: false, resultTypes: ['violations'] })
      .then(({ violations }) => (state.violations = violations));
    return state;
  }, axeOptions);
  // axe yields through timers, so the paused clock has to advance.
  const violations = await driver.waitUntil(() => scan.evaluate((state) => state.violations), 1);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const [groupName, visitScreens] of Object.entries(SCREEN_GROUPS)) {
  test(`axe finds no serious violation on ${groupName}, in either theme`, async ({ driver, page }) => {
    test.slow();
    await page.addInitScript(axe.source);
    const walker = new ScreenWalker(driver, async (screenName) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await setColorScheme(page, colorScheme);
        const violations = await findSeriousViolations(driver, AXE_OPTIONS[colorScheme]);
        expect.soft(violations, `${screenName}, ${colorScheme}`).toEqual([]);
      }
    });
    await visitScreens(walker);
  });
}
