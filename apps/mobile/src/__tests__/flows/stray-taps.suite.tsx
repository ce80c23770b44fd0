import { act, screen } from '@testing-library/react-native';

import { selectCircuit } from '@/state/circuit';
import { finishSession } from '@/state/progress-actions';

import { launchApp } from '../../../test/driver/app-driver';
import { played } from '../../../test/played';
import { PLAYERS } from '../../../test/players';
import { playSession } from '../../../test/players/session';
import { launchRun, startFirstLevel } from '../../../test/run-steps';

describe('a double tap', () => {
  test('on a Home tile starts no level', async () => {
    const app = await launchApp();
    await app.doubleTap('tile-memory', 'level-1');
    expect(screen).toHavePathname('/category/memory');
  });

  test('on Back to category starts no level', async () => {
    const app = await startFirstLevel('language');
    await playSession(app, PLAYERS.language);
    await app.doubleTap({ text: 'Back to category' }, 'level-1');
    expect(screen).toHavePathname('/category/language');
  });

  test("on Review's Done stays on Result", async () => {
    const app = await startFirstLevel('language');
    await playSession(app, PLAYERS.language, 1);
    await app.tap('review');
    await app.doubleTap({ text: 'Done' }, { text: 'Retry' });
    expect(screen).toHavePathname('/result');
  });

  test('on each answer gives one answer a trial, and one session', async () => {
    const app = await startFirstLevel('numeric');
    async function answerTrial() {
      const expectedCounter = await app.readElements('trial-count');
      await app.doubleTap('option-3', 'option-3', 80);
      expect(await app.readElements('trial-count')).toEqual(expectedCounter);
    }
    await playSession(app, { answerTrial });
    expect(screen.getByText(/\d+ of 15 correct/)).toBeOnTheScreen();
    await app.relaunch({ route: '/achievements' });
    expect(screen.getByText('1 of 50 sessions')).toBeOnTheScreen();
  });

  test("on the Paywall's Done starts no level", async () => {
    const app = await launchApp({ route: '/paywall', premium: true });
    await app.doubleTap({ text: 'Done' }, 'continue');
    expect(screen).toHavePathname('/');
  });

  test("on the circuit's Done starts no level", async () => {
    const app = await launchApp({ route: '/circuit' });
    for (const { categoryId, level } of selectCircuit(app.store.getState(), '2026-06-10').steps) {
      const session = played({ categoryId, level, startedAt: new Date().toISOString() });
      await act(async () => app.store.dispatch(finishSession(session, [])));
    }
    await app.doubleTap({ text: 'Done' }, 'continue');
    expect(screen).toHavePathname('/');
  });
});

test('Speed ends on a Result that ignores continued tapping', async () => {
  const app = await launchRun('/play/speed/1');
  while (!(await app.isVisible('accuracy'))) await app.advanceTime(400);
  for (let tapCount = 0; tapCount < 4; tapCount += 1) {
    await app.tap({ text: 'Retry' });
    await app.advanceTime(400);
  }
  expect(screen).toHavePathname('/result');
});

test('Mental flexibility ends on a Result that ignores a stray tap', async () => {
  const app = await launchApp({ route: '/play/flexibility/1?from=lesson', premium: true });
  while (!(await app.isVisible('accuracy'))) await app.advanceTime(400);
  await app.tap({ text: 'Retry' });
  expect(screen).toHavePathname('/result');
});
