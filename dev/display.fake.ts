import type { Display } from '../src/types/services';
import type { FakeProcess } from './process.fake';

export interface FakeDisplay {
  /** The applied level, or null while the app has set none. */
  brightness: number | null;
  isKeptOn: boolean;
  createService(appProcess: FakeProcess): Display;
}

export function createFakeDisplay(): FakeDisplay {
  const fake: FakeDisplay = {
    brightness: null,
    isKeptOn: false,

    createService(appProcess) {
      fake.brightness = null;
      fake.isKeptOn = false;
      return {
        setBrightness(level) {
          if (appProcess.isAlive()) {
            fake.brightness = level;
          }
        },
        keepScreenOn() {
          if (appProcess.isAlive()) {
            fake.isKeptOn = true;
          }
        },
      };
    },
  };
  return fake;
}
