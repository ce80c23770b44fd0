import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { launch } from '@/launch';
import { freshSeed } from '@/services/services';
import { noUsage } from '@/services/usage';

import { storeBilling } from './store-billing';

launch({ billing: storeBilling, storage: AsyncStorage, usage: noUsage, nextSeed: freshSeed });
