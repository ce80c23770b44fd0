// These weights cancel out at 70% accuracy, so the level settles where the player would just pass.
const CORRECT_WEIGHT = 3;
const MISS_WEIGHT = 7;

export interface Staircase {
  startLevel: number;
  maxLevel: number;
  /** How many consecutive misses lower the level. It takes 7/3 as many correct answers to raise it. */
  missesPerStep: number;
}

/** Returns the level that follows `attempts`. A correct answer after a hint does not count. */
export function getStaircaseLevel(
  attempts: readonly { correct: boolean; isHinted: boolean }[],
  { startLevel, maxLevel, missesPerStep }: Staircase,
): number {
  let level = Math.min(startLevel, maxLevel);
  let balance = 0;
  for (const { correct, isHinted } of attempts) {
    if (!correct) balance -= MISS_WEIGHT;
    else if (!isHinted) balance += CORRECT_WEIGHT;

    if (Math.abs(balance) >= missesPerStep * MISS_WEIGHT) {
      level = Math.max(1, Math.min(maxLevel, level + Math.sign(balance)));
      balance = 0;
    }
  }
  return level;
}
