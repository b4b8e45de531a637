import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../key-value-storage';

// The default is unreadable while the phone is locked, when a tour may be keeping the app running.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// iOS's errSecInteractionNotAllowed. Every keychain error has the same `code`.
const LOCKED_MESSAGE = 'User interaction is not allowed';

export const nativeSecureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(ignoreUnreadableValue),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

/** Only a locked keychain becomes readable later. Any other unreadable value counts as absent. */
function ignoreUnreadableValue(error: Error): null {
  if (error.message.includes(LOCKED_MESSAGE)) throw error;
  return null;
}
