import { played } from '../../../test/played';
import { range } from '../arithmetic';
import { CATEGORY_IDS, freeMaxLevel } from '../categories';
import { getCircuit, recordCircuitSession, swapCircuitStep } from '../circuit';
import { daysUpTo } from '../dates';
import { accessTo, levelKey } from '../levels';
import { applySessions, NO_RECORDS } from '../records';

function createContext(sessions, overrides = {}) {
  const { levels, ratings } = applySessions(NO_RECORDS, sessions);
  return { date: '2026-06-11', levels, ratings, isPremium: false, ...overrides };
}

function passLevels(categoryIds, maxLevel, correct = 10) {
  return categoryIds.flatMap((categoryId) =>
    range(maxLevel).map((index) => played({ categoryId, level: index + 1, correct })),
  );
}

function playStep(circuit, stepIndex, correct, context) {
  const { categoryId, level } = circuit.steps[stepIndex];
  const session = played({ categoryId, level, correct });
  const { levels } = applySessions({ ...NO_RECORDS, levels: context.levels }, [session]);
  return recordCircuitSession(circuit, session, levels);
}

const listKeys = ({ steps }) => steps.map(levelKey);
const isPremiumGame = ({ categoryId }) => freeMaxLevel(categoryId) === 0;

const FREE_CONTEXT = createContext(passLevels(['memory', 'logic'], 3));
const LEVEL_5_CONTEXT = createContext(
  [
    ...passLevels(CATEGORY_IDS, 5, 8),
    ...range(160).map((index) => played({ categoryId: CATEGORY_IDS[index % 8], level: 5 })),
  ],
  { isPremium: true },
);

describe('the plan', () => {
  test('has a warm-up, a best and a stretch in three games, rising to the rating', () => {
    const { steps } = getCircuit(null, LEVEL_5_CONTEXT);
    expect(steps).toMatchObject([
      { role: 'warmUp', level: 3 },
      { role: 'best', level: 4, previousBest: 80 },
      { role: 'stretch', level: 5 },
    ]);
    expect(new Set(steps.map(({ categoryId }) => categoryId)).size).toBe(3);
  });

  test('of a new free player ends on the level that the warm-up unlocks', () => {
    expect(listKeys(getCircuit(null, createContext([])))).toEqual(['memory:1', 'logic:1', 'memory:2']);
  });

  test('of a new free player ends on a retry if the warm-up is failed', () => {
    const context = createContext([]);
    expect(listKeys(playStep(getCircuit(null, context), 0, 3, context))[2]).toBe('memory:1');
  });

  test('of a free player who passed all six levels covers them in two days', () => {
    const keys = daysUpTo('2026-06-12', 2).flatMap((date) =>
      listKeys(getCircuit(null, { ...FREE_CONTEXT, date })),
    );
    expect(new Set(keys).size).toBe(6);
  });

  test('omits a level for three days after two consecutive failures', () => {
    const failures = range(2).map(() => played({ level: 3, correct: 6, date: '2026-06-10' }));
    const context = createContext([...passLevels(['memory', 'logic'], 2), ...failures]);
    const plannedDates = daysUpTo('2026-06-15', 5).filter((date) =>
      listKeys(getCircuit(null, { ...context, date })).includes('memory:3'),
    );
    expect(plannedDates).toEqual(['2026-06-14']);
  });

  test('is kept all day, however the records change', () => {
    const stored = getCircuit(null, createContext([]));
    expect(getCircuit(stored, FREE_CONTEXT)).toBe(stored);
  });

  test('is replaced on the next day', () => {
    const stored = playStep(getCircuit(null, FREE_CONTEXT), 0, 10, FREE_CONTEXT);
    const { steps } = getCircuit(stored, { ...FREE_CONTEXT, date: '2026-06-12' });
    expect(steps.map(({ accuracy }) => accuracy)).toEqual([null, null, null]);
  });
});

describe('a change of entitlement', () => {
  test('to premium keeps the played steps and puts premium games in the others', () => {
    const stored = playStep(getCircuit(null, FREE_CONTEXT), 0, 10, FREE_CONTEXT);
    const [first, ...others] = getCircuit(stored, { ...FREE_CONTEXT, isPremium: true }).steps;
    expect(first).toBe(stored.steps[0]);
    expect(others.map(isPremiumGame)).toEqual([true, true]);
  });

  test.each(daysUpTo('2026-06-08', 8))('to premium on an empty install gives premium games on %s', (date) => {
    const { steps } = getCircuit(null, createContext([], { isPremium: true, date }));
    expect(steps.filter(isPremiumGame).length).toBeGreaterThanOrEqual(2);
  });

  test('by a refund leaves only playable steps', () => {
    const context = { ...LEVEL_5_CONTEXT, isPremium: false };
    const { steps } = getCircuit(getCircuit(null, LEVEL_5_CONTEXT), context);
    expect(steps.map((step) => accessTo(context.levels, false, step))).toEqual(['open', 'open', 'open']);
  });
});

describe('results', () => {
  const circuit = getCircuit(null, LEVEL_5_CONTEXT);

  test('keep the better score when a step is replayed worse', () => {
    const replayed = playStep(playStep(circuit, 1, 9, LEVEL_5_CONTEXT), 1, 4, LEVEL_5_CONTEXT);
    expect(replayed.steps.map(({ accuracy }) => accuracy)).toEqual([null, 90, null]);
  });

  test('ignore a session on another level', () => {
    expect(recordCircuitSession(circuit, played({ level: 1 }), LEVEL_5_CONTEXT.levels)).toEqual(circuit);
  });
});

describe('a swap', () => {
  const circuit = getCircuit(null, LEVEL_5_CONTEXT);
  const swapped = swapCircuitStep(circuit, 2, LEVEL_5_CONTEXT);

  test('replaces one step with a fourth game in the same role', () => {
    expect(swapped.steps).toMatchObject([circuit.steps[0], circuit.steps[1], { role: 'stretch', level: 5 }]);
    expect(circuit.steps.map(({ categoryId }) => categoryId)).not.toContain(swapped.steps[2].categoryId);
  });

  test('is allowed once a day', () => {
    expect(swapCircuitStep(swapped, 0, LEVEL_5_CONTEXT)).toBeNull();
  });

  test('is refused for a played step', () => {
    expect(swapCircuitStep(playStep(circuit, 0, 2, LEVEL_5_CONTEXT), 0, LEVEL_5_CONTEXT)).toBeNull();
  });

  test('is refused for the step that unlocks a later one', () => {
    const firstCircuit = getCircuit(null, createContext([]));
    const context = createContext(passLevels(['logic'], 1));
    expect(swapCircuitStep(playStep(firstCircuit, 1, 10, context), 0, context)).toBeNull();
  });

  test('is refused when no other level is open', () => {
    const context = createContext([]);
    expect(swapCircuitStep(getCircuit(null, context), 0, context)).toBeNull();
  });
});
