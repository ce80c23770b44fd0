import { act, screen } from '@testing-library/react-native';

import { selectCircuit } from '@/state/circuit';
import { finishSession } from '@/state/progress-actions';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';

test("a double tap on the Paywall's Done starts no level", async () => {
  const app = await launchApp({ route: '/paywall', premium: true });
  await app.doubleTap({ text: 'Done' }, 'continue');
  expect(screen).toHavePathname('/');
});

test("a double tap on the circuit's Done starts no level", async () => {
  const app = await launchApp({ route: '/circuit' });
  for (const { categoryId, level } of selectCircuit(app.store.getState(), '2026-06-10').steps) {
    const session = played({ categoryId, level, startedAt: new Date().toISOString() });
    await act(async () => app.store.dispatch(finishSession(session, [])));
  }
  await app.doubleTap({ text: 'Done' }, 'continue');
  expect(screen).toHavePathname('/');
});

test('Mental flexibility ends on a Result that ignores a stray tap', async () => {
  const app = await launchApp({ route: '/play/flexibility/1?from=lesson', premium: true });
  while (!(await app.isVisible('accuracy'))) await app.advanceTime(400);
  await app.tap({ text: 'Retry' });
  expect(screen).toHavePathname('/result');
});
