import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { entitlementSlice } from './entitlement';
import { lastResultSlice } from './last-result';
import { recordsSlice } from './records';
import { settingsSlice } from './settings';

const reducer = combineSlices(recordsSlice, settingsSlice, entitlementSlice, lastResultSlice);

export type PlayerState = ReturnType<typeof reducer>;
export type Thunk<Result = void> = ThunkAction<Result, PlayerState, Services, UnknownAction>;
export type PlayerDispatch = ThunkDispatch<PlayerState, Services, UnknownAction>;
export type PlayerStore = Store<PlayerState> & { dispatch: PlayerDispatch };

export function openStore(services: Services): PlayerStore {
  return configureStore({
    reducer,
    middleware: (defaults) => defaults({ thunk: { extraArgument: services } }),
  });
}
