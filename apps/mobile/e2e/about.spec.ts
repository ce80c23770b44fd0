import { expo } from '../app.json';
import { expect, test } from './fixtures';

test('About gives the version and the promises, and leads to the licences', async ({ phone }) => {
  await phone.open('/settings');
  await expect(phone.id('about')).toContainText(`Version ${expo.version}`);
  await expect(phone.id('about')).toContainText('Nothing is collected');
  await expect(phone.id('about')).toContainText('not a medical product');

  await phone.id('licences').click();
  await phone.sees(phone.button(/^SIL Open Font License/));
  await phone.button(/^SIL Open Font License/).click();
  await expect(phone.text(/The Nunito Project Authors/)).toBeVisible();
  await expect(phone.text(/THE FONT SOFTWARE IS PROVIDED "AS IS"/)).toBeVisible();
});

test('the preview serves its favicon', async ({ phone, page }) => {
  await phone.open('/');
  const address = await page.locator('link[rel~=icon]').getAttribute('href');
  expect((await page.request.get(address)).headers()['content-type']).toMatch(/^image\//);
});
