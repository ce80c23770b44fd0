import { CATEGORY_IDS, type CategoryId } from './categories';

type EndlessKey = `${CategoryId}:${'standard' | 'relaxed'}`;

/** The highest Endless score for each game and pace. */
export type EndlessBests = Partial<Record<EndlessKey, number>>;

export function getEndlessKey(categoryId: CategoryId, relaxed: boolean): EndlessKey {
  return `${categoryId}:${relaxed ? 'relaxed' : 'standard'}`;
}

export const ENDLESS_KEYS = CATEGORY_IDS.flatMap((id) => [getEndlessKey(id, false), getEndlessKey(id, true)]);

/** The entries of `candidates` that `bests` lacks or has with a lower score. */
export function listImprovedBests(bests: EndlessBests, candidates: EndlessBests): [string, number][] {
  return Object.entries(candidates).filter(([key, score]) => score > (bests[key as EndlessKey] ?? -1));
}

/** Returns `bests` itself if no candidate improves on it. */
export function mergeEndlessBests(bests: EndlessBests, candidates: EndlessBests): EndlessBests {
  const improved = listImprovedBests(bests, candidates);
  return improved.length > 0 ? { ...bests, ...Object.fromEntries(improved) } : bests;
}
