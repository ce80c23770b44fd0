import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { readText } from '../../../test/run-steps';

test.each(['memory', 'speed'])('starts nothing in %s before a tap', async (categoryId) => {
  const app = await launchApp({ route: `/play/${categoryId}/1`, premium: true });
  await app.advanceTime(60_000);
  expect(await app.readElements(/^(countdown|cell-.*|signal-.*|solution)$/)).toEqual([]);
  await app.tap('start');
  expect(await readText(app, 'countdown')).toBe('3');
});

test('names the level that Start opens', async () => {
  const app = await launchApp({ route: '/how-to-play/logic', sessions: 80 });
  await app.tap({ text: 'Start level 3' });
  expect(screen).toHavePathname('/play/logic/3');
});

test('leads back to the Paywall that opened it', async () => {
  const app = await launchApp({ route: '/paywall' });
  await app.openRoute('/how-to-play/patterns?from=paywall');
  await app.pressControl('unlock');
  const [{ state: rootStack }] = screen.getRouterState().routes;
  expect(rootStack.routes.map(({ name }) => name)).toEqual(['(tabs)', 'paywall']);
});
