import { createFakeLifecycle } from '../../dev/lifecycle.fake';
import { createFakeProcess } from '../../dev/process.fake';
import { nativeProKey, type InstalledPackage } from '../specs/NativeProKey';
import { createBilling } from './billing';

jest.mock('../specs/NativeProKey', () => ({
  nativeProKey: { getInstalledPackage: jest.fn(), openListing: jest.fn() },
}));

const { getInstalledPackage, openListing } = jest.mocked(nativeProKey);
const PLAY_KEY: InstalledPackage = {
  hasAppSignature: true,
  installerPackageName: 'com.android.vending',
  firstInstallTime: 1_800_000_000_000,
};
const OWNED = {
  isOwned: true,
  purchaseToken: 'app.sconce.panel.key:1800000000000',
};
const NOT_OWNED = { isOwned: false };

function createSubject() {
  const lifecycle = createFakeLifecycle();
  const billing = createBilling(lifecycle.createService(createFakeProcess()));
  return { billing, lifecycle };
}

beforeEach(() => {
  jest.useFakeTimers();
  getInstalledPackage.mockReset().mockResolvedValue(null);
  openListing.mockReset().mockResolvedValue();
});

describe('getStatus', () => {
  test('is owned with a key from Google Play', async () => {
    getInstalledPackage.mockResolvedValue(PLAY_KEY);

    expect(await createSubject().billing.getStatus()).toEqual(OWNED);
  });

  test.each([
    ['no key', null],
    ['another signature', { ...PLAY_KEY, hasAppSignature: false }],
    ['no installer', { ...PLAY_KEY, installerPackageName: null }],
    ['another installer', { ...PLAY_KEY, installerPackageName: 'org.example' }],
  ])('is not owned with %s', async (_description, key) => {
    getInstalledPackage.mockResolvedValue(key);

    expect(await createSubject().billing.getStatus()).toEqual(NOT_OWNED);
  });
});

describe('buy', () => {
  test("opens the key's listing in Google Play", () => {
    createSubject().billing.buy();

    expect(openListing).toHaveBeenCalledWith(
      'app.sconce.panel.key',
      'com.android.vending',
    );
  });

  test('reads the status on return, however long the store was open', async () => {
    const { billing, lifecycle } = createSubject();

    const result = billing.buy();
    lifecycle.pause();
    await jest.advanceTimersByTimeAsync(600_000);
    getInstalledPackage.mockResolvedValue(PLAY_KEY);
    lifecycle.resume();

    expect(await result).toEqual(OWNED);
  });

  test.each([
    [9_999, []],
    [10_000, [[NOT_OWNED]]],
  ])(
    'after %i ms without a pause has the results %j',
    async (elapsedMs, expectedCalls) => {
      const onResult = jest.fn();

      createSubject().billing.buy().then(onResult);
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(onResult.mock.calls).toEqual(expectedCalls);
    },
  );

  test('rejects without Google Play', async () => {
    openListing.mockRejectedValue(new Error('No Activity found'));

    await expect(createSubject().billing.buy()).rejects.toThrow(
      'No Activity found',
    );
  });

  test('unsubscribes from the lifecycle on return', async () => {
    const { billing, lifecycle } = createSubject();

    const result = billing.buy();
    lifecycle.pause();
    lifecycle.resume();
    await result;

    expect(lifecycle.getSubscriptionCount()).toBe(0);
  });
});

describe('restore', () => {
  test('does not open the listing when the key is installed', async () => {
    getInstalledPackage.mockResolvedValue(PLAY_KEY);

    await createSubject().billing.restore();

    expect(openListing).not.toHaveBeenCalled();
  });

  test('finds a key that is installed from the listing', async () => {
    const { billing, lifecycle } = createSubject();
    openListing.mockImplementation(async () => {
      lifecycle.pause();
      getInstalledPackage.mockResolvedValue(PLAY_KEY);
      lifecycle.resume();
    });

    expect(await billing.restore()).toEqual(OWNED);
  });
});
