import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';
import { PLAYERS } from '../../../test/players';
import { playSession, startRun } from '../../../test/players/session';

test('a whole circuit leads from Result to Result and ends on its summary', async () => {
  const previousDay = await launchApp({ premium: true, sessions: 12 });
  const app = await previousDay.relaunch({ now: '2026-06-11T10:00:00+02:00' });
  expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
  const titles = (await app.readElements('circuit-step')).map(({ text }) => text.match(/^.+ · Level \d+/)[0]);

  await app.tap(screen.getAllByTestId('circuit-step')[0]);
  for (const title of titles) {
    await startRun(app);
    expect(screen.getByText(title)).toBeOnTheScreen();
    await playSession(app, PLAYERS[screen.getSearchParams().id]);
    await app.tap('onward');
  }
  expect(screen.getByRole('heading', { name: 'Circuit complete' })).toBeOnTheScreen();
  expect(screen.getAllByText('100%')).toHaveLength(3);

  await app.tap({ text: 'Done' });
  expect(screen.getByText('3 of 3 done')).toBeOnTheScreen();
  expect(await app.readElements('circuit-step')).toMatchObject(
    titles.map((title) => ({ text: expect.stringContaining(`${title}Played`) })),
  );
});

test('a trend page shows the measure of one session, and claims no trend', async () => {
  const app = await launchApp({ route: '/play/logic/1' });
  async function answerTrial() {
    await app.advanceTime(20_000);
    await PLAYERS.logic.answerTrial(app, true);
  }
  await playSession(app, { answerTrial });

  const relaunchedApp = await app.relaunch({ route: '/progress' });
  expect(screen.getByLabelText(/^Memory: 0, Logic: 1, /)).toBeOnTheScreen();
  await relaunchedApp.tap('best-logic');
  expect(screen.getByTestId('trend-puzzleTime')).toHaveTextContent(/20(\.\d)?\ssToo early to say/);
});

test('a trend page reports improvement after eight ever faster sessions', async () => {
  const sessions = [20, 18, 16, 14, 12, 10, 8, 6].map((seconds, index) =>
    played({ categoryId: 'logic', date: `2026-06-0${index + 1}`, correct: 10, avgReactionMs: seconds * 1000 }),
  );
  await launchApp({ route: '/trend/logic', sessions });
  expect(screen.getByTestId('trend-puzzleTime')).toHaveTextContent(/10\ssImproving/);
  expect(screen.getByTestId('trend-accuracy')).toHaveTextContent(/100%No clear change/);
  expect(screen.getAllByTestId('recent-session')).toHaveLength(8);
});
