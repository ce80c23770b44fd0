import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { PLAYERS } from '../../../test/players';
import { startRun } from '../../../test/players/session';

const WITH_HIDDEN = { includeHiddenElements: true };

async function startGame(route, device = {}) {
  const app = await launchApp({ route, premium: true, sessions: 80, seed: 2, device });
  await startRun(app);
  return app;
}

test('Numeric shows the school signs in German', async () => {
  await startGame('/play/numeric/9', { locale: 'de-DE' });
  expect(screen.getByTestId('prompt')).toHaveTextContent(/^[^×÷]*[:·][^×÷]*$/);
});

test('Numeric poses the first operation as its first hint', async () => {
  const app = await startGame('/practice/numeric?level=10');
  const [prompt] = await app.waitForElements('prompt');
  await app.pressControl('hint');
  expect(screen.getByTestId('hint-text')).toHaveTextContent(`Start with ${prompt.text.match(/^\d+ . \d+/)}.`);
});

test('Patterns draws the gaps between the given terms as its first hint', async () => {
  const app = await startGame('/practice/patterns?level=1');
  const [prompt] = await app.waitForElements('prompt');
  const [first, second] = prompt.label.split(', ').map(Number);
  await app.pressControl('hint');
  expect(screen.getAllByText(`+${second - first}`, WITH_HIDDEN)).toHaveLength(5);
});

test('Patterns keeps the explanation of a miss on screen', async () => {
  const app = await startGame('/play/patterns/1');
  await PLAYERS.patterns.answerTrial(app, false);
  await app.advanceTime(10_000);
  expect(screen.getByTestId('solution')).toHaveTextContent(/Add \d each time/);
});
