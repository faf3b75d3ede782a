import { TEST_PIN } from '../../dev/credentials';
import { muteConsole } from '../../test/muteConsole';
import { advanceTime, startStores } from '../../test/startStores';
import { submitDigits } from '../../test/stores/submitDigits';
import type { LockMode } from '../types/model';

function startWithPin(lockMode: LockMode) {
  return startStores({ scenario: 'owned-with-pin', values: { lockMode } });
}

muteConsole('warn');

describe.each([
  ['openHomeChooser', 'homeChooser'],
  ['openAndroidSettings', 'androidSettings'],
] as const)('%s', (action, systemScreen) => {
  test('needs no PIN on an unlocked tablet', async () => {
    const { stores, device } = await startWithPin('none');

    await stores.homeApp[action]();

    expect(device.systemScreens.currentScreen).toBe(systemScreen);
  });

  test('opens on a locked tablet after the PIN', async () => {
    const { stores, device } = await startWithPin('pinning');
    stores.homeApp[action]();

    await submitDigits(stores, TEST_PIN);

    expect(device.systemScreens.currentScreen).toBe(systemScreen);
  });

  test('keeps the lock when the PIN prompt is cancelled', async () => {
    const { stores, device } = await startWithPin('pinning');
    stores.homeApp[action]();

    stores.pinPrompt.cancel();
    await advanceTime(0);

    expect(device.deviceLock.activeMode).toBe('pinning');
  });

  test('reports a tablet that lacks the screen', async () => {
    const { stores, device } = await startWithPin('none');
    device.launcher.isFailing = true;

    await stores.homeApp[action]();

    expect(stores.notices.getState().notice).toBe('systemScreenFailed');
  });
});

test.each([true, false])('reads isHomeApp %p at launch', async isHomeApp => {
  const { stores } = await startStores({
    setUpDevice({ launcher }) {
      launcher.isHomeApp = isHomeApp;
    },
  });

  expect(stores.homeApp.getState()).toEqual({ isHomeApp });
});

test('reads the choice on return from the home chooser', async () => {
  const { stores, device } = await startStores();
  await stores.homeApp.openHomeChooser();

  device.launcher.chooseAsHomeApp();
  await advanceTime(0);

  expect(stores.homeApp.getState().isHomeApp).toBe(true);
});

test('reads the home app again when the lock changes', async () => {
  const { stores, device } = await startWithPin('none');
  device.launcher.isHomeApp = true;

  await stores.lockActions.chooseMode('pinning');
  await advanceTime(0);

  expect(stores.homeApp.getState().isHomeApp).toBe(true);
});
