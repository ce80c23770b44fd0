import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { launch } from '@/launch';
import { freshSeed, type Services } from '@/services/services';
import { noUsage } from '@/services/usage';

import { addSamplePlayer } from './sample-player';
import { testStoreFor } from './test-store';

const address = new URLSearchParams(globalThis.location?.search);

/** With `seed=N`, runs are dealt from N, N + 1 and so on. */
function seedsFrom(first: string | null): () => number {
  let seed = Number(first);
  return first === null ? freshSeed : () => seed++;
}

const services: Services = {
  billing: testStoreFor(address.get('store')),
  storage: AsyncStorage,
  usage: noUsage,
  nextSeed: seedsFrom(address.get('seed')),
};

const sampleSize = Number(address.get('sample'));
if (sampleSize > 0) void addSamplePlayer(services, sampleSize).finally(() => launch(services));
else launch(services);
