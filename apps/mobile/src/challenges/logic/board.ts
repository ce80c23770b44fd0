import type { ItemId } from './items';

/** The player's arrangement before Check. */
export interface Board {
  slots: (ItemId | null)[];
  selectedIndex: number | null;
}

export type BoardAction =
  { type: 'tapItem'; item: ItemId } | { type: 'tapSlot'; index: number } | { type: 'clear' };

export function createBoard(slotCount: number): Board {
  return { slots: Array(slotCount).fill(null), selectedIndex: null };
}

/** Returns the index of the slot that receives the next item, or -1 if there is none. */
export function getTargetIndex({ slots, selectedIndex }: Board): number {
  return selectedIndex ?? slots.indexOf(null);
}

/** Returns null while any slot is empty. */
export function getCompleteOrder({ slots }: Board): ItemId[] | null {
  return slots.every((item) => item !== null) ? slots : null;
}

function setSlot({ slots }: Board, slotIndex: number, item: ItemId | null): Board {
  return {
    slots: slots.map((current, index) => (index === slotIndex ? item : current)),
    selectedIndex: null,
  };
}

function tapSlot(board: Board, index: number): Board {
  const { slots, selectedIndex } = board;
  if (index === selectedIndex && slots[index]) return setSlot(board, index, null);
  if (selectedIndex === null || !(slots[index] || slots[selectedIndex]))
    return { slots, selectedIndex: index };
  return setSlot(setSlot(board, index, slots[selectedIndex]), selectedIndex, slots[index]);
}

export function reduceBoard(board: Board, action: BoardAction): Board {
  switch (action.type) {
    case 'tapItem':
      return board.slots.includes(action.item) ? board : setSlot(board, getTargetIndex(board), action.item);
    case 'tapSlot':
      return tapSlot(board, action.index);
    case 'clear':
      return createBoard(board.slots.length);
  }
}
