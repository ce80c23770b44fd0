import type { Attempt } from '@/challenges/challenge';

import type { GameMode, ModeContext } from './game-mode';
import { RoundQueue } from './round-queue';

export const LIFE_COUNT = 3;
const CORRECT_ANSWERS_PER_LEVEL = 3;

export function getEndlessScore(attempts: readonly Attempt[]): number {
  return attempts.filter(({ correct }) => correct).length;
}

export function countLives(attempts: readonly Attempt[]): number {
  return LIFE_COUNT - (attempts.length - getEndlessScore(attempts));
}

export function getReachedLevel(score: number): number {
  return 1 + Math.floor(score / CORRECT_ANSWERS_PER_LEVEL);
}

/** Starts at level 1 and rises without limit, until the third miss. */
export function createEndlessMode(context: ModeContext): GameMode {
  const { explainsMisses = false } = context.rules;
  const queue = new RoundQueue(context);
  return {
    hasCountdown: true,
    maxLevel: Infinity,
    takeRound: (attempts) => queue.takeRound(getReachedLevel(getEndlessScore(attempts))),
    restartRound: queue.restartRound,
    shouldExplain: ({ correct }) => !correct && explainsMisses,
    isFinished: (attempts) => countLives(attempts) === 0,
  };
}
