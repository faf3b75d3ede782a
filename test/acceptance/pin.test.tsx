import { screen } from '@testing-library/react-native';
import { TEST_PIN, TEST_RECOVERY_CODE } from '../../dev/credentials';
import { muteConsole } from '../muteConsole';
import type { LaunchOptions } from '../prepareDevice';
import { advanceTime, renderApp, runInAct } from '../renderApp';
import { getTab, querySettings } from './support/screenQueries';
import {
  enterDigits,
  openSettingsWithPin,
  pressKey,
  pressSheetButton,
  typeDigits,
  waitForSheetTransition,
} from './support/sheetActions';
import { holdCorner } from './support/userActions';

const WRONG_PIN = '0000';

async function renderPinPrompt(values?: LaunchOptions['values']) {
  const app = await renderApp({ scenario: 'owned-with-pin', values });
  await holdCorner(3000);
  return app;
}

async function renderLockout() {
  const app = await renderPinPrompt({ pinFailureCount: 4 });
  await typeDigits(WRONG_PIN);
  await pressKey('Confirm');
  return app;
}

muteConsole('warn');

describe('the PIN prompt', () => {
  test('opens in place of Settings after a corner hold', async () => {
    await renderPinPrompt();

    expect(screen.getByText('Enter PIN')).toBeOnTheScreen();
    expect(querySettings()).toBeNull();
  });

  test('also protects a tablet that has no page', async () => {
    await renderPinPrompt({ pageUrl: null });

    expect(screen.getByText('Enter PIN')).toBeOnTheScreen();
  });

  test('opens Settings for the PIN', async () => {
    await renderPinPrompt();

    await enterDigits(TEST_PIN);

    expect(querySettings()).toBeOnTheScreen();
  });

  test('shows "Wrong PIN" for other digits', async () => {
    await renderPinPrompt();

    await enterDigits(WRONG_PIN);

    expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
    expect(querySettings()).toBeNull();
  });

  test('deletes the last digit', async () => {
    await renderPinPrompt();
    await typeDigits('129');

    await pressKey('Delete');

    expect(screen.getByLabelText('2 digits entered')).toBeOnTheScreen();
  });

  test('returns to the Panel on Cancel', async () => {
    await renderPinPrompt();

    await pressSheetButton('Cancel');

    expect(screen.queryByText('Enter PIN')).toBeNull();
    expect(querySettings()).toBeNull();
  });

  test('returns to the Panel on Back', async () => {
    const { device } = await renderPinPrompt();

    await runInAct(device.backButton.press);
    await waitForSheetTransition();

    expect(screen.queryByText('Enter PIN')).toBeNull();
    expect(querySettings()).toBeNull();
  });

  test('opens again after Settings was closed', async () => {
    const { device } = await renderApp({ scenario: 'owned-with-pin' });
    await openSettingsWithPin(TEST_PIN);
    await runInAct(device.backButton.press);

    await holdCorner(3000);

    expect(screen.getByText('Enter PIN')).toBeOnTheScreen();
  });
});

describe('the lockout', () => {
  test('shows 60 s after five wrong PINs', async () => {
    await renderPinPrompt();

    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      await typeDigits(WRONG_PIN);
      await pressKey('Confirm');
    }

    expect(screen.getByText(/Try again in 60 s/)).toBeOnTheScreen();
  });

  test('counts down', async () => {
    await renderLockout();

    await advanceTime(15_000);

    expect(screen.getByText(/Try again in 45 s/)).toBeOnTheScreen();
  });

  test('refuses the correct PIN', async () => {
    await renderLockout();

    await enterDigits(TEST_PIN);

    expect(querySettings()).toBeNull();
  });

  test('accepts the PIN once it has ended', async () => {
    await renderLockout();
    await advanceTime(60_000);

    await enterDigits(TEST_PIN);

    expect(querySettings()).toBeOnTheScreen();
  });
});

describe('"Forgot PIN?"', () => {
  test('opens Settings for the recovery code', async () => {
    await renderPinPrompt();
    await pressKey('Forgot PIN?');

    await enterDigits(TEST_RECOVERY_CODE);

    expect(querySettings()).toBeOnTheScreen();
  });

  test('removes the PIN for the recovery code', async () => {
    await renderPinPrompt();
    await pressKey('Forgot PIN?');

    await enterDigits(TEST_RECOVERY_CODE);

    expect(getTab('PIN')).toHaveTextContent(/Off/);
  });

  test('shows an error for another code', async () => {
    await renderPinPrompt();
    await pressKey('Forgot PIN?');

    await enterDigits('000000000000');

    expect(screen.getByText('Wrong recovery code')).toBeOnTheScreen();
    expect(querySettings()).toBeNull();
  });
});

describe('an unreadable Keystore', () => {
  test('keeps Settings closed and points to the recovery code', async () => {
    const { device } = await renderPinPrompt();
    device.secretStorage.loseKeys();

    await enterDigits(TEST_PIN);

    expect(screen.getByText(/^Can’t check the PIN/)).toBeOnTheScreen();
    expect(querySettings()).toBeNull();
  });

  test('does not lock out an installer who set no PIN', async () => {
    await renderApp({
      scenario: 'owned',
      setUpDevice({ secretStorage }) {
        secretStorage.isReadFailing = true;
      },
    });

    await holdCorner(3000);

    expect(querySettings()).toBeOnTheScreen();
  });
});
