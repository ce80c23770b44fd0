import { sum } from '@/rules/arithmetic';

/** The next terms under some kind of rule: none if it doesn't fit. */
type Reading = (terms: number[]) => number[];

const last = (terms: number[]): number => terms[terms.length - 1];

/** Reads the series of links between neighbours, and turns its next link back into a term. */
function through(
  link: (term: number, before: number) => number,
  follow: (before: number, nextLink: number) => number,
): (read: Reading) => Reading {
  return (read) => (terms) =>
    read(terms.slice(1).map((term, index) => link(term, terms[index]))).map((next) =>
      follow(last(terms), next),
    );
}

const inGaps = through(
  (term, before) => term - before,
  (before, gap) => before + gap,
);
const inRatios = through(
  (term, before) => term / before,
  (before, ratio) => before * ratio,
);

function anyOf(...readings: Reading[]): Reading {
  return (terms) => readings.flatMap((read) => read(terms));
}

/** Each term follows from the `span` before it, and at least `proofs` terms bear that out. */
function recurring(span: number, proofs: number, next: (...before: number[]) => number): Reading {
  return (terms) =>
    terms.length >= span + proofs &&
    terms.slice(span).every((term, index) => term === next(...terms.slice(index, index + span)))
      ? [next(...terms.slice(-span))]
      : [];
}

function inTurns(read: Reading): Reading {
  return (terms) => {
    const strand = (parity: number): number[] =>
      terms.filter((_, index) => (terms.length - index) % 2 === parity);
    return read(strand(1)).length > 0 ? read(strand(0)) : [];
  };
}

const constant = recurring(1, 1, (a) => a);
const timesTable: Reading = (terms) => recurring(1, 1, (a) => a + terms[0])(terms);
const steady = anyOf(inGaps(constant), inRatios(constant));

const plain = anyOf(
  steady,
  recurring(2, 2, (a) => a),
  recurring(3, 2, (a) => a),
  recurring(2, 2, (a, b) => a + b),
  recurring(2, 2, (a, b) => a * b),
  recurring(3, 2, (a, b, c) => a + b + c),
);

const anyRule = anyOf(
  plain,
  recurring(1, 2, (a) => a + sum([...String(a)].map(Number))),
  inGaps(timesTable),
  inGaps(plain),
  inGaps(inGaps(plain)),
  inRatios(plain),
  inGaps(inTurns(steady)),
  inTurns(anyOf(steady, inGaps(timesTable), inGaps(steady))),
);

/** Whether another simple rule fits the terms and leads somewhere else. */
export function hasRival(terms: number[], answer: number): boolean {
  return anyRule(terms).some((next) => next !== answer);
}
