import '@expo/metro-runtime';

import { launch } from '@/launch';
import { freshSeed } from '@/services/services';
import { noUsage } from '@/services/usage';

import { testStoreFor } from './test-store';

const address = new URLSearchParams(globalThis.location?.search);

/** With `seed=N`, runs are dealt from N, N + 1 and so on. */
function seedsFrom(first: string | null): () => number {
  let seed = Number(first);
  return first === null ? freshSeed : () => seed++;
}

launch({
  billing: testStoreFor(address.get('store')),
  usage: noUsage,
  nextSeed: seedsFrom(address.get('seed')),
});
