import {
  combineSlices,
  configureStore,
  isAnyOf,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/services';

import { endlessBestsSlice } from './endless';
import { recentWordsSlice } from './recent-words';
import { reviewSlice } from './review';
import { entitlementSlice, premiumConfirmed, premiumRefunded } from './entitlement';
import { lastResultSlice } from './last-result';
import { recordsReducer, summaryChanged } from './records';
import { Saver } from './saver';
import { savingSlice, sessionQueued } from './saving';
import { changeSettings, settingsSlice } from './settings';

const reducer = combineSlices(
  settingsSlice,
  entitlementSlice,
  lastResultSlice,
  savingSlice,
  endlessBestsSlice,
  recentWordsSlice,
  reviewSlice,
  {
    records: recordsReducer,
  },
);

const needsSaving = isAnyOf(sessionQueued, changeSettings, premiumConfirmed, premiumRefunded);

type ThunkServices = Services & { saver: Saver };

export type RootState = ReturnType<typeof reducer>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Opens on defaults and starts to load. `saving.loaded` tells when that has ended. */
export function openStore(services: Services): AppStore {
  const saver: Saver = new Saver(services.storage, {
    dispatch: (action) => store.dispatch(action),
    getState: () => store.getState(),
  });
  const saveChanges: Middleware = () => (next) => (action) => {
    const result = next(action);
    if (needsSaving(action)) void saver.sync({ afterChange: true });
    return result;
  };
  const store: AppStore = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...services, saver } },
        // In development, these checks would walk years of records on every action.
        immutableCheck: { ignoredPaths: ['records'] },
        serializableCheck: { ignoredPaths: ['records'], ignoredActions: [summaryChanged.type] },
      }).concat(saveChanges),
  });
  void saver.sync();
  return store;
}
