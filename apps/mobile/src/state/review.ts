import { createSlice } from '@reduxjs/toolkit';

import type { Attempt } from '@/challenges/challenge';
import type { CategoryId } from '@/rules/categories';

import { finishEndlessRun } from './endless';
import { progressReset, sessionFinished } from './events';

/** The attempts of the latest session or Endless run. They are never stored. */
interface ReviewState {
  categoryId: CategoryId;
  attempts: readonly Attempt[];
}

export const reviewSlice = createSlice({
  name: 'review',
  initialState: null as ReviewState | null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionFinished, (_, { payload: { session, attempts } }) => ({
        categoryId: session.categoryId,
        attempts,
      }))
      .addCase(progressReset, () => null)
      .addCase(finishEndlessRun, (_, { payload: { categoryId, attempts } }) => ({ categoryId, attempts })),
  selectors: { selectReview: (review) => review },
});

export const { selectReview } = reviewSlice.selectors;
