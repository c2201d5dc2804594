import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/services';
import { SignInError, type SignInApi } from '../services/signIn';
import { CODE_LIFETIME_MS } from '../services/signInContract';
import type { EntitlementState } from './entitlementStore';
import { fromJson } from './storage/recordText';

const awaitedSchema = z.object({
  contact: z.string(),
  isNewAccount: z.boolean(),
  sentAt: z.number(),
});

/** A code that was sent and not yet entered. */
export type AwaitedCode = z.infer<typeof awaitedSchema>;

export interface AccountState {
  /** Kept in the keychain, since the phone may close the app while the driver reads their mail. */
  awaited: AwaitedCode | null;
  stopAwaiting(): Promise<void>;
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
  { signIn, keychain, clock }: Pick<Services, 'signIn' | 'keychain' | 'clock'>,
  entitlements: StoreApi<EntitlementState>,
): StoreApi<AccountState> {
  function api(): SignInApi {
    if (!signIn) {
      throw new SignInError('unreachable');
    }
    return signIn;
  }

  const isAccepted = (call: Promise<void>): Promise<boolean> =>
    call.then(
      () => true,
      error =>
        error.failure === 'unauthorized' ? false : Promise.reject(error),
    );

  /** A token that was alive when its deletion was asked for, whatever became of the reply. */
  let beingDeleted: string | null = null;

  return createStore<AccountState>()((set, get) => ({
    token: null,
    awaited: null,

    async load() {
      const awaited = awaitedSchema.safeParse(
        fromJson(await keychain.read('awaitedCode').catch(() => null)),
      ).data;
      if (awaited && !get().awaited) {
        await (clock.now() < awaited.sentAt + CODE_LIFETIME_MS
          ? set({ awaited })
          : get().stopAwaiting());
      }
      if (entitlements.getState().entitlement.accountId && !get().token) {
        set({ token: await keychain.read('token').catch(() => null) });
      }
      const { token } = get();
      if (token && signIn && token !== beingDeleted) {
        // With no signal, the driver stays signed in.
        await isAccepted(signIn.checkSession(token))
          .then(alive =>
            alive || token !== get().token ? undefined : get().signOut(),
          )
          .catch(() => {});
      }
    },

    async requestCode(contact, isNewAccount) {
      await (isNewAccount
        ? api().requestSignUp(contact)
        : api().requestSignIn(contact));
      const awaited = { contact, isNewAccount, sentAt: clock.now() };
      await keychain
        .save('awaitedCode', JSON.stringify(awaited))
        .catch(() => {});
      set({ awaited });
    },

    async stopAwaiting() {
      set({ awaited: null });
      await keychain.clear('awaitedCode').catch(() => {});
    },

    async redeemCode(contact, code) {
      const { accountId, token } = await api().redeemCode(contact, code);
      await keychain.save('token', token);
      await entitlements.getState().setAccountId(accountId);
      set({ token });
      await get().stopAwaiting();
    },

    async dropToken() {
      const { token } = get();
      await keychain.clear('token');
      set({ token: null });
      await get().stopAwaiting();
      if (token) {
        signIn?.signOut(token).catch(() => {});
      }
    },

    async signOut() {
      await get().dropToken();
      await entitlements.getState().setAccountId(undefined);
    },

    async deleteAccount() {
      const token = get().token ?? '';
      if (
        token === beingDeleted ||
        (await isAccepted(api().checkSession(token)))
      ) {
        beingDeleted = token;
        await isAccepted(api().deleteAccount(token));
      }
      await get().signOut();
      return token === beingDeleted ? 'deleted' : 'sessionEnded';
    },
  }));
}
