import type { Attempt } from '@/challenges/challenge';
import type { Cue } from '@/rules/cues';

export const MIN_STREAK_LENGTH = 5;
const LONG_STREAK_LENGTH = 10;

/** Returns the number of consecutive correct answers at the end of `attempts`. */
export function getAnswerStreak(attempts: readonly Attempt[]): number {
  return attempts.length - 1 - attempts.findLastIndex(({ correct }) => !correct);
}

/** Returns the cue of the last of `attempts`. Its pitch rises with the streak. */
export function getVerdictCue(attempts: readonly Attempt[]): Cue {
  const streak = getAnswerStreak(attempts);
  if (streak >= LONG_STREAK_LENGTH) return 'longStreak';
  if (streak >= MIN_STREAK_LENGTH) return 'streak';
  return streak > 0 ? 'right' : 'wrong';
}
