import type { LockMode } from '../src/types/model';
import type { DeviceLock } from '../src/types/services';
import type { FakeLifecycle } from './lifecycle.fake';
import type { FakeProcess } from './process.fake';

/** `ask` leaves Android's pinning dialog open until `answerPinning`. */
export type PinningAnswer = 'accept' | 'decline' | 'ask';

export interface FakeDeviceLock {
  isDeviceOwner: boolean;
  activeMode: LockMode;
  pinningAnswer: PinningAnswer;
  isPinningDialogOpen: boolean;
  pinningRequestCount: number;
  /** The time from a start or stop until `activeMode` follows. */
  modeDelayMs: number;
  /** Makes `startLock`, `stopLock` and `removeDeviceOwner` reject. */
  isFailing: boolean;
  answerPinning(isAccepted: boolean): void;
  /** Android's unpin gesture. It has no effect on a device owner's lock. */
  unpinByGesture(): void;
  createService(appProcess: FakeProcess): DeviceLock;
}

export function createFakeDeviceLock(lifecycle: FakeLifecycle): FakeDeviceLock {
  let modeTimer: ReturnType<typeof setTimeout> | undefined;

  function applyMode(mode: LockMode): void {
    clearTimeout(modeTimer);
    if (fake.modeDelayMs === 0) {
      fake.activeMode = mode;
      return;
    }
    modeTimer = setTimeout(() => {
      fake.activeMode = mode;
    }, fake.modeDelayMs);
  }

  function throwIfFailing(): void {
    if (fake.isFailing) {
      throw new Error('The lock service failed');
    }
  }

  function startLock(mode: Exclude<LockMode, 'none'>): void {
    throwIfFailing();
    if (!lifecycle.isForeground()) {
      throw new Error('startLock requires a resumed activity');
    }
    if (mode === 'deviceOwner') {
      if (!fake.isDeviceOwner) {
        throw new Error('The app is not the device owner');
      }
      applyMode(mode);
    } else if (fake.activeMode === 'none') {
      fake.pinningRequestCount += 1;
      fake.isPinningDialogOpen = true;
      if (fake.pinningAnswer !== 'ask') {
        fake.answerPinning(fake.pinningAnswer === 'accept');
      }
    }
  }

  function stopLock(): void {
    throwIfFailing();
    applyMode('none');
  }

  const fake: FakeDeviceLock = {
    isDeviceOwner: false,
    activeMode: 'none',
    pinningAnswer: 'accept',
    isPinningDialogOpen: false,
    pinningRequestCount: 0,
    modeDelayMs: 0,
    isFailing: false,

    answerPinning(isAccepted) {
      if (fake.isPinningDialogOpen && isAccepted) {
        applyMode('pinning');
      }
      fake.isPinningDialogOpen = false;
    },

    unpinByGesture() {
      if (fake.activeMode === 'pinning') {
        fake.activeMode = 'none';
      }
    },

    createService(appProcess) {
      // No lock survives a restart. The device owner does.
      clearTimeout(modeTimer);
      fake.activeMode = 'none';
      fake.isPinningDialogOpen = false;
      return {
        getStatus: () =>
          appProcess.run(() => ({
            isDeviceOwner: fake.isDeviceOwner,
            activeMode: fake.activeMode,
          })),
        startLock: mode => appProcess.run(() => startLock(mode)),
        stopLock: () => appProcess.run(stopLock),
        removeDeviceOwner: () =>
          appProcess.run(() => {
            stopLock();
            fake.isDeviceOwner = false;
          }),
      };
    },
  };
  return fake;
}
