import { advanceTime, startStores } from '../../../test/startStores';
import { pauseActivity } from '../../../test/stores/pauseActivity';
import type { Stores } from '../createStores';
import { getCameraWakeStatus } from './cameraWakeStore';

function getStatus({ storage, cameraWake }: Stores): string {
  return getCameraWakeStatus(storage.getValues(), cameraWake.getState());
}

test.each([
  [true, null, true, 'on'],
  [true, true, true, 'on'],
  [true, false, true, 'disabledByHub'],
  [false, true, true, 'off'],
  [false, null, false, 'off'],
  [true, true, false, 'permissionNeeded'],
])(
  'cameraWakeUser %s, cameraWakeAllowed %s and permission %s give %s',
  async (cameraWakeUser, cameraWakeAllowed, hasPermission, status) => {
    const { stores } = await startStores({
      values: { cameraWakeUser, cameraWakeAllowed },
      setUpDevice: ({ camera }) => {
        camera.hasPermission = hasPermission;
      },
    });

    expect(getStatus(stores)).toBe(status);
  },
);

test.each([
  [0, 5],
  [1, 1],
  [30, 30],
])(
  'switching it on changes standbyMinutes %i to %i',
  async (standbyMinutes, expectedMinutes) => {
    const { stores } = await startStores({ values: { standbyMinutes } });

    await stores.cameraWake.setEnabled(true);

    expect(stores.storage.getValues().standbyMinutes).toBe(expectedMinutes);
  },
);

test('a denied permission changes no setting', async () => {
  const { stores, device } = await startStores();
  device.camera.permissionAnswer = 'deny';

  await stores.cameraWake.setEnabled(true);

  expect(stores.storage.getValues()).toMatchObject({
    cameraWakeUser: false,
    standbyMinutes: 0,
  });
});

test('switching it off does not ask for the permission', async () => {
  const { stores, device } = await startStores();

  await stores.cameraWake.setEnabled(false);

  expect(device.camera.permissionRequestCount).toBe(0);
});

test('a permission granted in Android settings applies on return', async () => {
  const { stores, device } = await startStores({
    values: { cameraWakeUser: true },
  });
  device.camera.hasPermission = true;

  pauseActivity(device, 1000);
  await advanceTime(0);

  expect(getStatus(stores)).toBe('on');
});

test("the hub's override survives a restart", async () => {
  const { stores, restart } = await startStores();
  await stores.cameraWake.setEnabled(true);
  await stores.cameraWake.saveHubOverride(false);

  expect(getStatus(await restart())).toBe('disabledByHub');
});
