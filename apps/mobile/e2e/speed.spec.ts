import { expect, test } from './fixtures';
import type { Phone } from './phone';
import { begin, hearVerdict } from './players/player';
import { spotSignal } from './players/speed';

// This seed opens with cyan, then violet.
const ADDRESS = '/play/speed/1?sample=80&seed=5&taught=1';

const signals = (phone: Phone) => phone.id(/^signal-/);

test.use({ hasTouch: true });

test.beforeEach(async ({ phone, page }) => {
  await phone.open(ADDRESS);
  await begin(phone);
  await page.mouse.move(60, 700);
});

test('a finger held from before the signal is no tap, even as it lifts', async ({ phone, page }) => {
  await page.mouse.down();
  await phone.sees(phone.id('signal-cyan'));
  await page.mouse.up();
  expect(await hearVerdict(phone)).toBe("Time's up");
});

test('a second finger counts while the first is held', async ({ phone, page }) => {
  const screen = await page.context().newCDPSession(page);
  const resting = { id: 0, x: 60, y: 700 };
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [resting] });
  await spotSignal(phone);
  const touchPoints = [resting, { id: 1, x: 300, y: 700 }];
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  expect(await hearVerdict(phone)).toBe('Correct');
});

test('a long hold counts as it lands, and not again on the next signal', async ({ phone, page }) => {
  await spotSignal(phone);
  await page.mouse.down();
  await expect(phone.id('verdict')).toHaveText('Correct');
  await expect(signals(phone)).toHaveCount(0);
  await phone.sees(phone.id('signal-violet'));
  await page.mouse.up();
  expect(await hearVerdict(phone)).toBe('Correct');
});

test('an early touch is acknowledged and does not spoil the next', async ({ phone, page }) => {
  await page.touchscreen.tap(60, 700);
  await expect(phone.text('Not yet')).toBeVisible();
  await expect(phone.id('verdict')).toHaveCount(0);
  await spotSignal(phone);
  await page.touchscreen.tap(60, 700);
  expect(await hearVerdict(phone)).toBe('Correct');
});

test('Space is a tap: right on cyan and wrong on violet', async ({ phone, page }) => {
  for (const verdict of ['Correct', 'Wrong']) {
    await spotSignal(phone);
    await page.keyboard.press('Space');
    expect(await hearVerdict(phone)).toBe(verdict);
  }
});

test("a screen reader's activation is a tap", async ({ phone, page }) => {
  await phone.sees(page.getByRole('alert').getByRole('img', { name: 'Cyan circle' }));
  await phone.button('Tap here on the cyan circle').dispatchEvent('click');
  expect(await hearVerdict(phone)).toBe('Correct');
});

test('a pause during the signal returns to the wait', async ({ phone, page }) => {
  await spotSignal(phone);
  await phone.tap(phone.id('pause'));
  await expect(signals(phone)).toHaveCount(0);
  await phone.wait(3000);
  await page.keyboard.press('Escape');
  await phone.wait(500);
  await expect(phone.id('trial-count')).toHaveText('1/36');
  await expect(signals(phone)).toHaveCount(0);
  await spotSignal(phone);
  await page.touchscreen.tap(60, 700);
  expect(await hearVerdict(phone)).toBe('Correct');
});
