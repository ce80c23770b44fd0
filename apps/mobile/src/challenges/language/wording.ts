import type { TFunction } from 'i18next';

import type { Tier } from '@/i18n/word-sets';

import type { Attempt, Explanation, LevelConfig, Tip } from '../challenge';
import { findCommonMistake } from '../common-mistake';
import type { LanguageTrial } from './generator';
import { LANGUAGE_LEVELS, type LanguageParams } from './levels';

type Miss = Attempt<LanguageTrial, string>;

/** An answer is hasty if it leaves less than this for reading each word. */
const HASTY_MS_PER_WORD = 400;

/** What levels 2 to 10 add. */
const LEVEL_CHANGES = [
  'related',
  'moreRelated',
  'words',
  'fine',
  'subtle',
  'moreSubtle',
  'words',
  'meaning',
  'moreMeaning',
] as const;

export function summarizeLevel({ params, timeLimitMs }: LevelConfig<LanguageParams>, t: TFunction): string {
  const { wordCount, itemCounts } = params;
  const hardestTier = (['meaning', 'subtle', 'fine', 'related'] as const).find((tier) => itemCounts[tier]);
  return [
    t('language.words', { count: wordCount }),
    hardestTier && t(`language.tiers.${hardestTier}`, { count: itemCounts[hardestTier] ?? 0 }),
    timeLimitMs && t('common.seconds', { seconds: timeLimitMs / 1000 }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeLevelChange(level: number, t: TFunction): string {
  const change = LEVEL_CHANGES[level - 2];
  return change === 'words'
    ? t('language.words', { count: LANGUAGE_LEVELS[level - 1].params.wordCount })
    : t(`language.changes.${change}`);
}

export function explainTrial(trial: LanguageTrial, answer: string | null): Explanation {
  return { given: answer, right: trial.outsider, why: [trial.outsiderSentence, trial.sharedSentence] };
}

export function getLanguageTip(misses: Miss[], t: TFunction): Tip {
  const isWrongPickIn =
    (tiers: Tier[]) =>
    (miss: Miss): boolean =>
      miss.answer !== null && tiers.includes(miss.trial.tier);
  const { kind, count } = findCommonMistake(misses, {
    timeout: ({ answer }) => answer === null,
    haste: ({ trial, reactionMs }) =>
      reactionMs !== null && reactionMs < HASTY_MS_PER_WORD * trial.words.length,
    meaning: isWrongPickIn(['meaning']),
    lookAlike: isWrongPickIn(['fine', 'subtle']),
    group: isWrongPickIn(['unrelated', 'related']),
  });
  return {
    finding: t(`language.tips.${kind}.finding`, { count }),
    advice: t(`language.tips.${kind}.advice`),
  };
}
