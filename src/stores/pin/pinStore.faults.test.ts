import { TEST_PIN, TEST_RECOVERY_CODE } from '../../../dev/credentials';
import { muteConsole } from '../../../test/muteConsole';
import { advanceTime, startStores } from '../../../test/startStores';
import { HOUR_MS, KEYSTORE_TIMEOUT_MS } from '../../constants/limits';
import { hasPin } from '../../utils/entitlement';

const OPTIONS = { scenario: 'owned-with-pin' } as const;

muteConsole('warn');

test.each([
  ['missing', undefined],
  ['truncated', '2000:73616c74:ae4d'],
])('a %s hash makes the PIN unreadable', async (_description, pinHash) => {
  const { stores, device } = await startStores(OPTIONS);
  device.secretStorage.secrets.pinHash = pinHash;

  expect(await stores.pin.verifyPin(TEST_PIN)).toBe('unreadable');
});

test('an attempt on an unreadable Keystore is not a failure', async () => {
  const { stores, device } = await startStores(OPTIONS);
  device.secretStorage.loseKeys();

  await stores.pin.verifyPin(TEST_PIN);

  expect(stores.storage.getValues().pinFailureCount).toBe(0);
});

test.each([
  [KEYSTORE_TIMEOUT_MS - 1, 'correct'],
  [KEYSTORE_TIMEOUT_MS + 1, 'unreadable'],
])('a Keystore that answers in %i ms gives %s', async (delayMs, expected) => {
  const { stores, device } = await startStores(OPTIONS);
  device.secretStorage.delayMs = delayMs;

  const result = stores.pin.verifyPin(TEST_PIN);
  await advanceTime(delayMs);

  expect(await result).toBe(expected);
});

test('the recovery code does not wait for a pending Keystore read', async () => {
  const { stores, device } = await startStores(OPTIONS);
  device.secretStorage.delayMs = HOUR_MS;
  stores.pin.verifyPin(TEST_PIN);
  const onResult = jest.fn();

  stores.pin.verifyRecoveryCode(TEST_RECOVERY_CODE).then(onResult);
  await advanceTime(0);

  expect(onResult).toHaveBeenCalledWith('correct');
});

test('the lockout starts even when storage cannot be written', async () => {
  const { stores, device } = await startStores({
    ...OPTIONS,
    values: { pinFailureCount: 4 },
  });
  device.keyValueStorage.isWriteFailing = true;

  await stores.pin.verifyPin('0000');

  expect(await stores.pin.verifyPin(TEST_PIN)).toBe('lockedOut');
});

test('the PIN can be removed when the Keystore cannot be written', async () => {
  const { stores, device } = await startStores(OPTIONS);
  device.secretStorage.isWriteFailing = true;

  await stores.pin.removePin();

  expect(hasPin(stores.storage.getValues())).toBe(false);
});
