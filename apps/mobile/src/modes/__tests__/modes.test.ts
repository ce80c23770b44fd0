import { mean, range } from '@/rules/arithmetic';
import { LEVEL_NUMBERS } from '@/rules/categories';
import { seededRandom } from '@/rules/random';

import { createModeContext, ECHO_RULES } from '../../../test/fake-run';
import { GAME_RULES } from '../../../test/game-rules';
import { createEndlessMode } from '../endless';
import { createLevelMode, isPassSecured } from '../level';
import { createPracticeMode } from '../practice';
import { createTutorialMode } from '../tutorial';

/** In `pattern`, "+" is a correct answer, "h" a correct one after a hint, and "x" a miss. */
function parseAttempts(pattern) {
  return [...pattern].map((symbol) => ({ correct: symbol !== 'x', isHinted: symbol === 'h' }));
}

/** Lists the round before each attempt in `pattern`, and the one after the last. */
function listRounds(mode, pattern) {
  const attempts = parseAttempts(pattern);
  return range(attempts.length + 1).map((count) => mode.takeRound(attempts.slice(0, count)));
}

const formatLevels = (rounds) => rounds.map(({ level }) => level).join('');

function createPractice(rules = ECHO_RULES, { startLevel = 1, maxLevel = 10, ...options } = {}) {
  return createPracticeMode(createModeContext(rules, options), { startLevel, maxLevel });
}

describe('level', () => {
  test('ends after its trial count', () => {
    const mode = createLevelMode(createModeContext(ECHO_RULES), 1);
    expect([11, 12].map((count) => mode.isFinished(parseAttempts('x'.repeat(count))))).toEqual([false, true]);
  });

  test('doubles the time limit at Relaxed pace', () => {
    const mode = createLevelMode(createModeContext(ECHO_RULES, { relaxed: true }), 1);
    expect(mode.takeRound([]).timeLimitMs).toBe(10_000);
  });

  test.each([
    [7, 5],
    [10, 7],
    [36, 26],
  ])('of %i trials is secured by %i correct answers', (total, correctCount) => {
    expect(isPassSecured(parseAttempts('x' + '+'.repeat(correctCount - 1)), total)).toBe(false);
    expect(isPassSecured(parseAttempts('x' + '+'.repeat(correctCount)), total)).toBe(true);
  });
});

describe('tutorial', () => {
  test('cycles through the selected examples', () => {
    const mode = createTutorialMode(createModeContext({ ...ECHO_RULES, selectExamples: () => [1, 2] }));
    expect(listRounds(mode, '+x+').map(({ trial }) => trial)).toEqual([1, 2, 1, 2]);
  });

  test('limits only a trial whose correct answer is no answer', () => {
    const mode = createTutorialMode(createModeContext({ ...ECHO_RULES, selectExamples: () => [1, null] }));
    expect(listRounds(mode, '+').map(({ timeLimitMs }) => timeLimitMs)).toEqual([null, 2000]);
  });
});

describe('endless', () => {
  test('rises after every three correct answers, whatever was missed between them', () => {
    const mode = createEndlessMode(createModeContext(ECHO_RULES));
    expect(formatLevels(listRounds(mode, '++x++x++'))).toBe('111122223');
  });

  test('ends with the third miss', () => {
    const { isFinished } = createEndlessMode(createModeContext(ECHO_RULES));
    expect(['x+x++++', 'x+x++++x'].map(parseAttempts).map(isFinished)).toEqual([false, true]);
  });

  test('takes levels above 10 from getEndlessLevel', () => {
    const getEndlessLevel = (level) => ({ trials: 12, timeLimitMs: level * 100 });
    const mode = createEndlessMode(createModeContext({ ...ECHO_RULES, getEndlessLevel }));
    expect(listRounds(mode, '+'.repeat(36)).at(-1)).toMatchObject({ level: 13, timeLimitMs: 1300 });
  });
});

