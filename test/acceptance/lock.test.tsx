import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../dev/credentials';
import { seedPin, type ScenarioName } from '../../dev/scenarios';
import type { LockMode } from '../../src/types/model';
import { muteConsole } from '../muteConsole';
import { advanceTime, renderApp, runInAct } from '../renderApp';
import {
  enterDigits,
  openSettingsWithPin,
  pressSheetButton,
} from './support/sheetActions';
import {
  openSection,
  openSettings,
  pressButton,
  pressElement,
  pressSwitch,
} from './support/userActions';

const COMMAND =
  'adb shell dpm set-device-owner app.sconce.panel/.PanelAdminReceiver';

async function renderLockSection(
  lockMode: LockMode,
  { isDeviceOwner = false, scenario = 'owned' as ScenarioName } = {},
) {
  const app = await renderApp({
    scenario,
    values: { lockMode },
    setUpDevice({ deviceLock }) {
      deviceLock.isDeviceOwner = isDeviceOwner;
    },
  });
  await (scenario === 'owned-with-pin'
    ? openSettingsWithPin(TEST_PIN)
    : openSettings());
  await openSection('Lock');
  return app;
}

function getMode(name: string) {
  return screen.getByRole('radio', { name });
}

muteConsole('warn');

describe('pinning', () => {
  test('locks the tablet after one confirmation', async () => {
    const { device } = await renderLockSection('none');

    await pressElement(getMode('Pinning'));

    expect(screen.getByText('Tablet is locked')).toBeOnTheScreen();
    expect(device.deviceLock.pinningRequestCount).toBe(1);
  });

  test('shows "not locked" when the request is declined', async () => {
    const { device } = await renderLockSection('none');
    device.deviceLock.pinningAnswer = 'decline';

    await pressElement(getMode('Pinning'));

    expect(screen.getByText('Tablet is not locked')).toBeOnTheScreen();
  });

  test('is applied again by "Lock now" after the unpin gesture', async () => {
    const { device } = await renderLockSection('pinning');
    device.deviceLock.unpinByGesture();
    await advanceTime(1000);

    await pressButton('Lock now');

    expect(device.deviceLock.activeMode).toBe('pinning');
  });

  test('is released for the camera permission dialog, and resumes', async () => {
    const { device } = await renderLockSection('pinning');
    await openSection('Wake');

    await pressSwitch('Wake with the camera');

    expect(device.systemScreens.lastScreen).toBe('permissionDialog');
    expect(device.deviceLock.activeMode).toBe('pinning');
  });
});

describe('device owner mode', () => {
  test('is refused until the command has run', async () => {
    await renderLockSection('none');

    await pressElement(getMode('Device owner'));

    expect(getMode('None')).toBeChecked();
    expect(screen.getByText(COMMAND)).toBeOnTheScreen();
  });

  test('has a button that copies the command', async () => {
    const { device } = await renderLockSection('none');

    await pressButton('Copy the device owner command');

    expect(device.clipboard.text).toBe(COMMAND);
  });

  test('becomes available while Settings is open', async () => {
    const { device } = await renderLockSection('none');

    device.deviceLock.isDeviceOwner = true;
    await advanceTime(1000);

    expect(screen.getByText('Sconce is the device owner')).toBeOnTheScreen();
  });

  test.each(['home', 'recents', 'notifications'] as const)(
    'blocks %s',
    async systemScreen => {
      const { device } = await renderLockSection('none', {
        isDeviceOwner: true,
      });
      await pressElement(getMode('Device owner'));

      await runInAct(() => device.systemScreens.open(systemScreen));

      expect(device.deviceLock.activeMode).toBe('deviceOwner');
      expect(device.systemScreens.currentScreen).toBeNull();
    },
  );
});

test.each(['Pinning', 'Device owner'])('%s needs Pro', async modeName => {
  await renderLockSection('none', { isDeviceOwner: true, scenario: 'free' });

  expect(getMode(modeName)).toBeDisabled();
});

describe('Exit lock', () => {
  test('unlocks the tablet and selects None', async () => {
    const { device } = await renderLockSection('pinning');

    await pressButton('Exit lock');

    expect(getMode('None')).toBeChecked();
    expect(device.deviceLock.activeMode).toBe('none');
  });

  test.each([
    [TEST_PIN, 'none'],
    ['0000', 'deviceOwner'],
  ])('with the entry %s leaves the mode %s', async (digits, expectedMode) => {
    const { device } = await renderLockSection('deviceOwner', {
      isDeviceOwner: true,
      scenario: 'owned-with-pin',
    });
    await pressButton('Exit lock');

    await enterDigits(digits);

    expect(device.deviceLock.activeMode).toBe(expectedMode);
  });

  test('still shows "locked" when Android does not unlock', async () => {
    const { device } = await renderLockSection('pinning');
    device.deviceLock.isFailing = true;

    await pressButton('Exit lock');

    expect(screen.getByText('Tablet is locked')).toBeOnTheScreen();
  });
});

describe('Remove device owner', () => {
  const REMOVE = 'Remove device owner';

  test.each(['free', 'trial', 'trial-expired', 'owned'] as const)(
    'works in the %s state',
    async scenario => {
      const { device } = await renderLockSection('deviceOwner', {
        isDeviceOwner: true,
        scenario,
      });
      await pressButton(REMOVE);

      await pressSheetButton(REMOVE);

      expect(device.deviceLock).toMatchObject({
        isDeviceOwner: false,
        activeMode: 'none',
      });
    },
  );

  test('does nothing on Cancel', async () => {
    const { device } = await renderLockSection('none', { isDeviceOwner: true });
    await pressButton(REMOVE);

    await pressSheetButton('Cancel');

    expect(device.deviceLock.isDeviceOwner).toBe(true);
  });

  test.each([
    [TEST_PIN, false],
    ['0000', true],
  ])(
    'with a paused PIN and the entry %s keeps the owner: %p',
    async (digits, isDeviceOwner) => {
      const { device } = await renderApp({
        scenario: 'trial-expired',
        setUpDevice: seedPin,
      });
      device.deviceLock.isDeviceOwner = true;
      await openSettings('Lock');
      await pressButton(REMOVE);
      await pressSheetButton(REMOVE);

      await enterDigits(digits);

      expect(device.deviceLock.isDeviceOwner).toBe(isDeviceOwner);
    },
  );
});
