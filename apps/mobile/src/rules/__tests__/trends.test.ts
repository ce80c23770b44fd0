import { played } from '../../../test/played';
import { range, sum } from '../arithmetic';
import { seededRandom } from '../random';
import { compareAlike } from '../trends';

const RUNS = 1000;
const verdicts = (sessions) => compareAlike(sessions).readings.map(({ verdict }) => verdict);

/** Speed has three measures, so it gives chance the most room. `gain` is how much of full improvement happens. */
function speedSessions(seed, count, gain) {
  const random = seededRandom(seed);
  const slips = (trials, percent) => range(trials).filter(() => random.int(0, 999) < 10 * percent).length;
  return range(count).map((index) => {
    const learned = (gain * index) / (count - 1);
    const falseTaps = slips(12, 35 - 25 * learned);
    const dailyForm = sum(range(3).map(() => random.int(-25, 25)));
    return played({
      categoryId: 'speed',
      total: 36,
      correct: 36 - falseTaps - slips(24, 25 - 20 * learned),
      measure: falseTaps,
      avgReactionMs: Math.round(480 - 100 * learned + dailyForm),
    });
  });
}

const shareOfRuns = (holds) => range(RUNS).filter(holds).length / RUNS;

test.each([8, 15, 30])(
  'constant skill over %i sessions is told of a trend in under 10%% of runs',
  (count) => {
    const told = shareOfRuns((seed) =>
      verdicts(speedSessions(seed, count, 0)).some((verdict) => verdict !== 'steady'),
    );
    expect(told).toBeLessThan(0.1);
  },
);

test.each([15, 30])(
  'going from 72%% to 93%% and 100 ms quicker over %i sessions is told in over 90%% of runs',
  (count) => {
    const told = shareOfRuns((seed) => verdicts(speedSessions(seed, count, 1)).includes('improving'));
    expect(told).toBeGreaterThan(0.9);
  },
);

const slowing = (count, facts) =>
  range(count).map((index) => played({ categoryId: 'logic', avgReactionMs: 5000 + 500 * index, ...facts }));

test('seven sessions claim no trend, and eight can', () => {
  expect(verdicts(slowing(7))).toEqual(['tooFew', 'tooFew']);
  expect(verdicts(slowing(8))).toEqual(['steady', 'slipping']);
});

test('sessions at another level or pace are left out', () => {
  const sessions = [...slowing(5), ...slowing(5, { level: 2 }), ...slowing(5, { level: 2, relaxed: true })];
  expect(compareAlike(sessions)).toMatchObject({ level: 2, relaxed: true, sessionCount: 5 });
});

test('one session on a new level does not hide the trend on the last', () => {
  expect(compareAlike([...slowing(9), ...slowing(1, { level: 2 })])).toMatchObject({
    level: 1,
    sessionCount: 9,
  });
});
