import { createStore } from 'zustand/vanilla';
import type { Camera, CameraAccess } from '../../types/camera';
import type { StoredValues } from '../../types/model';
import type { ReadableStore } from '../../types/store';
import { logFailure } from '../../utils/logFailure';
import { watchState } from '../../utils/watchState';
import type { EnvironmentStore } from '../environmentStore';
import type { LockStore } from '../lockStore';
import type { ScreenStore } from '../screenStore';
import type { StorageStore } from '../storageStore';

/** Camera wake needs a standby to wake from. */
const DEFAULT_STANDBY_MINUTES = 5;

export type CameraWakeStatus =
  | 'on'
  | 'off'
  | 'disabledByHub'
  | 'permissionNeeded'
  | 'noFrontCamera';

export interface CameraWakeState extends CameraAccess {
  /** Whether the last attempt to switch camera wake on was denied. */
  isPermissionDenied: boolean;
  /** Whether switching camera wake on also switched standby on. */
  didEnableStandby: boolean;
}

/** Decides whether the camera may wake the panel. */
export interface CameraWakeStore extends ReadableStore<CameraWakeState> {
  start(): void;
  /** The installer's toggle. Switching it on asks for the permission. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** The hub's override. Null removes it. */
  saveHubOverride(cameraWakeAllowed: boolean | null): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  environment: EnvironmentStore;
  screen: ScreenStore;
  lock: LockStore;
  camera: Camera;
}

export function getCameraWakeStatus(
  values: StoredValues,
  state: CameraWakeState,
): CameraWakeStatus {
  if (!state.hasFrontCamera) {
    return 'noFrontCamera';
  }
  if (
    !state.hasPermission &&
    (values.cameraWakeUser || state.isPermissionDenied)
  ) {
    return 'permissionNeeded';
  }
  if (!values.cameraWakeUser) {
    return 'off';
  }
  return values.cameraWakeAllowed === false ? 'disabledByHub' : 'on';
}

export function createCameraWakeStore({
  storage,
  environment,
  screen,
  lock,
  camera,
}: Dependencies): CameraWakeStore {
  const store = createStore<CameraWakeState>(() => ({
    hasFrontCamera: true,
    hasPermission: false,
    isPermissionDenied: false,
    didEnableStandby: false,
  }));

  async function readAccess(): Promise<void> {
    try {
      store.setState(await camera.getAccess());
    } catch (error) {
      logFailure('Reading camera access', error);
    }
  }

  async function obtainPermission(): Promise<boolean> {
    if (!store.getState().hasPermission) {
      const hasPermission = await lock.runUnlocked(() =>
        camera.requestPermission(),
      );
      store.setState({ hasPermission, isPermissionDenied: !hasPermission });
    }
    return store.getState().hasPermission;
  }

  return {
    ...store,
    start() {
      readAccess();
      environment.watchResume(readAccess);
      watchState(
        screen,
        state => state.isSettingsOpen,
        () => {
          store.setState({
            isPermissionDenied: false,
            didEnableStandby: false,
          });
          readAccess();
        },
      );
    },
    async setEnabled(isEnabled) {
      const cameraWakeUser = isEnabled && (await obtainPermission());
      const didEnableStandby =
        cameraWakeUser && storage.getValues().standbyMinutes === 0;
      await storage.save(
        didEnableStandby
          ? { cameraWakeUser, standbyMinutes: DEFAULT_STANDBY_MINUTES }
          : { cameraWakeUser },
      );
      store.setState({ didEnableStandby });
    },
    saveHubOverride: cameraWakeAllowed => storage.save({ cameraWakeAllowed }),
  };
}
