import { readSeries } from '../series-library';
import { chooseFirstOption, chooseOption, type SimulatedPlayer } from './player';

/** Reads the series from its accessibility label. */
export const patternsPlayer: SimulatedPlayer = {
  async answerTrial(driver, isCorrect) {
    const [prompt] = await driver.waitForElements('prompt');
    const { nextTerms } = readSeries(prompt.label.split(', ').map(Number));
    if (nextTerms.length !== 1)
      throw new Error(`Series ${prompt.label} has ${nextTerms.length} continuations`);
    await chooseOption(driver, String(nextTerms[0]), isCorrect);
  },
  guessAnswer: chooseFirstOption,
};
