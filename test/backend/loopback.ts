import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { Client } from 'pg';
import { SMTPServer } from 'smtp-server';
import { afterTest } from './cleanup';

/** Listens on a free loopback port until the test ends. */
export async function listen(server) {
  const sockets = new Set<net.Socket>();
  const hangUp = () => sockets.forEach(socket => socket.destroy());
  server.on('connection', socket => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => {
    hangUp();
    return once(server.close(), 'close');
  });
  return { address: `127.0.0.1:${server.address().port}`, hangUp };
}

export async function until(condition) {
  for (let polls = 0; polls < 2500; polls++) {
    const result = await condition();
    if (result) {
      return result;
    }
    await new Promise(resolve => setTimeout(resolve, 20));
  }
  throw new Error(`Never came true: ${condition}`);
}

export async function startMailServer(options = {}) {
  const inbox: { from: string; to: string[]; headers: string; body: string }[] =
    [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const [headers, ...body] = (await text(stream)).split('\r\n\r\n');
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(recipient => recipient.address),
        headers,
        body: body.join('\n\n'),
      });
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => new Promise(resolve => smtp.close(resolve)));
  return { inbox, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

/** A way to the database that a test can cut, or make swallow new connections. */
export async function startDatabaseRelay(databaseUrl) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  let state = 'up';
  const { address, hangUp } = await listen(
    net.createServer(socket => {
      if (state === 'up') {
        pipeline(socket, net.connect(target), socket, () => {});
      } else if (state === 'down') {
        socket.destroy();
      }
    }),
  );
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgresql://${login}@${address}/${database}`,
    set(next: 'up' | 'down' | 'silent') {
      state = next;
      hangUp();
    },
  };
}
