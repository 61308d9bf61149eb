import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// The background check for pushes needs the session while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, text) => setItemAsync(key, text, OPTIONS),
  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
