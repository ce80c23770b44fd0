import type { ScreenDriver } from '../driver/screen-driver';
import type { SimulatedPlayer } from './player';

const POLL_INTERVAL_MS = 150;
/** Result ignores taps for a moment, and counts its figures up. */
const RESULT_ANIMATION_MS = 1500;

/** Leaves How to play if it shows, and waits for the end of the countdown. */
export async function startRun(driver: ScreenDriver): Promise<void> {
  await driver.waitForElements(/^(start|pause)$/);
  if (await driver.isVisible('start')) await driver.pressControl('start');
  await driver.waitForElements('pause');
  const [countdown] = await driver.readElements('countdown');
  // Only the last second needs polling.
  if (countdown) await driver.advanceTime((Number(countdown.text) - 1) * 1000);
  await driver.waitUntil(async () => !(await driver.isVisible('countdown')), POLL_INTERVAL_MS);
}

/** Waits until the verdict has shown and has given way to a trial or an explanation, and returns its text. */
export async function waitForVerdict(driver: ScreenDriver): Promise<string> {
  const [{ text }] = await driver.waitForElements('verdict');
  await driver.waitUntil(async () => {
    const testIds = (await driver.readElements(/^(verdict|next)$/)).map(({ testId }) => testId);
    return testIds.includes('next') || !testIds.includes('verdict');
  }, POLL_INTERVAL_MS);
  return text;
}

/** Answers one trial, leaves its explanation if one shows, and returns the verdict's text. */
export async function playTrial(
  driver: ScreenDriver,
  player: Pick<SimulatedPlayer, 'answerTrial'>,
  isCorrect = true,
): Promise<string> {
  await player.answerTrial(driver, isCorrect);
  const verdict = await waitForVerdict(driver);
  if (await driver.isVisible('next')) await driver.pressControl('next');
  return verdict;
}

/** Plays a session up to its Result, with wrong answers in the first `missCount` trials. */
export async function playSession(
  driver: ScreenDriver,
  player: Pick<SimulatedPlayer, 'answerTrial'>,
  missCount = 0,
): Promise<void> {
  await startRun(driver);
  const [counter] = await driver.waitForElements('trial-count');
  const trialCount = Number(counter.text.split('/')[1]);
  for (let index = 0; index < trialCount; index += 1) await playTrial(driver, player, index >= missCount);
  await driver.waitForElements('accuracy');
  await driver.advanceTime(RESULT_ANIMATION_MS);
}
