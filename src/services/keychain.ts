export type Secret = 'token' | 'awaitedCode';

export interface Keychain {
  read(name: Secret): Promise<string | null>;
  save(name: Secret, text: string): Promise<void>;
  clear(name: Secret): Promise<void>;
}
