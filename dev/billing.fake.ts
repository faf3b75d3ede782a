import type { Billing, BillingStatus } from '../src/types/billing';
import type { FakeProcess } from './process.fake';
import type { FakeSystemScreens } from './systemScreens.fake';

export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

export type PurchaseResult = 'owned' | 'cancel' | 'error';

export interface FakeBilling {
  /** What `getStatus` reports: owned or not owned. */
  isOwned: boolean;
  /** The account bought Pro on another tablet, so `restore` finds it. */
  isRestorable: boolean;
  purchaseResult: PurchaseResult;
  /** Makes every call reject. */
  isFailing: boolean;
  /** Delays every answer. During `buy`, the store covers the app that long. */
  delayMs: number;
  buyCount: number;
  createService(appProcess: FakeProcess): Billing;
}

export function createFakeBilling(
  systemScreens: FakeSystemScreens,
): FakeBilling {
  function readStatus(): BillingStatus {
    if (fake.isFailing) {
      throw new Error('The store is unreachable');
    }
    return fake.isOwned
      ? { isOwned: true, purchaseToken: FAKE_PURCHASE_TOKEN }
      : { isOwned: false };
  }

  async function openStore(
    appProcess: FakeProcess,
    isKeyInstalled: boolean,
  ): Promise<BillingStatus> {
    if (fake.isFailing || !systemScreens.open('store')) {
      throw new Error('The store did not open');
    }
    return appProcess.run(() => {
      fake.isOwned ||= isKeyInstalled;
      systemScreens.close();
      return readStatus();
    }, fake.delayMs);
  }

  const fake: FakeBilling = {
    isOwned: false,
    isRestorable: false,
    purchaseResult: 'owned',
    isFailing: false,
    delayMs: 0,
    buyCount: 0,

    createService: appProcess => ({
      getStatus: () => appProcess.run(readStatus, fake.delayMs),

      buy: () =>
        appProcess.run(async () => {
          fake.buyCount += 1;
          const result = fake.purchaseResult;
          const status = await openStore(appProcess, result === 'owned');
          if (result === 'error') {
            throw new Error('The purchase failed');
          }
          return status;
        }),

      restore: () =>
        appProcess.run(() =>
          fake.isOwned
            ? appProcess.run(readStatus, fake.delayMs)
            : openStore(appProcess, fake.isRestorable),
        ),
    }),
  };
  return fake;
}
