import assert from 'node:assert/strict';

import type { Strategy } from './checker';

type NumberTrial = { options: number[]; answer: number };

const sortOptions = ({ options }: NumberTrial) => options.toSorted((a, b) => a - b);

/** Asserts four distinct positive integers, symmetric about their mean, of which only `expected` is correct. */
export function checkOptions(trial: NumberTrial, expected: number, judge) {
  const [a, b, c, d] = sortOptions(trial);
  const isValid = trial.options.length === 4 && trial.options.every(Number.isInteger);
  assert(isValid && 0 < a && a < b && b < c && a + d === b + c, `invalid options ${trial.options}`);
  assert.equal(String([...trial.options, null].filter((option) => judge(trial, option))), String(expected));
}

/** Returns a strategy that picks the option with the lowest cost, and breaks ties at random. */
export function minimizeCost<Trial extends NumberTrial>(
  getCost: (option: number, trial: Trial) => number,
): Strategy<Trial, number> {
  return (trial, _index, _session, { random }) => {
    const costs = trial.options.map((option) => getCost(option, trial));
    const lowestCost = Math.min(...costs);
    return random.pick(trial.options.filter((_, index) => costs[index] === lowestCost));
  };
}

export function pickNearest<Trial extends NumberTrial>(estimate: (trial: Trial) => number) {
  return minimizeCost<Trial>((option, trial) => Math.abs(option - estimate(trial)));
}

export function pickMatching<Trial extends NumberTrial>(matches: (option: number, trial: Trial) => boolean) {
  return minimizeCost<Trial>((option, trial) => (matches(option, trial) ? 0 : 1));
}

export const BLIND_OPTION_STRATEGIES: Record<string, Strategy<NumberTrial, number>> = {
  ...Object.fromEntries(
    [0, 1, 2, 3].flatMap((index) => [
      [`position ${index + 1}`, (trial) => trial.options[index]],
      [`rank ${index + 1}`, (trial) => sortOptions(trial)[index]],
    ]),
  ),
  ...Object.fromEntries(
    [2, 3, 4, 5].map((divisor) => [
      `a multiple of ${divisor}`,
      pickMatching((option) => option % divisor === 0),
    ]),
  ),
  'an odd option': pickMatching((option) => option % 2 === 1),
  'the position of the previous answer': ({ options }, index, session) =>
    options[index && session[index - 1].options.indexOf(session[index - 1].answer)],
};
