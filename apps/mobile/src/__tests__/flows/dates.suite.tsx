import { screen } from '@testing-library/react-native';

import { launchApp, type AppDriver } from '../../../test/driver/app-driver';
import { PLAYERS } from '../../../test/players';
import { playSession } from '../../../test/players/session';
import { startFirstLevel } from '../../../test/run-steps';

test('a session across midnight counts on its end date', async () => {
  const app = await startFirstLevel('memory', { now: '2026-06-10T23:59:50+02:00' });
  await playSession(app, PLAYERS.memory, 2);
  const relaunchedApp = await app.relaunch();
  expect(screen.getByTestId('points-today')).toHaveTextContent('80');
  await relaunchedApp.tap({ text: 'Progress' });
  expect(screen.getByTestId('day-2026-06-11')).toHaveAccessibleName('Jun 11: 80 points');
});

test("today's points return to 0 at midnight while Home is open", async () => {
  const app = await launchApp({ sessions: 1, now: '2026-06-10T23:59:50+02:00' });
  expect(screen.getByTestId('points-today')).not.toHaveTextContent('0');
  await app.advanceTime(70_000);
  expect(screen.getByTestId('points-today')).toHaveTextContent('0');
});

test('a streak counts local dates across the start of daylight saving time', async () => {
  let app: AppDriver | undefined;
  // In UTC, these fall on the 27th, the 29th and the 29th.
  for (const now of ['2026-03-28T00:10:00+01:00', '2026-03-29T23:30:00+02:00', '2026-03-30T00:10:00+02:00']) {
    app = await startFirstLevel('language', { now, storage: app?.storage });
    await playSession(app, PLAYERS.language);
  }
  await app.relaunch({ route: '/progress' });
  expect(screen.getByTestId('streak')).toHaveTextContent('3 days');
});
