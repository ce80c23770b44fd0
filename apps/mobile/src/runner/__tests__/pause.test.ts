import { createLevelMode } from '@/modes/level';
import { range } from '@/rules/arithmetic';

import { advanceToAnswerPhase, answerEchoTrial, ECHO_RULES, startFakeRun } from '../../../test/fake-run';

const LEAD_IN_MS = 1000;

const startLevel = (rules = ECHO_RULES) => startFakeRun(rules, (context) => createLevelMode(context, 1)).run;
const advanceTime = (ms) => jest.advanceTimersByTime(ms);
const playSession = (run) => range(12).map(() => answerEchoTrial(run).trial);

function pauseAndResume(run) {
  run.pause();
  advanceTime(60_000);
  run.resume();
  advanceTime(LEAD_IN_MS);
}

test('a resumed trial has exactly its remaining time', () => {
  const run = startLevel();
  const round = advanceToAnswerPhase(run);
  advanceTime(4000);
  pauseAndResume(run);
  advanceTime(1000);
  expect(run.getState()).toMatchObject({ round, attempts: [] });
  advanceTime(50);
  expect(run.getState().attempts).toMatchObject([{ answer: null }]);
});

test('a paused run ignores answers', () => {
  const run = startLevel();
  const { trial } = advanceToAnswerPhase(run);
  run.pause();
  run.submitAnswer(trial, performance.now());
  expect(run.getState().attempts).toEqual([]);
});

test('the lead-in ignores answers', () => {
  const run = startLevel();
  const { trial } = advanceToAnswerPhase(run);
  run.pause();
  run.resume();
  advanceTime(LEAD_IN_MS - 1);
  run.submitAnswer(trial, performance.now());
  expect(run.getState()).toMatchObject({ status: 'resuming', attempts: [] });
});

test('a pause during the lead-in stays paused', () => {
  const run = startLevel();
  advanceToAnswerPhase(run);
  run.pause();
  run.resume();
  run.pause();
  advanceTime(60_000);
  expect(run.getState()).toMatchObject({ status: 'paused', attempts: [] });
});

test('an untimed trial resumes without a lead-in', () => {
  const run = startLevel({ ...ECHO_RULES, levels: [{ trials: 12, timeLimitMs: null }] });
  advanceToAnswerPhase(run);
  run.pause();
  run.resume();
  expect(run.getState().status).toBe('running');
});

test.each([undefined, 'replace', 'reshuffle'])(
  'a paused trial is scored without a reaction time (onResume: %s)',
  (onResume) => {
    const run = startLevel({ ...ECHO_RULES, onResume });
    advanceToAnswerPhase(run);
    pauseAndResume(run);
    advanceTime(400);
    answerEchoTrial(run);
    expect(run.getState().attempts).toMatchObject([{ correct: true, reactionMs: null }]);
  },
);

test('the trial after a paused one is timed', () => {
  const run = startLevel();
  advanceToAnswerPhase(run);
  pauseAndResume(run);
  answerEchoTrial(run);
  advanceToAnswerPhase(run);
  advanceTime(400);
  answerEchoTrial(run);
  expect(run.getState().attempts[1].reactionMs).toBe(400);
});

test('replace shows a trial that is not in the session, and keeps the others', () => {
  const session = playSession(startLevel());
  const run = startLevel({ ...ECHO_RULES, onResume: 'replace' });
  advanceToAnswerPhase(run);
  pauseAndResume(run);
  expect(run.getState().restartReason).toBe('pause');
  const [replacement, ...others] = playSession(run);
  expect(session).not.toContain(replacement);
  expect(others).toEqual(session.slice(1));
});

test('reshuffle plays the same trials in another order', () => {
  const session = playSession(startLevel());
  const run = startLevel({ ...ECHO_RULES, onResume: 'reshuffle' });
  advanceToAnswerPhase(run);
  pauseAndResume(run);
  const reshuffled = playSession(run);
  expect(reshuffled).not.toEqual(session);
  expect(reshuffled.toSorted()).toEqual(session.toSorted());
});

test('a pause after the limit does not cancel the timeout', () => {
  const run = startLevel({ ...ECHO_RULES, onResume: 'reshuffle' });
  advanceToAnswerPhase(run);
  advanceTime(5020);
  run.pause();
  expect(run.getState()).toMatchObject({ status: 'paused', attempts: [{ answer: null }] });
});

test('a pause after the last answer finishes the run', () => {
  const run = startLevel();
  playSession(run);
  run.pause();
  expect(run.getState().status).toBe('finished');
});
