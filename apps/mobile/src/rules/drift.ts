import { sum } from './arithmetic';

// Two-sided 2.5%. A page tests up to three measures, so chance alone claims a trend in under 7.5% of visits.
const CRITICAL_Z = 2.24;

/**
 * Whether a series rises (1), falls (−1) or shows no clear drift (0), by the Mann–Kendall test. It compares only
 * the order of values, so one freak session can't make a trend.
 */
export function driftOf(values: readonly number[]): number {
  const score = sum(
    values.flatMap((earlier, index) => values.slice(index + 1).map((later) => Math.sign(later - earlier))),
  );
  const spread = (count: number): number => (count * (count - 1) * (2 * count + 5)) / 18;
  const ties = [...new Set(values)].map((tied) => values.filter((value) => value === tied).length);
  const deviation = Math.sqrt(spread(values.length) - sum(ties.map(spread)));
  return Math.abs(score) - 1 > CRITICAL_Z * deviation ? Math.sign(score) : 0;
}
