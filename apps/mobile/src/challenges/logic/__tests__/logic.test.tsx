import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { translatorFor } from '@/i18n/translator';
import { range } from '@/rules/arithmetic';
import { seededRandom } from '@/rules/random';

import { logic } from '..';
import { logicChecker } from '../../../../test/checkers/logic';
import { writeClue } from '../wording';

const { t } = translatorFor('en');
const deal = (level, seed = 1) =>
  logic.generateTrials(logic.levels[level - 1], { random: seededRandom(seed), language: 'en' });
const check = (session, level) => logicChecker.check(session, { level, language: 'en', judge: logic.judge });

const chain = (first, second, third) => ({
  clues: [
    { kind: 'before', items: [first, second] },
    { kind: 'after', items: [third, second] },
  ],
  tray: [second, third, first],
  order: [first, second, third],
});
const puzzle = chain('sun', 'cat', 'fish');

describe('dealing', () => {
  test('case 3: each relative clue says "directly" or "somewhere", and exactly one order fits', () => {
    for (const index of range(10)) {
      const session = deal(index + 1);
      check(session, index + 1);
      for (const clue of session.flatMap(({ clues }) => clues)) {
        expect(writeClue(t, clue)).toMatch(clue.items.length > 1 ? /directly|somewhere/ : /in place [1-6]\./);
        expect(writeClue(t, clue)).not.toMatch(/left|right|undefined|\{/);
      }
    }
  });

  test('a deal that runs out of allowed puzzles starts again', () => {
    expect(() => check(deal(1, 246), 1)).not.toThrow();
  });

  test('the tray is as likely to be in any one order as in another', () => {
    const counts = {};
    for (const { tray, order } of range(180).flatMap((seed) => deal(1, seed))) {
      const arrangement = String(tray.map((item) => order.indexOf(item)));
      counts[arrangement] = (counts[arrangement] ?? 0) + 1;
    }
    expect(Object.values(counts).map((count) => Math.abs(count - 300) < 55)).toEqual(Array(6).fill(true));
  });

  test('every level is untimed and has a summary of its own', () => {
    const summaries = logic.levels.map((level) => logic.summarize(level, t));
    expect(summaries[0]).toBe('3 items · fixed places');
    expect(new Set(summaries).size).toBe(10);
    expect(logic.levels.map((level) => level.timeLimitMs)).toEqual(Array(10).fill(null));
  });
});

describe('the explanation', () => {
  test('names the clue that the order breaks', () => {
    expect(logic.explain(puzzle, ['sun', 'fish', 'cat'], t)).toEqual({
      given: 'Sun, Fish, Cat',
      right: 'Sun, Cat, Fish',
      why: ['Your order breaks this clue: “Fish is somewhere after Cat.”'],
    });
  });

  test('finds no fault with the right order', () => {
    expect(logic.explain(puzzle, puzzle.order, t).why).toEqual([
      'This is the only order that fits every clue.',
    ]);
  });
});

describe('the checker rejects', () => {
  const withClues = (...clues) => [{ ...puzzle, clues }];
  const pin = (item, place) => ({ kind: 'at', items: [item], place });

  test.each([
    ['3 orders fit', withClues(puzzle.clues[0])],
    ['0 orders fit', withClues(...puzzle.clues, pin('sun', 2))],
    ['a clue is redundant', withClues(...puzzle.clues, pin('sun', 0))],
    ['two items are pinned', withClues(pin('sun', 0), pin('cat', 1))],
    ['a clue of another level', withClues(pin('sun', 0), { kind: 'nextTo', items: ['sun', 'cat'] })],
    ['the order that fits is judged wrong', [{ ...puzzle, order: puzzle.tray }]],
    ['a puzzle repeats', [puzzle, puzzle]],
    [
      'one order of first mention',
      ['cat', 'fish', 'leaf', 'boat', 'moon'].map((item) => chain('sun', 'star', item)),
    ],
  ])('%s', (message, spoiled) => {
    expect(() => check([...spoiled, ...deal(1).slice(spoiled.length)], 1)).toThrow(message);
  });
});

describe('the stage', () => {
  function show(translator = translatorFor('en')) {
    const onAnswer = jest.fn();
    render(
      <I18nextProvider i18n={translator}>
        <logic.Stage trial={puzzle} moment={{ phase: 'answer' }} onAnswer={onAnswer} onCue={jest.fn()} />
      </I18nextProvider>,
    );
    return onAnswer;
  }
  const tap = (...names) => names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));

  test('case 7: a double tap places one item, and the last item gives one answer', () => {
    const onAnswer = show();
    tap('Sun', 'Sun', 'Cat');
    expect(onAnswer).not.toHaveBeenCalled();
    tap('Fish', 'Fish');
    expect(onAnswer.mock.calls).toEqual([[['sun', 'cat', 'fish']]]);
  });

  test('Undo takes back the last item only', () => {
    const onAnswer = show();
    tap('Fish', 'Sun', 'Undo', 'Cat', 'Sun');
    expect(onAnswer.mock.calls).toEqual([[['fish', 'cat', 'sun']]]);
  });
});
