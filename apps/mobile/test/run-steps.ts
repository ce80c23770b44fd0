import { launchApp } from './driver/app-driver';
import { PLAYERS } from './players';
import { startRun } from './players/session';

/** Opens the run at `route` as a premium player, and waits for its first trial. */
export async function launchRun(route, options) {
  const app = await launchApp({
    route: `${route}${route.includes('?') ? '&' : '?'}from=lesson`,
    premium: true,
    ...options,
  });
  await app.advanceTime(3000);
  return app;
}

export async function startFirstLevel(categoryId: string, options = {}) {
  const app = await launchApp({ route: `/play/${categoryId}/1?from=lesson`, premium: true, ...options });
  await startRun(app);
  return app;
}

/** Plays Numerical reasoning trials. In `pattern`, "+" is a correct answer and "x" a miss. */
export async function playSums(app, pattern) {
  for (const symbol of pattern) {
    await PLAYERS.numeric.answerTrial(app, symbol === '+');
    await app.advanceTime(1200);
    if (await app.isVisible('next')) await app.pressControl('next');
  }
}

export async function readText(app, testId) {
  return (await app.readElements(testId)).map(({ text }) => text).join();
}
