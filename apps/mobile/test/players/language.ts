import { findOutsider, getVocabulary } from '../vocabulary';
import { chooseFirstOption, chooseOption, type SimulatedPlayer } from './player';

export const languagePlayer: SimulatedPlayer = {
  async answerTrial(driver, isCorrect) {
    const words = (await driver.waitForElements(/^option-/)).map(({ text }) => text);
    const outsider = findOutsider(words, getVocabulary('en'));
    if (!outsider) throw new Error(`No class singles out one of: ${words}`);
    await chooseOption(driver, outsider, isCorrect);
  },
  guessAnswer: chooseFirstOption,
};
