import { screen } from '@testing-library/react-native';

import { selectLevels } from '@/state/records';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';
import { startRun } from '../../../test/players/session';
import { launchRun, playSums, readText } from '../../../test/run-steps';

test("opens from its game's page", async () => {
  const app = await launchApp({ route: '/category/numeric', premium: true });
  await app.tap('practice');
  expect(screen).toHavePathname('/practice/numeric');
});

test('starts at the rating, not at the highest unlocked level', async () => {
  const sessions = [played({ level: 6, correct: 7 })];
  await startRun(await launchApp({ route: '/practice/memory', premium: true, sessions }));
  expect(screen.getByTestId('practice-level')).toHaveTextContent('Level 6');
});

test('starts on the requested level and moves both ways', async () => {
  const app = await launchRun('/practice/numeric?level=5');
  await playSums(app, 'x');
  expect(await readText(app, 'practice-level')).toBe('Level 4');
  await playSums(app, '+++');
  expect(await readText(app, 'practice-level')).toBe('Level 5');
});

test('does not rise on an answer after a hint', async () => {
  const app = await launchRun('/practice/numeric');
  await playSums(app, '++');
  await app.pressControl('hint');
  expect(await app.isVisible('hint-text')).toBe(true);
  await playSums(app, '+');
  expect(await readText(app, 'practice-level')).toBe('Level 1');
});

test.each(['/play/numeric/1', '/endless/numeric'])('has the only Hint button: %s has none', async (route) => {
  const app = await launchRun(route);
  expect([await app.isVisible('prompt'), await app.isVisible('hint')]).toEqual([true, false]);
});

test('stops at level 3 for a free player, and says so', async () => {
  const app = await launchRun('/practice/logic?level=9', { premium: false });
  expect(await readText(app, 'practice-level')).toBe('Level 3');
  expect(screen.getByText('Free up to level 3')).toBeOnTheScreen();
});

test('unlocks nothing, so its summary offers the highest playable level', async () => {
  const app = await launchRun('/practice/numeric?level=5');
  await playSums(app, '+x');
  await app.pressControl('finish');
  expect(await readText(app, 'correct-count')).toBe('1 of 2');
  expect(await readText(app, 'play-level')).toBe('Play level 1');
  expect(selectLevels(app.store.getState())).toEqual({});
});

test("leads from its summary to its game's page", async () => {
  const app = await launchRun('/practice/numeric');
  await playSums(app, '+');
  await app.pressControl('finish');
  await app.pressControl('to-category');
  expect(screen).toHavePathname('/category/numeric');
});
