import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { CATEGORY_IDS } from '@/rules/categories';

import { launchApp } from '../../../test/driver/app-driver';
import { PLAYERS } from '../../../test/players';
import { playSession, startRun } from '../../../test/players/session';
import { waitForSignal } from '../../../test/players/speed';
import { getVocabulary } from '../../../test/vocabulary';

function getBarHeight(day: string) {
  const [bar] = screen.getByTestId(`day-${day}`).children;
  return StyleSheet.flatten(bar.props.style).height;
}

test('1. A fresh install has no points, and six categories are marked Premium', async () => {
  await launchApp();
  expect(screen.getByTestId('points-today')).toHaveTextContent('0');
  expect(screen.getByText('Novice')).toBeOnTheScreen();
  expect(screen.getByTestId('continue')).toHaveTextContent(/Start with Memory/);
  expect(screen.getAllByText('Level 1 of 10')).toHaveLength(8);
  expect(screen.getAllByText('Premium')).toHaveLength(6);
});

test('2. A score of 70% unlocks the next level', async () => {
  const app = await launchApp();
  await app.tap('tile-memory');
  await app.tap('level-1');
  await playSession(app, PLAYERS.memory, 3);
  expect(screen.getByTestId('accuracy')).toHaveTextContent('70%');
  expect(screen.getByText('Level 2 unlocked')).toBeOnTheScreen();

  await app.tap({ text: 'Back to category' });
  expect(screen.getByTestId('level-1')).toHaveTextContent(/70%/);
  await app.tap('level-2');
  expect(screen.getByTestId('countdown')).toBeOnTheScreen();
  expect(screen.getByText('Memory · Level 2')).toBeOnTheScreen();
});

test('3. A score of 60% leaves the next level locked', async () => {
  const app = await launchApp({ route: '/play/logic/1' });
  await playSession(app, PLAYERS.logic, 4);
  expect(screen.getByTestId('accuracy')).toHaveTextContent('60%');
  expect(screen.queryByText('Next level')).not.toBeOnTheScreen();

  await app.tap({ text: 'Back to category' });
  expect(screen.getByTestId('level-2')).toHaveTextContent(/Score 70% on level 1/);
  expect(screen.queryByRole('button', { name: /^Level 2/ })).not.toBeOnTheScreen();
});

test('4. Level 4 opens the Paywall for a free player', async () => {
  const app = await launchApp({ route: '/play/memory/1' });
  for (const level of [1, 2, 3]) {
    if (level > 1) await app.tap({ text: 'Next level' });
    await playSession(app, PLAYERS.memory, 3);
  }
  expect(screen.getByText('Level 4 unlocked')).toBeOnTheScreen();
  expect(screen.getByText('Continue with Premium')).toBeOnTheScreen();

  await app.tap({ text: 'Back to category' });
  expect(screen.getByTestId('level-4')).toHaveTextContent(/Premium/);
  await app.tap('level-4');
  await app.waitForText(/^Buy.*4\.99/);
  expect(screen).toHavePathname('/paywall');
});

