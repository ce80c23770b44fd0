import { createLevelMode } from '@/modes/level';
import { createTutorialMode } from '@/modes/tutorial';
import { range } from '@/rules/arithmetic';

import { advanceToAnswerPhase, answerEchoTrial, ECHO_RULES, startFakeRun } from '../../../test/fake-run';

const STEP_RULES = {
  ...ECHO_RULES,
  getSteps: () => [
    { ms: 500, cue: 3 },
    { ms: 500, acceptsAnswer: true },
  ],
};
const SIGNAL_RULES = {
  ...ECHO_RULES,
  quickFire: true,
  onEarlyAnswer: 'reshuffle',
  getSteps: () => [{ ms: 500 }],
};

const startLevel = (rules = ECHO_RULES, options) =>
  startFakeRun(rules, (context) => createLevelMode(context, 1), options);
const advanceTime = (ms) => jest.advanceTimersByTime(ms);

describe('countdown', () => {
  test('lasts three seconds', () => {
    const { run } = startLevel();
    advanceTime(2999);
    expect(run.getState()).toMatchObject({ scene: 'countdown', countdownSeconds: 1 });
    advanceTime(1);
    expect(run.getState().scene).toBe('trial');
  });

  test('ticks once a second', () => {
    const { playCue } = startLevel();
    advanceTime(3000);
    expect(playCue.mock.calls.map(([cue]) => cue)).toEqual(['tick', 'tick', 'tick']);
  });

  test('ignores answers', () => {
    const { run } = startLevel();
    advanceTime(2900);
    run.submitAnswer(run.getState().round.trial, performance.now());
    expect(run.getState().attempts).toEqual([]);
  });
});

describe('reaction time', () => {
  test('ends at the touch-down, however late the touch is handled', () => {
    const { run } = startLevel();
    const { trial } = advanceToAnswerPhase(run);
    advanceTime(700);
    run.submitAnswer(trial, performance.now() - 250);
    expect(run.getState().attempts).toMatchObject([{ correct: true, reactionMs: 450 }]);
  });

  test('starts when the stimulus is committed', () => {
    const { run } = startLevel(ECHO_RULES, { autoCommit: false });
    for (const durationMs of [1000, 1000, 1000 + 180]) {
      run.markCommitted(run.getState().phaseKey);
      advanceTime(durationMs);
    }
    run.markCommitted(run.getState().phaseKey);
    advanceTime(300);
    run.submitAnswer(0, performance.now());
    expect(run.getState().attempts).toMatchObject([{ reactionMs: 300 }]);
  });

  test.each([
    [99, null],
    [100, 100],
  ])('of %i ms is recorded as %s', (elapsedMs, reactionMs) => {
    const { run } = startLevel();
    const { trial } = advanceToAnswerPhase(run);
    advanceTime(elapsedMs);
    run.submitAnswer(trial, performance.now());
    expect(run.getState().attempts).toMatchObject([{ correct: true, reactionMs }]);
  });
});

describe('time limit', () => {
  test('ends the trial with a null answer', () => {
    const { run } = startLevel();
    advanceToAnswerPhase(run);
    advanceTime(5100);
    expect(run.getState().attempts).toMatchObject([{ correct: false, answer: null, reactionMs: null }]);
  });

  test('accepts a touch made in time whose event was queued behind the timer', () => {
    const { run } = startLevel();
    const { trial } = advanceToAnswerPhase(run);
    advanceTime(5020);
    run.submitAnswer(trial, performance.now() - 30);
    expect(run.getState().attempts).toMatchObject([{ correct: true, reactionMs: 4990 }]);
  });

  test('accepts a touch made in time whose finger lifts after the limit', () => {
    const cancelWait = jest.fn();
    const { run } = startLevel(ECHO_RULES, { waitForTaps: () => cancelWait });
    const { trial } = advanceToAnswerPhase(run);
    advanceTime(5200);
    run.submitAnswer(trial, performance.now() - 250);
    expect(run.getState().attempts).toMatchObject([{ correct: true, reactionMs: 4950 }]);
    expect(cancelWait).toHaveBeenCalled();
  });

  test('rejects a touch made after the limit', () => {
    const { run } = startLevel();
    const { trial } = advanceToAnswerPhase(run);
    advanceTime(5020);
    run.submitAnswer(trial, performance.now() - 10);
    advanceTime(80);
    expect(run.getState().attempts).toMatchObject([{ correct: false, answer: null }]);
  });
});