describe('practice', () => {
  test('rises after three correct answers and falls after a miss, within its range', () => {
    const mode = createPractice(ECHO_RULES, { startLevel: 2, maxLevel: 3 });
    expect(formatLevels(listRounds(mode, 'xx+++++++++x'))).toBe('2111122233332');
  });

  test('does not rise after hinted answers', () => {
    expect(formatLevels(listRounds(createPractice(), '++hhhh+'))).toBe('11111112');
  });

  test.each([
    [false, 7],
    [true, 5],
  ])('gets harder after 20 correct answers (quickFire: %s)', (quickFire, level) => {
    const mode = createPractice({ ...ECHO_RULES, quickFire });
    expect(listRounds(mode, '+'.repeat(20)).at(-1).level).toBe(level);
  });

  test.each([
    [false, null],
    [true, 5000],
  ])('has a time limit only in quick-fire games (quickFire: %s)', (quickFire, timeLimitMs) => {
    expect(createPractice({ ...ECHO_RULES, quickFire }).takeRound([]).timeLimitMs).toBe(timeLimitMs);
  });

  test.each([
    [false, true],
    [true, false],
  ])('stops to explain a miss only in thinking games (quickFire: %s)', (quickFire, explainsMiss) => {
    const { shouldExplain } = createPractice({ ...ECHO_RULES, quickFire });
    expect(parseAttempts('+x').map(shouldExplain)).toEqual([false, explainsMiss]);
  });

  test.each([false, true])(
    "settles within one level of a player's skill from level 1 (quickFire: %s)",
    (quickFire) => {
      const errors = LEVEL_NUMBERS.flatMap((skill) =>
        range(5).map((seed) => {
          const random = seededRandom(seed * 10 + skill);
          const mode = createPractice({ ...ECHO_RULES, quickFire });
          const attempts = [];
          const levels = range(200).map(() => {
            const { level } = mode.takeRound(attempts);
            // Accuracy is 70% at `skill` and falls linearly, between a guessing rate and a lapse rate.
            const accuracy = Math.max(25, Math.min(97, 70 - 15 * (level - skill)));
            attempts.push({ correct: random.int(1, 100) <= accuracy, isHinted: false });
            return level;
          });
          return Math.abs(mean(levels.slice(60)) - skill);
        }),
      );
      expect(Math.max(...errors)).toBeLessThan(1);
    },
  );
});

describe('repeats within a run', () => {
  const SMALL_POOL_RULES = {
    ...ECHO_RULES,
    generateTrials: (_, { random }) =>
      random.sample(range(20), 12).map((puzzle) => ({ puzzle, options: random.shuffle(range(4)) })),
    getPuzzleKey: ({ puzzle }) => String(puzzle),
  };

  test('a puzzle does not return with its options in another order', () => {
    const rounds = listRounds(createPractice(SMALL_POOL_RULES), '+++x+++x+++');
    expect(new Set(rounds.map(({ trial }) => trial.puzzle)).size).toBe(12);
  });

  test('play continues after every puzzle has been shown', () => {
    const rounds = listRounds(createPractice(SMALL_POOL_RULES), 'x'.repeat(60));
    expect(rounds.at(-1).trial).toHaveProperty('puzzle');
  });

  test("the generator receives the stored words and then the run's own", () => {
    const generateTrials = jest.fn(() => ['b', 'c', 'd', 'e']);
    const rules = { ...ECHO_RULES, generateTrials, listWords: (word) => [word] };
    listRounds(createPractice(rules, { recentWords: ['a'] }), '+++');
    expect(generateTrials.mock.lastCall[1].recentWords).toEqual(['a', 'b', 'c', 'd']);
  });

  test('Language shows no word twice on the way to level 11', () => {
    const rounds = listRounds(createEndlessMode(createModeContext(GAME_RULES.language)), '+'.repeat(30));
    const words = rounds.flatMap(({ trial }) => trial.words);
    expect(words).toEqual([...new Set(words)]);
  });

  test('a quick-fire game starts each level at the first trial of a session', () => {
    const rules = { ...ECHO_RULES, quickFire: true, generateTrials: () => [1, 2, 3, 4] };
    const rounds = listRounds(createEndlessMode(createModeContext(rules)), '+++++');
    expect(rounds.map(({ trial }) => trial)).toEqual([1, 2, 3, 1, 2, 3]);
  });
});
