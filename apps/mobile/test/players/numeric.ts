import { findSolutions } from '../equations';
import { chooseFirstOption, chooseOption, type SimulatedPlayer } from './player';

export const numericPlayer: SimulatedPlayer = {
  async answerTrial(driver, isCorrect) {
    const [prompt] = await driver.waitForElements('prompt');
    const options = (await driver.readElements(/^option-/)).map(({ text }) => Number(text));
    await chooseOption(driver, String(findSolutions(prompt.text, options)), isCorrect);
  },
  guessAnswer: chooseFirstOption,
};
