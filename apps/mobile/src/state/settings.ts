import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { CategoryId } from '@/rules/categories';
import { preferencesSchema, type Preferences } from '@/storage/schemas';

import { progressReset, recordsLoaded, sessionFinished } from './events';

export const APPEARANCES = preferencesSchema.entries.appearance.options;

/** The last category and level are derived from the history, and stored with its summaries. */
interface Settings extends Preferences {
  lastCategoryId: CategoryId | null;
  lastLevel: number | null;
}

const initialState: Settings = {
  language: 'system',
  appearance: 'system',
  sound: true,
  haptics: true,
  relaxed: false,
  lastCategoryId: null,
  lastLevel: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changeSettings: (settings, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...settings,
      ...payload,
    }),
    loaded(settings, { payload: stored }: PayloadAction<Preferences>) {
      const changes = Object.entries(settings).filter(
        ([key, value]) => value !== initialState[key as keyof Settings],
      );
      return { ...settings, ...stored, ...Object.fromEntries(changes) };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(progressReset, (settings) => ({ ...settings, lastCategoryId: null, lastLevel: null }))
      .addMatcher(isAnyOf(sessionFinished, recordsLoaded), (settings, { payload: { records } }) => {
        settings.lastCategoryId = records.lastPlayed?.categoryId ?? null;
        settings.lastLevel = records.lastPlayed?.level ?? null;
      }),
  selectors: {
    selectSettings: (settings) => settings,
    selectPreferences: ({ lastCategoryId, lastLevel, ...preferences }) => preferences,
  },
});

export const { changeSettings } = settingsSlice.actions;
export const { selectSettings, selectPreferences } = settingsSlice.selectors;
