import { createSelector } from '@reduxjs/toolkit';

import { getStreakLength, totalOf, type DailyPoints } from '@/rules/daily-points';
import type { DayKey } from '@/rules/dates';
import { getRank } from '@/rules/ranks';

import type { RootState } from './store';

const selectDailyPoints = (state: RootState): DailyPoints => state.records.dailyPoints;

export const selectTotalPoints = createSelector([selectDailyPoints], totalOf);

export const selectRank = createSelector([selectTotalPoints], getRank);

export const selectStreak = createSelector([selectDailyPoints, (_, today: DayKey) => today], getStreakLength);
