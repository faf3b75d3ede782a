import { seedPin } from '../../dev/scenarios';
import { TEST_START_TIME } from '../../test/prepareDevice';
import { advanceTime, startStores } from '../../test/startStores';
import { getEntitlementState } from '../../test/stores/storeQueries';
import { HOUR_MS, MINUTE_MS } from '../constants/limits';
import { hasPin } from '../utils/entitlement';

const DAY_MS = 24 * HOUR_MS;
const OWNED = { isOwned: true, purchaseToken: 'token' } as const;

describe('starting a trial', () => {
  test.each([
    ['free', 'trial'],
    ['trial-expired', 'trialExpired'],
    ['owned', 'owned'],
  ] as const)('in the %s state gives %s', async (scenario, expectedState) => {
    const { stores } = await startStores({ scenario });

    await stores.entitlement.startTrial();

    expect(getEntitlementState(stores)).toBe(expectedState);
  });

  test('does not extend a running trial', async () => {
    const { stores } = await startStores({ scenario: 'trial' });
    await advanceTime(MINUTE_MS);

    await stores.entitlement.startTrial();

    expect(stores.storage.getValues().trialStartedAt).toBe(
      TEST_START_TIME.toISOString(),
    );
  });

  test('does not overwrite a purchase found while the write waited', async () => {
    const { stores, device } = await startStores({ scenario: 'free' });
    device.keyValueStorage.holdWrites();
    stores.storage.save({ brightness: 50 });
    stores.entitlement.startTrial();
    await advanceTime(0);

    stores.entitlement.applyBillingStatus(OWNED);
    device.keyValueStorage.releaseWrites();
    await advanceTime(0);

    expect(getEntitlementState(stores)).toBe('owned');
  });
});

describe('a trial', () => {
  test.each([
    [29_999, 'trial'],
    [30_000, 'trialExpired'],
  ])('with 30 s left is, %i ms later, %s', async (elapsedMs, expectedState) => {
    const { restart } = await startStores({ scenario: 'trial' });
    const stores = await restart(DAY_MS - 30_000);

    await advanceTime(elapsedMs);

    expect(getEntitlementState(stores)).toBe(expectedState);
  });

  test('ends on resume when its time passed in the background', async () => {
    const { stores, device } = await startStores({ scenario: 'trial' });
    device.lifecycle.pause();
    jest.setSystemTime(Date.now() + DAY_MS);

    device.lifecycle.resume();

    expect(getEntitlementState(stores)).toBe('trialExpired');
  });

  test('ends within a minute of a clock change past its end', async () => {
    const { stores } = await startStores({ scenario: 'trial' });

    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(MINUTE_MS);

    expect(getEntitlementState(stores)).toBe('trialExpired');
  });

  test('stays ended when the clock goes back', async () => {
    const { restart } = await startStores({ scenario: 'trial' });
    await restart(DAY_MS);

    const stores = await restart(-DAY_MS);

    expect(getEntitlementState(stores)).toBe('trialExpired');
  });

  test('without a start time has ended', async () => {
    const { stores } = await startStores({
      scenario: 'trial',
      values: { trialStartedAt: null },
    });

    expect(getEntitlementState(stores)).toBe('trialExpired');
  });

  test('that was followed by a purchase never ends Pro', async () => {
    const { stores } = await startStores({ scenario: 'trial' });
    await stores.entitlement.applyBillingStatus(OWNED);

    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(MINUTE_MS);

    expect(getEntitlementState(stores)).toBe('owned');
  });
});

describe('"not owned"', () => {
  test.each([
    ['free', null, 'free'],
    ['owned', null, 'free'],
    ['owned', TEST_START_TIME.toISOString(), 'trialExpired'],
    ['trial', TEST_START_TIME.toISOString(), 'trial'],
  ] as const)(
    'in the %s state, with trialStartedAt %p, gives %s',
    async (scenario, trialStartedAt, expectedState) => {
      const { stores } = await startStores({
        scenario,
        values: { trialStartedAt },
      });

      await stores.entitlement.applyBillingStatus({ isOwned: false });

      expect(getEntitlementState(stores)).toBe(expectedState);
    },
  );
});

describe.each(['trial', 'owned'] as const)('the end of %s', scenario => {
  async function startAfterProEnded() {
    const app = await startStores({
      scenario,
      values: { lockMode: 'pinning' },
      setUpDevice: seedPin,
    });
    app.device.billing.isOwned = false;
    await app.restart(DAY_MS);
    return app;
  }

  test('switches the lock and the API off', async () => {
    const { stores } = await startAfterProEnded();

    expect(stores.storage.getValues()).toMatchObject({
      lockMode: 'none',
      apiEnabled: false,
      purchaseToken: null,
    });
  });

  test('keeps the PIN', async () => {
    const { stores } = await startAfterProEnded();

    expect(hasPin(stores.storage.getValues())).toBe(true);
  });

  test('switches the API off only once', async () => {
    const { stores, restart } = await startAfterProEnded();
    await stores.storage.save({ apiEnabled: true });

    const { storage } = await restart();

    expect(storage.getValues().apiEnabled).toBe(true);
  });
});
