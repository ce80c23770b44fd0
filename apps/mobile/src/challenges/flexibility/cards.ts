import type { TFunction } from 'i18next';

/** The same four in the same places in every trial. No two share a shape, a count or a fill. */
export const KEY_CARDS = [
  { shape: 'square', count: 1, fill: 'striped' },
  { shape: 'circle', count: 2, fill: 'half' },
  { shape: 'triangle', count: 3, fill: 'empty' },
  { shape: 'star', count: 4, fill: 'solid' },
] as const;

type KeyCard = (typeof KEY_CARDS)[number];

export type SortingRule = keyof KeyCard;

export type SortingCard = { [Rule in SortingRule]: KeyCard[Rule] };

/** In the order that the levels bring them in. */
export const SORTING_RULES: readonly SortingRule[] = ['shape', 'count', 'fill'];

/** The place of the key card that matches by this rule. */
export function matchingPlace(card: SortingCard, rule: SortingRule): number {
  return KEY_CARDS.findIndex((key) => key[rule] === card[rule]);
}

export function cardInWords({ shape, count, fill }: SortingCard, t: TFunction): string {
  return t('flexibility.card', {
    shape: t(`flexibility.shapes.${shape}`),
    amount: count,
    fill: t(`flexibility.fills.${fill}`),
  });
}
