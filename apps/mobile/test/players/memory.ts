import type { ScreenDriver } from '../driver/screen-driver';
import { findUniqueIndex, type SimulatedPlayer } from './player';

/** Shorter than any light. */
const POLL_INTERVAL_MS = 200;

/** Returns the index of each tile that changes colour, until the board accepts taps. */
export async function watchSequence(driver: ScreenDriver) {
  const sequence: number[] = [];
  await driver.waitUntil(async () => {
    const tiles = await driver.readElements(/^cell-/);
    const litIndex = findUniqueIndex(tiles.map(({ colors }) => colors.join()));
    if (litIndex !== -1 && litIndex !== sequence.at(-1)) sequence.push(litIndex);
    return tiles.some(({ isDisabled }) => !isDisabled);
  }, POLL_INTERVAL_MS);
  return sequence;
}

/** Returns the first half of `sequence`, then a wrong tile. */
function createWrongSequence(sequence: number[]) {
  const middle = Math.floor(sequence.length / 2);
  const wrongTile = [0, 1, 2].find((tile) => tile !== sequence[middle - 1] && tile !== sequence[middle]);
  return [...sequence.slice(0, middle), wrongTile];
}

async function answerTrial(driver: ScreenDriver, isCorrect: boolean) {
  const sequence = await watchSequence(driver);
  for (const tile of isCorrect ? sequence : createWrongSequence(sequence)) await driver.tap(`cell-${tile}`);
}

export const memoryPlayer: SimulatedPlayer = {
  answerTrial,
  guessAnswer: (driver) => answerTrial(driver, false),
};
