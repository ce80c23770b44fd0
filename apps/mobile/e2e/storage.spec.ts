import { readFileSync } from 'node:fs';

import { expect, test } from './fixtures';
import { selectImportFile, SMALL_EXPORT } from './import-file';
import { Phone } from './phone';
import { numeric } from './players/numeric';
import { playSession } from './players/player';

// A flawless session of Numeric level 1.
const SESSION_POINTS = 200;

async function playNumeric(phone: Phone) {
  await phone.tab('Home');
  await phone.id('tile-numeric').click();
  await phone.id('level-1').click();
  await playSession(phone, numeric);
}

async function totalPoints(phone: Phone) {
  await phone.tab('Progress');
  return Number((await phone.id('points-total').innerText()).replaceAll(',', ''));
}

async function exportProgress(phone: Phone) {
  let path: string | undefined;
  phone.page.once('download', async (download) => (path = await download.path()));
  await phone.tab('Settings');
  await phone.id('export').click();
  return readFileSync(await phone.until(async () => path), 'utf8');
}

async function confirm(phone: Phone, action: string) {
  await phone.sees(phone.button(action));
  await phone.button(action).click();
}

async function getTabTexts(phone: Phone) {
  const lastTestIdByPath = {
    '/': 'tile-flexibility',
    '/progress': 'best-flexibility',
    '/achievements': 'achievement-allLevels',
  };
  const texts = [];
  for (const [path, lastTestId] of Object.entries(lastTestIdByPath)) {
    await phone.open(path);
    await phone.sees(phone.id(lastTestId));
    texts.push(await phone.page.locator('#root').innerText());
  }
  return texts;
}

test('case 9: sessions in Berlin on 28, 29 and 30 March 2026 make a streak of 3', async ({ phone, page }) => {
  await page.clock.setSystemTime('2026-03-01T12:00:00+01:00');
  await phone.open('/?sample=1');
  // The clocks go forward on the 29th. In UTC, these fall on the 27th, the 29th and the 29th.
  for (const time of [
    '2026-03-28T00:10:00+01:00',
    '2026-03-29T23:30:00+02:00',
    '2026-03-30T00:10:00+02:00',
  ]) {
    await page.clock.setSystemTime(time);
    await phone.open('/');
    await playNumeric(phone);
  }
  await phone.open('/');
  await phone.tab('Progress');
  await expect(phone.id('streak')).toHaveText('3 days');
});

test('case 10: export, reset and import of 36,500 sessions give the same progress', async ({
  phone,
  page,
}) => {
  await phone.open('/?sample=36500');
  const file = await exportProgress(phone);
  expect(JSON.parse(file).sessions).toHaveLength(36_500);
  const before = await getTabTexts(phone);

  await phone.open('/settings');
  await phone.id('reset').click();
  await confirm(phone, 'Reset');
  await phone.sees(phone.text('Progress was reset'));
  await phone.open('/?sample=36500');
  await expect(phone.id('continue')).toContainText('Start with Memory');

  await phone.tab('Settings');
  await selectImportFile(phone, file);
  await confirm(phone, 'Import');
  await expect(page.getByRole('progressbar', { name: 'Importing your progress' })).toBeVisible();
  await phone.sees(phone.text('36,500 sessions imported'));
  expect(await getTabTexts(phone)).toEqual(before);
});

test('case 10: a file is previewed, imports once, and grants no premium', async ({ phone, page }) => {
  await phone.open('/settings');
  await selectImportFile(phone, SMALL_EXPORT.slice(0, -100));
  await phone.sees(phone.text(/^This file is incomplete/));

  await selectImportFile(
    phone,
    `\uFEFF${SMALL_EXPORT.replace('{', '{"premium":true,').replaceAll('\n', '\r\n')}`,
  );
  await expect(page.getByRole('alertdialog')).toContainText(/16.*16.*May 29, 2025.*May 31, 2025/);
  await confirm(phone, 'Import');
  await phone.sees(phone.text('16 sessions imported'));
  await selectImportFile(phone, SMALL_EXPORT);
  await phone.sees(phone.text('You already have every session in this file.'));

  await phone.open('/');
  await expect(phone.id('tile-memory')).toContainText('Level 3');
  await expect(phone.id('tile-numeric')).toContainText('Premium');
});

test('case 11: after a failed read at launch, the old progress and the new session are both kept', async ({
  phone,
  page,
}) => {
  await phone.open('/?sample=30');
  const before = await totalPoints(phone);
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === sessionStorage.unreadable) throw new Error('Read failed');
      return getItem.call(this, key);
    };
  });
  await page.evaluate(() => (sessionStorage.unreadable = 'eightwits.sessions'));
  await phone.open('/');
  await phone.sees(phone.text(/^Couldn't load your saved data/));
  await playNumeric(phone);

  await page.evaluate(() => sessionStorage.clear());
  await phone.wait(6000);
  await phone.open('/');
  expect(await totalPoints(phone)).toBe(before + SESSION_POINTS);
});

test('a full disk shows a toast, and the change is saved once there is room', async ({ phone, page }) => {
  await phone.open('/settings');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {}
    }
  });
  const sound = page.getByRole('switch', { name: 'Sound' });
  await sound.click();
  await phone.sees(page.getByRole('alert').filter({ hasText: "Couldn't save." }));
  await expect(sound).not.toBeChecked();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await phone.wait(6000);
  await phone.open('/settings');
  await expect(sound).not.toBeChecked();
});

test("a second tab doesn't erase the first one's play", async ({ phone, context }) => {
  await phone.open('/?sample=8');
  const before = await totalPoints(phone);
  const second = new Phone(await context.newPage());
  await second.open('/');
  await playNumeric(second);
  await second.page.close();
  await playNumeric(phone);

  await phone.open('/');
  expect(await totalPoints(phone)).toBe(before + 2 * SESSION_POINTS);
});
