import { mean, range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

import type { Attempt, ChallengeRules } from '../challenge';
import { findPileIndex, KEY_CARDS, SORTING_RULES, type SortingCard, type SortingRule } from './cards';
import { FLEXIBILITY_LEVELS, getEndlessFlexibilityLevel, type FlexibilityParams } from './levels';

export interface FlexibilityTrial {
  card: SortingCard;
  rule: SortingRule;
  /** Null on the first card. */
  previousRule: SortingRule | null;
  /** How long the rule is shown before the card, if it differs from `previousRule`. */
  cueMs: number;
}

const INTRODUCTION_CUE_MS = 3000;
const MAX_BLOCKS_WITHOUT_RULE = 5;
const RELAXED_CUE_FACTOR = 2;

export function isRuleSwitch({ rule, previousRule }: FlexibilityTrial): boolean {
  return previousRule !== null && rule !== previousRule;
}

function isRuleRepeat({ rule, previousRule }: FlexibilityTrial): boolean {
  return rule === previousRule;
}

/** Takes each feature from a different pile, so that only the current rule leads to the answer. */
function drawCard(random: Random, previous?: SortingCard): SortingCard {
  const [{ shape }, { count }, { fill }] = random.sample(KEY_CARDS, SORTING_RULES.length);
  const card = { shape, count, fill };
  return SORTING_RULES.every((rule) => card[rule] === previous?.[rule]) ? drawCard(random, previous) : card;
}

/** Brings back a rule that has long been absent, so that alternating between the other two cannot pass. */
function drawNextRule(rules: SortingRule[], history: SortingRule[], random: Random): SortingRule {
  const recentRules = history.slice(-MAX_BLOCKS_WITHOUT_RULE);
  const absentRule = rules.find((rule) => !recentRules.includes(rule));
  if (absentRule && recentRules.length === MAX_BLOCKS_WITHOUT_RULE) return absentRule;
  return random.pick(rules.filter((rule) => rule !== history.at(-1)));
}

function getMeanCorrectMs(
  attempts: Attempt<FlexibilityTrial>[],
  predicate: (trial: FlexibilityTrial) => boolean,
): number | null {
  const correctAttempts = attempts.filter(({ trial, correct }) => correct && predicate(trial));
  return mean(correctAttempts.flatMap(({ reactionMs }) => reactionMs ?? []));
}

export const flexibilityRules: ChallengeRules<FlexibilityParams, FlexibilityTrial, number> = {
  levels: FLEXIBILITY_LEVELS,
  getEndlessLevel: getEndlessFlexibilityLevel,
  quickFire: true,
  verdictMs: { right: 380, wrong: 800 },
  listCues: () => ['switch'],

  generateTrials({ trials, params: { ruleCount, ruleSwitchEvery, cueMs, introducesRule } }, { random }) {
    const rules = SORTING_RULES.slice(0, ruleCount);
    const blockRules = [introducesRule ? rules[ruleCount - 1] : random.pick(rules)];
    while (blockRules.length * ruleSwitchEvery < trials)
      blockRules.push(drawNextRule(rules, blockRules, random));

    const session: FlexibilityTrial[] = [];
    for (const index of range(trials)) {
      const previous = session.at(-1);
      session.push({
        card: drawCard(random, previous?.card),
        rule: blockRules[Math.floor(index / ruleSwitchEvery)],
        previousRule: previous?.rule ?? null,
        cueMs: introducesRule && index === 0 ? INTRODUCTION_CUE_MS : cueMs,
      });
    }
    return session;
  },

  judge: ({ card, rule }, answer) => answer === findPileIndex(card, rule),

  getSteps: (trial, relaxed) =>
    isRuleRepeat(trial) ? [] : [{ ms: trial.cueMs * (relaxed ? RELAXED_CUE_FACTOR : 1), cue: 'switch' }],

  /** One card for each rule, including the one that level 1 does not use. */
  selectExamples: (session) =>
    SORTING_RULES.map((rule, index) => ({
      ...session[index],
      rule,
      previousRule: SORTING_RULES[index - 1] ?? null,
    })),

  /** Returns the switch cost in milliseconds. */
  measure(attempts) {
    const switchMs = getMeanCorrectMs(attempts, isRuleSwitch);
    const repeatMs = getMeanCorrectMs(attempts, isRuleRepeat);
    return switchMs === null || repeatMs === null ? null : Math.round(switchMs - repeatMs);
  },
};
