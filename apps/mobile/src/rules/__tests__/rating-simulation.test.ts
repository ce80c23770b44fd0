import {
  getCircuitStatistics,
  getFalseChangeRate,
  getGainDetectionRate,
} from '../../../test/coaching-statistics';
import { SKILL_CURVES } from '../../../test/skill-simulation';

// Logic with the linear curve is too near the limits for so few runs. `npm run simulate` measures it.
describe.each([
  { categoryId: 'logic', curveName: 'gumbel', span: 'month' },
  { categoryId: 'memory', curveName: 'linear', span: 'all' },
])('the trend of $categoryId ($curveName curve, span: $span)', ({ categoryId, curveName, span }) => {
  const scenario = { categoryId, curve: SKILL_CURVES[curveName], span, runCount: 150 };

  test('reports a change to under 10% of players of constant skill', () => {
    expect(getFalseChangeRate(scenario)).toBeLessThan(0.1);
  });

  test('reports a gain of two levels to over 90% of players', () => {
    expect(getGainDetectionRate(scenario)).toBeGreaterThan(0.9);
  });
});

describe.each([
  { curveName: 'linear', skill: 3.2, isPremium: true },
  { curveName: 'gumbel', skill: 7, isPremium: true },
  { curveName: 'gumbel', skill: 2.4, isPremium: false },
])(
  'a year of circuits at skill $skill ($curveName curve, premium: $isPremium)',
  ({ curveName, skill, isPremium }) => {
    const statistics = getCircuitStatistics({ curve: SKILL_CURVES[curveName], skill, isPremium, seed: 1 });

    test('has a pass rate of 65% to 90%', () => {
      expect(statistics.passRate).toBeGreaterThan(0.65);
      expect(statistics.passRate).toBeLessThan(0.9);
    });

    test('has a warm-up that is passed on over 95% of days', () => {
      expect(statistics.warmUpPassRate).toBeGreaterThan(0.95);
    });

    test('has no level that is failed on three consecutive days', () => {
      expect(statistics.thirdFailureCount).toBe(0);
    });

    test('has every owned game in any seven days', () => {
      expect(statistics.minGamesPerWeek).toBe(isPremium ? 8 : 2);
    });
  },
);
