// Importing this file makes every language available in plain Node, which has no Metro assets.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { addLanguagePack, type LanguagePack } from '@/i18n/language-packs';
import { LANGUAGE_CODES, type LanguageCode } from '@/i18n/languages';

function readPackFile(directory: keyof LanguagePack, language: LanguageCode) {
  return JSON.parse(readFileSync(join(__dirname, `../src/i18n/${directory}/${language}.jsonc`), 'utf8'));
}

for (const language of LANGUAGE_CODES.filter((code) => code !== 'en')) {
  addLanguagePack(language, {
    strings: readPackFile('strings', language),
    words: readPackFile('words', language),
  });
}
