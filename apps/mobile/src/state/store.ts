import {
  configureStore,
  createAsyncThunk,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { Persistence } from './persistence';
import { rootReducer, type RootState } from './root-reducer';

type ThunkServices = Services & { persistence: Persistence };

export type { RootState };
export type Thunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const createAppAsyncThunk = createAsyncThunk.withTypes<{ state: RootState; extra: ThunkServices }>();

/** Returns a store with the default state, and starts to load it. See `selectIsLoaded`. */
export function openStore(services: Services): AppStore {
  const persistence: Persistence = new Persistence(services.storage, {
    dispatch: (action) => store.dispatch(action),
    getState: () => store.getState(),
  });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, persistence } },
        // Either check would traverse years of `records` on every action. Immer freezes the other slices.
        immutableCheck: false,
        serializableCheck: {
          ignoredPaths: ['records'],
          ignoredActionPaths: ['payload.records'],
          warnAfter: 1000,
        },
      }).concat(persistence.listener.middleware),
  });
  void persistence.load();
  return store;
}

/** Retries failed reads and writes. Resolves once every earlier change is stored or has failed. */
export function flushStorage(): Thunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}
