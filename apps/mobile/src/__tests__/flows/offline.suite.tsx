import { CATEGORY_IDS } from '@/rules/categories';

import { launchApp } from '../../../test/driver/app-driver';
import { PLAYERS } from '../../../test/players';
import { playSession, playTrial, startRun } from '../../../test/players/session';

const openConnection = jest.fn();

beforeEach(() => {
  Object.assign(globalThis, {
    fetch: openConnection,
    XMLHttpRequest: openConnection,
    WebSocket: openConnection,
  });
});

test('every tab and game works, and makes no network request', async () => {
  const app = await launchApp({ premium: true, sessions: 8, billing: { offline: true } });
  for (const text of ['Progress', 'Achievements', 'Settings', 'Home']) await app.tap({ text });
  for (const categoryId of CATEGORY_IDS) {
    await app.pressControl(`tile-${categoryId}`);
    await app.pressControl('level-1');
    await startRun(app);
    expect(await playTrial(app, PLAYERS[categoryId])).toBe('Correct');
    for (const testId of ['pause', 'quit', 'back']) await app.tap(testId);
  }
  expect(openConnection).not.toHaveBeenCalled();
});

test('Result and Review work, and make no network request', async () => {
  const app = await launchApp({ route: '/play/logic/1', billing: { offline: true } });
  await playSession(app, PLAYERS.logic, 1);
  await app.pressControl('review');
  expect(await app.readElements('solution')).toHaveLength(1);
  expect(openConnection).not.toHaveBeenCalled();
});
