import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../constants/limits';
import type { LockMode } from '../types/model';
import type { DeviceLock, LockStatus } from '../types/services';
import type { ReadableStore } from '../types/store';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';
import { createTaskQueue } from '../utils/createTaskQueue';
import { getEnforcedLockMode } from '../utils/entitlement';
import { logFailure } from '../utils/logFailure';
import { waitMs } from '../utils/timing';
import { watchState } from '../utils/watchState';
import type { EnvironmentStore } from './environmentStore';
import type { ScreenStore } from './screenStore';
import type { StorageStore } from './storageStore';

const RETRY_DELAY_MS = SECOND_MS;
/** Android reports neither an unpin gesture nor a new device owner. */
const STATUS_POLL_INTERVAL_MS = SECOND_MS;
/** A system screen that has not opened after this long is not going to. */
const SYSTEM_SCREEN_TIMEOUT_MS = 3 * SECOND_MS;
const UNLOCK_POLL_INTERVAL_MS = 50;
const UNLOCK_POLL_COUNT = 40;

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
  /** False once a lock has been requested, so declined pinning is not repeated. */
  let isSyncDue = false;
  let isReleasedForSystemScreen = false;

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

  function getTargetMode(): LockMode {
    const mode = getEnforcedLockMode(storage.getValues());
    const { isDeviceOwner } = store.getState();
    return mode === 'deviceOwner' && !isDeviceOwner ? 'pinning' : mode;
  }

  /** Android unlocks with a delay, and blocks other screens until it has. */
  async function stopLock(): Promise<void> {
    await deviceLock.stopLock();
    for (let pollIndex = 0; pollIndex < UNLOCK_POLL_COUNT; pollIndex += 1) {
      if ((await readStatus()).activeMode === 'none') {
        return;
      }
      await waitMs(UNLOCK_POLL_INTERVAL_MS);
    }
    throw new Error(`activeMode is not none after ${UNLOCK_POLL_COUNT} reads`);
  }

  async function syncLock(): Promise<void> {
    if (!isSyncDue) {
      return;
    }
    const { isDeviceOwner, activeMode } = await readStatus();
    const targetMode = getTargetMode();
    isSyncDue = false;
    if (targetMode !== 'none' && targetMode === activeMode) {
      return;
    }
    // A device owner's policies outlast a restart, even when no lock is active.
    const hasUnusedPolicies = isDeviceOwner && targetMode !== 'deviceOwner';
    if (activeMode !== 'none' || hasUnusedPolicies) {
      await stopLock();
    }
    if (targetMode === 'none') {
      return;
    }
    if (isReleasedForSystemScreen || !environment.getState().isForeground) {
      isSyncDue = true;
      return;
    }
    await deviceLock.startLock(targetMode);
    await readStatus();
  }

  async function applyLock(): Promise<void> {
    isSyncDue = true;
    retry.cancel();
    try {
      await enqueue(syncLock);
    } catch (error) {
      logFailure('Applying the lock', error);
      retry.schedule(RETRY_DELAY_MS);
    }
  }

  async function releaseLock(): Promise<void> {
    if ((await readStatus()).activeMode !== 'none') {
      isSyncDue = true;
      await stopLock();
    }
  }

  function handleReturn(): void {
    systemScreenTimeout.cancel();
    isReleasedForSystemScreen = false;
    // The device owner lock needs no confirmation, so it can always be repeated.
    if (isSyncDue || getTargetMode() === 'deviceOwner') {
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
      environment.watchResume(handleReturn);
    },
    async runUnlocked(action) {
      systemScreenTimeout.cancel();
      isReleasedForSystemScreen = true;
      try {
        await enqueue(releaseLock);
        return await action();
      } finally {
        systemScreenTimeout.schedule(SYSTEM_SCREEN_TIMEOUT_MS);
      }
    },
    async removeDeviceOwner() {
      if (storage.getValues().lockMode === 'deviceOwner') {
        await storage.save({ lockMode: 'none' });
      }
      await enqueue(async () => {
        await stopLock();
        await deviceLock.removeDeviceOwner();
      });
      // The removal ends pinning too.
      await applyLock();
    },
  };
}
