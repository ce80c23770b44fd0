const RIGHT_TO_CLIMB = 3;

/** Practice starts at the ceiling, steps down after a miss and up after three right in a row. */
export function staircaseLevel(attempts: readonly { correct: boolean }[], ceiling: number): number {
  let level = ceiling;
  let rightInARow = 0;
  for (const { correct } of attempts) {
    rightInARow = correct ? rightInARow + 1 : 0;
    if (!correct) level = Math.max(1, level - 1);
    else if (rightInARow % RIGHT_TO_CLIMB === 0) level = Math.min(ceiling, level + 1);
  }
  return level;
}
