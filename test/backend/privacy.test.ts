import { createHashes } from '../../backend/services/hashes';
import { codeIn } from '../../dev/backend/outbox';
import { afterTest } from './cleanup';
import {
  DAY,
  EMAIL,
  MINUTE,
  otherThan,
  PHONE,
  SECRET,
  setUpDatabase,
  startServer,
  TABLES,
} from './harness';
import { until } from './loopback';

const database = setUpDatabase();

describe('the tables', () => {
  test('hold only keyed hashes, ids, counts and times', async () => {
    const server = await startServer(database.url());
    const { accountId, token } = await server.signUp(EMAIL);
    await server.api.requestSignIn(EMAIL);
    const hashes = createHashes(SECRET);
    const contact = { contact_hash: hashes.contact(EMAIL) };
    const time = expect.any(Date);

    const rows = await Promise.all(
      TABLES.map(table => database.sql(`TABLE ${table}`)),
    );
    expect(rows).toEqual([
      [{ ...contact, id: accountId, created_at: time }],
      [
        {
          token_hash: hashes.token(token),
          account_id: accountId,
          expires_at: time,
        },
      ],
      [
        {
          ...contact,
          code_hash: hashes.code(EMAIL, server.lastCode()),
          wrong_tries: 0,
          expires_at: time,
        },
      ],
      Array(2).fill({
        ...contact,
        id: expect.stringMatching(/^\d+$/),
        requested_at: time,
      }),
    ]);
    const tables = await database.sql(
      'SELECT relname FROM pg_stat_user_tables',
    );
    expect(tables.map(table => table.relname).sort()).toEqual(
      [...TABLES, 'migrations'].sort(),
    );
  });

  test('keep the hash that existing accounts are found by', () => {
    // printf '["contact","driver@example.com"]' | openssl sha256 -hmac "$SECRET"
    expect(createHashes(SECRET).contact(EMAIL).toString('hex')).toBe(
      'b818537ffd8b161c9073a881af1afb0c14c9a8907239da3df2cf534846048a66',
    );
  });

  test('match no token, code or contact under another secret', async () => {
    const server = await startServer(database.url());
    const { token, accountId } = await server.signUp(EMAIL);
    await server.api.requestSignIn(EMAIL);
    const other = await startServer(database.url(), {
      secret: `another-${SECRET}`,
    });

    const refused = { failure: 'unauthorized' };
    await expect(other.api.deleteAccount(token)).rejects.toMatchObject(refused);
    await expect(
      other.api.redeemCode(EMAIL, server.lastCode()),
    ).rejects.toMatchObject(refused);
    expect((await other.signUp(EMAIL)).accountId).not.toBe(accountId);
  });

  test.each([
    ['9 minutes', 9 * MINUTE, { codes: 1, code_requests: 2, sessions: 1 }],
    ['10 minutes', 10 * MINUTE, { codes: 0, code_requests: 2, sessions: 1 }],
    ['a day', DAY, { codes: 0, code_requests: 0, sessions: 1 }],
    ['90 days', 90 * DAY, { codes: 0, code_requests: 0, sessions: 0 }],
  ])(
    'lose what has expired after %s when a server starts',
    async (_name, age, left) => {
      const server = await startServer(database.url());
      await server.signUp(EMAIL);
      await server.api.requestSignIn(EMAIL);
      await database.advance(age);
      await startServer(database.url());
      expect(await database.rowCounts()).toEqual({ accounts: 1, ...left });
    },
  );

  test('are swept every minute while it runs', async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'],
    });
    afterTest(() => jest.useRealTimers());
    const server = await startServer(database.url());
    await server.api.requestSignUp(EMAIL);
    await database.advance(DAY);
    expect(await database.rowCounts()).toMatchObject({ codes: 1 });

    jest.advanceTimersByTime(MINUTE);
    await until(async () => (await database.rowCounts()).code_requests === 0);
    expect(await database.rowCounts()).toMatchObject({ codes: 0 });
  });
});

test('the log holds no contact, code, token or secret', async () => {
  const server = await startServer(database.url());
  const sessions = [await server.signUp(EMAIL), await server.signUp(PHONE)];
  await server.post('/auth/sign-in', {
    contact: EMAIL,
    code: otherThan(server.lastCode()),
  });
  await server.post(`/auth/sign-in?contact=${EMAIL}`, `{"contact": ${EMAIL}`);
  await server.request(`/auth/${sessions[0].token}`);
  await server.request(`/auth/%zz${EMAIL}`);
  await server.api.signOut(sessions[0].token);
  await server.api.deleteAccount(sessions[1].token);

  const log = server.log.join('');
  expect(log).toContain('/auth/sign-out');
  for (const secret of [
    SECRET,
    'example.com',
    PHONE.slice(2),
    ...sessions.map(({ token }) => token),
  ]) {
    expect(log).not.toContain(secret);
  }
  for (const { code } of server.messages) {
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  }
});

test.each([
  ['works', async () => {}, [202, 202, 202, 202, 202, 429]],
  [
    'fails',
    () => Promise.reject(new Error(`No mailbox ${EMAIL}`)),
    Array(6).fill(503),
  ],
])(
  'sign-in answers the same with and without an account when sending %s',
  async (_name, sending, statuses) => {
    await (await startServer(database.url())).signUp(EMAIL);
    await database.advance(DAY);
    const send = jest.fn(sending);

    async function repliesFor(contact) {
      const server = await startServer(database.url(), {
        senders: { mail: { send } },
      });
      const replies = [];
      for (let request = 0; request < 6; request++) {
        const reply = await server.post('/auth/sign-in', { contact });
        delete reply.headers.date;
        delete reply.headers['retry-after'];
        delete reply.headers['x-ratelimit-reset'];
        replies.push(reply);
      }
      expect(server.log.join('')).not.toContain(contact);
      return replies;
    }

    const unknown = await repliesFor('nobody@example.com');
    expect(unknown.map(reply => reply.status)).toEqual(statuses);
    expect(codeIn(send.mock.lastCall[0].text)).toBeUndefined();
    expect(await repliesFor(EMAIL)).toEqual(unknown);
    expect(codeIn(send.mock.lastCall[0].text)).toBeDefined();
  },
);

test('sign-in and wrong tries cost the same writes with and without an account', async () => {
  const server = await startServer(database.url());
  await server.signUp(EMAIL);
  for (const contact of [EMAIL, 'nobody@example.com']) {
    await server.api.requestSignIn(contact);
    const reply = await server.post('/auth/sign-in', {
      contact,
      code: otherThan(server.lastCode()),
    });
    expect(reply).toMatchObject({
      status: 401,
      body: { error: 'unauthorized' },
    });
  }
  expect(await database.sql('SELECT wrong_tries FROM codes')).toEqual(
    Array(2).fill({ wrong_tries: 1 }),
  );
});
