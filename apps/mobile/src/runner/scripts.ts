import type { Attempt, TimedStep, ChallengeRules } from '@/challenges/challenge';
import type { LanguageCode } from '@/i18n/languages';
import type { Random } from '@/rules/random';
import { staircaseLevel } from '@/rules/staircase';

const RELAXED_TIME_FACTOR = 2;
const EXAMPLE_HOLD_BACK_MS = 2000;

/** A trial with its timing settled. */
export interface Round {
  trial: unknown;
  level: number;
  steps: TimedStep[];
  timeLimitMs: number | null;
}

/** What a run plays. This is all that differs between a session, an example and Practice. */
export interface Script {
  length: number;
  countsDown: boolean;
  roundAfter(attempts: readonly Attempt[]): Round;
  replace(round: Round): Round;
  /** Whether to stop and explain this attempt. */
  explains(attempt: Attempt): boolean;
}

export interface Dealer {
  rules: ChallengeRules;
  random: Random;
  language: LanguageCode;
  relaxed: boolean;
}

function dealTrials({ rules, random, language }: Dealer, level: number): unknown[] {
  return rules.generateTrials(rules.levels[level - 1], { random, language });
}

function roundOf({ rules, relaxed }: Dealer, level: number, trial: unknown, limitMs: number | null): Round {
  const timeLimitMs = limitMs && limitMs * (relaxed ? RELAXED_TIME_FACTOR : 1);
  return { trial, level, steps: rules.getSteps?.(trial, relaxed) ?? [], timeLimitMs };
}

function replacer(dealer: Dealer): Script['replace'] {
  return ({ level, timeLimitMs }) => ({
    ...roundOf(dealer, level, dealTrials(dealer, level)[0], null),
    timeLimitMs,
  });
}

export function sessionScript(dealer: Dealer, level: number): Script {
  const trials = dealTrials(dealer, level);
  const { timeLimitMs } = dealer.rules.levels[level - 1];
  return {
    length: trials.length,
    countsDown: true,
    roundAfter: (attempts) => roundOf(dealer, level, trials[attempts.length], timeLimitMs),
    replace: replacer(dealer),
    explains: () => false,
  };
}

export function exampleScript(dealer: Dealer): Script {
  const session = dealTrials(dealer, 1);
  const trials = dealer.rules.selectExamples?.(session) ?? session.slice(0, 1);
  return {
    length: trials.length,
    countsDown: false,
    roundAfter(attempts) {
      const trial = trials[attempts.length];
      // Untimed, except where holding back is the answer: that trial has to end by itself.
      return roundOf(dealer, 1, trial, dealer.rules.judge(trial, null) ? EXAMPLE_HOLD_BACK_MS : null);
    },
    replace: replacer(dealer),
    explains: () => true,
  };
}

export function practiceScript(dealer: Dealer, ceiling: number): Script {
  const { quickFire, levels } = dealer.rules;
  let deck: { level: number; trials: unknown[] } | null = null;
  return {
    length: Infinity,
    countsDown: true,
    roundAfter(attempts) {
      const level = staircaseLevel(attempts, ceiling);
      if (deck?.level !== level || deck.trials.length === 0)
        deck = { level, trials: dealTrials(dealer, level) };
      return roundOf(dealer, level, deck.trials.shift(), quickFire ? levels[level - 1].timeLimitMs : null);
    },
    replace: replacer(dealer),
    explains: ({ correct }) => !correct && !quickFire,
  };
}
