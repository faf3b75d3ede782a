import { HOUR_MS } from '../constants/limits';
import type { BillingStatus } from '../types/billing';
import type { EntitlementState } from '../types/model';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';
import { getTrialEndMs } from '../utils/entitlement';
import type { ClockStore } from './clockStore';
import type { StorageStore } from './storageStore';

/** The transitions of `entitlementState`, which is a stored value. */
export interface EntitlementRules {
  start(): void;
  /** Does nothing unless the state is `free`. */
  startTrial(): Promise<void>;
  /** Ends a trial whose time is up. */
  checkTrial(): void;
  applyBillingStatus(status: BillingStatus): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  clock: ClockStore;
  deadlines: DeadlineGroup;
}

export function createEntitlementRules({
  storage,
  clock,
  deadlines,
}: Dependencies): EntitlementRules {
  const trialCheck = deadlines.create(checkTrial);

  function endPro(entitlementState: EntitlementState): Promise<void> {
    return storage.applyAndSave({
      entitlementState,
      purchaseToken: null,
      lockMode: 'none',
      apiEnabled: false,
    });
  }

  function checkTrial(): void {
    const values = storage.getValues();
    if (values.entitlementState !== 'trial') {
      trialCheck.cancel();
      return;
    }
    const remainingMs = getTrialEndMs(values) - Date.now();
    if (remainingMs > 0) {
      // A clock that is years behind would overflow the timer's delay.
      trialCheck.schedule(Math.min(remainingMs, HOUR_MS));
    } else {
      endPro('trialExpired');
    }
  }

  return {
    checkTrial,
    start() {
      checkTrial();
      [storage, clock].forEach(source => source.subscribe(checkTrial));
    },
    async startTrial() {
      if (storage.getValues().entitlementState === 'free') {
        await storage.save({
          entitlementState: 'trial',
          trialStartedAt: new Date().toISOString(),
        });
      }
    },
    async applyBillingStatus(status) {
      const { entitlementState, trialStartedAt } = storage.getValues();
      if (status.isOwned) {
        await storage.applyAndSave({
          entitlementState: 'owned',
          purchaseToken: status.purchaseToken,
          lastVerifiedAt: new Date().toISOString(),
        });
      } else if (entitlementState === 'owned') {
        await endPro(trialStartedAt === null ? 'free' : 'trialExpired');
      }
    },
  };
}
