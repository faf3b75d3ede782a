import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../dev/createFakeDevice';
import { TEST_API_TOKEN, TEST_PIN } from '../../dev/credentials';
import { DEFAULT_LAN_ADDRESS } from '../../dev/network.fake';
import { seedPin } from '../../dev/scenarios';
import { muteConsole } from '../muteConsole';
import type { LaunchOptions } from '../prepareDevice';
import { renderApp, runInAct } from '../renderApp';
import {
  enterDigits,
  openSettingsWithPin,
  pressSheetButton,
} from './support/sheetActions';
import { openSection, openSettings, pressButton } from './support/userActions';

const NEW_TOKEN_PATTERN = /^[A-Za-z0-9]{32}$/;

async function renderApiSection(options: LaunchOptions = {}) {
  const app = await renderApp({ scenario: 'owned', ...options });
  await openSettings('Remote API');
  return app;
}

function queryTestToken() {
  return screen.queryByText(new RegExp(TEST_API_TOKEN), {
    includeHiddenElements: true,
  });
}

async function regenerateToken() {
  await pressButton('Regenerate');
  await pressSheetButton('Regenerate token');
}

async function getResponseStatus(device: FakeDevice, token: string) {
  const { status } = await runInAct(() =>
    device.tcpServer.sendRequest({ method: 'GET', path: '/api/status', token }),
  );
  return status;
}

muteConsole('warn');

describe('the token', () => {
  test('is hidden at first', async () => {
    await renderApiSection();

    expect(screen.getByLabelText('The token is hidden')).toBeOnTheScreen();
    expect(queryTestToken()).toBeNull();
  });

  test('is revealed by Show', async () => {
    await renderApiSection();

    await pressButton('Show');

    expect(queryTestToken()).toBeOnTheScreen();
  });

  test('is hidden again by Hide', async () => {
    await renderApiSection();
    await pressButton('Show');

    await pressButton('Hide');

    expect(queryTestToken()).toBeNull();
  });

  test('is hidden again when Settings reopens', async () => {
    await renderApiSection();
    await pressButton('Show');
    await pressButton('Close');

    await openSettings('Remote API');

    expect(queryTestToken()).toBeNull();
  });

  test('can be copied once it is shown', async () => {
    const { device } = await renderApiSection();
    await pressButton('Show');

    await pressButton('Copy the token');

    expect(device.clipboard.text).toBe(TEST_API_TOKEN);
  });

  test('is part of the copied curl command', async () => {
    const { device } = await renderApiSection();

    await pressButton('Copy the curl command');

    expect(device.clipboard.text).toBe(
      `curl -X POST http://${DEFAULT_LAN_ADDRESS}:2323/api/sleep -H "Authorization: Bearer ${TEST_API_TOKEN}"`,
    );
  });

  test('needs no second PIN entry after the one for Settings', async () => {
    await renderApp({ scenario: 'owned-with-pin' });
    await openSettingsWithPin(TEST_PIN);
    await openSection('Remote API');

    await pressButton('Show');

    expect(queryTestToken()).toBeOnTheScreen();
  });
});

describe('Regenerate', () => {
  test('ends the old token at once', async () => {
    const { device } = await renderApiSection();

    await regenerateToken();

    expect(await getResponseStatus(device, TEST_API_TOKEN)).toBe(401);
  });

  test('shows a token that the API accepts', async () => {
    const { device } = await renderApiSection();
    await pressButton('Show');

    await regenerateToken();

    const token = screen.getByText(NEW_TOKEN_PATTERN).children.join();
    expect(await getResponseStatus(device, token)).toBe(200);
  });

  test('keeps the token on Cancel', async () => {
    const { device } = await renderApiSection();
    await pressButton('Regenerate');

    await pressSheetButton('Cancel');

    expect(await getResponseStatus(device, TEST_API_TOKEN)).toBe(200);
  });

  test('shows an error when the Keystore cannot be written', async () => {
    const { device } = await renderApiSection();
    device.secretStorage.isWriteFailing = true;

    await regenerateToken();

    expect(screen.getByText('Couldn’t save. Try again.')).toBeOnTheScreen();
  });
});

describe('an unreadable token', () => {
  const options: LaunchOptions = {
    setUpDevice: ({ secretStorage }) => secretStorage.loseKeys(),
  };

  test('is reported', async () => {
    await renderApiSection(options);

    expect(screen.getByText(/^The token can’t be read/)).toBeOnTheScreen();
  });

  test('is replaced by Regenerate', async () => {
    await renderApiSection(options);

    await regenerateToken();

    expect(screen.getByRole('button', { name: 'Show' })).toBeOnTheScreen();
  });
});

describe('with a paused PIN', () => {
  const options: LaunchOptions = {
    scenario: 'trial-expired',
    setUpDevice: seedPin,
  };

  test.each([
    [TEST_PIN, true],
    ['0000', false],
  ])('Show and the entry %s reveal the token: %p', async (digits, isShown) => {
    await renderApiSection(options);
    await pressButton('Show');

    await enterDigits(digits);

    expect(queryTestToken() !== null).toBe(isShown);
  });

  test('the curl command is not copied without the PIN', async () => {
    const { device } = await renderApiSection(options);
    await pressButton('Copy the curl command');

    await pressSheetButton('Cancel');

    expect(device.clipboard.text).toBeNull();
  });

  test('the token is not regenerated without the PIN', async () => {
    const { device } = await renderApiSection(options);
    await regenerateToken();

    await pressSheetButton('Cancel');

    expect(device.secretStorage.secrets.apiToken).toBe(TEST_API_TOKEN);
  });
});
