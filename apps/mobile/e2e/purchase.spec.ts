import { expect, test } from './fixtures';
import type { Phone } from './phone';

const OFFER = 'Buy Premium for $4.99';
const UNAVAILABLE = 'Store unavailable, try later';
const OWNED = 'Premium is yours';

async function openPaywall(phone: Phone, store = '') {
  await phone.open(`/settings?store=${store}`);
  await phone.id('premium').click();
  await phone.sees(phone.button('Close'));
  await phone.wait(100);
}

function changeStore(phone: Phone, script: object) {
  return phone.page.evaluate((changes) => Object.assign(testStore.script, changes), script);
}

function returnToApp(phone: Phone) {
  return phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

async function expectBackInSettingsWithPremium(phone: Phone) {
  await phone.sees(phone.text(OWNED));
  await expect(phone.id('restore')).toBeVisible();
  await expect(phone.button('Close')).toHaveCount(0);
}

async function expectStillFree(phone: Phone) {
  await phone.button('Close').click();
  await phone.sees(phone.id('premium'));
  await expect(phone.text(OWNED)).toHaveCount(0);
}

test('a pending purchase waits, and its approval closes the Paywall', async ({ phone, page }) => {
  await openPaywall(phone, 'pending');
  await phone.button(OFFER).click();
  await expect(page.getByRole('alert')).toContainText('Waiting for approval');
  await expect(phone.id('buy')).toHaveCount(0);
  await page.evaluate(() => testStore.approve());
  await expectBackInSettingsWithPremium(phone);
});

test('a purchase approved after the Paywall was closed leaves the player where they are', async ({
  phone,
  page,
}) => {
  await openPaywall(phone, 'pending');
  await phone.button(OFFER).click();
  await phone.sees(phone.text('Waiting for approval'));
  await expectStillFree(phone);
  await page.evaluate(() => testStore.approve());
  await expectBackInSettingsWithPremium(phone);
});

test('a cancelled purchase changes nothing and shows no toast', async ({ phone, page }) => {
  await openPaywall(phone, 'cancelled');
  await phone.button(OFFER).click();
  await phone.wait(1000);
  await expect(phone.button(OFFER)).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectStillFree(phone);
});

test("a failed purchase shows the store's message, and can be tried again", async ({ phone, page }) => {
  await openPaywall(phone, 'failed');
  await phone.button(OFFER).click();
  await expect(page.getByRole('alert')).toHaveText('Your payment was declined.');
  await changeStore(phone, { outcome: { status: 'success' } });
  await phone.button(OFFER).click();
  await expectBackInSettingsWithPremium(phone);
});

test('losing the store after the price was shown says that it is unavailable', async ({ phone, page }) => {
  await openPaywall(phone);
  await phone.sees(phone.button(OFFER));
  await changeStore(phone, { offline: true });
  await phone.button(OFFER).click();
  await expect(page.getByRole('alert')).toHaveText(UNAVAILABLE);
});

test('a slow store is given up on after 8 seconds, and its late answer is ignored', async ({ phone }) => {
  await openPaywall(phone, 'slow');
  await phone.wait(7000);
  await expect(phone.id('buy')).toBeDisabled();
  await phone.wait(1100);
  await expect(phone.text(UNAVAILABLE)).toBeVisible();
  await phone.wait(5000);
  await expect(phone.id('buy')).toHaveCount(0);
  await expectStillFree(phone);
});

test('Try again finds the price once the store is back', async ({ phone }) => {
  await openPaywall(phone, 'offline');
  await phone.button('Try again').click();
  await expect(phone.text(UNAVAILABLE)).toBeVisible();
  await changeStore(phone, { offline: false });
  await phone.button('Try again').click();
  await expect(phone.button(OFFER)).toBeEnabled();
});

test('an empty restore says "No purchase found"', async ({ phone, page }) => {
  await openPaywall(phone);
  await phone.button('Restore purchase').click();
  await expect(page.getByRole('alert')).toHaveText('No purchase found');
  await expect(phone.button(OFFER)).toBeEnabled();
});

test('a failed restore does not say "No purchase found"', async ({ phone, page }) => {
  await phone.open('/settings?store=offline');
  await phone.id('restore').click();
  await expect(page.getByRole('alert')).toHaveText("Couldn't check your purchases. Try again later.");
});

test('Restore on the Paywall finds the purchase and closes it', async ({ phone }) => {
  await openPaywall(phone, 'owned');
  await phone.button('Restore purchase').click();
  await expectBackInSettingsWithPremium(phone);
});

test('a double tap on Buy starts one purchase', async ({ phone, page }) => {
  await openPaywall(phone);
  await phone.sees(phone.button(OFFER));
  await changeStore(phone, { delayMs: 1000 });
  const requests = await page.evaluateHandle(() => {
    const productIds: string[] = [];
    const buy = testStore.buy.bind(testStore);
    testStore.buy = (productId) => {
      productIds.push(productId);
      return buy(productId);
    };
    return productIds;
  });
  await phone.id('buy').dblclick();
  await expect(phone.id('buy')).toBeDisabled();
  await expectBackInSettingsWithPremium(phone);
  expect(await requests.jsonValue()).toHaveLength(1);
});

test('returning to the app picks up a purchase, and later its refund', async ({ phone }) => {
  await phone.open('/settings');
  await changeStore(phone, { cached: { 'app.eightwits.premium': 'owned' } });
  await returnToApp(phone);
  await expect(phone.text(OWNED)).toBeVisible();
  await changeStore(phone, { cached: { 'app.eightwits.premium': 'refunded' } });
  await returnToApp(phone);
  await expect(phone.id('premium')).toBeVisible();
});

test('after a relaunch with no store, the Paywall thanks an owner and sells nothing', async ({ phone }) => {
  await openPaywall(phone);
  await phone.button(OFFER).click();
  await expectBackInSettingsWithPremium(phone);
  await phone.open('/paywall?store=offline');
  await phone.sees(phone.button('Done'));
  await expect(phone.text(OWNED)).toBeVisible();
  await expect(phone.id('buy')).toHaveCount(0);
});
