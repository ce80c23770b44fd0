import { expect, test } from './fixtures';
import { PLAYERS } from './players';
import { hearVerdict, playSession } from './players/player';

for (const [game, player] of Object.entries(PLAYERS)) {
  test.describe(game, () => {
    for (const level of [1, 10]) {
      test(`a player who only reads the screen scores 100% on level ${level}`, async ({ phone }) => {
        await phone.open(`/play/${game}/${level}?sample=80&seed=${level}`);
        await playSession(phone, player);
        await expect(phone.id('accuracy')).toHaveText('100%');
        await expect(phone.text(level === 10 ? 'Category complete' : 'Level 2 unlocked')).toHaveCount(1);
        await expect(phone.button('Next level')).toHaveCount(level === 10 ? 0 : 1);
      });
    }

    test('a free player can try its example, which scores nothing', async ({ phone }) => {
      await phone.open(`/category/${game}?seed=3`);
      await phone.button('How to play').click();
      await phone.sees(phone.id('begin-example').or(phone.text('Try it. No clock, no score.')));
      if (await phone.id('begin-example').count()) await phone.id('begin-example').click();
      await player(phone, true);
      expect(await hearVerdict(phone)).toBe('Correct');
      await expect(phone.id('solution')).toContainText("That's how it works");
      await expect(phone.id('start')).toHaveCount(game === 'memory' || game === 'logic' ? 1 : 0);
      await phone.open('/progress');
      await expect(phone.text('Play a challenge to see progress')).toBeVisible();
    });

    test('each mistake is explained', async ({ phone }) => {
      await phone.open(`/play/${game}/3?sample=80&seed=4`);
      await playSession(phone, player, 2);
      await phone.button('Review 2 mistakes').click();
      await expect(phone.id('solution')).toHaveText([
        /^Round 1 .*Your answer.+Right answer.+\./,
        /^Round 2 .*Your answer.+Right answer.+\./,
      ]);
    });
  });
}
