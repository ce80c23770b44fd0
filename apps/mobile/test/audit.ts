import type { LanguageCode } from '@/i18n/languages';
import { range } from '@/rules/arithmetic';
import { LEVEL_NUMBERS, type CategoryId } from '@/rules/categories';
import { seededRandom } from '@/rules/random';

import './all-language-packs';
import { CHECKERS } from './checkers';
import type { Checker } from './checkers/checker';
import { GAME_RULES } from './game-rules';

const LIMITS = { blind: 0.01, shortcuts: 0.1, repeats: 0.15 };
const PASS_PERCENT = 70;
const ENDLESS_LEVELS = [11, 14, 20, 100];

/** `count` of `sampleSize` sessions were passed by a strategy or, for repeats, puzzles were repeated. */
export interface Measurement {
  kind: keyof typeof LIMITS;
  name: string;
  count: number;
  sampleSize: number;
  limit: number;
}

export function exceedsLimit({ count, sampleSize, limit }: Measurement): boolean {
  return limit < 1 && count / sampleSize >= limit;
}

export function listAuditedLevels(categoryId: CategoryId): number[] {
  return GAME_RULES[categoryId].getEndlessLevel ? [...LEVEL_NUMBERS, ...ENDLESS_LEVELS] : LEVEL_NUMBERS;
}

function generateCheckedSession(categoryId: CategoryId, level: number, seed: number, language: LanguageCode) {
  const rules = GAME_RULES[categoryId];
  const config = rules.levels[level - 1] ?? rules.getEndlessLevel(level);
  const session = rules.generateTrials(config, { random: seededRandom(seed), language });
  try {
    CHECKERS[categoryId].check(session, { level, language, judge: rules.judge });
  } catch (cause) {
    throw new Error(`${categoryId}, level ${level}, seed ${seed}, language ${language}: ${cause}`, { cause });
  }
  return session;
}

function countRepeats(sessions: unknown[][], checker: Checker) {
  const keys = sessions.map((session) => session.map((trial) => checker.getPuzzleKey(trial)));
  const repeated = keys.slice(1).flatMap((next, index) => next.map((key) => keys[index].includes(key)));
  return { count: repeated.filter(Boolean).length, sampleSize: repeated.length };
}

/** Checks `seedCount` sessions of one level, and measures each strategy and the repeats on them. */
export function auditLevel(
  categoryId: CategoryId,
  level: number,
  seedCount: number,
  language: LanguageCode = 'en',
): Measurement[] {
  const checker: Checker = CHECKERS[categoryId];
  const sessions = range(seedCount).map((index) =>
    generateCheckedSession(categoryId, level, level * seedCount + index, language),
  );

  const countPasses = (strategy) => {
    const context = { level, language, random: seededRandom(-level) };
    return sessions.filter((session) => {
      const correct = session.filter((trial, index) =>
        GAME_RULES[categoryId].judge(trial, strategy(trial, index, session, context)),
      );
      return Math.round((100 * correct.length) / session.length) >= PASS_PERCENT;
    }).length;
  };

  const counts = ['blind', 'shortcuts'].flatMap((kind) =>
    Object.entries(checker[kind] ?? {}).map(([name, strategy]) => ({
      kind,
      name,
      count: countPasses(strategy),
      sampleSize: seedCount,
    })),
  );
  if (checker.getPuzzleKey)
    counts.push({ kind: 'repeats', name: 'repeats', ...countRepeats(sessions, checker) });

  return counts.map((entry) => {
    const exception = checker.exceptions?.find(
      ({ name, levels }) => name === entry.name && levels.includes(level),
    );
    return { ...entry, limit: exception?.limit ?? LIMITS[entry.kind] };
  });
}
