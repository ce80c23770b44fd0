import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { CategoryId } from '@/rules/categories';

import { summaryChanged } from './records';
import type { SliceRecord } from './saver';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const choicesSchema = v.object({
  language: v.string(),
  appearance: v.picklist(APPEARANCES),
  sound: v.boolean(),
  haptics: v.boolean(),
  relaxed: v.boolean(),
});

type Choices = v.InferOutput<typeof choicesSchema>;

const FIRST_CHOICES: Choices = {
  language: 'system',
  appearance: 'system',
  sound: true,
  haptics: true,
  relaxed: false,
};

/** The last category and level follow from the history, so they change in the same write as it does. */
interface Settings extends Choices {
  lastCategoryId: CategoryId | null;
  lastLevel: number | null;
}

const initialState: Settings = { ...FIRST_CHOICES, lastCategoryId: null, lastLevel: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changeSettings: (state, { payload }: PayloadAction<Partial<Choices>>) => ({ ...state, ...payload }),
    settingsRead: (state, { payload }: PayloadAction<Choices>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(summaryChanged, (state, { payload: { lastPlayed } }) => {
      state.lastCategoryId = lastPlayed?.categoryId ?? null;
      state.lastLevel = lastPlayed?.level ?? null;
    }),
  selectors: { selectSettings: (settings) => settings },
});

export const { changeSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

export const SETTINGS_RECORD: SliceRecord<Choices> = {
  name: 'settings',
  version: 1,
  schema: choicesSchema,
  initial: FIRST_CHOICES,
  select: ({ settings: { lastCategoryId, lastLevel, ...choices } }) => choices,
  merge({ base, ours, stored }) {
    const changedHere = Object.entries(ours).filter(([key, value]) => value !== base[key as keyof Choices]);
    return { ...stored, ...Object.fromEntries(changedHere) };
  },
  adopt: settingsSlice.actions.settingsRead,
};
