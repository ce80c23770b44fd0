import { LANGUAGE_CODES } from '@/i18n/languages';
import { mean, range } from '@/rules/arithmetic';
import { CATEGORY_IDS, LEVEL_NUMBERS } from '@/rules/categories';
import { seededRandom } from '@/rules/random';

import { audit } from '../../../test/audit';
import { CHECKERS } from '../../../test/checkers';
import { GAME_RULES } from '../../../test/game-rules';

/** Pools the ten levels, because `seedsPerLevel` is too small to measure 1% on one. `npm run fairness` does not pool. */
function findSuccessfulStrategies(categoryId, seedsPerLevel, languageCode) {
  const checker = CHECKERS[categoryId];
  const passRates = LEVEL_NUMBERS.map((level) =>
    audit(GAME_RULES[categoryId], checker, level, seedsPerLevel, languageCode),
  );
  return Object.keys(checker.blind).filter((name) => mean(passRates.map((rates) => rates[name])) >= 0.01);
}

test.each(LANGUAGE_CODES)('blind strategies pass under 1% of Language sessions in %s', (languageCode) => {
  expect(findSuccessfulStrategies('language', 21, languageCode)).toEqual([]);
});

describe.each(CATEGORY_IDS)('%s', (game) => {
  const rules = GAME_RULES[game];

  test('passes its checker on every level, and blind strategies pass under 1% of sessions', () => {
    expect(findSuccessfulStrategies(game, 100, 'en')).toEqual([]);
  });

  test('deals the same session from the same seed, and another from the next', () => {
    const deal = (seed) =>
      rules.generateTrials(rules.levels[4], { random: seededRandom(seed), language: 'en' });
    expect(deal(7)).toEqual(deal(7));
    expect(deal(7)).not.toEqual(deal(8));
  });
});

test.each(LEVEL_NUMBERS)(
  "case 6: the answers of Numeric's level %i fall evenly on each place and rank",
  (level) => {
    const { generateTrials, levels } = GAME_RULES.numeric;
    const trials = range(200).flatMap((seed) =>
      generateTrials(levels[level - 1], { random: seededRandom(seed), language: 'en' }),
    );
    const places = trials.map(({ options, answer }) => options.indexOf(answer));
    const ranks = trials.map(({ options, answer }) => options.filter((option) => option < answer).length);
    const shares = [places, ranks].flatMap((spots) =>
      range(4).map((spot) => spots.filter((each) => each === spot).length / trials.length),
    );
    expect(shares.filter((share) => Math.abs(share - 0.25) > 0.03)).toEqual([]);
  },
);
