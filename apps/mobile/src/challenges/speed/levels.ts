import type { LevelConfig } from '../challenge';

export interface SpeedParams {
  /** How far a signal may be from the centre, from 0 to 1, which is the edge of the field. */
  maxOffset: number;
  /** The smallest size of a signal, as a fraction of its full size. */
  minScale: number;
}

function createLevel(timeLimitMs: number, maxOffset: number, minScale: number): LevelConfig<SpeedParams> {
  return { trials: 36, timeLimitMs, params: { maxOffset, minScale } };
}

// The limit falls slowly from level 4, because a signal that is off-centre or small takes longer to find.
export const SPEED_LEVELS = [
  createLevel(1000, 0, 1),
  createLevel(750, 0, 1),
  createLevel(620, 0, 1),
  createLevel(580, 0.5, 1),
  createLevel(560, 0.75, 1),
  createLevel(540, 1, 1),
  createLevel(530, 1, 0.7),
  createLevel(520, 1, 0.6),
  createLevel(510, 1, 0.5),
  createLevel(500, 1, 0.4),
];

/** No person can identify a signal and tap in this time. */
const MIN_TIME_LIMIT_MS = 100;

export function getEndlessSpeedLevel(level: number): LevelConfig<SpeedParams> {
  const decay = 0.94 ** (level - SPEED_LEVELS.length);
  return createLevel(MIN_TIME_LIMIT_MS + Math.round(400 * decay), 1, 0.2 + 0.2 * decay);
}
