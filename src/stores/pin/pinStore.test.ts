import { TEST_PIN, TEST_RECOVERY_CODE } from '../../../dev/credentials';
import { advanceTime, startStores } from '../../../test/startStores';
import { HOUR_MS } from '../../constants/limits';
import { hasPin } from '../../utils/entitlement';

const WRONG_PIN = '0000';

function startWithPin(pinFailureCount = 0) {
  return startStores({
    scenario: 'owned-with-pin',
    values: { pinFailureCount },
  });
}

async function startLockedOut() {
  const app = await startWithPin(4);
  await app.stores.pin.verifyPin(WRONG_PIN);
  return app;
}

describe('failures', () => {
  test.each([
    [4, 'correct'],
    [5, 'lockedOut'],
  ])('after failure %i the PIN is %s', async (failureCount, result) => {
    const { stores } = await startWithPin(failureCount - 1);

    await stores.pin.verifyPin(WRONG_PIN);

    expect(await stores.pin.verifyPin(TEST_PIN)).toBe(result);
  });

  test('a wrong recovery code counts toward the same lockout', async () => {
    const { stores } = await startWithPin(4);

    await stores.pin.verifyRecoveryCode('000000000000');

    expect(await stores.pin.verifyPin(TEST_PIN)).toBe('lockedOut');
  });

  test('concurrent attempts cannot pass the fifth failure', async () => {
    const { stores } = await startWithPin(4);

    const verdicts = await Promise.all([
      stores.pin.verifyPin(WRONG_PIN),
      stores.pin.verifyPin(TEST_PIN),
    ]);

    expect(verdicts).toEqual(['wrong', 'lockedOut']);
  });

  test('a failure is not reported before it is stored', async () => {
    const { stores, device } = await startWithPin();
    device.keyValueStorage.holdWrites();
    const onResult = jest.fn();

    stores.pin.verifyPin(WRONG_PIN).then(onResult);
    await advanceTime(0);

    expect(onResult).not.toHaveBeenCalled();
  });

  test('the count survives a restart', async () => {
    const { stores, restart } = await startWithPin(2);
    await stores.pin.verifyPin(WRONG_PIN);

    const { storage } = await restart();

    expect(storage.getValues().pinFailureCount).toBe(3);
  });

  test('a correct PIN resets the count', async () => {
    const { stores } = await startWithPin(4);

    await stores.pin.verifyPin(TEST_PIN);

    expect(stores.storage.getValues().pinFailureCount).toBe(0);
  });

  test('a correct PIN does not wait for that reset to be stored', async () => {
    const { stores, device } = await startWithPin(1);
    device.keyValueStorage.holdWrites();
    const onResult = jest.fn();

    stores.pin.verifyPin(TEST_PIN).then(onResult);
    await advanceTime(0);

    expect(onResult).toHaveBeenCalledWith('correct');
  });
});

describe('a lockout', () => {
  test.each([
    [59_999, 0, 'lockedOut'],
    [60_000, 0, 'correct'],
    [59_999, HOUR_MS, 'lockedOut'],
    [60_000, -HOUR_MS, 'correct'],
  ])(
    'after %i ms, with the clock moved by %i ms, gives %s',
    async (elapsedMs, clockShiftMs, result) => {
      const { stores } = await startLockedOut();
      jest.setSystemTime(Date.now() + clockShiftMs);

      await advanceTime(elapsedMs);

      expect(await stores.pin.verifyPin(TEST_PIN)).toBe(result);
    },
  );

  test.each([
    [20_000, 39_999, 'lockedOut'],
    [20_000, 40_000, 'correct'],
    [60_000, 0, 'correct'],
    [-HOUR_MS, 59_999, 'lockedOut'],
    [-HOUR_MS, 60_000, 'correct'],
  ])(
    'after a restart that moved the clock by %i ms, and %i ms more, gives %s',
    async (downtimeMs, elapsedMs, result) => {
      const { restart } = await startLockedOut();
      const { pin } = await restart(downtimeMs);

      await advanceTime(elapsedMs);

      expect(await pin.verifyPin(TEST_PIN)).toBe(result);
    },
  );

  test('does not start over at each restart after the clock went back', async () => {
    const { restart } = await startLockedOut();
    await restart(-HOUR_MS);

    const { pin } = await restart(60_000);

    expect(await pin.verifyPin(TEST_PIN)).toBe('correct');
  });

  test('also refuses the recovery code', async () => {
    const { stores } = await startLockedOut();

    expect(await stores.pin.verifyRecoveryCode(TEST_RECOVERY_CODE)).toBe(
      'lockedOut',
    );
  });

  test('starts again at the sixth failure', async () => {
    const { stores } = await startLockedOut();
    await advanceTime(60_000);

    await stores.pin.verifyPin(WRONG_PIN);

    expect(await stores.pin.verifyPin(TEST_PIN)).toBe('lockedOut');
  });
});

describe('a new PIN', () => {
  test('is stored nowhere in plain text, and neither is its code', async () => {
    const { stores, device } = await startStores({ scenario: 'owned' });

    await stores.pin.enablePin('97531864', '246802468024');

    expect(
      JSON.stringify([device.secretStorage, device.keyValueStorage]),
    ).not.toMatch(/97531864|246802468024/);
  });

  test('keeps the recovery code of the PIN that it replaces', async () => {
    const { stores } = await startWithPin();

    await stores.pin.replacePin('5678');

    expect(await stores.pin.verifyRecoveryCode(TEST_RECOVERY_CODE)).toBe(
      'correct',
    );
  });

  test('stays off when the Keystore cannot be written', async () => {
    const { stores, device } = await startStores({ scenario: 'owned' });
    device.secretStorage.isWriteFailing = true;

    await expect(
      stores.pin.enablePin(TEST_PIN, TEST_RECOVERY_CODE),
    ).rejects.toThrow();

    expect(hasPin(stores.storage.getValues())).toBe(false);
  });
});

test('removing the PIN deletes its hash from the Keystore', async () => {
  const { stores, device } = await startWithPin();

  await stores.pin.removePin();
  await advanceTime(0);

  expect(device.secretStorage.secrets.pinHash).toBeUndefined();
});
