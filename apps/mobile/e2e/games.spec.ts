import { CATEGORY_IDS } from '../src/rules/categories';
import { expect, forEachLevel, test } from './fixtures';

test('a player who only reads the screen scores 100% in each game', async ({ driver }) => {
  const levels = CATEGORY_IDS.map((categoryId) => ({ categoryId, level: 2 }));
  await forEachLevel(driver, levels, async ({ categoryId }) => {
    await driver.run('playSession', categoryId);
    await expect(driver.getByTestId('accuracy')).toHaveText('100%');
  });
});
