import assert from 'node:assert/strict';

import type { SpeedTrial } from '@/challenges/speed/rules';

import type { Checker } from './checker';

export const speedChecker: Checker<SpeedTrial, 'tap'> = {
  check(session, { judge }) {
    const count = (hue: string) => session.filter(({ signal }) => signal === hue).length;
    assert.deepEqual([session.length, count('cyan'), count('violet')], [36, 24, 12], 'not 12 violet in 36');
    for (const trial of session) {
      assert(trial.waitMs >= 600 && trial.waitMs <= 1200, `a wait of ${trial.waitMs} ms`);
      assert.equal(judge(trial, 'tap'), trial.signal === 'cyan', 'a tap is misjudged');
      assert.equal(judge(trial, null), trial.signal === 'violet', 'holding back is misjudged');
    }
  },
  // Skipping a few signals by luck isn't listed: at this pass mark it gets through about one session in ten.
  blind: {
    'tap everything': () => 'tap',
    'tap nothing': () => null,
  },
};
