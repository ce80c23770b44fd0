import { createSlice } from '@reduxjs/toolkit';

import type { Attempt } from '@/challenges/challenge';
import type { CategoryId } from '@/rules/categories';

import { finishEndlessRun } from './endless';
import { resultChanged } from './last-result';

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
      .addCase(
        resultChanged,
        (_, { payload }) => payload && { categoryId: payload.session.categoryId, attempts: payload.attempts },
      )
      .addCase(finishEndlessRun, (_, { payload: { categoryId, attempts } }) => ({ categoryId, attempts })),
  selectors: { selectReview: (review) => review },
});

export const { selectReview } = reviewSlice.selectors;
