import type { Camera } from '../src/types/camera';
import type { FakeProcess } from './process.fake';
import type { FakeSystemScreens } from './systemScreens.fake';

export interface FakeCamera {
  hasFrontCamera: boolean;
  hasPermission: boolean;
  /** The user's answer in Android's permission dialog. */
  permissionAnswer: 'grant' | 'deny';
  permissionRequestCount: number;
  createService(appProcess: FakeProcess): Camera;
}

export function createFakeCamera(systemScreens: FakeSystemScreens): FakeCamera {
  async function requestPermission(appProcess: FakeProcess): Promise<boolean> {
    fake.permissionRequestCount += 1;
    if (fake.hasPermission || !systemScreens.open('permissionDialog')) {
      return fake.hasPermission;
    }
    return appProcess.run(() => {
      fake.hasPermission = fake.permissionAnswer === 'grant';
      systemScreens.close();
      return fake.hasPermission;
    });
  }

  const fake: FakeCamera = {
    hasFrontCamera: true,
    hasPermission: false,
    permissionAnswer: 'grant',
    permissionRequestCount: 0,

    createService: appProcess => ({
      getAccess: () =>
        appProcess.run(() => ({
          hasFrontCamera: fake.hasFrontCamera,
          hasPermission: fake.hasPermission,
        })),
      requestPermission: () =>
        appProcess.run(() => requestPermission(appProcess)),
    }),
  };
  return fake;
}
