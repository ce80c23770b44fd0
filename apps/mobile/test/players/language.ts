import { LANGUAGE_CODES } from '@/i18n/languages';

import { vocabularyOf } from '../vocabulary';
import { chooseFirstOption, chooseOption, findUniqueIndex, type SimulatedPlayer } from './player';

function findOddWord(words: string[]) {
  const vocabulary = LANGUAGE_CODES.map(vocabularyOf).find((candidate) =>
    words.every((word) => candidate.has(word)),
  );
  if (!vocabulary) throw new Error(`No word set has all of: ${words}`);
  return words[findUniqueIndex(words.map((word) => vocabulary.get(word)!.group))];
}

export const languagePlayer: SimulatedPlayer = {
  async answerTrial(driver, isCorrect) {
    const options = await driver.waitForElements(/^option-/);
    await chooseOption(driver, findOddWord(options.map(({ text }) => text)), isCorrect);
  },
  guessAnswer: chooseFirstOption,
};
