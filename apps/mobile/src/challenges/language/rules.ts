import { wordGroupsFor } from '@/i18n/word-sets';

import type { ChallengeRules } from '../challenge';
import { tryWordSession, type LanguageParams, type LanguageTrial } from './items';

const SECONDS = [12, 12, 12, 10, 10, 10, 10, 9, 8, 7];
const WORDS = [4, 4, 4, 4, 5, 5, 5, 6, 6, 6];
const NEAR_ITEMS = [0, 2, 4, 6, 6, 8, 10, 10, 10, 10];

/** Tests hold each word set to 19 good tries in 20, so only a broken set runs out of them. */
const MOST_TRIES = 30;

export const languageRules: ChallengeRules<LanguageParams, LanguageTrial, string> = {
  levels: SECONDS.map((seconds, index) => ({
    trials: 10,
    timeLimitMs: seconds * 1000,
    params: { words: WORDS[index], near: NEAR_ITEMS[index] },
  })),

  generateTrials(level, { random, language }) {
    const groups = wordGroupsFor(language);
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
      const session = tryWordSession(groups, level, random);
      if (session) return session;
    }
    throw new Error(`The word set "${language}" has too few fair items for a session`);
  },

  judge: (trial, answer) => answer === trial.outsider,
};
