import { createStore } from 'zustand/vanilla';
import { KEYSTORE_TIMEOUT_MS, SECOND_MS } from '../../constants/limits';
import type { SecretStorage, SecureRandom } from '../../types/services';
import type { ReadableStore } from '../../types/store';
import type { DeadlineGroup } from '../../utils/createDeadlineGroup';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { logFailure } from '../../utils/logFailure';
import { hashSecret, verifySecret } from '../../utils/secretHash';
import { applyTimeout } from '../../utils/timing';
import type { StorageStore } from '../storageStore';

const LOCKOUT_FAILURE_COUNT = 5;
const LOCKOUT_MS = 60 * SECOND_MS;
const NO_FAILURES = { pinFailureCount: 0, pinLockedUntil: null };

export type VerificationResult =
  | 'correct'
  | 'wrong'
  | 'lockedOut'
  | 'unreadable';

export interface PinState {
  /** `performance.now()` at which the lockout ends. */
  lockoutEndsAt: number | null;
}

/** The PIN, its recovery code and their shared lockout. */
export interface PinStore extends ReadableStore<PinState> {
  start(): void;
  verifyPin(pin: string): Promise<VerificationResult>;
  verifyRecoveryCode(recoveryCode: string): Promise<VerificationResult>;
  enablePin(pin: string, recoveryCode: string): Promise<void>;
  /** The recovery code stays valid. */
  replacePin(pin: string): Promise<void>;
  removePin(): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  secretStorage: SecretStorage;
  random: SecureRandom;
  deadlines: DeadlineGroup;
}

function getLockoutEndTimestamp(): string {
  return new Date(Date.now() + LOCKOUT_MS).toISOString();
}

export function createPinStore({
  storage,
  secretStorage,
  random,
  deadlines,
}: Dependencies): PinStore {
  const store = createStore<PinState>(() => ({ lockoutEndsAt: null }));
  const enqueue = createTaskQueue();
  const lockoutEnd = deadlines.create(() => {
    store.setState({ lockoutEndsAt: null });
    storage.applyAndSave({ pinLockedUntil: null });
  });

  function startLockout(durationMs: number): void {
    store.setState({ lockoutEndsAt: performance.now() + durationMs });
    lockoutEnd.schedule(durationMs);
  }

  async function recordFailure(): Promise<void> {
    const pinFailureCount = storage.getValues().pinFailureCount + 1;
    if (pinFailureCount < LOCKOUT_FAILURE_COUNT) {
      await storage.applyAndSave({ pinFailureCount });
      return;
    }
    await storage.applyAndSave({
      pinFailureCount,
      pinLockedUntil: getLockoutEndTimestamp(),
    });
    startLockout(LOCKOUT_MS);
  }

  async function compareWithHash(
    secret: string,
    hash: string,
  ): Promise<VerificationResult> {
    if (store.getState().lockoutEndsAt !== null) {
      return 'lockedOut';
    }
    if (!(await verifySecret(secret, hash))) {
      await recordFailure();
      return 'wrong';
    }
    if (storage.getValues().pinFailureCount > 0) {
      // Not awaited: slow storage must not delay a correct entry.
      storage.applyAndSave(NO_FAILURES);
    }
    return 'correct';
  }

  async function verifyEntry(
    secret: string,
    readHash: () => Promise<string | null>,
  ): Promise<VerificationResult> {
    try {
      // Read outside the queue, where a slow Keystore would block recovery.
      const hash = await readHash();
      return hash === null
        ? 'unreadable'
        : await enqueue(() => compareWithHash(secret, hash));
    } catch (error) {
      logFailure('Reading the PIN or recovery code hash', error);
      return 'unreadable';
    }
  }

  async function replacePin(pin: string): Promise<void> {
    const pinHash = await hashSecret(pin, random);
    await applyTimeout(
      secretStorage.setSecret('pinHash', pinHash),
      KEYSTORE_TIMEOUT_MS,
    );
  }

  return {
    ...store,
    replacePin,
    start() {
      const { pinLockedUntil } = storage.getValues();
      if (pinLockedUntil === null) {
        return;
      }
      const remainingMs = Date.parse(pinLockedUntil) - Date.now();
      if (remainingMs > LOCKOUT_MS) {
        // The clock has gone back since the lockout was stored.
        storage.applyAndSave({ pinLockedUntil: getLockoutEndTimestamp() });
      }
      startLockout(Math.min(remainingMs, LOCKOUT_MS));
    },
    verifyPin: pin =>
      verifyEntry(pin, () =>
        applyTimeout(secretStorage.getSecret('pinHash'), KEYSTORE_TIMEOUT_MS),
      ),
    verifyRecoveryCode: recoveryCode =>
      verifyEntry(
        recoveryCode,
        async () => storage.getValues().recoveryCodeHash,
      ),
    async enablePin(pin, recoveryCode) {
      // `recoveryCodeHash` switches the PIN on, so it is written last.
      await replacePin(pin);
      const recoveryCodeHash = await hashSecret(recoveryCode, random);
      await storage.save({ recoveryCodeHash, ...NO_FAILURES });
    },
    async removePin() {
      await storage.save({ recoveryCodeHash: null, ...NO_FAILURES });
      // The PIN is off already; the next PIN overwrites a hash that remains.
      secretStorage
        .deleteSecret('pinHash')
        .catch(error => logFailure('Deleting the PIN hash', error));
    },
  };
}
