import { chooseFirstOption, chooseOption, type SimulatedPlayer } from './player';

function evaluateExpression(expression: string) {
  const terms = expression.replaceAll(' − ', ' + -').split(' + ');
  return terms.reduce((total, term) => {
    const [left, operator, right] = term.split(' ');
    return total + (operator === '÷' ? Number(left) / Number(right) : Number(left) * Number(right ?? 1));
  }, 0);
}

export const numericPlayer: SimulatedPlayer = {
  async answerTrial(driver, isCorrect) {
    const [prompt] = await driver.waitForElements('prompt');
    await chooseOption(driver, String(evaluateExpression(prompt.text)), isCorrect);
  },
  guessAnswer: chooseFirstOption,
};
