import type { Page } from 'playwright-core';
import { LONG_URL, type Shot } from './shot';
import {
  createSectionStep,
  openSection,
  pressButton,
  requestSettings,
  saveAddressOffline,
} from './steps';

async function typeAddress(page: Page, address: string): Promise<void> {
  await requestSettings(page);
  await page.getByRole('textbox', { name: 'Web address' }).fill(address);
}

function createWakeShot(name: string, setUp: () => unknown): Shot {
  return {
    name: `settings-wake-${name}`,
    scenario: 'owned',
    storedValues: { cameraWakeUser: true, standbyMinutes: 5 },
    prepare: createSectionStep('Wake', setUp),
  };
}

export const SETTINGS_SHOTS: Shot[] = [
  { name: 'settings-page', scenario: 'owned', prepare: requestSettings },
  {
    name: 'settings-page-invalid',
    scenario: 'free',
    async prepare(page) {
      await typeAddress(page, 'ftp://x');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'settings-page-long-address',
    scenario: 'free',
    async prepare(page) {
      await saveAddressOffline(page, LONG_URL);
      await requestSettings(page);
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'settings-page-masked-password',
    scenario: 'free',
    async prepare(page) {
      await saveAddressOffline(page, 'http://admin:secret@hub.test/');
      await typeAddress(page, 'http://admin:••••@other.test/');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'confirm-discard',
    scenario: 'free',
    async prepare(page) {
      await typeAddress(page, 'http://calendar.local');
      await pressButton(page, 'Close');
    },
  },
  {
    name: 'confirm-clear-site-data',
    scenario: 'free',
    async prepare(page) {
      await requestSettings(page);
      await page.getByLabel('Clear site data').click();
    },
  },
  {
    name: 'settings-display',
    scenario: 'trial',
    storedValues: { standbyMinutes: 5, scheduleEnabled: true },
    prepare: createSectionStep('Display'),
  },
  {
    name: 'settings-wake-off',
    scenario: 'owned',
    prepare: createSectionStep('Wake'),
  },
  {
    name: 'settings-wake-on',
    scenario: 'owned',
    async prepare(page) {
      await openSection(page, 'Wake');
      await page.getByRole('switch', { name: 'Wake with the camera' }).click();
    },
  },
  createWakeShot('permission-needed', () => {}),
  createWakeShot('no-camera', () =>
    window.preview.controls.hasFrontCamera.set(false),
  ),
  createWakeShot('hub-override', () => {
    window.preview.controls.hasCameraPermission.set(true);
    return window.preview.stores.cameraWake.saveHubOverride(false);
  }),
  {
    ...createWakeShot('camera-error', () => {}),
    async prepare(page) {
      await page.evaluate(() => {
        window.preview.controls.hasCameraPermission.set(true);
        window.preview.controls.cameraFault.set('error');
        window.preview.stores.standby.sleep();
      });
      await page.waitForFunction(
        () => window.preview.stores.presence.getState().hasCameraError,
      );
      await page.getByRole('button', { name: 'Wake the panel' }).click();
      await openSection(page, 'Wake');
    },
  },
  {
    name: 'settings-about',
    scenario: 'free',
    prepare: createSectionStep('About'),
  },
];
