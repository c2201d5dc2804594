import type { Keychain } from '../../src/services/keychain';

interface TokenStore {
  getState(): { token: string | null };
  setState(change: { token: string | null }): void;
}

export function createLocalKeychain(store: TokenStore): Keychain {
  return {
    readToken: async () => store.getState().token,
    saveToken: async token => store.setState({ token }),
    clearToken: async () => store.setState({ token: null }),
  };
}
