import axe from 'axe-core';

import { expect, test } from './fixtures';
import { SCREEN_GROUPS, ScreenWalker } from './screen-groups';

async function setColorScheme(page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  // Paper's ripple changes its background with a CSS transition.
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.cancel()));
}

async function findSeriousViolations(phone) {
  const scan = await phone.page.evaluateHandle(() => {
    const state = { violations: null };
    window.axe
      .run({ preload: false, resultTypes: ['violations'] })
      .then(({ violations }) => (state.violations = violations));
    return state;
  });
  // axe yields through timers, so the paused clock has to advance.
  const violations = await phone.until(() => scan.evaluate((state) => state.violations), 1);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const [groupName, visitScreens] of Object.entries(SCREEN_GROUPS)) {
  test(`axe finds no serious violation on ${groupName}, in either theme`, async ({ phone, page }) => {
    test.slow();
    await page.addInitScript(axe.source);
    const walker = new ScreenWalker(phone, async (screenName) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await setColorScheme(page, colorScheme);
        expect.soft(await findSeriousViolations(phone), `${screenName}, ${colorScheme}`).toEqual([]);
      }
    });
    await visitScreens(walker);
  });
}
