import { Client } from 'pg';
import { afterTest } from './cleanup';
import { EMAIL, PHONE, setUpDatabase, startServer } from './harness';
import { startDatabaseRelay, until } from './loopback';
import { createThrowawayDatabase } from './throwawayDatabase';

const database = setUpDatabase();
const unavailable = { status: 503, body: { error: 'serverUnavailable' } };
let relay, server;

beforeEach(async () => {
  relay = await startDatabaseRelay(database.url());
  server = await startServer(relay.url);
});

test.each(['down', 'silent'])(
  'every call is a 503 while the database is %s, then works again',
  async state => {
    const { token } = await server.signUp(PHONE);
    await server.api.requestSignUp(EMAIL);
    const code = server.lastCode();
    const headers = { Authorization: `Bearer ${token}` };

    relay.set(state);
    const replies = await Promise.all([
      server.request('/health'),
      server.post('/auth/sign-up', { contact: EMAIL }),
      server.post('/auth/sign-in', { contact: PHONE }),
      server.post('/auth/sign-in', { contact: EMAIL, code }),
      server.request('/auth/sign-out', { method: 'POST', headers }),
      server.request('/auth/account', { method: 'DELETE', headers }),
    ]);
    expect(replies).toMatchObject(Array(6).fill(unavailable));
    expect(server.messages).toHaveLength(2);

    relay.set('up');
    expect(await server.request('/health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    });
    await expect(server.api.redeemCode(EMAIL, code)).resolves.toHaveProperty(
      'token',
    );
    await expect(server.api.deleteAccount(token)).resolves.toBeUndefined();
  },
);

test("a connection lost halfway through a redemption doesn't use up the code", async () => {
  await server.api.requestSignUp(EMAIL);
  const body = { contact: EMAIL, code: server.lastCode() };
  const blocker = new Client(database.url());
  await blocker.connect();
  afterTest(() => blocker.end());
  await blocker.query('BEGIN; LOCK accounts');

  const reply = server.post('/auth/sign-in', body);
  const waiting =
    "SELECT FROM pg_locks WHERE relation = 'accounts'::regclass AND NOT granted";
  await until(async () => (await blocker.query(waiting)).rowCount);
  relay.set('down');
  expect(await reply).toMatchObject(unavailable);

  await blocker.query('ROLLBACK');
  relay.set('up');
  expect((await server.post('/auth/sign-in', body)).status).toBe(200);
});

test('a failing statement is a 500 that gives nothing away', async () => {
  await database.sql('ALTER TABLE codes RENAME TO moved');
  afterTest(() => database.sql('ALTER TABLE moved RENAME TO codes'));
  const { status, body } = await server.post('/auth/sign-up', {
    contact: EMAIL,
  });
  expect([status, body]).toEqual([500, { error: 'internal' }]);
  expect(server.log.join('')).toContain('42P01');
});

test('tests without a database fail with one clear line', async () => {
  relay.set('down');
  const env = jest.replaceProperty(process, 'env', {
    ...process.env,
    DATABASE_URL: relay.url,
  });
  afterTest(() => env.restore());
  await expect(createThrowawayDatabase()).rejects.toThrow(
    /^Tests need PostgreSQL.*DATABASE_URL.*$/,
  );
});
