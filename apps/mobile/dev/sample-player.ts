import dayjs from 'dayjs';

import { range } from '@/rules/arithmetic';
import { CATEGORY_IDS, TOP_LEVEL, type CategoryId, type LevelRef } from '@/rules/categories';
import { dayOf } from '@/rules/dates';
import { countPlays } from '@/rules/levels';
import { seededRandom, type Random } from '@/rules/random';
import { PASS_MARK, withScore, type Session } from '@/rules/session';
import type { Services } from '@/services/services';
import { entitlementSlice, premiumConfirmed } from '@/state/entitlement';
import { mergeSessions } from '@/state/history';
import { selectStorageError } from '@/state/storage-status';
import { flushStorage, openStore } from '@/state/store';

const SESSIONS_A_DAY = 10;
const MS_BETWEEN_SESSIONS = 300_000;
const LEVEL_COUNT = CATEGORY_IDS.length * TOP_LEVEL;

/** Each game's trials, how far below their highest level this player usually plays, and their answer time. */
const HABITS: Record<CategoryId, { trials: number; levelLag: number; answerMs: number }> = {
  memory: { trials: 10, levelLag: 3, answerMs: 3600 },
  logic: { trials: 7, levelLag: 2, answerMs: 24_000 },
  attention: { trials: 15, levelLag: 1, answerMs: 2600 },
  speed: { trials: 36, levelLag: 1, answerMs: 370 },
  numeric: { trials: 15, levelLag: 2, answerMs: 4300 },
  language: { trials: 10, levelLag: 0, answerMs: 3500 },
  patterns: { trials: 10, levelLag: 3, answerMs: 9000 },
  flexibility: { trials: 24, levelLag: 2, answerMs: 1150 },
};

/** The first passes of the 80 levels are spread evenly over the history, with replays between them. */
function chooseSampleLevel(
  index: number,
  count: number,
  random: Random,
): LevelRef & { isFirstPass: boolean } {
  const categoryId = CATEGORY_IDS[index % CATEGORY_IDS.length];
  const roundIndex = Math.floor(index / CATEGORY_IDS.length);
  const roundsPerLevel = Math.max(1, Math.floor(count / LEVEL_COUNT));
  const highestLevel = Math.min(TOP_LEVEL, Math.floor(roundIndex / roundsPerLevel) + 1);
  const isFirstPass = roundIndex === (highestLevel - 1) * roundsPerLevel;
  const lag = isFirstPass
    ? 0
    : Math.round((HABITS[categoryId].levelLag * index) / count) + random.pick([0, 0, 0, 1]);
  return { categoryId, level: Math.max(1, highestLevel - lag), isFirstPass };
}

function generateMeasure({ categoryId, level }: LevelRef, misses: number, random: Random): number | null {
  if (categoryId === 'memory') return level + 2;
  if (categoryId === 'speed') return random.int(0, Math.min(misses, 8));
  return categoryId === 'flexibility' ? random.int(-40, 320) : null;
}

/** A slowly improving player's sessions, ten a day, of which the last ends just before `now`. */
export function sampleSessions(count: number, now: number, seed = 1): Session[] {
  const random = seededRandom(seed);
  const fiveCharacters = (): string => random.int(36 ** 4, 36 ** 5 - 1).toString(36);
  return range(count).map((index) => {
    const { isFirstPass, ...ref } = chooseSampleLevel(index, count, random);
    const { trials, answerMs } = HABITS[ref.categoryId];
    const total = ref.categoryId === 'logic' && ref.level <= 2 ? 10 : trials;
    const skill = index / count;
    const share = isFirstPass ? random.int(PASS_MARK, 100 - 2 * ref.level) : random.int(55, 82);
    const correct = Math.ceil((total * share) / 100);
    const avgReactionMs = Math.round((answerMs * (random.int(98, 118) - 16 * skill)) / 100);

    const later = count - 1 - index;
    const sittingEnd = dayjs(now)
      .subtract(Math.floor(later / SESSIONS_A_DAY), 'day')
      .valueOf();
    const end = sittingEnd - (later % SESSIONS_A_DAY) * MS_BETWEEN_SESSIONS - random.int(1000, 9000);
    return withScore({
      id: fiveCharacters() + fiveCharacters(),
      ...ref,
      startedAt: new Date(end - total * (avgReactionMs + 700)).toISOString(),
      endedAt: new Date(end).toISOString(),
      date: dayOf(end),
      correct,
      total,
      avgReactionMs,
      measure: generateMeasure(ref, total - correct, random),
      relaxed: false,
    });
  });
}

/** Stores a premium player with `count` sessions, unless someone has already played or paid here. */
export async function addSamplePlayer(services: Services, count: number): Promise<void> {
  if ((await services.storage.getAllKeys()).some((key) => key.endsWith(entitlementSlice.name))) return;
  const { dispatch, getState } = openStore(services);
  await dispatch(flushStorage());
  if (selectStorageError(getState()) || countPlays(getState().records.levels) > 0) return;
  dispatch(premiumConfirmed(new Date().toISOString()));
  await dispatch(mergeSessions(sampleSessions(count, Date.now())));
}
