import type { TFunction } from 'i18next';

import type { OrderClue } from './clues';
import type { ItemId } from './items';
import type { SolverStep } from './solver';

export type ItemFormatter = (t: TFunction, item: ItemId) => string;

/** Indexed by the number of premises. */
const POSITIVE_STEP_KEYS = ['inPlace', 'inPlaceFromOne', 'inPlaceFromTwo'] as const;
const NEGATIVE_STEP_KEYS = ['notInPlace', 'notInPlaceFromOne', 'notInPlaceFromTwo'] as const;

export function formatItemName(t: TFunction, item: ItemId): string {
  return t(`logic.items.${item}`);
}

export function formatClue(
  t: TFunction,
  { kind, items, slotIndex = 0 }: OrderClue,
  formatItem: ItemFormatter = formatItemName,
): string {
  const [a, b, c] = items.map((item) => formatItem(t, item));
  return t(`logic.clues.${kind}`, { a, b, c, place: slotIndex + 1 });
}

export function formatOrder(t: TFunction, order: ItemId[]): string {
  return order.map((item) => formatItemName(t, item)).join(t('common.listSeparator'));
}

export function formatSlot(t: TFunction, slotIndex: number, item: ItemId | null): string {
  return item
    ? t('logic.filledPlace', { place: slotIndex + 1, item: formatItemName(t, item) })
    : t('logic.emptyPlace', { place: slotIndex + 1 });
}

/** Formats [0, 1, 3] as "1, 2 or 4". Hermes has no `Intl.ListFormat`. */
function formatSlotNumbers(t: TFunction, slotIndexes: number[]): string {
  const numbers = slotIndexes.map((index) => String(index + 1));
  if (numbers.length === 1) return numbers[0];
  return t('logic.placeList', {
    places: numbers.slice(0, -1).join(t('common.listSeparator')),
    lastPlace: numbers[numbers.length - 1],
  });
}

/** Formats the reasoning of `step` without its clue, such as "Leaf is in place 4, so Sun is in place 5." */
export function formatStep(
  t: TFunction,
  step: SolverStep,
  formatItem: ItemFormatter = formatItemName,
): string {
  const conclusion = { item: formatItem(t, step.item), places: formatSlotNumbers(t, step.slotIndexes) };
  if (step.rule !== 'clue') return t(`logic.steps.${step.rule}`, conclusion);
  // The general sentences would only repeat these two kinds of clue.
  if (step.clue.kind === 'at') return t('logic.steps.given', conclusion);
  if (step.clue.kind === 'notAt') return t('logic.steps.remaining', conclusion);

  const { premises, excludedIndexes, slotIndexes, isSelfContained } = step;
  const [a, b] = premises.map(({ item }) => formatItem(t, item));
  const [aPlaces, bPlaces] = premises.map((premise) => formatSlotNumbers(t, premise.slotIndexes));
  const keys = isSelfContained && slotIndexes.length <= 2 ? POSITIVE_STEP_KEYS : NEGATIVE_STEP_KEYS;
  const excluded = formatSlotNumbers(t, excludedIndexes);
  return t(`logic.steps.${keys[premises.length]}`, { ...conclusion, a, aPlaces, b, bPlaces, excluded });
}

/** `step` is null once every item is in its slot. */
export function formatHint(t: TFunction, step: SolverStep | null): string {
  if (!step) return t('logic.solvedHint');
  const deduction = formatStep(t, step);
  return step.rule === 'clue' ? t('logic.hint', { clue: formatClue(t, step.clue), deduction }) : deduction;
}
