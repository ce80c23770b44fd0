import { PREMIUM_PRODUCT_ID } from '@/services/billing';

import { describeBillingContract } from '../billing-contract';
import { BillingStandIn } from '../billing-stand-in';

describeBillingContract('the stand-in', () => {
  const billing = new BillingStandIn();
  const { script } = billing;
  return {
    billing,
    price: '$4.99',
    cancelNext: () => (script.outcome = { status: 'cancelled' }),
    declineNext: (message) => (script.outcome = { status: 'failed', message }),
    holdNext: () => (script.outcome = { status: 'pending' }),
    approve: () => billing.approve(),
    ownAlready: () => (script.owned = [PREMIUM_PRODUCT_ID]),
    goOffline: () => (script.offline = true),
  };
});
