import type { Random } from '@/rules/random';

import type { OptionOffsets } from '../number-options';
import type { Expression, Operator } from './expressions';

/** For single-digit facts, which have no shortcut. */
export const ADJACENT_OFFSETS: OptionOffsets = [1, 2];
/** Where an estimate finds the tens: one wrong option shares the answer's last digit, and one its rough size. */
export const ONES_AND_TENS_OFFSETS: OptionOffsets = [1, 10];
/** Where an estimate is off by more than ten: all options share the last digit. */
const TENS_OFFSETS: OptionOffsets = [10, 20];
/** Most products are even, so all options share the answer's parity. */
const TABLE_OFFSETS: OptionOffsets = [2, 10];

const PLUS_OR_MINUS: Operator[] = ['+', '−'];

function createDivisionOperands(quotient: number, divisor: number): number[] {
  return [quotient * divisor, divisor];
}

/** Each draws one kind of sum, with the offsets of its options. */
export const SUM_GENERATORS = {
  digits: ({ int }) => ({ operands: [int(2, 9), int(2, 9)], operators: ['+'], offsets: ADJACENT_OFFSETS }),
  threeDigits: ({ int }) => ({
    operands: [int(1, 6), int(1, 6), int(1, 6)],
    operators: ['+', '+'],
    offsets: ADJACENT_OFFSETS,
  }),
  small: ({ int, pick }) => ({
    operands: [int(11, 19), int(2, 9)],
    operators: [pick(PLUS_OR_MINUS)],
    offsets: ADJACENT_OFFSETS,
  }),
  twoDigitPlusSmall: ({ int, pick }) => ({
    operands: [int(25, 99), int(3, 14)],
    operators: [pick(PLUS_OR_MINUS)],
    offsets: ONES_AND_TENS_OFFSETS,
  }),
  tables: ({ int }) => ({ operands: [int(2, 9), int(2, 9)], operators: ['×'], offsets: TABLE_OFFSETS }),
  twoDigitPlusTwoDigit: ({ int, pick }) => ({
    operands: [int(23, 99), int(13, 69)],
    operators: [pick(PLUS_OR_MINUS)],
    offsets: ONES_AND_TENS_OFFSETS,
  }),
  twoDigitTimesDigit: ({ int }) => ({
    operands: [int(13, 39), int(3, 7)],
    operators: ['×'],
    offsets: TENS_OFFSETS,
  }),
  largeProductOrQuotient: ({ int, pick }) =>
    pick([true, false])
      ? { operands: [int(41, 89), int(4, 9)], operators: ['×'], offsets: TENS_OFFSETS }
      : {
          operands: createDivisionOperands(int(31, 89), int(3, 9)),
          operators: ['÷'],
          offsets: ONES_AND_TENS_OFFSETS,
        },
  productAndTerm: ({ int, pick }) => ({
    operands: [int(8, 19), int(4, 9), int(11, 49)],
    operators: ['×', pick(PLUS_OR_MINUS)],
    offsets: TENS_OFFSETS,
  }),
  quotientAndTerm: ({ int }) => ({
    operands: [...createDivisionOperands(int(12, 39), int(3, 9)), int(21, 79)],
    operators: ['÷', '+'],
    offsets: ONES_AND_TENS_OFFSETS,
  }),
  twoProducts: ({ int }) => ({
    operands: [int(12, 17), int(3, 9), int(6, 16), int(4, 9)],
    operators: ['×', '+', '×'],
    offsets: TENS_OFFSETS,
  }),
  twoLargeProducts: ({ int, pick }) => ({
    operands: [int(23, 59), int(4, 9), int(13, 29), int(4, 9)],
    operators: ['×', pick(PLUS_OR_MINUS), '×'],
    offsets: TENS_OFFSETS,
  }),
  twoDigitTimesTwoDigit: ({ int }) => ({
    operands: [int(23, 79), int(13, 39)],
    operators: ['×'],
    offsets: TENS_OFFSETS,
  }),
  threeDigitTimesTwoDigit: ({ int }) => ({
    operands: [int(113, 249), int(13, 39)],
    operators: ['×'],
    offsets: TENS_OFFSETS,
  }),
} satisfies Record<string, (random: Random) => Expression & { offsets: OptionOffsets }>;

export type SumKind = keyof typeof SUM_GENERATORS;
