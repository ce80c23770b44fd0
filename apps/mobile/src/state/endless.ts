import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Attempt } from '@/challenges/challenge';
import type { CategoryId } from '@/rules/categories';
import { getEndlessKey, mergeEndlessBests, type EndlessBests } from '@/rules/endless-bests';

interface EndlessRun {
  categoryId: CategoryId;
  relaxed: boolean;
  score: number;
  attempts: readonly Attempt[];
}

export const endlessBestsSlice = createSlice({
  name: 'endlessBests',
  initialState: {} as EndlessBests,
  reducers: {
    finishEndlessRun: (bests, { payload: { categoryId, relaxed, score } }: PayloadAction<EndlessRun>) =>
      mergeEndlessBests(bests, { [getEndlessKey(categoryId, relaxed)]: score }),
  },
  selectors: {
    selectEndlessBest: (bests, categoryId: CategoryId, relaxed: boolean): number | null =>
      bests[getEndlessKey(categoryId, relaxed)] ?? null,
  },
});

export const { finishEndlessRun } = endlessBestsSlice.actions;
export const { selectEndlessBest } = endlessBestsSlice.selectors;
