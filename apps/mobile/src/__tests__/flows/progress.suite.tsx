import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';

test('shows the total points of all days', async () => {
  // 70 points, then 100 and the bonus of 50.
  const sessions = [played({ date: '2026-01-08' }), played({ date: '2026-06-09', correct: 10 })];
  await launchApp({ route: '/progress', sessions });
  expect(screen.getByTestId('points-total')).toHaveTextContent('220');
});

test('shows a rating on the skill wheel only for a played game', async () => {
  // The rating is the level at which the player scores 70%.
  const sessions = [played({ categoryId: 'logic', level: 2, correct: 7, date: '2026-06-09' })];
  await launchApp({ route: '/progress', sessions });
  expect(screen.getByTestId('rating-logic')).toHaveTextContent('Logic2');
  expect(screen.getByTestId('rating-memory')).toHaveTextContent('Memory–');
});

test('gives the date and the points of a tapped bar', async () => {
  const app = await launchApp({ route: '/progress', sessions: [played({ date: '2026-06-03' })] });
  await app.tap('day-2026-06-03');
  expect(screen.getByTestId('selected-day')).toHaveTextContent('Jun 3, 202670 points');
});

test('names no best day after 14 days without play', async () => {
  await launchApp({ route: '/progress', sessions: [played({ date: '2026-05-01' })] });
  expect(screen.getByText('Last 14 days')).toBeOnTheScreen();
  expect(screen.queryByText(/Best day/)).not.toBeOnTheScreen();
});
