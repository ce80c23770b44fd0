import { played } from '../../../test/played';
import { CATEGORY_IDS } from '../categories';
import { countAnswersToPass, shouldOfferRelaxedPace } from '../failure';
import { getGains } from '../gains';
import { applySessions, NO_RECORDS } from '../records';
import { countCategoryStars, countStars } from '../stars';

function getLastGains(...facts) {
  const sessions = facts.map((fact) => played(fact));
  return getGains(
    sessions.at(-1),
    applySessions(NO_RECORDS, sessions.slice(0, -1)),
    applySessions(NO_RECORDS, sessions),
  );
}

describe('stars', () => {
  test.each([
    [69, 0],
    [70, 1],
    [84, 1],
    [85, 2],
    [99, 2],
    [100, 3],
  ])('an accuracy of %i earns %i', (accuracy, expected) => {
    expect(countStars(accuracy)).toBe(expected);
  });

  test("a game's stars add up each level's best session", () => {
    const sessions = [
      { correct: 10 },
      { correct: 7 },
      { level: 2, correct: 9 },
      { level: 3, correct: 6 },
      { categoryId: 'logic', correct: 10 },
    ];
    const { levels } = applySessions(
      NO_RECORDS,
      sessions.map((facts) => played(facts)),
    );
    expect(countCategoryStars(levels, 'memory')).toBe(5);
  });
});

describe('time records', () => {
  test.each([
    ['a faster pass beats', { avgReactionMs: 900 }, true],
    ['an equal pass does not beat', { avgReactionMs: 1000 }, false],
    ['a faster failure does not beat', { avgReactionMs: 900, correct: 6 }, false],
    ['a pass at another pace does not beat', { avgReactionMs: 900, relaxed: true }, false],
    ['a pass of another level does not beat', { avgReactionMs: 900, level: 2 }, false],
  ])('%s a record of 1000 ms', (_, facts, expected) => {
    expect(getLastGains({ avgReactionMs: 1000 }, facts).isFastest).toBe(expected);
  });
});

describe('completion', () => {
  test('the first pass of level 10 completes a game', () => {
    expect(getLastGains({ level: 10 }).completed).toBe('category');
  });

  test('a second pass of level 10 completes nothing', () => {
    expect(getLastGains({ level: 10 }, { level: 10 }).completed).toBeNull();
  });

  test('the eighth game completes all games', () => {
    expect(getLastGains(...CATEGORY_IDS.map((categoryId) => ({ categoryId, level: 10 }))).completed).toBe(
      'allCategories',
    );
  });
});

describe('a failure', () => {
  test.each([
    [6, 10, 1],
    [0, 10, 7],
    [4, 7, 1],
    [10, 15, 1],
    [15, 24, 2],
    [25, 36, 1],
  ])('of %i in %i is %i short of a pass', (correct, total, expected) => {
    expect(countAnswersToPass(played({ correct, total }))).toBe(expected);
  });

  test.each([
    { failureCount: 1, answers: [1, 2, null, null], expected: false },
    { failureCount: 1, answers: [1, null, null, null], expected: true },
    { failureCount: 2, answers: [1, 2, 3, 4], expected: true },
  ])(
    'number $failureCount with misses $answers offers Relaxed pace: $expected',
    ({ failureCount, answers, expected }) => {
      expect(
        shouldOfferRelaxedPace(
          failureCount,
          answers.map((answer) => ({ answer })),
        ),
      ).toBe(expected);
    },
  );
});
