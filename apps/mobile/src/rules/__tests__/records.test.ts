import { played } from '../../../test/played';
import { ACHIEVEMENT_IDS } from '../achievements';
import { range } from '../arithmetic';
import { CATEGORY_IDS } from '../categories';
import { getStreakLength } from '../daily-points';
import { daysUpTo } from '../dates';
import { getGains } from '../gains';
import { accessTo, bestIn, progressAt } from '../levels';
import { getRank } from '../ranks';
import { applySessions, findLastPlayed, NO_RECORDS } from '../records';

const after = (...sessions) => applySessions(NO_RECORDS, sessions);
const memory = (level) => ({ categoryId: 'memory', level });
const passing = (levels, categoryId = 'memory') =>
  range(levels).map((index) => played({ categoryId, level: index + 1 }));
const daily = (days) => daysUpTo('2026-06-10', days).map((date) => played({ date }));

describe('a score', () => {
  test.each([
    [7, 10, 1, 70, 70],
    [5, 7, 3, 71, 150],
    [25, 36, 2, 69, 500],
    [15, 15, 10, 100, 1550],
    [0, 10, 4, 0, 0],
  ])('%i of %i on level %i is %i%% and %i points', (correct, total, level, accuracy, points) => {
    expect(played({ correct, total, level })).toMatchObject({ accuracy, points });
  });
});

describe('access', () => {
  test('70% opens the next level and 69% does not', () => {
    expect(accessTo(after(played()).levels, false, memory(2))).toBe('open');
    expect(accessTo(after(played({ correct: 25, total: 36 })).levels, false, memory(2))).toBe('unearned');
  });

  test('a free player records the unlock of level 4, which premium then opens', () => {
    const { levels } = after(...passing(3));
    expect([4, 5].map((level) => accessTo(levels, false, memory(level)))).toEqual(['premium', 'premium']);
    expect([4, 5].map((level) => accessTo(levels, true, memory(level)))).toEqual(['open', 'unearned']);
  });

  test('a poor replay earns points and locks nothing', () => {
    const { levels, dailyPoints } = after(played(), played({ correct: 1 }));
    expect(accessTo(levels, false, memory(2))).toBe('open');
    expect(progressAt(levels, memory(1))).toMatchObject({ bestAccuracy: 70, bestPoints: 70, plays: 2 });
    expect(Object.values(dailyPoints)).toEqual([80]);
  });
});

test('the personal best is the level of the richest session', () => {
  const { levels } = after(...passing(2), played({ level: 3, correct: 2 }));
  expect(bestIn(levels, 'memory')).toMatchObject({ level: 2, bestPoints: 140 });
  expect(bestIn(levels, 'logic')).toBeUndefined();
});

test.each([
  [0, 'novice'],
  [499, 'novice'],
  [500, 'apprentice'],
  [1999, 'apprentice'],
  [2000, 'adept'],
  [6000, 'expert'],
  [15_000, 'master'],
  [39_999, 'master'],
  [40_000, 'grandmaster'],
])('%i points rank as %s', (points, id) => {
  expect(getRank(points).id).toBe(id);
});

test('a rank says how far the next one is', () => {
  expect(getRank(1250)).toEqual({ id: 'apprentice', next: { id: 'adept', pointsToGo: 750 }, fraction: 0.5 });
  expect(getRank(50_000)).toEqual({ id: 'grandmaster', next: null, fraction: 1 });
});

test.each([
  ['ends today', { '2026-06-09': 10, '2026-06-10': 10 }, 2],
  ['ends yesterday', { '2026-06-08': 10, '2026-06-09': 10 }, 2],
  ['ended before yesterday', { '2026-06-08': 10 }, 0],
  ['meets a day without points', { '2026-06-08': 10, '2026-06-09': 0, '2026-06-10': 10 }, 1],
  ['has a date after today', { '2026-06-09': 10, '2026-06-10': 10, '2026-06-12': 10 }, 2],
])('a streak that %s', (_, dailyPoints, days) => {
  expect(getStreakLength(dailyPoints, '2026-06-10')).toBe(days);
});

describe('gains', () => {
  const gains = (history, session) => getGains(session, after(...history), after(...history, session));

  test('a new best needs a strict rise', () => {
    expect(gains([played()], played())).toMatchObject({
      isNewBest: false,
      achievements: [],
    });
    expect(gains([played()], played({ correct: 8 }))).toMatchObject({ isNewBest: true, previousBest: 70 });
    expect(gains([], played({ correct: 0 }))).toMatchObject({
      isNewBest: false,
      achievements: ['firstSession'],
    });
  });

  test('a rank is new only for the session that reaches it', () => {
    expect(gains(passing(3), played({ correct: 8 })).newRank).toBe('apprentice');
    expect(gains(passing(4), played()).newRank).toBeNull();
  });
});

describe('achievements', () => {
  const times = (count, facts) => range(count).map(() => played(facts));
  const EARNED_BY = {
    firstSession: [played()],
    firstPerfect: [played({ correct: 9 }), played({ correct: 10 })],
    levelFive: passing(4),
    levelTen: [...passing(9), played({ level: 10, correct: 6 }), played({ level: 10 })],
    allCategories: CATEGORY_IDS.map((categoryId) => played({ categoryId, correct: 0 })),
    streak3: daily(3),
    streak7: daily(7),
    points1k: times(20, { correct: 5 }),
    points10k: times(20, { correct: 5, level: 10 }),
    sessions50: times(50, { correct: 0 }),
    allLevels: CATEGORY_IDS.flatMap((categoryId) => passing(9, categoryId)),
  };

  test.each(ACHIEVEMENT_IDS)('%s comes with the session that earns it, once', (id) => {
    const sessions = EARNED_BY[id];
    expect(after(...sessions.slice(0, -1)).achievements[id]).toBeUndefined();
    expect(after(...sessions, played({ date: '2027-01-01' })).achievements[id]).toBe(sessions.at(-1).endedAt);
  });
});

test('sessions applied one at a time give the same records as all at once', () => {
  const sessions = [...daily(8), ...passing(6, 'logic')];
  const stepwise = sessions.reduce((records, session) => applySessions(records, [session]), NO_RECORDS);
  expect(stepwise).toEqual(after(...sessions));
  expect(NO_RECORDS.levels).toEqual({});
});

test('the level last played is not that of a session dated in the future', () => {
  const records = applySessions(NO_RECORDS, [played({ level: 2 }), played({ level: 3, date: '2031-01-01' })]);
  expect(findLastPlayed(records, '2026-06-10')).toMatchObject({ level: 2 });
});
