import '@expo/metro-runtime';

import { launch } from '@/launch';
import { freshSeed } from '@/services/services';
import { noUsage } from '@/services/usage';

import { storeBilling } from './store-billing';

launch({ billing: storeBilling, usage: noUsage, nextSeed: freshSeed });
