import { expect, test } from './fixtures';

test('a rendering error shows an error screen that leads to Home', async ({ phone, page, consoleErrors }) => {
  await phone.open('/?sample=20');
  const pointsBeforeError = await phone.id('points-today').innerText();
  // Progress calls Math.sin while it renders the skill chart.
  await page.evaluate(() => {
    Math.sin = () => {
      throw new Error('Injected error');
    };
  });

  await phone.tab('Progress');
  await expect(phone.text('Something went wrong')).toBeVisible();
  await phone.button('Go to Home').click();

  await phone.sees(phone.id('points-today'));
  await expect(phone.id('points-today')).toHaveText(pointsBeforeError);
  await expect(page).toHaveURL('/');
  const unexpectedErrors = consoleErrors.splice(0).filter((error) => !error.includes('Injected error'));
  expect(unexpectedErrors).toEqual([]);
});

test.describe('Appearance', () => {
  const LIGHT_TEXT_COLOR = 'rgb(20, 24, 41)';
  const DARK_TEXT_COLOR = 'rgb(242, 244, 252)';
  const getTitle = (page) => page.getByRole('heading', { name: 'Settings' });

  test('follows the device by default', async ({ phone, page }) => {
    await phone.open('/settings');
    await expect(getTitle(page)).toHaveCSS('color', LIGHT_TEXT_COLOR);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(getTitle(page)).toHaveCSS('color', DARK_TEXT_COLOR);
  });

  test('Light overrides a dark device, also after a restart', async ({ phone, page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await phone.open('/settings');
    await page.getByRole('radio', { name: 'Light' }).click();
    await expect(getTitle(page)).toHaveCSS('color', LIGHT_TEXT_COLOR);
    await phone.open('/settings');
    await expect(getTitle(page)).toHaveCSS('color', LIGHT_TEXT_COLOR);
  });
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

  async function openResetDialog(phone) {
    await phone.open('/settings');
    await phone.id('reset').click();
    await phone.wait(300);
  }

  test('skips the controls of an inactive tab', async ({ phone, page }) => {
    await phone.open('/');
    await phone.tab('Progress');
    const labels = await collectFocusedLabels(page, 4);
    expect(labels).toEqual(['Achievements', 'Settings', 'Start with Memory', 'Home']);
  });

  test('stays inside an open dialog', async ({ phone, page }) => {
    await openResetDialog(phone);
    const labels = await collectFocusedLabels(page, 6);
    expect(new Set(labels.filter(Boolean))).toEqual(new Set(['Cancel', 'Reset']));
  });

  test('Escape closes a dialog', async ({ phone, page }) => {
    await openResetDialog(phone);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
  });
});
