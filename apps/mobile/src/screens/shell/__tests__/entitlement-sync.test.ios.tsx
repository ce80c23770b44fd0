import { render, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { PREMIUM_PRODUCT_ID as PREMIUM } from '@/services/billing';
import { buyPremium } from '@/state/purchase-actions';

import { storeBilling } from '../../../../store-billing';
import { installFakeIap, NATIVE_CALLS } from '../../../../test/fake-iap-module';
import { openTestStore } from '../../../../test/open-test-store';
import { StandInStorage } from '../../../../test/stand-in-storage';
import { EntitlementSync } from '../entitlement-sync';

async function launchSync(storage = new StandInStorage()) {
  const store = await openTestStore({ billing: storeBilling, storage });
  const { unmount } = render(<EntitlementSync />, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await new Promise((resolve) => setTimeout(resolve));
  return { dispatch: store.dispatch, isPremium: () => store.getState().entitlement.premium, unmount };
}

function returnToApp() {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener('active');
}

describe.each(['ios', 'android'])('with store billing on %s', (system) => {
  let iap;
  beforeEach(() => {
    iap = installFakeIap(system);
  });

  test('a pending purchase approved while the app is killed is granted and acknowledged at relaunch', async () => {
    const storage = new StandInStorage();
    const first = await launchSync(storage);
    iap.needApproval();
    expect(await first.dispatch(buyPremium()).unwrap()).toEqual({ status: 'pending' });
    first.unmount();
    iap.approve();
    expect(first.isPremium()).toBe(false);
    expect(iap.acknowledged()).toEqual([]);

    const second = await launchSync(storage);
    expect(second.isPremium()).toBe(true);
    expect(iap.acknowledged()).toEqual([PREMIUM]);
    expect(iap.calls).not.toContain('syncIOS');
    second.unmount();

    iap.failing = NATIVE_CALLS;
    expect((await launchSync(storage)).isPremium()).toBe(true);
  });

  test('subscribes before it connects, so it receives a queued purchase', async () => {
    Object.assign(iap, { coldCache: true, heldBack: [iap.addPurchase()] });
    expect((await launchSync()).isPremium()).toBe(true);
  });

  test('returning to the app repeats a refused acknowledgement', async () => {
    const app = await launchSync();
    iap.refusesAcknowledgement = true;
    await app.dispatch(buyPremium());
    expect(iap.acknowledged()).toEqual([]);
    iap.refusesAcknowledgement = false;
    returnToApp();
    await waitFor(() => expect(iap.acknowledged()).toEqual([PREMIUM]));
  });
});
