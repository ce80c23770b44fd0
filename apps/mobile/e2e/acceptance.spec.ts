import german from '../src/i18n/words/de.json';
import { expect, test } from './fixtures';
import { PLAYERS } from './players';
import { begin, playSession } from './players/player';

const { memory, logic, speed } = PLAYERS;

test('1. Fresh install', async ({ phone }) => {
  await phone.open('/');
  await expect(phone.id('points-today')).toHaveText('0');
  await expect(phone.text('Novice')).toBeVisible();
  await expect(phone.id('continue')).toContainText('Start with Memory');
  await expect(phone.text('Level 1 of 10')).toHaveCount(8);
  await expect(phone.text('Premium')).toHaveCount(6);
});

test('2. Unlock on pass', async ({ phone }) => {
  await phone.open('/');
  await phone.id('tile-memory').click();
  await phone.id('level-1').click();
  await playSession(phone, memory, 3);
  await expect(phone.id('accuracy')).toHaveText('70%');
  await expect(phone.text('Level 2 unlocked')).toBeVisible();
  await phone.button('Back to category').click();
  await expect(phone.id('level-1')).toContainText('70%');
  await phone.id('level-2').click();
  await phone.sees(phone.id('countdown'));
  await expect(phone.text('Memory · Level 2')).toBeVisible();
});

test('3. No unlock below the threshold', async ({ phone }) => {
  await phone.open('/play/logic/1');
  await playSession(phone, logic, 4);
  await expect(phone.id('accuracy')).toHaveText('60%');
  await expect(phone.button('Next level')).toHaveCount(0);
  await phone.button('Back to category').click();
  await expect(phone.id('level-2')).toContainText('Score 70% on level 1');
  await expect(phone.button(/^Level 2/)).toHaveCount(0);
});

test('4. Free cap', async ({ phone, page }) => {
  await phone.open('/play/memory/1');
  for (const level of [1, 2, 3]) {
    await playSession(phone, memory, 3);
    if (level < 3) await phone.button('Next level').click();
  }
  await expect(phone.text('Level 4 unlocked')).toBeVisible();
  await expect(phone.button('Continue with Premium')).toBeVisible();
  await phone.button('Back to category').click();
  await expect(phone.id('level-4')).toContainText('Premium');
  await phone.id('level-4').click();
  await phone.sees(phone.button(/^Buy.*4\.99/));
  await expect(page).toHaveURL('/paywall');
});

test('5. Premium purchase', async ({ phone }) => {
  await phone.open('/');
  await phone.id('tile-speed').click();
  await phone.id('level-1').click();
  await phone.sees(phone.button(/^Buy.*4\.99/));
  await phone.id('buy').click();
  await phone.sees(phone.button(/^Level 1 .*Play$/));
  await phone.button('Back').click();
  await expect(phone.id(/^tile-/)).toHaveCount(8);
  await expect(phone.text('Premium')).toHaveCount(0);
  for (const game of Object.keys(PLAYERS)) {
    await phone.open(`/play/${game}/1`);
    await begin(phone);
    await expect(phone.id('trial-count')).toHaveText(/^1\//);
  }
});

test('6. Restore after reinstall', async ({ phone }) => {
  await phone.open('/?store=owned');
  await expect(phone.text('Premium')).toHaveCount(6);
  await phone.tab('Settings');
  await phone.id('restore').click();
  await phone.wait(1000);
  await phone.open('/');
  await expect(phone.id(/^tile-/)).toHaveCount(8);
  await expect(phone.text('Premium')).toHaveCount(0);
});

test('7. Offline store', async ({ phone }) => {
  await phone.open('/paywall?store=offline');
  await phone.sees(phone.text('Store unavailable, try later'));
  await phone.button('Close').click();
  await phone.id('continue').click();
  await playSession(phone, memory);
  await expect(phone.id('accuracy')).toHaveText('100%');
});

test('8. Speed rules', async ({ phone }) => {
  let tappedViolet = false;
  await phone.open('/play/speed/1?sample=80');
  await playSession(phone, async () => {
    await phone.sees(phone.id(/^signal-/));
    if (tappedViolet || (await phone.id('signal-cyan').count())) return speed(phone, true);
    await phone.tap(phone.id('signal-violet'));
    tappedViolet = true;
    await expect(phone.id('verdict')).toHaveText('Wrong');
  });
  await expect(phone.text('35 of 36 correct')).toBeVisible();
});

test('9. Daily points and streak', async ({ phone, page }) => {
  await phone.open('/play/logic/1');
  await playSession(phone, logic, 5);
  await page.clock.fastForward('24:00:00');
  await phone.button('Retry').click();
  await playSession(phone, logic);
  await phone.open('/progress');
  await expect(phone.id('day-2026-06-10')).toHaveAccessibleName('Jun 10: 50 points');
  await expect(phone.id('day-2026-06-11')).toHaveAccessibleName('Jun 11: 150 points');
  const heights = await phone
    .id(/^day-/)
    .evaluateAll((days) => days.map((day) => day.children[0].clientHeight));
  expect(heights.slice(-3)).toEqual([3, 40, 120]);
  await expect(phone.id('streak')).toHaveText('2 days');
});

test('10. Achievement', async ({ phone }) => {
  await phone.open('/play/logic/1');
  await playSession(phone, logic, 1);
  await expect(phone.text('First session')).toBeVisible();
  await phone.open('/');
  await phone.tab('Achievements');
  await expect(phone.id(/^achievement-/)).toHaveCount(11);
  await expect(phone.id('achievement-firstSession')).toContainText('Earned Jun 10, 2026');
  await expect(phone.id('achievement-sessions50')).toContainText('1 of 50 sessions');
});

test('11. Reset keeps the purchase', async ({ phone }) => {
  await phone.open('/achievements?sample=20');
  await expect(phone.id('achievement-firstSession')).toContainText('Earned');
  await phone.tab('Settings');
  await phone.button('Reset progress').click();
  await phone.button('Reset').click();
  await phone.sees(phone.text('Progress was reset'));
  await phone.open('/');
  await expect(phone.id('points-today')).toHaveText('0');
  await expect(phone.text('500 to Apprentice')).toBeVisible();
  await expect(phone.id('continue')).toContainText('Start with Memory');
  await expect(phone.text('Premium')).toHaveCount(0);
  await phone.tab('Achievements');
  await expect(phone.text('0 of 11 earned')).toBeVisible();
});

test('12. Language switch', async ({ phone, page }) => {
  await phone.open('/settings?sample=80');
  await phone.id('language').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await page.getByRole('tab').first().click();
  await phone.id('tile-language').click();
  await phone.id('level-1').click();
  await begin(phone);
  const words = await phone.id(/^option-/).allTextContents();
  expect(words).toHaveLength(4);
  for (const word of words) expect(JSON.stringify(german)).toContain(word);
});
