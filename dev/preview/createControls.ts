import { HOUR_MS } from '../../src/constants/limits';
import { PREVIEW_HOST } from '../previewProtocol';
import {
  createAction,
  createChoice,
  createFieldChoice,
  createFieldToggle,
  createToggle,
} from './control';
import type { BrowserDevice } from './createBrowserDevice';
import type { PreviewControls } from './previewControls';

const SLOW_STORE_DELAY_MS = 4000;

/** A reload is the preview's reboot. Without `scenario`, it keeps the state. */
function restartPreview(): void {
  const url = new URL(location.href);
  url.searchParams.delete('scenario');
  location.replace(url);
}

export function createControls(browserDevice: BrowserDevice): PreviewControls {
  const { device, clock, pageViews, tcpServer } = browserDevice;
  const { billing, camera, deviceLock, network, presenceCamera } = device;
  let theme: 'browser' | 'light' | 'dark' = 'browser';
  let hasLanAddress = true;

  /** On a tablet these settings change outside the app, which then resumes. */
  function pauseAndResumeApp(): void {
    if (device.lifecycle.isForeground()) {
      device.lifecycle.pause();
      device.lifecycle.resume();
    }
  }

  function setClockOffset(offsetMs: number): void {
    clock.offsetMs = offsetMs;
    pauseAndResumeApp();
  }

  return {
    isConnected: createToggle(
      'Connected',
      () => network.getStatus().isConnected,
      network.setConnected,
    ),
    hasLanAddress: createToggle(
      'Has a LAN address',
      () => hasLanAddress,
      isOn => {
        hasLanAddress = isOn;
        network.setLanAddress(isOn ? PREVIEW_HOST : null);
      },
    ),
    isPortInUse: createToggle(
      'API port in use',
      tcpServer.isPortInUse,
      tcpServer.setPortInUse,
    ),

    cameraScene: createChoice(
      'Scene',
      {
        emptyRoom: 'Empty room',
        person: 'Person',
        lightOff: 'Light off',
        lightOn: 'Light on',
      },
      presenceCamera.getScene,
      presenceCamera.setScene,
    ),
    cameraFault: createFieldChoice('Fault', presenceCamera, 'fault', {
      none: 'None',
      error: 'Error',
      stalled: 'No frames',
    }),
    hasFrontCamera: createFieldToggle(
      'Front camera',
      camera,
      'hasFrontCamera',
      pauseAndResumeApp,
    ),
    hasCameraPermission: createFieldToggle(
      'Permission granted',
      camera,
      'hasPermission',
      pauseAndResumeApp,
    ),
    permissionAnswer: createFieldChoice(
      'Permission dialog',
      camera,
      'permissionAnswer',
      { grant: 'Allow', deny: 'Deny' },
    ),

    purchaseResult: createFieldChoice(
      'Purchase result',
      billing,
      'purchaseResult',
      { owned: 'Owned', cancel: 'Cancel', error: 'Error' },
    ),
    isOwned: createFieldToggle(
      'Pro owned',
      billing,
      'isOwned',
      pauseAndResumeApp,
    ),
    isRestorable: createFieldToggle(
      'Bought on another tablet',
      billing,
      'isRestorable',
    ),
    isStoreFailing: createFieldToggle(
      'Store unreachable',
      billing,
      'isFailing',
    ),
    isStoreSlow: createToggle(
      'Answers after 4 s',
      () => billing.delayMs > 0,
      isOn => {
        billing.delayMs = isOn ? SLOW_STORE_DELAY_MS : 0;
      },
    ),

    isDeviceOwner: createFieldToggle(
      'Device owner',
      deviceLock,
      'isDeviceOwner',
      pauseAndResumeApp,
    ),
    pinningAnswer: createFieldChoice(
      'Pinning dialog',
      deviceLock,
      'pinningAnswer',
      { accept: 'Accept', decline: 'Decline', ask: 'Ask me' },
    ),
    unpin: createAction('Unpin gesture', deviceLock.unpinByGesture),
    pressHome: createAction('Press Home', () => {
      device.systemScreens.open('home');
    }),

    isKeystoreUnreadable: createFieldToggle(
      'Keystore unreadable',
      device.secretStorage,
      'isReadFailing',
    ),
    isStorageReadFailing: createFieldToggle(
      'Storage reads fail',
      device.keyValueStorage,
      'isReadFailing',
    ),
    isStorageWriteFailing: createFieldToggle(
      'Storage writes fail',
      device.keyValueStorage,
      'isWriteFailing',
    ),
    crashRenderer: createAction('Crash renderer', () =>
      pageViews.injectFault('crash'),
    ),
    throwRenderError: createAction('Render error', () =>
      pageViews.injectFault('renderError'),
    ),

    theme: createChoice(
      'Theme',
      { browser: 'As the browser', light: 'Light', dark: 'Dark' },
      () => theme,
      value => {
        theme = value;
        document.documentElement.dataset.theme = value;
      },
    ),
    is24Hour: createFieldToggle(
      '24-hour time',
      device.deviceInfo,
      'is24Hour',
      pauseAndResumeApp,
    ),
    isHomeApp: createFieldToggle(
      'Sconce is the home app',
      device.launcher,
      'isHomeApp',
      pauseAndResumeApp,
    ),
    advanceHour: createAction('+1 hour', () =>
      setClockOffset(clock.offsetMs + HOUR_MS),
    ),
    advanceDay: createAction('+24 hours', () =>
      setClockOffset(clock.offsetMs + 24 * HOUR_MS),
    ),
    resetClock: createAction('Real time', () => setClockOffset(0)),
    pressBack: createAction('Press Back', device.backButton.press),
    restart: createAction('Restart', restartPreview),
  };
}
