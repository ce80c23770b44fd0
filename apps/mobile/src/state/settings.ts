import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { settingsSchema, type Settings } from '@/storage/schemas';

export const APPEARANCES = settingsSchema.entries.appearance.options;

const initialState: Settings = {
  language: 'system',
  appearance: 'system',
  sound: true,
  haptics: true,
  relaxed: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changeSettings: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
    loaded(settings, { payload: stored }: PayloadAction<Settings>) {
      const changes = Object.entries(settings).filter(
        ([key, value]) => value !== initialState[key as keyof Settings],
      );
      return { ...stored, ...Object.fromEntries(changes) };
    },
  },
  selectors: { selectSettings: (settings) => settings },
});

export const { changeSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
