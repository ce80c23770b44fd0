import type { ScreenDriver } from '../driver/screen-driver';
import type { SimulatedPlayer } from './player';

/** Under half of the shortest signal, so that none is missed. */
const POLL_INTERVAL_MS = 200;

/** Waits for a signal, and returns its colour. */
export async function waitForSignal(driver: ScreenDriver) {
  const [signal] = await driver.waitForElements(/^signal-/, POLL_INTERVAL_MS);
  return signal.testId.replace('signal-', '');
}

export const speedPlayer: SimulatedPlayer = {
  async answerTrial(driver, isCorrect) {
    const isCyan = (await waitForSignal(driver)) === 'cyan';
    if (isCyan === isCorrect) await driver.tap('touch-area');
  },
  async guessAnswer(driver) {
    await waitForSignal(driver);
    await driver.tap('touch-area');
  },
};
