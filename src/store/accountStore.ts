import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/services';
import { SignInError, type SignInApi } from '../services/signIn';
import type { EntitlementState } from './entitlementStore';

export interface AccountState {
  /** Held here and in the keychain, and nowhere else. Null when signed out. */
  token: string | null;
  load(): Promise<void>;
  requestCode(contact: string, isNewAccount: boolean): Promise<void>;
  redeemCode(contact: string, code: string): Promise<void>;
  /** Works offline: the server is told if it can be reached. */
  signOut(): Promise<void>;
  /** With a session that has ended nothing is deleted, and it is signed out. */
  deleteAccount(): Promise<'deleted' | 'sessionEnded'>;
  /** Ends the session without touching storage. */
  dropToken(): Promise<void>;
}

export function createAccountStore(
  { signIn, keychain }: Pick<Services, 'signIn' | 'keychain'>,
  entitlements: StoreApi<EntitlementState>,
): StoreApi<AccountState> {
  function api(): SignInApi {
    if (!signIn) {
      throw new SignInError('unreachable');
    }
    return signIn;
  }

  return createStore<AccountState>()((set, get) => ({
    token: null,

    async load() {
      if (entitlements.getState().entitlement.accountId && !get().token) {
        set({ token: await keychain.readToken().catch(() => null) });
      }
    },

    requestCode: async (contact, isNewAccount) =>
      isNewAccount
        ? api().requestSignUp(contact)
        : api().requestSignIn(contact),

    async redeemCode(contact, code) {
      const { accountId, token } = await api().redeemCode(contact, code);
      await keychain.saveToken(token);
      await entitlements.getState().setAccountId(accountId);
      set({ token });
    },

    async dropToken() {
      const { token } = get();
      await keychain.clearToken();
      set({ token: null });
      if (token) {
        signIn?.signOut(token).catch(() => {});
      }
    },

    async signOut() {
      await get().dropToken();
      await entitlements.getState().setAccountId(undefined);
    },

    async deleteAccount() {
      const outcome = await api()
        .deleteAccount(get().token ?? '')
        .then(
          () => 'deleted' as const,
          error =>
            error.failure === 'unauthorized'
              ? ('sessionEnded' as const)
              : Promise.reject(error),
        );
      await get().signOut();
      return outcome;
    },
  }));
}
