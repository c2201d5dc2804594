import Fastify, { type FastifyInstance } from 'fastify';
import { loggerOptions, type LogOptions } from './logging';
import { authRoutes } from './routes/auth';
import { handleErrors } from './routes/errors';
import { healthRoutes } from './routes/health';
import { createCodes } from './services/codes';
import { createDatabase } from './services/database';
import { createDelivery } from './services/delivery';
import { createHashes } from './services/hashes';
import type { Senders } from './services/senders';
import { createSessions } from './services/sessions';
import { startSweeper } from './services/sweeper';

const BODY_LIMIT_BYTES = 2048;
const REQUEST_TIMEOUT_MS = 15_000;

export interface ServerOptions {
  /** A database that is already migrated. */
  databaseUrl: string;
  secret: string;
  senders: Senders;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** How long a client may take to send its request, in milliseconds. */
  requestTimeout?: number;
  log?: LogOptions;
}

export async function buildServer(
  options: ServerOptions,
): Promise<FastifyInstance> {
  const { requestTimeout = REQUEST_TIMEOUT_MS } = options;
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout,
    // Node goes by the longer of its two timeouts, and by default looks only every 30 seconds.
    http: {
      requestTimeout,
      headersTimeout: requestTimeout,
      connectionsCheckingInterval: 1000,
    },
    trustProxy: options.trustProxy,
    logger: loggerOptions(options.log),
  });
  const database = createDatabase(options.databaseUrl, server.log);
  const hashes = createHashes(options.secret);
  const sessions = createSessions(database, hashes);
  const codes = createCodes(database, hashes, sessions);
  const delivery = createDelivery(options.senders);
  const stopSweeper = await startSweeper(database, server.log);
  server.addHook('onClose', async () => {
    stopSweeper();
    await database.close();
  });

  handleErrors(server);
  await server.register(healthRoutes, { database });
  await server.register(authRoutes, { codes, sessions, delivery });
  return server;
}
