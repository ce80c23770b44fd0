import { expect, test } from './fixtures';
import { selectImportFile } from './import-file';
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

test('a trend page shows the measure of one session, and claims no trend', async ({ phone, page }) => {
  await phone.open('/play/logic/1');
  await playSession(phone, async () => {
    await phone.wait(50);
    await page.clock.fastForward(20_000);
    await PLAYERS.logic(phone, true);
  });
  await phone.open('/progress');
  await expect(page.getByRole('img', { name: /^Memory: 0, Logic: 1, / })).toBeVisible();
  await phone.id('best-logic').click();
  await expect(phone.id('trend-puzzleTime')).toContainText(/20\.\d\ssToo early to say/);
});

test('a trend page reports improvement after eight ever faster sessions', async ({ phone }) => {
  const sessions = [20, 18, 16, 14, 12, 10, 8, 6].map((secondsPerPuzzle, index) => ({
    id: `session-${index}`,
    categoryId: 'logic',
    level: 1,
    startedAt: `2026-06-0${index + 1}T10:00:00.000Z`,
    endedAt: `2026-06-0${index + 1}T10:05:00.000Z`,
    date: `2026-06-0${index + 1}`,
    correct: 10,
    total: 10,
    avgReactionMs: secondsPerPuzzle * 1000,
    measure: null,
    relaxed: false,
    accuracy: 100,
    points: 150,
  }));
  const exportedAt = '2026-06-09T10:00:00.000Z';
  await phone.open('/settings');
  await selectImportFile(
    phone,
    JSON.stringify({ format: 'eightwits-progress', version: 1, exportedAt, sessions }),
  );
  await phone.sees(phone.button('Import'));
  await phone.button('Import').click();
  await phone.sees(phone.text('8 sessions imported'));

  await phone.open('/trend/logic');
  await expect(phone.id('trend-puzzleTime')).toContainText(/10\ssImproving/);
  await expect(phone.id('trend-accuracy')).toContainText('100%No clear change');
  await expect(phone.id('recent-session')).toHaveCount(8);
});
