import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'zafral.token';
// Background sync reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenStore = {
  get: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  set: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
