import {
  CODE_LENGTH,
  codeSchema,
  contactSchema,
} from '../../src/domain/contact';
import { SignInError } from '../../src/services/signIn';
import type { Session, SignInApi } from '../../src/services/signIn';
import {
  CODE_LIFETIME_MS,
  MAX_WRONG_TRIES,
  SEND_LIMITS,
  TOKEN_LIFETIME_MS,
} from '../../src/services/signInContract';

export type SignInBehavior = 'normal' | 'timeout' | 'unauthorized';

export interface LocalSignIn extends SignInApi {
  /** Anything but 'normal' makes every call fail that way, at once. */
  setBehavior(behavior: SignInBehavior): void;
}

interface LocalSignInOptions {
  now(): number;
  deliver(message: { to: string; code: string }): void;
}

interface PendingCode {
  code: string;
  expiresAt: number;
  wrongTries: number;
}

// Hermes has no secure generator, and nothing here guards real data.
function randomDigits(length: number): string {
  return Array.from({ length }, () => Math.floor(Math.random() * 10)).join('');
}

function readContact(typed: string): string {
  const contact = contactSchema.safeParse(typed);
  if (!contact.success) {
    throw new SignInError('invalidContact');
  }
  return contact.data;
}

/** The sign-in server's behavior, in memory. */
export function createLocalSignIn({
  now,
  deliver,
}: LocalSignInOptions): LocalSignIn {
  const accountIds = new Map<string, string>();
  const pendingCodes = new Map<string, PendingCode>();
  const requestTimes = new Map<string, number[]>();
  const sessions = new Map<string, { contact: string; expiresAt: number }>();
  let behavior: SignInBehavior = 'normal';

  async function answer<Result>(work: () => Result): Promise<Result> {
    if (behavior !== 'normal') {
      throw new SignInError(behavior);
    }
    return work();
  }

  function requestCode(contact: string, purpose: 'signUp' | 'signIn'): void {
    const times = requestTimes.get(contact) ?? [];
    const waitMs = Math.max(
      ...SEND_LIMITS.map(
        ({ codes, withinMs }) =>
          (times.at(-codes) ?? -Infinity) + withinMs - now(),
      ),
    );
    if (waitMs > 0) {
      throw new SignInError('tooManyRequests', Math.ceil(waitMs / 1000));
    }
    requestTimes.set(contact, [...times, now()]);
    if (purpose === 'signUp' || accountIds.has(contact)) {
      const code = randomDigits(CODE_LENGTH);
      const expiresAt = now() + CODE_LIFETIME_MS;
      pendingCodes.set(contact, { code, expiresAt, wrongTries: 0 });
      deliver({ to: contact, code });
    }
  }

  function redeem(contact: string, typedCode: string): Session {
    const code = codeSchema.safeParse(typedCode).data;
    const pending = pendingCodes.get(contact);
    if (
      !code ||
      !pending ||
      pending.expiresAt <= now() ||
      pending.wrongTries >= MAX_WRONG_TRIES
    ) {
      throw new SignInError('unauthorized');
    }
    if (pending.code !== code) {
      pending.wrongTries += 1;
      throw new SignInError('unauthorized');
    }
    pendingCodes.delete(contact);
    const accountId = accountIds.get(contact) ?? `local-${randomDigits(12)}`;
    const token = randomDigits(40);
    accountIds.set(contact, accountId);
    sessions.set(token, { contact, expiresAt: now() + TOKEN_LIFETIME_MS });
    return { accountId, token };
  }

  function liveSession(token: string): { contact: string } {
    const session = sessions.get(token);
    if (!session || session.expiresAt <= now()) {
      throw new SignInError('unauthorized');
    }
    return session;
  }

  function removeAccount(token: string): void {
    const session = liveSession(token);
    accountIds.delete(session.contact);
    pendingCodes.delete(session.contact);
    sessions.forEach(({ contact }, other) => {
      if (contact === session.contact) {
        sessions.delete(other);
      }
    });
  }

  return {
    requestSignUp: contact =>
      answer(() => requestCode(readContact(contact), 'signUp')),
    requestSignIn: contact =>
      answer(() => requestCode(readContact(contact), 'signIn')),
    redeemCode: (contact, code) =>
      answer(() => redeem(readContact(contact), code)),
    checkSession: token =>
      answer(() => {
        liveSession(token);
      }),
    signOut: token =>
      answer(() => {
        sessions.delete(token);
      }),
    deleteAccount: token => answer(() => removeAccount(token)),
    setBehavior: next => {
      behavior = next;
    },
  };
}
