import { createStore } from 'zustand/vanilla';
import type { Launcher } from '../types/services';
import type { ReadableStore } from '../types/store';
import { getEnforcedLockMode } from '../utils/entitlement';
import { logFailure } from '../utils/logFailure';
import { watchState } from '../utils/watchState';
import type { EnvironmentStore } from './environmentStore';
import type { LockStore } from './lockStore';
import type { NoticeStore } from './noticeStore';
import type { PinPromptStore } from './pin/pinPromptStore';
import type { StorageStore } from './storageStore';

export interface HomeAppState {
  isHomeApp: boolean;
}

export interface HomeAppStore extends ReadableStore<HomeAppState> {
  start(): void;
  openHomeChooser(): Promise<void>;
  openAndroidSettings(): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  environment: EnvironmentStore;
  lock: LockStore;
  pinPrompt: PinPromptStore;
  notices: NoticeStore;
  launcher: Launcher;
}

export function createHomeAppStore({
  storage,
  environment,
  lock,
  pinPrompt,
  notices,
  launcher,
}: Dependencies): HomeAppStore {
  const store = createStore<HomeAppState>(() => ({ isHomeApp: false }));

  async function readHomeStatus(): Promise<void> {
    try {
      store.setState({ isHomeApp: await launcher.isHomeApp() });
    } catch (error) {
      logFailure('Reading the home app', error);
    }
  }

  async function openSystemScreen(open: () => Promise<void>): Promise<void> {
    const isLocked = getEnforcedLockMode(storage.getValues()) !== 'none';
    if (!isLocked || (await pinPrompt.requestPin())) {
      await notices.report(lock.runUnlocked(open), {
        failure: 'systemScreenFailed',
      });
    }
  }

  return {
    ...store,
    start() {
      readHomeStatus();
      environment.watchResume(readHomeStatus);
      // The device owner lock makes Sconce the home app while it is active.
      watchState(lock, state => state.activeMode, readHomeStatus);
    },
    openHomeChooser: () => openSystemScreen(() => launcher.openHomeChooser()),
    openAndroidSettings: () =>
      openSystemScreen(() => launcher.openAndroidSettings()),
  };
}
