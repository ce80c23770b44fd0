import { range } from './arithmetic';
import { getAccuracy, isPass, type Session } from './session';

const FAILURES_BEFORE_RELAXED_OFFER = 2;

/** Returns how many more correct answers `session` needed to pass. */
export function countAnswersToPass(session: Session): number {
  const passingCount = range(session.total + 1).findIndex((correct) =>
    isPass(getAccuracy(correct, session.total)),
  );
  return Math.max(0, passingCount - session.correct);
}

type Misses = readonly { answer: unknown }[];

export function countTimeouts(misses: Misses): number {
  return misses.filter(({ answer }) => answer === null).length;
}

export function areMostlyTimeouts(misses: Misses): boolean {
  return countTimeouts(misses) > misses.length / 2;
}

export function shouldOfferRelaxedPace(consecutiveFailures: number, misses: Misses): boolean {
  return consecutiveFailures >= FAILURES_BEFORE_RELAXED_OFFER || areMostlyTimeouts(misses);
}
