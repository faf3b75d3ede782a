import { generateFrame, type CameraScene } from '../../../dev/cameraFrames';
import { muteConsole } from '../../../test/muteConsole';
import {
  advanceTime,
  startStores,
  type StartedStores,
} from '../../../test/startStores';
import { sampleLumaGrid } from '../../utils/presence/sampleLumaGrid';
import type { Stores } from '../createStores';

muteConsole('warn');

function startWithCameraWake() {
  return startStores({
    scenario: 'free',
    values: { cameraWakeUser: true },
    setUpDevice: ({ camera }) => {
      camera.hasPermission = true;
    },
  });
}

async function startWithOpenCamera() {
  const started = await startWithCameraWake();
  started.stores.standby.sleep();
  await advanceTime(5000);
  return started;
}

function isCameraOpen({ presence }: Stores): boolean {
  return presence.getState().isCameraOpen;
}

function sendFrames({ presence }: Stores, scene: CameraScene): void {
  for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
    presence.handleFrame(sampleLumaGrid(generateFrame(scene, frameIndex)));
  }
}

/** Fails the open camera, and counts the seconds until it opens again. */
async function measureReopenSeconds(stores: Stores): Promise<number> {
  stores.presence.handleCameraError(new Error('Camera in use'));
  let seconds = 0;
  while (!isCameraOpen(stores) && seconds < 120) {
    await advanceTime(1000);
    seconds += 1;
  }
  return seconds;
}

test('the camera stays closed while the panel is awake', async () => {
  const { stores } = await startWithCameraWake();

  await advanceTime(5000);

  expect(isCameraOpen(stores)).toBe(false);
});

test.each([
  [4999, false],
  [5000, true],
])('%i ms into standby the camera is open: %s', async (elapsedMs, isOpen) => {
  const { stores } = await startWithCameraWake();

  stores.standby.sleep();
  await advanceTime(elapsedMs);

  expect(isCameraOpen(stores)).toBe(isOpen);
});

test('a wake in the first 5 s keeps the camera closed', async () => {
  const { stores } = await startWithCameraWake();
  stores.standby.sleep();

  stores.standby.wake();
  await advanceTime(5000);

  expect(isCameraOpen(stores)).toBe(false);
});

test.each<[string, (started: StartedStores) => unknown]>([
  ['a wake', ({ stores }) => stores.standby.wake()],
  ['a pause', ({ device }) => device.lifecycle.pause()],
  ['the hub', ({ stores }) => stores.cameraWake.saveHubOverride(false)],
  ['the toggle', ({ stores }) => stores.cameraWake.setEnabled(false)],
])('%s closes the camera at once', async (_, causeEvent) => {
  const started = await startWithOpenCamera();

  await causeEvent(started);

  expect(isCameraOpen(started.stores)).toBe(false);
});

test('frames that arrive after the hub closed the camera do not wake', async () => {
  const { stores } = await startWithOpenCamera();
  sendFrames(stores, 'emptyRoom');
  await stores.cameraWake.saveHubOverride(false);

  sendFrames(stores, 'person');

  expect(stores.standby.getState().isAsleep).toBe(true);
});

test('a light switched on between two standbys does not wake', async () => {
  const { stores } = await startWithOpenCamera();
  sendFrames(stores, 'lightOff');
  stores.standby.wake();
  stores.standby.sleep();
  await advanceTime(5000);

  sendFrames(stores, 'lightOn');

  expect(stores.standby.getState().isAsleep).toBe(true);
});

test.each([
  [9999, true],
  [10_000, false],
])('%i ms after the last frame the camera is open: %s', async (ms, isOpen) => {
  const { stores } = await startWithOpenCamera();
  await advanceTime(8000);
  sendFrames(stores, 'emptyRoom');

  await advanceTime(ms);

  expect(isCameraOpen(stores)).toBe(isOpen);
});

test('a failing camera is reopened with backoff', async () => {
  const { stores } = await startWithOpenCamera();
  const delaysSeconds: number[] = [];

  while (delaysSeconds.length < 6) {
    delaysSeconds.push(await measureReopenSeconds(stores));
  }

  expect(delaysSeconds).toEqual([5, 10, 20, 40, 60, 60]);
});

test('a frame resets the backoff', async () => {
  const { stores } = await startWithOpenCamera();
  await measureReopenSeconds(stores);

  sendFrames(stores, 'emptyRoom');

  expect(await measureReopenSeconds(stores)).toBe(5);
});

test('a frame clears the camera error', async () => {
  const { stores } = await startWithOpenCamera();
  await measureReopenSeconds(stores);

  sendFrames(stores, 'emptyRoom');

  expect(stores.presence.getState().hasCameraError).toBe(false);
});
