import type { LogicTrial } from '@/challenges/logic/rules';

export const FIVE_ITEM_PUZZLE: LogicTrial = {
  clues: [
    { kind: 'at', items: ['leaf'], slotIndex: 3 },
    { kind: 'directlyAfter', items: ['sun', 'leaf'] },
    { kind: 'directlyBefore', items: ['moon', 'fish'] },
    { kind: 'notAt', items: ['heart'], slotIndex: 0 },
  ],
  tray: ['fish', 'sun', 'heart', 'moon', 'leaf'],
  order: ['moon', 'fish', 'heart', 'leaf', 'sun'],
};

export function createChainPuzzle(first, second, third): LogicTrial {
  return {
    clues: [
      { kind: 'before', items: [first, second] },
      { kind: 'after', items: [third, second] },
    ],
    tray: [second, third, first],
    order: [first, second, third],
  };
}
