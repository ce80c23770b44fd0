import { screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { launchApp } from '../../../test/driver/app-driver';
import { watchSequence } from '../../../test/players/memory';
import { openRun, startFirstLevel } from '../../../test/run-steps';

test("an answer is timed from its touch's timestamp, however late the event arrives", async () => {
  const app = await startFirstLevel('speed');
  await app.waitForElements('signal-cyan', 10);
  const touchTimeMs = performance.now() + 310;
  await app.advanceTime(500);
  // The driver's first read of the clock is the event's timestamp.
  jest.spyOn(performance, 'now').mockReturnValueOnce(touchTimeMs);
  await app.tap('touch-area');
  expect(screen.getByTestId('reaction-time')).toHaveTextContent(/^31\d ms$/);
});

test('the notification shade pauses a run', async () => {
  const app = await startFirstLevel('numeric');
  await app.setAppState(Platform.select({ ios: 'inactive', android: 'blur' }));
  expect([await app.isVisible('resume'), await app.isVisible('prompt')]).toEqual([true, false]);
});

test('Memory vibrates for a tap, but not for its countdown or its lights', async () => {
  const app = await openRun('/play/memory/1');
  const [firstTile] = await watchSequence(app);
  await app.tap(`cell-${firstTile}`);
  const playHaptic = Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync });
  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('quitting a level releases each of its audio players once', async () => {
  const app = await openRun('/play/memory/1');
  const players = jest.mocked(createAudioPlayer).mock.results.map(({ value }) => value);
  const releaseSpies = players.map((player) => jest.spyOn(player, 'release'));
  for (const testId of ['pause', 'quit']) await app.pressControl(testId);
  expect(new Set(releaseSpies.map(({ mock }) => mock.calls.length))).toEqual(new Set([1]));
});

test("the selected tab has a role that the platform's screen reader announces", async () => {
  await launchApp();
  const role = Platform.select({ ios: 'button', android: 'tab' });
  expect(screen.getByRole(role, { name: 'Home' })).toBeSelected();
});

test('text is a quarter larger on a tablet than on a phone', async () => {
  const app = await launchApp();
  expect(screen.getByText('Novice')).toHaveStyle({ fontSize: 16 });
  await app.resize(820, 1180);
  expect(screen.getByText('Novice')).toHaveStyle({ fontSize: 20 });
});

if (Platform.OS === 'android') {
  test("no control in Settings plays Android's touch click", async () => {
    await launchApp({ route: '/settings' });
    const pressables = screen.UNSAFE_root.findAll(({ props }) => 'onPressIn' in props);
    expect(new Set(pressables.map(({ props }) => props.android_disableSound))).toEqual(new Set([true]));
  });
}
