import type { GameMode, ModeContext } from './game-mode';

const WITHHOLD_LIMIT_MS = 2000;

function generateExamples(context: ModeContext): unknown[] {
  const { rules } = context;
  const session = rules.generateTrials(rules.levels[0], context);
  return rules.selectExamples?.(session) ?? session.slice(0, 1);
}

/** The examples of How to play: untimed, each one explained, and as many as the player asks for. */
export function createTutorialMode(context: ModeContext): GameMode {
  const { rules, relaxed } = context;
  let examples: unknown[] = [];
  return {
    hasCountdown: false,
    maxLevel: 1,
    takeRound() {
      if (examples.length === 0) examples = generateExamples(context);
      const [trial, ...remaining] = examples;
      examples = remaining;
      // A trial whose correct answer is no answer can only end by a timeout.
      const timeLimitMs = rules.judge(trial, null) ? WITHHOLD_LIMIT_MS : null;
      return { trial, level: 1, steps: rules.getSteps?.(trial, relaxed) ?? [], timeLimitMs };
    },
    restartRound: (round) => round,
    shouldExplain: () => true,
    isFinished: () => false,
  };
}
