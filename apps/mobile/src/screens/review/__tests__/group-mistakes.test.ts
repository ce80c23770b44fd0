import { groupMistakes } from '../group-mistakes';

const attempts = [
  { trial: 'a', answer: 1, correct: false },
  { trial: 'b', answer: 1, correct: true },
  { trial: 'a', answer: 2, correct: false },
  { trial: 'a', answer: 1, correct: false },
];

test('groups misses with the same trial and answer', () => {
  expect(groupMistakes(attempts)).toEqual([
    { trial: 'a', answer: 1, trialNumbers: [1, 4] },
    { trial: 'a', answer: 2, trialNumbers: [3] },
  ]);
});

test("uses the game's own key if it has one", () => {
  expect(groupMistakes(attempts, (trial) => trial)).toEqual([
    { trial: 'a', answer: 1, trialNumbers: [1, 3, 4] },
  ]);
});
