import { createBoard, getCompleteOrder, reduceBoard } from '../board';

/** A number taps that slot, and a string taps that item. */
function applyTaps(taps) {
  return taps
    .map((tap) =>
      typeof tap === 'number' ? { type: 'tapSlot', index: tap } : { type: 'tapItem', item: tap },
    )
    .reduce(reduceBoard, createBoard(3));
}

test.each([
  ['puts an item in the selected slot', [2, 'sun'], [null, null, 'sun']],
  [
    'puts an item in the first empty slot if none is selected',
    [1, 'sun', 'cat', 'fish'],
    ['cat', 'sun', 'fish'],
  ],
  ['places an item once on a double tap', ['sun', 'sun'], ['sun', null, null]],
  ['keeps an empty slot selected on a double tap', [2, 2, 'sun'], [null, null, 'sun']],
  ['moves the selection between empty slots', [2, 1, 'sun'], [null, 'sun', null]],
  ['replaces the item in the selected slot', ['sun', 0, 'cat'], ['cat', null, null]],
  ['swaps two items', ['sun', 'cat', 0, 1], ['cat', 'sun', null]],
  ['moves an item to an empty slot', ['sun', 0, 2], [null, null, 'sun']],
  ['moves a placed item to the selected slot', ['sun', 2, 0], [null, null, 'sun']],
  ['clears a filled slot on its second tap', ['sun', 'cat', 0, 0], [null, 'cat', null]],
])('%s', (_title, taps, expectedSlots) => {
  expect(applyTaps(taps)).toEqual({ slots: expectedSlots, selectedIndex: null });
});

test('has no order while a slot is empty', () => {
  expect(getCompleteOrder(applyTaps(['sun', 'cat']))).toBeNull();
});
