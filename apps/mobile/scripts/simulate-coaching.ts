// Prints how trends, the circuit and Practice treat simulated players. Rates are percentages.
import { range } from '@/rules/arithmetic';
import { LEVEL_NUMBERS } from '@/rules/categories';

import {
  getCircuitStatistics,
  getFalseChangeRate,
  getGainDetectionRate,
  getPracticeError,
} from '../test/coaching-statistics';
import { SKILL_CURVES, type SkillCurve } from '../test/skill-simulation';

const TREND_RUN_COUNT = 1000;
const PRACTICE_RUN_COUNT = 50;

function toPercent(fraction: number): number {
  return Math.round(1000 * fraction) / 10;
}

function printTrendRates(curve: SkillCurve): void {
  // These games have 7, 10, 15 and 36 trials in a session.
  const rows = (['logic', 'memory', 'numeric', 'speed'] as const).flatMap((categoryId) =>
    (['month', 'all'] as const).map((span) => {
      const scenario = { categoryId, curve, span, runCount: TREND_RUN_COUNT };
      return {
        categoryId,
        span,
        falseChange: toPercent(getFalseChangeRate(scenario)),
        gainDetected: toPercent(getGainDetectionRate(scenario)),
      };
    }),
  );
  console.table(rows);
}

function printCircuitRates(curve: SkillCurve, isPremium: boolean, skills: number[]): void {
  const rows = skills.map((skill, seed) => {
    const { passRate, warmUpPassRate, ...counts } = getCircuitStatistics({ curve, skill, isPremium, seed });
    return {
      isPremium,
      skill,
      passed: toPercent(passRate),
      warmUpsPassed: toPercent(warmUpPassRate),
      ...counts,
    };
  });
  console.table(rows);
}

function printPracticeErrors(curve: SkillCurve): void {
  const rows = [1, 2].map((missesPerStep) => {
    const errors = LEVEL_NUMBERS.flatMap((skill) =>
      range(PRACTICE_RUN_COUNT).map((index) =>
        getPracticeError(curve, skill, missesPerStep, skill * PRACTICE_RUN_COUNT + index),
      ),
    );
    return {
      missesPerStep,
      withinOneLevel: toPercent(errors.filter((error) => error <= 1).length / errors.length),
    };
  });
  console.table(rows);
}

for (const [name, curve] of Object.entries(SKILL_CURVES)) {
  console.log(`Skill curve: ${name}`);
  printTrendRates(curve);
  printCircuitRates(curve, true, [1.5, 2, 3, 4.5, 6, 7.5, 9, 10]);
  printCircuitRates(curve, false, [1.5, 2, 2.5, 3]);
  printPracticeErrors(curve);
}
