import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../constants/limits';
import type { Billing, BillingStatus } from '../types/billing';
import type { ReadableStore } from '../types/store';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';
import { logFailure } from '../utils/logFailure';
import { watchState } from '../utils/watchState';
import type { EntitlementRules } from './entitlementRules';
import type { EnvironmentStore } from './environmentStore';
import type { LockStore } from './lockStore';
import type { NoticeStore } from './noticeStore';
import type { ScreenStore } from './screenStore';
import type { StorageStore } from './storageStore';

/** Counted in the foreground only: time in the store's own screens is the user's. */
const STORE_TIMEOUT_MS = 30 * SECOND_MS;

export type PurchaseOperation = 'buy' | 'restore';

export type PurchaseError = 'buyFailed' | 'restoreFailed' | 'nothingToRestore';

export interface PurchaseState {
  operation: PurchaseOperation | null;
  error: PurchaseError | null;
}

export interface PurchaseStore extends ReadableStore<PurchaseState> {
  start(): void;
  buy(): Promise<void>;
  restore(): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  entitlement: EntitlementRules;
  environment: EnvironmentStore;
  screen: ScreenStore;
  lock: LockStore;
  notices: NoticeStore;
  billing: Billing;
  deadlines: DeadlineGroup;
}

export function createPurchaseStore({
  storage,
  entitlement,
  environment,
  screen,
  lock,
  notices,
  billing,
  deadlines,
}: Dependencies): PurchaseStore {
  const store = createStore<PurchaseState>(() => ({
    operation: null,
    error: null,
  }));
  let rejectOperation: ((error: Error) => void) | null = null;
  const storeTimeout = deadlines.create(() =>
    rejectOperation?.(new Error(`No result after ${STORE_TIMEOUT_MS} ms`)),
  );
  let ownedResultCount = 0;

  async function applyStatus(status: BillingStatus): Promise<void> {
    if (status.isOwned) {
      ownedResultCount += 1;
    }
    await entitlement.applyBillingStatus(status);
  }

  /** Ignores a "not owned" if an "owned" arrived while `query` was pending. */
  async function verifyOwnership(
    query: Promise<BillingStatus>,
  ): Promise<boolean> {
    const countBeforeQuery = ownedResultCount;
    const status = await query;
    if (status.isOwned || ownedResultCount === countBeforeQuery) {
      await applyStatus(status);
    }
    return status.isOwned;
  }

  function verifyInBackground(): void {
    verifyOwnership(billing.getStatus()).catch(error =>
      logFailure('Verifying ownership', error),
    );
  }

  /** "Not owned" from `Billing.buy` is a cancel, which changes nothing. */
  async function buyPro(): Promise<boolean> {
    const status = await billing.buy();
    if (status.isOwned) {
      await applyStatus(status);
    }
    return status.isOwned;
  }

  function clearError(): void {
    store.setState({ error: null });
  }

  function restartTimeout(): void {
    const isWaiting =
      store.getState().operation !== null &&
      environment.getState().isForeground;
    storeTimeout.schedule(isWaiting ? STORE_TIMEOUT_MS : Infinity);
  }

  /** A result that arrives after the timeout still updates the entitlement. */
  function queryWithTimeout(operation: PurchaseOperation): Promise<boolean> {
    return new Promise((resolve, reject) => {
      rejectOperation = reject;
      const result =
        operation === 'buy' ? buyPro() : verifyOwnership(billing.restore());
      result.then(resolve, reject);
    });
  }

  async function runOperation(operation: PurchaseOperation): Promise<void> {
    if (store.getState().operation !== null) {
      return;
    }
    const isBuying = operation === 'buy';
    store.setState({ operation, error: null });
    try {
      if (await lock.runUnlocked(() => queryWithTimeout(operation))) {
        notices.show(isBuying ? 'purchased' : 'restored');
      } else if (!isBuying) {
        store.setState({ error: 'nothingToRestore' });
      }
    } catch (error) {
      logFailure(`Billing.${operation}`, error);
      store.setState({ error: isBuying ? 'buyFailed' : 'restoreFailed' });
    } finally {
      store.setState({ operation: null });
    }
  }

  return {
    ...store,
    buy: () => runOperation('buy'),
    restore: () => runOperation('restore'),
    start() {
      verifyInBackground();
      environment.watchResume(verifyInBackground);
      watchState(environment, state => state.isForeground, restartTimeout);
      watchState(store, state => state.operation, restartTimeout);
      watchState(screen, state => state.isSettingsOpen, clearError);
      watchState(storage, state => state.values.entitlementState, clearError);
    },
  };
}
