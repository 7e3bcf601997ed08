import * as SecureStore from 'expo-secure-store';
import type { StoredTokens, TokenStorage } from '../device-services';

const TOKENS_KEY = 'chhavi.tokens';
// Readable while the phone is locked, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  async readTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return json ? (JSON.parse(json) as StoredTokens) : null;
  },
  writeTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
