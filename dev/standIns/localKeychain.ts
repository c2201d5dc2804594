import type { Keychain, Secret } from '../../src/services/keychain';

export type Secrets = Partial<Record<Secret, string | null>>;

export function createLocalKeychain(store: {
  getState(): Secrets;
  setState(change: Secrets): void;
}): Keychain {
  return {
    read: async name => store.getState()[name] ?? null,
    save: async (name, text) => store.setState({ [name]: text }),
    clear: async name => store.setState({ [name]: null }),
  };
}
