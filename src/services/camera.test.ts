import { PermissionsAndroid } from 'react-native';
import { createCamera } from './camera';

jest.mock('react-native-device-info', () => ({
  hasSystemFeature: async (feature: string) =>
    feature === 'android.hardware.camera.front',
}));

test('getAccess reports the front camera and the permission separately', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

  expect(await createCamera().getAccess()).toEqual({
    hasFrontCamera: true,
    hasPermission: false,
  });
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
] as const)('the dialog result %s resolves %s', async (result, expected) => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

  expect(await createCamera().requestPermission()).toBe(expected);
});
