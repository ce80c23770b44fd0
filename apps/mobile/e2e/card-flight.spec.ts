import { expect, test } from './fixtures';

test("Mental flexibility's card flies to the chosen pile", async ({ driver, page }) => {
  await driver.loadUrl('/play/flexibility/1?sample=80&seed=1');
  await driver.run('startRun');
  await driver.waitForElements('dealt-card');
  await driver.tap('option-3');
  await driver.advanceTime(300);

  const card = await page.getByTestId('dealt-card').boundingBox();
  const pile = await page.getByTestId('option-3').boundingBox();
  expect(card.x).toBeGreaterThan(pile.x);
  expect(card.x + card.width).toBeLessThan(pile.x + pile.width);
  expect(card.y + card.height).toBeGreaterThan(pile.y);
});
