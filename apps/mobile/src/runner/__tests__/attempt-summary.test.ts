import { summarizeAttempts } from '../attempt-summary';

const ATTEMPTS = [
  { correct: true, reactionMs: 300 },
  { correct: true, reactionMs: 451 },
  { correct: true, reactionMs: null },
  { correct: false, reactionMs: 9000 },
];

test('averages the reaction times of the correct, timed attempts', () => {
  expect(summarizeAttempts({}, ATTEMPTS)).toEqual({
    correct: 3,
    total: 4,
    avgReactionMs: 376,
    measure: null,
  });
});

test('has no average without a correct, timed attempt', () => {
  expect(summarizeAttempts({}, ATTEMPTS.slice(2)).avgReactionMs).toBeNull();
});

test("includes the game's own measure", () => {
  expect(summarizeAttempts({ measure: (attempts) => attempts.length }, ATTEMPTS).measure).toBe(4);
});
