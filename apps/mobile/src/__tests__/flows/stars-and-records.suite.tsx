import { screen, within } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';
import { PLAYERS } from '../../../test/players';
import { playSession } from '../../../test/players/session';

describe('stars', () => {
  // 3 + 2 stars in Memory, and 1 + 0 in Logic.
  const sessions = [
    { correct: 10 },
    { level: 2, correct: 9 },
    { categoryId: 'logic', correct: 8 },
    { categoryId: 'logic', level: 2, correct: 6 },
  ].map((facts) => played({ date: '2026-06-09', ...facts }));

  test("a tile shows its game's sum", async () => {
    await launchApp({ sessions });
    expect(within(screen.getByTestId('tile-memory')).getByLabelText('5 of 30 stars')).toBeOnTheScreen();
  });

  test('Progress shows the sum of all games', async () => {
    await launchApp({ route: '/progress', sessions });
    expect(screen.getByLabelText('6 of 240 stars')).toBeOnTheScreen();
  });
});

test.each([
  [3400, 'Fastest yet'],
  [1400, 'Record: 1.4 s'],
])('a pass at about 2 s an answer, after a record of %i ms, shows "%s"', async (avgReactionMs, expected) => {
  const sessions = [played({ categoryId: 'patterns', date: '2026-06-09', avgReactionMs })];
  const app = await launchApp({ route: '/play/patterns/1', premium: true, sessions });
  await playSession(app, {
    async answerTrial(driver, isCorrect) {
      await driver.advanceTime(2000);
      await PLAYERS.patterns.answerTrial(driver, isCorrect);
    },
  });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
