import type { Attempt } from '@/challenges/challenge';
import { isPass } from '@/rules/session';

import type { GameMode, ModeContext } from './game-mode';
import { RoundQueue } from './round-queue';

/** Returns whether a session of `total` trials passes even if every trial after `attempts` is missed. */
export function isPassSecured(attempts: readonly Attempt[], total: number): boolean {
  const correctCount = attempts.filter(({ correct }) => correct).length;
  return isPass(Math.round((100 * correctCount) / total));
}

/** A scored session of `level`. */
export function createLevelMode(context: ModeContext, level: number): GameMode {
  const { levels, explainsMisses = false } = context.rules;
  const queue = new RoundQueue(context);
  return {
    hasCountdown: true,
    maxLevel: level,
    takeRound: () => queue.takeRound(level),
    restartRound: queue.restartRound,
    shouldExplain: ({ correct }) => !correct && explainsMisses,
    isFinished: (attempts) => attempts.length === levels[level - 1].trials,
  };
}
