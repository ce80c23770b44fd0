import { mean } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

import type { Attempt, ChallengeRules } from '../challenge';
import { KEY_CARDS, matchingPlace, SORTING_RULES, type SortingCard, type SortingRule } from './cards';

export interface FlexibilityParams {
  ruleCount: number;
  ruleSwitchEvery: number;
}

export interface FlexibilityTrial {
  card: SortingCard;
  rule: SortingRule;
  /** How its rule follows on from the trial before. */
  kind: 'first' | 'switch' | 'repeat';
}

const TIME_LIMITS_MS = [5000, 4000, 3500, 3000, 3000, 2600, 2400, 2100, 2100, 1900];
const SWITCH_EVERY = [6, 4, 3, 2, 3, 3, 2, 2, 1, 1];
const RULE_BEAT_MS = { usual: 900, relaxed: 1800 };

/** Takes each feature from a different key card, so that only the rule in force leads to the answer. */
function drawCard(random: Random, previous?: SortingCard): SortingCard {
  const [{ shape }, { count }, { fill }] = random.sample(KEY_CARDS, SORTING_RULES.length);
  const card = { shape, count, fill };
  return SORTING_RULES.every((rule) => card[rule] === previous?.[rule]) ? drawCard(random, previous) : card;
}

function meanRightTime(attempts: Attempt<FlexibilityTrial>[], kind: FlexibilityTrial['kind']): number | null {
  const right = attempts.filter(({ trial, correct }) => correct && trial.kind === kind);
  return mean(right.flatMap(({ reactionMs }) => reactionMs ?? []));
}

export const flexibilityRules: ChallengeRules<FlexibilityParams, FlexibilityTrial, number> = {
  levels: TIME_LIMITS_MS.map((timeLimitMs, index) => ({
    trials: 24,
    timeLimitMs,
    params: { ruleCount: index < 4 ? 2 : 3, ruleSwitchEvery: SWITCH_EVERY[index] },
  })),
  quickFire: true,

  generateTrials({ trials, params: { ruleCount, ruleSwitchEvery } }, { random }) {
    const rules = SORTING_RULES.slice(0, ruleCount);
    const session: FlexibilityTrial[] = [{ card: drawCard(random), rule: random.pick(rules), kind: 'first' }];
    while (session.length < trials) {
      const last = session[session.length - 1];
      const switches = session.length % ruleSwitchEvery === 0;
      session.push({
        card: drawCard(random, last.card),
        rule: switches ? random.pick(rules.filter((rule) => rule !== last.rule)) : last.rule,
        kind: switches ? 'switch' : 'repeat',
      });
    }
    return session;
  },

  judge: ({ card, rule }, answer) => answer === matchingPlace(card, rule),

  getSteps: ({ kind }, relaxed) =>
    kind === 'repeat' ? [] : [{ ms: RULE_BEAT_MS[relaxed ? 'relaxed' : 'usual'], cue: 'switch' }],

  selectExamples: (session) => session.filter(({ kind }) => kind !== 'repeat').slice(0, 2),

  /** The cost of a switch, in milliseconds. */
  measure(attempts) {
    const onSwitch = meanRightTime(attempts, 'switch');
    const onRepeat = meanRightTime(attempts, 'repeat');
    return onSwitch === null || onRepeat === null ? null : Math.round(onSwitch - onRepeat);
  },
};
