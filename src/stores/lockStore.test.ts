import { muteConsole } from '../../test/muteConsole';
import { advanceTime, startStores } from '../../test/startStores';
import { pauseActivity } from '../../test/stores/pauseActivity';
import type { LockMode } from '../types/model';

const LOCK_MODES = ['pinning', 'deviceOwner'] as const;

function startLocked(lockMode: LockMode) {
  return startStores({
    scenario: 'owned',
    values: { lockMode },
    setUpDevice({ deviceLock }) {
      deviceLock.isDeviceOwner = true;
    },
  });
}

function startWithDeclinedPinning() {
  return startStores({
    scenario: 'owned',
    values: { lockMode: 'pinning' },
    setUpDevice({ deviceLock }) {
      deviceLock.pinningAnswer = 'decline';
    },
  });
}

muteConsole('warn');

describe('at launch', () => {
  test.each(LOCK_MODES)('the stored mode %s is applied', async lockMode => {
    const { device } = await startLocked(lockMode);

    expect(device.deviceLock.activeMode).toBe(lockMode);
  });

  test('a stored mode is not applied without Pro', async () => {
    const { device } = await startStores({
      scenario: 'free',
      values: { lockMode: 'pinning' },
    });

    expect(device.deviceLock.activeMode).toBe('none');
  });

  test('device owner mode falls back to pinning without an owner', async () => {
    const { device } = await startStores({
      scenario: 'owned',
      values: { lockMode: 'deviceOwner' },
    });

    expect(device.deviceLock.activeMode).toBe('pinning');
  });

  test('policies that outlasted a restart are cleared in mode none', async () => {
    const stopLock = jest.fn(async () => {});

    await startStores({
      scenario: 'trial-expired',
      services: {
        deviceLock: {
          getStatus: async () => ({ isDeviceOwner: true, activeMode: 'none' }),
          startLock: jest.fn(),
          stopLock,
          removeDeviceOwner: jest.fn(),
        },
      },
    });

    expect(stopLock).toHaveBeenCalled();
  });
});

describe('a change of mode', () => {
  test('waits for the app to be in the foreground', async () => {
    const { stores, device } = await startLocked('none');
    device.lifecycle.pause();
    await stores.storage.save({ lockMode: 'pinning' });
    await advanceTime(0);

    device.lifecycle.resume();
    await advanceTime(0);

    expect(device.deviceLock.activeMode).toBe('pinning');
  });

  test.each([
    ['none', 'pinning'],
    ['deviceOwner', 'none'],
  ] as const)('from %s to %s is retried', async (oldMode, lockMode) => {
    const { stores, device } = await startLocked(oldMode);
    device.deviceLock.isFailing = true;
    await stores.storage.save({ lockMode });
    await advanceTime(0);

    device.deviceLock.isFailing = false;
    await advanceTime(1000);

    expect(device.deviceLock.activeMode).toBe(lockMode);
  });

  test.each([
    ['deviceOwner', 'pinning'],
    ['pinning', 'deviceOwner'],
  ] as const)(
    'from %s to %s succeeds when Android unlocks with a delay',
    async (oldMode, lockMode) => {
      const { stores, device } = await startLocked(oldMode);
      device.deviceLock.modeDelayMs = 200;

      await stores.storage.save({ lockMode });
      await advanceTime(1000);

      expect(device.deviceLock.activeMode).toBe(lockMode);
    },
  );
});

describe('declined pinning', () => {
  test('is not requested again after a system screen', async () => {
    const { stores, device } = await startWithDeclinedPinning();
    await stores.homeApp.openAndroidSettings();

    device.systemScreens.close();
    await advanceTime(10_000);

    expect(device.deviceLock.pinningRequestCount).toBe(1);
  });

  test('is requested again after a restart', async () => {
    const { device, restart } = await startWithDeclinedPinning();

    await restart();

    expect(device.deviceLock.pinningRequestCount).toBe(2);
  });
});

describe('a system screen', () => {
  test('opens when Android unlocks with a delay', async () => {
    const { stores, device } = await startLocked('deviceOwner');
    device.deviceLock.modeDelayMs = 200;

    stores.homeApp.openAndroidSettings();
    await advanceTime(1000);

    expect(device.systemScreens.currentScreen).toBe('androidSettings');
  });

  test('keeps the tablet unlocked for as long as it is open', async () => {
    const { stores, device } = await startLocked('deviceOwner');

    await stores.homeApp.openAndroidSettings();
    await advanceTime(60_000);

    expect(device.deviceLock.activeMode).toBe('none');
  });

  test.each(LOCK_MODES)('is followed by %s on return', async lockMode => {
    const { stores, device } = await startLocked(lockMode);
    await stores.homeApp.openAndroidSettings();

    device.systemScreens.close();
    await advanceTime(0);

    expect(device.deviceLock.activeMode).toBe(lockMode);
  });

  test('is followed by the lock on return, before its result', async () => {
    const { stores, device } = await startLocked('deviceOwner');
    stores.lock.runUnlocked(() => {
      device.systemScreens.open('permissionDialog');
      return new Promise(() => {});
    });
    await advanceTime(0);

    device.systemScreens.close();
    await advanceTime(0);

    expect(device.deviceLock.activeMode).toBe('deviceOwner');
  });

  test('is followed by one pinning request when timers were stopped', async () => {
    const { stores, device } = await startLocked('pinning');
    await stores.homeApp.openAndroidSettings();
    device.deviceLock.pinningAnswer = 'decline';
    device.deviceLock.pinningRequestCount = 0;

    pauseActivity(device, 10_000);
    await advanceTime(0);

    expect(device.deviceLock.pinningRequestCount).toBe(1);
  });

  test.each([
    [2999, 'none'],
    [3000, 'deviceOwner'],
  ])('that has not opened after %i ms leaves %s', async (elapsedMs, mode) => {
    const { stores, device } = await startLocked('deviceOwner');

    await stores.lock.runUnlocked(async () => {});
    await advanceTime(elapsedMs);

    expect(device.deviceLock.activeMode).toBe(mode);
  });
});

test.each([
  ['deviceOwner', 'none'],
  ['pinning', 'pinning'],
] as const)(
  'removing the device owner in mode %s leaves %s',
  async (lockMode, expectedMode) => {
    const { stores, device } = await startLocked(lockMode);

    await stores.lock.removeDeviceOwner();
    await advanceTime(0);

    expect(device.deviceLock.activeMode).toBe(expectedMode);
  },
);
