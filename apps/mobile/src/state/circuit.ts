import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getCircuit, type Circuit } from '@/rules/circuit';
import type { PlanningContext } from '@/rules/circuit-planner';
import type { DayKey } from '@/rules/dates';

import { selectIsPremium } from './entitlement';
import { progressReset, sessionFinished } from './events';
import { selectLevels, selectRatings } from './records';

/**
 * The latest circuit. A day's plan is derived from the records, and stored by the first action that changes
 * either the records or the plan, so launch writes nothing.
 */
export const circuitSlice = createSlice({
  name: 'circuit',
  initialState: null as Circuit | null,
  reducers: {
    circuitUpdated: (_, { payload }: PayloadAction<Circuit>) => payload,
    loaded: (circuit, { payload: stored }: PayloadAction<Circuit | null>) =>
      circuit && circuit.date !== stored?.date ? circuit : stored,
  },
  extraReducers: (builder) =>
    builder.addCase(sessionFinished, (_, { payload }) => payload.circuit).addCase(progressReset, () => null),
});

export const { circuitUpdated } = circuitSlice.actions;

export const selectPlanningContext = createSelector(
  [selectLevels, selectRatings, selectIsPremium, (_, date: DayKey) => date],
  (levels, ratings, isPremium, date): PlanningContext => ({ levels, ratings, isPremium, date }),
);

export const selectCircuit = createSelector([circuitSlice.selectSlice, selectPlanningContext], getCircuit);
