import assert from 'node:assert/strict';

import type { SpeedTrial } from '@/challenges/speed/rules';
import { range } from '@/rules/arithmetic';

import type { Checker, Strategy } from './checker';

type SpeedStrategy = Strategy<SpeedTrial, 'tap'>;

const SKIP_TWO_STRATEGY = 'skip the first two';
const COUNTING_STRATEGY = 'tap unless most of the remaining signals are violet';

const countViolet = (trials: SpeedTrial[]) => trials.filter(({ signal }) => signal === 'violet').length;

const tapUnless =
  (shouldSkip: (...args: Parameters<SpeedStrategy>) => boolean): SpeedStrategy =>
  (...args) =>
    shouldSkip(...args) ? null : 'tap';

// Shortcuts that depend on timing are played on the runner, in src/challenges/speed/__tests__.
export const speedChecker: Checker<SpeedTrial, 'tap'> = {
  check(session, { level, judge }) {
    assert.deepEqual([countViolet(session), session.length], [12, 36], 'Expected 12 violet signals in 36');
    const positionCount = new Set(session.map(({ offset }) => `${offset.x} ${offset.y}`)).size;
    const sizeCount = new Set(session.map(({ scale }) => scale)).size;
    assert(
      level < 4 ? positionCount === 1 : positionCount > 30,
      `Unexpected position count: ${positionCount}`,
    );
    assert(level < 7 ? sizeCount === 1 : sizeCount > 10, `Unexpected size count: ${sizeCount}`);
    for (const trial of session) {
      const { signal, waitMs, offset, scale } = trial;
      assert(waitMs >= 300 && waitMs <= 520, `waitMs is out of range: ${waitMs}`);
      assert(
        Math.abs(offset.x) <= 1 && Math.abs(offset.y) <= 1,
        `offset is out of range: ${offset.x}, ${offset.y}`,
      );
      assert(scale >= 0.2 && scale <= 1, `scale is out of range: ${scale}`);
      assert.equal(judge(trial, 'tap'), signal === 'cyan', `A tap on ${signal} is misjudged`);
      assert.equal(judge(trial, null), signal === 'violet', `A timeout on ${signal} is misjudged`);
    }
  },
  blind: {
    'tap every signal': () => 'tap',
    'tap no signal': () => null,
  },
  shortcuts: {
    'skip a third at random': tapUnless((_trial, _index, _session, { random }) => random.int(1, 3) === 1),
    'skip every third': tapUnless((_, index) => index % 3 === 0),
    'skip after a long wait': tapUnless(({ waitMs }) => waitMs > 450),
    'skip the signals on the left': tapUnless(({ offset }) => offset.x < -0.1),
    'skip the small signals': tapUnless(({ scale }) => scale < 0.82),
    'expect the previous signal again': tapUnless(
      (_, index, session) => session[index - 1]?.signal === 'violet',
    ),
    [SKIP_TWO_STRATEGY]: tapUnless((_, index) => index < 2),
    [COUNTING_STRATEGY]: tapUnless(
      (_, index, session) => 12 - countViolet(session.slice(0, index)) > (36 - index) / 2,
    ),
  },
  // A pass needs only two more than the 24 of tapping every signal. The best play that never looks at the
  // current signal therefore passes C(36, 10) / C(36, 12) = 20.3% of sessions, give or take sampling error.
  exceptions: [SKIP_TWO_STRATEGY, COUNTING_STRATEGY].map((name) => ({
    name,
    levels: range(101),
    limit: 0.23,
  })),
};
