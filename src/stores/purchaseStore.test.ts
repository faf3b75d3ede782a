import { FAKE_PURCHASE_TOKEN } from '../../dev/billing.fake';
import { muteConsole } from '../../test/muteConsole';
import { TEST_START_TIME } from '../../test/prepareDevice';
import { advanceTime, startStores } from '../../test/startStores';
import { getEntitlementState } from '../../test/stores/storeQueries';
import { HOUR_MS, MINUTE_MS } from '../constants/limits';

muteConsole('warn');

describe('verification', () => {
  test.each([
    ['free', { isOwned: true }, 'owned'],
    ['owned', { isOwned: false }, 'free'],
    ['owned', { isOwned: false, isFailing: true }, 'owned'],
    ['owned', { isOwned: false, delayMs: HOUR_MS }, 'owned'],
  ] as const)(
    'at launch in the %s state, with billing %j, gives %s',
    async (scenario, billingState, expectedState) => {
      const { stores } = await startStores({
        scenario,
        setUpDevice({ billing }) {
          Object.assign(billing, billingState);
        },
      });

      await advanceTime(MINUTE_MS);

      expect(getEntitlementState(stores)).toBe(expectedState);
    },
  );

  test('on resume finds an install that finished late', async () => {
    const { stores, device } = await startStores({ scenario: 'free' });
    device.lifecycle.pause();
    device.billing.isOwned = true;

    device.lifecycle.resume();
    await advanceTime(0);

    expect(getEntitlementState(stores)).toBe('owned');
  });

  test('that began before a purchase cannot undo it', async () => {
    const { stores } = await startStores({
      scenario: 'free',
      services: {
        billing: {
          getStatus: () =>
            new Promise(resolve => {
              setTimeout(() => resolve({ isOwned: false }), 1000);
            }),
          buy: async () => ({ isOwned: true, purchaseToken: 'token' }),
          restore: jest.fn(),
        },
      },
    });

    await stores.purchase.buy();
    await advanceTime(1000);

    expect(getEntitlementState(stores)).toBe('owned');
  });
});

describe('buy', () => {
  test('stores the purchase token and the time', async () => {
    const { stores, device, restart } = await startStores({ scenario: 'free' });
    await stores.purchase.buy();
    device.billing.isFailing = true;

    const { storage } = await restart(HOUR_MS);

    expect(storage.getValues()).toMatchObject({
      entitlementState: 'owned',
      purchaseToken: FAKE_PURCHASE_TOKEN,
      lastVerifiedAt: TEST_START_TIME.toISOString(),
    });
  });

  test('unlocks Pro when storage cannot be written', async () => {
    const { stores, device } = await startStores({ scenario: 'free' });
    device.keyValueStorage.isWriteFailing = true;

    await stores.purchase.buy();

    expect(getEntitlementState(stores)).toBe('owned');
  });

  test('opens the store once for a double tap', async () => {
    const { stores, device } = await startStores({ scenario: 'free' });

    await Promise.all([stores.purchase.buy(), stores.purchase.buy()]);

    expect(device.billing.buyCount).toBe(1);
  });

  test('has no timeout while the store covers the app', async () => {
    const { stores, device } = await startStores({ scenario: 'free' });
    device.billing.delayMs = HOUR_MS;

    stores.purchase.buy();
    await advanceTime(10 * MINUTE_MS);

    expect(stores.purchase.getState()).toEqual({
      operation: 'buy',
      error: null,
    });
  });
});

describe('restore', () => {
  async function startSlowRestore(scenario: 'free' | 'owned') {
    const app = await startStores({ scenario });
    app.device.billing.isOwned = true;
    app.device.billing.delayMs = MINUTE_MS;
    app.stores.purchase.restore();
    return app;
  }

  test.each([
    [29_999, { operation: 'restore', error: null }],
    [30_000, { operation: null, error: 'restoreFailed' }],
  ])('without an answer after %i ms is %j', async (elapsedMs, state) => {
    const { stores } = await startSlowRestore('free');

    await advanceTime(elapsedMs);

    expect(stores.purchase.getState()).toEqual(state);
  });

  test('keeps owned at a timeout', async () => {
    const { stores } = await startSlowRestore('owned');

    await advanceTime(30_000);

    expect(getEntitlementState(stores)).toBe('owned');
  });

  test('applies an answer that arrives after the timeout', async () => {
    const { stores } = await startSlowRestore('free');

    await advanceTime(MINUTE_MS);

    expect(getEntitlementState(stores)).toBe('owned');
  });
});

test('an error is cleared when Settings closes', async () => {
  const { stores, device } = await startStores({ scenario: 'free' });
  await stores.screen.openSettings();
  device.billing.purchaseResult = 'error';
  await stores.purchase.buy();

  await stores.screen.closeSettings();

  expect(stores.purchase.getState().error).toBeNull();
});

test('an error is cleared when the trial starts', async () => {
  const { stores, device } = await startStores({ scenario: 'free' });
  device.billing.purchaseResult = 'error';
  await stores.purchase.buy();

  await stores.entitlement.startTrial();

  expect(stores.purchase.getState().error).toBeNull();
});
