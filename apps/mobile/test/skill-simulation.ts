import { range } from '@/rules/arithmetic';
import { TOP_LEVEL, type CategoryId, type LevelRef } from '@/rules/categories';
import { findNextStep, getCircuit, recordCircuitSession, type Circuit } from '@/rules/circuit';
import { convertToDayKey, getDayNumber } from '@/rules/dates';
import { levelKey, progressAt, updateLevelProgress, type PlayedLevels } from '@/rules/levels';
import { seededRandom, type Random } from '@/rules/random';
import { updateRatings, type Ratings } from '@/rules/rating';
import { isPass, withScore } from '@/rules/session';

import { GAME_RULES } from './game-rules';

const FIRST_DAY_NUMBER = getDayNumber('2026-01-01');

/** The probability of a correct answer at `excess` levels above the player's skill. It is 0.7 at 0. */
export type SkillCurve = (excess: number) => number;

/** Neither is the rating's logistic curve: both have a guessing rate and a lapse rate. */
export const SKILL_CURVES = {
  linear: (excess) => Math.max(0.25, Math.min(0.97, 0.7 - 0.15 * excess)),
  gumbel: (excess) => 0.2 + 0.78 * Math.exp(-0.4447 * Math.exp(0.9 * excess)),
} satisfies Record<string, SkillCurve>;

export function simulateAnswer(random: Random, probability: number) {
  return random.int(1, 1000) <= 1000 * probability;
}

function simulateSession(random: Random, { categoryId, level }: LevelRef, date: string, probability: number) {
  const total = GAME_RULES[categoryId].levels[level - 1].trials;
  let correct = 0;
  for (let trial = 0; trial < total; trial += 1) if (simulateAnswer(random, probability)) correct += 1;
  const endedAt = `${date}T12:00:00.000Z`;
  const measures = { avgReactionMs: null, measure: null, relaxed: false };
  return withScore({
    id: date,
    categoryId,
    level,
    startedAt: endedAt,
    endedAt,
    date,
    correct,
    total,
    ...measures,
  });
}

/** One session a day, at that day's skill. The player starts at level 1, and moves up on a pass and down on a fail. */
export function simulateDailyPlay(
  categoryId: CategoryId,
  curve: SkillCurve,
  dailySkills: number[],
  seed: number,
) {
  const random = seededRandom(seed);
  let level = 1;
  return dailySkills.map((skill, dayIndex) => {
    const date = convertToDayKey(FIRST_DAY_NUMBER + dayIndex);
    const session = simulateSession(random, { categoryId, level }, date, curve(level - skill));
    level = Math.max(1, Math.min(TOP_LEVEL, level + (isPass(session.accuracy) ? 1 : -1)));
    return session;
  });
}

export interface CircuitPlayer {
  curve: SkillCurve;
  skill: number;
  isPremium: boolean;
  seed: number;
}

/** Returns the finished circuit of each day, for a player of constant skill who starts with no history. */
export function simulateCircuits(
  { curve, skill, isPremium, seed }: CircuitPlayer,
  dayCount: number,
): Circuit[] {
  const random = seededRandom(seed);
  const levels: PlayedLevels = {};
  let ratings: Ratings = {};
  return range(dayCount).map((dayIndex) => {
    const date = convertToDayKey(FIRST_DAY_NUMBER + dayIndex);
    let circuit = getCircuit(null, { date, levels, ratings, isPremium });
    for (let step = findNextStep(circuit); step; step = findNextStep(circuit)) {
      const session = simulateSession(random, step, date, curve(step.level - skill));
      levels[levelKey(session)] = updateLevelProgress(progressAt(levels, session), session);
      ratings = updateRatings(ratings, [session]);
      circuit = recordCircuitSession(circuit, session, levels);
    }
    return circuit;
  });
}
