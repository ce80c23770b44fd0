import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { AppDriver } from '../../../test/driver/app-driver';
import { PLAYERS } from '../../../test/players';
import { playTrial, waitForVerdict } from '../../../test/players/session';
import { startFirstLevel } from '../../../test/run-steps';

let app: AppDriver;

beforeEach(async () => {
  app = await startFirstLevel('speed');
});

async function expectFirstTrialAnswerable() {
  expect(await app.isVisible(/^(signal-|verdict)/)).toBe(false);
  expect(screen.getByTestId('trial-count')).toHaveTextContent('1/36');
  expect(await playTrial(app, PLAYERS.speed)).toBe('Correct');
}

test.each([
  ['cyan', 'circle'],
  ['violet', 'square'],
])('the %s signal is drawn as a %s', async (signal, expectedShape) => {
  await app.waitForElements(`signal-${signal}`);
  const { borderRadius, width } = StyleSheet.flatten(screen.getByTestId(`signal-${signal}`).props.style);
  expect(borderRadius > width / 3 ? 'circle' : 'square').toBe(expectedShape);
});

test('a signal is announced', async () => {
  await app.waitForElements('signal-cyan');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Cyan circle');
});

test('a hit shows its reaction time', async () => {
  await app.waitForElements('signal-cyan', 10);
  await app.advanceTime(310);
  await app.tap('touch-area');
  expect(screen.getByTestId('reaction-time')).toHaveTextContent(/^31\d ms$/);
});

test('a finger held from before the signal is no tap, even as it lifts', async () => {
  const finger = await app.putFingerDown('touch-area');
  await app.waitForElements('signal-cyan');
  await app.touchScreen.liftFinger(finger);
  expect(await waitForVerdict(app)).toBe("Time's up");
});

test('a second finger counts while the first is held', async () => {
  await app.putFingerDown('touch-area');
  await app.waitForElements('signal-cyan');
  await app.putFingerDown('touch-area');
  expect(await waitForVerdict(app)).toBe('Correct');
});

test('a hold counts on touch-down', async () => {
  await app.waitForElements('signal-cyan');
  await app.putFingerDown('touch-area');
  expect(screen.getByTestId('verdict')).toHaveTextContent('Correct');
  expect(await app.isVisible(/^signal-/)).toBe(false);
});

test('a hold does not count again on a later signal', async () => {
  await app.waitForElements('signal-cyan');
  const finger = await app.putFingerDown('touch-area');
  await app.waitForElements('signal-violet');
  await app.touchScreen.liftFinger(finger);
  expect(await waitForVerdict(app)).toBe('Correct');
});

test('an early tap is acknowledged and costs no trial', async () => {
  await app.tap('touch-area');
  expect(screen.getByText('Not yet')).toBeOnTheScreen();
  await expectFirstTrialAnswerable();
});

test("a screen reader's activation is a tap", async () => {
  expect(await app.waitForElements('signal-cyan')).toMatchObject([{ label: 'Cyan circle' }]);
  fireEvent(screen.getByRole('button', { name: 'Tap here on the cyan circle' }), 'accessibilityAction');
  expect(await waitForVerdict(app)).toBe('Correct');
});

test('a pause during the signal returns to the wait', async () => {
  await app.waitForElements(/^signal-/);
  await app.tap('pause');
  expect(await app.isVisible(/^signal-/)).toBe(false);
  await app.advanceTime(3000);
  await app.pressControl('resume');
  await expectFirstTrialAnswerable();
});
