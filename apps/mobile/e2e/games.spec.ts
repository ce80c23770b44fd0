import { PLAYERS } from '../test/players';
import { playSession } from '../test/players/session';
import { expect, test } from './fixtures';

for (const [categoryId, player] of Object.entries(PLAYERS)) {
  test(`a player who only reads the screen scores 100% in ${categoryId}`, async ({ driver }) => {
    await driver.loadUrl(`/play/${categoryId}/2?sample=80&seed=2`);
    await playSession(driver, player);
    await expect(driver.getByTestId('accuracy')).toHaveText('100%');
  });
}
