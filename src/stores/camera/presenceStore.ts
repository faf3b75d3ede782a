import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../constants/limits';
import type { LumaGrid } from '../../types/camera';
import type { ReadableStore } from '../../types/store';
import type { DeadlineGroup } from '../../utils/createDeadlineGroup';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import { logFailure } from '../../utils/logFailure';
import { createPresenceDetector } from '../../utils/presence/createPresenceDetector';
import type { EnvironmentStore } from '../environmentStore';
import type { StandbyStore } from '../standbyStore';
import type { StorageStore } from '../storageStore';
import { getCameraWakeStatus, type CameraWakeStore } from './cameraWakeStore';

/** Lets the screen dim and the last user walk away before the camera opens. */
const OPEN_DELAY_MS = 5 * SECOND_MS;
const FRAME_TIMEOUT_MS = 10 * SECOND_MS;

export interface PresenceState {
  isCameraOpen: boolean;
  /** True from a camera failure until the next frame. */
  hasCameraError: boolean;
}

/** Runs the camera during standby, and wakes the panel on presence. */
export interface PresenceStore extends ReadableStore<PresenceState> {
  start(): void;
  handleFrame(grid: LumaGrid): void;
  handleCameraError(error: Error): void;
}

interface Dependencies {
  storage: StorageStore;
  environment: EnvironmentStore;
  standby: StandbyStore;
  cameraWake: CameraWakeStore;
  deadlines: DeadlineGroup;
}

export function createPresenceStore({
  storage,
  environment,
  standby,
  cameraWake,
  deadlines,
}: Dependencies): PresenceStore {
  const store = createStore<PresenceState>(() => ({
    isCameraOpen: false,
    hasCameraError: false,
  }));
  const nextOpen = deadlines.create(openCamera);
  const watchdog = deadlines.create(() =>
    handleCameraError(new Error(`No frame for ${FRAME_TIMEOUT_MS} ms`)),
  );
  let detector = createPresenceDetector();
  let wasAllowed = false;
  let retryAttempt = 0;

  function openCamera(): void {
    detector = createPresenceDetector();
    watchdog.schedule(FRAME_TIMEOUT_MS);
    store.setState({ isCameraOpen: true });
  }

  function closeCamera(): void {
    nextOpen.cancel();
    watchdog.cancel();
    store.setState({ isCameraOpen: false });
  }

  function handleCameraError(error: Error): void {
    if (!store.getState().isCameraOpen) {
      return;
    }
    logFailure('Camera', error);
    closeCamera();
    store.setState({ hasCameraError: true });
    nextOpen.schedule(getRetryDelayMs(retryAttempt));
    retryAttempt += 1;
  }

  function applyConditions(): void {
    const isAllowed =
      standby.getState().isAsleep &&
      environment.getState().isForeground &&
      getCameraWakeStatus(storage.getValues(), cameraWake.getState()) === 'on';
    if (isAllowed === wasAllowed) {
      return;
    }
    wasAllowed = isAllowed;
    if (isAllowed) {
      retryAttempt = 0;
      nextOpen.schedule(OPEN_DELAY_MS);
    } else {
      closeCamera();
    }
  }

  return {
    ...store,
    handleCameraError,
    start() {
      [storage, environment, standby, cameraWake].forEach(source =>
        source.subscribe(applyConditions),
      );
    },
    handleFrame(grid) {
      const { isCameraOpen, hasCameraError } = store.getState();
      // A frame can arrive after the camera has been closed.
      if (!isCameraOpen) {
        return;
      }
      retryAttempt = 0;
      watchdog.schedule(FRAME_TIMEOUT_MS);
      if (hasCameraError) {
        store.setState({ hasCameraError: false });
      }
      if (detector.detectPresence(grid)) {
        standby.wake();
      }
    },
  };
}
