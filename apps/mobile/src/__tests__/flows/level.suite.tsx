import { screen } from '@testing-library/react-native';

import { selectRecentWords } from '@/state/recent-words';
import { PALETTES } from '@/theme/tokens';

import { launchApp } from '../../../test/driver/app-driver';
import { PLAYERS } from '../../../test/players';
import { launchRun, playSums, readText } from '../../../test/run-steps';

test('counts down with its name, what is new and its limit at the chosen pace', async () => {
  await launchApp({ route: '/play/attention/3?pace=relaxed', premium: true, sessions: 80 });
  expect(screen.getByText('Attention · Level 3')).toBeOnTheScreen();
  expect(screen.getByText(/^New · ./)).toBeOnTheScreen();
  expect(screen.getByText('16 s for each answer at Relaxed pace')).toBeOnTheScreen();
});

test('of Memory names Relaxed pace in its countdown, although it has no time limit', async () => {
  await launchApp({ route: '/play/memory/1?from=lesson', settings: { relaxed: true } });
  expect(screen.getByText('No time limit · Relaxed pace')).toBeOnTheScreen();
});

test('shows a streak from the fifth correct answer until a miss', async () => {
  const app = await launchRun('/play/numeric/1');
  await playSums(app, '++++');
  expect(await app.isVisible('answer-streak')).toBe(false);
  await playSums(app, '+');
  expect(await readText(app, 'answer-streak')).toBe('5 in a row');
  await playSums(app, 'x');
  expect(await app.isVisible('answer-streak')).toBe(false);
});

test('marks the pass as secured at 11 of 15', async () => {
  const app = await launchRun('/play/numeric/1');
  await playSums(app, '+'.repeat(10));
  expect(await app.isVisible('pass-secured')).toBe(false);
  await playSums(app, '+');
  expect(await readText(app, 'pass-secured')).toBe('Pass secured');
});

test('turns its timer red for the last 30% of the time limit', async () => {
  const app = await launchRun('/play/numeric/1');
  const readTimerColors = async () =>
    (await app.readElements({ role: 'timer' })).flatMap(({ colors }) => colors);
  await app.advanceTime(6700);
  expect(await readTimerColors()).not.toContain(PALETTES.light.bad);
  await app.advanceTime(600);
  expect(await readTimerColors()).toContain(PALETTES.light.bad);
});

test('counts a finger that lands in time and lifts after the limit', async () => {
  const app = await launchRun('/play/numeric/1');
  await app.advanceTime(9900);
  expect(screen.getByTestId('time-left')).toHaveTextContent('1 s');
  const finger = await app.putFingerDown('option-0');
  await app.advanceTime(300);
  await app.touchScreen.liftFinger(finger);
  expect(await readText(app, 'verdict')).toMatch(/^(Correct|Wrong)$/);
});

test("keeps a miss's explanation until Next, whose double tap answers nothing", async () => {
  const app = await launchRun('/play/patterns/1');
  await PLAYERS.patterns.answerTrial(app, false);
  await app.advanceTime(60_000);
  expect(await readText(app, 'solution')).toContain('Right answer');
  await app.doubleTap('next', 'option-0');
  expect([await readText(app, 'trial-count'), await app.isVisible('verdict')]).toEqual(['2/10', false]);
});

test('records only the words that it has shown', async () => {
  const app = await launchRun('/play/language/1');
  const words = (await app.readElements(/^option-/)).map(({ text }) => text);
  expect(selectRecentWords(app.store.getState()).toSorted()).toEqual(words.toSorted());
});
