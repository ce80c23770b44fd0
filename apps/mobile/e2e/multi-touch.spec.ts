import { watchSequence } from '../test/players/memory';
import { expect, test } from './fixtures';

test.use({ hasTouch: true });

/** Starts level 1, and returns a function that sends a touch event through Chromium's input pipeline. */
async function startWithTouches(driver, categoryId: string) {
  await driver.loadUrl(`/play/${categoryId}/1?sample=8&seed=1`);
  await driver.run('startRun');
  const devtools = await driver.page.context().newCDPSession(driver.page);
  // `touchStart` lists every finger that is down, and `touchEnd` those that lift.
  return (type: string, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
}

test('Memory counts overlapping touches in touch-down order', async ({ driver }) => {
  const sendTouches = await startWithTouches(driver, 'memory');
  const tiles = await watchSequence(driver);
  const [first, second, third] = await Promise.all(
    tiles.map(async (tile, id) => ({ id, ...(await driver.getCenter(`cell-${tile}`)) })),
  );
  await sendTouches('touchStart', first);
  await sendTouches('touchStart', first, second);
  await sendTouches('touchEnd', second);
  await sendTouches('touchStart', first, third);
  await sendTouches('touchEnd', first);
  await sendTouches('touchEnd', third);
  expect(await driver.run('waitForVerdict')).toBe('Correct');
});

test('Speed counts a second finger while the first is held', async ({ driver }) => {
  const sendTouches = await startWithTouches(driver, 'speed');
  const restingFinger = { id: 0, x: 60, y: 700 };
  await sendTouches('touchStart', restingFinger);
  await driver.waitForElements('signal-cyan');
  await sendTouches('touchStart', restingFinger, { id: 1, x: 300, y: 700 });
  expect(await driver.run('waitForVerdict')).toBe('Correct');
});
