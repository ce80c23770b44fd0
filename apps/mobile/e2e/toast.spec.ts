import { expect, test } from './fixtures';

test('a toast on the Paywall stays below Close', async ({ driver }) => {
  await driver.loadUrl('/paywall?store=failed');
  await driver.pressControl('buy');
  await driver.advanceTime(2000);
  const close = await driver.getByTestId('close').boundingBox();
  const toast = await driver.getByTestId('toast').boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(close.y + close.height);
});
