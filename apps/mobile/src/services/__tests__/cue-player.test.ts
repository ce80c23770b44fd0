import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';

import { cuePlayer } from '../cue-player';

const mockCalls = [];

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => mockCalls.push('mode')),
  createAudioPlayer: jest.fn(() => ({
    seekTo: async () => mockCalls.push('rewind'),
    play: () => mockCalls.push('play'),
  })),
}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const settled = () => new Promise((resolve) => setTimeout(resolve));

test('case 12: audio is left alone until a sound is wanted, and then mixes with the music', async () => {
  cuePlayer({ sound: false, haptics: false })('right');
  expect(createAudioPlayer).not.toHaveBeenCalled();

  cuePlayer({ sound: true, haptics: false })('right');
  await settled();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
  expect(mockCalls).toEqual(['mode', 'rewind', 'play']);
});

test.each([
  [true, false],
  [false, true],
])('sound %s and haptics %s each follow their own setting', async (sound, haptics) => {
  mockCalls.length = 0;
  notificationAsync.mockClear();
  cuePlayer({ sound, haptics })('wrong');
  await settled();
  expect([mockCalls.includes('play'), notificationAsync.mock.calls.length > 0]).toEqual([sound, haptics]);
});
