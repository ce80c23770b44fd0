/** Returns the kind whose predicate matches the most `misses`, and their count. The earlier kind wins a tie. */
export function findCommonMistake<Miss, Kind extends string>(
  misses: Miss[],
  predicates: Record<Kind, (miss: Miss) => boolean>,
): { kind: Kind; count: number } {
  return (Object.keys(predicates) as Kind[])
    .map((kind) => ({ kind, count: misses.filter(predicates[kind]).length }))
    .reduce((best, candidate) => (candidate.count > best.count ? candidate : best));
}
