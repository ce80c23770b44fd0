interface Solved {
  terms: number[];
  answer: number;
}

/** Things that a guesser could look for in the options, and the share of a session's answers that may agree in each. */
const TELLS: { share: number; of(series: Solved): number }[] = [
  { share: 0.6, of: ({ answer }) => answer % 2 },
  { share: 0.6, of: ({ answer, terms }) => (answer + terms[terms.length - 1]) % 2 },
  { share: 0.6, of: ({ answer }) => answer % 3 },
  { share: 0.3, of: ({ answer }) => answer % 5 },
];

/** Whether `series` may join a session. Multiplying favours even and round answers, and betting on them mustn't pass. */
export function keepsBalance(series: Solved, session: Solved[], trials: number): boolean {
  return TELLS.every(
    ({ share, of }) => session.filter((other) => of(other) === of(series)).length < trials * share,
  );
}
