import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createSecretStorage } from './secretStorage';

jest.mock('react-native-keychain', () => ({
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const ENTRY = {
  service: 'apiToken',
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  username: 'apiToken',
  password: 'stored-token',
};
const secretStorage = createSecretStorage();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getGenericPassword).mockResolvedValue(ENTRY);
  jest.mocked(setGenericPassword).mockResolvedValue(ENTRY);
});

test('getSecret resolves the stored password', async () => {
  expect(await secretStorage.getSecret('apiToken')).toBe('stored-token');
});

test('getSecret resolves null for a missing entry', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await secretStorage.getSecret('apiToken')).toBeNull();
});

test('getSecret rejects for an entry whose key is lost', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(new Error('E_CRYPTO_FAILED'));

  await expect(secretStorage.getSecret('apiToken')).rejects.toThrow(
    'E_CRYPTO_FAILED',
  );
});

test("setSecret writes to the secret's own service, without user authentication", async () => {
  await secretStorage.setSecret('pinHash', 'hash');

  expect(setGenericPassword).toHaveBeenCalledWith('pinHash', 'hash', {
    service: 'pinHash',
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
});

test('setSecret resets an entry whose key is lost', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(new Error('E_CRYPTO_FAILED'));

  await secretStorage.setSecret('pinHash', 'hash');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'pinHash' });
});

test('setSecret does not reset a readable entry', async () => {
  await secretStorage.setSecret('apiToken', 'new-token');

  expect(resetGenericPassword).not.toHaveBeenCalled();
});

test('setSecret rejects when the library resolves false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secretStorage.setSecret('pinHash', 'hash')).rejects.toThrow(
    'pinHash',
  );
});
