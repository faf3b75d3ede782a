import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/createFakeDevice';
import { TEST_API_TOKEN } from '../../../dev/credentials';
import type { HubResponse } from '../../../dev/httpMessages';
import { PAGE_VIEW_TEST_ID } from '../../../dev/pageViewComponent.fake';
import { advanceTime, runInAct } from '../../renderApp';
import { getTab } from './screenQueries';

type Element = ReturnType<typeof screen.getByText>;

/** `fireEvent` has no capture phase, in which the app observes every touch. */
function captureTouch(): void {
  fireEvent(screen.getByTestId('app'), 'startShouldSetResponderCapture');
}

export function pressElement(element: Element): Promise<void> {
  return runInAct(() => {
    captureTouch();
    fireEvent.press(element);
  });
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressSwitch(name: string): Promise<void> {
  return pressElement(screen.getByRole('switch', { name }));
}

export function enterText(label: string, text: string): Promise<void> {
  return runInAct(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function saveAddress(address: string): Promise<void> {
  await enterText('Web address', address);
  await pressButton('Save');
}

export function touchPage(): Promise<void> {
  return runInAct(() => {
    captureTouch();
    fireEvent(
      screen.getByTestId(PAGE_VIEW_TEST_ID),
      'startShouldSetResponderCapture',
    );
  });
}

/** Holds the corner hotspot at 20, 24 dp, while the finger drifts to the right. */
export async function holdCorner(
  durationMs: number,
  driftDp = 0,
): Promise<void> {
  const hotspot = screen.getByRole('button', { name: /^Hold for 3 seconds/ });
  const sendEvent = (eventName: string, pageX: number): Promise<void> =>
    runInAct(() =>
      fireEvent(hotspot, eventName, { nativeEvent: { pageX, pageY: 24 } }),
    );
  captureTouch();
  await sendEvent('responderGrant', 20);
  await sendEvent('responderMove', 20 + driftDp);
  await advanceTime(durationMs);
  await sendEvent('responderRelease', 20 + driftDp);
}

export function openSection(name: string): Promise<void> {
  return pressElement(getTab(name));
}

/** Takes 3 s. `section` is a title in the two-column layout's list. */
export async function openSettings(section?: string): Promise<void> {
  await holdCorner(3000);
  if (section !== undefined) {
    await openSection(section);
  }
}

/** Moves the brightness slider through `levels`, without releasing it. */
export async function dragBrightness(...levels: number[]): Promise<void> {
  await runInAct(() =>
    fireEvent(screen.getByLabelText('Brightness'), 'slidingStart'),
  );
  for (const level of levels) {
    await runInAct(() =>
      fireEvent(screen.getByLabelText('Brightness'), 'valueChange', level),
    );
  }
}

export function releaseBrightness(level: number): Promise<void> {
  return runInAct(() =>
    fireEvent(screen.getByLabelText('Brightness'), 'slidingComplete', level),
  );
}

/** Sends an authorized POST over the fake socket. The scenario needs Pro. */
export function sendHubCommand(
  device: FakeDevice,
  path: string,
  body?: object,
): Promise<HubResponse> {
  return runInAct(() =>
    device.tcpServer.sendRequest({
      method: 'POST',
      path,
      body,
      token: TEST_API_TOKEN,
    }),
  );
}

/** Takes 10 s, in which the clock fades in and the camera learns the room. */
export async function enterStandby(device: FakeDevice): Promise<void> {
  await sendHubCommand(device, '/api/sleep');
  await advanceTime(10_000);
}
