import type { ScreenDriver } from '../driver/screen-driver';

/** Plays one trial from what the screen shows. Both methods are called as the trial starts. */
export interface SimulatedPlayer {
  /** Gives the correct answer, or a wrong one if `isCorrect` is false. The UI is in English. */
  answerTrial(driver: ScreenDriver, isCorrect: boolean): Promise<void>;
  /** Gives some answer, usually a wrong one, in any language. */
  guessAnswer(driver: ScreenDriver): Promise<void>;
}

/** Returns the index of the first value that occurs once, or -1. */
export function findUniqueIndex(values: unknown[]): number {
  return values.findIndex((value) => values.indexOf(value) === values.lastIndexOf(value));
}

/** Taps the option whose text is `answer`, or another option if `isCorrect` is false. */
export async function chooseOption(driver: ScreenDriver, answer: string, isCorrect: boolean): Promise<void> {
  const options = await driver.readElements(/^option-/);
  const option = options.find(({ text }) => (text === answer) === isCorrect);
  if (!option) throw new Error(`Answer "${answer}" is not among: ${options.map(({ text }) => text)}`);
  await driver.tap(option.testId);
}

export function chooseFirstOption(driver: ScreenDriver): Promise<void> {
  return driver.tap('option-0');
}
