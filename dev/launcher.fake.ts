import type { Launcher } from '../src/types/services';
import type { FakeProcess } from './process.fake';
import type { FakeSystemScreens, SystemScreen } from './systemScreens.fake';

export interface FakeLauncher {
  isHomeApp: boolean;
  /** Makes both system screens reject, as on a tablet that lacks them. */
  isFailing: boolean;
  /** Selects Sconce in the open home chooser and returns to the app. */
  chooseAsHomeApp(): void;
  createService(appProcess: FakeProcess): Launcher;
}

export function createFakeLauncher(
  systemScreens: FakeSystemScreens,
): FakeLauncher {
  // Android reports no error when a lock blocks the screen.
  function openScreen(screen: SystemScreen): void {
    if (fake.isFailing) {
      throw new Error(`No activity handles ${screen}`);
    }
    systemScreens.open(screen);
  }

  const fake: FakeLauncher = {
    isHomeApp: false,
    isFailing: false,

    chooseAsHomeApp() {
      if (systemScreens.currentScreen !== 'homeChooser') {
        throw new Error('The home chooser is not open');
      }
      fake.isHomeApp = true;
      systemScreens.close();
    },

    createService: appProcess => ({
      isHomeApp: () => appProcess.run(() => fake.isHomeApp),
      openHomeChooser: () => appProcess.run(() => openScreen('homeChooser')),
      openAndroidSettings: () =>
        appProcess.run(() => openScreen('androidSettings')),
    }),
  };
  return fake;
}
