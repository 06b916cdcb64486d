import * as SecureStore from 'expo-secure-store';
import type { WebStorage } from 'redux-persist';

// By default the keychain is shut while the phone is locked, and a token renewed just then would be lost.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage: WebStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** Only a browser can run the app twice on one storage. */
export function onSecretChangedElsewhere(_key: string, _listener: () => void): () => void {
  return () => undefined;
}
