import { PREMIUM_PRODUCT_ID, type Billing } from '@/services/billing';

import { BillingStandIn, type StandInScript } from '../test/billing-stand-in';

declare global {
  /** Lets the console and browser tests act as the store: `testStore.approve()`. */
  var testStore: BillingStandIn;
}

const SCRIPTS: Record<string, Partial<StandInScript>> = {
  offline: { offline: true },
  slow: { delayMs: 12_000 },
  pending: { outcome: { status: 'pending' } },
  cancelled: { outcome: { status: 'cancelled' } },
  failed: { outcome: { status: 'failed', message: 'Payment declined', reason: 'declined' } },
  owned: { owned: [PREMIUM_PRODUCT_ID] },
};

/** Returns the store for the URL parameter `store=<mode>`. With no mode, Buy succeeds. */
export function createTestStore(mode: string | null): Billing {
  globalThis.testStore = new BillingStandIn(SCRIPTS[mode ?? '']);
  return globalThis.testStore;
}
