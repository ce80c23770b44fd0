import type { CategoryId } from './categories';
import type { DayKey } from './dates';
import type { Session } from './session';

const METRIC_FIELDS = {
  accuracy: 'accuracy',
  puzzleTime: 'avgReactionMs',
  reactionTime: 'avgReactionMs',
  falseTaps: 'measure',
  switchCost: 'measure',
} as const;

export type TrendMetric = keyof typeof METRIC_FIELDS;

const DEFAULT_METRICS: TrendMetric[] = ['accuracy', 'puzzleTime'];

// Memory's longest sequence is omitted, because each level fixes the length.
const GAME_METRICS: Partial<Record<CategoryId, TrendMetric[]>> = {
  speed: ['accuracy', 'reactionTime', 'falseTaps'],
  flexibility: ['accuracy', 'reactionTime', 'switchCost'],
};

export interface MetricSeries {
  metric: TrendMetric;
  /** In order of play; at least one. */
  samples: { date: DayKey; value: number }[];
}

/** Returns the game's metrics that have a value in any of `sessions`. */
export function listMetricSeries(categoryId: CategoryId, sessions: readonly Session[]): MetricSeries[] {
  return (GAME_METRICS[categoryId] ?? DEFAULT_METRICS).flatMap((metric) => {
    const samples = sessions.flatMap((session) => {
      const value = session[METRIC_FIELDS[metric]];
      return value === null ? [] : { date: session.date, value };
    });
    return samples.length > 0 ? { metric, samples } : [];
  });
}
