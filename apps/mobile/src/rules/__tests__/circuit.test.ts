import { played } from '../../../test/played';
import { range } from '../arithmetic';
import { CATEGORY_IDS } from '../categories';
import { circuitOn } from '../circuit';
import { daysUpTo } from '../dates';
import { accessTo, highestPlayable } from '../levels';
import { seededRandom } from '../random';
import { applySessions, NO_RECORDS } from '../records';

const BOUGHT_TODAY = { premium: true, purchasedAt: '2026-06-10T12:00:00' };

const planOf = (steps) => steps.map(({ categoryId, level, reason }) => `${categoryId} ${level} ${reason}`);

/** Follows the circuit for a year, in any order and among other play, and returns each day's categories. */
function followForAYear(premium, seed) {
  const random = seededRandom(seed);
  const talent = Object.fromEntries(CATEGORY_IDS.map((id) => [id, random.int(5, 10)]));
  let records = NO_RECORDS;
  return daysUpTo('2026-12-31', 365).map((date) => {
    const morning = circuitOn(records, { premium, purchasedAt: null }, date);
    expect(morning.map((step) => [accessTo(records.levels, premium, step), step.done])).toEqual(
      range(premium ? 3 : 2).map(() => ['open', false]),
    );
    const extra = {
      categoryId: 'logic',
      level: random.int(1, highestPlayable(records.levels, premium, 'logic')),
    };
    random.shuffle(seed % 2 ? morning : [...morning, extra]).forEach(({ categoryId, level }, minute) => {
      const correct = random.int(3, talent[categoryId]);
      records = applySessions(records, [
        played({ categoryId, level, correct, date, endedAt: `${date}T12:0${minute}:00.000Z` }),
      ]);
      expect(planOf(circuitOn(records, { premium, purchasedAt: null }, date))).toEqual(planOf(morning));
    });
    expect(circuitOn(records, { premium, purchasedAt: null }, date).every((step) => step.done)).toBe(true);
    return (seed % 2 ? morning : [...morning, extra]).map((step) => step.categoryId);
  });
}

describe.each([1, 2, 3, 4, 5, 6])('365 days, seed %i', (seed) => {
  test("a free player's circuit holds still and uses only free levels", () => {
    expect(new Set(followForAYear(false, seed).flat())).toEqual(new Set(['memory', 'logic']));
  });

  test("a premium player's holds still and meets all eight categories in any seven days", () => {
    const days = followForAYear(true, seed);
    const metEachWeek = range(365 - 6).map((first) => new Set(days.slice(first, first + 7).flat()).size);
    expect(Math.min(...metEachWeek)).toBe(8);
  });
});

describe('a player who has tried everything', () => {
  const correctIn = { memory: 6, logic: 6, attention: 5, speed: 2, numeric: 9 };
  const records = applySessions(
    NO_RECORDS,
    CATEGORY_IDS.map((categoryId, index) =>
      played({ categoryId, date: `2026-06-0${index + 1}`, correct: correctIn[categoryId] ?? 6 }),
    ),
  );

  test('is given a true reason for each level', () => {
    expect(planOf(circuitOn(records, BOUGHT_TODAY, '2026-06-10'))).toEqual([
      'memory 1 longestUnplayed',
      'speed 1 weakest',
      'numeric 2 ready',
    ]);
  });

  test('ticks off only the very level that was played', () => {
    const later = applySessions(
      records,
      ['speed', 'numeric'].map((categoryId) => played({ categoryId, date: '2026-06-10' })),
    );
    expect(circuitOn(later, BOUGHT_TODAY, '2026-06-10').map((step) => step.done)).toEqual([
      false,
      true,
      false,
    ]);
  });
});

test("a first purchase leaves today's circuit as it was", () => {
  expect(['2026-06-10', '2026-06-11'].map((day) => circuitOn(NO_RECORDS, BOUGHT_TODAY, day).length)).toEqual([
    2, 3,
  ]);
});
