import type { TFunction } from 'i18next';

/** The top card of each pile, in the same order in every trial. No two share a shape, a count or a fill. */
export const KEY_CARDS = [
  { shape: 'square', count: 1, fill: 'striped' },
  { shape: 'circle', count: 2, fill: 'half' },
  { shape: 'triangle', count: 3, fill: 'empty' },
  { shape: 'star', count: 4, fill: 'solid' },
] as const;

type KeyCard = (typeof KEY_CARDS)[number];

export type SortingRule = keyof KeyCard;

export type SortingCard = { [Rule in SortingRule]: KeyCard[Rule] };

/** In the order that the levels introduce them. */
export const SORTING_RULES: readonly SortingRule[] = ['shape', 'count', 'fill'];

/** Returns the index of the pile that matches `card` by `rule`. */
export function findPileIndex(card: SortingCard, rule: SortingRule): number {
  return KEY_CARDS.findIndex((key) => key[rule] === card[rule]);
}

/** Returns the rule by which `card` belongs on the pile at `pileIndex`, if there is one. */
export function findMatchingRule(card: SortingCard, pileIndex: number | null): SortingRule | undefined {
  return SORTING_RULES.find((rule) => findPileIndex(card, rule) === pileIndex);
}

export function describeCard({ shape, count, fill }: SortingCard, t: TFunction): string {
  return t('flexibility.card', {
    shape: t(`flexibility.shapes.${shape}`),
    amount: count,
    fill: t(`flexibility.fills.${fill}`),
  });
}
