import { findUniqueIndex, type SimulatedPlayer } from './player';

export const attentionPlayer: SimulatedPlayer = {
  async answerTrial(driver, isCorrect) {
    const cells = await driver.waitForElements(/^cell-/);
    const rotatedIndex = findUniqueIndex(cells.map(({ paths }) => paths[0]));
    await driver.tap(cells[isCorrect ? rotatedIndex : (rotatedIndex + 2) % cells.length].testId);
  },
  guessAnswer: (driver) => driver.tap('cell-0'),
};