describe('an answer before the answer phase', () => {
  test('is ignored by default', () => {
    const { run } = startLevel(STEP_RULES);
    advanceTime(3200);
    run.submitAnswer(1, performance.now());
    expect(run.getState()).toMatchObject({ moment: { phase: 'step', stepIndex: 0 }, attempts: [] });
  });

  test.each([
    ['during the step', 3800],
    ['after the step', 4100],
  ])('is judged if it began in a step with acceptsAnswer and ends %s', (_, releaseTimeMs) => {
    const { run } = startLevel(STEP_RULES);
    const touchTimeMs = performance.now() + 3700;
    advanceTime(releaseTimeMs);
    run.submitAnswer(run.getState().round.trial, touchTimeMs);
    expect(run.getState().attempts).toMatchObject([{ correct: true, reactionMs: null }]);
  });

  test('restarts the wait with onEarlyAnswer', () => {
    const { run } = startLevel(SIGNAL_RULES);
    advanceTime(3400);
    run.submitAnswer(1, performance.now());
    advanceTime(499);
    expect(run.getState()).toMatchObject({
      moment: { phase: 'step' },
      restartReason: 'earlyAnswer',
      attempts: [],
    });
  });

  test('is early even if it is handled after the onset', () => {
    const { run } = startLevel(SIGNAL_RULES);
    const { trial } = advanceToAnswerPhase(run);
    run.submitAnswer(trial, performance.now() - 8);
    expect(run.getState()).toMatchObject({ restartReason: 'earlyAnswer', attempts: [] });
  });

  test('is ignored if it began during the previous verdict', () => {
    const { run } = startLevel();
    answerEchoTrial(run);
    const { trial } = advanceToAnswerPhase(run);
    run.submitAnswer(trial, performance.now() - 50);
    expect(run.getState().attempts).toHaveLength(1);
  });
});

describe('verdict', () => {
  test('ignores a second tap', () => {
    const { run } = startLevel();
    answerEchoTrial(run);
    advanceTime(130);
    run.submitAnswer(0, performance.now());
    expect(run.getState().attempts).toMatchObject([{ correct: true }]);
  });

  test("lasts for the game's verdictMs", () => {
    const { run } = startLevel({ ...ECHO_RULES, verdictMs: { right: 120, wrong: 900 } });
    answerEchoTrial(run);
    advanceTime(119);
    expect(run.getState().verdict).toMatchObject({ correct: true });
    advanceTime(1);
    expect(run.getState().verdict).toBeNull();
  });

  test('of a miss leads to an explanation that stays until it is closed', () => {
    const { run } = startLevel({ ...ECHO_RULES, explainsMisses: true });
    answerEchoTrial(run, false);
    advanceTime(600_000);
    expect(run.getState().scene).toBe('explanation');
    run.closeExplanation();
    expect(run.getState()).toMatchObject({ scene: 'trial', moment: { phase: 'answer' } });
  });
});

describe('cues', () => {
  test('of the stage are silent during a verdict', () => {
    const { run, playCue } = startLevel();
    answerEchoTrial(run, false);
    run.playStageCue('tap');
    expect(playCue).toHaveBeenLastCalledWith('wrong', { vibrates: true });
  });

  test('vibrate only for answers', () => {
    const { run, playCue } = startLevel(STEP_RULES);
    answerEchoTrial(run);
    advanceToAnswerPhase(run);
    advanceTime(5100);
    expect(playCue.mock.calls.slice(2).map(([cue, { vibrates }]) => [cue, vibrates])).toEqual([
      ['tick', false],
      [3, false],
      ['right', true],
      [3, false],
      ['wrong', false],
    ]);
  });

  test('rise at five and at ten in a row, and reset after a miss', () => {
    const { run, playCue } = startLevel();
    for (const index of range(12)) answerEchoTrial(run, index !== 10);
    expect(playCue.mock.calls.slice(3).map(([cue]) => cue)).toEqual([
      ...Array(4).fill('right'),
      ...Array(5).fill('streak'),
      'longStreak',
      'wrong',
      'right',
    ]);
  });
});

describe('hints', () => {
  test('stop at countHints', () => {
    const { run } = startLevel({ ...ECHO_RULES, countHints: () => 2 });
    advanceToAnswerPhase(run);
    range(3).forEach(run.showHint);
    expect(run.getState().hintCount).toBe(2);
  });

  test('replay the steps of the same trial with replaysOnHint', () => {
    const { run } = startLevel({ ...STEP_RULES, countHints: () => 1, replaysOnHint: true });
    const round = advanceToAnswerPhase(run);
    const { stageKey } = run.getState();
    run.showHint();
    expect(run.getState()).toMatchObject({
      round,
      hintCount: 1,
      moment: { stepIndex: 0 },
      stageKey: stageKey + 1,
    });
  });

  test('mark only their own attempt as hinted', () => {
    const { run } = startLevel({ ...ECHO_RULES, countHints: () => 1 });
    advanceToAnswerPhase(run);
    run.showHint();
    answerEchoTrial(run);
    answerEchoTrial(run);
    expect(run.getState().attempts).toMatchObject([{ isHinted: true }, { isHinted: false }]);
  });
});

test('an example waits for its answer, and then keeps its explanation', () => {
  const { run } = startFakeRun(ECHO_RULES, createTutorialMode);
  advanceTime(600_000);
  run.submitAnswer(run.getState().round.trial, performance.now());
  advanceTime(600_000);
  expect(run.getState()).toMatchObject({ scene: 'explanation', attempts: [{ correct: true }] });
});

test('stopTimers leaves no timer', () => {
  const { run } = startLevel();
  advanceTime(3500);
  run.stopTimers();
  expect(jest.getTimerCount()).toBe(0);
});
