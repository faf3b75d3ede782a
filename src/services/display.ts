import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { nativeBrightness } from '../specs/NativeBrightness';
import type { Display, Lifecycle } from '../types/services';

/** A window brightness of exactly 0 makes some tablets brighter. */
const MIN_WINDOW_BRIGHTNESS = 0.01;
/** Window brightness is linear, and perceived brightness is not. */
const GAMMA = 2.2;

function getWindowBrightness(level: number): number {
  return (
    MIN_WINDOW_BRIGHTNESS + (1 - MIN_WINDOW_BRIGHTNESS) * (level / 100) ** GAMMA
  );
}

export function createDisplay(lifecycle: Lifecycle): Display {
  let windowBrightness: number | null = null;
  let isKeptOn = false;

  // Both settings belong to one activity's window, and both calls do nothing
  // before the first resume, so each resume applies them again.
  lifecycle.subscribe(isForeground => {
    if (isForeground && windowBrightness !== null) {
      nativeBrightness.setWindowBrightness(windowBrightness);
    }
    if (isForeground && isKeptOn) {
      activateKeepAwake();
    }
  });

  return {
    setBrightness(level) {
      windowBrightness = getWindowBrightness(level);
      nativeBrightness.setWindowBrightness(windowBrightness);
    },
    keepScreenOn() {
      isKeptOn = true;
      activateKeepAwake();
    },
  };
}
