import assert from 'node:assert/strict';

import type { PatternsTrial } from '@/challenges/patterns/rules';

import { readSeries } from '../series-library';
import type { Checker } from './checker';
import {
  BLIND_OPTION_STRATEGIES,
  checkOptions,
  minimizeCost,
  pickMatching,
  pickNearest,
} from './number-options';

/** The library's name for the rule that each level introduces. Endless cycles through the last three. */
const LEVEL_RULES = [
  /^linear$/,
  /^linear$/,
  /^geometric$/,
  /^add then add$/,
  /^quadratic$/,
  /^linear with linear$/,
  /^sum of two$/,
  /^double and add$/,
  /^multiply then add$/,
  /^(linear|geometric) with (linear|geometric)$/,
  /^three steps in turn$/,
  /^sum of three$/,
  /^cubic$/,
];

/** Returns the first level whose rule is in `rules`, or 0. */
function findRuleLevel([first, second]: number[], rules: string[]) {
  const level = 1 + LEVEL_RULES.findIndex((expected) => rules.some((rule) => expected.test(rule)));
  return level === 1 && (second < first || second - first > 9) ? 2 : level;
}

const repeatLastGap = ({ terms }: PatternsTrial) => 2 * terms.at(-1) - terms.at(-2);

/** Picks the first option past the term `distance` from the end, in the direction of that term's last change. */
function pickFirstBeyond(distance: number) {
  return minimizeCost<PatternsTrial>((option, { terms }) => {
    const advance = (option - terms.at(-distance)) * Math.sign(terms.at(-distance) - terms.at(-2 * distance));
    return advance > 0 ? advance : Infinity;
  });
}

export const patternsChecker: Checker<PatternsTrial, number> = {
  check(session, { level, judge }) {
    assert.equal(session.length, 10, 'expected 10 series');
    assert.equal(new Set(session.map(({ terms }) => String(terms))).size, 10, 'a series repeats');
    const expectedLevel = level > 10 ? 11 + ((level - 11) % 3) : level;
    const ruleLevels = session.map((trial) => {
      const { terms } = trial;
      assert.match(`${terms},`, /^(\d{1,3},)+$/, `${terms} has a term out of range`);
      const { rules, nextTerms } = readSeries(terms);
      assert.equal(nextTerms.length, 1, `${terms} continues with ${nextTerms.join(' or ') || 'nothing'}`);
      checkOptions(trial, nextTerms[0], judge);
      const ruleLevel = findRuleLevel(terms, rules);
      assert(ruleLevel >= 1 && ruleLevel <= expectedLevel, `${terms} belongs to another level`);
      assert.equal(terms.length, ruleLevel === 6 || ruleLevel >= 9 ? 7 : 6, `${terms} has the wrong length`);
      return ruleLevel;
    });
    const earlierCount = ruleLevels.filter((ruleLevel) => ruleLevel < expectedLevel).length;
    assert.equal(earlierCount, level < 3 ? 0 : 3, `${earlierCount} series from earlier levels`);
  },
  blind: {
    ...BLIND_OPTION_STRATEGIES,
    'the roundest option': minimizeCost((option) => option % 5),
    "the last term's parity": pickMatching((option, { terms }) => (option + terms.at(-1)) % 2 === 0),
    "the opposite of the last term's parity": pickMatching(
      (option, { terms }) => (option + terms.at(-1)) % 2 === 1,
    ),
    'nearest the last term': pickNearest(({ terms }) => terms.at(-1)),
  },
  shortcuts: {
    'the last digit of the term four back, else its parity': minimizeCost((option, { terms }) =>
      [10, 2, 1].findIndex((modulus) => (option - terms.at(-4)) % modulus === 0),
    ),
    'a multiple of 4 from the term four back': pickMatching(
      (option, { terms }) => (option - terms.at(-4)) % 4 === 0,
    ),
    'continue only the parity': pickMatching((option, { answer }) => option % 2 === answer % 2),
    'an option that is not a term': pickMatching((option, { terms }) => !terms.includes(option)),
    'repeat the last gap': pickNearest(repeatLastGap),
    'repeat the last gap in the last digit only': pickMatching(
      (option, trial) => (option - repeatLastGap(trial)) % 10 === 0,
    ),
    'double the last term': pickNearest(({ terms }) => 2 * terms.at(-1)),
    'add half of the last term': pickNearest(({ terms }) => 1.5 * terms.at(-1)),
    'the first option beyond the last term': pickFirstBeyond(1),
    'the first option beyond the term two back': pickFirstBeyond(2),
  },
  getPuzzleKey: ({ terms }) => String(terms),
  // On these levels the strategy is the rule to be found, not a shortcut.
  exceptions: [
    { name: 'repeat the last gap', levels: [1, 2], limit: 1 },
    { name: 'repeat the last gap in the last digit only', levels: [1], limit: 1 },
    { name: 'double the last term', levels: [3], limit: 1 },
  ],
};
