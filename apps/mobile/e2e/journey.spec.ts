import { expect, test } from './fixtures';

test('a new player passes a level, buys Premium, and keeps both after a reload', async ({ driver, page }) => {
  await driver.loadUrl('/?seed=1');
  await driver.pressControl('continue');
  await driver.run('playSession', 'memory', 3);
  await expect(page.getByText('Level 2 unlocked')).toBeVisible();

  await page.getByRole('button', { name: 'Back to category' }).click();
  for (const testId of ['back', 'tile-speed', 'level-1']) await driver.pressControl(testId);
  await expect(driver.getByTestId('buy')).toContainText('$4.99');
  await driver.pressControl('buy');
  await driver.waitForElements('level-1');

  await driver.loadUrl('/?seed=1&store=offline');
  await expect(driver.getByTestId('points-today')).toHaveText('70');
  for (const testId of ['tile-speed', 'level-1']) await driver.pressControl(testId);
  await driver.run('startRun');
  expect(await driver.run('playTrial', 'speed')).toBe('Correct');
});
