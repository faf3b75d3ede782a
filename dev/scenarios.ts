import { HOUR_MS, TRIAL_DURATION_MS } from '../src/constants/limits';
import type { StoredValues } from '../src/types/model';
import { hashSecret } from '../src/utils/secretHash';
import { encodeStoredValues } from '../src/utils/storageFormat';
import { FAKE_PURCHASE_TOKEN } from './billing.fake';
import type { FakeDevice } from './createFakeDevice';
import { TEST_API_TOKEN, TEST_PIN, TEST_RECOVERY_CODE } from './credentials';

export const SCENARIO_NAMES = [
  'fresh',
  'free',
  'trial',
  'trial-expired',
  'owned',
  'owned-with-pin',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

function getPastTimestamp(elapsedMs: number): string {
  return new Date(Date.now() - elapsedMs).toISOString();
}

function getEntitlement(name: ScenarioName): Partial<StoredValues> {
  switch (name) {
    case 'fresh':
    case 'free':
      return {};
    case 'trial':
      return { entitlementState: 'trial', trialStartedAt: getPastTimestamp(0) };
    case 'trial-expired':
      return {
        entitlementState: 'trialExpired',
        trialStartedAt: getPastTimestamp(TRIAL_DURATION_MS + HOUR_MS),
      };
    case 'owned':
    case 'owned-with-pin':
      return {
        entitlementState: 'owned',
        purchaseToken: FAKE_PURCHASE_TOKEN,
        lastVerifiedAt: getPastTimestamp(0),
      };
  }
}

/** Writes `values` to the device's storage in the app's format. */
export function seedStoredValues(
  device: FakeDevice,
  values: Partial<StoredValues>,
): void {
  Object.assign(device.keyValueStorage.entries, encodeStoredValues(values));
}

/** Stores TEST_PIN and TEST_RECOVERY_CODE, as setting a PIN in the app does. */
export async function seedPin(device: FakeDevice): Promise<void> {
  const { random } = device.services;
  device.secretStorage.secrets.pinHash = await hashSecret(TEST_PIN, random);
  seedStoredValues(device, {
    recoveryCodeHash: await hashSecret(TEST_RECOVERY_CODE, random),
  });
}

/** Prepares a new device, before the app starts. `fresh` stores nothing. */
export async function seedScenario(
  device: FakeDevice,
  name: ScenarioName,
  settings: Pick<StoredValues, 'pageUrl' | 'apiPort'>,
): Promise<void> {
  if (name === 'fresh') {
    return;
  }
  const entitlement = getEntitlement(name);
  seedStoredValues(device, { ...settings, ...entitlement, apiEnabled: true });
  device.secretStorage.secrets.apiToken = TEST_API_TOKEN;
  device.billing.isOwned = entitlement.entitlementState === 'owned';
  if (name === 'owned-with-pin') {
    await seedPin(device);
  }
}
