import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Attempt } from '@/challenges/challenge';
import type { CategoryId } from '@/rules/categories';
import { getEndlessKey, mergeEndlessBests, type EndlessBests } from '@/rules/endless-bests';

import { progressReset } from './events';

interface EndlessRun {
  categoryId: CategoryId;
  relaxed: boolean;
  score: number;
  attempts: readonly Attempt[];
}

function mergeBests(bests: EndlessBests, { payload }: PayloadAction<EndlessBests>): EndlessBests {
  return mergeEndlessBests(bests, payload);
}

export const endlessBestsSlice = createSlice({
  name: 'endlessBests',
  initialState: {} as EndlessBests,
  reducers: {
    finishEndlessRun: (bests, { payload: { categoryId, relaxed, score } }: PayloadAction<EndlessRun>) =>
      mergeEndlessBests(bests, { [getEndlessKey(categoryId, relaxed)]: score }),
    endlessBestsImported: mergeBests,
    loaded: mergeBests,
  },
  extraReducers: (builder) => builder.addCase(progressReset, () => ({})),
  selectors: {
    selectEndlessBest: (bests, categoryId: CategoryId, relaxed: boolean): number | null =>
      bests[getEndlessKey(categoryId, relaxed)] ?? null,
  },
});

export const { finishEndlessRun, endlessBestsImported } = endlessBestsSlice.actions;
export const { selectEndlessBest } = endlessBestsSlice.selectors;
