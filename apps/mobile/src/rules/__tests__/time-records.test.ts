import { played } from '../../../test/played';
import { progressAt } from '../levels';
import { applySessions, NO_RECORDS } from '../records';

function getFastestPassMs(...facts) {
  const sessions = facts.map((fact) => played(fact));
  return progressAt(applySessions(NO_RECORDS, sessions).levels, sessions[0]).fastestPassMs;
}

test('each pace keeps its own fastest pass', () => {
  const standard = [1200, 800, 900].map((avgReactionMs) => ({ avgReactionMs }));
  const relaxed = [2000, 700, 1500].map((avgReactionMs) => ({ avgReactionMs, relaxed: true }));
  expect(getFastestPassMs(...standard, ...relaxed)).toEqual({ standard: 800, relaxed: 700 });
});

test('a pass without an answer time keeps the record', () => {
  expect(getFastestPassMs({ avgReactionMs: 800 }, { avgReactionMs: null }).standard).toBe(800);
});
