import { LANGUAGE_CODES } from '@/i18n/languages';

import { findOutsider, getVocabulary } from '../vocabulary';
import { chooseFirstOption, chooseOption, type SimulatedPlayer } from './player';

function findOddWord(words: string[]) {
  for (const language of LANGUAGE_CODES) {
    const outsider = findOutsider(words, getVocabulary(language));
    if (outsider) return outsider;
  }
  throw new Error(`No word set has an outsider among: ${words}`);
}

export const languagePlayer: SimulatedPlayer = {
  async answerTrial(driver, isCorrect) {
    const options = await driver.waitForElements(/^option-/);
    await chooseOption(driver, findOddWord(options.map(({ text }) => text)), isCorrect);
  },
  guessAnswer: chooseFirstOption,
};
