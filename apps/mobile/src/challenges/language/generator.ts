import type { LanguageCode } from '@/i18n/languages';
import type { Tier } from '@/i18n/word-sets';
import { range } from '@/rules/arithmetic';

import type { GenerationContext, LevelConfig } from '../challenge';
import type { LanguageParams } from './levels';
import { listTopics, type Topic, type Word } from './lexicon';
import { hasSpellingClue, listBlindHits } from './spelling';

export interface LanguageTrial {
  words: string[];
  outsider: string;
  tier: Tier;
  /** Such as "Bronze is an alloy." */
  outsiderSentence: string;
  /** Such as "The others are pure metals." */
  sharedSentence: string;
}

const DRAWS_PER_TOPIC = 30;

/** No blind strategy is right more often than this in a session. A pass takes seven. */
const MAX_BLIND_HITS = 5;

/** How many of the most recent words to avoid. Each count applies when the one before it leaves no item. */
const AVOIDED_WORD_COUNTS = [300, 240, 200, 160, 80, 0];

/** Returns whether a class can single out one of `members`, however each "maybe" resolves. */
export function hasSecondAnswer(members: Word[], outsider: Word): boolean {
  const outsiderClasses = [...outsider.possibleClasses];
  return members.some((member) => {
    const rest = [outsider, ...members.filter((other) => other !== member)];
    const isOnlyOneOutside = (id: string): boolean =>
      !member.classes.has(id) && rest.every(({ possibleClasses }) => possibleClasses.has(id));
    const isOnlyOneInside = (id: string): boolean => !rest.some(({ classes }) => classes.has(id));
    return outsiderClasses.some(isOnlyOneOutside) || member.possibleTraits.some(isOnlyOneInside);
  });
}

function formatOutsiderSentence({ text, sentence }: Word, language: LanguageCode): string {
  const capitalized = text[0].toLocaleUpperCase(language) + text.slice(1);
  return sentence.replace('*', /^[“„«\s]*\*/.test(sentence) ? capitalized : text);
}

/** Returns a random item on `topic`, or null if it is unfair in meaning or spelling. */
function drawTrial(
  topic: Topic,
  wordCount: number,
  { random, language }: GenerationContext,
): LanguageTrial | null {
  const members = random.sample(topic.members, wordCount - 1);
  const outsider = random.pick(topic.lures);
  if (hasSecondAnswer(members, outsider)) return null;
  const words = random.shuffle([...members, outsider].map(({ text }) => text));
  if (new Set(words).size < wordCount || hasSpellingClue(words, outsider.text)) return null;
  return {
    words,
    outsider: outsider.text,
    tier: topic.tier,
    outsiderSentence: formatOutsiderSentence(outsider, language),
    sharedSentence: topic.sentence,
  };
}

/** Generates a session in which no word and no topic occurs twice. */
export function generateWordTrials(
  { trials, params: { wordCount, itemCounts } }: LevelConfig<LanguageParams>,
  context: GenerationContext,
): LanguageTrial[] {
  const { random, language, recentWords = [] } = context;
  const wordAges = new Map(recentWords.map((text, index) => [text, recentWords.length - index]));
  const blindHitCounts = new Map<string, number>();
  let unusedTopics = listTopics(language);

  function findTrial(tier: Tier, avoidedCount: number): LanguageTrial | null {
    const isAvailable = ({ text }: Word): boolean => (wordAges.get(text) ?? Infinity) > avoidedCount;
    for (const topic of random.shuffle(unusedTopics.filter((candidate) => candidate.tier === tier))) {
      const members = topic.members.filter(isAvailable);
      const lures = topic.lures.filter(isAvailable);
      if (members.length < wordCount - 1 || lures.length === 0) continue;
      for (let draw = 0; draw < DRAWS_PER_TOPIC; draw += 1) {
        const trial = drawTrial({ ...topic, members, lures }, wordCount, context);
        if (trial && tryAddToSession(trial)) return trial;
      }
    }
    return null;
  }

  function tryAddToSession({ words, outsider, sharedSentence }: LanguageTrial): boolean {
    const hits = listBlindHits(words, outsider);
    if (hits.some((id) => blindHitCounts.get(id) === MAX_BLIND_HITS)) return false;
    for (const id of hits) blindHitCounts.set(id, (blindHitCounts.get(id) ?? 0) + 1);
    for (const text of words) wordAges.set(text, 0);
    unusedTopics = unusedTopics.filter(({ sentence }) => sentence !== sharedSentence);
    return true;
  }

  const tiers = Object.entries(itemCounts).flatMap(([tier, count]) => range(count).map(() => tier as Tier));
  return random.sample(tiers, trials).map((tier) => {
    for (const avoidedCount of AVOIDED_WORD_COUNTS) {
      const trial = findTrial(tier, avoidedCount);
      if (trial) return trial;
    }
    throw new Error(
      `Word set "${language}" has too few fair items of tier "${tier}" with ${wordCount} words`,
    );
  });
}
