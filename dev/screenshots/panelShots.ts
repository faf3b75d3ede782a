import type { Page } from 'playwright-core';
import type { PageFailureCause } from '../../src/types/page';
import { LONG_URL, type Shot } from './shot';
import { failVisiblePage, pressButton, saveAddressOffline } from './steps';

const FAILURE_CAUSES: PageFailureCause[] = [
  'noNetwork',
  'nameNotFound',
  'refused',
  'timeout',
  'certificate',
  'crash',
  'unknown',
];

function fillAddress(page: Page, address: string): Promise<void> {
  return page.getByRole('textbox').fill(address);
}

export const PANEL_SHOTS: Shot[] = [
  { name: 'setup-empty', scenario: 'fresh' },
  {
    name: 'setup',
    scenario: 'fresh',
    prepare: page => fillAddress(page, 'http://homeassistant.local:8123'),
  },
  {
    name: 'setup-errors',
    scenario: 'fresh',
    async prepare(page) {
      await page.evaluate(() =>
        window.preview.controls.permissionAnswer.set('deny'),
      );
      await page.getByRole('switch').click();
      await fillAddress(page, 'homeassistant.local:8123');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'setup-complete',
    scenario: 'fresh',
    async prepare(page) {
      await page.evaluate(() => window.preview.controls.isHomeApp.set(true));
      await page.getByRole('switch').click();
      await fillAddress(page, LONG_URL);
    },
  },
  {
    name: 'panel-empty',
    scenario: 'fresh',
    prepare: page => pressButton(page, 'Skip for now'),
  },
  {
    name: 'panel-loading',
    scenario: 'free',
    prepare: page =>
      page.evaluate(() => {
        window.preview.stores.page.runWithoutViews(() => new Promise(() => {}));
      }),
  },
  { name: 'panel', scenario: 'free' },
  {
    name: 'panel-dark',
    scenario: 'free',
    prepare: page => page.emulateMedia({ colorScheme: 'dark' }),
  },
  {
    name: 'panel-offline',
    scenario: 'free',
    prepare: page =>
      saveAddressOffline(page, 'http://homeassistant.local:8123/'),
  },
  ...FAILURE_CAUSES.map(
    (cause): Shot => ({
      name: `panel-unreachable-${cause}`,
      scenario: 'free',
      prepare: page => failVisiblePage(page, cause),
    }),
  ),
  {
    name: 'panel-unreachable-long-address',
    scenario: 'fresh',
    prepare: page => saveAddressOffline(page, LONG_URL),
  },
  {
    name: 'panel-navigation-blocked',
    scenario: 'free',
    prepare: page =>
      page.evaluate(() =>
        window.preview.stores.notices.show('navigationBlocked'),
      ),
  },
  {
    name: 'recovery',
    scenario: 'free',
    prepare: page =>
      page.evaluate(() => window.preview.controls.throwRenderError.run()),
  },
  {
    name: 'recovery-storage',
    scenario: 'free',
    async prepare(page) {
      await page.evaluate(() => {
        window.preview.controls.isStorageReadFailing.set(true);
        window.preview.controls.restart.run();
      });
      await page.getByText('Can’t read your settings').waitFor();
    },
  },
];
