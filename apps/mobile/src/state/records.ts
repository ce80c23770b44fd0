import { createSelector, type Reducer } from '@reduxjs/toolkit';

import type { EarnedAchievements } from '@/rules/achievements';
import type { CategoryId } from '@/rules/categories';
import { getLongestStreak, getStreakLength, totalOf, type DailyPoints } from '@/rules/daily-points';
import type { DayKey } from '@/rules/dates';
import type { PlayedLevels } from '@/rules/levels';
import { getRank } from '@/rules/ranks';
import { getCurrentRating, type Ratings } from '@/rules/rating';
import { NO_RECORDS, type PlayerRecords } from '@/rules/records';

import { progressReset, recordsLoaded, sessionFinished } from './events';

/** A plain reducer, because a slice would traverse and freeze years of daily points on every change. */
export const recordsReducer: Reducer<PlayerRecords> = (records = NO_RECORDS, action) => {
  if (sessionFinished.match(action) || recordsLoaded.match(action)) return action.payload.records;
  return progressReset.match(action) ? NO_RECORDS : records;
};

interface WithRecords {
  records: PlayerRecords;
}

export const selectLevels = ({ records }: WithRecords): PlayedLevels => records.levels;
export const selectDailyPoints = ({ records }: WithRecords): DailyPoints => records.dailyPoints;
export const selectAchievements = ({ records }: WithRecords): EarnedAchievements => records.achievements;
export const selectRatings = ({ records }: WithRecords): Ratings => records.ratings;
export const selectTotalPoints = createSelector([selectDailyPoints], totalOf);
export const selectRank = createSelector([selectTotalPoints], getRank);
export const selectStreak = createSelector([selectDailyPoints, (_, today: DayKey) => today], getStreakLength);
export const selectLongestStreak = createSelector([selectDailyPoints], getLongestStreak);

export function selectRating({ records }: WithRecords, categoryId: CategoryId, today: DayKey): number | null {
  return getCurrentRating(records.ratings[categoryId], today);
}
