import assert from 'node:assert/strict';

type WithOptions = { options: number[] };

const ranked = ({ options }: WithOptions) => [...options].sort((a, b) => a - b);

/** Four evenly spaced whole numbers, none negative, of which only `expected` is judged right. */
export function checkOptions(trial: WithOptions, expected: number, step: number, judge) {
  const [lowest] = ranked(trial);
  assert(Number.isInteger(lowest) && lowest >= 0, `option ${lowest}`);
  assert.equal(String(ranked(trial)), String([0, 1, 2, 3].map((rank) => lowest + rank * step)));
  assert.equal(String(trial.options.filter((option) => judge(trial, option))), String(expected));
  assert(!judge(trial, null), 'no answer is judged right');
}

export const blindOptionPicks = Object.fromEntries(
  [0, 1, 2, 3].flatMap((index) => [
    [`place ${index + 1}`, (trial: WithOptions) => trial.options[index]],
    [`rank ${index + 1}`, (trial: WithOptions) => ranked(trial)[index]],
  ]),
);
