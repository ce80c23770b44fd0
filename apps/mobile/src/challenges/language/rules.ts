import type { ChallengeRules } from '../challenge';
import { generateWordTrials, type LanguageTrial } from './generator';
import { getEndlessLevel, LANGUAGE_LEVELS, type LanguageParams } from './levels';

export const languageRules: ChallengeRules<LanguageParams, LanguageTrial, string> = {
  levels: LANGUAGE_LEVELS,
  getEndlessLevel,
  generateTrials: generateWordTrials,
  judge: (trial, answer) => answer === trial.outsider,
  explainsMisses: true,
  countHints: () => 1,
  getPuzzleKey: (trial) => [...trial.words].sort().join(),
  listWords: (trial) => trial.words,
};
