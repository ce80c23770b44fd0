import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';

const createLogicSession = (level, seconds, date) =>
  played({ categoryId: 'logic', level, avgReactionMs: 1000 * seconds, date });
const SESSIONS = [
  createLogicSession(1, 8, '2026-06-01'),
  createLogicSession(2, 24, '2026-06-02'),
  createLogicSession(2, 16, '2026-06-03'),
];

test('opens from Progress with the rating and the verdict on recent play', async () => {
  const sessions = [4, 4, 4, 4, 10, 10, 10, 10].map((correct, index) =>
    played({ correct, date: `2026-06-0${index + 1}` }),
  );
  const app = await launchApp({ route: '/progress', sessions });
  await app.tap('best-memory');
  expect(screen.getByText('You play at level 2.1')).toBeOnTheScreen();
  expect(screen.getByTestId('recent-verdict')).toHaveTextContent('Improving');
});

test("opens from its game's page", async () => {
  const app = await launchApp({ route: '/category/logic', sessions: SESSIONS });
  await app.tap('trend');
  expect(screen).toHavePathname('/trend/logic');
});

test('shows the times of the level last played, then of a picked level', async () => {
  const app = await launchApp({ route: '/trend/logic', sessions: SESSIONS });
  expect(screen.getByTestId('trend-puzzleTime')).toHaveTextContent(
    /^Time per puzzle20\ss.*Jun 2, 2026Jun 3, 2026$/,
  );
  await app.tap('metric-level-previous');
  expect(screen.getByTestId('trend-puzzleTime')).toHaveTextContent(/^Time per puzzle8\ss$/);
});

test('omits a session that is dated in the future', async () => {
  await launchApp({
    route: '/trend/logic',
    sessions: [...SESSIONS, createLogicSession(3, 50, '2031-01-01')],
  });
  expect(screen.getAllByTestId('recent-session')).toHaveLength(3);
  expect(screen.getByTestId('metric-level')).toHaveTextContent('Level 2');
});

test('shows a switch cost just under zero as 0 ms', async () => {
  const sessions = [-1, 0, 0].map((measure) => played({ categoryId: 'flexibility', measure }));
  await launchApp({ route: '/trend/flexibility', sessions });
  expect(screen.getByTestId('trend-switchCost')).toHaveTextContent(/switch0\sms/);
});
