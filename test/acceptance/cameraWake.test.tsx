import { screen } from '@testing-library/react-native';
import type { FakeCamera } from '../../dev/camera.fake';
import type { CameraScene } from '../../dev/cameraFrames';
import type { FakeDevice } from '../../dev/createFakeDevice';
import { MINUTE_MS } from '../../src/constants/limits';
import type { StoredValues } from '../../src/types/model';
import { muteConsole } from '../muteConsole';
import { advanceTime, renderApp } from '../renderApp';
import { isStandbyShown } from './support/screenQueries';
import {
  enterStandby,
  openSettings,
  pressButton,
  pressSwitch,
  sendHubCommand,
} from './support/userActions';

const CAMERA_SWITCH = 'Wake with the camera';

async function renderWithCameraWake(
  values: Partial<StoredValues> = {},
  cameraFields: Partial<FakeCamera> = {},
): Promise<FakeDevice> {
  const { device } = await renderApp({
    scenario: 'owned',
    values: { cameraWakeUser: true, standbyMinutes: 1, ...values },
    setUpDevice: ({ camera }) => {
      Object.assign(camera, { hasPermission: true }, cameraFields);
    },
  });
  return device;
}

async function showScene(
  device: FakeDevice,
  scene: CameraScene,
): Promise<void> {
  device.presenceCamera.setScene(scene);
  await advanceTime(3000);
}

test.each([
  ['emptyRoom', 'person', true],
  ['lightOff', 'lightOn', true],
  ['emptyRoom', 'lightOff', false],
  ['emptyRoom', 'emptyRoom', false],
] as const)(
  '%s, then %s, wakes the panel: %s',
  async (first, next, isAwake) => {
    const device = await renderWithCameraWake();
    device.presenceCamera.setScene(first);
    await enterStandby(device);

    await showScene(device, next);

    expect(!isStandbyShown()).toBe(isAwake);
  },
);

describe('a camera wake', () => {
  async function wakeByCamera(): Promise<FakeDevice> {
    const device = await renderWithCameraWake();
    await enterStandby(device);
    await showScene(device, 'person');
    return device;
  }

  test('does not reload the page', async () => {
    const device = await wakeByCamera();

    expect(device.pageViews.mountCount).toBe(1);
  });

  test('closes the camera', async () => {
    const device = await wakeByCamera();

    expect(device.presenceCamera.getSessionCount()).toBe(0);
  });

  test('restarts the idle timeout', async () => {
    await wakeByCamera();

    await advanceTime(MINUTE_MS - 5000);

    expect(isStandbyShown()).toBe(false);
  });
});

describe('after the hub turns camera wake off', () => {
  async function renderOverridden(): Promise<FakeDevice> {
    const device = await renderWithCameraWake();
    await sendHubCommand(device, '/api/camera-wake', { allowed: false });
    await enterStandby(device);
    return device;
  }

  test('the camera never opens', async () => {
    const device = await renderOverridden();

    expect(device.presenceCamera.openCount).toBe(0);
  });

  test('a person does not wake the panel', async () => {
    const device = await renderOverridden();

    await showScene(device, 'person');

    expect(isStandbyShown()).toBe(true);
  });

  test('a tap wakes the panel', async () => {
    await renderOverridden();

    await pressButton('Wake the panel');

    expect(isStandbyShown()).toBe(false);
  });

  test('"Clear override" lets a person wake the panel again', async () => {
    const device = await renderOverridden();
    await openSettings('Wake');

    await pressButton('Clear override');
    await enterStandby(device);
    await showScene(device, 'person');

    expect(isStandbyShown()).toBe(false);
  });
});

describe('the Wake section', () => {
  test.each([
    ['On', {}, {}],
    ['Turned off by your hub', { cameraWakeAllowed: false }, {}],
    ['Camera permission needed', {}, { hasPermission: false }],
    ['This tablet has no front camera', {}, { hasFrontCamera: false }],
  ])('can show "%s"', async (status, values, cameraFields) => {
    await renderWithCameraWake(values, cameraFields);

    await openSettings('Wake');

    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  test('shows "Off" once the switch is off', async () => {
    await renderWithCameraWake();
    await openSettings('Wake');
    const offCount = screen.queryAllByText('Off').length;

    await pressSwitch(CAMERA_SWITCH);

    expect(screen.getAllByText('Off')).toHaveLength(offCount + 1);
  });

  test('says that switching on also switched standby on', async () => {
    await renderWithCameraWake({ cameraWakeUser: false, standbyMinutes: 0 });
    await openSettings('Wake');

    await pressSwitch(CAMERA_SWITCH);

    expect(screen.getByText(/standby now starts after 5 min/)).toBeVisible();
  });

  test('disables the switch without a front camera', async () => {
    await renderWithCameraWake({}, { hasFrontCamera: false });

    await openSettings('Wake');

    expect(screen.getByRole('switch', { name: CAMERA_SWITCH })).toBeDisabled();
  });
});

describe.each(['error', 'stalled'] as const)('with the fault %s', fault => {
  muteConsole('warn');

  async function renderWithFault(): Promise<FakeDevice> {
    const device = await renderWithCameraWake();
    device.presenceCamera.fault = fault;
    await enterStandby(device);
    await advanceTime(5000);
    return device;
  }

  test('the Wake section shows a camera error', async () => {
    await renderWithFault();

    await openSettings('Wake');

    expect(screen.getByText(/^Camera error/)).toBeOnTheScreen();
  });

  test('a person wakes the panel once the camera has recovered', async () => {
    const device = await renderWithFault();
    device.presenceCamera.fault = 'none';
    await advanceTime(12_000);

    await showScene(device, 'person');

    expect(isStandbyShown()).toBe(false);
  });
});
