import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';
import { Run } from '@/runner/run';
import { isAwaitingAnswer } from '@/runner/run-state';

/** A minimal game: the trial is a positive integer, and the answer is that integer. */
export const ECHO_RULES = {
  levels: range(10).map(() => ({ trials: 12, timeLimitMs: 5000, params: null })),
  generateTrials: ({ trials }, { random }) => range(trials).map(() => random.int(1, 1e9)),
  judge: (trial, answer) => trial === answer,
};

export function createModeContext(rules, { relaxed = false, seed = 1, recentWords = [] } = {}) {
  return { rules, relaxed, recentWords, language: 'en', random: seededRandom(seed) };
}

function callImmediately(callback: () => void) {
  callback();
  return () => {};
}

/** Starts a run on Jest's fake timers. By default every state is committed at once and no finger is down. */
export function startFakeRun(
  rules,
  createMode,
  { autoCommit = true, waitForTaps = callImmediately, ...options } = {},
) {
  jest.useFakeTimers();
  const playCue = jest.fn();
  const run = new Run({ rules, mode: createMode(createModeContext(rules, options)), playCue, waitForTaps });
  if (autoCommit) run.subscribe(() => run.markCommitted(run.getState().phaseKey));
  run.start();
  return { run, playCue };
}

/** Advances the timers until a trial is in its answer phase, closing any explanation. Returns its round. */
export function advanceToAnswerPhase(run: Run) {
  while (!isAwaitingAnswer(run.getState())) {
    if (run.getState().status === 'finished') throw new Error('The run finished before an answer phase');
    if (run.getState().scene === 'explanation') run.closeExplanation();
    else jest.advanceTimersToNextTimer();
  }
  return run.getState().round;
}

/** Answers the next trial of `ECHO_RULES`. Returns its round. */
export function answerEchoTrial(run: Run, isCorrect = true) {
  const round = advanceToAnswerPhase(run);
  run.submitAnswer(isCorrect ? round.trial : 0, performance.now());
  return round;
}
