import { act, renderHook } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { useCuePlayer } from '../cue-player';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), createAudioPlayer: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

const CUES = ['right', 'wrong'];

let players;

beforeEach(() => {
  jest.clearAllMocks();
  players = [];
  createAudioPlayer.mockImplementation(() => {
    players.push({ seekTo: jest.fn(async () => {}), play: jest.fn(), release: jest.fn() });
    return players.at(-1);
  });
});

function renderCuePlayer(settings) {
  const { result, unmount } = renderHook(() =>
    useCuePlayer(CUES, { sound: true, haptics: true, ...settings }),
  );
  return { playCue: result.current, unmount };
}

const countCalls = (method) => players.map((player) => player[method].mock.calls.length);
const listHapticEffects = () =>
  [...notificationAsync.mock.calls, ...performAndroidHapticsAsync.mock.calls].flat();

describe('sound', () => {
  test('loads only the listed cues, after the render', () => {
    const { result } = renderHook(() => {
      useCuePlayer(CUES, { sound: true, haptics: true });
      return players.length;
    });
    expect({ duringRender: result.current, afterRender: players.length }).toEqual({
      duringRender: 0,
      afterRender: 2,
    });
  });

  test('plays a cue from its start', async () => {
    const { playCue } = renderCuePlayer();
    await act(async () => playCue('wrong'));
    expect(players[1].seekTo).toHaveBeenCalledWith(0);
    expect(countCalls('play')).toEqual([0, 1]);
  });

  test('plays when haptics are off', async () => {
    const { playCue } = renderCuePlayer({ haptics: false });
    await act(async () => playCue('wrong'));
    expect(countCalls('play')).toEqual([0, 1]);
  });

  test('releases every player on unmount', () => {
    renderCuePlayer().unmount();
    expect(countCalls('release')).toEqual([1, 1]);
  });

  test('does not play a player that was released during its seek', async () => {
    const { playCue, unmount } = renderCuePlayer();
    playCue('wrong');
    unmount();
    await act(async () => {});
    expect(countCalls('play')).toEqual([0, 0]);
  });

  test('mixes with other apps, and follows the silent switch only on iOS', () => {
    renderCuePlayer();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: { ios: false, android: true }[Platform.OS],
    });
  });

  test('does not use the audio session when it is off', () => {
    renderCuePlayer({ sound: false }).playCue('wrong');
    expect(createAudioPlayer).not.toHaveBeenCalled();
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });
});

describe('haptics', () => {
  test("use the platform's own effect", () => {
    renderCuePlayer().playCue('wrong');
    expect(listHapticEffects()).toEqual([{ ios: 'error', android: 'long-press' }[Platform.OS]]);
  });

  test('skip a cue that the player did not cause', () => {
    renderCuePlayer().playCue('wrong', { vibrates: false });
    expect(listHapticEffects()).toEqual([]);
  });

  test('play when sound is off', () => {
    renderCuePlayer({ sound: false }).playCue('wrong');
    expect(listHapticEffects()).toHaveLength(1);
  });

  test('follow their setting', () => {
    renderCuePlayer({ haptics: false }).playCue('wrong');
    expect(listHapticEffects()).toEqual([]);
  });
});
