import type { SecretName, SecretStorage } from '../src/types/services';
import type { FakeProcess } from './process.fake';

export interface FakeSecretStorage {
  secrets: Partial<Record<SecretName, string>>;
  /** Entries whose key is lost. Each stays unreadable until it is written or deleted. */
  unreadableNames: SecretName[];
  /** A transient fault: every read rejects while it is true. */
  isReadFailing: boolean;
  isWriteFailing: boolean;
  delayMs: number;
  /** Makes every stored entry unreadable. */
  loseKeys(): void;
  createService(appProcess: FakeProcess): SecretStorage;
}

const SECRET_NAMES: SecretName[] = ['apiToken', 'pinHash'];

export function createFakeSecretStorage(): FakeSecretStorage {
  function readSecret(name: SecretName): string | null {
    if (fake.isReadFailing || fake.unreadableNames.includes(name)) {
      throw new Error(`Keystore entry ${name} is unreadable`);
    }
    return fake.secrets[name] ?? null;
  }

  function writeSecret(name: SecretName, value: string | undefined): void {
    if (fake.isWriteFailing) {
      throw new Error(`Keystore write of ${name} failed`);
    }
    fake.secrets[name] = value;
    fake.unreadableNames = fake.unreadableNames.filter(other => other !== name);
  }

  const fake: FakeSecretStorage = {
    secrets: {},
    unreadableNames: [],
    isReadFailing: false,
    isWriteFailing: false,
    delayMs: 0,

    loseKeys() {
      fake.unreadableNames = SECRET_NAMES.filter(
        name => fake.secrets[name] !== undefined,
      );
    },

    createService: appProcess => ({
      getSecret: name => appProcess.run(() => readSecret(name), fake.delayMs),
      setSecret: (name, value) =>
        appProcess.run(() => writeSecret(name, value), fake.delayMs),
      deleteSecret: name =>
        appProcess.run(() => writeSecret(name, undefined), fake.delayMs),
    }),
  };
  return fake;
}
