import type { WordGroup } from '@/i18n/word-sets';
import { range } from '@/rules/arithmetic';
import type { Random } from '@/rules/random';

import type { LevelConfig } from '../challenge';
import { luckyPicks, spellingSinglesOut } from './spelling';

const DRAWS_PER_GROUP = 20;

/** No blind pick is right more often than this in a session. Seven pass it. */
const MOST_LUCKY_HITS = 4;

export interface LanguageParams {
  words: number;
  /** How many of the items take their outsider from a sibling group, not from another domain. */
  near: number;
}

export interface LanguageTrial {
  words: string[];
  outsider: string;
  /** Group names, as the player reads them. */
  sharedGroup: string;
  outsiderGroup: string;
}

/** Words of `home` and one of `away`, or null if this draw is unfair in meaning or in spelling. */
function drawItem(home: WordGroup, away: WordGroup, size: number, random: Random): LanguageTrial | null {
  const { text: outsider, meanings } = random.pick(away.words);
  if (meanings.some((id) => home.overlaps.includes(id))) return null;
  const unrelated = home.words.filter((word) => !word.meanings.some((id) => meanings.includes(id)));
  const words = random.shuffle([outsider, ...random.sample(unrelated, size - 1).map(({ text }) => text)]);
  if (words.length < size || spellingSinglesOut(words, outsider)) return null;
  return { words, outsider, sharedGroup: home.name, outsiderGroup: away.name };
}

/** One bounded try at a session, in which no word and no shared group comes twice. */
export function tryWordSession(
  groups: WordGroup[],
  { trials, params }: LevelConfig<LanguageParams>,
  random: Random,
): LanguageTrial[] | null {
  const session: LanguageTrial[] = [];
  const luckyHits: Record<string, number> = {};

  const fitsSession = ({ words, outsider }: LanguageTrial): boolean =>
    !session.some((dealt) => dealt.words.some((word) => words.includes(word))) &&
    !luckyPicks(words, outsider).some((pick) => luckyHits[pick] === MOST_LUCKY_HITS);

  function nextItem(near: boolean): LanguageTrial | null {
    const unused = groups.filter(({ name }) => !session.some(({ sharedGroup }) => sharedGroup === name));
    for (const home of random.shuffle(unused)) {
      const others = groups.filter((group) => group !== home && (group.domain === home.domain) === near);
      for (let draw = 0; draw < DRAWS_PER_GROUP; draw += 1) {
        const item = drawItem(home, random.pick(others), params.words, random);
        if (item && fitsSession(item)) return item;
      }
    }
    return null;
  }

  for (const turn of random.shuffle(range(trials))) {
    const item = nextItem(turn < params.near);
    if (!item) return null;
    session.push(item);
    for (const pick of luckyPicks(item.words, item.outsider)) luckyHits[pick] = (luckyHits[pick] ?? 0) + 1;
  }
  return session;
}
