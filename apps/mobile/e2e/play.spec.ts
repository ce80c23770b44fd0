import { expect, test } from './fixtures';
import { PLAYERS } from './players';
import { begin, hearVerdict, playSession } from './players/player';

const { logic, memory, numeric } = PLAYERS;

test('case 7: two taps 80 ms apart give one answer, one session and no press on Result', async ({
  phone,
  page,
}) => {
  await phone.open('/play/numeric/1?sample=1');
  await playSession(phone, async () => {
    const count = await phone.id('trial-count').innerText();
    await phone.tap(phone.id('option-3'));
    await phone.wait(80);
    await page.mouse.down();
    await page.mouse.up();
    await expect(phone.id('trial-count')).toHaveText(count);
  });
  await phone.wait(1000);
  await expect(phone.text(/^\d+ of 15 correct$/)).toBeVisible();
  await phone.open('/achievements');
  await expect(phone.text('2 of 50 sessions')).toBeVisible();
});

test('case 8: on a first play, nothing starts before Start', async ({ phone }) => {
  await phone.open('/play/speed/1?sample=1');
  await phone.wait(60_000);
  await expect(phone.id(/^(countdown|trial-count|signal-.*|solution)$/)).toHaveCount(0);
  await phone.id('start').click();
  await expect(phone.id('countdown')).toContainText('3');
});

test('case 16: with Reduce Motion the pause sheet opens and lights keep their length', async ({
  phone,
  page,
}) => {
  const STEP_MS = 20;
  const isLit = () =>
    phone
      .id(/^cell-/)
      .evaluateAll((cells) => new Set(cells.map((cell) => getComputedStyle(cell).backgroundColor)).size > 1);
  async function firstLightMs() {
    await phone.open('/play/memory/1?seed=1');
    await begin(phone);
    await phone.until(isLit, STEP_MS);
    let litMs = 0;
    for (; await isLit(); litMs += STEP_MS) await phone.wait(STEP_MS);
    return litMs;
  }
  const usual = await firstLightMs();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(usual).toBeGreaterThan(500);
  expect(Math.abs((await firstLightMs()) - usual)).toBeLessThanOrEqual(STEP_MS);
  await phone.pause();
  await expect(phone.button('Quit')).toBeInViewport({ ratio: 1 });
});

test('case 17: a paused puzzle can be neither seen nor heard, and its clock stands still', async ({
  phone,
  page,
}) => {
  await phone.open('/play/numeric/5?sample=80');
  await begin(phone);
  const sum = await phone.id('prompt').innerText();
  await phone.pause();
  await page.clock.fastForward(60_000);
  await expect(phone.id(/^(prompt|option-\d)$/)).toHaveCount(0);
  expect(await page.locator('body').ariaSnapshot()).not.toContain(sum);
  await phone.button('Resume').click();
  await phone.wait(5000);
  await expect(phone.id('prompt')).toHaveText(sum);
  expect(await hearVerdict(phone)).toBe("Time's up");
});

test('leaving the app pauses, and Quit saves nothing', async ({ phone, page }) => {
  await phone.open('/play/logic/1');
  await begin(phone);
  await logic(phone, true);
  await phone.pause(() =>
    page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    }),
  );
  await phone.button('Quit').click();
  await phone.tab('Progress');
  await expect(phone.text('Play a challenge to see progress')).toBeVisible();
});

test('digits answer and Escape pauses', async ({ phone, page }) => {
  await phone.open('/play/numeric/1?sample=80');
  await begin(phone);
  await page.keyboard.press('Escape');
  await page.keyboard.press('1');
  await expect(phone.id('prompt')).toHaveCount(0);
  await page.keyboard.press('Escape');
  const [left, right] = (await phone.id('prompt').innerText()).split(' + ').map(Number);
  const options = await phone.id(/^option-/).allTextContents();
  await expect(phone.id('verdict')).toHaveCount(0);
  await page.keyboard.press(String(options.indexOf(String(left + right)) + 1));
  expect(await hearVerdict(phone)).toBe('Correct');
});

test('Relaxed pace doubles the time, scores as usual and is recorded', async ({ phone, page }) => {
  await phone.open('/settings?sample=1');
  await phone.text('Relaxed pace').click();
  await expect(page.getByRole('switch', { name: 'Relaxed pace' })).toBeChecked();
  await phone.open('/play/numeric/1');
  await begin(phone);
  await phone.wait(19_000);
  await playSession(phone, numeric);
  await expect(phone.id('points-earned')).toHaveText('+200');
  await phone.open('/trend/numeric');
  await expect(phone.id('recent-session')).toContainText('Level 1 · Relaxed pace');
});

test('a link opens no locked level, and an unknown address has a way home', async ({ phone }) => {
  const screens = {
    '/play/memory/2': 'Score 70% on level 1',
    '/play/speed/1?from=lesson': 'This level is part of Premium.',
    '/practice/speed': 'This level is part of Premium.',
    '/result': 'No result to show',
    '/play/memory/11': "This page doesn't exist",
    '/category/chess': "This page doesn't exist",
    '/nowhere': "This page doesn't exist",
  };
  for (const [address, message] of Object.entries(screens)) {
    await phone.open(address);
    await expect(phone.text(message)).toBeVisible();
  }
  await phone.button('Go to Home').click();
  await expect(phone.id('continue')).toBeVisible();
});

test('a session across midnight counts on its end date, and Home turns over by itself', async ({
  phone,
  page,
}) => {
  await page.clock.pauseAt('2026-06-10T23:59:50+02:00');
  await phone.open('/');
  await phone.id('continue').click();
  await playSession(phone, memory, 2);
  await phone.open('/progress');
  await expect(phone.id('day-2026-06-11')).toHaveAccessibleName('Jun 11: 80 points');
  await phone.tab('Home');
  await expect(phone.id('points-today')).toHaveText('80');
  await page.clock.fastForward('24:00:00');
  await expect(phone.id('points-today')).toHaveText('0');
});
