import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types/services';

/** Names the SQLite file. Changing it loses every stored setting. */
const DATABASE_NAME = 'sconce';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
