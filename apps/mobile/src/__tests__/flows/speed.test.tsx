import { screen } from '@testing-library/react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { startRun } from '../../../test/players/session';
import { waitForSignal } from '../../../test/players/speed';

async function startSpeed() {
  const app = await launchApp({ route: '/play/speed/10', premium: true, sessions: 80 });
  await startRun(app);
  return app;
}

test('Speed shows the reaction time of a hit', async () => {
  const app = await startSpeed();
  await app.waitForElements('signal-cyan', 10);
  await app.advanceTime(310);
  await app.tap('touch-area');
  expect(screen.getByTestId('reaction-time')).toHaveTextContent(/^31\d ms$/);
});

test('Result ignores taps that continue after Speed ends', async () => {
  const app = await startSpeed();
  await app.waitUntil(async () => (await app.readElements('trial-count'))[0].text === '36/36', 500);
  await waitForSignal(app);
  for (let tapCount = 0; tapCount < 10; tapCount += 1) {
    await app.tap((await app.isVisible('accuracy')) ? { text: 'Retry' } : 'touch-area');
    await app.advanceTime(200);
  }
  expect(await app.isVisible('accuracy')).toBe(true);
});
