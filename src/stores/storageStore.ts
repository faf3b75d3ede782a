import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../constants/limits';
import { STORED_DEFAULTS } from '../constants/storedDefaults';
import type { StoredValues } from '../types/model';
import type { KeyValueStorage } from '../types/services';
import type { ReadableStore } from '../types/store';
import type { DeadlineGroup } from '../utils/createDeadlineGroup';
import { createTaskQueue } from '../utils/createTaskQueue';
import { logFailure } from '../utils/logFailure';
import {
  decodeStoredValues,
  encodeStoredValues,
  STORED_KEYS,
} from '../utils/storageFormat';
import { waitMs } from '../utils/timing';

const RETRY_DELAY_MS = 5 * SECOND_MS;

export type StoredChanges = Partial<StoredValues>;

export interface StorageState {
  status: 'loading' | 'unreadable' | 'loaded';
  values: StoredValues;
}

export interface StorageStore extends ReadableStore<StorageState> {
  /** Resolves once a read has succeeded. A failed read is retried. */
  load(): Promise<void>;
  getValues(): StoredValues;
  /** Applies `changes` once they are stored. On rejection nothing has changed. */
  save(changes: StoredChanges): Promise<void>;
  /**
   * Applies `changes` at once, for facts that hold even on a full disk, such as
   * a wrong PIN. Resolves after the first write attempt; a failure is retried.
   */
  applyAndSave(changes: StoredChanges): Promise<void>;
}

interface Dependencies {
  keyValueStorage: KeyValueStorage;
  deadlines: DeadlineGroup;
}

export function createStorageStore({
  keyValueStorage,
  deadlines,
}: Dependencies): StorageStore {
  const store = createStore<StorageState>(() => ({
    status: 'loading',
    values: STORED_DEFAULTS,
  }));
  const enqueue = createTaskQueue();
  const writeRetry = deadlines.create(writeUnsavedChanges);
  /** Applied but not yet stored. The next write includes them. */
  let unsavedChanges: StoredChanges = {};
  /** The changes of each save that is queued or being written. */
  const pendingSaves = new Set<StoredChanges>();

  function getValues(): StoredValues {
    return store.getState().values;
  }

  async function load(): Promise<void> {
    while (store.getState().status !== 'loaded') {
      try {
        const entries = await keyValueStorage.getMany(STORED_KEYS);
        store.setState({
          status: 'loaded',
          values: decodeStoredValues(entries),
        });
      } catch (error) {
        logFailure('Reading storage', error);
        store.setState({ status: 'unreadable' });
        await waitMs(RETRY_DELAY_MS);
      }
    }
  }

  async function writeChanges(changes: StoredChanges): Promise<void> {
    if (store.getState().status !== 'loaded') {
      throw new Error('Storage cannot be written before it has been read');
    }
    const includedChanges = unsavedChanges;
    unsavedChanges = {};
    try {
      await keyValueStorage.setMany(
        encodeStoredValues({ ...includedChanges, ...changes }),
      );
    } catch (error) {
      unsavedChanges = { ...includedChanges, ...unsavedChanges };
      throw error;
    }
    store.setState({ values: { ...getValues(), ...changes } });
  }

  function save(changes: StoredChanges): Promise<void> {
    const pendingSave = { ...changes };
    pendingSaves.add(pendingSave);
    return enqueue(() =>
      writeChanges(pendingSave).finally(() => pendingSaves.delete(pendingSave)),
    );
  }

  async function writeUnsavedChanges(): Promise<void> {
    try {
      await save({});
      writeRetry.cancel();
    } catch (error) {
      logFailure('Writing storage', error);
      writeRetry.schedule(RETRY_DELAY_MS);
    }
  }

  function applyAndSave(changes: StoredChanges): Promise<void> {
    unsavedChanges = { ...unsavedChanges, ...changes };
    // An earlier save finishes later, and must not undo `changes`.
    pendingSaves.forEach(pendingSave => Object.assign(pendingSave, changes));
    store.setState({ values: { ...getValues(), ...changes } });
    return writeUnsavedChanges();
  }

  return { ...store, load, getValues, save, applyAndSave };
}
