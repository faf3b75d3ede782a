import { TRIAL_DURATION_MS } from '../constants/limits';
import type { Entitlement, LockMode, StoredValues } from '../types/model';

export function isProActive({ entitlementState }: Entitlement): boolean {
  return entitlementState === 'trial' || entitlementState === 'owned';
}

/** Epoch ms. A trial without a start time has ended. */
export function getTrialEndMs({ trialStartedAt }: Entitlement): number {
  return trialStartedAt === null
    ? 0
    : Date.parse(trialStartedAt) + TRIAL_DURATION_MS;
}

export function hasPin(values: StoredValues): boolean {
  return values.recoveryCodeHash !== null;
}

export function isPinEnforced(values: StoredValues): boolean {
  return hasPin(values) && isProActive(values);
}

export function getEnforcedLockMode(values: StoredValues): LockMode {
  return isProActive(values) ? values.lockMode : 'none';
}
