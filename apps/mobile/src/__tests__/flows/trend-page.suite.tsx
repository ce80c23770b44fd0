import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';
import { PLAYERS } from '../../../test/players';
import { playSession } from '../../../test/players/session';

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

test.each([
  [1, 'Too early to say'],
  [20, 'No clear change'],
])('after %i equal scores says "%s"', async (sessionCount, expectedVerdict) => {
  const sessions = Array.from({ length: sessionCount }, () => played({ level: 5, date: '2026-06-01' }));
  await launchApp({ route: '/trend/memory', sessions });
  expect(screen.getByTestId('recent-verdict')).toHaveTextContent(expectedVerdict);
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

test('shows the mean accuracy of the level last played', async () => {
  const sessions = [
    played({ level: 1, correct: 10, date: '2026-06-01' }),
    played({ level: 2, correct: 6, date: '2026-06-02' }),
    played({ level: 2, correct: 9, date: '2026-06-03' }),
  ];
  await launchApp({ route: '/trend/memory', sessions });
  expect(screen.getByTestId('trend-accuracy')).toHaveTextContent(/^Accuracy75%/);
});

test('shows the answer time that a played session measured', async () => {
  const app = await launchApp({ route: '/play/logic/1' });
  async function answerTrial() {
    await app.advanceTime(20_000);
    await PLAYERS.logic.answerTrial(app, true);
  }
  await playSession(app, { answerTrial });
  await app.openRoute('/trend/logic');
  // The player polls for each puzzle, which adds a fraction of a second.
  expect(screen.getByTestId('trend-puzzleTime')).toHaveTextContent(/^Time per puzzle20(\.\d)?\ss$/);
});

test('averages only the sessions at the pace last played', async () => {
  const sessions = [...SESSIONS, { ...createLogicSession(2, 40, '2026-06-04'), relaxed: true }];
  await launchApp({ route: '/trend/logic', sessions });
  expect(screen.getByTestId('metric-level')).toHaveTextContent('Level 2 · Relaxed pace');
  expect(screen.getByTestId('trend-puzzleTime')).toHaveTextContent(/^Time per puzzle40\ss$/);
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
