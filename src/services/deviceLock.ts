import { nativeDeviceLock } from '../specs/NativeDeviceLock';
import type { LockMode } from '../types/model';
import type { DeviceLock, LockStatus } from '../types/services';

/** Indexed by ActivityManager's LOCK_TASK_MODE_NONE, _LOCKED and _PINNED. */
const MODE_BY_LOCK_TASK_STATE: LockMode[] = ['none', 'deviceOwner', 'pinning'];

async function getStatus(): Promise<LockStatus> {
  const { isDeviceOwner, lockTaskModeState } =
    await nativeDeviceLock.getLockState();
  return {
    isDeviceOwner,
    activeMode: MODE_BY_LOCK_TASK_STATE[lockTaskModeState],
  };
}

async function stopLock(): Promise<void> {
  // In this order: clearing the allowlist of a locked task finishes the task.
  await nativeDeviceLock.stopLockTask();
  const { isDeviceOwner } = await getStatus();
  if (isDeviceOwner) {
    await nativeDeviceLock.clearLockPolicies();
  }
}

async function startPinning(): Promise<void> {
  const { activeMode } = await getStatus();
  // A second request would show Android's confirmation again.
  if (activeMode === 'pinning') {
    return;
  }
  // startLockTask locks an allowlisted app, and the allowlist survives a restart.
  await stopLock();
  await nativeDeviceLock.startLockTask();
}

async function startDeviceOwnerLock(): Promise<void> {
  const { activeMode } = await getStatus();
  // Android keeps the mode of the first lock until that lock ends.
  if (activeMode === 'pinning') {
    await nativeDeviceLock.stopLockTask();
  }
  await nativeDeviceLock.applyLockPolicies();
  await nativeDeviceLock.startLockTask();
}

export function createDeviceLock(): DeviceLock {
  return {
    getStatus,
    startLock: mode =>
      mode === 'pinning' ? startPinning() : startDeviceOwnerLock(),
    stopLock,
    async removeDeviceOwner() {
      await stopLock();
      await nativeDeviceLock.clearDeviceOwner();
    },
  };
}
