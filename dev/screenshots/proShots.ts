import type { ScenarioName } from '../scenarios';
import type { Shot } from './shot';
import { createSectionStep, pressButton, pressInSection } from './steps';

const PRO = 'Sconce Pro';
const ENTITLEMENT_SCENARIOS: ScenarioName[] = [
  'free',
  'trial',
  'trial-expired',
  'owned',
];

function createStoreShot(
  name: string,
  button: string,
  setUp: () => void,
): Shot {
  return {
    name: `settings-pro-${name}`,
    scenario: 'free',
    async prepare(page) {
      await createSectionStep(PRO, setUp)(page);
      await pressInSection(page, PRO, button);
    },
  };
}

function makeDeviceOwner(): void {
  window.preview.controls.isDeviceOwner.set(true);
}

export const PRO_SHOTS: Shot[] = [
  ...ENTITLEMENT_SCENARIOS.map(scenario => ({
    name: `settings-pro-${scenario}`,
    scenario,
    prepare: createSectionStep(PRO),
  })),
  createStoreShot('in-progress', 'Buy', () =>
    window.preview.controls.isStoreSlow.set(true),
  ),
  createStoreShot('buy-failed', 'Buy', () =>
    window.preview.controls.purchaseResult.set('error'),
  ),
  createStoreShot('restored', 'Restore purchase', () =>
    window.preview.controls.isRestorable.set(true),
  ),
  createStoreShot('nothing-to-restore', 'Restore purchase', () => {}),
  createStoreShot('restore-failed', 'Restore purchase', () =>
    window.preview.controls.isStoreFailing.set(true),
  ),
  {
    name: 'settings-lock-free',
    scenario: 'free',
    prepare: createSectionStep('Lock'),
  },
  {
    name: 'settings-lock-pinning',
    scenario: 'trial',
    storedValues: { lockMode: 'pinning' },
    prepare: createSectionStep('Lock'),
  },
  {
    name: 'settings-lock-declined',
    scenario: 'owned',
    prepare: createSectionStep('Lock', () => {
      window.preview.controls.pinningAnswer.set('decline');
      return window.preview.stores.lockActions.chooseMode('pinning');
    }),
  },
  {
    name: 'settings-lock-device-owner',
    scenario: 'owned',
    async prepare(page) {
      await createSectionStep('Lock', makeDeviceOwner)(page);
      await page.getByRole('radio', { name: 'Device owner' }).click();
    },
  },
  {
    name: 'confirm-remove-device-owner',
    scenario: 'owned',
    async prepare(page) {
      await createSectionStep('Lock', makeDeviceOwner)(page);
      await pressButton(page, 'Remove device owner');
    },
  },
];
