import { GAME_RULES } from '../../../test/game-rules';
import { fakeRun, nextTurn } from '../../../test/fake-run';
import { sessionScript } from '../scripts';
import { tally } from '../tally';

/** `move` gives the time to take and the answer, or nothing to let the trial run out. */
function scripted(game, level, move) {
  const { run } = fakeRun(GAME_RULES[game], (dealer) => sessionScript(dealer, level));
  for (let index = 0; index < run.length; index += 1) {
    const { trial, timeLimitMs } = nextTurn(run);
    const [ms, answer] = move(trial, index) ?? [timeLimitMs];
    jest.advanceTimersByTime(ms);
    if (answer !== undefined) run.answer(answer);
  }
  return tally(GAME_RULES[game], run.snapshot().attempts);
}

test('Memory records the longest run of lights repeated', () => {
  const followed = [2, 5, 3, 0, 1, 4, 2, 2, 3, 1];
  const result = scripted('memory', 5, ({ strokes }, index) => [
    900,
    [...strokes.flat().slice(0, followed[index]), -1],
  ]);
  expect(result).toEqual({ correct: 0, total: 10, measure: 5, avgReactionMs: null });
});

test('Speed records the mean time of its hits, and its false taps', () => {
  const times = { cyan: [...Array(10).fill(300), ...Array(10).fill(450)], violet: [90, 90, 90] };
  const result = scripted('speed', 1, ({ signal }) =>
    times[signal].length > 0 ? [times[signal].pop(), 'tap'] : null,
  );
  // 20 of 24 cyan hit, 9 of 12 violet let pass.
  expect(result).toEqual({ correct: 29, total: 36, measure: 3, avgReactionMs: 375 });
});

test('Flexibility records how much longer right answers take after a switch', () => {
  const switchTimes = { 6: 1100, 12: 1300, 18: 4000 };
  const result = scripted('flexibility', 1, (trial, index) => {
    const place = [0, 1, 2, 3].find((key) => GAME_RULES.flexibility.judge(trial, key) === (index !== 18));
    return [index === 0 ? 3000 : (switchTimes[index] ?? 800), place];
  });
  // The first trial is no switch and the last switch was missed: (1100 + 1300) / 2 − 800.
  expect(result).toMatchObject({ correct: 23, measure: 400 });
});

test('a thinking game records the mean time of the puzzles solved', () => {
  const result = scripted('numeric', 1, ({ answer }, index) =>
    index < 5 ? [1000 * (index + 1), answer] : [200, -1],
  );
  expect(result).toEqual({ correct: 5, total: 15, measure: null, avgReactionMs: 3000 });
});
