import assert from 'node:assert/strict';

import type { FlexibilityTrial } from '@/challenges/flexibility/rules';

import type { Checker, Strategy } from './checker';

type Rule = FlexibilityTrial['rule'];
type SortingStrategy = Strategy<FlexibilityTrial, number>;

const RULES: Rule[] = ['shape', 'count', 'fill'];
const PILE_INDEXES = [0, 1, 2, 3];
/** Levels 1 to 7. Higher levels switch on every card. */
const BLOCK_LENGTHS = [6, 4, 3, 2, 2, 2, 2];
const PILE_FEATURES: Record<Rule, unknown[]> = {
  shape: ['square', 'circle', 'triangle', 'star'],
  count: [1, 2, 3, 4],
  fill: ['striped', 'half', 'empty', 'solid'],
};
const LATE_SWITCH_STRATEGY = 'follow each switch one card late';

const sortCard = (rule: Rule, { card }: FlexibilityTrial) => PILE_FEATURES[rule].indexOf(card[rule]);

const listRules = (level: number) => RULES.slice(0, level < 5 ? 2 : 3);

export const flexibilityChecker: Checker<FlexibilityTrial, number> = {
  check(session, { level, judge }) {
    assert.equal(session.length, 24, 'Expected 24 cards');
    session.forEach((trial, index) => {
      const pileIndexes = RULES.map((rule) => sortCard(rule, trial));
      assert(!pileIndexes.includes(-1), `Card ${index} has a feature that no pile has`);
      assert.equal(new Set(pileIndexes).size, 3, `Card ${index} matches one pile by two rules`);
      assert(
        listRules(level).includes(trial.rule),
        `Card ${index} has the rule of a later level: ${trial.rule}`,
      );
      const acceptedAnswers = [...PILE_INDEXES, null].filter((answer) => judge(trial, answer));
      assert.equal(acceptedAnswers.join(), String(sortCard(trial.rule, trial)), `Card ${index} is misjudged`);

      const previous = session[index - 1];
      assert.equal(trial.previousRule, previous?.rule ?? null, `Card ${index} has the wrong previousRule`);
      const startsBlock = index % (BLOCK_LENGTHS[level - 1] ?? 1) === 0;
      assert.equal(trial.rule !== previous?.rule, startsBlock, `Card ${index} breaks the switch interval`);
      assert(
        RULES.some((rule) => trial.card[rule] !== previous?.card[rule]),
        `Card ${index} repeats the previous card`,
      );
    });
  },
  blind: {
    ...Object.fromEntries<SortingStrategy>(
      PILE_INDEXES.map((index) => [`always pile ${index}`, () => index]),
    ),
    ...Object.fromEntries<SortingStrategy>(
      RULES.map((rule) => [`${rule} throughout`, (trial) => sortCard(rule, trial)]),
    ),
    'the first rule throughout': (trial, _, [first]) => sortCard(first.rule, trial),
    'the rule before the last switch': (trial, index, session) => {
      const beforeSwitch = session.slice(0, index).findLast(({ rule }) => rule !== trial.rule);
      return sortCard((beforeSwitch ?? trial).rule, trial);
    },
    'shape and count in turn': (trial, index) => sortCard(RULES[index % 2], trial),
    'all three rules in turn': (trial, index) => sortCard(RULES[index % 3], trial),
    'each pile in turn': (_, index) => index % 4,
    'the last correct pile': (_, index, session) =>
      index === 0 ? 0 : sortCard(session[index - 1].rule, session[index - 1]),
    'the first pile with anything in common': (trial) =>
      Math.min(...RULES.map((rule) => sortCard(rule, trial))),
  },
  shortcuts: {
    [LATE_SWITCH_STRATEGY]: (trial) => sortCard(trial.previousRule ?? trial.rule, trial),
    'guess between shape and count': (trial, _index, _session, { random }) =>
      sortCard(random.pick(listRules(1)), trial),
    'guess between the right rule and another': (trial, _index, _session, { level, random }) => {
      const otherRule = random.pick(listRules(level).filter((rule) => rule !== trial.rule));
      return sortCard(random.pick([trial.rule, otherRule]), trial);
    },
  },
  exceptions: [{ name: LATE_SWITCH_STRATEGY, levels: [1, 2, 3], limit: 1 }],
};
