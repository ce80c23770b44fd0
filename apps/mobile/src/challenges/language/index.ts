import type { Challenge } from '../challenge';
import type { LanguageTrial } from './generator';
import type { LanguageParams } from './levels';
import { LanguagePicture } from './picture';
import { languageRules } from './rules';
import { LanguageStage } from './stage';
import { describeLevelChange, explainTrial, getLanguageTip, summarizeLevel } from './wording';

export const language: Challenge<LanguageParams, LanguageTrial, string> = {
  ...languageRules,
  Stage: LanguageStage,
  Picture: LanguagePicture,
  summarize: summarizeLevel,
  describeLevelChange,
  explain: explainTrial,
  getTip: getLanguageTip,
};
