import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const TOKEN_KEY = 'authToken';

export const tokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) =>
    setItemAsync(TOKEN_KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
