import { createOutbox } from '../../dev/backend/outbox';
import { EMAIL, PHONE, setUpDatabase, startServer } from './harness';

const database = setUpDatabase();
const valid = JSON.stringify({ contact: EMAIL });

test.each([
  ['no body', '', 'badRequest'],
  ['broken JSON', '{"contact":', 'badRequest'],
  ['null', 'null', 'badRequest'],
  ['a list', '[]', 'badRequest'],
  ['no contact', {}, 'invalidContact'],
  ['a list of contacts', { contact: [EMAIL] }, 'invalidContact'],
  ['a long contact', { contact: EMAIL.padStart(255, 'a') }, 'invalidContact'],
])('%s is a 400', async (_name, body, error) => {
  const server = await startServer(database.url());
  for (const path of ['/auth/sign-up', '/auth/sign-in']) {
    expect(await server.post(path, body)).toMatchObject({
      status: 400,
      body: { error },
    });
  }
  expect(server.messages).toEqual([]);
});

test.each(['text/plain', 'application/x-www-form-urlencoded'])(
  'a %s body is a 400',
  async type => {
    const server = await startServer(database.url());
    const reply = await server.post('/auth/sign-up', valid, {
      'Content-Type': type,
    });
    expect(reply).toMatchObject({ status: 400, body: { error: 'badRequest' } });
  },
);

test('a body may be 2,048 bytes and no more', async () => {
  const server = await startServer(database.url());
  expect((await server.post('/auth/sign-up', valid.padEnd(2048))).status).toBe(
    202,
  );
  expect(await server.post('/auth/sign-up', valid.padEnd(2049))).toMatchObject({
    status: 413,
    body: { error: 'bodyTooLarge' },
  });
});

test('quotes in an address stay text', async () => {
  const server = await startServer(database.url());
  const plain = await server.signUp(EMAIL);
  const quoted = await server.signUp(`'or'1'='1'--${EMAIL}`);
  expect(quoted.accountId).not.toBe(plain.accountId);
});

test.each([
  ['POST', '/auth/sign-out', 401, 'unauthorized'],
  ['DELETE', '/auth/account', 401, 'unauthorized'],
  ['GET', '/dev/outbox', 404, 'notFound'],
])('%s %s without a token is a %i', async (method, path, status, error) => {
  const server = await startServer(database.url());
  expect(await server.request(path, { method })).toMatchObject({
    status,
    body: { error },
  });
});

test('without an SMS sender, phone numbers are refused', async () => {
  const { mail } = createOutbox().senders;
  const { api } = await startServer(database.url(), { senders: { mail } });
  for (const call of [api.requestSignUp, api.requestSignIn]) {
    await expect(call(PHONE)).rejects.toMatchObject({
      failure: 'smsUnavailable',
    });
  }
  expect(await database.rowCounts()).toMatchObject({
    codes: 0,
    code_requests: 0,
  });
  await expect(api.requestSignUp(EMAIL)).resolves.toBeUndefined();
});
