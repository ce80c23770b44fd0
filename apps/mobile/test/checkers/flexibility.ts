import assert from 'node:assert/strict';

import type { FlexibilityTrial } from '@/challenges/flexibility/rules';

import type { Checker } from './checker';

type Rule = FlexibilityTrial['rule'];
type Guess = Checker<FlexibilityTrial, number>['blind'][string];

const RULES: Rule[] = ['shape', 'count', 'fill'];
const PLACES = [0, 1, 2, 3];
const BLOCK_LENGTHS = [6, 4, 3, 2, 3, 3, 2, 2, 1, 1];
const KEY_FEATURES: Record<Rule, unknown[]> = {
  shape: ['square', 'circle', 'triangle', 'star'],
  count: [1, 2, 3, 4],
  fill: ['striped', 'half', 'empty', 'solid'],
};

const sortBy = (rule: Rule, { card }: FlexibilityTrial) => KEY_FEATURES[rule].indexOf(card[rule]);

const lastRightPlace: Guess = (_, index, session) =>
  index === 0 ? 0 : sortBy(session[index - 1].rule, session[index - 1]);

export const flexibilityChecker: Checker<FlexibilityTrial, number> = {
  check(session, { level, judge }) {
    assert.equal(session.length, 24, 'not 24 cards');
    session.forEach((trial, index) => {
      const places = RULES.map((rule) => sortBy(rule, trial));
      assert(!places.includes(-1), 'a feature that no key card has');
      assert.equal(new Set(places).size, 3, 'two rules point to one key card');
      assert(RULES.slice(0, level < 5 ? 2 : 3).includes(trial.rule), `${trial.rule} comes too early`);
      assert.deepEqual(
        [...PLACES, null].filter((answer) => judge(trial, answer)),
        [sortBy(trial.rule, trial)],
        'not exactly one right answer',
      );
      if (index === 0) return assert.equal(trial.kind, 'first', 'the first rule has no cue');
      const before = session[index - 1];
      const switched = trial.rule !== before.rule;
      assert.equal(switched, index % BLOCK_LENGTHS[level - 1] === 0, 'a switch out of step');
      assert.equal(trial.kind, switched ? 'switch' : 'repeat', 'a cue out of step');
      assert.notDeepEqual(trial.card, before.card, 'one card twice in a row');
    });
  },
  blind: {
    ...Object.fromEntries<Guess>(PLACES.map((place) => [`always place ${place}`, () => place])),
    ...Object.fromEntries<Guess>(RULES.map((rule) => [`${rule} throughout`, (trial) => sortBy(rule, trial)])),
    'the first rule throughout': (trial, _, [first]) => sortBy(first.rule, trial),
    'the previous rule': (trial, index, session) => {
      const beforeSwitch = session.slice(0, index).findLast(({ rule }) => rule !== trial.rule);
      return sortBy((beforeSwitch ?? trial).rule, trial);
    },
    'shape and count in turn': (trial, index) => sortBy(RULES[index % 2], trial),
    'all three rules in turn': (trial, index) => sortBy(RULES[index % 3], trial),
    'each place in turn': (_, index) => index % 4,
    'the last right place': lastRightPlace,
    'the first key card with anything in common': (trial) =>
      Math.min(...RULES.map((rule) => sortBy(rule, trial))),
  },
};
