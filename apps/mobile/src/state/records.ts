import { createAction, createSelector, type Reducer } from '@reduxjs/toolkit';

import type { EarnedAchievements } from '@/rules/achievements';
import { getStreakLength, totalOf, type DailyPoints } from '@/rules/daily-points';
import type { DayKey } from '@/rules/dates';
import type { PlayedLevels } from '@/rules/levels';
import { getRank } from '@/rules/ranks';
import { NO_RECORDS, type PlayerRecords } from '@/rules/records';

import type { HistorySummary } from './summary';

export const summaryChanged = createAction<HistorySummary>('records/summaryChanged');

/** A plain reducer, because a slice would walk and freeze years of daily points on every change. */
export const recordsReducer: Reducer<PlayerRecords> = (records = NO_RECORDS, action) => {
  if (!summaryChanged.match(action)) return records;
  const { levels, dailyPoints, achievements, daybreak } = action.payload;
  // Most saves only confirm what is shown, and needn't cause a render. Every session changes the levels.
  const isShown = JSON.stringify(levels) === JSON.stringify(records.levels);
  return isShown ? records : { levels, dailyPoints, achievements, daybreak };
};

interface WithRecords {
  records: PlayerRecords;
}

export const selectLevels = ({ records }: WithRecords): PlayedLevels => records.levels;
export const selectDailyPoints = ({ records }: WithRecords): DailyPoints => records.dailyPoints;
export const selectAchievements = ({ records }: WithRecords): EarnedAchievements => records.achievements;
export const selectTotalPoints = createSelector([selectDailyPoints], totalOf);
export const selectRank = createSelector([selectTotalPoints], getRank);
export const selectStreak = createSelector([selectDailyPoints, (_, today: DayKey) => today], getStreakLength);
