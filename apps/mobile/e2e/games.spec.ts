import { CATEGORY_IDS } from '../src/rules/categories';
import { expect, test } from './fixtures';

for (const categoryId of CATEGORY_IDS) {
  test(`a player who only reads the screen scores 100% in ${categoryId}`, async ({ driver }) => {
    await driver.loadUrl(`/play/${categoryId}/2?sample=80&seed=2`);
    await driver.run('playSession', categoryId);
    await expect(driver.getByTestId('accuracy')).toHaveText('100%');
  });
}
