import { sum } from '@/rules/arithmetic';

/** Multiplies by `factor`, then adds `addend`. */
export interface SeriesStep {
  factor: number;
  addend: number;
}

export interface SeriesRule {
  starts: number[];
  /** The distance from a step's input term to its output term: 2 for interleaved series. */
  stride: 1 | 2;
  /** Applied cyclically. If empty, each term is the sum of the previous `starts.length` terms. */
  steps: SeriesStep[];
}

/** The step from the term at `fromIndex` to the term at `toIndex`. */
export interface SeriesLink extends SeriesStep {
  fromIndex: number;
  toIndex: number;
}

export function expandSeries(
  { starts, stride, steps }: SeriesRule,
  length: number,
): { terms: number[]; links: SeriesLink[] } {
  const terms = [...starts];
  const links: SeriesLink[] = [];
  for (let toIndex = starts.length; toIndex < length; toIndex += 1) {
    const { factor, addend } =
      steps.length > 0
        ? steps[links.length % steps.length]
        : { factor: 1, addend: sum(terms.slice(-starts.length, -1)) };
    links.push({ factor, addend, fromIndex: toIndex - stride, toIndex });
    terms.push(terms[toIndex - stride] * factor + addend);
  }
  return { terms, links };
}

/** Returns the differences between terms that are `stride` apart. */
export function listGaps(terms: number[], stride: number): SeriesLink[] {
  return terms.slice(stride).map((term, fromIndex) => ({
    factor: 1,
    addend: term - terms[fromIndex],
    fromIndex,
    toIndex: fromIndex + stride,
  }));
}

/** Returns "+3", "×2", "÷2" or "×2−1". */
export function formatSeriesStep({ factor, addend }: SeriesStep): string {
  const addition = `${addend < 0 ? '−' : '+'}${Math.abs(addend)}`;
  if (factor === 1) return addition;
  const scaling = factor > 1 ? `×${factor}` : `÷${1 / factor}`;
  return addend === 0 ? scaling : scaling + addition;
}
