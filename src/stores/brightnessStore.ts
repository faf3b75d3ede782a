import { createStore } from 'zustand/vanilla';
import type { Display } from '../types/services';
import type { ReadableStore } from '../types/store';
import { watchState } from '../utils/watchState';
import type { ScreenStore } from './screenStore';
import type { StandbyStore } from './standbyStore';
import type { StorageStore } from './storageStore';

export interface BrightnessState {
  /** The slider's level during a drag. It is applied but not stored. */
  previewLevel: number | null;
}

export interface BrightnessStore extends ReadableStore<BrightnessState> {
  start(): void;
  previewLevel(level: number): void;
  saveLevel(level: number): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  standby: StandbyStore;
  screen: ScreenStore;
  display: Display;
}

export function createBrightnessStore({
  storage,
  standby,
  screen,
  display,
}: Dependencies): BrightnessStore {
  const store = createStore<BrightnessState>(() => ({ previewLevel: null }));
  let appliedLevel: number | null = null;

  function getLevel(): number {
    const { isAsleep, isScheduledTime } = standby.getState();
    const { brightness } = storage.getValues();
    if (isAsleep) {
      return isScheduledTime ? 0 : Math.round(brightness / 2);
    }
    return store.getState().previewLevel ?? brightness;
  }

  function applyLevel(): void {
    const level = getLevel();
    if (level !== appliedLevel) {
      appliedLevel = level;
      display.setBrightness(level);
    }
  }

  function endPreview(): void {
    store.setState({ previewLevel: null });
  }

  return {
    ...store,
    start() {
      applyLevel();
      [storage, standby, store].forEach(source => source.subscribe(applyLevel));
      // The hub can close Settings during a drag.
      watchState(screen, state => state.isSettingsOpen, endPreview);
    },
    previewLevel: level => store.setState({ previewLevel: level }),
    saveLevel: level => storage.save({ brightness: level }).finally(endPreview),
  };
}
