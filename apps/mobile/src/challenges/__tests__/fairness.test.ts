import { LANGUAGE_CODES } from '@/i18n/languages';
import { mean } from '@/rules/arithmetic';
import { CATEGORY_IDS, LEVEL_NUMBERS } from '@/rules/categories';
import { seededRandom } from '@/rules/random';

import { auditLevel, exceedsLimit, listAuditedLevels } from '../../../test/audit';
import { GAME_RULES } from '../../../test/game-rules';

const SEED_COUNT = 100;
const SEED_COUNT_PER_WORD_SET = 21;
const CONFIRMATION_SEED_COUNT = 2000;
const STANDARD_DEVIATIONS = 3;

/**
 * A small sample can exceed a limit by chance, so a count fails only above the binomial upper bound, rounded up:
 * of 100 sessions, more than 4 for a limit of 1% and more than 19 for 10%. `npm run fairness` applies the exact limits.
 */
function exceedsUpperBound({ count, sampleSize, limit }) {
  const standardDeviation = Math.sqrt(sampleSize * limit * (1 - limit));
  return count > Math.ceil(sampleSize * limit + STANDARD_DEVIATIONS * standardDeviation);
}

const auditCache = {};

function getAudit(categoryId, level, seedCount, languageCode) {
  const key = `${categoryId} ${level} ${seedCount} ${languageCode}`;
  return (auditCache[key] ??= auditLevel(categoryId, level, seedCount, languageCode));
}

/** Among about 2,000 measurements, one can still exceed its bound by chance, so a large sample confirms it. */
function listFailures(categoryId, level, seedCount, languageCode) {
  if (!getAudit(categoryId, level, seedCount, languageCode).some(exceedsUpperBound)) return [];
  return auditLevel(categoryId, level, CONFIRMATION_SEED_COUNT, languageCode)
    .filter(exceedsLimit)
    .map((measurement) => ({ level, ...measurement }));
}

/** Pools the ten levels, which exposes a pass rate that is too low to exceed the upper bound on any one of them. */
function listPooledFailures(categoryId, seedCount, languageCode) {
  const audits = LEVEL_NUMBERS.map((level) => getAudit(categoryId, level, seedCount, languageCode));
  return audits[0]
    .map((measurement, index) => ({ ...measurement, count: mean(audits.map((audit) => audit[index].count)) }))
    .filter((measurement) => measurement.kind === 'blind' && exceedsLimit(measurement));
}

describe.each(CATEGORY_IDS)('%s', (categoryId) => {
  const rules = GAME_RULES[categoryId];
  const generateSession = (seed) =>
    rules.generateTrials(rules.levels[4], { random: seededRandom(seed), language: 'en' });

  test.each(listAuditedLevels(categoryId))('level %i passes its audit', (level) => {
    expect(listFailures(categoryId, level, SEED_COUNT, 'en')).toEqual([]);
  });

  test('blind strategies pass under 1% of the sessions of all levels', () => {
    expect(listPooledFailures(categoryId, SEED_COUNT, 'en')).toEqual([]);
  });

  test('generates the same session from the same seed', () => {
    expect(generateSession(7)).toEqual(generateSession(7));
  });

  test('generates a different session from the next seed', () => {
    expect(generateSession(7)).not.toEqual(generateSession(8));
  });
});

test.each(LANGUAGE_CODES)('every level of Language passes its audit in %s', (languageCode) => {
  const failures = LEVEL_NUMBERS.flatMap((level) =>
    listFailures('language', level, SEED_COUNT_PER_WORD_SET, languageCode),
  );
  expect(failures).toEqual([]);
});

test.each(LANGUAGE_CODES)('blind strategies pass under 1% of the Language sessions in %s', (languageCode) => {
  // Three passes in 210 sessions can be chance, so a larger sample decides in that case.
  const needsConfirmation = listPooledFailures('language', SEED_COUNT_PER_WORD_SET, languageCode).length > 0;
  const seedCount = needsConfirmation ? SEED_COUNT : SEED_COUNT_PER_WORD_SET;
  expect(listPooledFailures('language', seedCount, languageCode)).toEqual([]);
});
