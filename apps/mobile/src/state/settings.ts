import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CategoryId } from '@/rules/categories';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  language: string;
  appearance: (typeof APPEARANCES)[number];
  sound: boolean;
  haptics: boolean;
  relaxed: boolean;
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
    changeSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { changeSettings } = settingsSlice.actions;