test('5. A purchase removes the lock badges and opens level 1 of every category', async () => {
  const app = await launchApp();
  await app.tap('tile-speed');
  await app.tap('level-1');
  await app.tap(await app.waitForText(/^Buy.*4\.99/));
  await app.waitForElements('level-1');
  expect(screen.getByTestId('level-1')).toHaveTextContent(/Play$/);

  await app.tap('back');
  expect(screen.getAllByTestId(/^tile-/)).toHaveLength(8);
  expect(screen.queryByText('Premium')).not.toBeOnTheScreen();
  for (const categoryId of CATEGORY_IDS) {
    await startRun(await app.relaunch({ route: `/play/${categoryId}/1` }));
    expect(screen.getByTestId('trial-count')).toHaveTextContent(/^1\//);
  }
});

test('6. Restore finds the purchase after a reinstall', async () => {
  const app = await launchApp({ billing: { owned: ['app.eightwits.premium'] } });
  expect(screen.getAllByText('Premium')).toHaveLength(6);
  await app.tap({ text: 'Settings' });
  await app.pressControl('restore');

  await app.relaunch();
  expect(screen.getAllByTestId(/^tile-/)).toHaveLength(8);
  expect(screen.queryByText('Premium')).not.toBeOnTheScreen();
});

test('7. Offline, the store is unavailable and play still works', async () => {
  const app = await launchApp({ route: '/paywall', billing: { offline: true } });
  await app.waitForText('Store unavailable, try later');
  await app.tap(screen.getByLabelText('Close'));
  await app.tap('continue');
  await playSession(app, PLAYERS.memory);
  expect(screen.getByTestId('accuracy')).toHaveTextContent('100%');
});

test('8. A tap on violet counts as wrong', async () => {
  const app = await launchApp({ route: '/play/speed/1', premium: true });
  let hasTappedViolet = false;
  async function answerTrial() {
    if (hasTappedViolet || (await waitForSignal(app)) === 'cyan') return PLAYERS.speed.answerTrial(app, true);
    await app.tap('touch-area');
    hasTappedViolet = true;
    expect(screen.getByTestId('verdict')).toHaveTextContent('Wrong');
  }
  await playSession(app, { answerTrial });
  expect(screen.getByText(/35 of 36 correct/)).toBeOnTheScreen();
});

test('9. Sessions on two consecutive days give two bars and a streak of 2', async () => {
  const app = await launchApp({ route: '/play/logic/1' });
  await playSession(app, PLAYERS.logic, 5);
  jest.setSystemTime(new Date('2026-06-11T10:00:00+02:00'));
  await app.tap({ text: 'Retry' });
  await playSession(app, PLAYERS.logic);

  await app.relaunch({ route: '/progress' });
  expect(screen.getByTestId('day-2026-06-10')).toHaveAccessibleName('Jun 10: 50 points');
  expect(screen.getByTestId('day-2026-06-11')).toHaveAccessibleName('Jun 11: 150 points');
  expect(['2026-06-09', '2026-06-10', '2026-06-11'].map(getBarHeight)).toEqual([3, 40, 120]);
  expect(screen.getByTestId('streak')).toHaveTextContent('2 days');
});

test('10. The first session earns an achievement with the date', async () => {
  const app = await launchApp({ route: '/play/logic/1' });
  await playSession(app, PLAYERS.logic, 1);
  expect(screen.getByText('First session')).toBeOnTheScreen();

  await app.relaunch({ route: '/achievements' });
  expect(screen.getAllByTestId(/^achievement-/)).toHaveLength(11);
  expect(screen.getByTestId('achievement-firstSession')).toHaveTextContent(/Earned Jun 10, 2026/);
  expect(screen.getByTestId('achievement-sessions50')).toHaveTextContent(/1 of 50 sessions/);
});

test('11. Reset clears points and achievements, and keeps the purchase', async () => {
  const app = await launchApp({ route: '/achievements', premium: true, sessions: 20 });
  expect(screen.getByTestId('achievement-firstSession')).toHaveTextContent(/Earned/);
  await app.tap({ text: 'Settings' });
  await app.tap({ text: 'Reset progress' });
  await app.tap({ text: 'Reset' });
  await app.waitForText('Progress was reset');

  const relaunchedApp = await app.relaunch();
  expect(screen.getByTestId('points-today')).toHaveTextContent('0');
  expect(screen.getByText('500 to Apprentice')).toBeOnTheScreen();
  expect(screen.getByTestId('continue')).toHaveTextContent(/Start with Memory/);
  expect(screen.queryByText('Premium')).not.toBeOnTheScreen();
  await relaunchedApp.tap({ text: 'Achievements' });
  expect(screen.getByText('0 of 11 earned')).toBeOnTheScreen();
});

test('12. German applies to the interface and to the words of the Language game', async () => {
  const app = await launchApp({ route: '/settings', premium: true });
  await app.tap('language');
  await app.tap({ text: 'Deutsch' });
  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();

  await app.openRoute('/play/language/1');
  await startRun(app);
  const words = (await app.readElements(/^option-/)).map(({ text }) => text);
  expect(words).toHaveLength(4);
  expect(words.filter((word) => getVocabulary('de').sensesByText.has(word))).toEqual(words);
});
