import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { buildServer } from '../../backend/server';
import { createOutbox } from '../../dev/backend/outbox';
import { createSignInClient } from '../../src/services/signInClient';
import { afterTest } from './cleanup';
import { createThrowawayDatabase, runSql } from './throwawayDatabase';

export const SECRET = 'a-secret-that-only-the-tests-use';
export const EMAIL = 'driver@example.com';
export const PHONE = '+15552010123';
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const TABLES = ['accounts', 'sessions', 'codes', 'code_requests'];

export const otherThan = code => (code === '000000' ? '000001' : '000000');
export const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
export const withStatus = (replies, status) =>
  replies.filter(reply => reply.status === status);

/** A migrated database for one test file, emptied before each test. */
export function setUpDatabase() {
  let throwaway;
  const sql = (text, values?) => runSql(throwaway.url, text, values);

  beforeAll(async () => {
    throwaway = await createThrowawayDatabase();
    await promisify(execFile)(
      process.execPath,
      [require.resolve('tsx/cli'), require.resolve('./migrateDatabase')],
      {
        env: { ...process.env, DATABASE_URL: throwaway.url },
      },
    );
  });
  beforeEach(() => throwaway && sql(`TRUNCATE ${TABLES.join()}`));
  afterAll(() => throwaway?.drop());

  return {
    sql,
    url: () => throwaway.url,
    async rowCounts() {
      const counts = TABLES.map(
        table => `(SELECT count(*)::int FROM ${table}) AS ${table}`,
      );
      return (await sql(`SELECT ${counts.join()}`))[0];
    },
    /** The server goes by the database's clock, so time passes by ageing the rows. */
    async advance(ms) {
      const span = `interval '${ms / 1000} seconds'`;
      await sql(`
        UPDATE codes SET expires_at = expires_at - ${span};
        UPDATE sessions SET expires_at = expires_at - ${span};
        UPDATE code_requests SET requested_at = requested_at - ${span}`);
    },
  };
}

/** The real server on loopback, until the test ends. */
export async function startServer(databaseUrl, options = {}) {
  const { senders, messages } = createOutbox();
  const log: string[] = [];
  const server = await buildServer({
    databaseUrl,
    secret: SECRET,
    senders,
    log: { stream: { write: line => log.push(line) } },
    ...options,
  });
  afterTest(() => server.close());
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const api = createSignInClient(url);
  const lastCode = () => messages.at(-1).code;

  async function request(path, init?) {
    const reply = await fetch(url + path, init);
    const text = await reply.text();
    return {
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      body: text && JSON.parse(text),
    };
  }

  return {
    url,
    api,
    messages,
    log,
    lastCode,
    request,
    post: (path, body, headers = {}) =>
      request(path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      }),
    async signUp(contact) {
      await api.requestSignUp(contact);
      return api.redeemCode(contact, lastCode());
    },
  };
}
