import { translatorFor } from '@/i18n/translator';
import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { attention } from '..';
import { attentionChecker } from '../../../../test/checkers/attention';

const { t } = translatorFor('en');
const trial = { side: 4, shape: 'arrow', angle: 10, oddCell: 6, turn: 45 };
const firstLevel = (seed) =>
  attention.generateTrials(attention.levels[0], { random: seededRandom(seed), language: 'en' });

it('explains where the turned shape was, and how far it was turned', () => {
  expect(attention.explain(trial, 12, t)).toEqual({
    given: 'Row 4, column 1',
    right: 'Row 2, column 3',
    why: ['This shape is turned 45° clockwise from the others.'],
  });
  expect(attention.explain({ ...trial, turn: -45 }, null, t)).toMatchObject({
    given: null,
    why: ['This shape is turned 45° anticlockwise from the others.'],
  });
});

it('says what each level holds', () => {
  const summaries = attention.levels.map((level) => attention.summarize(level, t));
  expect(summaries[9]).toBe('36 shapes, one turned 15°');
  expect(new Set(summaries).size).toBe(10);
});

describe('over many sessions', () => {
  const trials = range(600).flatMap(firstLevel);

  it.each([
    ['place', 9, ({ oddCell }) => oddCell],
    ['way of turning', 2, ({ turn }) => Number(turn > 0)],
    ['quarter of the circle', 4, ({ angle }) => Math.floor(angle / 90)],
  ])('case 6: the answer falls evenly on each %s', (_, kinds, kindOf) => {
    for (const kind of range(kinds)) {
      const share = trials.filter((dealt) => kindOf(dealt) === kind).length / trials.length;
      expect(Math.abs(share * kinds - 1)).toBeLessThan(0.1);
    }
  });
});

describe('the checker', () => {
  const session = firstLevel(1);
  const checkWith = (change) => () =>
    attentionChecker.check(session.with(0, { ...session[0], ...change }), {
      level: 1,
      judge: attention.judge,
    });

  it('accepts a sound session', () => expect(checkWith({})).not.toThrow());

  it.each([
    ['a square may look the same when turned', { shape: 'square' }],
    ['a turn of 0°', { turn: 0 }],
    ['the turned shape is not the one right answer', { oddCell: 9 }],
    ['a board comes twice', session[5]],
  ])('reports "%s"', (fault, change) => expect(checkWith(change)).toThrow(fault));
});
