import type { TFunction } from 'i18next';

import type { Attempt, Explanation, LevelConfig, Tip } from '../challenge';
import { findCommonMistake } from '../common-mistake';
import { describeCard, findMatchingRule, findPileIndex, KEY_CARDS } from './cards';
import { FLEXIBILITY_LEVELS, type FlexibilityParams } from './levels';
import { isRuleSwitch, type FlexibilityTrial } from './rules';

export function summarizeFlexibilityLevel(
  { timeLimitMs, params: { ruleCount, ruleSwitchEvery } }: LevelConfig<FlexibilityParams>,
  t: TFunction,
): string {
  return [
    t('flexibility.ruleCount', { count: ruleCount }),
    ruleSwitchEvery === 1
      ? t('flexibility.switchAlways')
      : t('flexibility.switchEvery', { count: ruleSwitchEvery }),
    t('common.seconds', { seconds: Number(timeLimitMs) / 1000 }),
  ].join(' · ');
}

export function describeFlexibilityLevelChange(level: number, t: TFunction): string {
  const [previous, current] = FLEXIBILITY_LEVELS.slice(level - 2).map(({ params }) => params);
  if (current.introducesRule) return t('flexibility.changes.fillRule');
  if (current.ruleSwitchEvery === previous.ruleSwitchEvery) return t('flexibility.changes.lessTime');
  if (current.ruleSwitchEvery === 1) return t('flexibility.changes.switchAlways');
  return t('flexibility.changes.switchEvery', { count: current.ruleSwitchEvery });
}

export function explainFlexibilityTrial(
  trial: FlexibilityTrial,
  answer: number | null,
  t: TFunction,
): Explanation {
  const { card, rule } = trial;
  const why: string[] = [t(`flexibility.rules.${rule}.${isRuleSwitch(trial) ? 'changed' : 'inForce'}`)];
  const followedRule = findMatchingRule(card, answer);
  if (answer !== null && followedRule !== rule)
    why.push(t(followedRule ? `flexibility.rules.${followedRule}.followed` : 'flexibility.noMatch'));
  return {
    given: answer === null ? null : describeCard(KEY_CARDS[answer], t),
    right: describeCard(KEY_CARDS[findPileIndex(card, rule)], t),
    why,
  };
}

/** Mistakes on different cards have the same key if they have the same explanation. */
export function getFlexibilityMistakeKey(trial: FlexibilityTrial, answer: number | null): string {
  return [trial.rule, isRuleSwitch(trial), answer === null, findMatchingRule(trial.card, answer)].join();
}

/** Reports a cause of at least half of `misses`, or else the rule that was missed most often. */
export function getFlexibilityTip(misses: Attempt<FlexibilityTrial, number>[], t: TFunction): Tip {
  const total = misses.length;
  const commonCause = findCommonMistake(misses, {
    timeout: ({ answer }) => answer === null,
    oldRule: ({ trial, answer }) => findMatchingRule(trial.card, answer) === trial.previousRule,
  });
  const commonRule = findCommonMistake(misses, {
    shape: ({ trial }) => trial.rule === 'shape',
    count: ({ trial }) => trial.rule === 'count',
    fill: ({ trial }) => trial.rule === 'fill',
  });
  const { kind, count } = commonCause.count >= total / 2 ? commonCause : commonRule;
  return {
    finding: t(`flexibility.tips.${kind}.finding`, { count, total }),
    advice: t(`flexibility.tips.${kind}.advice`),
  };
}
