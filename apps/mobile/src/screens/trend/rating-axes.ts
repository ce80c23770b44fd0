import { TOP_LEVEL } from '@/rules/categories';
import type { TrendPoint } from '@/rules/rating-trend';

const MIN_LEVEL_RANGE = 3;

/** Returns whole levels around `ratings`, far enough apart that noise looks flat. */
export function getRatingDomain(ratings: number[]): [number, number] {
  const lowest = Math.min(...ratings);
  const highest = Math.max(...ratings);
  const centeredBottom = Math.round((lowest + highest - MIN_LEVEL_RANGE) / 2);
  const bottom = Math.max(1, Math.min(Math.floor(lowest), centeredBottom, TOP_LEVEL - MIN_LEVEL_RANGE));
  return [bottom, Math.max(Math.ceil(highest), bottom + MIN_LEVEL_RANGE)];
}

/** Returns each point's position in time, from 0 to 1. The sessions of one day share that day evenly. */
export function listTimePositions(points: TrendPoint[]): number[] {
  const dayNumbers = points.map(({ dayNumber }) => dayNumber);
  const times = dayNumbers.map((dayNumber, index) => {
    const firstIndex = dayNumbers.indexOf(dayNumber);
    const sessionCount = dayNumbers.lastIndexOf(dayNumber) - firstIndex + 1;
    return dayNumber - dayNumbers[0] + (index - firstIndex) / sessionCount;
  });
  return times.map((time) => time / (times.at(-1) || 1));
}
