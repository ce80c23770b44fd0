import { createAudioPlayer } from 'expo-audio';

import { launchApp } from '../../../test/driver/app-driver';

const RUNNER_CUE_COUNT = 5;

test.each([
  ['/play/memory/4', 9],
  ['/play/memory/5', 16],
  ['/practice/memory?level=1', 16],
  ['/endless/memory', 16],
])('%s loads the %i tones that it can play', async (route, toneCount) => {
  await launchApp({ route, premium: true, sessions: 80 });
  expect(createAudioPlayer).toHaveBeenCalledTimes(RUNNER_CUE_COUNT + toneCount);
});
