// Validates one language's word set and prints its figures: npm run check:words -- <language> [--pairs]
import { parseArgs } from 'node:util';

import { languageRules } from '@/challenges/language/rules';
import type { LanguageCode } from '@/i18n/languages';
import { range } from '@/rules/arithmetic';
import { LEVEL_NUMBERS } from '@/rules/categories';
import { seededRandom } from '@/rules/random';

import { auditLevel } from './audit';
import { getVocabulary, groupBy } from './vocabulary';
import { listWordSetErrors, measureRepeatRate } from './word-set-validation';

const SEED_COUNT = 200;
/** Allows for sampling error. `npm run fairness` has enough seeds to apply the limit of 1%. */
const MAX_SAMPLED_PASS_RATE = 0.025;
const REPEAT_RUN_COUNT = 8;

const formatPercent = (rate: number) => `${(100 * rate).toFixed(1)}%`;

function printPairs(language: LanguageCode) {
  const shared = getVocabulary(language).senses.filter(({ concept }) => concept);
  for (const [id, senses] of groupBy(shared, ({ groupId }) => groupId)) {
    console.log(`${id}: ${senses.map(({ concept, text }) => `${concept} = ${text}`).join(', ')}`);
  }
}

function printCoverage(language: LanguageCode) {
  const { entries, sensesByText } = getVocabulary(language);
  const random = seededRandom(1);
  const trials = languageRules.levels.flatMap((level) =>
    range(60).flatMap(() => languageRules.generateTrials(level, { random, language })),
  );
  const used = new Set(trials.flatMap(({ words, sharedSentence }) => [...words, sharedSentence]));
  const thinClasses = entries.filter(({ sharedSentence }) => sharedSentence && !used.has(sharedSentence));
  const unusedWords = [...sensesByText.keys()].filter((text) => !used.has(text));
  const topicCounts = [...groupBy(trials, ({ tier }) => tier)].map(
    ([tier, items]) => `${tier} ${new Set(items.map(({ sharedSentence }) => sharedSentence)).size}`,
  );
  console.log(`Words: ${sensesByText.size}. Classes in use: ${topicCounts.join(', ')}`);
  console.log(`Thin classes, which gave no item: ${thinClasses.map(({ id }) => id).join(', ') || 'none'}`);
  console.log(`Words in none of ${trials.length} items: ${unusedWords.join(', ') || 'none'}`);
}

function printLevel(language: LanguageCode, level: number) {
  const repeatRate = measureRepeatRate(language, level, REPEAT_RUN_COUNT);
  // auditLevel throws on an item with a second answer.
  const [best] = auditLevel('language', level, SEED_COUNT, language).sort((a, b) => b.count - a.count);
  const passRate = best.count / best.sampleSize;
  const isValid = repeatRate < 0.05 && passRate < MAX_SAMPLED_PASS_RATE;
  if (!isValid) process.exitCode = 1;
  console.log(
    `${isValid ? 'ok' : 'FAILED'} level ${level}: no second answer in ${SEED_COUNT} sessions, ` +
      `repeats ${formatPercent(repeatRate)}, best blind strategy ${formatPercent(passRate)} (${best.name})`,
  );
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { pairs: { type: 'boolean' } },
});
const language = (positionals[0] ?? 'en') as LanguageCode;
const errors = listWordSetErrors(language);

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else if (values.pairs) {
  printPairs(language);
} else {
  printCoverage(language);
  for (const level of LEVEL_NUMBERS) printLevel(language, level);
}
