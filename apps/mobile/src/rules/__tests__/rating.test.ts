import { sampleSessions } from '../../../dev/sample-player';
import { played } from '../../../test/played';
import { range } from '../arithmetic';
import { CATEGORY_IDS } from '../categories';
import { getCurrentRating, getExpectedAccuracy, updateRatings } from '../rating';
import { getDefaultSpan, getRecentTrend, getSpanTrend, listTrendPoints } from '../rating-trend';
import { listMetricSeries } from '../trend-metrics';

const TODAY = '2026-06-10';
const NOW = Date.parse('2026-06-10T12:00:00Z');

const createSessions = (correctCounts, facts = {}) =>
  correctCounts.map((correct) => played({ correct, ...facts }));
const repeatSession = (count, facts) => range(count).map(() => played(facts));
const getRating = (sessions) => getCurrentRating(updateRatings({}, sessions).memory, TODAY);
const listPoints = (sessions) => listTrendPoints(updateRatings({}, sessions).memory, TODAY);
const getRecentVerdict = (sessions) => getRecentTrend(listPoints(sessions), TODAY).verdict;

const STEADY_AT_LEVEL_5 = repeatSession(20, { level: 5, correct: 7, date: '2026-06-01' });

describe('the rating', () => {
  test('expects 70% at its own level, 82% one level below and 54% one above', () => {
    expect([5, 4, 6].map((level) => Math.round(getExpectedAccuracy(5, level)))).toEqual([70, 82, 54]);
  });

  test('is null for a game that was never played', () => {
    expect(getRating([])).toBeNull();
  });

  test('rises by 0.38 × √10 × 0.3 after 10 of 10 at its own level', () => {
    expect(getRating([...STEADY_AT_LEVEL_5, played({ level: 5, correct: 10 })])).toBe(5.36);
  });

  test('keeps within a level of a new player who just passes each level', () => {
    expect(getRating(range(6).map((index) => played({ level: index + 1, correct: 7 })))).toBe(5);
  });

  test('ignores passes on much easier levels', () => {
    expect(getRating([...STEADY_AT_LEVEL_5, ...createSessions([8, 9, 10, 7], { level: 1 })])).toBe(5);
  });

  test('stays within two levels of the level played', () => {
    expect(getRating(repeatSession(100, { level: 3, correct: 10 }))).toBe(5);
  });

  test('is not raised above the level played by sessions at Relaxed pace', () => {
    const relaxedSessions = repeatSession(20, { level: 5, correct: 10, relaxed: true });
    expect(getRating([...STEADY_AT_LEVEL_5, ...relaxedSessions])).toBe(5);
  });

  test('is the same at either pace in Logic, which has no clock', () => {
    const [standard, relaxed] = [false, true].map((relaxed) =>
      updateRatings({}, repeatSession(20, { categoryId: 'logic', level: 5, correct: 10, relaxed })),
    );
    expect(relaxed).toEqual(standard);
  });

  test('ignores a latest session that is dated in the future', () => {
    expect(getRating([...STEADY_AT_LEVEL_5, played({ correct: 0, date: '2031-01-01' })])).toBe(5);
  });

  test('is the same whether sessions are applied one at a time or together', () => {
    const sessions = sampleSessions(1200, NOW);
    const incremental = sessions.reduce((ratings, session) => updateRatings(ratings, [session]), {});
    expect(incremental).toEqual(updateRatings({}, sessions));
  });

  test('keeps under 200 points of 36,500 sessions', () => {
    expect(updateRatings({}, Array(36_500).fill(played())).memory.points.length).toBeLessThan(200);
  });
});

describe('the verdict on recent play', () => {
  const MOVED_UP = [
    ...createSessions([10, 10, 9, 9, 8, 8, 7, 7]),
    played({ level: 2, correct: 10 }),
    played({ level: 3, correct: 7, total: 7 }),
  ];

  test('follows a move to harder levels after falling scores on an easy one', () => {
    expect(getRating(MOVED_UP)).toBeCloseTo(3, 0);
    expect(getRecentVerdict(MOVED_UP)).not.toBe('declining');
  });

  test.each([1, 5, 10])('is a decline after five falls that end a long rise on level %i', (level) => {
    const rise = range(25).map((index) => Math.round(7 + (8 * index) / 24));
    expect(getRecentVerdict(createSessions([...rise, 12, 10, 9, 8, 7], { level, total: 15 }))).toBe(
      'declining',
    );
  });

  test.each([1, 5, 10])(
    'is an improvement after three perfect scores that end a long fall on level %i',
    (level) => {
      const fall = range(27).map((index) => Math.round(10 - (6 * index) / 26));
      expect(getRecentVerdict(createSessions([...fall, 10, 10, 10], { level }))).toBe('improving');
    },
  );

  test.each([1, 5, 10])(
    'is an improvement after four scores of 40% and four of 100% on level %i',
    (level) => {
      expect(getRecentVerdict(createSessions([4, 4, 4, 4, 10, 10, 10, 10], { level }))).toBe('improving');
    },
  );

  test('is withheld while a new player climbs the levels', () => {
    expect(getRecentVerdict(range(6).map((index) => played({ level: index + 1, correct: 10 })))).toBe(
      'placement',
    );
  });

  test('expires after 30 days without play', () => {
    expect(getRecentVerdict(createSessions([4, 4, 4, 4, 10, 10, 10, 10], { date: '2026-05-11' }))).toBe(
      'inactive',
    );
  });
});

describe('the change over a span', () => {
  const ratings = updateRatings({}, sampleSessions(3650, NOW));

  test.each(CATEGORY_IDS)("is the year's gain for a player who climbed all of %s", (categoryId) => {
    const trend = getSpanTrend(listTrendPoints(ratings[categoryId], TODAY), 'year', TODAY);
    expect(trend.verdict).toBe('improving');
    expect(trend.points.at(-1).rating - trend.baseline.rating).toBeGreaterThan(4);
  });

  test('starts from the rating that held when the span began', () => {
    const earlier = repeatSession(20, { level: 5, date: '2026-01-01' });
    const points = listPoints([...earlier, ...repeatSession(10, { level: 8 })]);
    expect(getSpanTrend(points, 'month', TODAY)).toMatchObject({
      baseline: { rating: 5 },
      verdict: 'improving',
    });
  });

  test('is not reported for a span without sessions', () => {
    const points = listPoints(repeatSession(20, { date: '2026-01-01' }));
    expect(getSpanTrend(points, 'month', TODAY).verdict).toBe('inactive');
  });

  test('keeps its line in order when the clock was set back', () => {
    const [previous, latest] = listPoints([played(), played({ date: '2001-01-01' })]);
    expect(latest.dayNumber).toBe(previous.dayNumber);
  });

  test.each([
    ['2026-05-12', 'month'],
    ['2026-05-11', 'year'],
    ['2024-01-01', 'all'],
  ])('of a history that began on %s defaults to "%s"', (date, span) => {
    expect(getDefaultSpan(listPoints([played({ date })]), TODAY)).toBe(span);
  });
});

describe('the metrics of a level', () => {
  const listMetrics = (categoryId, facts) =>
    listMetricSeries(categoryId, [played(facts)]).map(({ metric }) => metric);

  test("omit Memory's sequence length, which the level fixes", () => {
    expect(listMetrics('memory', { measure: 3 })).toEqual(['accuracy', 'puzzleTime']);
  });

  test('omit a switch cost that no session measured', () => {
    expect(listMetrics('flexibility', { measure: null })).toEqual(['accuracy', 'reactionTime']);
  });
});
