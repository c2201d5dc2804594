import { once } from 'node:events';
import http from 'node:http';
import { createSignInClient } from '../../src/services/signInClient';
import { afterTest } from './cleanup';
import { EMAIL } from './harness';
import { listen } from './loopback';

async function clientOf(handler) {
  const server = http.createServer(handler);
  const { address } = await listen(server);
  return { server, api: createSignInClient(`http://${address}/api/`) };
}

test('keeps the base path and sends the token as a bearer header', async () => {
  const seen = [];
  const { api } = await clientOf(({ method, url, headers }, reply) => {
    seen.push([method, url, headers.authorization]);
    reply.writeHead(204).end();
  });
  await api.signOut('one');
  await api.deleteAccount('two');
  expect(seen).toEqual([
    ['POST', '/api/auth/sign-out', 'Bearer one'],
    ['DELETE', '/api/auth/account', 'Bearer two'],
  ]);
});

test('waits 10 seconds for an answer', async () => {
  const { server, api } = await clientOf(() => {});
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  afterTest(() => jest.useRealTimers());
  const failed = jest.fn();
  api.requestSignUp(EMAIL).catch(error => failed(error.failure));
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith('timeout');
});

test('a dropped connection is unreachable', async () => {
  const { api } = await clientOf(request => request.socket.destroy());
  await expect(api.requestSignIn(EMAIL)).rejects.toMatchObject({
    failure: 'unreachable',
  });
});

test.each([
  [200, '<html>Log in to the Wi-Fi</html>'],
  [200, '{"accountId":"a"}'],
  [401, 'Proxy login needed'],
  [502, 'Bad gateway'],
  [500, '{"error":"internal"}'],
])(
  '%i %s is taken for neither success nor a wrong code',
  async (status, body) => {
    const { api } = await clientOf((_request, reply) =>
      reply.writeHead(status).end(body),
    );
    const failure = { name: 'SignInError', failure: 'serverUnavailable' };
    await expect(api.requestSignUp(EMAIL)).rejects.toMatchObject(failure);
    await expect(api.redeemCode(EMAIL, '123456')).rejects.toMatchObject(
      failure,
    );
    await expect(api.deleteAccount('token')).rejects.toMatchObject(failure);
  },
);
