import { expect, test } from './fixtures';

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`the pause sheet opens fully, with reduced motion set to ${reducedMotion}`, async ({
    driver,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await driver.loadUrl('/play/memory/1?from=lesson');
    await driver.pauseRun();
    await expect(driver.getByTestId('resume')).toBeInViewport({ ratio: 1 });
    await expect(driver.getByTestId('quit')).toBeInViewport({ ratio: 1 });
  });
}

test('the pause sheet hides the puzzle from view and from screen readers until Resume', async ({
  driver,
  page,
}) => {
  await driver.loadUrl('/play/language/1?sample=8&seed=1');
  await driver.run('startRun');
  const [{ text: word }] = await driver.readElements('option-0');
  await driver.pauseRun();
  await expect(driver.getByTestId(/^option-/)).toHaveCount(0);
  expect(await page.locator('body').ariaSnapshot()).not.toContain(word);
  await driver.pressControl('resume');
  expect(await driver.waitForElements('option-0')).toMatchObject([{ text: word }]);
});
