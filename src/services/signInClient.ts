import axios, { AxiosError, isAxiosError } from 'axios';
import type { AxiosRequestConfig } from 'axios';
import { SignInError } from './signIn';
import type { SignInApi, SignInFailure } from './signIn';
import {
  errorReplySchema,
  sessionReplySchema,
  signInPaths,
} from './signInContract';
import type { SignInRequest } from './signInContract';

const TIMEOUT_MS = 10_000;

function failureOf(error: unknown): SignInFailure {
  if (!isAxiosError(error)) {
    return 'unreachable';
  }
  if (!error.response) {
    return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  }
  // The body decides, so that a proxy's own 401 isn't taken for a wrong code.
  const code = errorReplySchema.safeParse(error.response.data).data?.error;
  switch (code) {
    case 'invalidContact':
    case 'unauthorized':
    case 'smsUnavailable':
    case 'tooManyRequests':
      return code;
    default:
      return 'serverUnavailable';
  }
}

function bearer(token: string): AxiosRequestConfig['headers'] {
  // Axios would otherwise label the empty body as a form.
  return { Authorization: `Bearer ${token}`, 'Content-Type': false };
}

export function createSignInClient(baseUrl: string): SignInApi {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function call(
    expectedStatus: number,
    request: AxiosRequestConfig<SignInRequest>,
  ): Promise<unknown> {
    try {
      const reply = await http.request<unknown>({
        ...request,
        // A Wi-Fi login page answers 200 to anything.
        validateStatus: status => status === expectedStatus,
      });
      return reply.data;
    } catch (error) {
      const wait =
        isAxiosError(error) && error.response?.headers['retry-after'];
      throw new SignInError(failureOf(error), Number(wait) || undefined);
    }
  }

  function post(
    expectedStatus: number,
    url: string,
    data: SignInRequest,
  ): Promise<unknown> {
    return call(expectedStatus, { method: 'POST', url, data });
  }

  const withToken =
    (method: string, url: string) =>
    async (token: string): Promise<void> => {
      await call(204, { method, url, headers: bearer(token) });
    };

  return {
    async requestSignUp(contact) {
      await post(202, signInPaths.signUp, { contact });
    },
    async requestSignIn(contact) {
      await post(202, signInPaths.signIn, { contact });
    },
    async redeemCode(contact, code) {
      const reply = await post(200, signInPaths.signIn, { contact, code });
      const session = sessionReplySchema.safeParse(reply);
      if (!session.success) {
        throw new SignInError('serverUnavailable');
      }
      return session.data;
    },
    checkSession: withToken('GET', signInPaths.account),
    signOut: withToken('POST', signInPaths.signOut),
    deleteAccount: withToken('DELETE', signInPaths.account),
  };
}
