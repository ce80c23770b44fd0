import { mean, range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { fakeRun, nextTurn } from '../../../test/fake-run';
import { exampleScript, practiceScript, sessionScript } from '../scripts';

/** A game of repeating a number. */
const echo = {
  levels: range(10).map(() => ({ trials: 2, timeLimitMs: 5000, params: {} })),
  generateTrials: ({ trials }, { random }) => range(trials).map(() => random.int(1, 1e6)),
  judge: (trial, answer) => trial === answer,
};
const withBeats = { ...echo, getSteps: () => [{ ms: 500, cue: 3 }, { ms: 500 }] };

const session = (rules = echo, options) => fakeRun(rules, (dealer) => sessionScript(dealer, 1), options);
const wait = (ms) => jest.advanceTimersByTime(ms);

describe('a session', () => {
  test('counts down for three seconds and takes no answer meanwhile', () => {
    const { run, cues } = session();
    wait(2900);
    run.answer(1);
    expect(run.snapshot()).toMatchObject({ countdown: 1, attempts: [] });
    wait(100);
    expect(run.snapshot().countdown).toBe(0);
    expect(cues).toEqual(['tick', 'tick', 'tick']);
  });

  test('judges an answer, then a time-out as no answer, and ends', () => {
    const { run, cues } = session();
    const { trial } = nextTurn(run);
    wait(1234);
    run.answer(trial);
    wait(10_000);
    expect(run.snapshot()).toMatchObject({
      finished: true,
      attempts: [
        { correct: true, reactionMs: 1234 },
        { correct: false, answer: null, reactionMs: null },
      ],
    });
    expect(cues.slice(3)).toEqual(['right', 'wrong']);
  });

  test('takes no answer during the beats', () => {
    const { run, cues } = session(withBeats);
    wait(3700);
    run.answer(1);
    expect(run.snapshot()).toMatchObject({ moment: { phase: 'step', stepIndex: 1 }, attempts: [] });
    expect(cues.at(-1)).toBe(3);
  });

  test('has twice the time at a relaxed pace', () => {
    expect(nextTurn(session(echo, { relaxed: true }).run).timeLimitMs).toBe(10_000);
  });

  test('leaves no timer behind when it is stopped', () => {
    const { run } = session();
    wait(3500);
    run.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a pause', () => {
  test('stops the clock, and Resume goes on with the time that was left', () => {
    const { run } = session();
    const { trial } = nextTurn(run);
    wait(4000);
    run.pause();
    wait(60_000);
    run.answer(trial);
    run.resume();
    wait(980);
    expect(run.snapshot()).toMatchObject({ round: { trial }, attempts: [] });
    wait(20);
    expect(run.snapshot().attempts).toMatchObject([{ answer: null }]);
  });

  test('is left out of the reaction time', () => {
    const { run } = session();
    nextTurn(run);
    wait(300);
    run.pause();
    wait(9000);
    run.resume();
    wait(200);
    run.answer(0);
    expect(run.snapshot().attempts[0].reactionMs).toBe(500);
  });

  test.each([
    ['reshuffle', 'answer', 4200, { phase: 'step', stepIndex: 0 }, true],
    ['replace', 'beats', 3700, { phase: 'step', stepIndex: 0 }, false],
    ['replace', 'answer', 4200, { phase: 'answer' }, true],
  ])('in a game that asks to %s, during its %s', (onResume, _, ms, moment, sameTrial) => {
    const { run } = session({ ...withBeats, onResume });
    wait(ms);
    const { trial } = run.snapshot().round;
    run.pause();
    run.resume();
    expect(run.snapshot().moment).toEqual(moment);
    expect(run.snapshot().round.trial === trial).toBe(sameTrial);
  });

  test('after the last answer finishes the session', () => {
    const { run } = session();
    run.answer(nextTurn(run).trial);
    run.answer(nextTurn(run).trial);
    run.pause();
    expect(run.snapshot()).toMatchObject({ finished: true, paused: false });
  });
});

test('an example waits for its answer, then explains it', () => {
  const { run } = fakeRun(echo, exampleScript);
  wait(600_000);
  run.answer(run.snapshot().round.trial);
  wait(600_000);
  expect(run.snapshot().explaining).toMatchObject({ correct: true });
});

describe('Practice', () => {
  function levelsPlayed(ceiling, turns, isRight) {
    const { run } = fakeRun(echo, (dealer) => practiceScript(dealer, ceiling));
    return range(turns).map((turn) => {
      const { trial, level } = nextTurn(run);
      run.answer(isRight(level, turn) ? trial : 0);
      wait(2000);
      run.proceed();
      return level;
    });
  }

  test('steps down after a miss and up after three right, within its bounds', () => {
    const answers = 'xxx++x++++++++++';
    expect(levelsPlayed(3, answers.length, (_, turn) => answers[turn] === '+').join('')).toBe(
      '3211111112223333',
    );
  });

  test.each(range(10).map((index) => index + 1))('settles within one level of skill %i', (skill) => {
    for (const seed of range(5)) {
      const random = seededRandom(seed);
      // Right three times in four at their own level, with the odds changing threefold a level.
      const levels = levelsPlayed(
        10,
        150,
        (level) => random.int(0, 999) < 1000 / (1 + 3 ** (level - skill - 1)),
      );
      expect(Math.abs(mean(levels.slice(30)) - skill)).toBeLessThan(1);
    }
  });

  test.each([
    [false, null, true],
    [true, 5000, false],
  ])('with quickFire %s has a limit of %s, and stops to explain a miss: %s', (quickFire, limit, explains) => {
    const { run } = fakeRun({ ...echo, quickFire }, (dealer) => practiceScript(dealer, 5));
    expect(nextTurn(run).timeLimitMs).toBe(limit);
    run.answer(0);
    wait(2000);
    expect(run.snapshot().explaining !== null).toBe(explains);
  });
});
