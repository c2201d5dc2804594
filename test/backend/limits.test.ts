import { text } from 'node:stream/consumers';
import { connect } from 'node:net';
import {
  EMAIL,
  atOnce,
  otherThan,
  setUpDatabase,
  startServer,
  withStatus,
} from './harness';

const database = setUpDatabase();

describe('two servers on one database', () => {
  let servers;
  beforeEach(async () => {
    servers = await atOnce(2, () => startServer(database.url()));
  });
  const postToBoth = (count, path, body) =>
    atOnce(count, index => servers[index % 2].post(path, body));

  test('send one contact five codes between them', async () => {
    const replies = await postToBoth(20, '/auth/sign-up', { contact: EMAIL });
    expect(withStatus(replies, 202)).toHaveLength(5);
    expect(withStatus(replies, 429)).toHaveLength(15);
    expect(servers.flatMap(server => server.messages)).toHaveLength(5);
  });

  test('give one token for 20 simultaneous redemptions', async () => {
    await servers[0].api.requestSignUp(EMAIL);
    const replies = await postToBoth(20, '/auth/sign-in', {
      contact: EMAIL,
      code: servers[0].lastCode(),
    });
    expect(withStatus(replies, 200)).toHaveLength(1);
    expect(withStatus(replies, 401)).toHaveLength(19);
    expect(await database.rowCounts()).toMatchObject({
      accounts: 1,
      sessions: 1,
      codes: 0,
    });
  });

  test('count every one of 20 simultaneous wrong tries', async () => {
    await servers[0].api.requestSignUp(EMAIL);
    const code = servers[0].lastCode();
    await postToBoth(20, '/auth/sign-in', {
      contact: EMAIL,
      code: otherThan(code),
    });
    expect(await database.sql('SELECT wrong_tries FROM codes')).toEqual([
      { wrong_tries: 20 },
    ]);
    const replies = await postToBoth(2, '/auth/sign-in', {
      contact: EMAIL,
      code,
    });
    expect(withStatus(replies, 401)).toHaveLength(2);
  });
});

describe('one client address', () => {
  const askFrom = (server, index, forwardedFor) =>
    server.post(
      index % 2 ? '/auth/sign-in' : '/auth/sign-up',
      { contact: `driver${index}@example.com` },
      { 'X-Forwarded-For': forwardedFor },
    );

  test('may ask for 30 codes, whatever it claims to be, and can still redeem them', async () => {
    const server = await startServer(database.url());
    const replies = await atOnce(32, index =>
      askFrom(server, index, `192.0.2.${index}`),
    );
    expect(withStatus(replies, 202)).toHaveLength(30);
    expect(withStatus(replies, 429)).toHaveLength(2);
    const [{ to, code }] = server.messages;
    await expect(server.api.redeemCode(to, code)).resolves.toHaveProperty(
      'token',
    );
  });

  test('is the one that a trusted proxy saw', async () => {
    const server = await startServer(database.url(), {
      trustProxy: 'loopback',
    });
    const replies = await atOnce(31, index =>
      askFrom(server, index, `198.51.100.${index}, 192.0.2.1`),
    );
    expect(withStatus(replies, 429)).toHaveLength(1);
    expect((await askFrom(server, 0, '192.0.2.2')).status).toBe(202);
  });

  test('may make 300 calls in all, not counting health checks', async () => {
    const server = await startServer(database.url());
    for (let call = 0; call < 300; call++) {
      await server.api.signOut('unknown');
    }
    await expect(server.api.redeemCode(EMAIL, '123456')).rejects.toMatchObject({
      failure: 'tooManyRequests',
    });
    expect((await server.request('/health')).status).toBe(200);
  });
});

test('a request that never finishes is cut off at its timeout', async () => {
  const { url } = await startServer(database.url(), { requestTimeout: 300 });
  const socket = connect(new URL(url).port, '127.0.0.1');
  socket.write(
    'POST /auth/sign-up HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 50\r\n\r\n{',
  );
  expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
}, 20_000);
