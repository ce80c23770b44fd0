import assert from 'node:assert/strict';

import type { PatternsTrial } from '@/challenges/patterns/rules';

import { readSeries } from '../series-library';
import type { Checker } from './checker';
import { blindOptionPicks, checkOptions } from './number-options';

/** The library's name for the rule that each level brings in. */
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
];

/** The first level whose rule fits, or 0. */
function levelOf([first, second]: number[], rules: string[]) {
  const level = 1 + LEVEL_RULES.findIndex((wanted) => rules.some((rule) => wanted.test(rule)));
  return level === 1 && (second < first || second - first > 7) ? 2 : level;
}

const lowest = (options: number[], score: (option: number) => number) =>
  options.toSorted((a, b) => score(a) - score(b))[0];

export const patternsChecker: Checker<PatternsTrial, number> = {
  check(session, { level, judge }) {
    assert.equal(session.length, 10, 'not 10 series');
    assert.equal(new Set(session.map(({ terms }) => String(terms))).size, 10, 'a series repeats');
    const levels = session.map((trial) => {
      const { terms } = trial;
      assert.match(`${terms},`, /^(\d{1,3},)+$/, `${terms} has a term out of range`);
      const { rules, nextTerms } = readSeries(terms);
      assert.equal(nextTerms.length, 1, `${terms} goes on as ${nextTerms.join(' or ') || 'nothing'}`);
      checkOptions(trial, nextTerms[0], 1, judge);
      const own = levelOf(terms, rules);
      assert(own >= 1 && own <= level, `${terms} belongs to another level`);
      assert.equal(terms.length, [6, 9, 10].includes(own) ? 7 : 6, `${terms} has the wrong length`);
      return own;
    });
    const earlier = levels.filter((own) => own < level).length;
    assert((level < 3 ? [0] : [3, 4]).includes(earlier), `${earlier} series from earlier levels`);
  },
  blind: {
    ...blindOptionPicks,
    'an even option': ({ options }) => lowest(options, (option) => option % 2),
    'an odd option': ({ options }) => lowest(options, (option) => -(option % 2)),
    'odd or even like the last term': ({ options, terms }) =>
      lowest(options, (option) => (option + terms.at(-1)) % 2),
    'odd or even unlike the last term': ({ options, terms }) =>
      lowest(options, (option) => (option + terms.at(-1) + 1) % 2),
    'a multiple of three': ({ options }) => lowest(options, (option) => option % 3),
    'the multiple of four': ({ options }) => lowest(options, (option) => option % 4),
    'the roundest option': ({ options }) => lowest(options, (option) => option % 5),
    'nearest the last term': ({ options, terms }) =>
      lowest(options, (option) => Math.abs(option - terms.at(-1))),
    'the place of the last answer': ({ options }, index, session) =>
      options[index && session[index - 1].options.indexOf(session[index - 1].answer)],
  },
};
