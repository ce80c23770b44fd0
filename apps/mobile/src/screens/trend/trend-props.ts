import type { CategoryId } from '@/rules/categories';
import type { DayKey } from '@/rules/dates';
import type { TrendPoint } from '@/rules/rating-trend';

export interface TrendProps {
  categoryId: CategoryId;
  /** The game's whole rating history; at least one point. */
  points: TrendPoint[];
  today: DayKey;
}
