import { launchApp } from './driver/app-driver';
import { PLAYERS } from './players';

/** Opens the run at `route` as a premium player, on its countdown. */
export function openRun(route, options) {
  return launchApp({
    route: `${route}${route.includes('?') ? '&' : '?'}from=lesson`,
    premium: true,
    ...options,
  });
}

/** Opens the run at `route`, and waits for its first trial. */
export async function launchRun(route, options) {
  const app = await openRun(route, options);
  await app.advanceTime(3000);
  return app;
}

export function startFirstLevel(categoryId: string, options) {
  return launchRun(`/play/${categoryId}/1`, options);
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
