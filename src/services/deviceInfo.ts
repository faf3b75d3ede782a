import { getVersion } from 'react-native-device-info';
import { nativeBattery } from '../specs/NativeBattery';
import { nativeTimeFormat } from '../specs/NativeTimeFormat';
import type { DeviceInfo } from '../types/services';

// Constants of android.os.BatteryManager.
const BATTERY_STATUS_CHARGING = 2;
const BATTERY_STATUS_FULL = 5;

export function createDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    // Read on each call: the activity outlives a change of either setting.
    getTimeFormat: () => ({
      locale: nativeTimeFormat.getLanguageTag(),
      is24Hour: nativeTimeFormat.is24HourFormat(),
    }),
    // react-native-device-info cannot tell a missing battery from an empty one.
    async getBatteryStatus() {
      const { isPresent, level, scale, status } =
        await nativeBattery.getBatteryState();
      return {
        batteryPercent: isPresent ? Math.round((level / scale) * 100) : null,
        isCharging:
          status === BATTERY_STATUS_CHARGING || status === BATTERY_STATUS_FULL,
      };
    },
  };
}
