import { createLevelMode } from '@/modes/level';
import { range } from '@/rules/arithmetic';
import { LEVEL_NUMBERS } from '@/rules/categories';

import { advanceToAnswerPhase, startFakeRun } from '../../../../test/fake-run';
import { speedRules } from '../rules';

const TRIAL_COUNT = 36;
const PASS_COUNT = 26;
// The small sample's limit is three standard deviations above 10%.
const { seedCount, maxPassRate } = process.env.FULL_SAMPLE
  ? { seedCount: 2000, maxPassRate: 0.1 }
  : { seedCount: 20, maxPassRate: 0.3 };

const startRun = (level = 1, seed = 1) =>
  startFakeRun(speedRules, (context) => createLevelMode(context, level), { seed }).run;

const tap = (run, touchTimeMs = performance.now()) => run.submitAnswer('tap', touchTimeMs);

/** Plays a whole session. `shouldTap` returns in the answer phase of each trial. */
function playSession(run, shouldTap) {
  for (const index of range(TRIAL_COUNT)) {
    if (shouldTap(run)) tap(run);
    while (run.getState().attempts.length === index) jest.advanceTimersToNextTimer();
  }
  run.stopTimers();
  return run.getState().attempts;
}

/** Pauses on a signal, and after Resume responds as if the same signal had returned. */
function decideByPausing(run) {
  const { signal } = advanceToAnswerPhase(run).trial;
  run.pause();
  run.resume();
  advanceToAnswerPhase(run);
  return signal === 'cyan';
}

describe.each(LEVEL_NUMBERS)('on level %i', (level) => {
  test('pausing on each signal rarely passes', () => {
    const passedSessions = range(seedCount)
      .map((index) => playSession(startRun(level, level * seedCount + index), decideByPausing))
      .filter((attempts) => attempts.filter(({ correct }) => correct).length >= PASS_COUNT);
    expect(passedSessions.length / seedCount).toBeLessThan(maxPassRate);
  });

  test('tapping five times a second never reaches a signal', () => {
    const run = startRun(level, level);
    setInterval(() => tap(run), 200);
    jest.advanceTimersByTime(30_000);
    expect(run.getState()).toMatchObject({ attempts: [], restartReason: 'earlyAnswer' });
  });
});

test('a reshuffled session still has 12 violet signals', () => {
  const attempts = playSession(startRun(), decideByPausing);
  expect(attempts.filter(({ trial }) => trial.signal === 'violet')).toHaveLength(12);
});

test('a tap that began in the frame before the signal is early', () => {
  const run = startRun();
  advanceToAnswerPhase(run);
  tap(run, performance.now() - 8);
  expect(run.getState()).toMatchObject({
    attempts: [],
    moment: { phase: 'step' },
    restartReason: 'earlyAnswer',
  });
});
