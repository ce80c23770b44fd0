import { getStaircaseLevel, type Staircase } from '@/rules/staircase';

import type { GameMode, ModeContext } from './game-mode';
import { RoundQueue } from './round-queue';

type PracticeRange = Pick<Staircase, 'startLevel' | 'maxLevel'>;

/** Adapts its level to the answers, and runs until the player finishes it. Thinking games have no time limit. */
export function createPracticeMode(context: ModeContext, range: PracticeRange): GameMode {
  const { quickFire = false } = context.rules;
  const queue = new RoundQueue(context);
  // Quick-fire trials take about a second each, so their level changes after more of them.
  const staircase = { ...range, missesPerStep: quickFire ? 2 : 1 };
  return {
    hasCountdown: true,
    maxLevel: range.maxLevel,
    takeRound(attempts) {
      const round = queue.takeRound(getStaircaseLevel(attempts, staircase));
      return quickFire ? round : { ...round, timeLimitMs: null };
    },
    restartRound: queue.restartRound,
    shouldExplain: ({ correct }) => !correct && !quickFire,
    isFinished: () => false,
  };
}
