import { TEST_PIN } from '../../dev/credentials';
import { seedPin } from '../../dev/scenarios';
import { muteConsole } from '../../test/muteConsole';
import { advanceTime, startStores } from '../../test/startStores';
import { submitDigits } from '../../test/stores/submitDigits';
import { MINUTE_MS, TRIAL_DURATION_MS } from '../constants/limits';
import type { LockMode } from '../types/model';

function startTrialWithPin(lockMode: LockMode) {
  return startStores({
    scenario: 'trial',
    values: { lockMode },
    async setUpDevice(device) {
      device.deviceLock.isDeviceOwner = true;
      await seedPin(device);
    },
  });
}

test.each([
  ['none', 'pinning', false],
  ['none', 'deviceOwner', false],
  ['pinning', 'pinning', false],
  ['pinning', 'deviceOwner', false],
  ['pinning', 'none', true],
  ['deviceOwner', 'pinning', true],
  ['deviceOwner', 'none', true],
] as const)(
  'changing from %s to %s asks for the PIN: %p',
  async (oldMode, newMode, isPinRequested) => {
    const { stores } = await startTrialWithPin(oldMode);

    stores.lockActions.chooseMode(newMode);
    await advanceTime(0);

    expect(stores.pinPrompt.getState().step !== null).toBe(isPinRequested);
  },
);

test('no lock is stored without Pro', async () => {
  const { stores } = await startStores({ scenario: 'free' });

  await stores.lockActions.chooseMode('pinning');

  expect(stores.storage.getValues().lockMode).toBe('none');
});

test('no lock is stored when the trial ends during the PIN prompt', async () => {
  const { stores } = await startTrialWithPin('deviceOwner');
  stores.lockActions.chooseMode('pinning');
  jest.setSystemTime(Date.now() + TRIAL_DURATION_MS);
  await advanceTime(MINUTE_MS);

  await submitDigits(stores, TEST_PIN);

  expect(stores.storage.getValues().lockMode).toBe('none');
});

test('choosing the stored mode again requests pinning again', async () => {
  const { stores, device } = await startTrialWithPin('pinning');
  device.deviceLock.unpinByGesture();

  await stores.lockActions.chooseMode('pinning');

  expect(device.deviceLock.activeMode).toBe('pinning');
});

describe('a failure', () => {
  muteConsole('warn');

  test('to store the mode is reported', async () => {
    const { stores, device } = await startStores({ scenario: 'owned' });
    device.keyValueStorage.isWriteFailing = true;

    await stores.lockActions.chooseMode('pinning');

    expect(stores.notices.getState().notice).toBe('saveFailed');
  });

  test('to remove the device owner is reported', async () => {
    const { stores, device } = await startStores({ scenario: 'owned' });
    device.deviceLock.isFailing = true;
    stores.lockActions.removeDeviceOwner();

    stores.confirmation.respond(true);
    await advanceTime(0);

    expect(stores.notices.getState().notice).toBe('deviceOwnerFailed');
  });
});
