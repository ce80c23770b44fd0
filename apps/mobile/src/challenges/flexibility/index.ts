import type { Challenge } from '../challenge';
import { cardInWords, KEY_CARDS, matchingPlace, SORTING_RULES } from './cards';
import { FlexibilityPicture } from './picture';
import { flexibilityRules, type FlexibilityParams, type FlexibilityTrial } from './rules';
import { FlexibilityStage } from './stage';

export const flexibility: Challenge<FlexibilityParams, FlexibilityTrial, number> = {
  ...flexibilityRules,
  Stage: FlexibilityStage,
  Picture: FlexibilityPicture,
  summarize: ({ timeLimitMs, params: { ruleCount, ruleSwitchEvery } }, t) =>
    [
      t('flexibility.ruleCount', { count: ruleCount }),
      ruleSwitchEvery === 1
        ? t('flexibility.switchAlways')
        : t('flexibility.switchEvery', { count: ruleSwitchEvery }),
      t('common.seconds', { seconds: Number(timeLimitMs) / 1000 }),
    ].join(' · '),
  explain({ card, rule, kind }, answer, t) {
    const why: string[] = [t(`flexibility.rules.${rule}.${kind === 'switch' ? 'changed' : 'inForce'}`)];
    const followed = SORTING_RULES.find((other) => matchingPlace(card, other) === answer);
    if (answer !== null && followed !== rule)
      why.push(t(followed ? `flexibility.rules.${followed}.followed` : 'flexibility.noMatch'));
    return {
      given: answer === null ? null : cardInWords(KEY_CARDS[answer], t),
      right: cardInWords(KEY_CARDS[matchingPlace(card, rule)], t),
      why,
    };
  },
};
