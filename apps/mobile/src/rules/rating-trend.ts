import { getDayNumber, type DayKey } from './dates';
import { SETTLING_SESSION_COUNT, type RatingHistory } from './rating';

// Smaller changes, in levels, are within the rating's noise. `rating-simulation.test.ts` checks the error rates.
const MIN_SPAN_CHANGE = 1;
const MIN_RECENT_CHANGE = 0.9;
export const RECENT_SESSION_COUNT = 5;

const SPAN_DAYS = { month: 30, year: 365, all: Infinity };

export type TrendSpan = keyof typeof SPAN_DAYS;
export const TREND_SPANS = Object.keys(SPAN_DAYS) as TrendSpan[];

export type TrendVerdict = 'improving' | 'declining' | 'steady' | 'placement' | 'inactive';

export interface TrendPoint {
  dayNumber: number;
  rating: number;
  isPlacement: boolean;
  /** Whether it is in the first part of placement, where the rating takes large steps. */
  isVolatile: boolean;
}

export interface RatingTrend {
  /** In order of play; at least one. */
  points: TrendPoint[];
  /** The one of `points` that the change is measured from. */
  baseline: TrendPoint;
  verdict: TrendVerdict;
}

/** Omits sessions dated after `today`. One played with the clock set back takes its predecessor's date. */
export function listTrendPoints(history: RatingHistory | undefined, today: DayKey): TrendPoint[] {
  const todayNumber = getDayNumber(today);
  const placementIndex = history?.placementIndex ?? Infinity;
  let latestDayNumber = -Infinity;
  return (history?.points ?? [])
    .filter(([, dayNumber]) => dayNumber <= todayNumber)
    .map(([index, dayNumber, rating]) => {
      latestDayNumber = Math.max(latestDayNumber, dayNumber);
      const isVolatile = index < placementIndex - SETTLING_SESSION_COUNT;
      return { dayNumber: latestDayNumber, rating, isPlacement: index < placementIndex, isVolatile };
    });
}

function createTrend(points: TrendPoint[], baseline: TrendPoint, minChange: number): RatingTrend {
  const latest = points[points.length - 1];
  const change = latest.rating - baseline.rating;
  if (baseline === latest) return { points, baseline, verdict: 'placement' };
  if (Math.abs(change) < minChange) return { points, baseline, verdict: 'steady' };
  return { points, baseline, verdict: change > 0 ? 'improving' : 'declining' };
}

/** The change over `span`, not counting placement. `allPoints` must not be empty. */
export function getSpanTrend(allPoints: TrendPoint[], span: TrendSpan, today: DayKey): RatingTrend {
  const startDayNumber = getDayNumber(today) - SPAN_DAYS[span];
  const inSpan = allPoints.filter(({ dayNumber }) => dayNumber > startDayNumber);
  const previous = allPoints.findLast(({ dayNumber }) => dayNumber <= startDayNumber);
  const points = previous ? [{ ...previous, dayNumber: startDayNumber }, ...inSpan] : inSpan;
  const baseline = points.find(({ isPlacement }) => !isPlacement) ?? points[points.length - 1];
  const trend = createTrend(points, baseline, MIN_SPAN_CHANGE);
  return inSpan.length === 0 ? { ...trend, verdict: 'inactive' } : trend;
}

/** Returns the shortest span that covers the whole history. */
export function getDefaultSpan([first]: TrendPoint[], today: DayKey): TrendSpan {
  return TREND_SPANS.find((span) => getDayNumber(today) - first.dayNumber < SPAN_DAYS[span]) ?? 'all';
}

/** The largest change that ends at the latest session and starts within the recent ones. */
export function getRecentTrend(allPoints: TrendPoint[], today: DayKey): RatingTrend {
  const points = allPoints.slice(-RECENT_SESSION_COUNT - 1);
  const latest = points[points.length - 1];
  const getDistance = ({ rating }: TrendPoint): number => Math.abs(latest.rating - rating);
  const [baseline = latest] = points
    .filter(({ isVolatile }) => !isVolatile)
    .sort((a, b) => getDistance(b) - getDistance(a));
  const trend = createTrend(points, baseline, MIN_RECENT_CHANGE);
  if (getDayNumber(today) - latest.dayNumber >= SPAN_DAYS.month) return { ...trend, verdict: 'inactive' };
  return trend.verdict === 'steady' && points[0].isVolatile ? { ...trend, verdict: 'placement' } : trend;
}
