import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LiveStage } from '@/runner/live-stage';

import { launchApp } from '../../../test/driver/app-driver';
import { PLAYERS } from '../../../test/players';
import { watchSequence } from '../../../test/players/memory';
import { findUniqueIndex } from '../../../test/players/player';
import { playTrial, startRun, waitForVerdict } from '../../../test/players/session';
import { startFirstLevel } from '../../../test/run-steps';

describe('Memory', () => {
  async function measureFirstLight(reduceMotion: boolean) {
    const app = await startFirstLevel('memory', { device: { reduceMotion } });
    async function isAnyTileLit() {
      const tiles = await app.readElements(/^cell-/);
      return findUniqueIndex(tiles.map(({ colors }) => colors.join())) !== -1;
    }
    await app.waitUntil(isAnyTileLit, 10);
    const onsetMs = Date.now();
    await app.waitUntil(async () => !(await isAnyTileLit()), 10);
    return Date.now() - onsetMs;
  }

  test('counts a tile that is pressed before the previous one is released', async () => {
    const app = await startFirstLevel('memory');
    const fingers = [];
    for (const tile of await watchSequence(app)) {
      fingers.push(await app.putFingerDown(`cell-${tile}`));
      if (fingers.length > 1) await app.touchScreen.liftFinger(fingers.shift());
    }
    await app.touchScreen.liftFinger(fingers[0]);
    expect(await waitForVerdict(app)).toBe('Correct');
  });

  test('keeps the duration of a light with Reduce Motion', async () => {
    const expectedMs = await measureFirstLight(false);
    expect(expectedMs).toBeGreaterThan(400);
    expect(await measureFirstLight(true)).toBe(expectedMs);
  });
});

describe('an answer', () => {
  test('has its verdict announced once', async () => {
    const app = await startFirstLevel('numeric');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await PLAYERS.numeric.answerTrial(app, false);
    expect(announce.mock.calls).toEqual([['Wrong']]);
  });

  test('is not given by a finger that slides off', async () => {
    const app = await startFirstLevel('numeric');
    const finger = await app.putFingerDown('option-0');
    await app.touchScreen.moveFinger(finger, { y: 60 });
    await app.touchScreen.liftFinger(finger);
    expect(await app.isVisible('verdict')).toBe(false);
  });

  test('is not given by a touch that the system cancels', async () => {
    const app = await startFirstLevel('numeric');
    await app.touchScreen.cancelFinger(await app.putFingerDown('option-0'));
    expect(await app.isVisible('verdict')).toBe(false);
  });

  test('counts while another finger rests on the screen', async () => {
    const app = await startFirstLevel('numeric');
    await app.putFingerDown('trial-count');
    expect(await playTrial(app, PLAYERS.numeric)).toBe('Correct');
  });

  test('counts while another finger has rested on the screen since the countdown', async () => {
    const app = await launchApp({ route: '/play/numeric/1?from=lesson', premium: true });
    await app.putFingerDown('countdown');
    await startRun(app);
    expect(await playTrial(app, PLAYERS.numeric)).toBe('Correct');
  });

  test('counts in Flexibility while another finger has rested on a pile since the last card', async () => {
    const app = await startFirstLevel('flexibility');
    await PLAYERS.flexibility.answerTrial(app, true);
    await app.putFingerDown('option-3');
    await waitForVerdict(app);
    expect(await playTrial(app, PLAYERS.flexibility)).toBe('Correct');
  });

  test("counts while another finger has rested on the stage's background since the last puzzle", async () => {
    const app = await startFirstLevel('numeric');
    await app.putFingerDown(screen.UNSAFE_getByType(LiveStage).findByType('View'));
    await playTrial(app, PLAYERS.numeric);
    expect(await playTrial(app, PLAYERS.numeric)).toBe('Correct');
  });

  test('counts after the window was resized during the trial', async () => {
    const app = await startFirstLevel('numeric');
    const [{ text }] = await app.readElements('prompt');
    await app.resize(844, 390);
    expect(await app.readElements('prompt')).toMatchObject([{ text }]);
    expect(await playTrial(app, PLAYERS.numeric)).toBe('Correct');
  });
});
