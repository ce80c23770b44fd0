import type { Challenge } from '../challenge';
import type { LanguageParams, LanguageTrial } from './items';
import { LanguagePicture } from './picture';
import { languageRules } from './rules';
import { LanguageStage } from './stage';

export const language: Challenge<LanguageParams, LanguageTrial, string> = {
  ...languageRules,
  Stage: LanguageStage,
  Picture: LanguagePicture,
  summarize: ({ params: { words, near }, timeLimitMs }, t) =>
    [
      t('language.words', { count: words }),
      near && t('language.closeCalls', { count: near }),
      timeLimitMs && t('common.seconds', { seconds: timeLimitMs / 1000 }),
    ]
      .filter(Boolean)
      .join(' · '),
  explain: ({ outsider, sharedGroup, outsiderGroup }, answer, t) => ({
    given: answer,
    right: outsider,
    why: [
      t('language.outsiderBelongs', { word: outsider, group: outsiderGroup }),
      t('language.othersBelong', { group: sharedGroup }),
    ],
  }),
};
