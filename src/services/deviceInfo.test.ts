import { nativeBattery } from '../specs/NativeBattery';
import { nativeTimeFormat } from '../specs/NativeTimeFormat';
import { createDeviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.mock('../specs/NativeBattery', () => ({
  nativeBattery: { getBatteryState: jest.fn() },
}));
jest.mock('../specs/NativeTimeFormat', () => ({
  nativeTimeFormat: { getLanguageTag: jest.fn(), is24HourFormat: jest.fn() },
}));

const BATTERY = { isPresent: true, level: 200, scale: 255, status: 3 };
const { getBatteryState } = jest.mocked(nativeBattery);
const { getLanguageTag, is24HourFormat } = jest.mocked(nativeTimeFormat);
const deviceInfo = createDeviceInfo();

test('the time format follows a change of the system settings', () => {
  getLanguageTag.mockReturnValueOnce('en-US').mockReturnValueOnce('de-DE');
  is24HourFormat.mockReturnValueOnce(false).mockReturnValueOnce(true);
  deviceInfo.getTimeFormat();

  expect(deviceInfo.getTimeFormat()).toEqual({
    locale: 'de-DE',
    is24Hour: true,
  });
});

test('batteryPercent is the rounded ratio of level to scale', async () => {
  getBatteryState.mockResolvedValue(BATTERY);

  expect(await deviceInfo.getBatteryStatus()).toMatchObject({
    batteryPercent: 78,
  });
});

test('batteryPercent is null without a battery', async () => {
  getBatteryState.mockResolvedValue({ ...BATTERY, isPresent: false });

  expect(await deviceInfo.getBatteryStatus()).toMatchObject({
    batteryPercent: null,
  });
});

test.each([
  ['CHARGING', true, 2],
  ['DISCHARGING', false, 3],
  ['NOT_CHARGING', false, 4],
  ['FULL', true, 5],
])('BATTERY_STATUS_%s has isCharging %s', async (_name, isCharging, status) => {
  getBatteryState.mockResolvedValue({ ...BATTERY, status });

  expect(await deviceInfo.getBatteryStatus()).toMatchObject({ isCharging });
});
