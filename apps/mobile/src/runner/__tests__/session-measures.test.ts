import { createLevelMode } from '@/modes/level';
import { range } from '@/rules/arithmetic';

import { advanceToAnswerPhase, startFakeRun } from '../../../test/fake-run';
import { GAME_RULES } from '../../../test/game-rules';
import { summarizeAttempts } from '../attempt-summary';

/** Plays a level on the runner, and returns its summary. `getResponse` returns null to let a trial time out. */
function summarizeSession(categoryId, level, getResponse) {
  const rules = GAME_RULES[categoryId];
  const { run } = startFakeRun(rules, (context) => createLevelMode(context, level));
  for (const index of range(rules.levels[level - 1].trials)) {
    const response = getResponse(advanceToAnswerPhase(run).trial, index);
    if (response) {
      jest.advanceTimersByTime(response.delayMs);
      run.submitAnswer(response.answer, performance.now());
    }
    while (run.getState().attempts.length === index) jest.advanceTimersToNextTimer();
  }
  return summarizeAttempts(rules, run.getState().attempts);
}

test('Memory records the longest correct prefix', () => {
  const prefixLengths = [2, 5, 3, 0, 1, 4, 2, 2, 3, 1];
  const summary = summarizeSession('memory', 5, ({ strokes }, index) => ({
    delayMs: 900,
    answer: [...strokes.flat().slice(0, prefixLengths[index]), -1],
  }));
  expect(summary).toEqual({ correct: 0, total: 10, measure: 5, avgReactionMs: null });
});

test('Speed records the mean time of its hits, and its false taps', () => {
  const delaysMs = { cyan: [...Array(10).fill(300), ...Array(10).fill(450)], violet: [190, 190, 190] };
  const summary = summarizeSession('speed', 1, ({ signal }) =>
    delaysMs[signal].length > 0 ? { delayMs: delaysMs[signal].pop(), answer: 'tap' } : null,
  );
  // 20 of 24 cyan signals are tapped, and 9 of 12 violet ones are not.
  expect(summary).toEqual({ correct: 29, total: 36, measure: 3, avgReactionMs: 375 });
});

test('Mental flexibility records the switch cost of its correct answers', () => {
  const delaysMs = { 0: 3000, 6: 1100, 12: 1300, 18: 4000 };
  const summary = summarizeSession('flexibility', 1, (trial, index) => ({
    delayMs: delaysMs[index] ?? 800,
    answer: range(4).find((pile) => GAME_RULES.flexibility.judge(trial, pile) === (index !== 18)),
  }));
  // The first card is no switch, and the last switch is missed: (1100 + 1300) / 2 − 800.
  expect(summary).toMatchObject({ correct: 23, measure: 400 });
});

test('Numerical reasoning records the mean time of its correct answers', () => {
  const summary = summarizeSession('numeric', 1, ({ answer }, index) =>
    index < 5 ? { delayMs: 1000 * (index + 1), answer } : { delayMs: 200, answer: -1 },
  );
  expect(summary).toEqual({ correct: 5, total: 15, measure: null, avgReactionMs: 3000 });
});
