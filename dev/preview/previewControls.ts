import type { PurchaseResult } from '../billing.fake';
import type { CameraScene } from '../cameraFrames';
import type { PinningAnswer } from '../deviceLock.fake';
import type { CameraFault } from '../presenceCamera.fake';
import type { Action, Choice, Toggle } from './control';

/** The drawer's controls. Tests and screenshots use them as `preview.controls`. */
export interface PreviewControls {
  isConnected: Toggle;
  hasLanAddress: Toggle;
  isPortInUse: Toggle;

  cameraScene: Choice<CameraScene>;
  cameraFault: Choice<CameraFault>;
  hasFrontCamera: Toggle;
  hasCameraPermission: Toggle;
  permissionAnswer: Choice<'grant' | 'deny'>;

  purchaseResult: Choice<PurchaseResult>;
  isOwned: Toggle;
  isRestorable: Toggle;
  isStoreFailing: Toggle;
  isStoreSlow: Toggle;

  isDeviceOwner: Toggle;
  pinningAnswer: Choice<PinningAnswer>;
  unpin: Action;
  pressHome: Action;

  isKeystoreUnreadable: Toggle;
  isStorageReadFailing: Toggle;
  isStorageWriteFailing: Toggle;
  crashRenderer: Action;
  throwRenderError: Action;

  theme: Choice<'browser' | 'light' | 'dark'>;
  is24Hour: Toggle;
  isHomeApp: Toggle;
  advanceHour: Action;
  advanceDay: Action;
  resetClock: Action;
  pressBack: Action;
  restart: Action;
}

/** The drawer's headings, each with its controls in order. */
export const CONTROL_GROUPS: Record<string, (keyof PreviewControls)[]> = {
  Tablet: ['theme', 'is24Hour', 'isHomeApp', 'pressBack', 'restart'],
  Clock: ['advanceHour', 'advanceDay', 'resetClock'],
  Network: ['isConnected', 'hasLanAddress', 'isPortInUse'],
  Camera: [
    'cameraScene',
    'cameraFault',
    'permissionAnswer',
    'hasCameraPermission',
    'hasFrontCamera',
  ],
  Store: [
    'purchaseResult',
    'isOwned',
    'isRestorable',
    'isStoreSlow',
    'isStoreFailing',
  ],
  Lock: ['pinningAnswer', 'isDeviceOwner', 'unpin', 'pressHome'],
  Faults: [
    'isKeystoreUnreadable',
    'isStorageReadFailing',
    'isStorageWriteFailing',
    'crashRenderer',
    'throwRenderError',
  ],
};
