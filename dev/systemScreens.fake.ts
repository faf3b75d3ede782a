import type { FakeDeviceLock } from './deviceLock.fake';
import type { FakeLifecycle } from './lifecycle.fake';

export type SystemScreen =
  | 'androidSettings'
  | 'home'
  | 'homeChooser'
  | 'notifications'
  | 'permissionDialog'
  | 'recents'
  | 'store';

/** The parts of Android that cover the app, and that a lock blocks. */
export interface FakeSystemScreens {
  currentScreen: SystemScreen | null;
  /** The screen that opened most recently, even if it has closed since. */
  lastScreen: SystemScreen | null;
  /** Covers and pauses the app. Returns false when a lock blocks the screen. */
  open(screen: SystemScreen): boolean;
  /** Returns to the app and resumes it. */
  close(): void;
}

export function createFakeSystemScreens(
  lifecycle: FakeLifecycle,
  deviceLock: FakeDeviceLock,
): FakeSystemScreens {
  const fake: FakeSystemScreens = {
    currentScreen: null,
    lastScreen: null,

    open(screen) {
      if (deviceLock.activeMode !== 'none') {
        return false;
      }
      fake.currentScreen = screen;
      fake.lastScreen = screen;
      lifecycle.pause();
      return true;
    },

    close() {
      fake.currentScreen = null;
      lifecycle.resume();
    },
  };
  return fake;
}
