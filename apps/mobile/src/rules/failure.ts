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

/** True after repeated failures of a level, or if most of `misses` are timeouts, whose answer is null. */
export function shouldOfferRelaxedPace(
  consecutiveFailures: number,
  misses: readonly { answer: unknown }[],
): boolean {
  const timeoutCount = misses.filter(({ answer }) => answer === null).length;
  return consecutiveFailures >= FAILURES_BEFORE_RELAXED_OFFER || timeoutCount > misses.length / 2;
}
