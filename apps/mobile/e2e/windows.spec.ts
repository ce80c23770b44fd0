import { CATEGORY_IDS } from '../src/rules/categories';
import { expect, forEachLevel, test } from './fixtures';

const WINDOW_SIZES = {
  'split screen': [412, 430],
  landscape: [844, 390],
  'unfolded phone': [841, 673],
  tablet: [820, 1180],
};

/** Runs in the page. Lists the answer targets that overlap each other or are not wholly in the window. */
function findBoardFaults() {
  const TOLERANCE_PX = 1;
  const targets = [...document.querySelectorAll('[data-testid]')]
    .filter((element) => /^(cell-|option-|slot-|check$|touch-area$)/.test(element.dataset.testid))
    .map((element) => ({ testId: element.dataset.testid, ...element.getBoundingClientRect().toJSON() }));
  return targets.flatMap(({ testId, left, right, top, bottom }, index) => {
    if (Math.max(-left, -top, right - innerWidth, bottom - innerHeight) > TOLERANCE_PX)
      return `outside: ${testId}`;
    return targets
      .slice(index + 1)
      .filter(
        (other) =>
          Math.min(other.right - left, right - other.left, other.bottom - top, bottom - other.top) >
          TOLERANCE_PX,
      )
      .map((other) => `overlap: ${testId} and ${other.testId}`);
  });
}

test('level 10 of each game fits each window after a resize during a trial', async ({ driver, page }) => {
  const levels = CATEGORY_IDS.map((categoryId) => ({ categoryId, level: 10 }));
  const phoneSize = page.viewportSize();
  await forEachLevel(driver, levels, async ({ categoryId }) => {
    for (const [windowName, [width, height]] of Object.entries(WINDOW_SIZES)) {
      await driver.advanceTime(200);
      await driver.resize(width, height);
      expect.soft(await page.evaluate(findBoardFaults), windowName).toEqual([]);
      expect.soft(await driver.run('findLayoutFaults'), windowName).toEqual([]);
      expect(await driver.run('playTrial', categoryId), windowName).toBe('Correct');
    }
    await page.setViewportSize(phoneSize);
  });
});

test("Memory's tiles grow on a tablet", async ({ driver }) => {
  await driver.loadUrl('/play/memory/1?from=lesson');
  await driver.run('startRun');
  const getTileWidth = async () => (await driver.getByTestId('cell-0').boundingBox()).width;
  const phoneWidth = await getTileWidth();
  await driver.resize(...WINDOW_SIZES.tablet);
  expect(await getTileWidth()).toBeGreaterThan(1.5 * phoneWidth);
});

test("Mental flexibility's card stays below its rule in split screen", async ({ driver }) => {
  await driver.loadUrl('/play/flexibility/10?sample=80&seed=1');
  await driver.run('startRun');
  await driver.resize(...WINDOW_SIZES['split screen']);
  await driver.waitForElements('dealt-card');
  const rule = await driver.getByTestId('rule').boundingBox();
  const card = await driver.getByTestId('dealt-card').boundingBox();
  expect(card.y).toBeGreaterThanOrEqual(rule.y + rule.height);
});
