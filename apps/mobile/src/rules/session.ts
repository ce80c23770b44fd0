import type { LevelRef } from './categories';
import type { DayKey } from './dates';

export const PASS_MARK = 70;
const POINTS_PER_ANSWER = 10;
export const PERFECT_BONUS = 50;

/** What happened in a session. Its score follows from these. */
export interface SessionFacts extends LevelRef {
  id: string;
  startedAt: string;
  endedAt: string;
  /** Fixed when the session ends, so travel never moves it to another day. */
  date: DayKey;
  correct: number;
  total: number;
  /** Mean time of the right answers, in whole milliseconds. */
  avgReactionMs: number | null;
  /** The game's own whole-number measure: longest sequence, false taps, or switch cost in milliseconds. */
  measure: number | null;
  relaxed: boolean;
  /** Added to `endedAt` to give the order of play. Present only if the clock had been set back. */
  orderOffsetMs?: number;
}

export interface Session extends SessionFacts {
  accuracy: number;
  points: number;
}

export function getAccuracy(correct: number, total: number): number {
  return Math.round((100 * correct) / total);
}

export function withScore(facts: SessionFacts): Session {
  const accuracy = getAccuracy(facts.correct, facts.total);
  const bonus = accuracy === 100 ? PERFECT_BONUS : 0;
  return { ...facts, accuracy, points: facts.correct * POINTS_PER_ANSWER * facts.level + bonus };
}

export function isPass(accuracy: number): boolean {
  return accuracy >= PASS_MARK;
}
