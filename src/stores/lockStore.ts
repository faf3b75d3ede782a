import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../constants/limits';
import type { DeviceLock, LockStatus } from '../types/services';
import type { ReadableStore } from '../types/store';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';
import { createTaskQueue } from '../utils/createTaskQueue';
import { getEnforcedLockMode } from '../utils/entitlement';
import { logFailure } from '../utils/logFailure';
import { watchState } from '../utils/watchState';
import type { EnvironmentStore } from './environmentStore';
import type { ScreenStore } from './screenStore';
import type { StorageStore } from './storageStore';

const RETRY_DELAY_MS = SECOND_MS;
/** Android reports neither an unpin gesture nor a new device owner. */
const STATUS_POLL_INTERVAL_MS = SECOND_MS;
/** A system screen that has not opened after this long is not going to. */
const SYSTEM_SCREEN_TIMEOUT_MS = 3 * SECOND_MS;

/** Keeps Android's lock in line with the stored mode. */
export interface LockStore extends ReadableStore<LockStatus> {
  start(): void;
  /** For pinning, this shows Android's confirmation. */
  applyLock(): Promise<void>;
  /** Releases the lock for `action`, and applies it again on the user's return. */
  runUnlocked<Result>(action: () => Promise<Result>): Promise<Result>;
  removeDeviceOwner(): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  environment: EnvironmentStore;
  screen: ScreenStore;
  deviceLock: DeviceLock;
  deadlines: DeadlineGroup;
}

export function createLockStore({
  storage,
  environment,
  screen,
  deviceLock,
  deadlines,
}: Dependencies): LockStore {
  const store = createStore<LockStatus>(() => ({
    isDeviceOwner: false,
    activeMode: 'none',
  }));
  const enqueue = createTaskQueue();
  const retry = deadlines.create(applyLock);
  const statusPoll = deadlines.create(pollStatus);
  const systemScreenTimeout = deadlines.create(handleReturn);
  let unlockedActionCount = 0;
  /** Whether a lock is due once the user is back. Declined pinning is not. */
  let isLockPostponed = false;

  async function readStatus(): Promise<LockStatus> {
    const status = await deviceLock.getStatus();
    store.setState(status);
    return status;
  }

  function pollStatus(): void {
    readStatus().catch(error => logFailure('Reading the lock status', error));
    if (screen.getState().isSettingsOpen) {
      statusPoll.schedule(STATUS_POLL_INTERVAL_MS);
    }
  }

  async function changeLock(): Promise<void> {
    const { isDeviceOwner, activeMode } = await readStatus();
    const storedMode = getEnforcedLockMode(storage.getValues());
    const mode =
      storedMode === 'deviceOwner' && !isDeviceOwner ? 'pinning' : storedMode;
    // A device owner's policies outlast a restart, even when no lock is active.
    if (mode !== 'deviceOwner' && isDeviceOwner && activeMode === 'none') {
      await deviceLock.stopLock();
    } else if (activeMode !== 'none' && activeMode !== mode) {
      await deviceLock.stopLock();
    }
    isLockPostponed =
      mode !== 'none' &&
      (unlockedActionCount > 0 || !environment.getState().isForeground);
    if (mode !== 'none' && mode !== activeMode && !isLockPostponed) {
      await deviceLock.startLock(mode);
    }
    await readStatus();
  }

  async function applyLock(): Promise<void> {
    retry.cancel();
    try {
      await enqueue(changeLock);
    } catch (error) {
      logFailure('Applying the lock', error);
      retry.schedule(RETRY_DELAY_MS);
    }
  }

  async function releaseLock(): Promise<void> {
    if ((await readStatus()).activeMode !== 'none') {
      isLockPostponed = true;
      await deviceLock.stopLock();
    }
  }

  function handleReturn(): void {
    const isDeviceOwnerMode =
      store.getState().isDeviceOwner &&
      getEnforcedLockMode(storage.getValues()) === 'deviceOwner';
    if (isLockPostponed || isDeviceOwnerMode) {
      applyLock();
    }
  }

  return {
    ...store,
    applyLock,
    start() {
      applyLock();
      watchState(
        storage,
        state => getEnforcedLockMode(state.values),
        applyLock,
      );
      watchState(screen, state => state.isSettingsOpen, pollStatus);
      environment.watchResume(() => {
        systemScreenTimeout.cancel();
        handleReturn();
      });
    },
    async runUnlocked(action) {
      unlockedActionCount += 1;
      try {
        await enqueue(releaseLock);
        return await action();
      } finally {
        unlockedActionCount -= 1;
        systemScreenTimeout.schedule(SYSTEM_SCREEN_TIMEOUT_MS);
      }
    },
    async removeDeviceOwner() {
      if (storage.getValues().lockMode === 'deviceOwner') {
        await storage.save({ lockMode: 'none' });
      }
      await enqueue(() => deviceLock.removeDeviceOwner());
      await readStatus();
    },
  };
}
