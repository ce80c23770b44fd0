import { createSelector } from '@reduxjs/toolkit';

import { streakOn, totalOf, type DailyPoints } from '@/rules/daily-points';
import type { DayKey } from '@/rules/dates';
import { rankAt } from '@/rules/ranks';

import type { PlayerState } from './store';

const selectDailyPoints = (state: PlayerState): DailyPoints => state.records.dailyPoints;

export const selectTotalPoints = createSelector([selectDailyPoints], totalOf);

export const selectRank = createSelector([selectTotalPoints], rankAt);

export const selectStreak = createSelector([selectDailyPoints, (_, today: DayKey) => today], streakOn);
