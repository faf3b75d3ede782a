import { version } from '../package.json';
import type {
  BatteryStatus,
  DeviceInfo,
  TimeFormat,
} from '../src/types/services';
import type { FakeProcess } from './process.fake';

export interface FakeDeviceInfo extends TimeFormat, BatteryStatus {
  createService(appProcess: FakeProcess): DeviceInfo;
}

export function createFakeDeviceInfo(): FakeDeviceInfo {
  const fake: FakeDeviceInfo = {
    locale: 'en-US',
    is24Hour: true,
    batteryPercent: 87,
    isCharging: true,

    createService: appProcess => ({
      appVersion: version,
      getTimeFormat: () => ({ locale: fake.locale, is24Hour: fake.is24Hour }),
      getBatteryStatus: () =>
        appProcess.run(() => ({
          batteryPercent: fake.batteryPercent,
          isCharging: fake.isCharging,
        })),
    }),
  };
  return fake;
}
