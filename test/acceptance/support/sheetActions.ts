import { screen, within } from '@testing-library/react-native';
import { advanceTime } from '../../renderApp';
import { holdCorner, pressElement } from './userActions';

/** Longer than a sheet's slide animation, and than a double tap. */
const SHEET_TRANSITION_MS = 1000;

export function waitForSheetTransition(): Promise<void> {
  return advanceTime(SHEET_TRANSITION_MS);
}

function getSheet(): ReturnType<typeof within> {
  return within(screen.UNSAFE_getByProps({ role: 'dialog' }));
}

export function pressKey(name: string): Promise<void> {
  return pressElement(getSheet().getByRole('button', { name }));
}

/** Presses a button of the open sheet, and waits for the next sheet or none. */
export async function pressSheetButton(name: string): Promise<void> {
  await pressKey(name);
  await waitForSheetTransition();
}

export async function typeDigits(digits: string): Promise<void> {
  for (const digit of digits) {
    await pressKey(digit);
  }
}

/** Types `digits` on the keypad and confirms. Takes 1 s. */
export async function enterDigits(digits: string): Promise<void> {
  await typeDigits(digits);
  await pressSheetButton('Confirm');
}

export async function openSettingsWithPin(pin: string): Promise<void> {
  await holdCorner(3000);
  await enterDigits(pin);
}
