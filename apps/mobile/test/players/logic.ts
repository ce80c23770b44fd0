import { orderings } from '../orderings';
import type { SimulatedPlayer } from './player';

/** Each predicate takes the positions of the names in a clue, any position that it states, then the last position. */
const PREDICATES: Record<string, (...positions: number[]) => boolean> = {
  'is somewhere before': (a, b) => a < b,
  'is somewhere after': (a, b) => a > b,
  'is directly before': (a, b) => b - a === 1,
  'is directly after': (a, b) => a - b === 1,
  'is in place': (a, position) => a === position,
  'is not in place': (a, position) => a !== position,
  'is directly next to': (a, b) => Math.abs(a - b) === 1,
  'is not directly next to': (a, b) => Math.abs(a - b) !== 1,
  'is first or last': (a, lastPosition) => a === 1 || a === lastPosition,
  'exactly one item between': (a, b) => Math.abs(a - b) === 2,
  'is somewhere between': (a, b, c) => Math.min(b, c) < a && a < Math.max(b, c),
};

function parseClue(sentence: string, names: string[]) {
  const [, predicate] = Object.entries(PREDICATES).find(([phrase]) => sentence.includes(phrase))!;
  const operands = sentence.match(/\w+/g)!.filter((word) => names.includes(word) || Number(word));
  return (order: string[]) =>
    predicate(...operands.map((word) => Number(word) || order.indexOf(word) + 1), order.length);
}

/** Plays from accessibility labels alone. */
export const logicPlayer: SimulatedPlayer = {
  async answerTrial(driver, isCorrect) {
    const options = await driver.waitForElements(/^option-/);
    const names = options.map(({ label }) => label);
    const sentences = (await driver.readElements(/^clue-/)).map(({ label }) => label);
    const clues = sentences.map((sentence) => parseClue(sentence, names));
    const solutions = orderings(names).filter((order) => clues.every((isSatisfied) => isSatisfied(order)));
    if (solutions.length !== 1) throw new Error(`${solutions.length} orders satisfy: ${sentences.join(' ')}`);
    for (const name of isCorrect ? solutions[0] : solutions[0].toReversed()) {
      await driver.tap(options[names.indexOf(name)].testId);
    }
    await driver.tap('check');
  },
  async guessAnswer(driver) {
    for (const { testId } of await driver.waitForElements(/^option-/)) await driver.tap(testId);
    await driver.tap('check');
  },
};
