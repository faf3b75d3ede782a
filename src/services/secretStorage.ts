import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretName, SecretStorage } from '../types/services';

async function getSecret(name: SecretName): Promise<string | null> {
  const credentials = await getGenericPassword({ service: name });
  return credentials ? credentials.password : null;
}

async function deleteSecret(name: SecretName): Promise<void> {
  await resetGenericPassword({ service: name });
}

async function setSecret(name: SecretName, value: string): Promise<void> {
  // An entry whose Keystore key is lost stays unusable until it is reset. A
  // readable entry is overwritten in place, so a failed write keeps its value.
  await getSecret(name).catch(() => deleteSecret(name));
  const result = await setGenericPassword(name, value, {
    service: name,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword returned false for service ${name}`);
  }
}

export function createSecretStorage(): SecretStorage {
  return { getSecret, setSecret, deleteSecret };
}
