import { mean, range } from '@/rules/arithmetic';
import { TOP_LEVEL, type CategoryId } from '@/rules/categories';
import type { CircuitStep } from '@/rules/circuit';
import { levelKey } from '@/rules/levels';
import { seededRandom } from '@/rules/random';
import { updateRatings } from '@/rules/rating';
import { getRecentTrend, getSpanTrend, listTrendPoints, type TrendSpan } from '@/rules/rating-trend';
import { isPass } from '@/rules/session';
import { getStaircaseLevel } from '@/rules/staircase';

import {
  simulateAnswer,
  simulateCircuits,
  simulateDailyPlay,
  type CircuitPlayer,
  type SkillCurve,
} from './skill-simulation';

const TREND_DAYS = 60;
const DAYS_TO_PLATEAU = 60;
const PRACTICE_TRIALS = 120;

function getFraction<Item>(items: Item[], predicate: (item: Item) => boolean) {
  return items.filter(predicate).length / items.length;
}

interface TrendScenario {
  categoryId: CategoryId;
  curve: SkillCurve;
  span: Exclude<TrendSpan, 'year'>;
  runCount: number;
}

/** Returns each run's verdicts on the span and on recent play. The skill rises by `gain` over the span. */
function simulateVerdicts({ categoryId, curve, span, runCount }: TrendScenario, gain: number) {
  const spanDays = span === 'month' ? 30 : TREND_DAYS;
  const gains = range(TREND_DAYS).map(
    (dayIndex) => gain * Math.max(0, 1 - (TREND_DAYS - 1 - dayIndex) / spanDays),
  );
  return range(runCount).map((seed) => {
    const dailySkills = gains.map((dayGain) => 2 + (5 * seed) / runCount + dayGain);
    const sessions = simulateDailyPlay(categoryId, curve, dailySkills, seed);
    const { date } = sessions[TREND_DAYS - 1];
    const points = listTrendPoints(updateRatings({}, sessions)[categoryId], date);
    return [getSpanTrend(points, span, date).verdict, getRecentTrend(points, date).verdict];
  });
}

/** The fraction of players of constant skill for whom either verdict reports a change. */
export function getFalseChangeRate(scenario: TrendScenario) {
  return getFraction(
    simulateVerdicts(scenario, 0),
    (verdicts) => verdicts.includes('improving') || verdicts.includes('declining'),
  );
}

/** The fraction of players whose gain of two levels over the span is reported. */
export function getGainDetectionRate(scenario: TrendScenario) {
  return getFraction(simulateVerdicts(scenario, 2), ([spanVerdict]) => spanVerdict === 'improving');
}

function isStepPassed({ accuracy }: CircuitStep) {
  return isPass(accuracy ?? 0);
}

/** Covers the 365 days that follow the player's climb. */
export function getCircuitStatistics(player: CircuitPlayer) {
  const days = simulateCircuits(player, DAYS_TO_PLATEAU + 365)
    .slice(DAYS_TO_PLATEAU)
    .map(({ steps }) => steps);
  const failures = days.map((steps) => steps.filter((step) => !isStepPassed(step)).map(levelKey));
  const thirdFailures = failures
    .slice(2)
    .flatMap((keys, index) =>
      keys.filter((key) => failures[index].includes(key) && failures[index + 1].includes(key)),
    );
  const weeks = range(days.length - 6).map((index) => days.slice(index, index + 7).flat());
  return {
    passRate: getFraction(days.flat(), isStepPassed),
    warmUpPassRate: getFraction(days, ([warmUp]) => isStepPassed(warmUp)),
    thirdFailureCount: thirdFailures.length,
    minGamesPerWeek: Math.min(
      ...weeks.map((steps) => new Set(steps.map(({ categoryId }) => categoryId)).size),
    ),
  };
}

/** The distance from `skill` to the mean level of the second half of a Practice run that starts at level 1. */
export function getPracticeError(curve: SkillCurve, skill: number, missesPerStep: number, seed: number) {
  const random = seededRandom(seed);
  const attempts: { correct: boolean; isHinted: boolean }[] = [];
  const levels = range(PRACTICE_TRIALS * missesPerStep).map(() => {
    const level = getStaircaseLevel(attempts, { startLevel: 1, maxLevel: TOP_LEVEL, missesPerStep });
    attempts.push({ correct: simulateAnswer(random, curve(level - skill)), isHinted: false });
    return level;
  });
  return Math.abs(mean(levels.slice(levels.length / 2))! - skill);
}
