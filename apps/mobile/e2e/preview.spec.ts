import { expect, test } from './fixtures';

test('the preview serves its favicon', async ({ driver, page }) => {
  await driver.loadUrl('/');
  const url = await page.locator('link[rel~=icon]').getAttribute('href');
  expect((await page.request.get(url)).headers()['content-type']).toMatch(/^image\//);
});

test("the browser's download of an export can be imported", async ({ driver, page }) => {
  await driver.loadUrl('/settings?sample=20');
  let path: string | undefined;
  page.once('download', async (download) => (path = await download.path()));
  await driver.pressControl('export');
  await driver.selectImportFile(await driver.waitUntil(() => path));
  await driver.waitUntil(() => page.getByText('You already have every session in this file.').count());
});

test("a screen reader's click answers a trial", async ({ driver }) => {
  await driver.loadUrl('/play/speed/1?sample=8&seed=1');
  await driver.run('startRun');
  await driver.waitForElements('signal-cyan');
  await driver.getByTestId('touch-area').dispatchEvent('click');
  expect(await driver.run('waitForVerdict')).toBe('Correct');
});

test('Space toggles a switch once', async ({ driver, page }) => {
  await driver.loadUrl('/settings');
  await page.getByRole('switch', { name: 'Sound' }).press('Space');
  await expect(page.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
});

test.describe('keyboard focus', () => {
  /** Presses Tab until `controlCount` buttons or tabs have had the focus, and returns their labels. */
  async function collectFocusedLabels(page, controlCount: number) {
    const labels = [];
    while (labels.length < controlCount) {
      await page.keyboard.press('Tab');
      labels.push(...(await page.locator(':focus:is([role="button"], [role="tab"])').allInnerTexts()));
    }
    return labels;
  }

  async function openResetDialog(driver) {
    await driver.loadUrl('/settings');
    await driver.pressControl('reset');
  }

  test('skips the controls of an inactive tab', async ({ driver, page }) => {
    await driver.loadUrl('/');
    await page.getByRole('tab', { name: 'Progress' }).click();
    const labels = await collectFocusedLabels(page, 4);
    expect(labels).toEqual(['Achievements', 'Settings', 'Start with Memory', 'Home']);
  });

  test('stays inside an open dialog', async ({ driver, page }) => {
    await openResetDialog(driver);
    const labels = await collectFocusedLabels(page, 6);
    expect(new Set(labels.filter(Boolean))).toEqual(new Set(['Cancel', 'Reset']));
  });

  test('Escape closes a dialog', async ({ driver, page }) => {
    await openResetDialog(driver);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
  });
});
