// Prints 100 items of levels 6 to 10 for a reviewer. With --key, prints the same items with their answers.
import { parseArgs } from 'node:util';

import { languageRules } from '@/challenges/language/rules';
import { LANGUAGE_CODES } from '@/i18n/languages';
import { seededRandom } from '@/rules/random';

import '../test/all-language-packs';

const SESSION_LEVELS = [6, 6, 7, 7, 8, 8, 9, 9, 10, 10];

const { values, positionals } = parseArgs({ allowPositionals: true, options: { key: { type: 'boolean' } } });
const [code, seed = '1'] = positionals;
const language = LANGUAGE_CODES.find((candidate) => candidate === code);
if (!language || !/^\d+$/.test(seed)) {
  console.error(`Usage: npm run word-quiz -- <${LANGUAGE_CODES.join('|')}> [seed] [--key]`);
  process.exit(1);
}

const random = seededRandom(Number(seed));
const recentWords: string[] = [];
const items = SESSION_LEVELS.flatMap((level) => {
  const trials = languageRules.generateTrials(languageRules.levels[level - 1], {
    random,
    language,
    recentWords,
  });
  recentWords.push(...trials.flatMap(({ words }) => words));
  return trials.map((trial) => ({ ...trial, level }));
});

items.forEach(({ level, words, outsider, outsiderSentence, sharedSentence }, index) => {
  const question = `${index + 1}. [level ${level}] ${words.join(', ')}`;
  console.log(values.key ? `${question} => ${outsider}: ${outsiderSentence} ${sharedSentence}` : question);
});
