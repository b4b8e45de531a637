import { getItemAsync } from 'expo-secure-store';

import { nativeSecureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

test('a locked keychain rejects, so that the read is retried', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(nativeSecureStorage.getItem('key')).rejects.toThrow();
});

test('a value that cannot be decrypted counts as absent', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('Could not decrypt the value.'));

  await expect(nativeSecureStorage.getItem('key')).resolves.toBeNull();
});
