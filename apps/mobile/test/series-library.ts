/** Fits a rule's constants to the terms. Gives the next term, or null if the rule misses one or none confirms it. */
type Fit = (terms: number[]) => number | null;

const near = (a: number, b: number) => Math.abs(a - b) < 1e-6;
const differences = (terms: number[]) => terms.slice(1).map((term, at) => term - terms[at]);

/** `predict` gives the term at any index from `from` on. Fitting it uses up `spent` terms. */
function formula(from: number, spent: number, predict: (x: number[], n: number) => number): Fit {
  return (terms) =>
    terms.length > spent && terms.every((term, n) => n < from || near(term, predict(terms, n)))
      ? predict(terms, terms.length)
      : null;
}

function ofDifferences(fit: Fit): Fit {
  return (terms) => {
    const next = fit(differences(terms));
    return next === null ? null : terms.at(-1)! + next;
  };
}

function interleave(...fits: Fit[]): Fit {
  return (terms) => {
    const next = fits.map((fit, strand) => fit(terms.filter((_, at) => at % 2 === strand)));
    return next.includes(null) ? null : next[terms.length % 2];
  };
}

const linear = formula(0, 2, (x, n) => x[0] + n * (x[1] - x[0]));
const geometric = formula(0, 2, (x, n) => x[0] * (x[1] / x[0]) ** n);
const triangular = formula(0, 2, (x, n) => x[0] + ((x[1] - x[0]) * n * (n + 1)) / 2);
const quadratic = ofDifferences(linear);
const affine = ofDifferences(geometric);
const sumOfTwo = formula(2, 3, (x, n) => x[n - 1] + x[n - 2]);

const STRANDS = Object.entries({ linear, geometric, triangular, quadratic, affine });

/** Each repeats on `term` what turned `from` into `to`. */
const OPERATIONS = Object.entries<(term: number, from: number, to: number) => number>({
  add: (term, from, to) => term + to - from,
  multiply: (term, from, to) => (term * to) / from,
});

const WEIGHTS = [-3, -2, -1, 0, 1, 2, 3];

const pairs = <T>(items: T[]) => items.flatMap((first) => items.map((second) => [first, second]));

const LIBRARY = [
  ...Object.entries({
    linear,
    geometric,
    triangular,
    quadratic,
    affine,
    cubic: ofDifferences(quadratic),
    'double and add': formula(1, 2, (x, n) => 2 * x[n - 1] + x[1] - 2 * x[0]),
    'geometric second differences': ofDifferences(affine),
    'growing ratio': formula(
      1,
      3,
      (x, n) => x[n - 1] * (x[1] / x[0] + (n - 1) * (x[2] / x[1] - x[1] / x[0])),
    ),
    'sum of two': sumOfTwo,
    'sum of two and a constant': ofDifferences(sumOfTwo),
    'sum of three': formula(3, 4, (x, n) => x[n - 1] + x[n - 2] + x[n - 3]),
    'product of two': formula(2, 3, (x, n) => x[n - 1] * x[n - 2]),
    'three steps in turn': ofDifferences(formula(3, 4, (x, n) => x[n - 3])),
    'add the digits': formula(1, 2, (x, n) =>
      [...String(x[n - 1])].reduce((sum, digit) => sum + +digit, x[n - 1]),
    ),
  }),
  ...pairs(WEIGHTS).map(([p, q]) => [
    `recurrence ${p}, ${q}`,
    formula(2, 4, (x, n) => p * x[n - 1] + q * x[n - 2]),
  ]),
  ...pairs(OPERATIONS).map(([[first, odd], [second, even]]) => [
    `${first} then ${second}`,
    formula(1, 4, (x, n) => (n % 2 ? odd(x[n - 1], x[0], x[1]) : even(x[n - 1], x[1], x[2]))),
  ]),
  ...pairs(STRANDS).map(([[first, even], [second, odd]]) => [
    `${first} with ${second}`,
    interleave(even, odd),
  ]),
] as [string, Fit][];

/** Every simple rule that fits the terms, and the different next terms that they give. */
export function readSeries(terms: number[]) {
  const fits = LIBRARY.map(([name, fit]) => ({ name, next: fit(terms) })).filter(({ next }) => next !== null);
  return {
    rules: fits.map(({ name }) => name),
    nextTerms: [...new Set(fits.map(({ next }) => Number(next!.toFixed(4))))],
  };
}
