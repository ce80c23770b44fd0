import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { launch } from '@/launch';
import { freshSeed, type Services } from '@/services/services';
import { noUsage } from '@/services/usage';

import { addSamplePlayer } from './sample-player';
import { createTestStore } from './test-store';

const urlParams = new URLSearchParams(globalThis.location?.search);

/** With `seed=N`, runs use the seeds N, N + 1 and so on. */
function createSeedSource(firstSeed: string | null): () => number {
  let seed = Number(firstSeed);
  return firstSeed === null ? freshSeed : () => seed++;
}

const services: Services = {
  billing: createTestStore(urlParams.get('store')),
  storage: AsyncStorage,
  usage: noUsage,
  nextSeed: createSeedSource(urlParams.get('seed')),
};

const sampleSize = Number(urlParams.get('sample'));
if (sampleSize > 0) void addSamplePlayer(services, sampleSize).finally(() => launch(services));
else launch(services);
