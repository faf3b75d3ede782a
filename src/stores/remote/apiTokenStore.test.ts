import { TEST_API_TOKEN } from '../../../dev/credentials';
import { muteConsole } from '../../../test/muteConsole';
import { advanceTime, startStores } from '../../../test/startStores';
import { KEYSTORE_TIMEOUT_MS, MINUTE_MS } from '../../constants/limits';

function startWithUnreadableToken() {
  return startStores({
    scenario: 'owned',
    setUpDevice({ secretStorage }) {
      secretStorage.isReadFailing = true;
    },
  });
}

async function startWithNewToken() {
  const app = await startStores();
  await app.stores.storage.save({ apiEnabled: true });
  await advanceTime(0);
  return { ...app, token: app.stores.apiToken.getState().token };
}

muteConsole('warn');

describe('the first token', () => {
  test('is not created before the API is enabled', async () => {
    const { device } = await startStores();

    expect(device.secretStorage.secrets.apiToken).toBeUndefined();
  });

  test('has 32 letters and digits', async () => {
    const { token } = await startWithNewToken();

    expect(token).toMatch(/^[A-Za-z0-9]{32}$/);
  });

  test('survives a restart', async () => {
    const { token, restart } = await startWithNewToken();

    const { apiToken } = await restart();

    expect(apiToken.getState().token).toBe(token);
  });

  test('is stored only in the Keystore', async () => {
    const { token, device } = await startWithNewToken();

    expect(JSON.stringify(device.keyValueStorage.entries)).not.toContain(token);
  });

  test('is kept when the API is switched off and on', async () => {
    const { token, stores } = await startWithNewToken();

    await stores.storage.save({ apiEnabled: false });
    await stores.storage.save({ apiEnabled: true });
    await advanceTime(0);

    expect(stores.apiToken.getState().token).toBe(token);
  });
});

describe('an unreadable token', () => {
  test('is not replaced', async () => {
    const { device } = await startWithUnreadableToken();

    await advanceTime(10 * MINUTE_MS);

    expect(device.secretStorage.secrets.apiToken).toBe(TEST_API_TOKEN);
  });

  test.each([
    [4999, { token: null, isUnreadable: true }],
    [5000, { token: TEST_API_TOKEN, isUnreadable: false }],
  ])('is, %i ms after the fault, %j', async (elapsedMs, expectedState) => {
    const { stores, device } = await startWithUnreadableToken();
    device.secretStorage.isReadFailing = false;

    await advanceTime(elapsedMs);

    expect(stores.apiToken.getState()).toEqual(expectedState);
  });
});

describe('regenerate', () => {
  test('keeps the old token when the Keystore cannot be written', async () => {
    const { stores, device } = await startStores({ scenario: 'owned' });
    device.secretStorage.isWriteFailing = true;

    await expect(stores.apiToken.regenerate()).rejects.toThrow();

    expect(stores.apiToken.getState().token).toBe(TEST_API_TOKEN);
  });

  test('follows the Keystore when the write ends after the timeout', async () => {
    const { stores, device } = await startStores({ scenario: 'owned' });
    device.secretStorage.delayMs = KEYSTORE_TIMEOUT_MS + 1;

    stores.apiToken.regenerate().catch(() => {});
    await advanceTime(KEYSTORE_TIMEOUT_MS + 1);

    expect(stores.apiToken.getState().token).toBe(
      device.secretStorage.secrets.apiToken,
    );
  });
});
