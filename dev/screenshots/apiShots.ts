import type { Page } from 'playwright-core';
import type { Shot } from './shot';
import { createSectionStep, openSection, pressButton } from './steps';

const API = 'Remote API';

function createApiShot(
  name: string,
  prepare: (page: Page) => Promise<void>,
): Shot {
  return { name: `settings-api-${name}`, scenario: 'owned', prepare };
}

function createButtonStep(...buttons: string[]): (page: Page) => Promise<void> {
  return async page => {
    await openSection(page, API);
    for (const button of buttons) {
      await pressButton(page, button);
    }
  };
}

/** The socket fails at once, and the next attempt finds the port in use. */
const occupyPort = createSectionStep(API, () =>
  window.preview.controls.isPortInUse.set(true),
);

export const API_SHOTS: Shot[] = [
  createApiShot(
    'listening',
    createSectionStep(API, () =>
      window.preview.stores.apiListener.recordRequest(),
    ),
  ),
  {
    ...createApiShot('off', createSectionStep(API)),
    storedValues: { apiEnabled: false },
  },
  {
    ...createApiShot('pro-required', createSectionStep(API)),
    scenario: 'free',
  },
  createApiShot(
    'no-network',
    createSectionStep(API, () =>
      window.preview.controls.hasLanAddress.set(false),
    ),
  ),
  createApiShot('cannot-listen', occupyPort),
  createApiShot('port-in-use', async page => {
    await occupyPort(page);
    await page.getByText('choose another port').waitFor();
  }),
  createApiShot('invalid-port', async page => {
    await openSection(page, API);
    await page.getByRole('textbox', { name: 'Port' }).fill('80');
  }),
  createApiShot('token-shown', createButtonStep('Show')),
  createApiShot('token-confirm', createButtonStep('Regenerate')),
  createApiShot(
    'token-regenerated',
    createButtonStep('Show', 'Regenerate', 'Regenerate token'),
  ),
  createApiShot('token-unreadable', async page => {
    const restarted = page.waitForEvent('load');
    await page.evaluate(() => {
      window.preview.controls.isKeystoreUnreadable.set(true);
      window.preview.controls.restart.run();
    });
    await restarted;
    await page.waitForFunction(
      () => window.preview?.stores.apiToken.getState().isUnreadable,
    );
    await openSection(page, API);
  }),
];
