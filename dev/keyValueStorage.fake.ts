import type { KeyValueStorage } from '../src/types/services';
import type { FakeProcess } from './process.fake';

export interface FakeKeyValueStorage {
  entries: Record<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
  writeDelayMs: number;
  /** Calls of `getMany`, failed ones included. */
  readCount: number;
  /** Calls of `setMany`, failed ones included. */
  writeCount: number;
  /** Later writes stay pending until `releaseWrites`. A restart drops them. */
  holdWrites(): void;
  releaseWrites(): void;
  createService(appProcess: FakeProcess): KeyValueStorage;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  let hold: Promise<void> | null = null;
  let releaseHold = (): void => {};

  function readEntries(keys: string[]): Record<string, string | null> {
    if (fake.isReadFailing) {
      throw new Error('Storage read failed');
    }
    return Object.fromEntries(
      keys.map(key => [key, fake.entries[key] ?? null]),
    );
  }

  function writeEntries(entries: Record<string, string>): void {
    if (fake.isWriteFailing) {
      throw new Error('Storage write failed');
    }
    Object.assign(fake.entries, entries);
  }

  const fake: FakeKeyValueStorage = {
    entries: {},
    isReadFailing: false,
    isWriteFailing: false,
    writeDelayMs: 0,
    readCount: 0,
    writeCount: 0,

    holdWrites() {
      hold ??= new Promise(resolve => {
        releaseHold = resolve;
      });
    },

    releaseWrites() {
      releaseHold();
      hold = null;
    },

    createService(appProcess) {
      fake.releaseWrites();
      // The database applies writes in the order of the calls.
      let previousWrite: Promise<void> = Promise.resolve();
      return {
        getMany(keys) {
          fake.readCount += appProcess.isAlive() ? 1 : 0;
          return appProcess.run(() => readEntries(keys));
        },
        setMany(entries) {
          fake.writeCount += appProcess.isAlive() ? 1 : 0;
          const write = Promise.all([previousWrite, hold]).then(() =>
            appProcess.run(() => writeEntries(entries), fake.writeDelayMs),
          );
          previousWrite = write.catch(() => {});
          return write;
        },
      };
    },
  };
  return fake;
}
