import assert from 'node:assert/strict';

import type { NumericTrial } from '@/challenges/numeric/rules';

import type { Checker } from './checker';
import { blindOptionPicks, checkOptions } from './number-options';

const FORMS = [
  /^\d\+\d$/,
  /^(1?\d|20)[+−]\d$/,
  /^\d\d[+−]\d$/,
  /^(\d|1[0-2])×\d$/,
  /^\d\d[+−]\d\d$/,
  /^\d\d×\d$/,
  /^\d{2,3}[×÷]\d$/,
  /^\d+×\d[+−]\d+$/,
  /^\d+÷\d\+\d+$/,
  /^\d+×\d\+\d+×\d$/,
];

function evaluate(written: string) {
  const multiplied = written.replace(/(\d+)([×÷])(\d+)/g, (_, left, operator, right) => {
    assert(operator === '×' || left % right === 0, `${written} leaves a remainder`);
    return String(operator === '×' ? left * right : left / right);
  });
  return multiplied
    .replaceAll('−', '+-')
    .split('+')
    .reduce((total, term) => total + Number(term), 0);
}

export const numericChecker: Checker<NumericTrial, number> = {
  check(session, { level, judge }) {
    const sums = session.map(({ operands, operators }) =>
      operands.map((operand, at) => operand + (operators[at] ?? '')).join(''),
    );
    assert.equal(new Set(sums).size, 15, 'not 15 different sums');
    session.forEach((trial, index) => {
      assert.match(sums[index], FORMS[level - 1]);
      checkOptions(trial, evaluate(sums[index]), level <= 2 ? 1 : 10, judge);
    });
  },
  blind: blindOptionPicks,
};
