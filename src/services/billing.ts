import { nativeProKey } from '../specs/NativeProKey';
import type { Billing, BillingStatus } from '../types/billing';
import type { Lifecycle } from '../types/services';

const KEY_PACKAGE_NAME = 'app.sconce.panel.key';
const PLAY_STORE_PACKAGE_NAME = 'com.android.vending';
/** Android can block the store silently, or open it beside the app. */
const STORE_OPEN_TIMEOUT_MS = 10_000;

async function getStatus(): Promise<BillingStatus> {
  const key = await nativeProKey.getInstalledPackage(KEY_PACKAGE_NAME);
  if (
    key?.hasAppSignature &&
    key.installerPackageName === PLAY_STORE_PACKAGE_NAME
  ) {
    return {
      isOwned: true,
      purchaseToken: `${KEY_PACKAGE_NAME}:${key.firstInstallTime}`,
    };
  }
  return { isOwned: false };
}

/** Resolves when the app resumes, or at the timeout if it never paused. */
function openListingUntilReturn(lifecycle: Lifecycle): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      stopWaiting();
      resolve();
    }, STORE_OPEN_TIMEOUT_MS);

    const unsubscribe = lifecycle.subscribe(isForeground => {
      clearTimeout(timeoutId);
      if (isForeground) {
        stopWaiting();
        resolve();
      }
    });

    function stopWaiting(): void {
      clearTimeout(timeoutId);
      unsubscribe();
    }

    nativeProKey
      .openListing(KEY_PACKAGE_NAME, PLAY_STORE_PACKAGE_NAME)
      .catch(error => {
        stopWaiting();
        reject(error);
      });
  });
}

/** Pro is sold as a separate paid package, the key. See docs/releasing.md. */
export function createBilling(lifecycle: Lifecycle): Billing {
  async function buy(): Promise<BillingStatus> {
    await openListingUntilReturn(lifecycle);
    return getStatus();
  }

  return {
    getStatus,
    buy,
    async restore() {
      const status = await getStatus();
      // The listing offers a free install to an account that has bought the key.
      return status.isOwned ? status : buy();
    },
  };
}
