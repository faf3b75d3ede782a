import { PermissionsAndroid } from 'react-native';
import { hasSystemFeature } from 'react-native-device-info';
import type { Camera } from '../types/camera';

const FRONT_CAMERA_FEATURE = 'android.hardware.camera.front';

/** Does not use vision-camera, whose import initializes CameraX. */
export function createCamera(): Camera {
  return {
    async getAccess() {
      const [hasFrontCamera, hasPermission] = await Promise.all([
        hasSystemFeature(FRONT_CAMERA_FEATURE),
        PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.CAMERA),
      ]);
      return { hasFrontCamera, hasPermission };
    },
    async requestPermission() {
      const result = await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.CAMERA,
      );
      return result === PermissionsAndroid.RESULTS.GRANTED;
    },
  };
}
