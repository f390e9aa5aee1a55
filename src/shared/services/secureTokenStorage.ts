import * as SecureStore from "expo-secure-store";

import type { KeyValueStorage } from "@/shared/storage/keyValueStorage";

// Keeps the token out of backups, so that restoring one on another phone does not sign it in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
