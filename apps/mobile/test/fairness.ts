import { parseArgs } from 'node:util';

import { LANGUAGE_CODES } from '@/i18n/languages';
import { CATEGORY_IDS, LEVEL_NUMBERS } from '@/rules/categories';

import { audit } from './audit';
import { CHECKERS } from './checkers';
import { GAME_RULES } from './game-rules';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { seeds: { type: 'string', default: '10000' }, 'word-set': { type: 'string', default: 'en' } },
});

const wordSetCodes = values['word-set'] === 'all' ? LANGUAGE_CODES : [values['word-set']];

for (const game of positionals.length > 0 ? positionals : CATEGORY_IDS) {
  for (const language of game === 'language' ? wordSetCodes : ['en']) {
    const [best] = LEVEL_NUMBERS.flatMap((level) =>
      Object.entries(audit(GAME_RULES[game], CHECKERS[game], level, Number(values.seeds), language)).map(
        ([strategy, rate]) => ({ strategy, rate, level }),
      ),
    ).sort((a, b) => b.rate - a.rate);
    if (best.rate >= 0.01) process.exitCode = 1;
    console.log(
      `${best.rate < 0.01 ? 'ok' : 'FAILED'} ${game} (${language}), ${values.seeds} seeds a level. ` +
        `Best blind strategy: ${(100 * best.rate).toFixed(2)}% (${best.strategy}, level ${best.level})`,
    );
  }
}
