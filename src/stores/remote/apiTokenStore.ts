import { createStore } from 'zustand/vanilla';
import { API_TOKEN_LENGTH, KEYSTORE_TIMEOUT_MS } from '../../constants/limits';
import type { SecretStorage, SecureRandom } from '../../types/services';
import type { ReadableStore } from '../../types/store';
import type { DeadlineGroup } from '../../utils/createDeadlineGroup';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { generateRandomString } from '../../utils/generateRandomString';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import { logFailure } from '../../utils/logFailure';
import { applyTimeout } from '../../utils/timing';
import { watchState } from '../../utils/watchState';
import type { StorageStore } from '../storageStore';

/** Safe in a shell and in YAML, and without look-alikes, for typing by hand. */
const TOKEN_ALPHABET =
  'abcdefghijkmnpqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export interface ApiTokenState {
  /** Null until the API is first enabled, and while the Keystore is unreadable. */
  token: string | null;
  isUnreadable: boolean;
}

export interface ApiTokenStore extends ReadableStore<ApiTokenState> {
  start(): void;
  /** The old token stops working as soon as the new one is stored. */
  regenerate(): Promise<void>;
}

interface Dependencies {
  storage: StorageStore;
  secretStorage: SecretStorage;
  random: SecureRandom;
  deadlines: DeadlineGroup;
}

export function createApiTokenStore({
  storage,
  secretStorage,
  random,
  deadlines,
}: Dependencies): ApiTokenStore {
  const store = createStore<ApiTokenState>(() => ({
    token: null,
    isUnreadable: false,
  }));
  const enqueue = createTaskQueue();
  const retry = deadlines.create(loadToken);
  let retryAttempt = 0;

  async function createToken(): Promise<void> {
    const token = generateRandomString(
      random,
      TOKEN_ALPHABET,
      API_TOKEN_LENGTH,
    );
    // A write that ends after the timeout has still replaced the stored token.
    const write = secretStorage
      .setSecret('apiToken', token)
      .then(() => store.setState({ token, isUnreadable: false }));
    await applyTimeout(write, KEYSTORE_TIMEOUT_MS);
  }

  async function readOrCreateToken(): Promise<void> {
    if (store.getState().token !== null || !storage.getValues().apiEnabled) {
      return;
    }
    const token = await applyTimeout(
      secretStorage.getSecret('apiToken'),
      KEYSTORE_TIMEOUT_MS,
    );
    if (token === null) {
      await createToken();
    } else {
      store.setState({ token, isUnreadable: false });
    }
  }

  /** A failed read never replaces the token: the hubs still hold it. */
  async function loadToken(): Promise<void> {
    try {
      await enqueue(readOrCreateToken);
    } catch (error) {
      logFailure('Loading the API token', error);
      store.setState({ isUnreadable: true });
      retry.schedule(getRetryDelayMs(retryAttempt));
      retryAttempt += 1;
    }
  }

  return {
    ...store,
    regenerate: () => enqueue(createToken),
    start() {
      loadToken();
      watchState(storage, state => state.values.apiEnabled, loadToken);
    },
  };
}
