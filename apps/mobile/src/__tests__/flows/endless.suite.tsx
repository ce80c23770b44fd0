import { screen } from '@testing-library/react-native';

import { selectEndlessBest } from '@/state/endless';
import { selectLevels } from '@/state/records';

import { launchApp } from '../../../test/driver/app-driver';
import { startRun } from '../../../test/players/session';
import { launchRun, playSums, readText } from '../../../test/run-steps';

const getBest = (app, relaxed = false) => selectEndlessBest(app.store.getState(), 'numeric', relaxed);

test('opens the Paywall for a free player', async () => {
  const app = await launchRun('/endless/memory', { premium: false });
  expect(screen).toHavePathname('/paywall');
  expect(await app.isVisible('lives')).toBe(false);
});

test('ends with the third miss, and stores only a best for its pace', async () => {
  const app = await launchRun('/endless/numeric');
  await playSums(app, '+x+x');
  expect(await app.readElements('lives')).toMatchObject([{ label: '1 life left' }]);
  await playSums(app, 'x');
  expect(await readText(app, 'run-score')).toBe('2');
  expect(screen.getByText('New best')).toBeOnTheScreen();
  expect([getBest(app), getBest(app, true), selectLevels(app.store.getState())]).toEqual([2, null, {}]);
});

test('keeps the best after a worse second run', async () => {
  const app = await launchRun('/endless/numeric');
  await playSums(app, '+xxx');
  await app.pressControl('play-again');
  await playSums(app, 'xxx');
  expect(await readText(app, 'endless-best')).toBe('1');
  expect(screen.getByText('2 more for a new best')).toBeOnTheScreen();
});

test("shows a new game's lesson only before the first run", async () => {
  const app = await launchApp({ route: '/endless/numeric', premium: true });
  await startRun(app);
  await playSums(app, 'xxx');
  await app.pressControl('play-again');
  expect(await app.isVisible('countdown')).toBe(true);
});

test('leads to a Review of its misses', async () => {
  const app = await launchRun('/endless/numeric');
  await playSums(app, 'xxx');
  await app.pressControl('review');
  expect(await app.readElements('solution')).toHaveLength(3);
});

test.each(['quit', 'restart'])('keeps its score on %s', async (testId) => {
  const app = await launchRun('/endless/numeric');
  await playSums(app, '+');
  await app.pressControl('pause');
  await app.pressControl(testId);
  expect(getBest(app)).toBe(1);
});

test('keeps its score if the app is killed in the background', async () => {
  const app = await launchRun('/endless/numeric');
  await playSums(app, '+');
  await app.setAppState('background');
  await app.advanceTime(100);
  expect(getBest(await app.relaunch())).toBe(1);
});
