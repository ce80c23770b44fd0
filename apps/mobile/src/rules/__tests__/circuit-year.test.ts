import { played } from '../../../test/played';
import { range } from '../arithmetic';
import { CATEGORY_IDS } from '../categories';
import { getCircuit, isStepPlayed, recordCircuitSession } from '../circuit';
import { daysUpTo } from '../dates';
import { accessTo, highestPlayable, levelKey } from '../levels';
import { seededRandom } from '../random';
import { applySessions, NO_RECORDS } from '../records';

/** A player of uneven skill plays each day's steps in random order and, on even seeds, one more Logic level. */
function simulateYear(isPremium, seed) {
  const random = seededRandom(seed);
  const maxCorrectCounts = Object.fromEntries(CATEGORY_IDS.map((id) => [id, random.int(5, 10)]));
  // An earlier session skips a new player's first plan, whose last step starts locked.
  let records = applySessions(NO_RECORDS, [played({ date: '2025-12-31' })]);
  return daysUpTo('2026-12-31', 365).map((date) => {
    const { levels, ratings } = records;
    const plan = getCircuit(null, { date, levels, ratings, isPremium });
    const logicLevel = random.int(1, highestPlayable(levels, isPremium, 'logic'));
    const extraLevels = seed % 2 === 0 ? [{ categoryId: 'logic', level: logicLevel }] : [];
    let circuit = plan;
    for (const { categoryId, level } of random.shuffle([...plan.steps, ...extraLevels])) {
      const session = played({
        categoryId,
        level,
        date,
        correct: random.int(3, maxCorrectCounts[categoryId]),
      });
      records = applySessions(records, [session]);
      circuit = recordCircuitSession(circuit, session, records.levels);
    }
    return { initialLevels: levels, extraLevels, plannedSteps: plan.steps, finalSteps: circuit.steps };
  });
}

describe.each([
  { isPremium: false, gameCount: 2 },
  { isPremium: true, gameCount: 8 },
])('a year of circuits (premium: $isPremium)', ({ isPremium, gameCount }) => {
  describe.each([1, 2, 3, 4, 5, 6])('with seed %i', (seed) => {
    const days = simulateYear(isPremium, seed);

    test('plans only levels that are open', () => {
      const accessStates = days.flatMap(({ initialLevels, plannedSteps }) =>
        plannedSteps.map((step) => accessTo(initialLevels, isPremium, step)),
      );
      expect(new Set(accessStates)).toEqual(new Set(['open']));
    });

    test("keeps each day's levels while they are played", () => {
      expect(days.flatMap(({ finalSteps }) => finalSteps.map(levelKey))).toEqual(
        days.flatMap(({ plannedSteps }) => plannedSteps.map(levelKey)),
      );
    });

    test('counts every step, in whatever order it is played', () => {
      expect(days.flatMap(({ finalSteps }) => finalSteps).filter((step) => !isStepPlayed(step))).toEqual([]);
    });

    // Failures outside the circuit can put Logic's only open level on cooldown, so those sessions count too.
    test('has every owned game played in any seven days', () => {
      const gameCounts = range(days.length - 6).map((index) => {
        const steps = days
          .slice(index, index + 7)
          .flatMap(({ plannedSteps, extraLevels }) => [...plannedSteps, ...extraLevels]);
        return new Set(steps.map(({ categoryId }) => categoryId)).size;
      });
      expect(new Set(gameCounts)).toEqual(new Set([gameCount]));
    });
  });
});
