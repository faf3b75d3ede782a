import type { Page } from 'playwright-core';
import { TEST_PIN } from '../credentials';
import type { Shot } from './shot';
import {
  createSectionStep,
  enterDigits,
  openSection,
  pressButton,
  requestSettings,
  showSection,
} from './steps';

function createPromptShot(
  name: string,
  prepare: (page: Page) => Promise<void>,
): Shot {
  return {
    name: `pin-${name}`,
    scenario: 'owned-with-pin',
    async prepare(page) {
      await requestSettings(page);
      await prepare(page);
    },
  };
}

function createSetPinShot(name: string, entries: string[]): Shot {
  return {
    name: `pin-${name}`,
    scenario: 'owned',
    async prepare(page) {
      await openSection(page, 'PIN');
      await pressButton(page, 'Set PIN');
      for (const digits of entries) {
        await enterDigits(page, digits);
      }
    },
  };
}

export const PIN_SHOTS: Shot[] = [
  createPromptShot('prompt', page => pressButton(page, '1')),
  createPromptShot('wrong', page => enterDigits(page, '0000')),
  {
    ...createPromptShot('lockout', page => enterDigits(page, '0000')),
    storedValues: { pinFailureCount: 4 },
  },
  createPromptShot('unreadable', async page => {
    await page.evaluate(() =>
      window.preview.controls.isKeystoreUnreadable.set(true),
    );
    await enterDigits(page, TEST_PIN);
  }),
  createPromptShot('recovery', async page => {
    await pressButton(page, 'Forgot PIN?');
    await enterDigits(page, '12345');
  }),
  createPromptShot('section-on', async page => {
    await enterDigits(page, TEST_PIN);
    await showSection(page, 'PIN');
  }),
  createSetPinShot('choose', []),
  createSetPinShot('mismatch', ['2580', '2581']),
  createSetPinShot('recovery-code', ['2580', '2580']),
  {
    name: 'pin-section-off',
    scenario: 'owned',
    prepare: createSectionStep('PIN'),
  },
  {
    name: 'pin-section-free',
    scenario: 'free',
    prepare: createSectionStep('PIN'),
  },
  {
    name: 'pin-section-paused',
    scenario: 'owned-with-pin',
    prepare: createSectionStep('PIN', () =>
      window.preview.controls.isOwned.set(false),
    ),
  },
];
