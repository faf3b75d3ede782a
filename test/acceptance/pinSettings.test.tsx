import { screen } from '@testing-library/react-native';
import { TEST_PIN } from '../../dev/credentials';
import { seedPin } from '../../dev/scenarios';
import { muteConsole } from '../muteConsole';
import { renderApp } from '../renderApp';
import { querySettings } from './support/screenQueries';
import {
  enterDigits,
  openSettingsWithPin,
  pressKey,
  pressSheetButton,
} from './support/sheetActions';
import {
  holdCorner,
  openSection,
  openSettings,
  pressButton,
} from './support/userActions';

const NEW_PIN = '567890';
const RECOVERY_CODE_PATTERN = /^\d{4} \d{4} \d{4}$/;

async function renderRepeatStep() {
  const app = await renderApp({ scenario: 'owned' });
  await openSettings('PIN');
  await pressButton('Set PIN');
  await enterDigits(NEW_PIN);
  return app;
}

async function renderRecoveryCodeStep() {
  const app = await renderRepeatStep();
  await enterDigits(NEW_PIN);
  return app;
}

async function renderSectionWithPin() {
  await renderApp({ scenario: 'owned-with-pin' });
  await openSettingsWithPin(TEST_PIN);
  await openSection('PIN');
}

muteConsole('warn');

describe('setting a PIN', () => {
  test('starts again when the second entry differs', async () => {
    await renderRepeatStep();

    await enterDigits('1111');

    expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
    expect(screen.getByText(/didn’t match/)).toBeOnTheScreen();
  });

  test('takes effect after "I saved it"', async () => {
    await renderRecoveryCodeStep();

    await pressSheetButton('I saved it');

    expect(screen.getByText('PIN is on')).toBeOnTheScreen();
  });

  test('has no effect when the recovery code is cancelled', async () => {
    await renderRecoveryCodeStep();

    await pressSheetButton('Cancel');

    expect(screen.getByText('No PIN')).toBeOnTheScreen();
  });

  test('lets that PIN open Settings after a restart', async () => {
    const { restart } = await renderRecoveryCodeStep();
    await pressSheetButton('I saved it');
    await restart();

    await openSettingsWithPin(NEW_PIN);

    expect(querySettings()).toBeOnTheScreen();
  });

  test('shows a 12-digit code that opens Settings after a restart', async () => {
    const { restart } = await renderRecoveryCodeStep();
    const groupedCode = screen.getByText(RECOVERY_CODE_PATTERN).children.join();
    await pressSheetButton('I saved it');
    await restart();
    await holdCorner(3000);
    await pressKey('Forgot PIN?');

    await enterDigits(groupedCode.replaceAll(' ', ''));

    expect(querySettings()).toBeOnTheScreen();
  });

  test('shows an error when it cannot be stored', async () => {
    const { device } = await renderRecoveryCodeStep();
    device.keyValueStorage.isWriteFailing = true;

    await pressSheetButton('I saved it');

    expect(screen.getByText(/^Couldn’t save the PIN/)).toBeOnTheScreen();
  });

  test('is disabled without Pro', async () => {
    await renderApp({ scenario: 'free' });

    await openSettings('PIN');

    expect(screen.getByRole('button', { name: 'Set PIN' })).toBeDisabled();
  });
});

describe('a PIN that is set', () => {
  test.each(['Change PIN', 'Remove PIN'])(
    '"%s" stops at a wrong current PIN',
    async buttonName => {
      await renderSectionWithPin();
      await pressButton(buttonName);

      await enterDigits('0000');

      expect(screen.getByText('Wrong PIN')).toBeOnTheScreen();
    },
  );

  test.each([
    [NEW_PIN, true],
    [TEST_PIN, false],
  ])('after a change, %s opens Settings: %p', async (pin, isOpen) => {
    await renderSectionWithPin();
    await pressButton('Change PIN');
    await enterDigits(TEST_PIN);
    await enterDigits(NEW_PIN);
    await enterDigits(NEW_PIN);
    await pressButton('Close');

    await openSettingsWithPin(pin);

    expect(querySettings() !== null).toBe(isOpen);
  });

  test('is removed after the current PIN', async () => {
    await renderSectionWithPin();
    await pressButton('Remove PIN');

    await enterDigits(TEST_PIN);

    expect(screen.getByText('No PIN')).toBeOnTheScreen();
  });
});

describe('a PIN after the trial ended', () => {
  async function renderPausedPin() {
    await renderApp({ scenario: 'trial-expired', setUpDevice: seedPin });
    await openSettings('PIN');
  }

  test('is kept, and Settings opens without it', async () => {
    await renderPausedPin();

    expect(screen.getByText('PIN is paused')).toBeOnTheScreen();
  });

  test('is still needed to remove it', async () => {
    await renderPausedPin();

    await pressButton('Remove PIN');

    expect(screen.getByText('Enter PIN')).toBeOnTheScreen();
  });

  test('protects Settings again after a purchase', async () => {
    await renderPausedPin();
    await pressButton('Buy');
    await pressButton('Close');

    await holdCorner(3000);

    expect(screen.getByText('Enter PIN')).toBeOnTheScreen();
  });
});
