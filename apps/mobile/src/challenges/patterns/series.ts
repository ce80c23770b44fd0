/** Multiplies, then adds. */
export interface Move {
  times: number;
  plus: number;
}

export interface SeriesRule {
  starts: number[];
  /** How far back the term is that each move starts from: 2 where two series take turns. */
  stride: 1 | 2;
  /** Made in turn. With none, each term is the sum of the two before it. */
  moves: Move[];
}

/** The move that leads from one term to a later one. */
export interface Hop extends Move {
  from: number;
  to: number;
}

export function unfold(
  { starts, stride, moves }: SeriesRule,
  length: number,
): { terms: number[]; hops: Hop[] } {
  const terms = [...starts];
  const hops: Hop[] = [];
  for (let to = starts.length; to < length; to += 1) {
    const move = moves.length > 0 ? moves[hops.length % moves.length] : { times: 1, plus: terms[to - 2] };
    hops.push({ ...move, from: to - stride, to });
    terms.push(terms[to - stride] * move.times + move.plus);
  }
  return { terms, hops };
}

/** "+3", "×2" or "×2−1". */
export function writeMove({ times, plus }: Move): string {
  const product = times === 1 ? '' : `×${times}`;
  return plus === 0 ? product : `${product}${plus > 0 ? '+' : '−'}${Math.abs(plus)}`;
}
