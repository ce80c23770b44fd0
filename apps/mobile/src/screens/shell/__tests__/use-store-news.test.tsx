import { renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { PREMIUM_PRODUCT_ID as PREMIUM } from '@/services/billing';
import { buyPremium } from '@/state/purchase-actions';

import { storeBilling } from '../../../../store-billing';
import { installFakeIap, NATIVE_CALLS } from '../../../../test/fake-iap-module';
import { openTestStore } from '../../../../test/open-test-store';
import { StandInStorage } from '../../../../test/stand-in-storage';
import { useStoreNews } from '../use-store-news';

async function launch(storage = new StandInStorage()) {
  const store = await openTestStore({ billing: storeBilling, storage });
  const { unmount } = renderHook(useStoreNews, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await new Promise((resolve) => setTimeout(resolve));
  return { dispatch: store.dispatch, premium: () => store.getState().entitlement.premium, kill: unmount };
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

  test('case 18: a pending purchase approved while the app is killed is granted and acknowledged at relaunch', async () => {
    const storage = new StandInStorage();
    const first = await launch(storage);
    iap.needApproval();
    expect(await first.dispatch(buyPremium()).unwrap()).toEqual({ status: 'pending' });
    first.kill();
    iap.approve();
    expect(first.premium()).toBe(false);
    expect(iap.acknowledged()).toEqual([]);

    const second = await launch(storage);
    expect(second.premium()).toBe(true);
    expect(iap.acknowledged()).toEqual([PREMIUM]);
    expect(iap.calls).not.toContain('syncIOS');
    second.kill();

    iap.failing = NATIVE_CALLS;
    expect((await launch(storage)).premium()).toBe(true);
  });

  test('the app listens before it connects, so it hears a purchase that was held back', async () => {
    Object.assign(iap, { coldCache: true, heldBack: [iap.addPurchase()] });
    expect((await launch()).premium()).toBe(true);
  });

  test('returning to the app repeats a refused acknowledgement', async () => {
    const app = await launch();
    iap.refusesAcknowledgement = true;
    await app.dispatch(buyPremium());
    expect(iap.acknowledged()).toEqual([]);
    iap.refusesAcknowledgement = false;
    returnToApp();
    await waitFor(() => expect(iap.acknowledged()).toEqual([PREMIUM]));
  });
});
