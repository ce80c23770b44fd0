import { screen } from '@testing-library/react-native';

import { CATEGORY_IDS } from '@/rules/categories';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';
import { PLAYERS } from '../../../test/players';
import { playSession } from '../../../test/players/session';

async function playLevel(categoryId, level, { missCount = 0, history = [], premium = true } = {}) {
  const sessions = history.map((facts) => played({ categoryId, date: '2026-06-09', ...facts }));
  const app = await launchApp({ route: `/play/${categoryId}/${level}?from=lesson`, premium, sessions });
  await playSession(app, PLAYERS[categoryId], missCount);
  return app;
}

test('names the bonus of a perfect session', async () => {
  await playLevel('patterns', 1);
  expect(screen.getByText('Perfect!')).toBeOnTheScreen();
  expect(screen.getByTestId('points-earned')).toHaveTextContent('+150');
  expect(screen.getByText('with 50 bonus')).toBeOnTheScreen();
});

test('gives the 80th level and a new rank a card each', async () => {
  // 7 × 700 + 630 points before the session, and 1,050 in it, cross Expert's 6,000.
  const history = CATEGORY_IDS.map((categoryId) => ({
    categoryId,
    level: categoryId === 'patterns' ? 9 : 10,
  }));
  await playLevel('patterns', 10, { history });
  const [completion, rank] = screen.getAllByTestId('milestone');
  expect(completion).toHaveTextContent(/All 80 levels passed/);
  expect(rank).toHaveTextContent(/New rankExpert/);
});

test('tells a free player about Logic after Memory 3', async () => {
  await playLevel('memory', 3, { history: [{ level: 2 }], premium: false });
  expect(screen.getByText('Logic is free too')).toBeOnTheScreen();
});

test('says how close a failure was, with a tip', async () => {
  await playLevel('patterns', 1, { missCount: 4 });
  expect(screen.getByText('One more would have passed')).toBeOnTheScreen();
  expect(screen.getByTestId('tip')).toHaveTextContent(/4/);
});

test('does not ask for a pass of a level that is already passed', async () => {
  await playLevel('patterns', 1, { missCount: 4, history: [{ correct: 9 }] });
  expect(screen.getByRole('heading')).toHaveTextContent('Not your best this time');
});

test('offers one session at Relaxed pace after a second failure', async () => {
  const app = await playLevel('patterns', 1, { missCount: 4, history: [{ correct: 5 }] });
  await app.tap({ text: 'Retry relaxed' });
  await playSession(app, PLAYERS.patterns);
  expect(app.store.getState()).toMatchObject({
    lastResult: { session: { relaxed: true } },
    settings: { relaxed: false },
  });
});

test('names Relaxed pace, and leads with it after a failure at that pace', async () => {
  const app = await launchApp({ route: '/play/patterns/1?from=lesson&pace=relaxed', premium: true });
  await playSession(app, PLAYERS.patterns, 4);
  expect(screen.getByText('Patterns · Level 1 · Relaxed pace')).toBeOnTheScreen();
  const labels = (await app.readElements({ role: 'button' })).map(({ label }) => label);
  expect(labels.slice(-3)).toEqual(['Retry relaxed', 'Retry', 'Back to category']);
});
