import * as SecureStore from 'expo-secure-store';
import type { WebStorage } from 'redux-persist';

export const secretStorage: WebStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** Only a browser can run the app twice on one storage. */
export function onSecretChangedElsewhere(_key: string, _listener: () => void): () => void {
  return () => undefined;
}
