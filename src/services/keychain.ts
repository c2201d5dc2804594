/** Holds the sign-in token, the app's only secret. */
export interface Keychain {
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}
