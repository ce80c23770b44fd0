import { expect, test } from './fixtures';
import { PLAYERS } from './players';
import { begin, hearVerdict, playSession } from './players/player';

test('a whole circuit leads from Result to Result and ends on its summary', async ({ phone, page }) => {
  await phone.open('/?sample=12');
  await page.clock.fastForward('24:00:00');
  await expect(phone.text('0 of 3 done')).toBeVisible();
  const titles = (await phone.id('circuit-step').allInnerTexts()).map((row) => row.split('\n')[0]);
  await phone.id('circuit-step').first().click();
  for (const title of titles) {
    await begin(phone);
    await expect(phone.text(title)).toBeVisible();
    await playSession(phone, PLAYERS[new URL(page.url()).pathname.split('/')[2]]);
    await phone.id('onward').click();
  }
  await expect(page.getByRole('heading', { name: 'Circuit complete' })).toBeVisible();
  await expect(phone.text('100%')).toHaveCount(3);
  await phone.button('Done').click();
  await expect(phone.text('3 of 3 done')).toBeVisible();
  await expect(phone.id('circuit-step')).toContainText(titles.map((title) => `${title}Played`));
});

test('Practice adapts, explains a miss at once and earns nothing', async ({ phone }) => {
  await phone.open('/progress?sample=80');
  const points = await phone.id('points-total').innerText();
  await phone.open('/category/numeric');
  await phone.button(/^Practice/).click();
  await begin(phone);
  await phone.wait(20_000);
  await PLAYERS.numeric(phone, false);
  expect(await hearVerdict(phone)).toBe('Wrong');
  await expect(phone.id('solution')).toContainText('Right answer');
  await phone.button('Next').click();
  for (const level of [9, 9, 9, 10]) {
    await expect(phone.id('practice-level')).toHaveText(`Level ${level}`);
    await PLAYERS.numeric(phone, true);
    await hearVerdict(phone);
  }
  await phone.button('Finish').click();
  await expect(phone.text('4 of 5')).toBeVisible();
  await phone.open('/progress');
  await expect(phone.id('points-total')).toHaveText(points);
});

test('a trend page claims nothing from one session, and finds real improvement in eight', async ({
  phone,
}) => {
  async function playIn(seconds: number) {
    await phone.open('/play/logic/1');
    await playSession(phone, async () => {
      await phone.wait(50);
      await phone.page.clock.fastForward(seconds * 1000);
      await PLAYERS.logic(phone, true);
    });
  }
  await playIn(20);
  await phone.open('/progress');
  await expect(phone.page.getByRole('img', { name: /^Memory: 0, Logic: 1, / })).toBeVisible();
  await phone.id('best-logic').click();
  await expect(phone.id('trend-puzzleTime')).toContainText(/20\.\d sToo early to say/);

  for (const seconds of [18, 16, 14, 12, 10, 8, 6]) await playIn(seconds);
  await phone.open('/trend/logic');
  await expect(phone.id('trend-puzzleTime')).toContainText(/10\.\d sImproving/);
  await expect(phone.id('trend-accuracy')).toContainText('100%No clear change');
  await expect(phone.id('recent-session')).toHaveCount(8);
});
