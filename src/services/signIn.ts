export interface Session {
  accountId: string;
  token: string;
}

export type SignInFailure =
  | 'timeout'
  | 'unreachable'
  | 'unauthorized'
  | 'invalidContact'
  | 'smsUnavailable'
  | 'tooManyRequests'
  | 'serverUnavailable';

export class SignInError extends Error {
  /** `waitSeconds` comes with too many requests, if the server says. */
  constructor(readonly failure: SignInFailure, readonly waitSeconds?: number) {
    super(`Sign-in failed: ${failure}`);
    this.name = 'SignInError';
  }
}

/** Every call rejects with a SignInError and nothing else. */
export interface SignInApi {
  /** Sends a code. The account is made when the code is redeemed. */
  requestSignUp(contact: string): Promise<void>;
  /** Sends a code if the account exists, and answers the same either way. */
  requestSignIn(contact: string): Promise<void>;
  redeemCode(contact: string, code: string): Promise<Session>;
  /** Rejects as unauthorized if the token is dead. */
  checkSession(token: string): Promise<void>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}
