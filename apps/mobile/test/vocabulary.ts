import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { WrittenWordSet } from '@/i18n/word-sets';

function read(language: string) {
  const file = join(__dirname, `../src/i18n/words/${language}.json`);
  const written: WrittenWordSet = JSON.parse(readFileSync(file, 'utf8'));
  const entries = Object.entries(written).flatMap(([domain, groups]) =>
    Object.entries(groups).flatMap(([group, { name, words, also = {}, overlaps = [] }]) =>
      words.split(', ').map((word) => ({
        word,
        domain,
        group,
        groupName: name,
        overlaps,
        fits: [group].concat(also[word] ?? []),
      })),
    ),
  );
  return new Map(entries.map((entry) => [entry.word, entry]));
}

const known: Record<string, ReturnType<typeof read>> = {};

/** What a speaker knows of each word, read from the word set without the app's code. */
export const vocabularyOf = (language: string) => (known[language] ??= read(language));
