import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CATEGORY_IDS } from '@/rules/categories';

import { launchApp } from '../../../test/driver/app-driver';
import { PLAYERS } from '../../../test/players';
import { playSession, playTrial, startRun, waitForVerdict } from '../../../test/players/session';

const SOLUTION_PATTERN = /^(\D+\d) .*Your answer.+Right answer.+\./;
const TRIALS_BEFORE_LEVEL_11 = 30;

describe.each(CATEGORY_IDS)('%s', (categoryId) => {
  const player = PLAYERS[categoryId];

  async function playLevel(level: number, missCount = 0) {
    const app = await launchApp({
      route: `/play/${categoryId}/${level}`,
      premium: true,
      sessions: 80,
      seed: level,
    });
    await playSession(app, player, missCount);
    return app;
  }

  // Whole sessions are slow, so each platform plays a share of them.
  if (Platform.OS === 'ios') {
    test('a player who only reads the screen scores 100% on level 1', async () => {
      await playLevel(1);
      expect(screen.getByTestId('accuracy')).toHaveTextContent('100%');
      expect(screen.getByText('Level 2 unlocked')).toBeOnTheScreen();
      expect(screen.getByText('Next level')).toBeOnTheScreen();
    });

    test('Review explains each mistake', async () => {
      const app = await playLevel(3, 2);
      await app.tap({ text: 'Review 2 mistakes' });
      const titles = (await app.readElements('solution')).map(
        ({ text }) => text.match(SOLUTION_PATTERN)?.[1],
      );
      expect([['Round 1', 'Round 2'], ['The same mistake in 2']]).toContainEqual(titles);
    });
  } else {
    test('a player who only reads the screen scores 100% on level 10', async () => {
      await playLevel(10);
      expect(screen.getByTestId('accuracy')).toHaveTextContent('100%');
      expect(screen.getByText('Category complete')).toBeOnTheScreen();
      expect(screen.queryByText('Next level')).toBeNull();
    });

    test('the same player climbs past level 10 in Endless', async () => {
      const app = await launchApp({ route: `/endless/${categoryId}`, premium: true });
      await startRun(app);
      for (let index = 0; index <= TRIALS_BEFORE_LEVEL_11; index += 1) {
        expect(await playTrial(app, player)).toBe('Correct');
      }
      await app.pressControl('pause');
      await app.pressControl('quit');
      expect(screen.getByTestId('reached-level')).toHaveTextContent('11');
    });
  }

  test('a free player can try the example, which scores nothing', async () => {
    const app = await launchApp({ route: `/category/${categoryId}`, seed: 3 });
    await app.tap('how-to-play');
    if (await app.isVisible('begin-example')) await app.tap('begin-example');
    await player.answerTrial(app, true);
    expect(await waitForVerdict(app)).toBe('Correct');
    expect(screen.getByTestId('solution')).toHaveTextContent(/That's how it works/);
    expect(await app.isVisible('start')).toBe(categoryId === 'memory' || categoryId === 'logic');
    await app.openRoute('/progress');
    expect(screen.getByText('Play a challenge to see progress')).toBeOnTheScreen();
  });
});
