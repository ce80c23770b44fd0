import { seededRandom } from '@/rules/random';
import { Run } from '@/runner/run';

function after(ms: number, then: () => void) {
  const timer = setTimeout(then, ms);
  return () => clearTimeout(timer);
}

/** Jest's fake timers, on a screen that shows each change at once. */
const clock = {
  now: () => Date.now(),
  inputTime: () => Date.now(),
  after,
  nextFrame(then: (time: number) => void) {
    const shownAt = Date.now();
    return after(0, () => then(shownAt));
  },
};

/** A started run, and the cues that it has played. */
export function fakeRun(rules, scriptFor, { relaxed = false, seed = 1 } = {}) {
  jest.useFakeTimers();
  const cues: unknown[] = [];
  const script = scriptFor({ rules, relaxed, language: 'en', random: seededRandom(seed) });
  const run = new Run({ rules, script, clock, onCue: (cue) => cues.push(cue) });
  run.start();
  return { run, cues };
}

/** Lets time pass until a trial takes answers or the run ends. */
export function nextTurn(run: Run) {
  const waiting = ({ countdown, moment, finished } = run.snapshot()) =>
    !finished && (countdown > 0 || moment.phase !== 'answer');
  while (waiting() && jest.getTimerCount() > 0) jest.advanceTimersToNextTimer();
  return run.snapshot().round;
}
