import { TEST_PIN, TEST_RECOVERY_CODE } from '../../../dev/credentials';
import { muteConsole } from '../../../test/muteConsole';
import type { LaunchOptions } from '../../../test/prepareDevice';
import { advanceTime, startStores } from '../../../test/startStores';
import { submitDigits } from '../../../test/stores/submitDigits';
import { hasPin } from '../../utils/entitlement';

const NEW_PIN = '5678';

async function startAtPinRequest(values?: LaunchOptions['values']) {
  const app = await startStores({ scenario: 'owned-with-pin', values });
  const onResult = jest.fn();
  app.stores.pinPrompt.requestPin().then(onResult);
  return { ...app, onResult };
}

async function startAtNewPin() {
  const app = await startStores({ scenario: 'owned' });
  app.stores.pinPrompt.choosePin();
  await advanceTime(0);
  return app;
}

async function startAtRecoveryCode() {
  const app = await startAtNewPin();
  await submitDigits(app.stores, NEW_PIN);
  await submitDigits(app.stores, NEW_PIN);
  return app;
}

muteConsole('warn');

describe('choosing a PIN', () => {
  test.each([
    ['123', { name: 'choosePin' }],
    ['1234', { name: 'repeatPin', newPin: '1234' }],
    ['12345678', { name: 'repeatPin', newPin: '12345678' }],
    ['123456789', { name: 'repeatPin', newPin: '12345678' }],
  ])('the digits %s lead to %j', async (digits, step) => {
    const { stores } = await startAtNewPin();

    await submitDigits(stores, digits);

    expect(stores.pinPrompt.getState().step).toEqual(step);
  });

  test.each([
    ['', null],
    ['123', 'tooShort'],
  ])('the digits "%s" give the error %s', async (digits, error) => {
    const { stores } = await startAtNewPin();

    await submitDigits(stores, digits);

    expect(stores.pinPrompt.getState().error).toBe(error);
  });

  test('cancelling at the recovery code says that no PIN was set', async () => {
    const { stores } = await startAtRecoveryCode();

    stores.pinPrompt.cancel();

    expect(stores.notices.getState().notice).toBe('pinNotSet');
  });

  test.each(['free', 'trial-expired'] as const)(
    'does not start in the %s state',
    async scenario => {
      const { stores } = await startStores({ scenario });

      await stores.pinPrompt.choosePin();

      expect(stores.pinPrompt.getState().step).toBeNull();
    },
  );

  test.each([
    [0, false],
    [499, false],
    [500, true],
  ])(
    'a tap %i ms after the recovery code appeared sets the PIN: %p',
    async (elapsedMs, isPinSet) => {
      const { stores } = await startAtRecoveryCode();
      await advanceTime(elapsedMs);

      await stores.pinPrompt.submit();

      expect(hasPin(stores.storage.getValues())).toBe(isPinSet);
    },
  );

  test('a restart at the recovery code leaves no PIN', async () => {
    const { restart } = await startAtRecoveryCode();

    const { storage } = await restart();

    expect(hasPin(storage.getValues())).toBe(false);
  });
});

describe('a request for the PIN', () => {
  test('counts a double tap on the confirm key once', async () => {
    const { stores } = await startAtPinRequest();
    [...'0000'].forEach(digit => stores.pinPrompt.appendDigit(digit));

    await Promise.all([stores.pinPrompt.submit(), stores.pinPrompt.submit()]);

    expect(stores.storage.getValues().pinFailureCount).toBe(1);
  });

  test('is refused when a second request replaces it', async () => {
    const { stores, onResult } = await startAtPinRequest();

    stores.pinPrompt.requestPin();
    await submitDigits(stores, TEST_PIN);

    expect(onResult).toHaveBeenCalledWith(false);
  });

  test('is not granted by the PIN of a cancelled request', async () => {
    const { stores, device } = await startAtPinRequest();
    device.secretStorage.delayMs = 1000;
    await submitDigits(stores, TEST_PIN);
    stores.pinPrompt.cancel();
    const onResult = jest.fn();

    stores.pinPrompt.requestPin().then(onResult);
    await advanceTime(1000);

    expect(onResult).not.toHaveBeenCalled();
  });

  test('counts a failure that is cancelled during verification', async () => {
    const { stores, device } = await startAtPinRequest();
    device.secretStorage.delayMs = 1000;
    await submitDigits(stores, '0000');

    stores.pinPrompt.cancel();
    await advanceTime(1000);

    expect(stores.storage.getValues().pinFailureCount).toBe(1);
  });

  test('accepts no digit during a lockout', async () => {
    const { stores } = await startAtPinRequest({ pinFailureCount: 4 });
    await submitDigits(stores, '0000');

    stores.pinPrompt.appendDigit('1');

    expect(stores.pinPrompt.getState().digits).toBe('');
  });

  test('does not count an incomplete recovery code', async () => {
    const { stores } = await startAtPinRequest();
    stores.pinPrompt.startRecovery();

    await submitDigits(stores, TEST_RECOVERY_CODE.slice(0, -1));

    expect(stores.storage.getValues().pinFailureCount).toBe(0);
  });

  test('is granted by the recovery code when the PIN cannot be removed', async () => {
    const { stores, device, onResult } = await startAtPinRequest();
    device.keyValueStorage.isWriteFailing = true;
    stores.pinPrompt.startRecovery();

    await submitDigits(stores, TEST_RECOVERY_CODE);

    expect(onResult).toHaveBeenCalledWith(true);
  });
});
