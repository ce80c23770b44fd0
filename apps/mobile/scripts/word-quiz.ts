// Tries a word set on a reader: prints one session of each level without its key, or marks their answers.
import { readFileSync } from 'node:fs';

import { languageRules } from '@/challenges/language/rules';
import { LANGUAGE_CODES } from '@/i18n/languages';
import { seededRandom } from '@/rules/random';

const USAGE = `Usage: tsx scripts/word-quiz.ts <${LANGUAGE_CODES.join('|')}> [seed] [answers]
The answers file has one word a line, in order, with or without the item's number.`;

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

const [code, seed = '1', answersFile] = process.argv.slice(2);
const language = LANGUAGE_CODES.find((known) => known === code);
if (!language || !/^\d+$/.test(seed)) stop(USAGE);

const random = seededRandom(Number(seed));
const items = languageRules.levels.flatMap((level) =>
  languageRules.generateTrials(level, { random, language }),
);
const questions = items.map(({ words }, index) => `${index + 1}. ${words.join(', ')}`);

if (answersFile) {
  const answers = readFileSync(answersFile, 'utf8')
    .normalize()
    .split('\n')
    .map((line) => line.trim().replace(/^\d+\.?\s*/, ''))
    .filter(Boolean);
  if (answers.length !== items.length) stop(`Expected ${items.length} answers, found ${answers.length}.`);
  const misses = items.flatMap(({ outsider, outsiderGroup, sharedGroup }, index) =>
    answers[index] === outsider
      ? []
      : `${questions[index]}\n   given: ${answers[index]}; key: ${outsider} (${outsiderGroup}); others: ${sharedGroup}`,
  );
  console.log([...misses, `${items.length - misses.length} of ${items.length} right`].join('\n'));
} else {
  console.log(questions.join('\n'));
}
