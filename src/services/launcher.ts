import { getBundleId } from 'react-native-device-info';
import { RNLauncherKitHelper } from 'react-native-launcher-kit';
import type { Launcher } from '../types/services';

export function createLauncher(): Launcher {
  return {
    async isHomeApp() {
      const homePackageName =
        await RNLauncherKitHelper.getDefaultLauncherPackageName();
      return homePackageName === getBundleId();
    },
    async openHomeChooser() {
      await RNLauncherKitHelper.openSetDefaultLauncher();
    },
    async openAndroidSettings() {
      RNLauncherKitHelper.goToSettings();
    },
  };
}
