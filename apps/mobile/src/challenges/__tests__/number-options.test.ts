import { range } from '@/rules/arithmetic';
import { LEVEL_NUMBERS } from '@/rules/categories';
import { seededRandom } from '@/rules/random';

import { GAME_RULES } from '../../../test/game-rules';
import { generateLevelTrials } from '../../../test/level-trials';
import { createOptions } from '../number-options';

const SHARE_TOLERANCE = 0.03;

function listUnevenShares(trials) {
  const positions = trials.map(({ options, answer }) => options.indexOf(answer));
  const ranks = trials.map(({ options, answer }) => options.filter((option) => option < answer).length);
  return [positions, ranks]
    .flatMap((indexes) =>
      range(4).map((index) => indexes.filter((other) => other === index).length / trials.length),
    )
    .filter((share) => Math.abs(share - 0.25) > SHARE_TOLERANCE);
}

test('places the answer at each corner of the offsets', () => {
  const optionSets = range(40).map((seed) => String(createOptions(54, [1, 10], seededRandom(seed)).sort()));
  expect(new Set(optionSets)).toEqual(new Set(['43,44,53,54', '44,45,54,55', '53,54,63,64', '54,55,64,65']));
});

test('rejects an answer that could not be the highest option', () => {
  expect(createOptions(11, [1, 10], seededRandom(1))).toBeNull();
});

test.each(LEVEL_NUMBERS)('the answers of Numeric level %i are uniform in position and rank', (level) => {
  expect(listUnevenShares(generateLevelTrials(GAME_RULES.numeric, level, 200))).toEqual([]);
});

test('the answers of Patterns are uniform in position and rank', () => {
  const trials = LEVEL_NUMBERS.flatMap((level) => generateLevelTrials(GAME_RULES.patterns, level, 30));
  expect(listUnevenShares(trials)).toEqual([]);
});
