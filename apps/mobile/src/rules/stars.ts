import { sum } from './arithmetic';
import { TOP_LEVEL, type CategoryId } from './categories';
import { playedIn, type PlayedLevels } from './levels';
import { PASS_MARK } from './session';

/** The minimum accuracy for one, two and three stars. */
export const STAR_THRESHOLDS = [PASS_MARK, 85, 100];

export const STARS_PER_LEVEL = STAR_THRESHOLDS.length;
export const STARS_PER_CATEGORY = STARS_PER_LEVEL * TOP_LEVEL;

export function countStars(accuracy: number): number {
  return STAR_THRESHOLDS.filter((threshold) => accuracy >= threshold).length;
}

export function countCategoryStars(levels: PlayedLevels, categoryId: CategoryId): number {
  return sum(playedIn(levels, categoryId).map(({ bestAccuracy }) => countStars(bestAccuracy)));
}
