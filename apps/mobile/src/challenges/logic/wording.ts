import type { TFunction } from 'i18next';

import type { OrderClue } from './clues';
import type { ItemId } from './items';

export function nameOf(t: TFunction, item: ItemId): string {
  return t(`logic.items.${item}`);
}

export function writeClue(
  t: TFunction,
  { kind, items, place = 0 }: OrderClue,
  writeItem = (item: ItemId): string => nameOf(t, item),
): string {
  const [a, b, c] = items.map(writeItem);
  return t(`logic.clues.${kind}`, { a, b, c, place: place + 1 });
}

export function writeOrder(t: TFunction, order: ItemId[]): string {
  return order.map((item) => nameOf(t, item)).join(t('common.listSeparator'));
}

export function writePlace(t: TFunction, place: number, item?: ItemId): string {
  return item
    ? t('logic.filledPlace', { place: place + 1, item: nameOf(t, item) })
    : t('logic.emptyPlace', { place: place + 1 });
}
